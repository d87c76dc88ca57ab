import type { Device } from '~/lib/device';
import { KEY_COLUMNS } from '~/lib/storage/records';
import type { Sql } from '~/types/platform';
import { MAX_RECORDS, type RecordKey, type SyncClient, type SyncRecord } from '~/types/sync';
import { Refused } from './call';
import { selectEnvelope } from './envelope';
import { advance, markSent, type Pairing } from './state';

/** It bounds how much of the library is in memory at once. */
const BATCH_BYTES = 512 * 1024;

/** The records that the server lacks, but for those of unsaved results and of deletes that can still be undone. */
const WAITING = `records WHERE sent = 0
  AND NOT EXISTS (SELECT 1 FROM extractions WHERE extractions.id = item_id AND (extractions.deleted OR NOT saved))`;

export async function hasWaitingChanges({ db }: Device): Promise<boolean> {
  return (await db.read((sql) => sql.query(`SELECT 1 FROM ${WAITING} LIMIT 1`))).length > 0;
}

/**
 * That an item is back goes first, since until then the server drops its records. Then the smallest go first, so that
 * a page that the link can't carry holds up no other.
 */
async function planBatches(sql: Sql): Promise<RecordKey[][]> {
  const packedBytes = "SELECT length(gzip) FROM captures WHERE extraction_id = id AND kind = 'capture'";
  const waiting = await sql.query<RecordKey & { bytes: number }>(
    `SELECT ${KEY_COLUMNS}, coalesce(octet_length(payload), (${packedBytes}), 0) AS bytes
     FROM ${WAITING} ORDER BY kind != 'item', bytes`,
  );
  const batches: { keys: RecordKey[]; bytes: number }[] = [];
  for (const { bytes, ...key } of waiting) {
    const last = batches.at(-1);
    if (last && last.keys.length < MAX_RECORDS && last.bytes + bytes <= BATCH_BYTES) {
      last.keys.push(key);
      last.bytes += bytes;
    } else batches.push({ keys: [key], bytes });
  }
  return batches.map(({ keys }) => keys);
}

/** Sends this device's changes. Returns whether the server has others, made meanwhile, that are still to be pulled. */
export async function pushAll(
  device: Device,
  client: SyncClient,
  pairing: Pairing,
  signal?: AbortSignal,
): Promise<boolean> {
  let isBehind = false;

  async function pushBatch(batch: SyncRecord[]): Promise<void> {
    try {
      const { since } = await client.push(batch, pairing.since, signal);
      isBehind ||= since === pairing.since;
      await advance(device, pairing, since, (sql) => markSent(sql, batch));
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      if (batch.length > 1) for (const record of batch) await pushBatch([record]);
      else await advance(device, pairing, pairing.since, (sql) => markSent(sql, batch, error.message));
    }
  }

  for (const keys of await device.db.read(planBatches)) {
    const batch: SyncRecord[] = [];
    for (const key of keys) {
      const record = await device.db.read((sql) => selectEnvelope(sql, key));
      if (record) batch.push(record);
    }
    if (batch.length) await pushBatch(batch);
  }
  return isBehind;
}
