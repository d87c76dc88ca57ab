// Finds the web addresses in a pasted list or in text shared from another app.
import Papa from 'papaparse';
import { MAX_ADDRESS_LENGTH } from '~/types/limits';
import { candidatesIn, HAS_WORDS } from './find-in-line';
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

/** Column names, as in `url,title`. Prose has a space after its commas. */
const CSV_HEADER = /^[^,;]*([,;])\S/;

/** Commas are common in addresses, so they part cells only under a header that has as many. */
function cellsUnder(header: string, line: string): string[] | null {
  const delimiter = CSV_HEADER.exec(header)?.[1];
  if (!delimiter) return null;
  const cellsOf = (row: string): string[] => Papa.parse<string[]>(row, { delimiter }).data[0] ?? [];
  const cells = cellsOf(line);
  return cells.length === cellsOf(header).length ? cells : null;
}

export function findAddresses(text: string): FoundAddresses {
  const found: FoundAddresses = { urls: [], refused: [] };
  let header = '';
  text.split(LINE_END).forEach((line, index) => {
    if (!HAS_WORDS.test(line)) return;
    const checks = candidatesIn(cellsUnder(header, line)?.join('\t') ?? line).map(validateAddress);
    for (const { url } of checks) if (url) found.urls.push(url);
    if (!found.urls.length && line.length <= MAX_ADDRESS_LENGTH) header = line;
    const reason = checks.length ? checks.find(({ error }) => error)?.error : INVALID_ADDRESS;
    if (reason) found.refused.push({ number: index + 1, text: line.trim(), reason });
  });
  return found;
}
