// Points the links of an exported page at the other files of its export.
import { Parser } from 'htmlparser2';
import { descendants, parseMarkdownInSteps } from '~/lib/article/tokens';
import { mapInSteps, type Steps } from '~/lib/async/steps';
import { escapeHtml } from '~/lib/text/html';
import { replaceSpans, type Replacement, type Span } from '~/lib/text/spans';
import type { PageNames } from './page-names';
import { linkTo } from './vault-index';

/** A fragment that names a place in a page, and is neither a route nor a quotation. */
const PLACE = /#[\w%.-]+$/;
const FRONT_MATTER = /^---\n[^]*?\n---\n/;

const placeIn = (href: string): string => PLACE.exec(href)?.[0] ?? '';

/** Where a link's or a picture's address stands in Markdown. */
export interface Destination extends Span {
  href: string;
  isPicture: boolean;
}

export function* destinationsIn(markdown: string): Steps<Destination[]> {
  return (
    descendants(yield* parseMarkdownInSteps(markdown))
      .filter((token) => 'destination' in token)
      .map(({ type, href, destination }) => ({ ...destination, href, isPicture: type === 'image' }))
      // A linked picture's address stands before its link's.
      .sort((a, b) => a.from - b.from)
  );
}

/** `pictures` has the names of their files by address. A link to one of them leads to its file too. */
export function* withLocalAddresses(
  markdown: string,
  destinations: Destination[],
  names: PageNames,
  pictures?: Map<string, string>,
): Steps<string> {
  const replacements = yield* mapInSteps(destinations, ({ href, isPicture, ...span }) => {
    const page = isPicture ? undefined : names.find(href);
    const text = page ? linkTo(page) + placeIn(href) : pictures?.get(href);
    return text ? [{ ...span, text }] : [];
  });
  return replaceSpans(markdown, replacements.flat());
}

/** For a file that was written before all the pages had names. */
export function* relinkMarkdown(file: string, names: PageNames): Steps<string> {
  const head = FRONT_MATTER.exec(file)?.[0] ?? '';
  const body = file.slice(head.length);
  return head + (yield* withLocalAddresses(body, yield* destinationsIn(body), names));
}

/** The relative address of a link in HTML, if the export has its page. */
export function relativeHref(href: string, names: PageNames): string | undefined {
  const page = names.find(href);
  // An .html file has all of the page's ids, whatever characters they hold.
  return page && encodeURIComponent(page) + href.replace(/^[^#]*/, '');
}

export function relinkHtml(file: string, names: PageNames): string {
  const replacements: Replacement[] = [];
  let tag = '';
  const parser: Parser = new Parser({
    onopentagname: (name) => (tag = name),
    onattribute(name, value) {
      const href = name === 'href' && (tag === 'a' || tag === 'area') && relativeHref(value, names);
      if (href) replacements.push({ from: parser.startIndex, to: parser.endIndex, text: `href="${escapeHtml(href)}"` });
    },
  });
  parser.end(file);
  return replaceSpans(file, replacements);
}
