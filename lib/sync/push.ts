import type { Device } from '~/lib/device';
import { selectExtraction } from '~/lib/storage/extraction-rows';
import type { Sql } from '~/types/platform';
import { describeIssue, MAX_RECORDS, recordSchema, type SyncClient, type SyncRecord } from '~/types/sync';
import { Refused } from './call';
import { advance, noteVersions, type Pairing } from './state';

/** Of HTML and text. It bounds how much of the library is in memory at once. */
const BATCH_BYTES = 512 * 1024;

/** The saved items and tombstones that the server lacks. A deletion that can still be undone is neither. */
const WAITING = `
  SELECT id FROM (SELECT id, updated_at FROM extractions WHERE saved = 1 AND deleted = 0
                  UNION ALL SELECT id, updated_at FROM tombstones) AS ours
  WHERE NOT EXISTS (SELECT 1 FROM sync_versions WHERE id = ours.id AND updated_at = ours.updated_at)`;

type Stored = Pick<SyncRecord, 'id' | 'updatedAt' | 'deleted'>;

export async function hasWaitingChanges({ db }: Device): Promise<boolean> {
  return (await db.read((sql) => sql.query(`${WAITING} LIMIT 1`))).length > 0;
}

/** The smallest go first, so that a page that the link can't carry holds up no other. */
async function planBatches(sql: Sql): Promise<string[][]> {
  const waiting = await sql.query<{ id: string; bytes: number }>(
    `SELECT id, coalesce(octet_length(html) + 3 * octet_length(article_text), 0) AS bytes
     FROM (${WAITING}) LEFT JOIN bodies ON extraction_id = id ORDER BY bytes`,
  );
  const batches: { ids: string[]; bytes: number }[] = [];
  for (const { id, bytes } of waiting) {
    const last = batches.at(-1);
    if (last && last.ids.length < MAX_RECORDS && last.bytes + bytes <= BATCH_BYTES) {
      last.ids.push(id);
      last.bytes += bytes;
    } else batches.push({ ids: [id], bytes });
  }
  return batches.map(({ ids }) => ids);
}

/** The item or its tombstone as it is now, which may not be as it was when the batch was planned. */
async function readStored(sql: Sql, id: string): Promise<Stored[]> {
  const extraction = await selectExtraction(sql, id);
  if (extraction) return extraction.saved && !extraction.deleted ? [extraction] : [];
  const rows = await sql.query<{ updated_at: string }>('SELECT updated_at FROM tombstones WHERE id = ?', [id]);
  return rows.map((row) => ({ id, updatedAt: row.updated_at, deleted: true }));
}

function asRecord(stored: Stored): SyncRecord {
  const { data, error } = recordSchema.safeParse(stored);
  if (error) throw new Refused(`It holds a value that can’t be synced (${describeIssue(error)}).`);
  return data;
}

/** Sends this device's changes. Returns whether the server has others, made meanwhile, that are still to be pulled. */
export async function pushAll(
  device: Device,
  client: SyncClient,
  pairing: Pairing,
  signal?: AbortSignal,
): Promise<boolean> {
  let isBehind = false;

  async function pushBatch(batch: Stored[]): Promise<void> {
    try {
      const { since } = await client.push(batch.map(asRecord), pairing.since, signal);
      isBehind ||= since === pairing.since;
      await advance(device, pairing, since, (sql) => noteVersions(sql, batch));
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      if (batch.length > 1) for (const stored of batch) await pushBatch([stored]);
      else await advance(device, pairing, pairing.since, (sql) => noteVersions(sql, batch, error.message));
    }
  }

  for (const ids of await device.db.read(planBatches)) {
    const batch: Stored[] = [];
    for (const id of ids) batch.push(...(await device.db.read((sql) => readStored(sql, id))));
    if (batch.length) await pushBatch(batch);
  }
  return isBehind;
}
