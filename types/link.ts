import { z } from 'zod';
import { itemKeys } from './item';

export const collectedLinkSchema = z.object({
  href: z.string(),
  text: z.string(),
  internal: z.boolean(),
  type: z.enum(['web', 'fragment', 'mailto', 'tel', 'javascript', 'other']),
  rel: z.string().nullable(),
  count: z.int(),
  inArticle: z.boolean(),
});
export type CollectedLink = z.infer<typeof collectedLinkSchema>;

export const linkCheckSchema = z.object({
  outcome: z.enum(['ok', 'broken', 'unchecked']),
  status: z.number().nullable(),
  finalUrl: z.string().nullable(),
  reason: z.string().nullable(),
  checkedAt: z.string(),
});
export type LinkCheck = z.infer<typeof linkCheckSchema>;

export const linkItemSchema = collectedLinkSchema.extend({ ...itemKeys, checkResult: linkCheckSchema.nullable() });
export type LinkItem = z.infer<typeof linkItemSchema>;
