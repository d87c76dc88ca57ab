// Changes to an article's Markdown that leave everything else in it as it is written.
import { markdownInline, type Span } from './spans';

/** An escaped sign, or code, whether fenced or inline. What looks like markup there is text. */
const LITERAL = /\\[^]|(`+)(?!`)[^]*?[^`]\1(?!`)/.source;
const PICTURE = /!\[(?:\\.|[^\\\]\n]|\](?!\())*\]\((?:\\.|[^\s\\()]|\([^\s()]*\))*\)/.source;
const MARK = /\[\^[^\]\s]+\]/.source;

function replaceMarkup(markdown: string, pattern: string, replace: (found: string) => string): string {
  return markdown.replace(new RegExp(`${LITERAL}|(${pattern})`, 'gm'), (found, _fence, markup?: string) =>
    markup ? replace(markup) : found,
  );
}

/** Gives each picture the address that `addressFor` returns, which must need no escaping. With none, it stays as it is. */
export function readdressPictures(markdown: string, addressFor: (src: string) => string | undefined): string {
  return replaceMarkup(markdown, PICTURE, (found) => {
    const [span]: (Span | undefined)[] = markdownInline(found).spans();
    const address = span?.picture && addressFor(span.picture);
    return address ? `${found.slice(0, found.search(/(?<!\\)\]\(/))}](${address})` : found;
  });
}

/** The addresses of an article's pictures, in order and once each. */
export function picturesIn(markdown: string): string[] {
  const addresses = new Set<string>();
  readdressPictures(markdown, (src) => void addresses.add(src));
  return [...addresses];
}

/** Renames the marks and definitions of footnotes. */
export function relabelNotes(markdown: string, labelFor: (label: string) => string): string {
  return replaceMarkup(markdown, MARK, (found) => `[^${labelFor(found.slice(2, -1))}]`);
}

/** The label of each footnote mark and definition, in order. */
export function noteLabelsIn(markdown: string): string[] {
  const labels: string[] = [];
  relabelNotes(markdown, (label) => (labels.push(label), label));
  return labels;
}

/** Makes each heading one level lower, for an article that stands under a heading of its own. */
export function demoteHeadings(markdown: string): string {
  return replaceMarkup(markdown, '^#{1,5} ', (found) => `#${found}`);
}
