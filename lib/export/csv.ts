import Papa from 'papaparse';

export type Cell = string | number | boolean | null;

/** Spreadsheets run a cell that opens with one of these, also after spaces or in full width. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
/** Where lists are parted by `;` or a tab, a spreadsheet would start a new cell at one that is not quoted. */
const OTHER_DELIMITER = /[;\t]/;

/** A CSV file's text. Its byte order mark tells spreadsheets that it is UTF-8, and no cell becomes a formula. */
export function toCsv(header: string[], rows: Cell[][]): string {
  const quotes = (cell: Cell): boolean => OTHER_DELIMITER.test(String(cell));
  return `\ufeff${Papa.unparse([header, ...rows], { escapeFormulae: FORMULA, quotes })}\r\n`;
}
