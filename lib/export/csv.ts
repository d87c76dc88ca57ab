import Papa from 'papaparse';

export type Cell = string | number | boolean | null;

/** Spreadsheets run a cell that opens with one of these, also after spaces or in full width. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

/** A CSV file's text. Its byte order mark tells spreadsheets that it is UTF-8, and no cell becomes a formula. */
export function toCsv(header: string[], rows: Cell[][]): string {
  return `\ufeff${Papa.unparse([header, ...rows], { escapeFormulae: FORMULA })}\r\n`;
}
