// Lists and tables also lay out whole pages, threads and grids of cards. Only plain ones are a single block.
import type { Run } from './runs';
import type { BlockKind } from './types';

/** How many of some elements the walk has met. The difference over an element tells what it holds. */
export interface Census {
  items: number;
  cells: number;
  headerCells: number;
  tables: number;
  headings: number;
  /** Blocks whose text stands in a `div` or the like, as it does in cards. */
  looseBlocks: number;
}

const LONGEST_CELL = 400;

export const UNIT_TAGS = new Set(['ul', 'ol', 'dl', 'table', 'grid', 'pre', 'figure', 'blockquote']);

export function emptyCensus(): Census {
  return { items: 0, cells: 0, headerCells: 0, tables: 0, headings: 0, looseBlocks: 0 };
}

function tableKind(parts: Run[], held: (key: keyof Census) => number): BlockKind | null {
  const texts = parts.filter(({ tally }) => tally.characters);
  // Code with a gutter of line numbers.
  if (texts.length <= 2 && texts.some(({ kind }) => kind === 'code')) return 'code';
  const cells = held('cells');
  if (held('headerCells') > 1 && cells > 1 && texts.length <= 4 * cells) return 'table';
  const lines = texts.reduce((sum, { tally }) => sum + tally.lines, 0);
  const isGrid = cells > 3 && lines <= 2 * cells && texts.every(({ tally }) => tally.characters < LONGEST_CELL);
  return isGrid && !held('headings') ? 'table' : null;
}

/** The kind of block that an element makes as a whole, or null if its parts are to be judged one by one. */
export function unitKind(tag: string, parts: () => Run[], before: Census, after: Census): BlockKind | null {
  const held = (key: keyof Census): number => after[key] - before[key];
  switch (tag) {
    case 'pre':
      return 'code';
    case 'figure':
      if (held('headings') > 1) return null;
      return parts().find(({ kind }) => kind === 'table' || kind === 'code')?.kind ?? 'figure';
    case 'blockquote':
      return held('headings') > 1 ? null : 'quote';
    // A table made of `div`s.
    case 'grid':
      return held('headings') > 1 ? null : 'table';
    case 'table':
      return held('tables') > 1 ? null : tableKind(parts(), held);
    default:
      return held('headings') || held('looseBlocks') > held('items') ? null : 'list';
  }
}
