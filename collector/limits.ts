import { utf8Length } from '~/lib/text/utf8';
import { MAX_HTML_BYTES, type PageLimit } from '~/types/limits';

export class OverLimit extends Error {
  constructor(readonly limit: PageLimit) {
    super(`The page is over the ${limit} limit.`);
  }
}

export function requireHtmlWithinLimit(html: string): void {
  // A UTF-16 unit is at most three bytes, so most pages need no counting.
  if (html.length * 3 > MAX_HTML_BYTES && utf8Length(html) > MAX_HTML_BYTES) throw new OverLimit('html');
}
