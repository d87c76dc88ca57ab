import { z } from 'zod';

export const TIMEOUT_SECONDS = { min: 10, max: 60, default: 30 };
export const READER_SIZES = { min: 14, max: 26, default: 17 };

/** Each field falls back on its own, so one unreadable value never resets the others. */
export const storedSettingsSchema = z.object({
  appearance: z.enum(['light', 'dark', 'system']).catch('system'),
  accent: z
    .string()
    .regex(/^#[0-9a-f]{6}$/)
    .catch('#18181b'),
  iconName: z.string().catch('Default'),
  lockEnabled: z.boolean().catch(false),
  staySignedIn: z.boolean().catch(false),
  syncEnabled: z.boolean().catch(false),
  lastSyncAt: z.string().nullable().catch(null),
  defaultFormat: z.enum(['plain', 'markdown']).catch('markdown'),
  readerSize: z.int().min(READER_SIZES.min).max(READER_SIZES.max).catch(READER_SIZES.default),
  readerTypeface: z.enum(['sans', 'serif']).catch('sans'),
  readerSpacing: z.enum(['tight', 'normal', 'loose']).catch('normal'),
  /** What was chosen in the Share dialog last time. */
  sharing: z
    .object({
      content: z.enum(['article', 'full', 'captured', 'audit', 'highlights', 'citation']),
      format: z.enum(['txt', 'md', 'pdf']),
      citationFormat: z.enum(['bib', 'ris']),
      withPictures: z.boolean(),
    })
    .nullable()
    .catch(null),
  autoDownloadImages: z.boolean().catch(true),
  timeoutSec: z.int().min(TIMEOUT_SECONDS.min).max(TIMEOUT_SECONDS.max).catch(TIMEOUT_SECONDS.default),
  batchAutoSave: z.boolean().catch(false),
});
export type Settings = z.infer<typeof storedSettingsSchema>;

export const FIRST_RUN_SETTINGS: Settings = storedSettingsSchema.parse({});
