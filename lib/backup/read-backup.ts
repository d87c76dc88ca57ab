// Finds and checks what a backup holds. Nothing here writes.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { PlainError } from '~/lib/errors';
import type { BulkOptions } from '~/lib/library/change-items';
import { ITEMS_FOLDER } from '~/lib/storage/paths';
import { DamagedFile, isZip, openZip, type ZippedFile, type ZipReader } from '~/lib/zip/read';
import {
  backedUpItemSchema,
  BACKUP_FILES,
  BACKUP_VERSION,
  backupKindSchema,
  manifestSchema,
  type BackedUpItem,
  type Manifest,
} from '~/types/backup';
import type { ReadableFile } from '~/types/picked-file';
import { idSchema, MAX_RECORD_BYTES } from '~/types/sync';

const NOT_A_BACKUP = 'This is not a Page Extractor backup. To add the addresses in a file, import it in Batch.';
const SHARED_FILE = /(?:^|\/)(shared\/\d+\/[^/]+)$/;
const LEAVES_ITS_FOLDER = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;

export interface ZippedItem extends BackedUpItem {
  id: string;
  capture: ZippedFile;
  /** One of its downloaded files. */
  fileNamed(name: string): ZippedFile;
}

export interface Backup {
  zip: ZipReader;
  manifest: Manifest;
  settings: object;
  forEachItem(visit: (item: ZippedItem) => Promise<void>): Promise<void>;
}

async function readJson(zip: ZipReader, entry: ZippedFile | undefined): Promise<unknown> {
  const text = utf8toStringLoose(await zip.read(required(entry)));
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function required(entry: ZippedFile | undefined): ZippedFile {
  if (!entry || entry.size > MAX_RECORD_BYTES) throw new DamagedFile();
  return entry;
}

function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new DamagedFile();
  return result.data;
}

async function readItem(
  zip: ZipReader,
  id: string,
  entries: Map<string, ZippedFile>,
  top: Map<string, ZippedFile>,
): Promise<ZippedItem> {
  const item = checked(backedUpItemSchema, await readJson(zip, entries.get(BACKUP_FILES.item)));
  // A record of the kind `item` could delete one.
  if (item.records.some(({ itemId, kind }) => itemId !== id || kind === 'item')) throw new DamagedFile();
  return {
    ...item,
    id: checked(idSchema, id),
    capture: required(entries.get(BACKUP_FILES.capture)),
    fileNamed: (name) =>
      required(name.includes('/') ? top.get(name.normalize()) : entries.get(BACKUP_FILES.downloads + name.normalize())),
  };
}

/** The manifest, the settings and the shared files. A backup that was packed again has them inside one folder. */
async function findTopFiles(zip: ZipReader): Promise<Map<string, ZippedFile>> {
  const found = new Map<string, ZippedFile>();
  await zip.forEach((entry) => {
    if (LEAVES_ITS_FOLDER.test(entry.name)) {
      throw new PlainError(`This file is not safe to restore: “${entry.name.slice(0, 80)}” would leave its folder.`);
    }
    const name = entry.name.slice(entry.name.indexOf('/') + 1);
    if (name === BACKUP_FILES.manifest || name === BACKUP_FILES.settings) found.set(name, entry);
    const [, shared] = SHARED_FILE.exec(entry.name) ?? [];
    if (shared) found.set(shared.normalize(), entry);
  });
  return found;
}

/** `onProgress` counts the items of each pass through the backup. */
export async function openBackup(file: ReadableFile, { signal, onProgress }: BulkOptions): Promise<Backup> {
  if (!(await isZip(file))) throw new PlainError(NOT_A_BACKUP);
  const zip = await openZip(file, signal);
  const top = await findTopFiles(zip);
  const manifestEntry = top.get(BACKUP_FILES.manifest);
  const written = manifestEntry && (await readJson(zip, manifestEntry));
  const { data: kind } = backupKindSchema.safeParse(written);
  if (!manifestEntry || !kind) throw new PlainError(NOT_A_BACKUP);
  if (kind.version > BACKUP_VERSION) {
    throw new PlainError('This backup was made by a newer version of Page Extractor. Update the app to restore it.');
  }
  const manifest = checked(manifestSchema, written);
  const itemsFolder = `${manifestEntry.name.slice(0, -BACKUP_FILES.manifest.length)}${ITEMS_FOLDER}/`;

  async function forEachItem(visit: (item: ZippedItem) => Promise<void>): Promise<void> {
    let folder = { id: '', entries: new Map<string, ZippedFile>() };
    let done = 0;
    async function finishFolder(): Promise<void> {
      if (!folder.id) return;
      onProgress?.(done++, manifest.items);
      await visit(await readItem(zip, folder.id, folder.entries, top));
    }
    await zip.forEach(async (entry) => {
      const [, id, name] =
        (entry.name.startsWith(itemsFolder) && /^([^/]+)\/(.+)/.exec(entry.name.slice(itemsFolder.length))) || [];
      if (!id || !name) return;
      if (id !== folder.id) {
        await finishFolder();
        folder = { id, entries: new Map() };
      }
      // A Mac takes the accents of a name apart.
      folder.entries.set(name.normalize(), entry);
    });
    await finishFolder();
    if (done !== manifest.items) throw new DamagedFile();
  }

  const settings = checked(z.looseObject({}), await readJson(zip, top.get(BACKUP_FILES.settings)));
  return { zip, manifest, settings, forEachItem };
}

/** Reads all of a backup, and rejects if anything in it is missing or fails its checksum. */
export async function verifyBackup(file: ReadableFile, options: BulkOptions): Promise<void> {
  const { zip, forEachItem } = await openBackup(file, options);
  await forEachItem(async ({ capture, favicon, downloads, fileNamed }) => {
    const names = [favicon, ...downloads.map((download) => download.file)].filter((name) => name !== null);
    for (const entry of [capture, ...names.map(fileNamed)]) await zip.stream(entry, () => undefined);
  });
}
