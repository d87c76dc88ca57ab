// Breaks, rules, scripts, ruby and quotation marks.
import type { ScriptTag } from '~/lib/text/scripts';
import type { InlineNode } from '../tree';
import { asOneLine } from './flatten';
import type { ElementRule, Parser } from './parser';

/** Longer text is small print, not an exponent or an index. */
const LONGEST_SCRIPT = 60;

const isSeparator = (inline: InlineNode): boolean => inline.kind === 'text' && /^[\s,;[\]()]*$/.test(inline.text);

export function readScript(element: Element, tag: ScriptTag, parser: Parser): boolean {
  const { flow, style, canNest } = parser;
  const text = canNest ? (element.textContent ?? '') : '';
  if (!canNest || (text.trim().length > LONGEST_SCRIPT && !element.querySelector('a'))) return false;
  const content = asOneLine(parser.blocksIn(element));
  if (/^\s/.test(text)) flow.addSpace(style);
  if (
    content.some(({ kind }) => kind === 'mark') ||
    (content.length === 1 && content[0]?.kind === 'script' && content[0].tag === tag)
  ) {
    // A footnote's mark is raised already, and so is a script that an editor wrapped twice.
    for (const inline of content) if (!isSeparator(inline)) flow.add(inline);
  } else if (content.length) {
    flow.add({ kind: 'script', tag, content, style });
  }
  if (/\s/.test(text.slice(-1))) flow.addSpace(style);
  return true;
}

function readBreak(_element: Element, { flow, style }: Parser): boolean {
  flow.addBreak(style);
  return true;
}

/** A rule under a heading only underlines it. */
function readRule(_element: Element, { flow }: Parser): boolean {
  const last = flow.finish().at(-1);
  if (last && last.kind !== 'rule' && last.kind !== 'heading') flow.addBlock({ kind: 'rule' });
  return true;
}

/** The browser draws the quotation marks, unless the page turned that off and typed its own. */
function readQuotation(element: Element, parser: Parser): boolean {
  if (!getComputedStyle(element, '::before').content.includes('open-quote')) return false;
  parser.flow.addText('“', parser.style);
  parser.readContent(element);
  parser.flow.addText('”', parser.style);
  return true;
}

export const PHRASE_RULES: ElementRule[] = [
  { tags: ['br'], read: readBreak },
  { tags: ['hr'], read: readRule },
  { tags: ['sup', 'sub'], read: (element, parser) => readScript(element, element.localName as ScriptTag, parser) },
  // The pronunciation in a `<ruby>` would split its word.
  { tags: ['rt', 'rp', 'rtc'], read: () => true },
  { tags: ['q'], read: readQuotation },
];
