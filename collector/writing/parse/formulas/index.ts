// Formulas as TeX, from the source that each renderer leaves in the page, or else from what it drew.
import { collapseSpaces } from '~/lib/text/spaces';
import { classOf, names } from '../../../dom/attributes';
import { readAs } from '../element-rules';
import type { ElementRule, Parser } from '../parser';
import { texOfMathml } from './mathml';

const TEX_ANNOTATION = 'annotation[encoding$="tex" i]';
const TEX_ATTRIBUTES = ['data-tex', 'data-latex', 'data-math', 'data-formula', 'alttext'];
const DISPLAYED = '[display="block"], [display="true"], [mode="display"], [type*="mode=display"]';
const DISPLAY_CLASS = /(^|[\s_-])display(\s|$|[_-]math)|math-block/i;
const MATHJAX_2_CLASSES = names(`MathJax MathJax_Preview MathJax_Display MathJax_CHTML MJXc-display MathJax_SVG
  MathJax_SVG_Display MathJax_MathML`);
const DELIMITED = /^(?:\\\((.*)\\\)|\\\[(.*)\\\]|\$\$(.*)\$\$|\$(.*)\$|(\\begin\{.*\}))$/s;

interface MathJaxGlobal {
  startup?: { document?: { math?: Iterable<{ typesetRoot?: Element; math?: unknown; inputJax?: { name?: string } }> } };
}

/** MathJax 3 and later keep their sources in memory only. */
const mathJaxSources = new WeakMap<Element, string>();

function sourceInMathJax(container: Element): string | undefined {
  if (!mathJaxSources.has(container)) {
    for (const item of (window as { MathJax?: MathJaxGlobal }).MathJax?.startup?.document?.math ?? []) {
      const isTex = item.inputJax?.name === 'TeX' && typeof item.math === 'string';
      if (item.typesetRoot) mathJaxSources.set(item.typesetRoot, isTex ? (item.math as string) : '');
    }
  }
  return mathJaxSources.get(container);
}

function tidy(tex: string): string {
  const line = collapseSpaces(tex.replace(/\\.|%.*/g, (found) => (found[0] === '%' ? '' : found)));
  return (/^\{\\(?:display|text)style (.*)\}$/.exec(line)?.[1] ?? line).trim();
}

function addFormula(
  element: Element,
  source: string | null | undefined,
  isDisplayed: boolean,
  parser: Parser,
): boolean {
  const tex = tidy(source ?? '');
  if (!tex) return false;
  parser.includeWhole(element);
  // The dollar signs of two formulas must not meet.
  if (parser.flow.lastInline?.kind === 'formula') parser.flow.addSpace(parser.style);
  if (isDisplayed) parser.flow.addBlock({ kind: 'formula', tex });
  else parser.flow.add({ kind: 'formula', tex, style: parser.style });
  return true;
}

const texAttribute = (element: Element | null): string | null | undefined =>
  element && TEX_ATTRIBUTES.map((name) => element.getAttribute(name)).find(Boolean);

const texOf = (math: Element): string =>
  math.querySelector(TEX_ANNOTATION)?.textContent || texAttribute(math) || texOfMathml(math);

const isDisplayed = (element: Element | null): boolean =>
  !!element && (element.matches(DISPLAYED) || DISPLAY_CLASS.test(classOf(element)));

/** A renderer's wrapper, which holds the formula twice or more: as drawn, as MathML and perhaps as a picture. */
function readRendered(element: Element, parser: Parser): boolean {
  const math = element.localName === 'math' ? element : element.querySelector('math');
  const drawn = math ?? element.querySelector('mjx-math, [data-mml-node="math"]');
  const tex =
    (element.localName === 'mjx-container' && sourceInMathJax(element)) ||
    texAttribute(element) ||
    (drawn ? texOf(drawn) : texAttribute(element.parentElement) || element.querySelector('img')?.alt);
  return addFormula(element, tex, isDisplayed(element) || isDisplayed(math), parser);
}

/** MathJax 2 puts a preview and a frame before the script that holds their source. */
function readMathJax2(element: Element, parser: Parser): boolean {
  const parts = [element];
  let script: Element | null = element;
  while (script && script.localName !== 'script' && parts.length < 4 && /MathJax|MJXc/.test(classOf(script))) {
    script = script.nextElementSibling;
    if (script) parts.push(script);
  }
  if (!script?.matches('script[type^="math/tex"]'))
    return element.localName !== 'script' && readRendered(element, parser);
  for (const part of parts) parser.consumed.set(part, null);
  return addFormula(
    element,
    script.textContent?.replace(/%? ?<!\[CDATA\[|%? ?\]\]>/g, ''),
    isDisplayed(script),
    parser,
  );
}

function addDelimited(element: Element, text: string, parser: Parser): boolean {
  const [, inline, bracketed, doubled, single, environment] = DELIMITED.exec(text.trim()) ?? [];
  const displayed = bracketed ?? doubled ?? environment;
  // Text that only begins and ends with formulas is not one formula.
  if (inline?.includes('\\)') || single?.includes('$')) return false;
  return addFormula(element, displayed ?? inline ?? single, displayed !== undefined, parser);
}

/** TeX that waits for a renderer which has not run. */
function readUnrendered(element: Element, parser: Parser): boolean {
  if (element.localName === 'img') {
    const alt = element.getAttribute('alt') ?? '';
    return addDelimited(element, alt, parser) || addFormula(element, alt, isDisplayed(element), parser);
  }
  if (element.querySelector('math, mjx-container, script, .katex')) return false;
  const number = element.querySelector('.eqno');
  const text = Array.from(element.childNodes, (node) => (node === number ? '' : node.textContent)).join('');
  return (
    addDelimited(element, text, parser) ||
    addFormula(element, texAttribute(element), isDisplayed(element) || element.localName === 'div', parser)
  );
}

/** LaTeXML aligns an equation's sides and number in the cells of a table. */
function readEquationRow(row: Element, parser: Parser): boolean {
  const tex = Array.from(row.querySelectorAll('math'), (math) => tidy(texOf(math)).replace(/^\\displaystyle ?/, ''));
  const number = row.querySelector('.ltx_tag')?.textContent?.replace(/[()\s]/g, '');
  return tex.length > 0 && addFormula(row, tex.join(' ') + (number ? ` \\tag{${number}}` : ''), true, parser);
}

export const FORMULA_RULES: ElementRule[] = [
  { tags: ['math', 'mjx-container'], classes: ['katex', 'katex-display', 'mwe-math-element'], read: readRendered },
  { tags: ['script'], classes: MATHJAX_2_CLASSES, evenIfHidden: true, read: readMathJax2 },
  {
    tags: ['math-renderer'],
    classes: names(`math math-inline math-display math-block math-tex math-container arithmatex latex tex
      ql-img-inline-formula ql-img-displayed-equation`),
    read: readUnrendered,
  },
  { classes: ['ltx_eqn_row'], read: readEquationRow },
  { classes: ['ltx_eqn_table'], read: readAs() },
];
