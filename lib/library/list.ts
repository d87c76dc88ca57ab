import type { Device } from '~/lib/device';
import { summaryColumns } from '~/lib/storage/extraction-rows';
import { matchQueryOf } from '~/lib/storage/search-tokens';
import type { ExtractionSummary } from '~/types/extraction';
import type { Sql, SqlValue } from '~/types/platform';

export const PAGE_SIZE = 40;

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

export interface LibraryItem extends ExtractionSummary {
  /** How many of its images and sources are on the device. */
  assetCount: number;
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

const downloadedIn = (table: string): string =>
  `(SELECT count(*) FROM ${table} WHERE extraction_id = extractions.id AND local_path IS NOT NULL)`;

async function selectLibraryItems(sql: Sql, ids: string[]): Promise<LibraryItem[]> {
  const rows = await sql.query<Record<string, unknown>>(
    `SELECT ${summaryColumns.selection}, ${downloadedIn('images')} + ${downloadedIn('sources')} AS assetCount
     FROM (SELECT key AS place, value AS wanted FROM json_each(?)) CROSS JOIN extractions ON id = wanted ORDER BY place`,
    [JSON.stringify(ids)],
  );
  return rows.map(summaryColumns.decode) as LibraryItem[];
}

/** One page of the Library, from the item at `offset`. No body is read. */
export function listLibrary({ db }: Device, { search, sort, domain }: LibraryView, offset = 0): Promise<LibraryPage> {
  const match = matchQueryOf(search);
  const filters: [condition: string, value: SqlValue][] = [
    ['entry IN (SELECT rowid FROM library_search(?))', match],
    ['domain = ?', domain],
  ];
  const used = filters.filter(([, value]) => value !== null);
  const values = used.map(([, value]) => value);
  const rows = `library ${used.length ? `WHERE ${used.map(([condition]) => condition).join(' AND ')}` : ''}`;

  return db.read(async (sql) => {
    // A search is run once for both the page and the total. Without one, each is quicker from its own index.
    const [found] = await sql.query<{ ids: string; total: number }>(
      `WITH shown AS ${match ? '' : 'NOT'} MATERIALIZED (SELECT * FROM ${rows})
       SELECT (SELECT count(*) FROM shown) AS total, json_group_array(extraction_id) AS ids
       FROM (SELECT extraction_id FROM shown ORDER BY ${ORDERS[sort]} LIMIT ${PAGE_SIZE} OFFSET ?)`,
      [...values, offset],
    );
    return { items: await selectLibraryItems(sql, JSON.parse(found?.ids ?? '[]')), total: found?.total ?? 0 };
  });
}

/** The domains of the library's items, in alphabetical order. */
export function listDomains({ db }: Device): Promise<DomainCount[]> {
  return db.read((sql) => sql.query('SELECT domain, count(*) AS count FROM library GROUP BY domain ORDER BY domain'));
}
