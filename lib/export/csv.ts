import Papa from 'papaparse';
import { atOnce, type Steps } from '~/lib/async/steps';

export type Cell = string | number | boolean | null;

/** Spreadsheets run a cell that opens with one of these, also after spaces or in full width. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
/** Where lists are parted by `;` or a tab, a spreadsheet would start a new cell at one that is not quoted. */
const OTHER_DELIMITER = /[;\t]/;
const ROWS_PER_STEP = 100;

function linesOf(rows: Cell[][]): string {
  const quotes = (cell: Cell): boolean => OTHER_DELIMITER.test(String(cell));
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes })}\r\n`;
}

/** A CSV file's text. Its byte order mark tells spreadsheets that it is UTF-8, and no cell becomes a formula. */
export function* csvInSteps(header: string[], rows: Iterable<Cell[]>): Steps<string> {
  const pieces = ['\ufeff'];
  const waiting: Cell[][] = [header];
  for (const row of rows) {
    if (waiting.length === ROWS_PER_STEP) yield pieces.push(linesOf(waiting.splice(0)));
    waiting.push(row);
  }
  return [...pieces, linesOf(waiting)].join('');
}

export function toCsv(header: string[], rows: Cell[][]): string {
  return atOnce(csvInSteps(header, rows));
}
