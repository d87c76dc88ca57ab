import { createDevice } from '~/lib/device';
import { finishDelete, hideItems } from '~/lib/library/delete';
import { recoverStorage } from '~/lib/library/recover';
import { saveToLibrary } from '~/lib/library/save';
import { deleteAllData } from '~/lib/library/space';
import { readExtraction } from '~/lib/storage/extractions';
import { insertRecent } from '~/lib/storage/recent';
import { files } from '~/platform/files';
import { sql } from '~/platform/sql';
import { listLibrary } from '~/lib/library/list';
import { makeExtraction } from '../factories/extraction';
import { openedDatabases } from '../support/native-sqlite';

const device = createDevice({ sql, files });
const find = (search) => listLibrary(device, { search, sort: 'newest', domain: null });

async function save(overrides) {
  const extraction = makeExtraction(overrides);
  await device.db.transaction((connection) => insertRecent(connection, extraction));
  await saveToLibrary(device, extraction.id, { downloadFiles: false });
  return extraction;
}

afterEach(() => deleteAllData(device));

test('an item is saved, read, found and deleted through expo-sqlite', async () => {
  const item = await save({ title: '東京の猫', links: [{ text: 'One' }, { text: 'Two' }, { text: 'Three' }] });
  expect(await readExtraction(device, item.id)).toEqual({ ...item, saved: true, updatedAt: expect.any(String) });
  expect(await find('猫 ORCHARD')).toMatchObject({ total: 1, items: [{ id: item.id }] });

  await files.append(`items/${item.id}/a.png`, Uint8Array.of(1));
  await hideItems(device, [item.id]);
  await finishDelete(device, item.id);
  await recoverStorage(device);
  expect(await find('猫')).toEqual({ total: 0, items: [] });
  expect(await files.list('items')).toEqual([]);
});

test('text after a NUL is kept, and found', async () => {
  const { id } = await save({ articleText: 'before \0after' });
  expect((await readExtraction(device, id)).articleText).toBe('before \0after');
  expect((await find('before\0after')).total).toBe(1);
});

test('there is one connection, which leaves the search index its statements and finalizes its own', async () => {
  await Promise.all([save(), save(), expect(sql.query('SELECT json(?)', ['{'])).rejects.toBeDefined()]);
  expect(openedDatabases).toMatchObject([
    { path: '/data/SQLite/library.db', options: { finalizeUnusedStatementsBeforeClosing: false } },
  ]);
  expect(openedDatabases[0].unfinalized.size).toBe(0);
});
