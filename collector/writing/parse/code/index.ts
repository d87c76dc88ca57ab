// Code blocks, however a highlighter drew them.
import { classOf, names } from '../../../dom/attributes';
import { CODE_WIDGET_CLASSES, codeWidgetParts, isGutter, isMonospaced } from '../../../dom/code-widgets';
import { isInline, keepsLineBreaks } from '../layout';
import type { ElementRule, Parser } from '../parser';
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

function readWidget(element: Element, parser: Parser): boolean {
  const parts = codeWidgetParts(element);
  return parts.length > 0 && addCode(element, parser, parts);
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
  { tags: ['table'], classes: CODE_WIDGET_CLASSES, read: readWidget },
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
