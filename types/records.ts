// What each kind of record holds. A saved item is several records, so that an edit to one never undoes another.
import { z } from 'zod';
import { extractionFieldsSchema, LOCAL_FIELDS, partSchemas } from './extraction';
import { linkCheckSchema } from './link';
import { timeSchema } from './sync';

/** Raise it only for a change that older apps would misread. A new field with a default needs none. */
export const PAYLOAD_VERSION = 1;

type LocalField = (typeof LOCAL_FIELDS)[number];

function withoutLocalFields<Shape extends z.ZodRawShape>({
  shape,
}: z.ZodObject<Shape>): z.ZodObject<Omit<Shape, LocalField>> {
  const fields = Object.entries(shape).filter(([field]) => !LOCAL_FIELDS.includes(field as LocalField));
  return z.object(Object.fromEntries(fields)) as z.ZodObject<Omit<Shape, LocalField>>;
}

/** A row's id can become part of a file's name. */
const id = z.string().regex(/^[\w-]+$/);
const PARENT = { extractionId: true } as const;
const { images, links, fonts, sources, meta, resources } = partSchemas;

/** The rows of a capture. They have no parent's id, which is the record's own. */
export const capturedRowSchemas = {
  images: withoutLocalFields(images.omit(PARENT)).extend({
    id,
    kind: images.shape.kind.catch('img'),
    inlineData: z.string().startsWith('data:').nullable().catch(null),
  }),
  links: links.omit({ ...PARENT, checkResult: true }).extend({ id, type: links.shape.type.catch('other') }),
  fonts: fonts.omit(PARENT).extend({ id }),
  sources: withoutLocalFields(sources.omit(PARENT)).extend({ id }),
  meta: meta.omit(PARENT).extend({ id, group: meta.shape.group.catch('meta') }),
  resources: withoutLocalFields(resources.omit(PARENT)).extend({ id, kind: resources.shape.kind.catch('media') }),
};

/** The page as it was read. Parsing an extraction with it drops all that belongs to other records or to one device. */
export const captureSchema = withoutLocalFields(
  extractionFieldsSchema.omit({ id: true, saved: true, deleted: true, tags: true, updatedAt: true }),
).extend({
  publishedAt: z
    .string()
    .refine((time) => !Number.isNaN(Date.parse(time)))
    .nullable()
    .catch(null),
  images: z.array(capturedRowSchemas.images),
  links: z.array(capturedRowSchemas.links),
  fonts: z.array(capturedRowSchemas.fonts),
  sources: z.array(capturedRowSchemas.sources),
  meta: z.array(capturedRowSchemas.meta),
  resources: z.array(capturedRowSchemas.resources).default([]),
});
export type Capture = z.infer<typeof captureSchema>;

/** Values that were found after a capture, by part and then by row id. They are laid over its rows. */
const rowValuesSchema = z.record(z.string(), z.record(id, z.record(z.string(), z.unknown())));
export type RowValues = z.infer<typeof rowValuesSchema>;

const readingStateSchema = z.object({
  /** An offset in the article's text. */
  position: z.int().min(0).default(0),
  progress: z.number().min(0).max(1).default(0),
  read: z.boolean().default(false),
});
export type ReadingState = z.infer<typeof readingStateSchema>;

export const HIGHLIGHT_COLOURS = ['yellow', 'green', 'blue', 'pink'] as const;

/** `exact`, `prefix` and `suffix` are a W3C text quote selector, and `start` opens a text position selector. */
const highlightSchema = z.object({
  exact: z.string(),
  prefix: z.string(),
  suffix: z.string(),
  start: z.int().min(0),
  colour: z.enum(HIGHLIGHT_COLOURS).catch('yellow'),
  note: z.string(),
  createdAt: timeSchema,
});
export type Highlight = z.infer<typeof highlightSchema> & { id: string; extractionId: string };

const webAddressSchema = z.url({ protocol: /^https?$/ });

export const payloadSchemas = {
  /** That an item is deleted, or is back. One that was never deleted has none. */
  item: z.object({}),
  capture: captureSchema.extend({
    fetchedAt: timeSchema,
    requestedUrl: webAddressSchema,
    finalUrl: webAddressSchema,
    wordCount: z.int(),
  }),
  /** The sizes, statuses and fonts that take further requests. */
  details: rowValuesSchema,
  linkCheck: z.object({
    links: z.record(id, z.object({ checkResult: linkCheckSchema.extend({ checkedAt: timeSchema }) })),
  }),
  tags: z.object({ tags: z.array(z.string()) }),
  reading: readingStateSchema,
  highlight: highlightSchema,
};
export type RecordKind = keyof typeof payloadSchemas;
export type Payload<Kind extends RecordKind> = z.infer<(typeof payloadSchemas)[Kind]>;
