// What a device remembers of its server, apart from the token.
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import type { Sql } from '~/types/platform';
import { BEGINNING } from '~/types/sync';

export interface Pairing {
  deviceId: string;
  serverUrl: string;
  since: string;
  unreadSince: string | null;
}

export interface SyncStatus {
  pairing: Pairing | null;
  /** The items that could not be pushed, with the reason for each. */
  refused: { title: string; refusal: string }[];
}

export async function readPairing({ db }: Device): Promise<Pairing | null> {
  const [pairing] = await db.read((sql) =>
    sql.query<Pairing>(
      'SELECT device_id AS deviceId, server_url AS serverUrl, since, unread_since AS unreadSince FROM sync_pairing',
    ),
  );
  return pairing ?? null;
}

/** Forgets the last server, so that the next one is offered the whole library. */
export async function replacePairing(
  { db }: Device,
  next: Pick<Pairing, 'deviceId' | 'serverUrl'> | null,
): Promise<void> {
  await db.transaction(async (sql) => {
    await sql.exec('DELETE FROM sync_pairing; DELETE FROM sync_versions');
    if (!next) return;
    await sql.query('INSERT INTO sync_pairing VALUES (?, ?, ?, NULL)', [next.deviceId, next.serverUrl, BEGINNING]);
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

export async function noteVersions(
  sql: Sql,
  records: { id: string; updatedAt: string }[],
  refusal: string | null = null,
): Promise<void> {
  const versions = JSON.stringify(records.map(({ id, updatedAt }) => [id, updatedAt]));
  await sql.query('REPLACE INTO sync_versions SELECT value ->> 0, value ->> 1, ? FROM json_each(?)', [
    refusal,
    versions,
  ]);
}

export async function readSyncStatus(device: Device): Promise<SyncStatus> {
  const refused = await device.db.read((sql) =>
    sql.query<SyncStatus['refused'][number]>(
      `SELECT title, refusal FROM sync_versions JOIN extractions USING (id)
       WHERE refusal IS NOT NULL AND deleted = 0 ORDER BY title`,
    ),
  );
  return { pairing: await readPairing(device), refused };
}

/** Makes the next sync try again whatever was refused or could not be read. */
export async function forgetProblems({ db }: Device): Promise<void> {
  await db.transaction((sql) =>
    sql.exec(`
      DELETE FROM sync_versions WHERE refusal IS NOT NULL;
      UPDATE sync_pairing SET since = unread_since, unread_since = NULL WHERE unread_since IS NOT NULL`),
  );
}
