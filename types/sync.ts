// What a device and the sync server send each other. Each side checks what it gets against these schemas.
import { z } from 'zod';
import { fontItemSchema, metaItemSchema, sourceFileSchema } from './details';
import { extractionFieldsSchema, LOCAL_FIELDS } from './extraction';
import { imageItemSchema } from './image';
import { MEGABYTE } from './limits';
import { linkCheckSchema, linkItemSchema } from './link';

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

const webAddressSchema = z.url({ protocol: /^https?$/ });

type LocalField = (typeof LOCAL_FIELDS)[number];

function withoutDownloads<Shape extends z.ZodRawShape>({
  shape,
}: z.ZodObject<Shape>): z.ZodObject<Omit<Shape, LocalField>> {
  const fields = Object.entries(shape).filter(([field]) => !LOCAL_FIELDS.includes(field as LocalField));
  return z.object(Object.fromEntries(fields)) as z.ZodObject<Omit<Shape, LocalField>>;
}

/** Child rows travel without their parent's id, which is the record's own. */
function rowsOf(row: z.ZodObject): z.ZodType<Record<string, unknown>[]> {
  return z
    .array(row.omit({ extractionId: true }).extend({ id: idSchema }))
    .refine((rows) => new Set(rows.map(({ id }) => id)).size === rows.length, 'Ids must differ');
}

/** A saved item. Parsing an extraction with it drops all that describes one device's downloads. */
const itemRecordSchema = withoutDownloads(extractionFieldsSchema.omit({ saved: true })).extend({
  id: idSchema,
  deleted: z.literal(false),
  updatedAt: timeSchema,
  fetchedAt: timeSchema,
  requestedUrl: webAddressSchema,
  finalUrl: webAddressSchema,
  wordCount: z.int(),
  publishedAt: z
    .string()
    .refine((time) => !Number.isNaN(Date.parse(time)))
    .nullable()
    .catch(null),
  images: rowsOf(withoutDownloads(imageItemSchema).extend({ inlineData: z.string().startsWith('data:').nullable() })),
  links: rowsOf(linkItemSchema.extend({ checkResult: linkCheckSchema.extend({ checkedAt: timeSchema }).nullable() })),
  fonts: rowsOf(fontItemSchema),
  sources: rowsOf(withoutDownloads(sourceFileSchema)),
  meta: rowsOf(metaItemSchema),
});
export type ItemRecord = z.infer<typeof itemRecordSchema>;

const tombstoneSchema = z.object({ id: idSchema, deleted: z.literal(true), updatedAt: timeSchema });

export const recordSchema = z.discriminatedUnion('deleted', [itemRecordSchema, tombstoneSchema]);
export type SyncRecord = z.infer<typeof recordSchema>;

/** `since` is a place in a library's changes: this, or a time that the server handed out. */
export const BEGINNING = '1970-01-01T00:00:00.000Z';

export const pullSchema = z.object({ since: timeSchema.default(BEGINNING) });

export const pullReplySchema = z.object({
  /** Checked one by one, so that one unreadable record doesn't hold up the others. */
  records: z.array(z.unknown()),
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
