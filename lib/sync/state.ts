// What a device remembers of its server, apart from the token.
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { transactionWithReserve } from '~/lib/storage/reserve';
import type { Sql } from '~/types/platform';
import { BEGINNING, type SyncRecord } from '~/types/sync';

export interface Pairing {
  deviceId: string;
  serverUrl: string;
  since: string;
}

export interface SyncStatus {
  pairing: Pairing | null;
  /** The items that could not be pushed, with the reason for each. */
  refused: { title: string; refusal: string }[];
  /** How many items have a record that this version of the app can't read. */
  unreadable: number;
}

export async function readPairing({ db }: Device): Promise<Pairing | null> {
  const [pairing] = await db.read((sql) =>
    sql.query<Pairing>('SELECT device_id AS deviceId, server_url AS serverUrl, since FROM sync_pairing'),
  );
  return pairing ?? null;
}

/** Forgets the last server. The next one is offered the whole library, and none of the deletes made before. */
export async function replacePairing(
  device: Device,
  next: Pick<Pairing, 'deviceId' | 'serverUrl'> | null,
): Promise<void> {
  await transactionWithReserve(device, async (sql) => {
    await sql.exec('DELETE FROM sync_pairing');
    if (!next) return;
    await sql.exec('DELETE FROM records WHERE deleted; UPDATE records SET sent = 0, refusal = NULL WHERE sent');
    await sql.query('INSERT INTO sync_pairing VALUES (?, ?, ?)', [next.deviceId, next.serverUrl, BEGINNING]);
  });
}

/** Stores one step of a sync together with the place that it reached, unless the device was unpaired meanwhile. */
export async function advance<T>(
  { db }: Device,
  pairing: Pairing,
  since: string,
  work: (sql: Sql) => Promise<T>,
): Promise<T> {
  const result = await db.transaction(async (sql) => {
    const rows = await sql.query('UPDATE sync_pairing SET since = ? WHERE device_id = ? RETURNING 1', [
      since,
      pairing.deviceId,
    ]);
    if (!rows.length) throw new Cancelled();
    return work(sql);
  });
  pairing.since = since;
  return result;
}

/** A record that has changed again since it was read stays unsent. */
export async function markSent(sql: Sql, records: SyncRecord[], refusal: string | null = null): Promise<void> {
  await sql.query(
    `UPDATE records SET sent = 1, refusal = ? WHERE (item_id, kind, id, updated_at) IN
       (SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?))`,
    [refusal, JSON.stringify(records.map(({ itemId, kind, id, updatedAt }) => [itemId, kind, id, updatedAt]))],
  );
}

export async function readSyncStatus(device: Device): Promise<SyncStatus> {
  const pairing = await readPairing(device);
  return device.db.read(async (sql) => ({
    pairing,
    refused: await sql.query<SyncStatus['refused'][number]>(
      `SELECT title, refusal FROM records CROSS JOIN extractions ON extractions.id = item_id
       WHERE refusal IS NOT NULL AND NOT extractions.deleted GROUP BY item_id ORDER BY title`,
    ),
    unreadable: (await sql.query('SELECT DISTINCT item_id FROM records WHERE unreadable = 1')).length,
  }));
}

/** Makes the next sync send again whatever was refused. */
export async function forgetRefusals({ db }: Device): Promise<void> {
  await db.transaction((sql) => sql.exec('UPDATE records SET sent = 0, refusal = NULL WHERE refusal IS NOT NULL'));
}
