import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import fc from 'fast-check';
import { Deflate, unzipSync } from 'fflate';
import { folderFiles } from '~/desktop/services/files';
import { downloadAssets } from '~/lib/downloads/download-assets';
import { buildZip, writeZip } from '~/lib/export/zip';
import { archiveImages } from '~/lib/images/archive';
import { fileOfBytes } from '~/lib/import/picked-file';
import { readExtraction } from '~/lib/storage/extractions';
import { openZip } from '~/lib/zip/read';
import { openDevice, storeExtraction } from '../support/device';
import { filesUnder } from '../support/files-under';
import { png, startSite } from '../support/site';
import { tempFolder } from '../support/temp-folder';

const PIECE = 256 * 1024;

async function unzip(files, path) {
  const entries = Object.entries(unzipSync(await files.read(path)));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes)]));
}

describe('writeZip', () => {
  let root, files;
  beforeEach(() => (files = folderFiles((root = tempFolder()))));

  test('text and files of any size come out as they went in', async () => {
    const size = fc.oneof(fc.constantFrom(0, 1, 65_535, PIECE - 1, PIECE, 2 * PIECE), fc.nat(3 * PIECE));
    const roundTrip = async (length, text) => {
      const bytes = randomBytes(length);
      await files.remove('in');
      await files.append('in', bytes);
      await writeZip(files, 'out.zip', [
        { name: '港/地図.png', path: 'in' },
        { name: 'note.md', text },
      ]);
      const found = await unzip(files, 'out.zip');
      expect(Object.keys(found)).toEqual(['港/地図.png', 'note.md']);
      expect([found['港/地図.png'].equals(bytes), found['note.md'].toString()]).toEqual([true, text]);
    };
    await fc.assert(fc.asyncProperty(size, fc.string({ unit: 'grapheme' }), roundTrip), { numRuns: 40 });
  });

  test('a large file is read and written in small pieces', async () => {
    await files.append('in', randomBytes(20 * PIECE));
    const append = jest.spyOn(files, 'append');
    await writeZip(files, 'out.zip', [{ name: 'a', path: 'in' }]);
    expect(Math.max(...append.mock.calls.map(([, bytes]) => bytes.length))).toBeLessThan(3 * PIECE);
  });

  test('a long text is deflated in small pieces, with no character cut in two', async () => {
    const push = jest.spyOn(Deflate.prototype, 'push');
    const text = Array.from({ length: 30_000 }, (_, index) => `${index}🌊🌊港`).join('');
    await writeZip(files, 'out.zip', [{ name: 'a.md', text }]);
    expect(Math.max(...push.mock.calls.map(([bytes]) => bytes.length))).toBeLessThan(25_000);
    expect((await unzip(files, 'out.zip'))['a.md'].toString() === text).toBe(true);
  });

  test('more files than the plain format can count are read by another library, and by us', async () => {
    const count = 2 ** 16 + 1;
    await buildZip(files, 'out.zip', async (add) => {
      for (let index = 0; index < count; index++) await add({ name: String(index), pieces: [] });
    });
    const bytes = await files.read('out.zip');
    const [theirs, ours] = [[], []];
    unzipSync(bytes, { filter: ({ name }) => !theirs.push(name) });
    await (await openZip(fileOfBytes(bytes))).forEach(({ name }) => void ours.push(name));
    expect([theirs.length, theirs.at(-1), ours.join() === theirs.join()]).toEqual([count, '65536', true]);
  });

  test('a failure or Cancel leaves no archive', async () => {
    await files.append('in', randomBytes(2 * PIECE));
    const entries = ['in', 'missing'].map((path) => ({ name: path, path }));
    await expect(writeZip(files, 'out.zip', entries)).rejects.toThrow('ENOENT');
    expect(filesUnder(root)).toEqual(['in']);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(writeZip(files, 'out.zip', entries.slice(0, 1), options)).rejects.toThrow('Cancelled.');
    expect(filesUnder(root)).toEqual(['in']);
  });
});

describe('archiveImages', () => {
  let site;
  beforeAll(async () => (site = await startSite()));
  afterAll(() => site.close());

  test('it packs local and remote pictures, names the missing, and leaves the library alone', async () => {
    const device = openDevice();
    const images = ['/a/pear-9x9.png', '/b/pear-9x9.png', '/gone.png'].map((path) => ({ src: site.at(path) }));
    const stored = await storeExtraction(device, { finalUrl: site.at('/'), title: 'Pears: 1/2', images });
    await downloadAssets(device, stored.id, { images: [stored.images[1].id] });
    const page = await readExtraction(device, stored.id);

    const { path, leftOut } = await archiveImages(device, page, page.images);
    expect([path.split('/').pop(), leftOut]).toEqual(['Pears 1 2 images.zip', 1]);
    expect(await unzip(device.platform.files, path)).toEqual({
      'pear-9x9.png': png(9, 9),
      'pear-9x9-2.png': png(9, 9),
      'not downloaded.txt': Buffer.from(`${site.at('/gone.png')}\nThe server answered with status 404.\n`),
    });
    expect(await readExtraction(device, page.id)).toEqual(page);
    expect(filesUnder(join(device.folder, 'files'))).toEqual([page.images[1].localPath, path]);
    await expect(archiveImages(device, page, page.images.slice(2))).rejects.toThrow(/^No image .* 404/);
  });
});
