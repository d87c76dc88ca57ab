// Code that an editor or a highlighter draws in place of a `<pre>`. The outline and the parser both go by this.
import { classOf } from './attributes';

/** The class of each widget, and where in it the code is. */
const WIDGETS: Record<string, string> = {
  'cm-editor': '.cm-content',
  CodeMirror: '.CodeMirror-code',
  ace_editor: '.ace_text-layer',
  syntaxhighlighter: 'td.code, td.content',
  'crayon-syntax': '.crayon-code',
  enlighter: ':scope > div, :scope > li',
  fragment: ':scope > div.line',
};
export const CODE_WIDGET_CLASSES = Object.keys(WIDGETS);
const WIDGET_CLASS = new RegExp(`(?:^| )(${CODE_WIDGET_CLASSES.join('|')})(?: |$)`);

const GUTTER_NAME = /gutter|line-?n(o|r|um)|numbering|(^|\s)(lnt?|gl|blob-num|hljs-ln-n\w*|crayon-nums)(\s|$)/i;

function holdsOnlyNumbers(element: Element): boolean {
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

export function isMonospaced(element: Element): boolean {
  return /mono|courier|consolas|menlo/i.test(getComputedStyle(element).fontFamily);
}

/** The code cells of a table with line numbers beside code, in one row or in a row for each line. */
function numberedCells(table: HTMLTableElement): Element[] {
  const parts: Element[] = [];
  for (const { cells } of table.rows) {
    const [numbers, code] = [cells[0], cells[1]];
    if (!numbers || !code || cells.length !== 2 || !holdsOnlyNumbers(numbers)) return [];
    if (!isGutter(numbers) && !(numbers.querySelector('pre') && code.querySelector('pre'))) return [];
    parts.push(code);
  }
  const [first] = parts;
  const isCode =
    first && (first.querySelector('pre, code') || /code|line/i.test(classOf(first)) || isMonospaced(first));
  return isCode ? parts : [];
}

/** The elements that hold a widget's code, each beginning a line. None if the element is no code widget. */
export function codeWidgetParts(element: Element): Element[] {
  if (element.localName === 'table') return numberedCells(element as HTMLTableElement);
  const selector = WIDGETS[WIDGET_CLASS.exec(classOf(element))?.[1] ?? ''];
  return selector ? Array.from(element.querySelectorAll(selector)) : [];
}
