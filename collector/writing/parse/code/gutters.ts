import { classOf } from '../../../dom/attributes';

const GUTTER_NAME = /gutter|line-?n(o|r|um)|numbering|(^|\s)(lnt?|gl|blob-num|hljs-ln-n\w*|crayon-nums)(\s|$)/i;

export function holdsOnlyNumbers(element: Element): boolean {
  return /^[\d\s.:|]*$/.test(element.textContent ?? '');
}

/** Line numbers bear a name that says so, or are kept out of a selection. */
export function isGutter(element: Element): boolean {
  if (GUTTER_NAME.test(classOf(element))) return holdsOnlyNumbers(element);
  const { firstChild } = element;
  if (!firstChild || firstChild !== element.lastChild || !/^\s*\d+\s*$/.test(firstChild.nodeValue ?? '')) return false;
  const style = getComputedStyle(element);
  const selectable = style.getPropertyValue('user-select') || style.getPropertyValue('-webkit-user-select');
  return selectable === 'none' || element.getAttribute('aria-hidden') === 'true';
}
