import { folderFiles } from '~/desktop/services/files';
import { filesUnder } from '../support/files-under';
import { tempFolder } from '../support/temp-folder';

test('a folder can be removed while files arrive in it, as when an item is deleted during its downloads', async () => {
  const root = tempFolder();
  const files = folderFiles(root);
  async function repeat(work) {
    for (let round = 0; round < 40; round++) await work(round);
  }

  await Promise.all([
    repeat(() => files.remove('item')),
    repeat((round) => files.append(`item/${round}.part`, Uint8Array.of(1))),
    repeat(async (round) => {
      await files.append('a.part', Uint8Array.of(1));
      await files.move('a.part', `item/${round}.png`);
    }),
  ]);
  await files.remove('item');
  expect(filesUnder(root)).toEqual([]);
});
