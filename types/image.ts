import { z } from 'zod';
import { downloadFields, errorStatusSchema, itemKeys, referrerPolicySchema } from './item';

export const IMAGE_KINDS = ['img', 'background', 'svg', 'poster', 'icon', 'social'] as const;

/** One of the sizes in which a page offers a picture. */
const imageVariantSchema = z.object({
  src: z.string(),
  width: z.number().nullable(),
  density: z.number().nullable(),
  /** Set for the file that a link around the picture opens. */
  linked: z.boolean().optional(),
});

export const collectedImageSchema = z.object({
  src: z.string(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  errorStatus: errorStatusSchema,
  alt: z.string().nullable(),
  /** Some `<img>` that shows it has no alt text or other name, and is not hidden from screen readers. */
  altMissing: z.boolean().default(false),
  kind: z.enum(IMAGE_KINDS),
  inArticle: z.boolean(),
  caption: z.string().nullable(),
  variants: z.array(imageVariantSchema),
  referrerPolicy: referrerPolicySchema,
  /** The bytes of a `blob:` picture as a `data:` address, since the blob goes with its web view. */
  inlineData: z.string().nullable(),
});
export type CollectedImage = z.infer<typeof collectedImageSchema>;

export const imageItemSchema = collectedImageSchema.extend({
  ...itemKeys,
  ...downloadFields,
  format: z.string().nullable(),
  bytes: z.int().nullable(),
});
export type ImageItem = z.infer<typeof imageItemSchema>;
