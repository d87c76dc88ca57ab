import type { BlockNode, ListNode, ListItem } from '../tree';
import { dataOf, element, indented, type Rules } from './nodes';

/** Markdown runs neighbouring lists together unless their signs differ. */
const SIGNS = { bullet: ['-', '*'], number: ['.', ')'] } as const;

/** Markdown counts up from a list's first number, so a list that skips or counts down is written as several. */
function countingRuns(items: ListItem[]): ListItem[][] {
  const runs: ListItem[][] = [];
  let expected: number | null | undefined;
  for (const item of items) {
    if (item.number !== expected) runs.push([]);
    runs.at(-1)?.push(item);
    expected = item.number === null ? null : item.number + 1;
  }
  return runs;
}

/** Only a list that counts from 1, if at all, may follow a line of text without a blank line. */
function isCompact({ blocks }: ListItem): boolean {
  return blocks.every(
    (block, index) =>
      !index || (block.kind === 'list' && blocks[0]?.kind === 'paragraph' && (block.items[0]?.number ?? 1) === 1),
  );
}

export function listElements(
  list: ListNode,
  previous: HTMLElement | undefined,
  blockElements: (blocks: BlockNode[]) => HTMLElement[],
): HTMLElement[] {
  let lastSign = previous ? dataOf(previous, 'sign') : '';
  return countingRuns(list.items).map((items) => {
    const [usual, other] = SIGNS[items[0]?.number === null ? 'bullet' : 'number'];
    const sign = (lastSign = lastSign === usual ? other : usual);
    const spacing = items.every(isCompact) ? '\n' : '\n\n';
    const children = items.map(({ number, checked, blocks }) => {
      const box = checked === undefined ? '' : checked ? '[x] ' : '[ ] ';
      const data = { marker: `${number ?? ''}${sign} `, box, spacing };
      return element('li', blockElements(blocks), data);
    });
    return element('ul', children, { sign });
  });
}

/** What stands between the blocks of an element: no blank line in the items of a compact list. */
export function spacingIn(parent: Node | null): string {
  return parent?.nodeName === 'LI' ? dataOf(parent, 'spacing') : '\n\n';
}

export const LIST_RULES: Rules = {
  list: {
    filter: 'ul',
    replacement(content, { parentNode }) {
      const spacing = spacingIn(parentNode);
      return spacing + content.trim() + spacing;
    },
  },
  item: {
    filter: 'li',
    replacement(content, node) {
      const marker = dataOf(node, 'marker');
      return marker + dataOf(node, 'box') + indented(content.trim(), marker.length) + spacingIn(node);
    },
  },
};
