import type { Device } from '~/lib/device';
import { readPieces } from '~/lib/downloads/file-pieces';
import { buildZip, type AddToZip } from '~/lib/export/zip';
import type { BulkOptions } from '~/lib/library/change-items';
import { selectPackedCapture } from '~/lib/storage/captures';
import { itemFolder, TEMP_FOLDER } from '~/lib/storage/paths';
import { KEY_COLUMNS, type RecordRow } from '~/lib/storage/records';
import { selectList } from '~/lib/storage/rows';
import { format } from 'date-fns/format';
import { BACKUP_FILES, BACKUP_FORMAT, BACKUP_VERSION, type BackedUpItem, type Manifest } from '~/types/backup';
import type { Sql } from '~/types/platform';
import type { Settings } from '~/types/settings';
import type { SyncRecord } from '~/types/sync';
import { settingsToBackUp } from './settings';

/** It holds only the latest backup, since each is as large as the library. */
const BACKUP_FOLDER = `${TEMP_FOLDER}/backup`;

export interface WrittenBackup {
  path: string;
  items: number;
  /** Downloaded files that could not be read. */
  missingFiles: number;
}

/** With the path of each file in place of its name. */
type StoredItem = BackedUpItem & { title: string; url: string; capture: Uint8Array };

async function selectRecords(sql: Sql, itemId: string): Promise<SyncRecord[]> {
  // A capture is among them only if it came from a newer app, and waits beside the one that is shown.
  const rows = await sql.query<RecordRow>(
    `SELECT ${KEY_COLUMNS}, updated_at AS updatedAt, deleted, version, encoding, payload FROM records
     WHERE item_id = ? AND kind != 'item' AND (kind != 'capture' OR unreadable)`,
    [itemId],
  );
  return rows.map(({ deleted, version, encoding, payload, ...key }) =>
    deleted
      ? { ...key, deleted: true }
      : { ...key, deleted: false, version: version!, encoding: encoding!, payload: payload! },
  );
}

async function selectItem(sql: Sql, id: string): Promise<StoredItem | null> {
  const [row] = await sql.query<StoredItem>(
    `SELECT title, final_url AS url, updated_at AS updatedAt, favicon_path AS favicon, file_count AS fileCount,
       files_due OR EXISTS (SELECT 1 FROM pending_work WHERE extraction_id = id AND data ->> 'which' = 'offline') AS filesDue
     FROM extractions WHERE id = ? AND NOT deleted`,
    [id],
  );
  if (!row) return null;
  return {
    ...row,
    filesDue: Boolean(row.filesDue),
    records: await selectRecords(sql, id),
    downloads: await sql.query(
      'SELECT id, local_path AS file, download_error AS downloadError, bytes, format FROM downloads WHERE extraction_id = ?',
      [id],
    ),
    capture: await selectPackedCapture(sql, id),
  };
}

/** `sharedNames` has the files of several items that are in the backup by now. Returns how many files could not be read. */
async function addItem(
  { db, platform }: Device,
  add: AddToZip,
  sharedNames: Map<string, string>,
  id: string,
  { capture, ...item }: StoredItem,
): Promise<number> {
  const folder = itemFolder(id);
  const usedByOthers = await db.read((sql) =>
    selectList<string>(
      sql,
      `SELECT path AS value FROM file_uses AS own WHERE extraction_id = ?
       AND EXISTS (SELECT 1 FROM file_uses WHERE path = own.path AND rowid != own.rowid)`,
      [id],
    ),
  );
  let missing = 0;

  async function addFile(path: string): Promise<string | null> {
    if (sharedNames.has(path)) return sharedNames.get(path)!;
    const pieces = await readPieces(platform.files, path).catch(() => void missing++);
    if (!pieces) return null;
    const name = path.slice(path.lastIndexOf('/') + 1);
    if (usedByOthers.includes(path) || !path.startsWith(`${folder}/`)) {
      const sharedName = `${BACKUP_FILES.shared}${sharedNames.size}/${name}`;
      sharedNames.set(path, sharedName);
      await add({ name: sharedName, pieces });
      return sharedName;
    }
    await add({ name: `${folder}/${BACKUP_FILES.downloads}${name}`, pieces });
    return name;
  }

  item.favicon &&= await addFile(item.favicon);
  for (const download of item.downloads) download.file &&= await addFile(download.file);
  await add({ name: `${folder}/${BACKUP_FILES.capture}`, pieces: [capture] });
  await add({ name: `${folder}/${BACKUP_FILES.item}`, text: JSON.stringify(item) });
  return missing;
}

/** Writes the saved items and the settings to one file for sharing. The app stays in use: each item is read as it is then. */
export async function writeBackup(
  device: Device,
  settings: Settings,
  { signal, onProgress }: BulkOptions = {},
): Promise<WrittenBackup> {
  const { db, platform } = device;
  const createdAt = new Date().toISOString();
  const written = {
    path: `${BACKUP_FOLDER}/Page Extractor backup ${format(createdAt, 'yyyy-MM-dd HH.mm')}.zip`,
    items: 0,
    missingFiles: 0,
  };
  const ids = await db.read((sql) =>
    selectList<string>(sql, 'SELECT extraction_id AS value FROM library WHERE NOT hidden ORDER BY entry'),
  );

  async function addAll(add: AddToZip): Promise<void> {
    const sharedNames = new Map<string, string>();
    for (const [done, id] of ids.entries()) {
      onProgress?.(done, ids.length);
      const item = await db.read((sql) => selectItem(sql, id));
      if (!item) continue;
      written.missingFiles += await addItem(device, add, sharedNames, id, item);
      written.items++;
    }
    const manifest: Manifest = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, items: written.items };
    await add({ name: BACKUP_FILES.settings, text: JSON.stringify(settingsToBackUp(settings), null, 2) });
    await add({ name: BACKUP_FILES.manifest, text: JSON.stringify(manifest, null, 2) });
  }

  await platform.files.remove(BACKUP_FOLDER);
  await buildZip(platform.files, written.path, addAll, { signal });
  return written;
}
