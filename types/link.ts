import { z } from 'zod';
import { itemKeys } from './item';

export const collectedLinkSchema = z.object({
  href: z.string(),
  text: z.string(),
  /** Every different name among its occurrences, in order. */
  texts: z.array(z.string()).default([]),
  /** The most telling of them, if there are several. */
  displayText: z.string().nullable().default(null),
  /** Some occurrence that screen readers meet has no name. */
  nameMissing: z.boolean().default(false),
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
