// Footnotes without links: bare superscripts in the text, and notes at the end that open with the same labels.
import { BLOCK_TAGS } from '../../../dom/block-tags';
import { isText } from '../../../dom/flat-tree';
import { labelIn, type Mark } from './marks';

/** An exponent follows a number, a bracket, a variable or a unit. A mark follows a word or punctuation. */
const isBaseOfExponent = (text: string): boolean =>
  /(^|[^\p{L}\d])(\d{1,3}|[a-zA-Zα-ω]|[a-zµ]m|ft|in|sin|cos|tan|[кс]?м)$|\d[a-z]{1,2}$|[+−-] ?\w\)$/u.test(text);
const LEADING_LABEL = /^\s*[[(]?([*※]?\d{1,3}(?=[.)\]:]|\s)|[*†‡]+)/;
const FIRST_LABEL = /^([*※]?1|[*†])$/;

function opensLine(node: Node): boolean {
  let before = node.previousSibling;
  while (before && before.nodeName !== 'BR' && !before.textContent?.trim()) before = before.previousSibling;
  const parent = node.parentElement;
  return before ? before.nodeName === 'BR' : !parent || BLOCK_TAGS.has(parent.localName) || opensLine(parent);
}

const follows = (later: Node, earlier: Node): boolean =>
  earlier.compareDocumentPosition(later) === Node.DOCUMENT_POSITION_FOLLOWING;

const leadingLabel = (node: Node | null): string | undefined =>
  LEADING_LABEL.exec(`${node?.textContent?.trimStart().slice(0, 20)} `)?.[1];

/** The first node under each label. */
function byLabel<Target>(
  nodes: Target[],
  labelOf: (node: Target, index: number) => string | undefined,
): Map<string | undefined, Target> {
  return new Map(nodes.map((node, index) => [labelOf(node, index), node] as const).reverse());
}

/** The texts that open a line, in the boxes that hold these line breaks. */
function lineOpenings(breaks: Element[]): Text[] {
  const boxes = new Set(breaks.flatMap(({ parentNode }) => parentNode ?? []));
  return [...boxes].flatMap(({ childNodes }) => Array.from(childNodes).filter(isText).filter(opensLine));
}

/** The superscripts in `article` that are marks. Every label must have its note, since a few may match by chance. */
export function findUnlinkedMarks(article: Element): Map<Element, Mark> {
  const labelOf = (sup: Element): string | undefined =>
    /^[^a-z]+$/i.test(sup.textContent ?? '') ? labelIn(sup.textContent ?? '') : undefined;
  const marks = Array.from(article.querySelectorAll('sup:not(a *, pre *, code *)')).filter(
    (sup) =>
      labelOf(sup) &&
      !sup.querySelector('a[href]') &&
      !opensLine(sup) &&
      !isBaseOfExponent(sup.previousSibling?.textContent?.slice(-8) ?? ''),
  );
  const last = marks.at(-1);
  const labels = [...new Set(marks.map(labelOf))];
  if (!last || !labels.some((label) => FIRST_LABEL.test(label ?? ''))) return new Map();

  const around = article.closest('article, main') ?? article.parentElement ?? article;
  const after = (selector: string): Element[] =>
    Array.from(around.querySelectorAll(selector)).filter((one) => follows(one, last));
  const list = after('ol:not([class*="comment"], nav *)').pop();
  const notes = [
    byLabel(after('sup').filter(opensLine), labelOf),
    byLabel(lineOpenings(after('br')).reverse(), leadingLabel),
    byLabel(after('p, li, small, div').reverse(), ({ firstChild }) => leadingLabel(firstChild)),
    // Steps or a ranking have text after them.
    byLabel(list && !list.nextElementSibling?.matches('p, h2, h3') ? Array.from(list.children) : [], (_item, index) =>
      String(index + 1),
    ),
  ].find((found) => labels.every((label) => found.has(label)));
  return new Map(
    notes &&
      marks.map((mark) => [mark, { label: labelOf(mark) ?? '', target: notes.get(labelOf(mark)) as Mark['target'] }]),
  );
}
