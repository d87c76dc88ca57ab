import type { Device } from '~/lib/device';
import { columnsOf } from '~/lib/storage/columns';
import { findEntries, isAmong } from '~/lib/storage/library-index';
import { selectList } from '~/lib/storage/rows';
import { phrasesOf } from '~/lib/storage/search-tokens';
import { listedPageSchema, type ListedPage } from '~/types/extraction';
import type { Sql } from '~/types/platform';

export const PAGE_SIZE = 40;
/** Up to so many found items are looked up and sorted. Past that, sifting the order from its start is quicker. */
const FEW_FOUND = 250;

/** Each ends in `entry`, so that no two rows tie and pages never overlap. An index gives each order. */
const ORDERS = {
  newest: 'fetched_at DESC, entry DESC',
  title: 'title_key, fetched_at DESC, entry',
  domain: 'domain, fetched_at DESC, entry',
};
export type LibrarySort = keyof typeof ORDERS;

export interface LibraryView {
  /** As it was typed. */
  search: string;
  sort: LibrarySort;
  /** Null for all. */
  domain: string | null;
}

export interface LibraryItem extends ListedPage {
  /** How many of its images and sources are on the device. */
  assetCount: number;
  /** How many a whole offline copy has. */
  fileCount: number;
}

export interface LibraryPage {
  items: LibraryItem[];
  /** How many items the view has in all. */
  total: number;
}

export interface DomainCount {
  domain: string;
  count: number;
}

const listedColumns = columnsOf(listedPageSchema);

const DOWNLOADED = '(SELECT count(local_path) FROM downloads WHERE extraction_id = extractions.id)';

async function selectLibraryItems(sql: Sql, entries: number[]): Promise<LibraryItem[]> {
  const rows = await sql.query<Record<string, unknown>>(
    `SELECT ${listedColumns.selection}, ${DOWNLOADED} AS assetCount,
            file_count AS fileCount
     FROM (SELECT key AS place, value AS wanted FROM json_each(?))
     CROSS JOIN extractions ON id = (SELECT extraction_id FROM library WHERE entry = wanted) ORDER BY place`,
    [JSON.stringify(entries)],
  );
  return rows.map(listedColumns.decode) as LibraryItem[];
}

/** The first `count` of the found entries, in order. The order is read only as far as they reach. */
async function firstFound(sql: Sql, found: number[], sort: LibrarySort, count: number): Promise<number[]> {
  const inOrder = (rows: string): string => `SELECT entry AS value FROM ${rows} ORDER BY ${ORDERS[sort]} LIMIT ?`;
  if (found.length <= FEW_FOUND) {
    const rows = 'json_each(?) CROSS JOIN library ON entry = json_each.value';
    return selectList(sql, inOrder(rows), [JSON.stringify(found), count]);
  }
  const isFound = isAmong(found);
  for (let reach = count * 4; ; reach *= 4) {
    const entries = await selectList<number>(sql, inOrder('library'), [reach]);
    const first = entries.filter(isFound);
    if (first.length >= count || entries.length < reach) return first.slice(0, count);
  }
}

/** One page of the Library, from the item at `offset`. No body is read. */
export function listLibrary({ db }: Device, { search, sort, domain }: LibraryView, offset = 0): Promise<LibraryPage> {
  const phrases = phrasesOf(search);
  const [rows, values] = domain === null ? ['library', []] : ['library WHERE domain = ?', [domain]];

  return db.read(async (sql) => {
    if (!phrases.length) {
      const [all] = await sql.query<{ total: number }>(`SELECT count(*) AS total FROM ${rows}`, values);
      const inOrder = `SELECT entry AS value FROM ${rows} ORDER BY ${ORDERS[sort]} LIMIT ${PAGE_SIZE} OFFSET ?`;
      const page = await selectList<number>(sql, inOrder, [...values, offset]);
      return { items: await selectLibraryItems(sql, page), total: all?.total ?? 0 };
    }
    const found = await findEntries(sql, phrases, domain);
    if (!found.length) return { items: [], total: 0 };
    const first = await firstFound(sql, found, sort, offset + PAGE_SIZE);
    return { items: await selectLibraryItems(sql, first.slice(offset)), total: found.length };
  });
}

/** The domains of the library's items, in alphabetical order. */
export function listDomains({ db }: Device): Promise<DomainCount[]> {
  return db.read((sql) => sql.query('SELECT domain, count(*) AS count FROM library GROUP BY domain ORDER BY domain'));
}
