// Runs on the in-memory file system that expo-file-system ships for tests.
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { files } from '~/platform/files';
import { printToPdf } from '~/platform/print';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('the printed file is moved out of the cache, under the name that it is shared by', async () => {
  const printed = new File(Paths.cache, 'a1b2.pdf');
  printed.create();
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });

  await printToPdf('<p>a</p>', 'temp/one/梨 の記録.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>a</p>' }));
  expect(Buffer.from(await files.read('temp/one/梨 の記録.pdf')).toString()).toBe('%PDF');
  expect(printed.exists).toBe(false);
});
