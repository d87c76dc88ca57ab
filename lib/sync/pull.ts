import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { forgetExtraction } from '~/lib/storage/extractions';
import { KEY_COLUMNS } from '~/lib/storage/records';
import type { Sql } from '~/types/platform';
import { BEGINNING, type RecordKey, type SyncClient, type SyncRecord } from '~/types/sync';
import { applyRecord, type Applied } from './apply';
import { openEnvelope, selectEnvelope } from './envelope';
import { advance, type Pairing } from './state';

type Outcome = { id: string; type: Applied };

async function applyAll(sql: Sql, records: SyncRecord[]): Promise<Outcome[]> {
  const outcomes = new Map<string, Outcome>();
  for (const record of records) {
    const type = await applyRecord(sql, record);
    // Lists are read again at each announcement, and one is enough for items that no screen can be showing.
    outcomes.set(type === 'added' ? type : type + record.itemId, { id: record.itemId, type });
  }
  return [...outcomes.values()];
}

async function announce(device: Device, outcomes: Outcome[]): Promise<void> {
  for (const { id, type } of outcomes) {
    if (type === 'removed') await forgetExtraction(device, id);
    else if (type !== 'nothing') device.announce({ type: type === 'added' ? 'stored' : type, id });
  }
}

/** Applies the records that an earlier version of the app could only keep, if this one can read them. */
export async function applyKeptRecords(device: Device): Promise<void> {
  const kept = `SELECT ${KEY_COLUMNS} FROM records WHERE unreadable = 1 AND sent`;
  for (const key of await device.db.read((sql) => sql.query<RecordKey>(kept))) {
    const outcomes = await device.db.transaction(async (sql) => {
      const record = await selectEnvelope(sql, key);
      return record && !record.deleted && (await openEnvelope(sql, record)) ? applyAll(sql, [record]) : [];
    });
    await announce(device, outcomes);
  }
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
      await advance(device, pairing, BEGINNING, (sql) => sql.exec('UPDATE records SET sent = 0, refusal = NULL'));
      startedOver = true;
      continue;
    }
    if (page.records.length) {
      await announce(device, await advance(device, pairing, page.since, (sql) => applyAll(sql, page.records)));
    }
    more = page.more && page.records.length > 0;
  }
}
