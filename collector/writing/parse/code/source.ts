import { classOf } from '../../../dom/attributes';
import { isGutter } from '../../../dom/code-widgets';
import { forEachFlatChild, isElement, isText } from '../../../dom/flat-tree';
import { displayOf } from '../../../dom/visibility';
import { isInline, keepsLineBreaks } from '../layout';

/** Known by name too, for when the stylesheet that makes them blocks did not load. */
const LINE_CLASS = /(^|\s)((code-|token-|cm-|ec-|crayon-)?line|blob-code)(\s|$)/;
const CONTROL_CLASS = /(?:^|[\s_-])copy(?:[\s_-]|$)|copy-?(?:btn|button)|clipboard|toolbar/i;

function isLine(element: Element, className: string): boolean {
  if (LINE_CLASS.test(className)) return !/(^|\s)token(\s|$)/.test(className);
  if (isInline(element) || displayOf(element) === 'table-cell') return false;
  // The tokens in a flex row count as blocks in CSS.
  const { parentElement } = element;
  return (
    element.localName !== 'span' ||
    !parentElement ||
    !/flex|table-row/.test(displayOf(parentElement)) ||
    !isRow(parentElement)
  );
}

const isRow = (element: Element): boolean => getComputedStyle(element).flexDirection.startsWith('row');

function isControl(element: Element, className: string): boolean {
  return (
    element.localName === 'button' ||
    (CONTROL_CLASS.test(className) && !element.querySelector('code, pre') && element.localName !== 'code')
  );
}

/** The code as its author typed it, from elements that each begin a line. */
export function sourceIn(parts: Element[]): string {
  const pieces: string[] = [];
  let isLineOpen = false;
  /** A line's element has ended, and a line break in the source may yet say the same. */
  let owesBreak = false;

  function write(text: string): void {
    if (!text) return;
    if (owesBreak && text[0] !== '\n') pieces.push('\n');
    pieces.push(text);
    owesBreak = false;
    isLineOpen = !text.endsWith('\n');
  }

  function writeLine(element: Element): void {
    if (isLineOpen || owesBreak) write('\n');
    const written = pieces.length;
    forEachFlatChild(element, visit);
    const isBlankLine = pieces.length === written && (LINE_CLASS.test(classOf(element)) || element.localName === 'tr');
    owesBreak ||= isLineOpen || isBlankLine;
  }

  function visit(node: Node): void {
    if (isText(node)) {
      const isIndentOfSource = !isLineOpen || owesBreak ? /^\s*\n\s*$/.test(node.data) : false;
      return isIndentOfSource && node.parentElement && !keepsLineBreaks(node.parentElement)
        ? undefined
        : write(node.data);
    }
    if (!isElement(node) || displayOf(node) === 'none') return;
    if (node.localName === 'br') return write('\n');
    const className = classOf(node);
    if (node.localName !== 'code' && node.localName !== 'pre' && (isGutter(node) || isControl(node, className))) return;
    if (isLine(node, className)) writeLine(node);
    else forEachFlatChild(node, visit);
  }

  parts.forEach(writeLine);
  return pieces
    .join('')
    .replace(/\r\n?/g, '\n')
    .replace(/\xa0/g, ' ')
    .replace(/[\0\u200b\ufeff]/g, '')
    .replace(/^\s*\n/, '')
    .trimEnd();
}
