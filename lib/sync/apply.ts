// Puts a record from the server into the library.
import { insertExtraction, selectItems } from '~/lib/storage/extraction-rows';
import { updateRow } from '~/lib/storage/rows';
import { LOCAL_FIELDS, PARTS, type Extraction, type Part } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import type { ItemRecord, SyncRecord } from '~/types/sync';

/** `added` is an item that this device has never had. */
export type Applied = 'nothing' | 'added' | 'replaced' | 'removed';

type Row = Record<string, unknown>;

/** What only this device knows of an item, and a newer copy must not disturb. */
interface LocalState {
  faviconPath: string | null;
  localOrder: number | null;
  filesDue: number;
}

/** The record as an extraction, with the downloads that `oldRows` tell of. */
function asExtraction(record: ItemRecord, oldRows: Partial<Record<Part, Row[]>> = {}): Extraction {
  const parts = PARTS.map((part) => {
    const oldById = new Map(oldRows[part]?.map((row) => [row.id, row]));
    const rows = record[part].map((row) => {
      const restored: Row = { ...row, extractionId: record.id };
      for (const field of LOCAL_FIELDS) restored[field] ??= oldById.get(row.id)?.[field] ?? null;
      return restored;
    });
    return [part, rows];
  });
  return { ...record, ...Object.fromEntries(parts), saved: true, faviconPath: null };
}

async function replaceItem(sql: Sql, record: ItemRecord, local: LocalState): Promise<void> {
  const { id } = record;
  const oldRows = { images: await selectItems(sql, id, 'images'), sources: await selectItems(sql, id, 'sources') };
  const jobs = await sql.query<{ id: string }>('SELECT id FROM batch_jobs WHERE extraction_id = ?', [id]);
  await sql.query('DELETE FROM extractions WHERE id = ?', [id]);
  await insertExtraction(sql, asExtraction(record, oldRows));
  await updateRow(sql, 'extractions', { id }, { ...local });
  for (const job of jobs) await updateRow(sql, 'batch_jobs', job, { extractionId: id });
}

/** The later copy wins. At a tie the server's does, since the server keeps the copy that reached it first. */
export async function applyRecord(sql: Sql, record: SyncRecord): Promise<Applied> {
  const { id, updatedAt } = record;
  const [ours] = await sql.query<{ updated_at: string }>(
    'SELECT updated_at FROM extractions WHERE id = ? UNION ALL SELECT updated_at FROM tombstones WHERE id = ?',
    [id, id],
  );
  if (ours && ours.updated_at > updatedAt) return 'nothing';
  const [item] = await sql.query<LocalState>(
    `SELECT favicon_path AS faviconPath, local_order AS localOrder, files_due AS filesDue
     FROM extractions WHERE id = ?`,
    [id],
  );

  if (record.deleted) {
    // It is kept so that it can be passed on, should the server lose it.
    await sql.query('REPLACE INTO tombstones VALUES (?, ?)', [id, updatedAt]);
    await sql.query('DELETE FROM extractions WHERE id = ?', [id]);
    return item ? 'removed' : 'nothing';
  }
  if (ours) await sql.query('DELETE FROM tombstones WHERE id = ?', [id]);
  if (item) await replaceItem(sql, record, item);
  else await insertExtraction(sql, asExtraction(record));
  return ours ? 'replaced' : 'added';
}
