// Native views have no table layout, so the widths of a table's columns are worked out from their text.
import { textOf, type Inline } from './spans';

/** In letters. Text isn't wrapped narrower than the first, and a word longer than the second breaks. */
const [NARROWEST_LINE, WIDEST_LINE] = [13, 30];
const WIDE_LETTER = /[\u2e80-\ud7ff\uff00-\uff60]/g;

export interface ColumnMetrics {
  /** The width that the table may take without scrolling. */
  room: number;
  letter: number;
  padding: number;
}

function longest(pieces: string[]): number {
  return pieces.reduce((most, { length }) => Math.max(most, length), 0);
}

/** In letters, the least width in which a cell can be read, and the width in which it reads best. */
function widthsOf(cell: Inline | undefined): [least: number, best: number] {
  const spans = cell?.spans() ?? [];
  const text = textOf(spans.filter(({ picture }) => !picture)).replace(WIDE_LETTER, 'm ');
  const line = spans.some(({ picture }) => picture) ? NARROWEST_LINE : 0;
  const unwrapped = Math.max(line, longest(text.split('\n')));
  const least = Math.max(longest(text.split(/\s/)) + 1, Math.min(unwrapped, NARROWEST_LINE));
  const best = Math.max(least, Math.min(unwrapped, 3 * Math.sqrt(unwrapped)));
  return [Math.min(least, WIDEST_LINE), Math.min(best, WIDEST_LINE)];
}

/** A table that can be read within the room is narrowed to fit it. Any other gets its best widths, and scrolls. */
export function columnWidths(rows: Inline[][], { room, letter, padding }: ColumnMetrics): number[] {
  const columns = (rows[0] ?? []).map((_cell, column) => {
    const cells = rows.map((row) => widthsOf(row[column]));
    const widest = (which: 0 | 1): number => Math.max(...cells.map((widths) => widths[which])) * letter + padding;
    return { least: widest(0), best: widest(1) };
  });
  const least = columns.reduce((sum, column) => sum + column.least, 0);
  const best = columns.reduce((sum, column) => sum + column.best, 0);
  const share = least > room || best <= room ? 1 : (room - least) / (best - least);
  return columns.map((column) => Math.floor(column.least + share * (column.best - column.least)));
}
