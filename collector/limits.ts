import { utf8Length } from '~/lib/text/utf8';
import { MAX_DEPTH, MAX_HTML_BYTES, MAX_NODES, type PageLimit } from '~/types/limits';

export class OverLimit extends Error {
  constructor(readonly limit: PageLimit) {
    super(`The page is over the ${limit} limit.`);
  }
}

/** Refuses a page with too many elements or too deep a tree, before anything recurses into it. */
export function requireTreeWithinLimits(): void {
  let elements = 0;
  function visit(parent: ParentNode, depth: number): void {
    for (let child = parent.firstElementChild; child; child = child.nextElementSibling) {
      if (++elements > MAX_NODES) throw new OverLimit('nodes');
      if (depth > MAX_DEPTH) throw new OverLimit('depth');
      if (child.shadowRoot) visit(child.shadowRoot, depth + 1);
      visit(child, depth + 1);
    }
  }
  visit(document, 1);
}

export function requireHtmlWithinLimit(html: string): void {
  // A UTF-16 unit is at most three bytes, so most pages need no counting.
  if (html.length * 3 > MAX_HTML_BYTES && utf8Length(html) > MAX_HTML_BYTES) throw new OverLimit('html');
}
