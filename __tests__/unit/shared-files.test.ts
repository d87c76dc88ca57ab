import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { restoreBackup } from '~/lib/backup/restore';
import { writeBackup } from '~/lib/backup/write-backup';
import { finishDelete, hideItems } from '~/lib/library/delete';
import { recoverStorage } from '~/lib/library/recover';
import { clearDownloadedFiles } from '~/lib/library/space';
import { startWork } from '~/lib/pending/run';
import { readExtraction } from '~/lib/storage/extractions';
import { FIRST_RUN_SETTINGS } from '~/types/settings';
import { openDevice } from '../support/device';
import { filesIn, pathsOf, rowsOf, saveItem } from '../support/library';
import { png, startSite } from '../support/site';

let site;
beforeAll(async () => (site = await startSite()));
afterAll(() => site.close());

async function save(device, paths) {
  const { id } = await saveItem(device, {
    finalUrl: site.at('/'),
    faviconUrl: null,
    sources: [],
    images: paths.map((path) => ({ src: site.at(path) })),
  });
  await startWork(device, id);
  return id;
}
const remove = (device, id) => hideItems(device, [id]).then(() => finishDelete(device, id));
const itemsOn = async (device) =>
  Promise.all(
    (await rowsOf(device, 'SELECT id FROM extractions ORDER BY rowid')).map(({ id }) => readExtraction(device, id)),
  );
const contentsOf = (device, { images }) =>
  Promise.all(images.map(async ({ localPath }) => Buffer.from(await device.platform.files.read(localPath))));

test('through saves, deletes beside them, clearing and kills, the device has each file in use once, and no other', async () => {
  const pictures = fc.subarray(['/a-9x9.png', '/b-8x8.png', '/c-7x7.png']);
  const step = fc.tuple(
    fc.constantFrom('save', 'save', 'save', 'delete', 'both', 'kill in a delete', 'clear'),
    pictures,
    fc.nat(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 9 }), async (steps) => {
      const device = openDevice();
      for (const [name, paths, choice] of steps) {
        const before = await itemsOn(device);
        const id = before[choice % before.length]?.id ?? '';
        await Promise.all([
          ['save', 'both'].includes(name) && save(device, paths),
          ['delete', 'both'].includes(name) && remove(device, id),
        ]);
        if (name === 'clear') await clearDownloadedFiles(device);
        if (name === 'kill in a delete')
          await rowsOf(device, 'DELETE FROM extractions WHERE id = ?', [id]).then(() => recoverStorage(device));
        const inUse = [...new Set((await itemsOn(device)).flatMap(pathsOf))].sort();
        expect(filesIn(device.folder)).toEqual(inUse);
        expect(new Set(inUse.map((path) => path.split('/').pop())).size).toBe(inUse.length);
      }
    }),
    { numRuns: 15 },
  );
});

test('a new version gets the picture as it is now, and a backup holds and restores each file once', async () => {
  const [device, other] = [openDevice(), openDevice()];
  const expected = [];
  for (const grey of [10, 20]) {
    site.routes['/today/a-9x9.png'] = { body: png(9, 9, grey) };
    await save(device, ['/a-9x9.png', '/today/a-9x9.png']);
    expected.push([png(9, 9), png(9, 9, grey)]);
  }
  const backup = await device.platform.files.read((await writeBackup(device, FIRST_RUN_SETTINGS)).path);
  expect(Object.keys(unzipSync(backup)).filter((name) => name.endsWith('.png'))).toHaveLength(3);
  await restoreBackup(other, { name: 'backup.zip', copyTo: (path) => other.platform.files.append(path, backup) });
  for (const each of [device, other]) {
    expect(await Promise.all((await itemsOn(each)).map((item) => contentsOf(each, item)))).toEqual(expected);
    expect(filesIn(each.folder).filter((path) => path.startsWith('items/'))).toHaveLength(3);
  }
});
