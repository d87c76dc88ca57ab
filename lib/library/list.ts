import type { Device } from '~/lib/device';
import { summaryColumns } from '~/lib/storage/extraction-rows';
import { entriesHolding } from '~/lib/storage/library-index';
import { selectList } from '~/lib/storage/rows';
import { phrasesOf } from '~/lib/storage/search-tokens';
import type { ExtractionSummary } from '~/types/extraction';
import type { Sql } from '~/types/platform';

export const PAGE_SIZE = 40;
/** Up to so many found items are looked up and sorted. Past that, sifting the whole order is quicker. */
const FEW_FOUND = 500;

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

async function selectLibraryItems(sql: Sql, entries: number[]): Promise<LibraryItem[]> {
  const rows = await sql.query<Record<string, unknown>>(
    `SELECT ${summaryColumns.selection}, ${downloadedIn('images')} + ${downloadedIn('sources')} AS assetCount
     FROM (SELECT key AS place, value AS wanted FROM json_each(?))
     CROSS JOIN extractions ON id = (SELECT extraction_id FROM library WHERE entry = wanted) ORDER BY place`,
    [JSON.stringify(entries)],
  );
  return rows.map(summaryColumns.decode) as LibraryItem[];
}

/** One page of the Library, from the item at `offset`. No body is read. */
export function listLibrary({ db }: Device, { search, sort, domain }: LibraryView, offset = 0): Promise<LibraryPage> {
  const phrases = phrasesOf(search);
  const [filter, values] = domain === null ? ['', []] : [' WHERE domain = ?', [domain]];
  const inOrder = (rows = 'library'): string => `SELECT entry AS value FROM ${rows}${filter} ORDER BY ${ORDERS[sort]}`;

  return db.read(async (sql) => {
    if (!phrases.length) {
      const [all] = await sql.query<{ total: number }>(`SELECT count(*) AS total FROM library${filter}`, values);
      const page = await selectList<number>(sql, `${inOrder()} LIMIT ${PAGE_SIZE} OFFSET ?`, [...values, offset]);
      return { items: await selectLibraryItems(sql, page), total: all?.total ?? 0 };
    }
    const found = await entriesHolding(sql, phrases);
    const entries =
      found.size <= FEW_FOUND
        ? await selectList<number>(sql, inOrder('json_each(?) CROSS JOIN library ON entry = json_each.value'), [
            JSON.stringify([...found]),
            ...values,
          ])
        : (await selectList<number>(sql, inOrder(), values)).filter((entry) => found.has(entry));
    return { items: await selectLibraryItems(sql, entries.slice(offset, offset + PAGE_SIZE)), total: entries.length };
  });
}

/** The domains of the library's items, in alphabetical order. */
export function listDomains({ db }: Device): Promise<DomainCount[]> {
  return db.read((sql) => sql.query('SELECT domain, count(*) AS count FROM library GROUP BY domain ORDER BY domain'));
}
