import { cpSync } from 'node:fs';
import pLimit from 'p-limit';
import { downloadAssets } from '~/lib/downloads/download-assets';
import { finishDelete, hideItems } from '~/lib/library/delete';
import { countFiles } from '~/lib/library/file-counts';
import { startWork } from '~/lib/pending/run';
import { recoverStorage } from '~/lib/library/recover';
import { saveToLibrary } from '~/lib/library/save';
import { clearDownloadedFiles, deleteAllData } from '~/lib/library/space';
import { readExtraction } from '~/lib/storage/extractions';
import { fillReserve } from '~/lib/storage/reserve';
import { PARTS } from '~/types/extraction';
import { openDevice, storeExtraction } from '../support/device';
import {
  databaseHolds,
  filesIn,
  pageWithFiles,
  pathsOf,
  rowsOf,
  saveItem,
  STYLESHEET,
  titlesFound,
} from '../support/library';
import { saveWithFiles } from '../support/library-set-up';
import { startSite } from '../support/site';
import { tempFolder } from '../support/temp-folder';

let site;
beforeAll(async () => (site = await startSite(STYLESHEET)));
afterAll(() => site.close());

/**
 * Runs `act`, and copies the data folder after each call to SQLite or the file system. A copy is what a kill at that
 * moment would leave, with its log not yet merged and its transaction open.
 */
async function killedAtEachStep(folder, act) {
  const copies = [];
  const inTurn = pLimit(1);
  const copying = (service, names) => {
    const wrap =
      (name) =>
      (...call) =>
        inTurn(async () => {
          const result = await service[name](...call);
          copies.push(tempFolder());
          cpSync(folder, copies.at(-1), { recursive: true, filter: (path) => !path.endsWith('-shm') });
          return result;
        });
    return { ...service, ...Object.fromEntries(names.map((name) => [name, wrap(name)])) };
  };
  const adapt = ({ sql, files }) => ({
    sql: copying(sql, ['exec', 'query']),
    files: copying(files, ['append', 'move', 'remove']),
  });
  await act(openDevice({ folder, adapt }));
  return copies;
}

/** Starts the app on each copy, checks what must always hold, and returns the outcomes that `judge` names, in order. */
async function outcomesOf(copies, judge) {
  const outcomes = new Set();
  for (const folder of copies) {
    const device = openDevice({ folder });
    await recoverStorage(device);
    const ids = await rowsOf(device, 'SELECT id FROM extractions');
    const items = await Promise.all(ids.map(({ id }) => readExtraction(device, id)));
    for (const item of items) expect(PARTS.map((part) => item[part].length)).toEqual([2, 1, 1, 2, 1, 0]);
    expect(items.filter(({ deleted }) => deleted)).toEqual([]);
    expect(filesIn(folder)).toEqual(items.flatMap(pathsOf).sort());
    expect(await titlesFound(device, 'orchard')).toHaveLength(items.filter(({ saved }) => saved).length);
    expect(await rowsOf(device, 'PRAGMA foreign_key_check')).toEqual([]);
    expect(await rowsOf(device, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    outcomes.add(await judge(device, items));
    device.kill();
  }
  return [...outcomes];
}

async function libraryWithOneItem() {
  const device = openDevice();
  return { device, item: await saveWithFiles(device, site, { articleText: 'Xylography' }) };
}

const stateOf = ({ folder }, items) =>
  items.length
    ? `${filesIn(folder).length} files`
    : `absent, text ${databaseHolds(folder, 'ylography') ? 'left' : 'gone'}`;

describe('killed at any point of', () => {
  test('a save, the item is absent, unsaved or whole, and gets the rest of its files when opened', async () => {
    const copies = await killedAtEachStep(tempFolder(), async (device) => {
      const { id } = await saveItem(device, pageWithFiles(site));
      await startWork(device, id);
    });
    const outcomes = await outcomesOf(copies, async (device, [item]) => {
      if (!item?.saved) return item ? 'unsaved' : 'absent';
      await startWork(device, item.id);
      return `${filesIn(device.folder).length} files`;
    });
    expect(outcomes).toEqual(['absent', 'unsaved', '4 files']);
  });

  test('a download into an item that has files, no orphan stays among them', async () => {
    const device = openDevice();
    const { id } = await saveItem(device, pageWithFiles(site));
    await downloadAssets(device, id, { favicon: true });
    await recoverStorage(device);
    device.kill();
    const copies = await killedAtEachStep(device.folder, (next) => startWork(next, id));
    expect(await outcomesOf(copies, stateOf)).toEqual(expect.arrayContaining(['1 files', '4 files']));
  });

  test('a delete, the item is whole or gone, and gone only with a tombstone', async () => {
    const { device, item } = await libraryWithOneItem();
    device.kill();
    const copies = await killedAtEachStep(device.folder, async (next) => {
      await hideItems(next, [item.id]);
      await finishDelete(next, item.id);
    });
    const outcomes = await outcomesOf(copies, async (next, items) => {
      expect(await rowsOf(next, 'SELECT id FROM records WHERE deleted')).toEqual(items.length ? [] : [{ id: item.id }]);
      return stateOf(next, items);
    });
    expect(outcomes).toEqual(['4 files', 'absent, text gone']);
  });

  test.each([
    ['clearing the files', clearDownloadedFiles, '0 files'],
    ['deleting all data', deleteAllData, 'absent, text gone'],
  ])('%s, all of it has happened or none', async (_name, act, after) => {
    const { device } = await libraryWithOneItem();
    device.kill();
    expect(await outcomesOf(await killedAtEachStep(device.folder, act), stateOf)).toEqual(['4 files', after]);
  });

  test('the recovery itself, the next one finishes it', async () => {
    const { device, item } = await libraryWithOneItem();
    await hideItems(device, [item.id]);
    device.kill();
    const copies = await killedAtEachStep(device.folder, recoverStorage);
    expect(await outcomesOf(copies, stateOf)).toEqual(['absent, text gone']);
  });
});

describe('a full disk', () => {
  const FULL = 'This device is out of storage. Free some space and try again.';

  test('refuses a save with a clear error, harms nothing, and the save works once there is room', async () => {
    const { device, item } = await libraryWithOneItem();
    const articleText = Array.from({ length: 20_000 }, (_, index) => `word${index}`).join(' ');
    const result = await storeExtraction(device, { title: 'Long', articleText });
    await rowsOf(device, 'PRAGMA max_page_count = 1');

    await expect(saveToLibrary(device, result.id, { downloadFiles: true })).rejects.toThrow(FULL);
    await expect(storeExtraction(device, { articleText })).rejects.toThrow(FULL);
    expect(await readExtraction(device, result.id)).toEqual(result);
    expect(await readExtraction(device, item.id)).toEqual(item);
    expect(await titlesFound(device)).toEqual([item.title]);
    expect(filesIn(device.folder)).toEqual(pathsOf(item));

    await rowsOf(device, 'PRAGMA max_page_count = 100000');
    await saveToLibrary(device, result.id, { downloadFiles: false });
    expect(await titlesFound(device, 'word19999')).toEqual(['Long']);
  });

  test('lets files be cleared and an item be deleted, in the room of the reserve', async () => {
    const { device: before, item } = await libraryWithOneItem();
    before.kill();
    const adapt = ({ sql, files }) => ({
      sql: {
        ...sql,
        async exec(script) {
          if (script === 'COMMIT' && (await files.size('reserve'))) throw new Error('database or disk is full');
          return sql.exec(script);
        },
      },
    });
    const device = openDevice({ folder: before.folder, adapt });
    await fillReserve(device.platform.files);
    await expect(storeExtraction(device)).rejects.toThrow(FULL);

    await clearDownloadedFiles(device);
    expect([filesIn(device.folder), await device.platform.files.list('reserve')]).toEqual([[], ['zeros']]);
    await hideItems(device, [item.id]);
    await finishDelete(device, item.id);
    expect(await readExtraction(device, item.id)).toBeNull();
  });

  test('during the downloads keeps the text, says why, and leaves no part of a file', async () => {
    const adapt = ({ files }) => ({
      files: {
        ...files,
        async append(path, bytes) {
          await files.append(path, bytes.slice(0, 5));
          throw new Error('ENOSPC: no space left on device, write');
        },
      },
    });
    const device = openDevice({ adapt });
    const { id, title } = await saveItem(device, pageWithFiles(site));
    await startWork(device, id);
    expect(countFiles(await readExtraction(device, id))).toEqual({
      downloaded: 0,
      missing: 3,
      failures: new Map([[FULL, 3]]),
    });
    expect(await titlesFound(device)).toEqual([title]);
    expect(filesIn(device.folder)).toEqual([]);
  });
});
