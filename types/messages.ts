// What the scripts in a page tell the app. A page can forge any of it, so the app checks it all.
import { z } from 'zod';
import { articleSchema } from './article';
import { auditFields } from './audit';
import { collectedMetaSchema, collectedSourceSchema, fontFaceSchema, textFontsSchema } from './details';
import { collectedImageSchema } from './image';
import { PAGE_LIMITS } from './limits';
import { collectedLinkSchema } from './link';
import { wallSchema } from './wall';

export const pageStatusSchema = z.object({
  /** Differs for each document that a view loads. */
  documentId: z.string(),
  url: z.string(),
  /** The address that the document came from, whatever `history` has made of it since. */
  loadedUrl: z.string(),
  /** WebKit doesn't tell a page its status. */
  responseStatus: z.int().min(100).max(999).nullable(),
  contentType: z.string(),
  documentCookie: z.string(),
  phase: z.enum(['loading', 'interactive', 'complete']),
  /** Whether the body has more text than an app shell or a notice does. */
  hasContent: z.boolean(),
  isBlank: z.boolean(),
  hasScripts: z.boolean(),
  /** The page's scripts ran before the watcher did, so work that they began can only be inferred. */
  watchedLate: z.boolean(),
  watchesScroll: z.boolean(),
  /** Inline SVG takes symbols from other files. */
  usesSpriteFiles: z.boolean(),
  /** Requests, timers and scripts that may still add content. */
  pendingWork: z.number(),
  /** Rises whenever work ends or the content grows. */
  activity: z.number(),
  /** Whether scripts have added content since the document was parsed. */
  grewByScript: z.boolean(),
  /** The delay of a refresh tag that leads to another address. */
  refreshSeconds: z.number().nullable(),
  overLimit: z.enum(PAGE_LIMITS).nullable(),
});
export type PageStatus = z.infer<typeof pageStatusSchema>;

/** CSS text with the address that its relative addresses resolve against. */
const styleTextSchema = z.object({ css: z.string(), baseUrl: z.string() });
export type StyleText = z.infer<typeof styleTextSchema>;

export const collectedPageSchema = articleSchema.extend({
  wall: wallSchema.nullable(),
  url: z.string(),
  contentType: z.string(),
  html: z.string(),
  /** Which of the collector's readings of the document this is, counted from 0. */
  reading: z.int().default(0),
  faviconUrl: z.string().nullable(),
  userAgent: z.string(),
  referrerPolicy: z.string().nullable(),
  unreadFrames: z.number(),
  /** The article has a list that draws only the rows in view, and not all of them were read. */
  lacksRows: z.boolean().default(false),
  images: z.array(collectedImageSchema),
  links: z.array(collectedLinkSchema),
  sources: z.array(collectedSourceSchema),
  meta: z.array(collectedMetaSchema),
  ...auditFields,
  /** The `@font-face` rules of the stylesheets that the page may read. */
  fontRules: z.array(styleTextSchema),
  /** The cross-origin stylesheets that it may not. */
  unreadStylesheets: z.array(z.string()),
  /** Every face that the document knows, also those that scripts added. They have no address. */
  documentFonts: z.array(fontFaceSchema),
  textFonts: textFontsSchema,
});
export type CollectedPage = z.infer<typeof collectedPageSchema>;

export const replySchema = z.union([
  z.object({ overLimit: z.enum(PAGE_LIMITS) }),
  z.object({ error: z.string() }),
  z.object({ value: z.unknown() }),
]);
export type Reply = z.infer<typeof replySchema>;
