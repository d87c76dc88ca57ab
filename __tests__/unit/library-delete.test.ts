import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { finishDelete, hideItems, restoreItems } from '~/lib/library/delete';
import { listFacets } from '~/lib/library/list';
import { startWork } from '~/lib/pending/run';
import { deleteAllData, storageUsed } from '~/lib/library/space';
import { readExtraction } from '~/lib/storage/extractions';
import { listRecent } from '~/lib/storage/recent';
import { openDevice } from '../support/device';
import { databaseHolds, filesIn, pageWithFiles, pathsOf, rowsOf, saveItem, titlesFound } from '../support/library';
import { beforeEachWithLibrary, saveWithFiles } from '../support/library-set-up';

// In capitals, so that the folded form can only come from the index, which may share the first letter between words.
const SECRET = { title: 'QUOKKAWORD', articleText: 'XYLOGRAPHY' };
const TRACES = ['QUOKKAWORD', 'uokkaword', 'XYLOGRAPHY', 'ylography'];
const tracesIn = ({ folder }) => TRACES.filter((text) => databaseHolds(folder, text));

let site, device;
beforeEachWithLibrary((fresh) => ({ site, device } = fresh));

test('a hidden item leaves every list, and Undo brings it back whole', async () => {
  const item = await saveWithFiles(device, site);
  await hideItems(device, [item.id]);
  expect([await titlesFound(device), (await listFacets(device)).domains, await listRecent(device)]).toEqual([
    [],
    [],
    [],
  ]);

  await restoreItems(device, [item.id]);
  await finishDelete(device, item.id);
  expect(await readExtraction(device, item.id)).toEqual(item);
  expect(await titlesFound(device, 'orchard')).toEqual([item.title]);
  expect(filesIn(device.folder)).toEqual(pathsOf(item));
  expect(await rowsOf(device, 'SELECT id FROM records WHERE deleted')).toEqual([]);
});

test('a final delete removes rows, files and every copy of the text, and leaves a later tombstone', async () => {
  const { id } = await saveWithFiles(device, site, SECRET);
  // Enough others that the index has merged its segments.
  for (let count = 0; count < 40; count++) await saveItem(device);
  const kept = await saveWithFiles(device, site);
  expect(tracesIn(device)).toEqual(TRACES);

  await hideItems(device, [id]);
  const hidden = await readExtraction(device, id);
  await finishDelete(device, id);

  for (const table of ['captures', 'library', 'downloads']) {
    expect(await rowsOf(device, `SELECT 1 FROM ${table} WHERE extraction_id = ?`, [id])).toEqual([]);
  }
  expect(filesIn(device.folder)).toEqual(pathsOf(kept));
  expect(tracesIn(device)).toEqual([]);
  const left = 'SELECT kind, deleted, updated_at > ? AS isLater FROM records WHERE item_id = ?';
  expect(await rowsOf(device, left, [hidden.updatedAt, id])).toEqual([{ kind: 'item', deleted: 1, isLater: 1 }]);
  await expect(restoreItems(device, [id])).rejects.toThrow('deleted for good');
});

test('a deleted item’s space goes back to the device', async () => {
  await saveItem(device);
  const { id } = await saveItem(device, { html: randomBytes(3e6).toString('hex') });
  expect((await storageUsed(device)).libraryBytes).toBeGreaterThan(3e6);
  await hideItems(device, [id]);
  await finishDelete(device, id);
  const { size } = statSync(join(device.folder, 'library.db'));
  expect(size).toBeLessThan(3e5);
  expect(await storageUsed(device)).toEqual({ savedPages: 1, libraryBytes: size, fileBytes: 0 });
});

test('a delete during the downloads stops them and leaves no file', async () => {
  const asked = new Promise((resolve) => (site.routes['/site.css'] = () => void resolve()));
  const { id } = await saveItem(device, pageWithFiles(site));
  const stopped = startWork(device, id);
  await asked;
  await hideItems(device, [id]);
  await finishDelete(device, id);
  await stopped;
  expect(filesIn(device.folder)).toEqual([]);
});

test('deleting all data leaves a fresh install that works', async () => {
  const contentsOf = async (one) => {
    const tables = await rowsOf(
      one,
      "SELECT name FROM pragma_table_list WHERE type != 'shadow' AND name NOT LIKE 'sqlite%' ORDER BY 1",
    );
    return Promise.all(tables.map(async ({ name }) => [name, await rowsOf(one, `SELECT * FROM ${name}`)]));
  };
  const deleted = await saveItem(device);
  await hideItems(device, [deleted.id]);
  await finishDelete(device, deleted.id);
  const { id } = await saveWithFiles(device, site, { ...SECRET, html: 'x'.repeat(2e6) });
  await rowsOf(
    device,
    `INSERT INTO batch_jobs (id, url, state, extraction_id, created_at, position) VALUES ('j', 'u', 'done', ?, '', 0)`,
    [id],
  );
  const stopDetails = jest.fn();
  device.live.set(id, { stopDetails });
  const changes = [];
  device.onChange((change) => changes.push(change));

  await deleteAllData(device);
  expect(await contentsOf(device)).toEqual(await contentsOf(openDevice()));
  expect([filesIn(device.folder), tracesIn(device), [...device.live]]).toEqual([[], [], []]);
  expect(statSync(join(device.folder, 'library.db')).size).toBeLessThan(5e5);
  expect(stopDetails).toHaveBeenCalled();
  expect(changes).toEqual([{ type: 'all' }]);

  const next = await saveItem(device, SECRET);
  expect(await titlesFound(device, 'xylography')).toEqual([SECRET.title]);
  await hideItems(device, [next.id]);
  await finishDelete(device, next.id);
  expect(tracesIn(device)).toEqual([]);
});
