// Finds the web addresses in a pasted list or in text shared from another app.
import Papa from 'papaparse';
import { MAX_ADDRESS_LENGTH } from '~/types/limits';
import { candidatesIn, HAS_WORDS, isFileName } from './find-in-line';
import { INVALID_ADDRESS, validateAddress } from './validate';

export interface RefusedLine {
  /** Counted from 1. */
  number: number;
  text: string;
  reason: string;
}

export interface FoundAddresses {
  /** Validated, in order, with any repeats. */
  urls: string[];
  /** The lines that have words but no address, or an address that can't be used. */
  refused: RefusedLine[];
}

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Enough to tell a table from a list. */
const SAMPLED_LINES = 100;

/** Column names, as in `url,title`. Prose has a space after its commas. */
const CSV_HEADER = /^[^,;]*([,;])\S/;

/** A later cell that can't be more of the address: it is quoted, or has several words. */
const CELL_OF_WORDS = /^\S*?[,;](?:"|\p{L}[^\s,;/=]* )/u;

/** Commas are common in addresses, so they part cells only in a row that has as many as `model`. */
function cellsLike(model: string, line: string): string[] | null {
  const delimiter = CSV_HEADER.exec(model)?.[1];
  if (!delimiter) return null;
  const cellsOf = (row: string): string[] => Papa.parse<string[]>(row, { delimiter }).data[0] ?? [];
  const cells = cellsOf(line);
  return cells.length === cellsOf(model).length ? cells : null;
}

/** A row that shows the lines to be a table with no header, if they all have as many cells as it. */
function telltaleRow(lines: string[]): string | undefined {
  const rows = lines.slice(0, SAMPLED_LINES).filter((line) => HAS_WORDS.test(line));
  const telltale = rows.find((row) => row.length <= MAX_ADDRESS_LENGTH && CELL_OF_WORDS.test(row));
  return telltale && rows.length > 1 && rows.every((row) => cellsLike(telltale, row)) ? telltale : undefined;
}

/** What each line holds, one at a time, so that a long list can be read in slices. */
export function* addressesByLine(
  text: string,
  isWanted: (candidate: string) => boolean = () => true,
): Generator<{ urls: string[]; refused?: RefusedLine }> {
  const lines = text.split(LINE_END);
  let header = telltaleRow(lines) ?? '';
  let hasFoundAny = false;
  for (const [index, line] of lines.entries()) {
    if (!HAS_WORDS.test(line)) continue;
    const checks = candidatesIn(cellsLike(header, line)?.join('\t') ?? line)
      .filter(isWanted)
      .map(validateAddress);
    const urls = checks.flatMap(({ url }) => url ?? []);
    hasFoundAny ||= urls.length > 0;
    if (!hasFoundAny && line.length <= MAX_ADDRESS_LENGTH) header = line;
    const reason = checks.length ? checks.find(({ error }) => error)?.error : INVALID_ADDRESS;
    yield { urls, refused: reason ? { number: index + 1, text: line.trim(), reason } : undefined };
  }
}

export function findAddresses(text: string, isWanted?: (candidate: string) => boolean): FoundAddresses {
  const lines = [...addressesByLine(text, isWanted)];
  return { urls: lines.flatMap(({ urls }) => urls), refused: lines.flatMap(({ refused }) => refused ?? []) };
}

/** Once each. A line of a list is meant as an address, whatever its ending, but what is shared may be a file's name. */
export function findSharedAddresses(text: string): string[] {
  return [...new Set(findAddresses(text, (candidate) => !isFileName(candidate)).urls)];
}
