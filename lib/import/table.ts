// CSV with any usual separator: the exports of Pocket, Instapaper and Raindrop, and people's own spreadsheets.
import Papa from 'papaparse';
import { findAddresses } from '~/lib/address/find';
import type { Pace } from '~/lib/async/pacer';
import { PlainError } from '~/lib/errors';
import type { ParsedFile, RawEntry } from '~/types/import';
import { entryOf, findColumns, type Columns } from './fields';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title or a note may stand above the header. */
const HEADER_WITHIN = { rows: 20, length: 32 * 1024 };
const PIECE_LENGTH = 64 * 1024;
const ADDRESS = /^\s*(https?:\/\/|www\.)\S+\s*$/i;

interface Header {
  delimiter: string;
  /** Counted from 0. */
  row: number;
  width: number;
  columns: Columns;
}

const isBlank = (cells: string[]): boolean => !cells.join('').trim();

/** The row that names an address column or, in a language that we don't know, the one above the first address. */
function headerWith(text: string, delimiter: string): Header | undefined {
  const rows = Papa.parse<string[]>(text.slice(0, HEADER_WITHIN.length), {
    delimiter,
    newline: '\n',
    preview: HEADER_WITHIN.rows,
  }).data;
  const firstData = rows.findIndex((cells) => cells.some((cell) => ADDRESS.test(cell)));
  const above = rows
    .slice(0, firstData < 0 ? undefined : firstData)
    .map((cells, row) => ({ delimiter, row, width: isBlank(cells) ? 0 : cells.length, columns: findColumns(cells) }))
    .filter(({ width }) => width > 1);
  const named = above.find(({ columns }) => columns.address !== undefined);
  const [last, data] = [above.at(-1), rows[firstData]];
  if (named || !last || last.width !== data?.length) return named;
  return { ...last, columns: { ...last.columns, address: data.findIndex((cell) => ADDRESS.test(cell)) } };
}

async function readRows(text: string, delimiter: string, pace: Pace): Promise<string[][]> {
  const rows: string[][] = [];
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  for (let start = 0, end = 0; end < text.length; await pace()) {
    // A row that is longer than a piece is read again, so its pieces double.
    end += Math.max(PIECE_LENGTH, end - start);
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(
      text.slice(start, end),
      start,
      end < text.length,
    );
    // An unpaired quote would take the rows after it for the text of one cell.
    const broken = errors.find(({ row = -1 }) => data[row]?.some((cell) => cell.trim().includes('\n')));
    if (broken) {
      throw new PlainError(
        `Row ${rows.length + (broken.row ?? 0) + 1} has a quotation mark that is never closed. Mend it and try again.`,
      );
    }
    for (const row of data) rows.push(row);
    start = meta.cursor;
  }
  return rows;
}

/** Null if the text has no header of several columns. */
export async function parseTable(written: string, pace: Pace): Promise<ParsedFile | null> {
  const lines = written.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const [header] = DELIMITERS.flatMap((delimiter) => headerWith(lines, delimiter) ?? []).sort(
    (a, b) => b.width - a.width,
  );
  if (!header) return null;
  const entries: RawEntry[] = [];
  const rows = await readRows(lines, header.delimiter, pace);
  const columnName = entryOf(rows[header.row] ?? [], header.columns).address;
  for (const cells of rows.slice(header.row + 1)) {
    await pace();
    const entry = entryOf(cells, header.columns);
    if (isBlank(cells) || entry.address === columnName) continue;
    // A cell may hold a formula, a Markdown link or several addresses.
    const { urls } = /^\s*\S[^]*?[\s("]https?:\/\//i.test(entry.address) ? findAddresses(entry.address) : { urls: [] };
    entries.push(...(urls.length ? urls.map((address) => ({ ...entry, address })) : [entry]));
  }
  return { format: 'table', entries };
}
