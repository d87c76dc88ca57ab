import type { Device } from '~/lib/device';
import type { Extraction, ExtractionSummary } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { insertExtraction, summaryColumns } from './extraction-rows';
import { forgetExtraction } from './extractions';

const RECENT = 'FROM extractions WHERE local_order IS NOT NULL AND deleted = 0 ORDER BY local_order DESC LIMIT 5';

/** Stores a result that the user asked for by itself, as the most recent. A batch's results are not among them. */
export async function insertRecent(sql: Sql, extraction: Extraction): Promise<void> {
  await insertExtraction(sql, extraction);
  await sql.query(
    'UPDATE extractions SET local_order = (SELECT coalesce(max(local_order), 0) + 1 FROM extractions) WHERE id = ?',
    [extraction.id],
  );
}

export async function listRecent({ db }: Device): Promise<ExtractionSummary[]> {
  const rows = await db.read((sql) =>
    sql.query<Record<string, unknown>>(`SELECT ${summaryColumns.selection} ${RECENT}`),
  );
  return rows.map(summaryColumns.decode);
}

/** Removes the unsaved results that are not recent, in the batch queue or on screen. */
export async function pruneUnsaved(device: Device): Promise<void> {
  const removed = await device.db.transaction((sql) =>
    sql.query<{ id: string }>(
      `DELETE FROM extractions WHERE saved = 0 AND id NOT IN (SELECT id ${RECENT})
         AND id NOT IN (SELECT extraction_id FROM batch_jobs WHERE extraction_id IS NOT NULL)
         AND id NOT IN (SELECT value FROM json_each(?))
       RETURNING id`,
      [JSON.stringify(device.shown)],
    ),
  );
  for (const { id } of removed) await forgetExtraction(device, id);
}
