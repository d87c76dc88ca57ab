import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listLibrary } from '~/lib/library/list';
import { recordSyncedFiles, saveToLibrary } from '~/lib/library/save';
import { startWork } from '~/lib/pending/run';
import { storeExtraction } from './device';
import { filesUnder } from './files-under';

export const rowsOf = (device, statement, parameters = []) => device.db.read((sql) => sql.query(statement, parameters));

/** Stores a made-up extraction and saves it, with its files due. Unless it is given an address, each title is a page of its own. */
export async function saveItem(device, overrides = {}) {
  const { title } = overrides;
  const address = title && {
    finalUrl: `https://journal.example/${createHash('md5').update(title).digest().readUInt32BE()}`,
  };
  const extraction = await storeExtraction(device, { ...address, ...overrides });
  await saveToLibrary(device, extraction.id, { downloadFiles: true });
  return extraction;
}

/** Fetches what the app does when an item is opened. */
export async function openItem(device, id) {
  await recordSyncedFiles(device, id);
  await startWork(device, id);
}

export async function titlesFound(device, search = '', view = {}) {
  const { items } = await listLibrary(device, { search, sort: 'newest', domain: null, ...view });
  return items.map(({ title }) => title);
}

/** The paths of all the files in a data folder's files folder, but for the reserve. */
export const filesIn = (dataFolder) =>
  filesUnder(join(dataFolder, 'files')).filter((path) => !path.startsWith('reserve/'));

/** The paths that an extraction's rows point to. */
export function pathsOf({ faviconPath, images, sources }) {
  return [faviconPath, ...[...images, ...sources].map(({ localPath }) => localPath)].filter(Boolean).sort();
}

/** Whether the text is anywhere in the bytes of the database or its log. */
export function databaseHolds(dataFolder, text) {
  const paths = ['library.db', 'library.db-wal'].map((name) => join(dataFolder, name));
  return paths.filter(existsSync).some((path) => readFileSync(path).includes(text));
}

export const STYLESHEET = { '/site.css': { type: 'text/css', body: 'body { margin: 0 }' } };

/** Overrides for a page with a favicon, two pictures and a stylesheet, on a site that has `STYLESHEET`. */
export function pageWithFiles(site, overrides = {}) {
  return {
    finalUrl: site.at('/orchard'),
    faviconUrl: site.at('/icon-16x16.png'),
    images: [{ src: site.at('/pear-40x30.png') }, { src: site.at('/pêche-60x40.png') }],
    sources: [{ url: site.at('/site.css') }, { url: null, content: 'p { color: green }' }],
    ...overrides,
  };
}
