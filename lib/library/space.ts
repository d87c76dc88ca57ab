// What the library takes up on the device, and the two ways to free it.
import type { Device } from '~/lib/device';
import { cancelDownloads } from '~/lib/downloads/jobs';
import { resetDatabase, shrinkDatabase } from '~/lib/storage/database';
import { ITEMS_FOLDER, TEMP_FOLDER } from '~/lib/storage/paths';
import { recordedPaths } from './recorded-paths';

const CLEARED = 'Downloaded files were cleared in Settings.';

/** The bytes of all downloaded files. */
export function storageUsed(device: Device): Promise<number> {
  return device.platform.files.size(ITEMS_FOLDER);
}

/** Removes every downloaded file. The items stay, and fetch nothing until the user asks. */
export async function clearDownloadedFiles(device: Device): Promise<void> {
  await cancelDownloads(device);
  await device.db.transaction(async (sql) => {
    await sql.exec(
      `UPDATE extractions SET favicon_path = NULL, files_due = 0 WHERE EXISTS (${recordedPaths('extractions.id')})`,
    );
    await sql.exec(`DELETE FROM pending_work WHERE kind = 'files'`);
    // With a reason on its row, a picture is not fetched to be shown either.
    for (const table of ['images', 'sources']) {
      await sql.query(`UPDATE ${table} SET local_path = NULL, download_error = ? WHERE local_path IS NOT NULL`, [
        CLEARED,
      ]);
    }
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
  await device.db.read(resetDatabase);
  device.live.forEach((result) => result.stopDetails());
  device.live.clear();
  try {
    for (const folder of [ITEMS_FOLDER, TEMP_FOLDER]) await device.platform.files.remove(folder);
    await device.db.read(shrinkDatabase);
  } finally {
    device.announce({ type: 'all' });
  }
}
