// The saves of one page are its versions. `pageKey` says which addresses are one page.
import { pageKey } from '~/lib/address/same-page';
import type { Device } from '~/lib/device';
import { summaryColumns } from '~/lib/storage/extraction-rows';
import { selectList } from '~/lib/storage/rows';
import type { ExtractionSummary } from '~/types/extraction';
import type { Sql } from '~/types/platform';

/** SQL for after FROM in a subquery: all versions of the page in the outer query's `library` row. */
export const VERSIONS = 'library AS version WHERE version.page_key = library.page_key AND NOT version.hidden';
export const VERSION_COUNTS = `(SELECT count(*) FROM ${VERSIONS}) AS versionCount,
  (SELECT total(highlights) FROM ${VERSIONS}) AS highlightCount`;

/** Newest first. */
export async function selectVersions(sql: Sql, address: string): Promise<ExtractionSummary[]> {
  const rows = await sql.query<Record<string, unknown>>(
    `SELECT ${summaryColumns.selection}
     FROM (SELECT extraction_id, entry FROM library WHERE page_key = ? AND NOT hidden)
     CROSS JOIN extractions ON id = extraction_id ORDER BY fetched_at DESC, entry DESC`,
    [pageKey(address)],
  );
  return rows.map(summaryColumns.decode);
}

export function listVersions({ db }: Device, address: string): Promise<ExtractionSummary[]> {
  return db.read((sql) => selectVersions(sql, address));
}

/** The ids of all versions of the pages that these items are versions of. */
export function withOtherVersions({ db }: Device, ids: string[]): Promise<string[]> {
  const versions = `SELECT extraction_id AS value FROM library WHERE NOT hidden AND page_key IN (
    SELECT page_key FROM json_each(?) CROSS JOIN library ON extraction_id = json_each.value)`;
  return db.read((sql) => selectList(sql, versions, [JSON.stringify(ids)]));
}
