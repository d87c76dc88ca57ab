// The JSON documents of a backup. docs/backup.md describes the whole layout.
import { z } from 'zod';
import { recordSchema, timeSchema } from './sync';

export const BACKUP_FORMAT = 'page-extractor-backup';
/** Raise it only for a change that older apps would misread. They pass over files and fields that they don't know. */
export const BACKUP_VERSION = 1;

export const BACKUP_FILES = {
  manifest: 'manifest.json',
  settings: 'settings.json',
  item: 'item.json',
  capture: 'capture.json.gz',
  downloads: 'files/',
  shared: 'shared/',
};

/** The part of the manifest that every version keeps. */
export const backupKindSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
export const manifestSchema = backupKindSchema.extend({ createdAt: timeSchema, items: z.int().min(0) });
export type Manifest = z.infer<typeof manifestSchema>;

/** A name in the item's own folder, or a path under `shared/`. */
const fileNameSchema = z.string().regex(/^(shared\/\d+\/)?(?!\.\.?$)[^/\\\0]{1,255}$/);

export const backedUpItemSchema = z.object({
  /** When the capture last changed. */
  updatedAt: timeSchema,
  /** Its other records, as they sync. */
  records: z.array(recordSchema),
  favicon: fileNameSchema.nullable(),
  /** One for each picture or source that was measured, downloaded or tried. */
  downloads: z.array(
    z.object({
      id: z.string(),
      file: fileNameSchema.nullable(),
      downloadError: z.string().nullable(),
      bytes: z.int().nullable(),
      format: z.string().nullable(),
    }),
  ),
  /** How many files a whole offline copy has. */
  fileCount: z.int().min(0),
  /** Whether files were still to be fetched. */
  filesDue: z.boolean(),
});
export type BackedUpItem = z.infer<typeof backedUpItemSchema>;
