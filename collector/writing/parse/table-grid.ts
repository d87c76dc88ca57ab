// Markdown has no merged cells, so each value is put under the column where it begins.
import { plainRun, type BlockNode, type InlineNode, type TableNode } from '../tree';
import { asLines, withoutBold } from './flatten';

export interface Cell {
  blocks: BlockNode[];
  isHeader: boolean;
  columns: number;
  rows: number;
}

interface Placed {
  column: number;
  width: number;
  content: InlineNode[];
}

/** HTML's own limit. */
const WIDEST_SPAN = 1000;
const LONGEST_REPEAT = 100;
const TALLEST_HEADER = 3;
/** Spans can make a few cells ask for millions of empty ones. */
const MOST_SLOTS_PER_CELL = 50;

/** A short label that spans rows is repeated in each, where an empty cell would look like a missing value. */
function isRepeatable(content: InlineNode[]): boolean {
  const length = content.reduce((sum, inline) => sum + (inline.kind === 'text' ? inline.text.length : 0), 0);
  return length <= LONGEST_REPEAT && content.every(({ kind }) => kind !== 'picture' && kind !== 'player');
}

const isBold = ({ blocks }: Cell): boolean =>
  asLines(blocks).every((inline) => inline.style.strong || inline.kind === 'break' || inline.kind === 'mark');

/** Word processors have no header cells, only a first row in bold. */
function isHeaderRow(cells: Cell[], next: Cell[] | undefined): boolean {
  const filled = cells.filter(({ blocks }) => blocks.length);
  if (!next || !filled.length) return false;
  return filled.every(({ isHeader }) => isHeader) || (filled.every(isBold) && !next.every(isBold));
}

/** A header row that has groups of columns is followed by one that names their members. */
function headerHeight(rows: Cell[][]): number {
  let height = 1;
  const continues = (cells: Cell[] = []): boolean => cells.length > 1 && isHeaderRow(cells, rows[height + 1]);
  while (height < TALLEST_HEADER && rows[height - 1]?.some(({ columns }) => columns > 1) && continues(rows[height]))
    height++;
  return height;
}

/** Markdown has one header row, so a column is named by all the cells that stand over it. */
function joinedHeader(rows: Placed[][]): Placed[] {
  const names = new Map<number, InlineNode[]>();
  for (const { column, width, content } of new Map(rows.flat().map((cell) => [cell.content, cell])).values()) {
    for (let under = column; under < column + (rows.length > 1 ? width : 1); under++) {
      const above = names.get(under);
      names.set(under, above ? [...above, plainRun(' '), ...content] : content);
    }
  }
  return Array.from(names, ([column, content]) => ({ column, width: 1, content: withoutBold(content) }));
}

function placeCells(rows: Cell[][], mostSlots: number): Placed[][] | null {
  let spanning: (Placed & { lastRow: number })[] = [];
  let slots = 0;
  const grid: Placed[][] = [];
  for (const [index, cells] of rows.entries()) {
    const above = spanning.filter(({ lastRow }) => lastRow >= index).sort((a, b) => a.column - b.column);
    if ((slots += above.length) > mostSlots) return null;
    spanning = [...above];
    const isHeader = cells.every((cell) => cell.isHeader);
    const placed: Placed[] = [];
    let column = 0;
    let passed = 0;
    for (const { blocks, columns, rows: height } of cells) {
      for (let span = above[passed]; span && span.column <= column; span = above[++passed]) {
        column = Math.max(column, span.column + span.width);
      }
      const content = asLines(blocks);
      const width = Math.min(Math.max(columns, 1), WIDEST_SPAN);
      if (content.length) placed.push({ column, width, content });
      if (height > 1) {
        spanning.push({
          column,
          width,
          lastRow: index + height - 1,
          content: !isHeader && isRepeatable(content) ? content : [],
        });
      }
      column += width;
    }
    if (placed.length) grid.push([...above.filter(({ content }) => content.length), ...placed]);
  }
  return grid;
}

/** The table without its empty rows and columns, or null if nearly all of it would be empty. */
export function gridOf(rows: Cell[][]): TableNode | null {
  const mostSlots = rows.reduce((sum, cells) => sum + cells.length, 0) * MOST_SLOTS_PER_CELL;
  const grid = placeCells(rows, mostSlots);
  const used = new Set<number>();
  for (const cells of grid ?? []) for (const { column } of cells) used.add(column);
  if (!grid || used.size * grid.length > mostSlots) return null;

  const positions = new Map([...used].sort((a, b) => a - b).map((column, position) => [column, position]));
  const filled = rows.filter((cells) => cells.some(({ blocks }) => blocks.length));
  const hasHeader = isHeaderRow(filled[0] ?? [], filled[1]);
  if (hasHeader) grid.unshift(joinedHeader(grid.splice(0, headerHeight(filled))));
  const lines = grid.map((cells) => {
    const row = new Array<InlineNode[]>(positions.size).fill([]);
    for (const { column, content } of cells) if (used.has(column)) row[positions.get(column) ?? 0] = content;
    return row;
  });
  return { kind: 'table', hasHeader, rows: lines };
}
