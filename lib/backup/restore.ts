// A backup is checked whole, and only then merged, item by item. Merging twice changes nothing, so it can be resumed.
import { toBase64 } from '@exodus/bytes/base64.js';
import type { Device } from '~/lib/device';
import { openLoneFile, withCopy } from '~/lib/import/picked-file';
import type { BulkOptions } from '~/lib/library/change-items';
import { isStored } from '~/lib/storage/extractions';
import { RESTORE_FOLDER } from '~/lib/storage/paths';
import { keyOf, selectRecord, timeAfter } from '~/lib/storage/records';
import { updateRow } from '~/lib/storage/rows';
import { explainFullDisk } from '~/lib/storage/transaction';
import { applyBackedUpRecord } from '~/lib/sync/apply';
import type { PickedFile } from '~/types/picked-file';
import type { Sql } from '~/types/platform';
import { PAYLOAD_VERSION } from '~/types/records';
import { restoredItem, type SyncRecord } from '~/types/sync';
import { openBackup, verifyBackup, type Backup, type ZippedItem } from './read-backup';
import { restoreFiles } from './restore-files';

/** A backup is here from when it has passed its check until it has been merged. */
const CHECKED_BACKUP = `${RESTORE_FOLDER}/backup.zip`;

export type RestoreStage = 'Copying' | 'Checking' | 'Restoring';

export interface RestoreOptions {
  signal?: AbortSignal;
  /** Counts bytes while copying, and then items. */
  onProgress?(stage: RestoreStage, done: number, total: number): void;
  /** Stores what it takes of the backup's settings. */
  onSettings?(settings: object): Promise<void>;
}

/** How many items had each outcome. `updated` ones were here, and gained something. */
export type Restored = Record<'added' | 'updated' | 'unchanged' | 'unreadable', number>;

class UnreadableCapture extends Error {}

/** Overrules any delete of the item so far, also one that only the sync server knows of. Returns false if it is in the Library. */
async function bringBack(sql: Sql, id: string): Promise<boolean> {
  const [row] = await sql.query<{ deleted: number; deleted_at: string | null }>(
    'SELECT deleted, deleted_at FROM extractions WHERE id = ?',
    [id],
  );
  if (row && !row.deleted) return false;
  const deletedAt = row?.deleted_at ?? (await selectRecord(sql, keyOf(id, 'item')))?.updatedAt;
  await applyBackedUpRecord(sql, restoredItem(id, timeAfter(deletedAt)));
  if (row) await updateRow(sql, 'extractions', { id }, { deleted: false });
  return true;
}

async function restoreItem(device: Device, { zip }: Backup, item: ZippedItem): Promise<keyof Restored> {
  const { id, updatedAt } = item;
  const payload = toBase64(await zip.read(item.capture));
  const capture: SyncRecord = {
    ...keyOf(id, 'capture'),
    updatedAt,
    deleted: false,
    version: PAYLOAD_VERSION,
    encoding: 'gzip',
    payload,
  };

  async function merge(sql: Sql): Promise<keyof Restored> {
    const isAdded = await bringBack(sql, id);
    let isUpdated = false;
    for (const record of [capture, ...item.records]) if (await applyBackedUpRecord(sql, record)) isUpdated = true;
    if (!(await isStored(sql, id))) throw new UnreadableCapture();
    if (isAdded) return 'added';
    return isUpdated ? 'updated' : 'unchanged';
  }

  try {
    const outcome = await device.db.transaction(merge);
    return (await restoreFiles(device, zip, item)) && outcome === 'unchanged' ? 'updated' : outcome;
  } catch (error) {
    if (error instanceof UnreadableCapture) return 'unreadable';
    throw error;
  }
}

function during(stage: RestoreStage, { signal, onProgress }: RestoreOptions): BulkOptions {
  return { signal, onProgress: (done, total) => onProgress?.(stage, done, total) };
}

/** Whether the app ended in the middle of a restore. */
export async function hasUnfinishedRestore({ platform }: Device): Promise<boolean> {
  return (await platform.files.list(RESTORE_FOLDER)).length > 0;
}

/** Merges the checked backup. If that fails or is cancelled, the items so far stay. */
export async function finishRestore(device: Device, options: RestoreOptions = {}): Promise<Restored> {
  const { files } = device.platform;
  const restored: Restored = { added: 0, updated: 0, unchanged: 0, unreadable: 0 };
  try {
    const backup = await openBackup(await openLoneFile(files, CHECKED_BACKUP), during('Restoring', options));
    await backup.forEachItem(async (item) => void restored[await restoreItem(device, backup, item)]++);
    await options.onSettings?.(backup.settings);
    return restored;
  } catch (error) {
    throw explainFullDisk(error);
  } finally {
    await files.remove(RESTORE_FOLDER);
    device.announce({ type: 'all' });
  }
}

export async function restoreBackup(
  device: Device,
  picked: PickedFile,
  options: RestoreOptions = {},
): Promise<Restored> {
  const { platform } = device;
  await withCopy(
    platform,
    picked,
    async (file, path) => {
      await verifyBackup(file, during('Checking', options));
      await platform.files.move(path, CHECKED_BACKUP);
    },
    during('Copying', options),
  );
  return finishRestore(device, options);
}
