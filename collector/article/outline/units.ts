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
const LONGEST_CAPTION = 2000;

export const UNIT_TAGS = new Set(['ul', 'ol', 'dl', 'table', 'pre', 'figure', 'blockquote']);

export function emptyCensus(): Census {
  return { items: 0, cells: 0, headerCells: 0, tables: 0, headings: 0, looseBlocks: 0 };
}

/** The kind of block that an element makes as a whole, or null if its parts are to be judged one by one. */
export function unitKind(tag: string, parts: Run[], before: Census, after: Census): BlockKind | null {
  const held = (key: keyof Census): number => after[key] - before[key];
  const texts = parts.filter(({ tally }) => tally.characters);
  const lines = texts.reduce((sum, { tally }) => sum + tally.lines, 0);
  const longest = texts.reduce((most, { tally }) => Math.max(most, tally.characters), 0);
  const wrapped = texts.find(({ kind }) => kind === 'table' || kind === 'code')?.kind;
  switch (tag) {
    case 'pre':
      return 'code';
    case 'figure':
      return wrapped ?? (held('headings') < 2 && longest < LONGEST_CAPTION ? 'figure' : null);
    case 'blockquote':
      return held('headings') < 2 ? 'quote' : null;
    case 'table': {
      if (held('tables') > 1) return null;
      if (wrapped === 'code' && texts.length <= 2) return 'code';
      if (held('headerCells') > 1 && held('cells') > 1 && texts.length <= 4 * held('cells')) return 'table';
      const isGrid = held('cells') > 3 && lines <= 2 * held('cells') && longest < LONGEST_CELL;
      return isGrid && !held('headings') ? 'table' : null;
    }
    default:
      return !held('headings') && held('looseBlocks') <= held('items') ? 'list' : null;
  }
}
