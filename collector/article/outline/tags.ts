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
  const kind = MEDIA.get(tag);
  // A tick belongs to a task or a toggle, and asks for nothing.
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

/** Editors and highlighters that replace a `<pre>` with lines of their own. */
const CODE_WIDGET = /(^| )(cm-editor|CodeMirror|ace_editor|syntaxhighlighter|crayon-syntax|enlighter)( |$)/;

/** The tag that a `div` stands in for. */
export function tagOfDiv(element: Element): string {
  if (CODE_WIDGET.test(element.getAttribute('class') ?? '')) return 'pre';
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
