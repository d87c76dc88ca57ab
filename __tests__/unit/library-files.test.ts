import { statSync } from 'node:fs';
import { join } from 'node:path';
import { downloadAssets } from '~/lib/downloads/download-assets';
import { countFiles } from '~/lib/library/file-counts';
import { listVersions } from '~/lib/library/versions';
import { startWork, stopFiles } from '~/lib/pending/run';
import { saveToLibrary } from '~/lib/library/save';
import { clearDownloadedFiles, storageUsed } from '~/lib/library/space';
import { insertExtraction } from '~/lib/storage/extraction-rows';
import { readExtraction } from '~/lib/storage/extractions';
import { makeExtraction } from '../factories/extraction';
import { storeExtraction } from '../support/device';
import { filesIn, openItem, pageWithFiles, pathsOf, saveItem, titlesFound } from '../support/library';
import { beforeEachWithLibrary } from '../support/library-set-up';
import { png } from '../support/site';

let site, device;
beforeEachWithLibrary((fresh) => ({ site, device } = fresh));

const countsOf = async (id) => countFiles(await readExtraction(device, id));

async function requestsOnOpening(id) {
  site.requests.length = 0;
  await openItem(device, id);
  return site.requests.length;
}

test('saving stores the text at once, and the files follow, once', async () => {
  const { id, title } = await saveItem(device, pageWithFiles(site));
  expect(await titlesFound(device)).toEqual([title]);
  expect(await countsOf(id)).toMatchObject({ downloaded: 0, missing: 3 });

  expect(await requestsOnOpening(id)).toBe(4);
  expect(await countsOf(id)).toEqual({ downloaded: 3, missing: 0, failures: new Map() });
  expect(filesIn(device.folder)).toEqual(pathsOf(await readExtraction(device, id)));
  expect(await requestsOnOpening(id)).toBe(0);
});

test('saving twice changes nothing, and a result that is gone says so', async () => {
  const { id } = await saveItem(device, pageWithFiles(site));
  const saved = await readExtraction(device, id);
  await saveToLibrary(device, id, { downloadFiles: false });
  expect(await readExtraction(device, id)).toEqual(saved);
  expect(await requestsOnOpening(id)).toBe(4);
  await expect(saveToLibrary(device, 'gone', { downloadFiles: true })).rejects.toThrow('no longer on the device');
});

test('two saves at once, of one address, both land, and share their files', async () => {
  const results = [
    await storeExtraction(device, pageWithFiles(site)),
    await storeExtraction(device, pageWithFiles(site)),
  ];
  const saved = await Promise.all(
    results.map(async ({ id }) => {
      await saveToLibrary(device, id, { downloadFiles: true });
      await startWork(device, id);
      return readExtraction(device, id);
    }),
  );
  expect(await listVersions(device, site.at('/orchard'))).toHaveLength(2);
  expect(filesIn(device.folder)).toHaveLength(4);
  expect(saved.map(pathsOf)).toEqual(saved.map(() => filesIn(device.folder)));
});

test('a tracking pixel is neither fetched nor counted as missing', async () => {
  const images = [{ src: site.at('/pixel-1x1.png'), width: 1, height: 1 }];
  const { id } = await saveItem(device, { finalUrl: site.at(), images, sources: [] });
  expect(await requestsOnOpening(id)).toBe(0);
  expect(await countsOf(id)).toMatchObject({ downloaded: 0, missing: 0 });
});

test('a failure keeps its address and reason, and waits for the user to retry', async () => {
  const { id } = await saveItem(device, pageWithFiles(site, { images: [{ src: site.at('/late.png') }] }));
  await startWork(device, id);
  expect((await readExtraction(device, id)).images).toMatchObject([{ src: site.at('/late.png'), localPath: null }]);
  expect(await countsOf(id)).toEqual({
    downloaded: 1,
    missing: 1,
    failures: new Map([[expect.stringContaining('404'), 1]]),
  });
  expect(await requestsOnOpening(id)).toBe(0);

  site.routes['/late.png'] = { type: 'image/png', body: png(9, 9) };
  await downloadAssets(device, id, 'offline');
  expect(await countsOf(id)).toEqual({ downloaded: 2, missing: 0, failures: new Map() });
});

test('saving stops at its budget, and the user can fetch the rest', async () => {
  const images = Array.from({ length: 12 }, (_, index) => ({ src: site.at(`/${index}-50x50.png`) }));
  const { id } = await saveItem(device, { finalUrl: site.at(), images, sources: [] });
  await downloadAssets(device, id, 'offline', { budgetBytes: png(50, 50).length * 2.5 });
  expect(await countsOf(id)).toEqual({
    downloaded: 2,
    missing: 10,
    failures: new Map([[expect.stringContaining('Saving stops at'), 10]]),
  });
  expect(filesIn(device.folder)).toHaveLength(2);
  await downloadAssets(device, id, 'offline');
  expect(await countsOf(id)).toMatchObject({ downloaded: 12, missing: 0 });
});

test('an item that came by sync fetches its files when it is opened', async () => {
  const item = makeExtraction(pageWithFiles(site, { saved: true }));
  await device.db.transaction((sql) => insertExtraction(sql, item));
  expect(await requestsOnOpening(item.id)).toBe(4);
  expect((await readExtraction(device, item.id)).updatedAt).toBe(item.updatedAt);
});

test('no request is made for a result that is unsaved, was saved without files, or was stopped', async () => {
  const { id } = await storeExtraction(device, pageWithFiles(site));
  expect(await requestsOnOpening(id)).toBe(0);
  await saveToLibrary(device, id, { downloadFiles: false });
  await startWork(device, id);
  expect(site.requests.map(({ path }) => path)).toEqual(['/icon-16x16.png']);
  expect(await requestsOnOpening(id)).toBe(0);

  const stopped = await saveItem(device, pageWithFiles(site));
  await stopFiles(device, stopped.id);
  expect(await requestsOnOpening(stopped.id)).toBe(0);
});

test('clearing frees the storage used, keeps the items, and nothing comes back by itself', async () => {
  expect((await storageUsed(device)).fileBytes).toBe(0);
  const { id } = await saveItem(device, pageWithFiles(site));
  await startWork(device, id);
  const { updatedAt } = await readExtraction(device, id);
  const sizes = filesIn(device.folder).map((path) => statSync(join(device.folder, 'files', path)).size);
  expect((await storageUsed(device)).fileBytes).toBe(sizes.reduce((sum, size) => sum + size));

  const waiting = await saveItem(device, pageWithFiles(site));
  const neverOpened = makeExtraction(pageWithFiles(site, { saved: true }));
  await device.db.transaction((sql) => insertExtraction(sql, neverOpened));
  await clearDownloadedFiles(device);
  expect((await storageUsed(device)).fileBytes).toBe(0);
  const cleared = await readExtraction(device, id);
  expect(cleared).toMatchObject({ saved: true, updatedAt });
  expect(pathsOf(cleared)).toEqual([]);
  expect(countFiles(cleared).failures).toEqual(new Map([[expect.stringContaining('cleared'), 3]]));
  expect(await requestsOnOpening(id)).toBe(0);
  expect(await requestsOnOpening(waiting.id)).toBe(0);
  expect(await requestsOnOpening(neverOpened.id)).toBe(4);
});

test('clearing stops the downloads that are running', async () => {
  const asked = new Promise((resolve) => (site.routes['/site.css'] = () => void resolve()));
  const { id } = await saveItem(device, pageWithFiles(site));
  const stopped = startWork(device, id);
  await asked;
  await clearDownloadedFiles(device);
  await stopped;
  expect(filesIn(device.folder)).toEqual([]);
  expect(pathsOf(await readExtraction(device, id))).toEqual([]);
});
