// Breaks, rules, scripts, ruby and quotation marks.
import type { ScriptTag } from '~/lib/text/scripts';
import type { Inline } from '../tree';
import { asOneLine } from './flatten';
import type { Kind } from './kind';
import type { Reader } from './reader';

/** Longer text is small print, not an exponent or an index. */
const LONGEST_SCRIPT = 60;

const isSeparator = (inline: Inline): boolean => inline.kind === 'text' && /^[\s,;[\]()]*$/.test(inline.text);

export function readScript(element: Element, tag: ScriptTag, reader: Reader): boolean {
  const { flow, style, canNest } = reader;
  const text = canNest ? (element.textContent ?? '') : '';
  if (!canNest || (text.trim().length > LONGEST_SCRIPT && !element.querySelector('a'))) return false;
  const content = asOneLine(reader.blocksIn(element));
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

function readBreak(_element: Element, { flow, style }: Reader): boolean {
  flow.addBreak(style);
  return true;
}

/** A rule under a heading only underlines it. */
function readRule(_element: Element, { flow }: Reader): boolean {
  const last = flow.finish().at(-1);
  if (last && last.kind !== 'rule' && last.kind !== 'heading') flow.addBlock({ kind: 'rule' });
  return true;
}

/** The browser draws the quotation marks, unless the page turned that off and typed its own. */
function readQuotation(element: Element, reader: Reader): boolean {
  if (!getComputedStyle(element, '::before').content.includes('open-quote')) return false;
  reader.flow.addText('“', reader.style);
  reader.readContent(element);
  reader.flow.addText('”', reader.style);
  return true;
}

export const PHRASE_KINDS: Kind[] = [
  { tags: ['br'], read: readBreak },
  { tags: ['hr'], read: readRule },
  { tags: ['sup', 'sub'], read: (element, reader) => readScript(element, element.localName as ScriptTag, reader) },
  // A reading would split the word that it stands over.
  { tags: ['rt', 'rp', 'rtc'], read: () => true },
  { tags: ['q'], read: readQuotation },
];
