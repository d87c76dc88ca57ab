import { strFromU8, unzipSync } from 'fflate';
import { listResultIds, readBatch } from '~/lib/batch/queue';
import { createBatchRunner } from '~/lib/batch/runner';
import { enqueueSite } from '~/lib/batch/sites';
import { exportPages } from '~/lib/bulk-export/export-pages';
import { extractPage } from '~/lib/extraction/extract-page';
import { openSite } from '~/lib/site/open-site';
import { FORBIDDEN, startTangledSite, TANGLED_TITLES } from '../factories/tangled-site';
import { openDevice } from '../support/device';
import { filesIn, rowsOf, titlesFound } from '../support/library';
import { eventually } from '../support/until';

test('a site in the batch is saved page by page, with each shared file fetched once, and exports with its links', async () => {
  const [site, device] = [await startTangledSite(), openDevice()];
  const options = { maxPages: 100, timeoutSec: 60, tags: [] };
  await enqueueSite(device, await openSite(device.platform, site.at('/guide'), options), options);
  await new Promise((resolve) => {
    void createBatchRunner(device, {
      extract: (url, more) => extractPage(device.platform, url, { ...options, ...more }),
      settings: () => ({ autoSave: false, downloadFiles: true }),
      onProgress: ({ status }) => status === 'idle' && resolve(),
    }).start();
  });
  await eventually(async () => expect(await rowsOf(device, 'SELECT * FROM pending_work')).toEqual([]));
  await site.close();

  expect((await titlesFound(device)).sort()).toEqual(TANGLED_TITLES);
  const { jobs, crawls } = await readBatch(device);
  expect([jobs.length, crawls[0].counts]).toMatchObject([7, { done: 6, failed: 1, waiting: 0, taken: 0 }]);
  expect(site.requests.map(({ path }) => path).filter((path) => FORBIDDEN.test(path))).toEqual([]);
  const ownRequests = site.requests.filter(({ headers }) => !headers['sec-fetch-dest']).map(({ path }) => path);
  expect(ownRequests.filter((path) => /\.(css|png|ico)$/.test(path)).sort()).toEqual([
    '/favicon.ico',
    '/rows-320x200.png',
    '/site.css',
  ]);
  expect(
    filesIn(device.folder)
      .map((path) => path.split('/').pop())
      .sort(),
  ).toEqual(['rows-320x200.png', 'site.css']);

  const { path, missingPictures } = await exportPages(device, await listResultIds(device), {
    format: 'md',
    name: 'Guide',
  });
  const grafting = strFromU8(unzipSync(await device.platform.files.read(path))['Grafting.md']);
  expect([missingPictures, grafting]).toEqual([
    0,
    expect.stringContaining('[this chapter](Pruning.md) and [this chapter](Grafting.md)'),
  ]);
});
