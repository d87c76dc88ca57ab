import { z } from 'zod';
import { downloadFields, errorStatusSchema, itemKeys, referrerPolicySchema } from './item';

export const fontFaceSchema = z.object({
  family: z.string(),
  weight: z.string(),
  style: z.string(),
  sourceUrl: z.string().nullable(),
  format: z.string().nullable(),
  /** Whether the page asked for it. Null if that is unknown. */
  used: z.boolean().nullable().default(null),
  /** The page asked for it, and it did not load. Null if it was still loading. */
  failed: z.boolean().nullable().default(false),
});
export type FontFace = z.infer<typeof fontFaceSchema>;

export const fontItemSchema = fontFaceSchema.extend(itemKeys);
export type FontItem = z.infer<typeof fontItemSchema>;

/** A family that some of the page's text is drawn in. `share` is an estimate, from 0 to 1. */
const textFontSchema = z.object({ family: z.string(), system: z.boolean(), share: z.number() });
export type TextFont = z.infer<typeof textFontSchema>;
/** Null for an item of release 1.0.0. */
export const textFontsSchema = z.array(textFontSchema).nullable().default(null);

export const collectedSourceSchema = z.object({
  kind: z.enum(['css', 'js']),
  url: z.string().nullable(),
  sizeBytes: z.int().nullable(),
  /** The text of an inline block. */
  content: z.string().nullable(),
  errorStatus: errorStatusSchema,
  /** The encoding that its Content-Type header named, when it was measured. */
  charset: z.string().nullable().default(null),
  /** The encoding if the file declares none: that of its tag, else of the page or stylesheet that names it. */
  fallbackCharset: z.string().default('UTF-8'),
  referrerPolicy: referrerPolicySchema,
});
export type CollectedSource = z.infer<typeof collectedSourceSchema>;

export const sourceFileSchema = collectedSourceSchema.extend({ ...itemKeys, ...downloadFields });
export type SourceFile = z.infer<typeof sourceFileSchema>;

export const collectedMetaSchema = z.object({
  group: z.enum(['meta', 'openGraph', 'property']),
  key: z.string(),
  value: z.string(),
});
export type CollectedMeta = z.infer<typeof collectedMetaSchema>;

export const metaItemSchema = collectedMetaSchema.extend(itemKeys);

export const headerSchema = z.object({ name: z.string(), value: z.string() });
export type Header = z.infer<typeof headerSchema>;

/** In the order in which they are shown. */
export const META_GROUP_NAMES: Record<CollectedMeta['group'], string> = {
  property: 'Page',
  openGraph: 'Open Graph',
  meta: 'Meta tags',
};
