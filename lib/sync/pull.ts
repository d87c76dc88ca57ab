import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { forgetExtraction } from '~/lib/storage/extractions';
import { BEGINNING, recordSchema, type PullReply, type SyncClient } from '~/types/sync';
import { applyRecord, type Applied } from './apply';
import { advance, noteVersions, type Pairing } from './state';

async function announce(device: Device, applied: [id: string, Applied][]): Promise<void> {
  const idsOf = (outcome: Applied): string[] => applied.flatMap(([id, found]) => (found === outcome ? id : []));
  // Lists are read again at each announcement, and one is enough for items that no screen can be showing.
  for (const id of [...idsOf('replaced'), ...idsOf('added').slice(-1)]) device.announce({ type: 'stored', id });
  await Promise.all(idsOf('removed').map((id) => forgetExtraction(device, id)));
}

async function storePage(device: Device, pairing: Pairing, page: PullReply): Promise<void> {
  const records = page.records.flatMap((record) => recordSchema.safeParse(record).data ?? []);
  const pulledFrom = pairing.since;
  const applied: [string, Applied][] = [];
  await advance(device, pairing, page.since, async (sql) => {
    for (const record of records) applied.push([record.id, await applyRecord(sql, record)]);
    await noteVersions(sql, records);
    if (records.length === page.records.length) return;
    await sql.query('UPDATE sync_pairing SET unread_since = coalesce(unread_since, ?)', [pulledFrom]);
  });
  await announce(device, applied);
}

/** Brings in the server's changes, a page at a time. What the server doesn't mention is left alone. */
export async function pullAll(
  device: Device,
  client: SyncClient,
  pairing: Pairing,
  signal?: AbortSignal,
): Promise<void> {
  let startedOver = false;
  for (let more = true; more;) {
    const page = await client.pull(pairing.since, signal);
    if (page.unknownSince ? startedOver : page.more && page.since <= pairing.since) {
      throw new PlainError('The server’s list of changes does not move on.');
    }
    if (page.unknownSince) {
      // The server has lost changes, so all that it has is read again, and all that it lacks is sent again.
      await advance(device, pairing, BEGINNING, (sql) =>
        sql.exec('DELETE FROM sync_versions; UPDATE sync_pairing SET unread_since = NULL'),
      );
      startedOver = true;
      continue;
    }
    if (page.records.length) await storePage(device, pairing, page);
    more = page.more && page.records.length > 0;
  }
}
