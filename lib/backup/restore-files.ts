// Gives an item the backup's files that it lacks, as one more download job would.
import type { Device } from '~/lib/device';
import { FAVICON_ID } from '~/lib/downloads/assets';
import { fileWriter } from '~/lib/downloads/file-pieces';
import { downloadsOn, inJob, type Job } from '~/lib/downloads/jobs';
import { extensionOf } from '~/lib/downloads/names';
import { itemFolder, tempFolderFor } from '~/lib/storage/paths';
import { selectPayloads } from '~/lib/storage/records';
import { selectList } from '~/lib/storage/rows';
import { openEnvelope } from '~/lib/sync/envelope';
import type { ZipReader } from '~/lib/zip/read';
import type { Sql } from '~/types/platform';
import type { ZippedItem } from './read-backup';

/** A file's name in the backup, or its path on the device, by the id of its picture or source. */
type FilesById = Map<string, string>;

async function selectWanted(
  sql: Sql,
  { id, favicon, downloads, records }: ZippedItem,
): Promise<ZippedItem['downloads']> {
  const present = new Set(
    await selectList<string>(
      sql,
      `SELECT id AS value FROM downloads WHERE extraction_id = ? AND local_path IS NOT NULL
       UNION ALL SELECT ? FROM extractions WHERE id = ? AND favicon_path IS NOT NULL`,
      [id, FAVICON_ID, id],
    ),
  );
  const [ours] = await selectPayloads(sql, id, 'details');
  const details = records.find(({ kind }) => kind === 'details');
  const theirs = details && !details.deleted ? await openEnvelope(sql, details) : null;
  const theirImages = theirs?.kind === 'details' ? theirs.payload.images : undefined;
  // A picture's file is always the one at its `src`, and a larger one may have been found since.
  const isCurrent = (asset: string): boolean => ours?.payload.images?.[asset]?.src === theirImages?.[asset]?.src;
  const icon = { id: FAVICON_ID, file: favicon, downloadError: null, bytes: null, format: null };
  return [...(favicon ? [icon] : []), ...downloads].filter((asset) => !present.has(asset.id) && isCurrent(asset.id));
}

async function recordFiles(
  sql: Sql,
  item: ZippedItem,
  wanted: ZippedItem['downloads'],
  paths: FilesById,
): Promise<void> {
  // While files are due, the item has no counts of its own yet.
  const stored = await sql.query(
    `UPDATE extractions SET favicon_path = coalesce(?, favicon_path), file_count = iif(files_due, ?, file_count),
       files_due = files_due AND ? WHERE id = ? RETURNING 1`,
    [paths.get(FAVICON_ID) ?? null, item.fileCount, Number(item.filesDue), item.id],
  );
  const rows = wanted
    .filter(({ id }) => id !== FAVICON_ID)
    .map(({ id, downloadError, bytes, format }) => [id, paths.get(id), downloadError, bytes, format]);
  if (!stored.length || !rows.length) return;
  await sql.query(
    `INSERT INTO downloads (extraction_id, id, local_path, download_error, bytes, format)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET local_path = excluded.local_path, download_error = NULL, bytes = excluded.bytes,
       format = excluded.format WHERE excluded.local_path IS NOT NULL`,
    [item.id, JSON.stringify(rows)],
  );
}

/** Returns how many files it added. */
export async function restoreFiles(device: Device, zip: ZipReader, item: ZippedItem): Promise<number> {
  const { files, randomId } = device.platform;

  async function unpack({ folder }: Job, name: string): Promise<string> {
    const temporary = `${folder.tempPath}/${randomId()}`;
    const writer = fileWriter(files, temporary);
    await zip.stream(item.fileNamed(name), writer.write);
    await writer.finish();
    return folder.keep(temporary, name.replace(/^.*\/|\.[^.]*$/g, ''), extensionOf(name));
  }

  async function unpackAll(job: Job): Promise<number> {
    const wanted = await device.db.read((sql) => selectWanted(sql, item));
    const paths: FilesById = new Map();
    for (const { id, file } of wanted) {
      if (!file) continue;
      const path = await unpack(job, file);
      paths.set(id, path);
      job.unrecorded.add(path);
    }
    await device.db.transaction((sql) => recordFiles(sql, item, wanted, paths));
    for (const path of paths.values()) job.unrecorded.delete(path);
    return paths.size;
  }

  try {
    return await inJob(device, item.id, false, unpackAll);
  } finally {
    // Otherwise the next start would search every restored item's folder for strays.
    if (!downloadsOn(device).jobs.has(item.id)) await files.remove(tempFolderFor(itemFolder(item.id)));
  }
}
