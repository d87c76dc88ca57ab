// What the library takes up on the device, and the two ways to free it.
import type { Device } from '~/lib/device';
import { cancelDownloads } from '~/lib/downloads/jobs';
import { resetDatabase } from '~/lib/storage/database';
import { ITEMS_FOLDER, RESTORE_FOLDER, TEMP_FOLDER } from '~/lib/storage/paths';
import { transactionWithReserve, withReserve } from '~/lib/storage/reserve';
import { selectList } from '~/lib/storage/rows';
import { pragma, rebuildFile } from '~/lib/storage/vacuum';
import { recordedPaths } from './recorded-paths';

const CLEARED = 'Downloaded files were cleared in Settings.';

export interface StorageUsed {
  savedPages: number;
  /** The database, with its search index. */
  libraryBytes: number;
  fileBytes: number;
}

export async function storageUsed({ db, platform }: Device): Promise<StorageUsed> {
  const fileBytes = await platform.files.size(ITEMS_FOLDER);
  return db.read(async (sql) => {
    const [savedPages = 0] = await selectList<number>(
      sql,
      'SELECT count(*) AS value FROM library WHERE newest = entry',
    );
    return {
      savedPages,
      libraryBytes: (await pragma(sql, 'page_count')) * (await pragma(sql, 'page_size')),
      fileBytes,
    };
  });
}

/** Removes every downloaded file. The items stay, and fetch nothing until the user asks. */
export async function clearDownloadedFiles(device: Device): Promise<void> {
  await cancelDownloads(device);
  await transactionWithReserve(device, async (sql) => {
    await sql.exec(
      `UPDATE extractions SET favicon_path = NULL, files_due = 0 WHERE EXISTS (${recordedPaths('extractions.id')})`,
    );
    await sql.exec(`DELETE FROM pending_work WHERE kind = 'files'; DELETE FROM file_uses; DELETE FROM untidy_folders`);
    // With a reason on its row, a picture is not fetched to be shown either.
    await sql.query('UPDATE downloads SET local_path = NULL, download_error = ? WHERE local_path IS NOT NULL', [
      CLEARED,
    ]);
  });
  try {
    await device.platform.files.remove(ITEMS_FOLDER);
  } finally {
    device.announce({ type: 'all' });
  }
}

/** Empties every table and removes every file. It leaves no tombstones, so other devices keep their libraries. */
export async function deleteAllData(device: Device): Promise<void> {
  await cancelDownloads(device);
  await withReserve(device, resetDatabase);
  device.live.forEach((result) => result.stopDetails());
  device.live.clear();
  try {
    for (const folder of [RESTORE_FOLDER, ITEMS_FOLDER, TEMP_FOLDER]) await device.platform.files.remove(folder);
    await withReserve(device, rebuildFile);
  } finally {
    device.announce({ type: 'all' });
  }
}
