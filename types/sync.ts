// What a device and the sync server send each other. Each side checks what it gets against these schemas.
import { z } from 'zod';
import { MEGABYTE } from './limits';

/** A device and a server sync only if theirs are the same. Requests and replies name it in this header. */
export const PROTOCOL = 2;
export const PROTOCOL_HEADER = 'sync-protocol';
export const APP_TOO_OLD = 'This app is too old for the sync server. Update Page Extractor on this device.';
export const SERVER_TOO_OLD =
  'The sync server is too old for this app. Update the server. Your changes wait here until then.';

export const MAX_REQUEST_BYTES = 4 * MEGABYTE;
/** A record that is too large for one request is uploaded in pieces. */
export const MAX_RECORD_BYTES = 64 * MEGABYTE;
export const RECORD_TOO_LARGE = `It is over ${MAX_RECORD_BYTES / MEGABYTE} MB, the most that one item may hold to sync.`;
/** In one request or one reply. */
export const MAX_RECORDS = 200;

/** Ids become folder names, and some file systems ignore letter case. */
export const idSchema = z.uuid().lowercase();

/** Any ISO time, turned into the one form in which times compare as text. */
export const timeSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => new Date(time).toISOString())
  .pipe(z.iso.datetime());

const wordSchema = z.string().regex(/^\w{1,32}$/);

/** `id` is the item's own, unless the item can have several records of the kind. */
const keySchema = z.object({ id: idSchema, kind: wordSchema, itemId: idSchema });
export type RecordKey = z.infer<typeof keySchema>;

/** Only devices read the payload, as records.ts describes. It is JSON text, or with `gzip` that compressed, in base64. */
const liveRecordSchema = keySchema.extend({
  updatedAt: timeSchema,
  deleted: z.literal(false),
  version: z.int().min(1),
  encoding: wordSchema,
  payload: z.string(),
});
export type LiveRecord = z.infer<typeof liveRecordSchema>;

const tombstoneSchema = keySchema.extend({ updatedAt: timeSchema, deleted: z.literal(true) });

export const recordSchema = z
  .discriminatedUnion('deleted', [liveRecordSchema, tombstoneSchema])
  .refine(({ id, kind, itemId }) => kind !== 'item' || id === itemId, 'An item’s id and itemId must be the same');
export type SyncRecord = z.infer<typeof recordSchema>;

/** An item stays if it has a record of one of these kinds that is later than its delete. */
export const KINDS_THAT_OUTLIVE_A_DELETE = ['tags', 'highlight', 'item'];

/** The record that takes the place of an item's tombstone. `updatedAt` is that of the edit that brings the item back. */
export function restoredItem(id: string, updatedAt: string): LiveRecord {
  return { id, kind: 'item', itemId: id, updatedAt, deleted: false, version: 1, encoding: 'json', payload: '{}' };
}

/** `since` is a place in a library's changes: this, or a time that the server handed out. */
export const BEGINNING = '1970-01-01T00:00:00.000Z';

export const pullSchema = z.object({ since: timeSchema.default(BEGINNING) });

export const pullReplySchema = z.object({
  records: z.array(recordSchema),
  since: timeSchema,
  more: z.boolean(),
  /** The server never gave this device the `since` that it sent, as after a restore from a backup. */
  unknownSince: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

const uploadNameSchema = z.string().regex(/^[\w:.-]{1,128}$/);

export const pushSchema = pullSchema
  .extend({
    records: z.array(recordSchema).max(MAX_RECORDS).optional(),
    /** In place of `records`: one record whose JSON came in pieces. */
    upload: uploadNameSchema.optional(),
  })
  .refine(({ records, upload }) => !records !== !upload, 'Send either records or upload');

/** `since` has moved past the pushed records if no other change came before them, so that they don't come back. */
export const pushReplySchema = z.object({ since: timeSchema });
export type PushReply = z.infer<typeof pushReplySchema>;

/** `offset` and `received` count UTF-16 code units. */
export const pieceSchema = z.object({ upload: uploadNameSchema, offset: z.int().min(0), text: z.string() });
export type Piece = z.infer<typeof pieceSchema>;
export const pieceReplySchema = z.object({ received: z.int().min(0) });

export const refusalSchema = z.object({ error: z.string() });

export interface SyncClient {
  pull(since: string, signal?: AbortSignal): Promise<PullReply>;
  push(records: SyncRecord[], since: string, signal?: AbortSignal): Promise<PushReply>;
}

/** The first fault that a schema found, with its place. It quotes no value. */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
