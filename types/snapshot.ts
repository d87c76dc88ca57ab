// A page as it looked: its markup with what `outerHTML` loses, and the files that it was drawn with.
import { z } from 'zod';
import { downloadFields, itemKeys } from './item';

/** Most of the markup is in the extraction's `html`, so it is stored as pieces of `html + added`. */
export const snapshotSchema = z.object({
  added: z.string(),
  /** The start and the length of each piece, in turn. */
  pieces: z.array(z.number()),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** `media` is a picture or a font. A page is not told which of the two its stylesheets asked for. */
const collectedResourceSchema = z.object({ url: z.string(), kind: z.enum(['stylesheet', 'media']) });
export type CollectedResource = z.infer<typeof collectedResourceSchema>;

export const resourceSchema = collectedResourceSchema.extend({ ...itemKeys, ...downloadFields });
export type Resource = z.infer<typeof resourceSchema>;

export const collectedSnapshotSchema = z.object({
  snapshot: snapshotSchema,
  resources: z.array(collectedResourceSchema),
});
export type CollectedSnapshot = z.infer<typeof collectedSnapshotSchema>;

export interface SnapshotState {
  html: string;
  /** The width of the view that it was captured in, if that was not a phone's. */
  width: number | null;
  /** The place to open at, without its `#`. */
  fragment: string;
}

export const snapshotEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('link'), href: z.string() }),
  z.object({ type: z.literal('scroll'), offset: z.number(), range: z.number() }),
]);
export type SnapshotEvent = z.infer<typeof snapshotEventSchema>;
