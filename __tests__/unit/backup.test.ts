import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { finishRestore, hasUnfinishedRestore, restoreBackup } from '~/lib/backup/restore';
import { settingsToRestore } from '~/lib/backup/settings';
import { writeBackup } from '~/lib/backup/write-backup';
import { finishDelete, hideItems } from '~/lib/library/delete';
import { deleteHighlight, listHighlights, putHighlight } from '~/lib/library/highlights';
import { getReadingState, putReadingState } from '~/lib/library/reading-state';
import { recoverStorage } from '~/lib/library/recover';
import { clearDownloadedFiles, deleteAllData } from '~/lib/library/space';
import { setTags } from '~/lib/library/tags';
import { startWork } from '~/lib/pending/run';
import { editExtraction, readExtraction } from '~/lib/storage/extractions';
import { FIRST_RUN_SETTINGS } from '~/types/settings';
import { makeHighlight } from '../factories/highlight';
import { pickedFile } from '../factories/import-files';
import { openDevice, storeExtraction } from '../support/device';
import { filesIn, pageWithFiles, pathsOf, rowsOf, saveItem, STYLESHEET, titlesFound } from '../support/library';
import { startSite } from '../support/site';

const SETTINGS = { ...FIRST_RUN_SETTINGS, appearance: 'dark', timeoutSec: 45, lockEnabled: true, syncEnabled: true };
const NONE = { added: 0, updated: 0, unchanged: 0, unreadable: 0 };

let site;
beforeAll(async () => (site = await startSite(STYLESHEET)));
afterAll(() => site.close());

const backUp = async (device) => device.platform.files.read((await writeBackup(device, SETTINGS)).path);
const restore = (device, bytes, options) => restoreBackup(device, pickedFile(device, bytes), options);
const json = (value) => new Uint8Array(Buffer.from(JSON.stringify(value)));

async function makeLibrary() {
  const device = openDevice();
  const ids = [];
  for (const title of ['Pears', 'Quinces']) {
    const headers = [{ name: 'set-cookie', value: 'session=hunter2' }];
    const { id, images } = await saveItem(
      device,
      pageWithFiles(site, { title, finalUrl: site.at(`/${title}`), headers }),
    );
    await startWork(device, id);
    await editExtraction(device, id, { patch: { images: [{ id: images[0].id, width: 41 }] } });
    await setTags(device, id, ['fruit', title]);
    await putHighlight(device, makeHighlight(id, { note: `membrillo ${title}` }));
    await putReadingState(device, id, { progress: 0.5 });
    ids.push(id);
  }
  return { device, ids, backup: await backUp(device) };
}

/** All that a user can see of the library, and every file in the folder. */
async function contentsOf(device) {
  const items = [];
  for (const row of await rowsOf(device, 'SELECT id, file_count, files_due FROM extractions WHERE saved ORDER BY id')) {
    const item = await readExtraction(device, row.id);
    const files = pathsOf(item).map((path) => readFileSync(join(device.folder, 'files', path), 'base64'));
    items.push([row, item, files, await listHighlights(device, row.id), await getReadingState(device, row.id)]);
  }
  const paths = filesIn(device.folder).filter((path) => !path.startsWith('temp/backup/'));
  // A shared file lies in the folder of whichever item came first.
  const contents = JSON.parse(JSON.stringify({ items, paths }).replace(/items\/[\w-]+\//g, ''));
  return { ...contents, paths: contents.paths.sort() };
}

test('back up, delete all data, restore: all is the same with no request, and a second time changes nothing', async () => {
  const { device } = await makeLibrary();
  await storeExtraction(device, { title: 'Not saved' });
  const [backup, before] = [await backUp(device), await contentsOf(device)];
  await deleteAllData(device);
  const [fetch, onSettings] = [jest.spyOn(device.platform, 'fetch'), jest.fn()];

  expect(await restore(device, backup, { onSettings })).toEqual({ ...NONE, added: 2 });
  expect(await contentsOf(device)).toEqual(before);
  expect([before.paths.length, fetch.mock.calls, await titlesFound(device, 'membrillo quinces')]).toEqual([
    4,
    [],
    ['Quinces'],
  ]);
  expect(settingsToRestore(onSettings.mock.calls[0][0], FIRST_RUN_SETTINGS)).toEqual({
    appearance: 'dark',
    timeoutSec: 45,
  });
  expect(await rowsOf(device, 'SELECT 1 FROM records WHERE sent')).toEqual([]);

  const records = await rowsOf(device, 'UPDATE records SET sent = 1 RETURNING *');
  expect(await restore(device, backup)).toEqual({ ...NONE, unchanged: 2 });
  expect([await rowsOf(device, 'SELECT * FROM records'), await contentsOf(device)]).toEqual([records, before]);
});

test('newer work stays, while deleted items and cleared files come back', async () => {
  const {
    device,
    ids: [kept, deleted],
    backup,
  } = await makeLibrary();
  await setTags(device, kept, ['newer']);
  await deleteHighlight(device, (await listHighlights(device, kept))[0]);
  await editExtraction(device, kept, {
    patch: { images: [{ id: (await readExtraction(device, kept)).images[0].id, width: 42 }] },
  });
  await hideItems(device, [deleted]);
  await finishDelete(device, deleted);
  await clearDownloadedFiles(device);

  expect(await restore(device, backup)).toEqual({ ...NONE, added: 1, updated: 1 });
  const item = await readExtraction(device, kept);
  expect([item.tags, item.images[0].width, await listHighlights(device, kept), pathsOf(item).length]).toEqual([
    ['newer'],
    42,
    [],
    4,
  ]);
  expect(await listHighlights(device, deleted)).toHaveLength(1);
  expect(await restore(device, backup)).toEqual({ ...NONE, unchanged: 2 });

  await hideItems(device, [kept]);
  expect(await restore(device, backup)).toEqual({ ...NONE, added: 1, unchanged: 1 });
  await finishDelete(device, kept);
  expect((await titlesFound(device)).sort()).toEqual(['Pears', 'Quinces']);
});

test('a setting that was changed here stays, and no file changes the lock or sync', () => {
  expect(settingsToRestore(SETTINGS, { ...FIRST_RUN_SETTINGS, timeoutSec: 20 })).toEqual({ appearance: 'dark' });
  expect(settingsToRestore({ lockEnabled: false, accent: 'red' }, SETTINGS)).toEqual({});
});

describe('one backup', () => {
  let source, backup, entries, contents;
  beforeAll(async () => {
    ({ device: source, backup } = await makeLibrary());
    [entries, contents] = [unzipSync(backup), await contentsOf(source)];
  });
  const without = (pattern) =>
    zipSync(Object.fromEntries(Object.entries(entries).filter(([name]) => !name.includes(pattern))));
  const itemName = () => Object.keys(entries).findLast((name) => name.endsWith('item.json'));
  const withItem = (fields) =>
    zipSync({ ...entries, [itemName()]: json({ ...JSON.parse(Buffer.from(entries[itemName()])), ...fields }) });

  test('holds no cookie value, and nothing of the lock or sync', () => {
    const text = Object.entries(entries)
      .map(([name, bytes]) => (name.endsWith('.gz') ? gunzipSync(bytes) : Buffer.from(bytes)))
      .join();
    expect(text).toContain('set-cookie');
    expect(text).not.toMatch(/hunter2|lockEnabled|syncEnabled/);
  });

  test('restores after another program has packed it again, inside a folder', async () => {
    const device = openDevice();
    await restore(
      device,
      zipSync({
        Backup: Object.fromEntries(
          Object.entries(entries)
            .map(([name, bytes]) => [name.normalize('NFD'), bytes])
            .sort(),
        ),
      }),
    );
    expect(await contentsOf(device)).toEqual(contents);
  });

  test.each([
    ['cut short', 'damaged or incomplete', () => backup.subarray(0, -30)],
    ['without a file', 'damaged or incomplete', () => without('.css')],
    ['without an item', 'damaged or incomplete', () => without(itemName().split('/')[1])],
    [
      'from a newer app',
      'newer version',
      () => zipSync({ ...entries, 'manifest.json': json({ format: 'page-extractor-backup', version: 2 }) }),
    ],
    [
      'with an entry that leaves its folder',
      'would leave its folder',
      () => zipSync({ ...entries, 'items/../../x': json(1) }),
    ],
    ['naming a file outside its folder', 'damaged or incomplete', () => withItem({ favicon: '../../x' })],
    ['without a manifest', 'not a Page Extractor backup', () => without('manifest')],
    ['that is empty', 'not a Page Extractor backup', () => ''],
  ])('%s is refused, and nothing changes', async (_, message, make) => {
    const device = openDevice();
    await expect(restore(device, make())).rejects.toThrow(message);
    expect(await contentsOf(device)).toEqual({ items: [], paths: [] });
  });

  test('with any one byte changed restores whole or not at all', async () => {
    const device = openDevice();
    const property = fc.asyncProperty(fc.noBias(fc.nat(backup.length - 1)), async (place) => {
      const damaged = backup.map((byte, index) => (index === place ? byte ^ 0x55 : byte));
      const error = await restore(device, damaged).then(
        () => null,
        (error) => error,
      );
      expect(await contentsOf(device)).toEqual(error ? { items: [], paths: [] } : contents);
      if (error) expect(error.message).toMatch(/^This /);
      else await deleteAllData(device);
    });
    await fc.assert(property, { numRuns: 40 });
  });

  test.each([2, 3, 5])('goes on after a kill at write %i', async (fatal) => {
    let onKill,
      writes = 0;
    const killed = new Promise((resolve) => (onKill = resolve));
    const adapt = ({ files }) => ({
      files: {
        ...files,
        move: (...paths) => files.move(...paths).then(() => ++writes === fatal && new Promise(() => onKill())),
      },
    });
    const first = openDevice({ adapt });
    void restore(first, backup);
    await killed;
    first.kill();

    const device = openDevice({ folder: first.folder });
    await recoverStorage(device);
    expect(await hasUnfinishedRestore(device)).toBe(true);
    await finishRestore(device);
    expect([await contentsOf(device), await hasUnfinishedRestore(device)]).toEqual([contents, false]);
  });

  test('a full disk or Cancel leaves no stray file, and the next restore completes it', async () => {
    const device = openDevice();
    const { append } = device.platform.files;
    let room = 4;
    device.platform.files.append = (...piece) => (room-- > 0 ? append(...piece) : Promise.reject(new Error('ENOSPC')));
    await expect(restore(device, backup)).rejects.toThrow('out of storage');
    await expect(writeBackup(device, SETTINGS)).rejects.toThrow('out of storage');
    expect(filesIn(device.folder)).toEqual([]);

    room = Infinity;
    const controller = new AbortController();
    const onProgress = (stage, done) => stage === 'Restoring' && done === 1 && controller.abort();
    await expect(restore(device, backup, { signal: controller.signal, onProgress })).rejects.toThrow('Cancelled');
    expect(await titlesFound(device)).toEqual(['Pears']);
    await restore(device, backup);
    expect(await contentsOf(device)).toEqual(contents);
  });
});
