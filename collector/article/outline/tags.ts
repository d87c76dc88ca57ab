import type { MediumKind } from './types';

/**
 * Blocks are cut by tag and not by computed style, so that a page is cut alike with and without its stylesheets.
 */
export const BLOCK_TAGS = new Set(
  `address article aside blockquote body caption center dd details dialog div dl dt fieldset figcaption figure footer
  form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre search section summary table tbody td tfoot
  th thead tr ul`.split(/\s+/),
);

/** Elements that are not looked into. */
const MEDIA = new Map<string, MediumKind>([
  ['hr', 'rule'],
  ['svg', 'picture'],
  ['img', 'picture'],
  ['canvas', 'picture'],
  ['input', 'field'],
  ['select', 'field'],
  ['textarea', 'field'],
  ['iframe', 'player'],
  ['video', 'player'],
  ['audio', 'player'],
  ['embed', 'player'],
  ['object', 'player'],
  ['math', 'formula'],
  ['mjx-container', 'formula'],
]);
const LARGEST_ICON_PX = 48;

export function mediumKind(element: Element, tag: string): MediumKind | undefined {
  const kind = MEDIA.get(tag);
  if (kind === 'field' && element.getAttribute('type') === 'password') return 'password';
  if (kind !== 'picture') return kind;
  const stated = element.getAttribute('width') ?? element.getAttribute('viewBox')?.split(/[\s,]+/)[2];
  const isSmall = stated ? !stated.endsWith('%') && parseFloat(stated) <= LARGEST_ICON_PX : tag === 'svg';
  // A lazy picture may state the size of its placeholder.
  return isSmall && !element.hasAttribute('data-src') ? 'icon' : kind;
}

const NAMING_ATTRIBUTES = ['class', 'id', 'role', 'itemprop', 'data-testid', 'data-component'];
const LONGEST_NAME = 300;

/** What the page's authors call an element. */
export function nameOf(element: Element): string {
  let name = '';
  if (!element.hasAttributes()) return name;
  for (const attribute of NAMING_ATTRIBUTES) {
    const value = element.getAttribute(attribute);
    if (value) name += `${name && ' '}${value.slice(0, LONGEST_NAME)}`;
  }
  return name;
}
