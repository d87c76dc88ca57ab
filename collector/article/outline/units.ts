// Lists and tables also lay out whole pages, threads and grids of cards. Only plain ones are a single block.
import { isLayoutTable } from '../../dom/tables';
import type { Run } from './runs';
import type { BlockKind } from './types';

/** How many of some elements the walk has met. The difference over an element tells what it holds. */
export interface Census {
  items: number;
  headings: number;
  /** Blocks whose text stands in a `div` or the like, as it does in cards. */
  looseBlocks: number;
}

export const UNIT_TAGS = new Set(['ul', 'ol', 'dl', 'table', 'grid', 'pre', 'figure', 'blockquote']);

export function emptyCensus(): Census {
  return { items: 0, headings: 0, looseBlocks: 0 };
}

/** The kind of block that an element makes as a whole, or null if its parts are to be judged one by one. */
export function unitKind(
  element: Element,
  tag: string,
  parts: () => Run[],
  before: Census,
  after: Census,
): BlockKind | null {
  const held = (key: keyof Census): number => after[key] - before[key];
  switch (tag) {
    case 'pre':
      return 'code';
    case 'figure':
      if (held('headings') > 1) return null;
      return parts().find(({ kind }) => kind === 'table' || kind === 'code')?.kind ?? 'figure';
    case 'blockquote':
      return held('headings') > 1 ? null : 'quote';
    case 'grid':
    case 'table':
      return isLayoutTable(element) ? null : 'table';
    default:
      return held('headings') || held('looseBlocks') > held('items') ? null : 'list';
  }
}
