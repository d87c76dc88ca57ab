import { z } from 'zod';
import { articleSchema } from './article';
import { auditFields } from './audit';
import { fontItemSchema, headerSchema, metaItemSchema, sourceFileSchema, textFontsSchema } from './details';
import { imageItemSchema } from './image';
import { linkItemSchema } from './link';
import { resourceSchema, snapshotSchema } from './snapshot';
import { wallSchema } from './wall';

/** The child rows of an extraction, by the field that lists them. */
export const partSchemas = {
  images: imageItemSchema,
  links: linkItemSchema,
  fonts: fontItemSchema,
  sources: sourceFileSchema,
  meta: metaItemSchema,
  resources: resourceSchema,
};
export type Part = keyof typeof partSchemas;
export type PartItem<P extends Part> = z.infer<(typeof partSchemas)[P]>;
export const PARTS = Object.keys(partSchemas) as Part[];

/** An address that sent the view on. `status` is null for a refresh, a script, or a hop that our requests didn't see. */
const redirectSchema = z.object({ url: z.string(), status: z.int().nullable() });
export type Redirect = z.infer<typeof redirectSchema>;

export const extractionFieldsSchema = articleSchema.extend({
  id: z.string(),
  requestedUrl: z.string(),
  finalUrl: z.string(),
  /** It was asked for as a desktop browser would, and not as a phone. */
  desktop: z.boolean().default(false),
  /** Whether it was read with its site's sign-in, or must never be, as a crawl's page. */
  signIn: z.enum(['used', 'withheld']).nullable().default(null),
  statusCode: z.int(),
  /** The status of the answer that `headers` come from, if it differs from the page's own. */
  headersStatus: z.int().nullable().default(null),
  redirects: z.array(redirectSchema).default([]),
  wall: wallSchema.nullable().default(null),
  faviconUrl: z.string().nullable(),
  /** The downloaded favicon, relative to the files folder. */
  faviconPath: z.string().nullable(),
  fetchedAt: z.string(),
  /** The title and date that the page had in the file from which it was imported. */
  importedTitle: z.string().nullable().default(null),
  addedAt: z.iso.datetime().nullable().default(null),
  partial: z.boolean(),
  html: z.string(),
  /** Null for an item of release 1.0.0, and where none could be taken. */
  snapshot: snapshotSchema.nullable().default(null),
  headers: z.array(headerSchema),
  /** With `referrerPolicy`, lets later downloads ask as the page would have. */
  userAgent: z.string(),
  referrerPolicy: z.string(),
  /** Cross-origin frames, whose pictures and links are not listed. */
  unreadFrames: z.int(),
  textFonts: textFontsSchema,
  ...auditFields,
  saved: z.boolean(),
  tags: z.array(z.string()),
  updatedAt: z.string(),
  deleted: z.boolean(),
});
export type ExtractionFields = z.infer<typeof extractionFieldsSchema>;

/** The large fields, which are stored apart and stay out of lists. */
export const BODY_FIELDS = {
  headers: true,
  articleText: true,
  articleMarkdown: true,
  pageText: true,
  html: true,
  snapshot: true,
  textFonts: true,
  structuredData: true,
  markup: true,
  requests: true,
} as const;

export const summarySchema = extractionFieldsSchema.omit(BODY_FIELDS);
export type ExtractionSummary = z.infer<typeof summarySchema>;

/** What a row of a list shows. */
export const listedPageSchema = summarySchema.pick({
  id: true,
  title: true,
  finalUrl: true,
  faviconPath: true,
  fetchedAt: true,
  addedAt: true,
  tags: true,
});
export type ListedPage = z.infer<typeof listedPageSchema>;

export const extractionSchema = extractionFieldsSchema.extend({
  images: z.array(imageItemSchema),
  links: z.array(linkItemSchema),
  fonts: z.array(fontItemSchema),
  sources: z.array(sourceFileSchema),
  meta: z.array(metaItemSchema),
  resources: z.array(resourceSchema),
});
export type Extraction = z.infer<typeof extractionSchema>;

/** Fields, of an extraction or its rows, that describe this device's downloads. They don't sync or count as a change. */
export const LOCAL_FIELDS = ['faviconPath', 'localPath', 'downloadError', 'bytes', 'format'] as const;

/** New values for some fields of the child row with this id. */
export type ItemPatch<P extends Part> = { id: string } & Partial<PartItem<P>>;

/** An edit to one extraction, applied alike to a copy in memory and to the stored one. */
export interface ExtractionEdit {
  fields?: Partial<Omit<ExtractionFields, 'id'>>;
  patch?: { [P in Part]?: ItemPatch<P>[] };
  append?: { [P in Part]?: PartItem<P>[] };
}
