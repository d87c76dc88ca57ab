// Runs on the in-memory file system that expo-file-system ships for tests.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { findPages } from '~/lib/import/find-pages';
import { withCopy } from '~/lib/import/picked-file';
import { files } from '~/platform/files';
import { pickFile } from '~/platform/pick-file';
import { IMPORT_FILES, PEACH, TIDES } from '../factories/import-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test.each([
  ['the copy that iOS hands over is used up', 'tmp/app-Inbox', false],
  ['the user’s own document stays', 'Download', true],
])('a picked file is read, and %s', async (_, folder, stays) => {
  const original = new File(Paths.cache, folder, 'export.html');
  original.create({ intermediates: true });
  original.write(Uint8Array.from(Buffer.from(`\ufeff${IMPORT_FILES['chrome.html']}`, 'utf16le')));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'export.html', uri: original.uri }] });

  const { pages } = await withCopy({ files, randomId: () => 'one' }, await pickFile(), (file) => findPages(file));
  expect(pages).toMatchObject([TIDES, PEACH]);
  expect([original.exists, await files.list('temp')]).toEqual([stays, []]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('closing the picker picks nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBe(null);
});
