import { classOf } from '../../dom/attributes';
import { forEachFlatChild, isElement } from '../../dom/flat-tree';
import { isHidden } from '../../dom/visibility';
import type { BlockNode, ListNode, ListItem } from '../tree';
import { inLetters } from './list-letters';
import type { ElementRule, Parser } from './parser';

/** Markdown's list numbers have at most nine digits and no sign. */
const LARGEST_NUMBER = 999_999_999;
const DEEPEST_FLAT_LEVEL = 8;
const TASK_WRAPPERS = new Set(['input', 'label', 'p', 'span', 'div']);
const WORD_LIST_MARKER = '[style*="mso-list" i][style*="ignore" i]';

const isItem = (element: Element): boolean => element.localName === 'li' || element.getAttribute('role') === 'listitem';

const wrapsItems = (element: Element): boolean =>
  element.localName === 'slot' || (!element.matches('ul, ol') && !!element.querySelector(':scope > li'));

function numberIn(element: Element, attribute: string): number | null {
  const number = parseInt(element.getAttribute(attribute) ?? '', 10);
  return Number.isNaN(number) ? null : number;
}

/** The tick of a checkbox that comes before all of an item's text. */
function checkedState(item: Element): boolean | undefined {
  let first = item.firstElementChild;
  for (let depth = 0; first && depth < 3 && TASK_WRAPPERS.has(first.localName); depth++) {
    if (first.previousSibling?.nodeValue?.trim()) break;
    if ((first as HTMLInputElement).type === 'checkbox') return (first as HTMLInputElement).checked;
    first = first.firstElementChild;
  }
  const state =
    item.getAttribute('aria-checked') ??
    item.getAttribute('data-checked') ??
    item.firstElementChild?.getAttribute('aria-checked');
  return state ? state === 'true' : undefined;
}

/** Word processors write nested lists flat, and give each part its level. */
function addAtLevel(blocks: BlockNode[], list: ListNode, level: number): void {
  const last = blocks.at(-1);
  const parent = last?.kind === 'list' ? last.items.at(-1) : undefined;
  if (!parent || last?.kind !== 'list') blocks.push(list);
  else if (level > 0) addAtLevel(parent.blocks, list, Math.min(level, DEEPEST_FLAT_LEVEL) - 1);
  else if ((parent.number === null) !== (list.items[0]?.number === null)) blocks.push(list);
  else for (const item of list.items) last.items.push(item);
}

function readItems(list: Element, parser: Parser): { before: BlockNode[]; items: ListItem[] } {
  const items: ListItem[] = [];
  const before: BlockNode[] = [];
  const isOrdered = list.localName === 'ol';
  const step = isOrdered && list.hasAttribute('reversed') ? -1 : 1;
  const numbering = isOrdered ? getComputedStyle(list).listStyleType : null;
  let next = numberIn(list, 'start') ?? (step < 0 ? list.querySelectorAll(':scope > li').length : 1);

  // What stands between items, such as a list directly inside this one, belongs to the item before it.
  function keepStrays(): void {
    const strays = parser.flow.finish();
    if (strays.length) for (const block of strays.splice(0)) (items.at(-1)?.blocks ?? before).push(block);
  }

  function readItem(element: Element): void {
    keepStrays();
    const number = (isOrdered ? numberIn(element, 'value') : null) ?? next;
    if (isOrdered && !isHidden(element)) next = number + step;
    const blocks = parser.enters(element) ? parser.blocksIn(element) : [];
    while (blocks.at(-1)?.kind === 'rule') blocks.pop();
    const first = blocks[0];
    const previous = items.at(-1);
    if (previous && blocks.length === 1 && first?.kind === 'list' && !isOrdered) {
      // An item that holds only a list is there to indent it.
      addAtLevel(previous.blocks, first, 0);
    } else if (first) {
      items.push({
        number: isOrdered ? Math.min(Math.max(number, 0), LARGEST_NUMBER) : null,
        letters: numbering ? inLetters(number, numbering) : undefined,
        checked: first.kind === 'paragraph' ? checkedState(element) : undefined,
        blocks,
      });
    }
  }

  function visit(node: Node): void {
    if (isElement(node) && isItem(node)) readItem(node);
    else if (!isElement(node) || !wrapsItems(node)) parser.read(node);
    else if (parser.enters(node)) forEachFlatChild(node, visit);
  }

  parser.gather(() => {
    forEachFlatChild(list, visit);
    keepStrays();
  });
  return { before, items };
}

function readList(element: Element, parser: Parser): boolean {
  if (!parser.canNest) return false;
  const { before, items } = readItems(element, parser);
  const blocks = parser.flow.finish();
  for (const block of before) blocks.push(block);
  if (!items.length) return true;
  const flatLevel = /(?:^|\s)lst-kix_\w+-(\d)/.exec(classOf(element))?.[1];
  if (flatLevel) addAtLevel(blocks, { kind: 'list', items }, Number(flatLevel));
  else blocks.push({ kind: 'list', items });
  return true;
}

/** Word writes an item as a paragraph, with its marker typed out. */
function readWordListItem(paragraph: Element, parser: Parser): boolean {
  const style = paragraph.getAttribute('style');
  const level = style && /mso-list:\s*l\d+\s+level(\d)/i.exec(style)?.[1];
  const marker = level && parser.canNest && paragraph.querySelector(WORD_LIST_MARKER);
  if (!marker) return false;
  const typed = marker.textContent?.trim() ?? '';
  const number = /^(\d{1,9})[.)]$/.exec(typed)?.[1];
  // Markdown has no form for markers such as "b)" and "2.1", so they stay in the text.
  if (number || typed.length === 1) parser.consumed.set(marker, null);
  const item = { number: number ? Number(number) : null, blocks: parser.blocksIn(paragraph) };
  if (item.blocks.length) addAtLevel(parser.flow.finish(), { kind: 'list', items: [item] }, Number(level) - 1);
  return true;
}

export const LISTS: ElementRule = { tags: ['ul', 'ol', 'menu', 'dir'], roles: ['list'], read: readList };
export const WORD_LIST_ITEMS: ElementRule = { tags: ['p'], read: readWordListItem };
