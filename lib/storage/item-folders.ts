// Removes the files that no item uses. An item's folder outlasts it while others use files in it.
import type { Device } from '~/lib/device';
import { recordedPaths } from '~/lib/library/recorded-paths';
import { itemFolder } from './paths';
import { withReserve } from './reserve';
import { selectList } from './rows';

/** It holds the database's turn, so that no item can take up a file that is about to go. */
export function tidyFolder({ db, platform: { files } }: Device, id: string): Promise<void> {
  const folder = itemFolder(id);
  return db.read(async (sql) => {
    // "0" is the character after the slash.
    const paths = await selectList<string>(
      sql,
      `SELECT path AS value FROM file_uses WHERE path > ? AND path < ? UNION SELECT path FROM (${recordedPaths('?')})`,
      [`${folder}/`, `${folder}0`, id, id],
    );
    if (!paths.length) return files.remove(folder);
    // iOS lists a name with its accents taken apart.
    const used = new Set(paths.map((path) => path.normalize()));
    for (const name of await files.list(folder)) {
      if (!used.has(`${folder}/${name}`.normalize())) await files.remove(`${folder}/${name}`);
    }
  });
}

/** Removes the files of other items' folders whose last user has gone. */
export async function tidyReleased(device: Device): Promise<void> {
  for (const id of await device.db.read((sql) => selectList<string>(sql, 'SELECT id AS value FROM untidy_folders'))) {
    // Queued together, so that no release comes between the two.
    await Promise.all([
      tidyFolder(device, id),
      withReserve(device, (sql) => sql.query('DELETE FROM untidy_folders WHERE id = ?', [id])),
    ]);
  }
}

/** Gives up the files that arrived for an item and were never recorded on its rows. */
export async function dropUnrecorded(device: Device, id: string): Promise<void> {
  await withReserve(device, (sql) =>
    sql.query(`DELETE FROM file_uses WHERE extraction_id = ? AND path NOT IN (${recordedPaths('?')})`, [id, id, id]),
  );
  await tidyFolder(device, id);
  await tidyReleased(device);
}
