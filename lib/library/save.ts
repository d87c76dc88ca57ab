import type { Device } from '~/lib/device';
import type { AssetSelection } from '~/lib/downloads/assets';
import { PlainError } from '~/lib/errors';
import { insertWork } from '~/lib/pending/record';
import { writeEdit } from '~/lib/storage/extractions';
import { uniqueTags } from '~/lib/text/tags';
import type { ExtractionEdit } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { selectVersions } from './versions';

export interface SaveOptions {
  /** Whether the item's images and sources are to follow. Its favicon always is, since lists show no remote one. */
  downloadFiles: boolean;
}

async function recordFiles(sql: Sql, id: string, files: AssetSelection, { downloadFiles }: SaveOptions): Promise<void> {
  const which = downloadFiles ? files : { favicon: true };
  await insertWork(sql, { extractionId: id, kind: 'files', data: { which, automatic: true } });
}

/** `saveToLibrary` within the caller's transaction. Returns the edit to announce, or null if it was saved before. */
export async function writeSave(sql: Sql, id: string, options: SaveOptions): Promise<ExtractionEdit | null> {
  const [row] = await sql.query<{ saved: number; final_url: string; tags: string }>(
    'SELECT saved, final_url, tags FROM extractions WHERE id = ? AND deleted = 0',
    [id],
  );
  if (!row) throw new PlainError('This result is no longer on the device. Extract the page again.');
  if (row.saved) return null;
  await sql.query('UPDATE extractions SET files_due = 0 WHERE id = ?', [id]);
  await recordFiles(sql, id, 'offline', options);
  // A new version takes the page's tags, so that they outlast the older ones.
  const inherited = (await selectVersions(sql, row.final_url)).flatMap(({ tags }) => tags);
  const tagged = inherited.length ? { tags: uniqueTags([...inherited, ...JSON.parse(row.tags)]) } : {};
  return writeEdit(sql, id, { fields: { saved: true, ...tagged } });
}

/** Puts a stored result into the library, unless it is there, and records its files for `startWork` to fetch. */
export async function saveToLibrary(device: Device, id: string, options: SaveOptions): Promise<void> {
  const edit = await device.db.transaction((sql) => writeSave(sql, id, options));
  if (edit) device.announce({ type: 'edited', id, edit });
}

/** Records the files of an item that came by sync, when it is first opened. */
export async function recordSyncedFiles({ db }: Device, id: string): Promise<void> {
  await db.transaction(async (sql) => {
    const due = await sql.query(
      'UPDATE extractions SET files_due = 0 WHERE id = ? AND saved AND files_due RETURNING id',
      [id],
    );
    if (due.length) await recordFiles(sql, id, 'offline', { downloadFiles: true });
  });
}

/** Records the pictures that added pages bring to an item, if it is saved. */
export async function recordArticlePictures({ db }: Device, id: string, options: SaveOptions): Promise<void> {
  await db.transaction(async (sql) => {
    const saved = await sql.query('SELECT 1 FROM extractions WHERE id = ? AND saved', [id]);
    if (saved.length) await recordFiles(sql, id, 'article', options);
  });
}
