import { forEachFlatChild, isElement } from '../../dom/flat-tree';
import type { Block, List, ListItem } from '../tree';
import { classOf, type Kind } from './kind';
import { inLetters } from './list-letters';
import type { Reader } from './reader';

/** Markdown's list numbers have at most nine digits and no sign. */
const LARGEST_NUMBER = 999_999_999;
const DEEPEST_FLAT_LEVEL = 8;
const TYPED_MARKER = '[style*="mso-list" i][style*="ignore" i]';

const isItem = (element: Element): boolean => element.localName === 'li' || element.getAttribute('role') === 'listitem';

function numberIn(element: Element, attribute: string): number | null {
  const number = parseInt(element.getAttribute(attribute) ?? '', 10);
  return Number.isNaN(number) ? null : number;
}

/** The tick of a checkbox that comes before all of an item's text. */
function tickOf(item: Element): boolean | undefined {
  let first = item.firstElementChild;
  for (let depth = 0; first && depth < 3 && !first.previousSibling?.nodeValue?.trim(); depth++) {
    if (first.matches('input[type="checkbox" i]')) return (first as HTMLInputElement).checked;
    if (/^[uo]l$/.test(first.localName)) break;
    first = first.firstElementChild;
  }
  const state = item.getAttribute('aria-checked') ?? item.getAttribute('data-checked');
  return state === null ? undefined : state === 'true';
}

/** Word processors write nested lists flat, and give each part its level. */
function addAtLevel(blocks: Block[], list: List, level: number): void {
  const last = blocks.at(-1);
  const parent = last?.kind === 'list' ? last.items.at(-1) : undefined;
  if (!parent || last?.kind !== 'list') blocks.push(list);
  else if (level > 0) addAtLevel(parent.blocks, list, Math.min(level, DEEPEST_FLAT_LEVEL) - 1);
  else if ((parent.number === null) !== (list.items[0]?.number === null)) blocks.push(list);
  else for (const item of list.items) last.items.push(item);
}

function readItems(list: Element, reader: Reader): { before: Block[]; items: ListItem[] } {
  const items: ListItem[] = [];
  const before: Block[] = [];
  const step = list.hasAttribute('reversed') ? -1 : 1;
  const isOrdered = list.localName === 'ol';
  const numbering = isOrdered ? getComputedStyle(list).listStyleType : '';
  let next = numberIn(list, 'start') ?? (step < 0 ? list.querySelectorAll(':scope > li').length : 1);

  // What stands between items, such as a list directly inside this one, belongs to the item before it.
  const keepStrays = (): void => {
    for (const block of reader.flow.finish().splice(0)) (items.at(-1)?.blocks ?? before).push(block);
  };
  function visit(node: Node): void {
    if (!isElement(node)) return reader.read(node);
    const wrapsItems = !isItem(node) && !/^[uo]l$/.test(node.localName) && node.querySelector(':scope > li');
    if (!isItem(node) && !wrapsItems && node.localName !== 'slot') return reader.read(node);
    if (!isItem(node)) return reader.enters(node) ? forEachFlatChild(node, visit) : undefined;
    keepStrays();
    const number = numberIn(node, 'value') ?? next;
    const isShown = reader.enters(node);
    if (isShown || reader.taken.has(node)) next = number + step;
    const blocks = isShown ? reader.blocksIn(node) : [];
    while (blocks.at(-1)?.kind === 'rule') blocks.pop();
    const [first] = blocks;
    const previous = items.at(-1);
    if (!first) return;
    // An item that holds only a list is there to indent it.
    if (previous && blocks.length === 1 && first.kind === 'list' && !isOrdered) return void previous.blocks.push(first);
    items.push({
      number: isOrdered ? Math.min(Math.max(number, 0), LARGEST_NUMBER) : null,
      letters: inLetters(number, numbering),
      checked: first.kind === 'paragraph' ? tickOf(node) : undefined,
      blocks,
    });
  }
  reader.gather(() => {
    forEachFlatChild(list, visit);
    keepStrays();
  });
  return { before, items };
}

function readList(element: Element, reader: Reader): boolean {
  if (!reader.canNest) return false;
  const { before, items } = readItems(element, reader);
  const blocks = reader.flow.finish();
  for (const block of before) blocks.push(block);
  if (!items.length) return true;
  const flatLevel = /(?:^|\s)lst-kix_\w+-(\d)/.exec(classOf(element))?.[1];
  if (flatLevel) addAtLevel(blocks, { kind: 'list', items }, Number(flatLevel));
  else blocks.push({ kind: 'list', items });
  return true;
}

/** Word writes an item as a paragraph, with its marker typed out. */
function readTypedItem(paragraph: Element, reader: Reader): boolean {
  const level = /mso-list:\s*l\d+\s+level(\d)/i.exec(paragraph.getAttribute('style') ?? '')?.[1];
  const marker = level && reader.canNest && paragraph.querySelector(TYPED_MARKER);
  if (!marker) return false;
  const typed = marker.textContent?.trim() ?? '';
  const number = /^(\d{1,9})[.)]$/.exec(typed)?.[1];
  // Markdown has no form for markers such as "b)" and "2.1", so they stay in the text.
  if (number || typed.length === 1) reader.taken.set(marker, null);
  const item = { number: number ? Number(number) : null, blocks: reader.blocksIn(paragraph) };
  if (item.blocks.length) addAtLevel(reader.flow.finish(), { kind: 'list', items: [item] }, Number(level) - 1);
  return true;
}

export const LIST_KINDS: Kind[] = [
  { tags: ['ul', 'ol', 'menu', 'dir'], roles: ['list'], read: readList },
  { tags: ['p'], read: readTypedItem },
];
