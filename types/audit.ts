// What the audit needs of a page beyond its lists.
import { z } from 'zod';

const headingSchema = z.object({
  level: z.int().min(1).max(6),
  text: z.string(),
  /** Null where only the stored HTML could be read. */
  shown: z.boolean().nullable(),
});
export type Heading = z.infer<typeof headingSchema>;

const linkTagSchema = z.object({
  /** In lower case. */
  rel: z.string(),
  /** As written. */
  href: z.string(),
  /** Absolute, or null if `href` can't be parsed. */
  url: z.string().nullable(),
  hreflang: z.string().nullable(),
  type: z.string().nullable(),
  title: z.string().nullable(),
});
export type LinkTag = z.infer<typeof linkTagSchema>;

const markupSchema = z.object({
  headings: z.array(headingSchema),
  linkTags: z.array(linkTagSchema),
  /** The addresses of its frames. */
  frames: z.array(z.string()),
  /** The JSON-LD blocks that are not JSON: how each starts, and the parser's message. */
  invalidJsonLd: z.array(z.object({ start: z.string(), error: z.string() })),
});
export type Markup = z.infer<typeof markupSchema>;

/** A request that the page made. The engine hides the status and size of most that go to other origins. */
const pageRequestSchema = z.object({
  url: z.string(),
  /** Resource Timing's `initiatorType`. */
  initiator: z.string(),
  status: z.int().nullable(),
  /** Uncompressed. */
  sizeBytes: z.int().nullable(),
});
export type PageRequest = z.infer<typeof pageRequestSchema>;

/** `markup` and `requests` are null for an item of release 1.0.0. */
export const auditFields = {
  structuredData: z.array(z.unknown()).default([]),
  markup: markupSchema.nullable().default(null),
  requests: z.array(pageRequestSchema).nullable().default(null),
};
