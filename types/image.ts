import { z } from 'zod';
import { downloadFields, itemKeys } from './item';

export const IMAGE_KINDS = ['img', 'background', 'svg', 'poster', 'icon', 'social'] as const;

/** One of the sizes in which a page offers a picture. */
const imageVariantSchema = z.object({ src: z.string(), width: z.number().nullable(), density: z.number().nullable() });

export const collectedImageSchema = z.object({
  src: z.string(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  alt: z.string().nullable(),
  kind: z.enum(IMAGE_KINDS),
  inArticle: z.boolean(),
  caption: z.string().nullable(),
  variants: z.array(imageVariantSchema),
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
