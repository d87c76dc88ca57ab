// The `records` table. Each function takes the `sql` of a transaction or read that the caller holds.
import { PlainError } from '~/lib/errors';
import type { Sql } from '~/types/platform';
import { PAYLOAD_VERSION, payloadSchemas, type Payload, type RecordKind } from '~/types/records';
import type { RecordKey } from '~/types/sync';
import { upsertRow } from './rows';

export interface RecordRow extends RecordKey {
  updatedAt: string;
  deleted: boolean;
  sent: boolean;
  unreadable: boolean;
  version: number | null;
  encoding: string | null;
  /** JSON, unless it is unreadable. Null for a tombstone, and for a capture that is in `captures`. */
  payload: string | null;
}

export const KEY_COLUMNS = 'item_id AS itemId, kind, id';

export class NeedsNewerApp extends PlainError {
  constructor() {
    super('This was last changed by a newer version of Page Extractor. Update the app to change it here.');
  }
}

/** Now, or just after `previous` if the clock is behind it, so that a change always wins over what it changed. */
export function timeAfter(previous?: string | null): string {
  return new Date(Math.max(Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

/** An item has one record of each kind, under its own id. Only highlights have ids of their own. */
export function keyOf<Kind extends RecordKind>(itemId: string, kind: Kind, id = itemId): RecordKey & { kind: Kind } {
  return { itemId, kind, id };
}

export async function selectRecord(sql: Sql, { itemId, kind, id }: RecordKey): Promise<RecordRow | undefined> {
  const [row] = await sql.query<RecordRow>(
    `SELECT ${KEY_COLUMNS}, updated_at AS updatedAt, deleted, sent, unreadable, version, encoding, payload
     FROM records WHERE item_id = ? AND kind = ? AND id = ?`,
    [itemId, kind, id],
  );
  return row && { ...row, deleted: Boolean(row.deleted), sent: Boolean(row.sent), unreadable: Boolean(row.unreadable) };
}

/** Stores a copy of a record in place of the last. Unless `row` says otherwise, it is this app's own and waits to be sent. */
export async function storeRecord(
  sql: Sql,
  row: Partial<RecordRow> & RecordKey & { updatedAt: string },
): Promise<void> {
  const own = { deleted: false, sent: false, unreadable: false, version: PAYLOAD_VERSION, encoding: 'json' };
  await upsertRow(sql, 'records', { ...own, payload: null, refusal: null, ...row });
}

/** What an item's records of one kind hold, each with its id. */
export async function selectPayloads<Kind extends Exclude<RecordKind, 'capture'>>(
  sql: Sql,
  itemId: string,
  kind: Kind,
): Promise<{ id: string; payload: Payload<Kind> }[]> {
  const rows = await sql.query<{ id: string; payload: string }>(
    'SELECT id, payload FROM records WHERE item_id = ? AND kind = ? AND NOT deleted AND NOT unreadable',
    [itemId, kind],
  );
  const schema = payloadSchemas[kind];
  return rows.map(({ id, payload }) => ({ id, payload: schema.parse(JSON.parse(payload)) as Payload<Kind> }));
}

/**
 * Sets the fields that `change` returns, and keeps all others, even those that only a newer app knows.
 * The record's time moves only if that changes something.
 */
export async function editRecord<Kind extends Exclude<RecordKind, 'capture'>>(
  sql: Sql,
  key: RecordKey & { kind: Kind },
  change: (stored: Partial<Payload<Kind>>) => Partial<Payload<Kind>>,
): Promise<void> {
  const row = await selectRecord(sql, key);
  if (row?.unreadable) {
    // The app writes these two by itself, and works without them.
    if (key.kind === 'details' || key.kind === 'reading') return;
    throw new NeedsNewerApp();
  }
  const stored = JSON.parse(row?.payload ?? '{}');
  const payload = JSON.stringify({ ...stored, ...change(stored) });
  if (payload !== row?.payload) await storeRecord(sql, { ...key, updatedAt: timeAfter(row?.updatedAt), payload });
}

export async function deleteRecord(sql: Sql, key: RecordKey): Promise<void> {
  const row = await selectRecord(sql, key);
  if (row && !row.deleted) await storeRecord(sql, { ...key, updatedAt: timeAfter(row.updatedAt), deleted: true });
}
