import { codeWidgetParts } from '../../dom/code-widgets';
import { frameBody } from '../../dom/frames';
import { placeholderVideo } from '../../dom/video-placeholders';
import { isFixed } from '../../dom/visibility';
import type { MediumKind } from './types';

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
  if (placeholderVideo(element)) return 'player';
  if (tag === 'iframe' && frameBody(element)) return undefined;
  const kind = MEDIA.get(tag);
  // These mark a task or switch a tab more often than they make a form.
  if (tag === 'input' && /^(checkbox|radio)$/i.test(element.getAttribute('type') ?? '')) return 'icon';
  if (kind !== 'picture') return kind;
  const stated = element.getAttribute('width') ?? element.getAttribute('viewBox')?.split(/[\s,]+/)[2];
  const isSmall = stated ? !stated.endsWith('%') && parseFloat(stated) <= LARGEST_ICON_PX : tag === 'svg';
  // A lazy picture may state the size of its placeholder.
  return isSmall && !element.hasAttribute('data-src') ? 'icon' : kind;
}

const TAGS_BY_ROLE = new Map([
  ['table', 'grid'],
  ['grid', 'grid'],
  ['list', 'ul'],
  ['listitem', 'li'],
]);

/** The tag that a block acts as: a code widget is a `pre`, and a `div` is what its role says. */
export function effectiveTag(element: Element, tag: string): string {
  if ((tag === 'div' || tag === 'table') && codeWidgetParts(element).length) return 'pre';
  if (tag !== 'div') return tag;
  const role = element.getAttribute('role') ?? '';
  if (role === 'heading') return element.getAttribute('aria-level') === '1' ? 'h1' : 'h2';
  return TAGS_BY_ROLE.get(role) ?? 'div';
}

const NAMING_ATTRIBUTES = ['class', 'id', 'role', 'itemprop', 'data-testid', 'data-component'];
const LONGEST_NAME = 300;

/** An id made from a heading, such as "cookies" or "related-work", tells a section's topic and not its purpose. */
function isHeadingSlug(element: Element, id: string): boolean {
  let heading = /^(section|div)$/.test(element.localName) ? element.firstElementChild : element;
  // Generators put empty anchors before it.
  while (heading && heading !== element && !heading.firstChild) heading = heading.nextElementSibling;
  if (!heading || !/^h[1-6]$/.test(heading.localName)) return false;
  const letters = (text: string): string => text.toLowerCase().replace(/[^a-z]/g, '');
  return (heading === element || !element.hasAttribute('class')) && letters(id) === letters(heading.textContent ?? '');
}

/** What the page's authors call an element. One that is fixed over the page is a modal, whatever they call it. */
export function nameOf(element: Element): string {
  let name = isFixed(element) ? 'modal' : '';
  if (!element.hasAttributes()) return name;
  for (const attribute of NAMING_ATTRIBUTES) {
    const value = element.getAttribute(attribute);
    if (value && !(attribute === 'id' && isHeadingSlug(element, value)))
      name += `${name && ' '}${value.slice(0, LONGEST_NAME)}`;
  }
  return name;
}
