// Code blocks, however a highlighter drew them.
import { classOf, names } from '../../../dom/attributes';
import { isInline, isMonospaced, keepsLineBreaks } from '../layout';
import type { ElementRule, Parser } from '../parser';
import { holdsOnlyNumbers, isGutter } from './gutters';
import { languageOf } from './language';
import { sourceIn } from './source';

/** A `<pre>` with these in it only keeps the spacing of prose. */
const PROSE_PARTS = 'img, h1, h2, h3, h4, h5, h6, blockquote';

function addCode(element: Element, parser: Parser, parts: Element[] = [element]): true {
  parser.includeWhole(element);
  const code = sourceIn(parts);
  if (code) parser.flow.addBlock({ kind: 'code', code, language: languageOf(parts[0] ?? element, element) });
  else parser.flow.finish();
  return true;
}

/** A table of line numbers beside code, in one row or in a row for each line. */
function readNumberedTable(table: Element, parser: Parser): boolean {
  const parts: Element[] = [];
  for (const { cells } of (table as HTMLTableElement).rows ?? []) {
    const [numbers, code] = [cells[0], cells[cells.length - 1]];
    if (!numbers || !code || cells.length !== 2 || !holdsOnlyNumbers(numbers)) return false;
    if (!isGutter(numbers) && !(numbers.querySelector('pre') && code.querySelector('pre'))) return false;
    parts.push(code);
  }
  const [first] = parts;
  const isCode =
    first && (first.querySelector('pre, code') || /code|line/i.test(first.className) || isMonospaced(first));
  return !!isCode && addCode(table, parser, parts);
}

function isGutterBesideCode(element: Element): boolean {
  return (
    !/^(pre|code|td|th)$/.test(element.localName) && isGutter(element) && !!element.parentElement?.querySelector('pre')
  );
}

function readPreformatted(element: Element, parser: Parser): boolean {
  return !/verse|poem/.test(classOf(element)) && !element.querySelector(PROSE_PARTS) && addCode(element, parser);
}

/** A `<code>` outside a `<pre>` is a block if it has lines, or is styled as one. */
function readLoneCode(element: Element, parser: Parser): boolean {
  const hasLines = /\S\s*\n\s*\S/.test(element.textContent ?? '');
  const standsAlone = !isInline(element) && !element.previousSibling?.nodeValue?.trim();
  const isBlock = !!element.querySelector('br, div') || ((hasLines || standsAlone) && keepsLineBreaks(element));
  return isBlock && addCode(element, parser);
}

export const CODE_RULES: ElementRule[] = [
  { classes: names('line-numbers-wrapper line-numbers linenos linenodiv gutter'), read: isGutterBesideCode },
  { tags: ['pre', 'xmp', 'listing'], read: readPreformatted },
  { tags: ['table'], read: readNumberedTable },
  // Editors draw each line as a block of its own.
  { classes: ['CodeMirror-code', 'cm-content', 'ace_text-layer'], read: (element, parser) => addCode(element, parser) },
  { classes: ['cm-gutters', 'ace_gutter'], read: () => true },
  {
    classes: ['fragment'],
    read: (element, parser) => !!element.querySelector(':scope > div.line') && addCode(element, parser),
  },
  { tags: ['code'], read: readLoneCode },
];

/** Code pasted into a rich-text editor brings its typeface along, and is indented with no-break spaces. */
function isPastedCode(element: Element): boolean {
  return /mono|courier|consolas/i.test(element.getAttribute('style') ?? '') && /<br>\s*&nbsp;/.test(element.innerHTML);
}

/** A block that only its style marks as code. A page set wholly in such type is not code. */
export const STYLED_CODE: ElementRule = {
  tags: ['div', 'p'],
  read: (element, parser) =>
    (element.hasAttribute('class') || element.hasAttribute('style')) &&
    (keepsLineBreaks(element) || isPastedCode(element)) &&
    isMonospaced(element) &&
    !isInline(element) &&
    !isMonospaced(document.body ?? element) &&
    !element.querySelector(`pre, p, ${PROSE_PARTS}`) &&
    addCode(element, parser),
};
