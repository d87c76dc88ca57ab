// The Library's list. It has one row for each page: its newest version, or the newest that a search finds.
import type { Device } from '~/lib/device';
import { findEntries, isAmong, rankEntries } from '~/lib/search/rank';
import { selectList, selectPairs } from '~/lib/storage/rows';
import { termsOf, type SearchTerm } from '~/lib/storage/search-tokens';
import { sortByText } from '~/lib/text/sort-key';
import { tagKey } from '~/lib/text/tags';
import type { Sql } from '~/types/platform';
import { selectLibraryItems, WANTED_ENTRIES, withPassages, type LibraryItem } from './list-items';

export const PAGE_SIZE = 24;

/** Each ends in `entry`, so that no two rows tie and pages never overlap. An index gives each order. */
const ORDERS = {
  newest: 'fetched_at DESC, entry DESC',
  title: 'title_key, fetched_at DESC, entry',
  domain: 'domain, fetched_at DESC, entry',
};
/** Equally relevant pages stand newest first, as all do when there is no search. */
export type LibrarySort = keyof typeof ORDERS | 'relevance';

export interface LibraryFilters {
  domain?: string | null;
  tag?: string | null;
  unread?: boolean;
  highlighted?: boolean;
}

export interface LibraryView extends LibraryFilters {
  /** As it was typed. */
  search: string;
  sort: LibrarySort;
}

export interface LibraryPage {
  items: LibraryItem[];
  /** How many rows the view has in all. */
  total: number;
}

export interface Facet {
  name: string;
  count: number;
}

/** How many of the library's pages each filter would show. */
export interface LibraryFacets {
  domains: Facet[];
  tags: Facet[];
  unread: number;
  highlighted: number;
}

/** SQL for after FROM. A tag or highlight of any version counts for the page. */
function filteredRows({ domain, tag, unread, highlighted }: LibraryFilters): [rows: string, values: string[]] {
  const conditions = [
    'newest = entry',
    domain && 'domain = ?',
    tag && 'entry IN (SELECT newest FROM library_tags JOIN library USING (entry) WHERE tag_key = ?)',
    unread && 'NOT read',
    highlighted && 'entry IN (SELECT newest FROM library WHERE highlights)',
  ];
  const values = [domain, tag && tagKey(tag)].flatMap((value) => value || []);
  return [`library WHERE ${conditions.filter(Boolean).join(' AND ')}`, values];
}

async function countRows(sql: Sql, filters: LibraryFilters): Promise<number> {
  const [rows, values] = filteredRows(filters);
  return (await selectList<number>(sql, `SELECT count(*) AS value FROM ${rows}`, values))[0] ?? 0;
}

function sortedEntries(sql: Sql, view: LibraryView, offset = 0, limit = -1): Promise<number[]> {
  const [rows, values] = filteredRows(view);
  const order = ORDERS[view.sort === 'relevance' ? 'newest' : view.sort];
  const inOrder = `SELECT entry AS value FROM ${rows} ORDER BY ${order} LIMIT ? OFFSET ?`;
  return selectList(sql, inOrder, [...values, limit, offset]);
}

async function searchedEntries(sql: Sql, view: LibraryView, terms: SearchTerm[]): Promise<number[]> {
  const found = await findEntries(sql, terms);
  if (!found.entries.length) return [];
  const isFound = isAmong(found.entries);
  const older = await selectPairs<number | null, number>(
    sql,
    'SELECT newest AS key, entry AS value FROM library WHERE newest IS NOT entry ORDER BY fetched_at, entry',
  );
  const foundVersions = new Map(older.filter(([, entry]) => isFound(entry)));
  const listed = await sortedEntries(sql, view);
  const entries = listed
    .filter((entry) => isFound(entry) || foundVersions.has(entry))
    .map((entry) => (isFound(entry) ? entry : foundVersions.get(entry)!));
  return view.sort === 'relevance' ? rankEntries(sql, found, entries, listed.length) : entries;
}

/** One page of the Library, from the row at `offset`. Only a search reads any text, and only that page's. */
export function listLibrary({ db }: Device, view: LibraryView, offset = 0): Promise<LibraryPage> {
  const terms = termsOf(view.search);
  return db.read(async (sql) => {
    if (!terms.length) {
      const items = await selectLibraryItems(sql, await sortedEntries(sql, view, offset, PAGE_SIZE));
      return { items, total: await countRows(sql, view) };
    }
    const entries = await searchedEntries(sql, view, terms);
    const items = await selectLibraryItems(sql, entries.slice(offset, offset + PAGE_SIZE));
    return { items: await withPassages(sql, items, terms), total: entries.length };
  });
}

/** The ids of all of a view's rows, in order. */
export function listLibraryIds({ db }: Device, view: LibraryView): Promise<string[]> {
  const terms = termsOf(view.search);
  return db.read(async (sql) => {
    const entries = await (terms.length ? searchedEntries(sql, view, terms) : sortedEntries(sql, view));
    const ids = `SELECT extraction_id AS value FROM ${WANTED_ENTRIES} ORDER BY place`;
    return selectList(sql, ids, [JSON.stringify(entries)]);
  });
}

/** Domains and tags are in alphabetical order. */
export function listFacets({ db }: Device): Promise<LibraryFacets> {
  return db.read(async (sql) => {
    const tags = await sql.query<Facet>(
      `SELECT min(tag) AS name, count(DISTINCT newest) AS count
       FROM library_tags CROSS JOIN library USING (entry) WHERE NOT hidden GROUP BY tag_key`,
    );
    return {
      domains: await sql.query<Facet>(
        'SELECT domain AS name, count(*) AS count FROM library WHERE newest = entry GROUP BY domain ORDER BY domain',
      ),
      tags: sortByText(tags, ({ name }) => name),
      unread: await countRows(sql, { unread: true }),
      highlighted: await countRows(sql, { highlighted: true }),
    };
  });
}
