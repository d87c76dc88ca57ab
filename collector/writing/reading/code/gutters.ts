import { classOf, wholeClass } from '../kind';

export const GUTTER_CLASS =
  /[\w-]*(?:gutter|[lL]ine-?[nN](?:os?|um|umbers?))(?:[-_][\w-]*)?|ln|lnt|gl|blob-num|hljs-ln-n(?:umbers)?|crayon-nums|[\w-]*highlighter-nums/;
const NAMED_GUTTER = wholeClass(GUTTER_CLASS);

export function holdsOnlyNumbers(element: Element): boolean {
  return /^[\d\s.:|]*$/.test(element.textContent ?? '');
}

/** Line numbers bear a name that says so, or are kept out of a selection. */
export function isGutter(element: Element): boolean {
  if (NAMED_GUTTER.test(classOf(element))) return holdsOnlyNumbers(element);
  const { firstChild } = element;
  if (!firstChild || firstChild !== element.lastChild || !/^\s*\d+\s*$/.test(firstChild.nodeValue ?? '')) return false;
  const style = getComputedStyle(element);
  const selectable = style.getPropertyValue('user-select') || style.getPropertyValue('-webkit-user-select');
  return selectable === 'none' || element.getAttribute('aria-hidden') === 'true';
}
