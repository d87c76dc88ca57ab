import type { Device } from '~/lib/device';
import { dropUnrecorded, tidyFolder, tidyReleased } from '~/lib/storage/item-folders';
import { ITEMS_FOLDER, TEMP_FOLDER, tempFolderFor } from '~/lib/storage/paths';
import { releaseFreeSpace, withReserve } from '~/lib/storage/reserve';
import { selectList } from '~/lib/storage/rows';
import { rebuildFile } from '~/lib/storage/vacuum';
import { applyKeptRecords } from '~/lib/sync/pull';
import { finishDeletes } from './delete';
import { recordedPaths } from './recorded-paths';

/** Thousands would take minutes, so the others go while the app is in use. */
const DELETES_BEFORE_START = 10;

/** The folders of items that were deleted, or whose files were cleared. */
async function removeStrayFolders(device: Device): Promise<void> {
  const names = JSON.stringify(await device.platform.files.list(ITEMS_FOLDER));
  const strays = await device.db.read((sql) =>
    sql.query<{ value: string }>(`SELECT value FROM json_each(?) WHERE NOT EXISTS (${recordedPaths('value')})`, [
      names,
    ]),
  );
  for (const { value } of strays) await tidyFolder(device, value);
}

/** Files that arrived but were never recorded. Only the items that downloaded in the last run can have any. */
async function removeStrayFiles(device: Device): Promise<void> {
  for (const id of await device.platform.files.list(tempFolderFor(ITEMS_FOLDER))) await dropUnrecorded(device, id);
  await tidyReleased(device);
}

async function resumeDeletes(device: Device): Promise<void> {
  const hidden = await device.db.read((sql) =>
    selectList<string>(sql, 'SELECT id AS value FROM extractions WHERE deleted = 1'),
  );
  await finishDeletes(device, hidden.splice(0, DELETES_BEFORE_START));
  // What fails here is still hidden, and the next start tries again.
  finishDeletes(device, hidden).catch(() => undefined);
}

/** Drops the copies of deleted text that a kill can leave in the log or, after "Delete all data", in the file. */
async function dropDeletedText(device: Device): Promise<void> {
  const anyLeft = await device.db.read((sql) => sql.query('SELECT 1 FROM extractions LIMIT 1'));
  await (anyLeft.length ? releaseFreeSpace(device) : withReserve(device, rebuildFile));
}

/** Finishes or clears whatever the last run of the app left half done. It runs once at each start, before all else. */
export async function recoverStorage(device: Device): Promise<void> {
  // Files first: on a full disk, that makes the room which changing the database needs.
  await removeStrayFolders(device);
  await removeStrayFiles(device);
  await device.platform.files.remove(TEMP_FOLDER);
  await resumeDeletes(device);
  await dropDeletedText(device);
  await applyKeptRecords(device);
}
