// A stored record as it travels, and back.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { selectPackedCapture } from '~/lib/storage/captures';
import { selectRecord } from '~/lib/storage/records';
import type { Sql } from '~/types/platform';
import { PAYLOAD_VERSION, payloadSchemas, type Payload, type RecordKind } from '~/types/records';
import type { LiveRecord, RecordKey, SyncRecord } from '~/types/sync';

const COMPRESS_FROM_LENGTH = 4096;

export type Opened = {
  [Kind in RecordKind]: { kind: Kind; payload: Payload<Kind>; json: string; gzip: Uint8Array | null };
}[RecordKind];

/** The record as it is now, or null if it is gone. */
export async function selectEnvelope(sql: Sql, key: RecordKey): Promise<SyncRecord | null> {
  const row = await selectRecord(sql, key);
  if (!row) return null;
  const { id, kind, itemId, updatedAt, deleted, payload } = row;
  if (deleted) return { id, kind, itemId, updatedAt, deleted };
  const head = { id, kind, itemId, updatedAt, deleted, version: row.version! };
  if (payload !== null && (row.unreadable || payload.length < COMPRESS_FROM_LENGTH)) {
    return { ...head, encoding: row.encoding!, payload };
  }
  const gzip = await (payload === null ? selectPackedCapture(sql, id) : sql.gzip(payload));
  return { ...head, encoding: 'gzip', payload: toBase64(gzip) };
}

/** What a record holds, or null if this version of the app can't read it. */
export async function openEnvelope(sql: Sql, record: LiveRecord): Promise<Opened | null> {
  const { id, itemId, kind, version, encoding, payload } = record;
  const isKnown = Object.hasOwn(payloadSchemas, kind) && ['json', 'gzip'].includes(encoding);
  if (!isKnown || version > PAYLOAD_VERSION || (kind !== 'highlight' && id !== itemId)) return null;
  try {
    const gzip = encoding === 'gzip' ? fromBase64(payload) : null;
    const json = gzip ? await sql.gunzip(gzip) : payload;
    return { kind, payload: payloadSchemas[kind as RecordKind].parse(JSON.parse(json)), json, gzip } as Opened;
  } catch {
    return null;
  }
}
