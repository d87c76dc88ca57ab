// Changes to an article's Markdown that leave everything else in it as it is written.
import { DESTINATION, LITERAL, TITLE } from './pieces';
import { markdownInline } from './spans';

const ALT = /!\[(?:\\.|[^\\[\]\n]|\[[^[\]\n]*\])*\]/;
const PICTURE = ALT.source + DESTINATION;
const ENDING = new RegExp(`(?:${TITLE})?\\)$`);
const MARK = /\[\^[^\]\s]+\]/.source;

function replaceMarkup(markdown: string, pattern: string, replace: (found: string) => string): string {
  return markdown.replace(
    new RegExp(`${LITERAL}|(${pattern})|\\]${DESTINATION}`, 'gm'),
    (found, _fence, markup?: string) => (markup ? replace(markup) : found),
  );
}

/** Gives each picture the address that `addressFor` returns, which must need no escaping. With none, it stays as it is. */
export function readdressPictures(
  markdown: string,
  addressFor: (src: string, caption?: string) => string | undefined,
): string {
  return replaceMarkup(markdown, PICTURE, (found) => {
    const [span] = markdownInline(found).spans();
    const address = span?.picture && addressFor(span.picture, span.caption);
    return address ? `${ALT.exec(found)?.[0]}(${address}${ENDING.exec(found)?.[0]}` : found;
  });
}

/** The address of each picture that an article shows, in order. */
export function picturesIn(markdown: string): string[] {
  const addresses: string[] = [];
  readdressPictures(markdown, (src) => void addresses.push(src));
  return addresses;
}

/** The captions that stand as the titles of an article's pictures, which its plain text leaves out. */
export function captionsIn(markdown: string): string[] {
  const captions: string[] = [];
  // Most articles have none, and need no parsing.
  if (markdown.includes('")')) readdressPictures(markdown, (_src, caption) => void (caption && captions.push(caption)));
  return captions;
}

/** Renames the marks and definitions of footnotes. */
export function relabelNotes(markdown: string, labelFor: (label: string) => string | undefined): string {
  return replaceMarkup(markdown, MARK, (found) => {
    const label = found.slice(2, -1);
    return `[^${labelFor(label) ?? label}]`;
  });
}

/** The label of each footnote mark and definition, in order. */
export function noteLabelsIn(markdown: string): string[] {
  const labels: string[] = [];
  relabelNotes(markdown, (label) => void labels.push(label));
  return labels;
}

/** Makes each heading one level lower, for an article that stands under a heading of its own. */
export function demoteHeadings(markdown: string): string {
  return replaceMarkup(markdown, '^#{1,5} ', (found) => `#${found}`);
}
