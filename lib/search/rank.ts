// Which of the library's entries hold a search's terms, and how well each matches.
import { ROWS_PER_ENTRY, SEARCH_ROWS } from '~/lib/storage/library-index';
import { selectList, selectPairs } from '~/lib/storage/rows';
import { queryOf, type SearchTerm } from '~/lib/storage/search-tokens';
import type { Sql } from '~/types/platform';

/** A match in the text counts once. */
const WEIGHTS = { [SEARCH_ROWS.annotations]: 2, [SEARCH_ROWS.heading]: 3 };
/** BM25 is worked out for at most so many pairs of a term and an entry, since it visits every occurrence. */
const MOST_SCORED = 2000;

export interface Found {
  /** In ascending order, the entries that hold every term. */
  entries: number[];
  /** For each term, the rows of the index that hold it. */
  terms: { query: string; rows: number[] }[];
}

const entryOf = (row: number): number => Math.floor(row / ROWS_PER_ENTRY);

/** Tells whether an entry is one of these, which are in ascending order. A `Set` takes many times as long to fill. */
export function isAmong(entries: number[]): (entry: number) => boolean {
  const marks = new Uint8Array((entries.at(-1) ?? 0) + 1);
  for (const entry of entries) marks[entry] = 1;
  return (entry) => marks[entry] === 1;
}

export async function findEntries(sql: Sql, searched: SearchTerm[]): Promise<Found> {
  const terms: Found['terms'] = [];
  let entries: number[] | undefined;
  for (const query of searched.map(queryOf)) {
    if (entries?.length === 0) break;
    // FTS5 gives its rows in ascending order.
    const rows = await selectList<number>(sql, 'SELECT rowid AS value FROM library_search(?)', [query]);
    const holders = rows.map(entryOf);
    entries = entries?.filter(isAmong(holders)) ?? holders.filter((entry, at) => entry !== holders[at - 1]);
    terms.push({ query, rows });
  }
  return { entries: entries ?? [], terms };
}

function selectScores(sql: Sql, query: string, entries: number[]): Promise<[row: number, score: number][]> {
  return selectPairs(
    sql,
    `SELECT rowid AS key, -rank AS value FROM library_search(?)
     WHERE rowid / ${ROWS_PER_ENTRY} IN (SELECT value FROM json_each(?))`,
    [query, JSON.stringify(entries)],
  );
}

/**
 * Sorts some found entries, best match first. Ties keep their order. Where too many are found for BM25, the commonest
 * terms count only by where they stand and how rare they are among the library's `size` pages.
 */
export async function rankEntries(sql: Sql, { terms }: Found, entries: number[], size: number): Promise<number[]> {
  const totals = new Float64Array(entries.reduce((last, entry) => Math.max(last, entry), 0) + 1);
  const rarestFirst = [...terms].sort((a, b) => a.rows.length - b.rows.length);
  for (const [index, { query, rows }] of rarestFirst.entries()) {
    const isScored = (index + 1) * entries.length <= MOST_SCORED;
    const scores = isScored ? new Map(await selectScores(sql, query, entries)) : undefined;
    const rarity = Math.log(1 + size / rows.length);
    // Of a long text only the best stretch counts, or length alone would win.
    const inText = new Float64Array(totals.length);
    for (const row of rows) {
      const entry = entryOf(row);
      if (entry >= totals.length) break;
      const score = scores?.get(row) ?? rarity;
      const weight = WEIGHTS[row % ROWS_PER_ENTRY];
      if (weight) totals[entry]! += weight * score;
      else inText[entry] = Math.max(inText[entry]!, score);
    }
    for (const entry of entries) totals[entry]! += inText[entry]!;
  }
  return [...entries].sort((a, b) => totals[b]! - totals[a]!);
}
