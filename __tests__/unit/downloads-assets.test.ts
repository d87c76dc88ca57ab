import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { downloadAssets } from '~/lib/downloads/download-assets';
import { cancelDownloads, CONCURRENT_DOWNLOADS, onDownloadProgress } from '~/lib/downloads/jobs';
import { fetchPreview, findPreview, PREVIEW_CACHE_BYTES } from '~/lib/downloads/previews';
import { finishDelete, hideItems } from '~/lib/library/delete';
import { readSource } from '~/lib/sources/read-source';
import { readExtraction } from '~/lib/storage/extractions';
import { MEGABYTE } from '~/types/limits';
import { openDevice, storeExtraction } from '../support/device';
import { filesUnder } from '../support/files-under';
import { png, startSite } from '../support/site';
import { until } from '../support/until';

let site, device, release;
beforeEach(async () => {
  const released = new Promise((resolve) => (release = () => resolve({ body: png(9, 9) })));
  site = await startSite({ '/held.png': () => released });
  device = openDevice();
});
afterEach(() => site.close());

const store = (paths, more = {}) =>
  storeExtraction(device, {
    finalUrl: site.at('/'),
    saved: true,
    images: paths.map((path) => ({ src: site.at(path) })),
    sources: [],
    ...more,
  });
const files = () => filesUnder(join(device.folder, 'files'));
const requested = () => site.requests.map(({ url }) => url);
const rowsOf = async ({ id }) => (await readExtraction(device, id)).images;
const only = ({ images }, index) => ({ images: [images[index].id] });
const remove = ({ id }) => hideItems(device, [id]).then(() => finishDelete(device, id));

test('saving records each file or its failure, skips tracking pixels, and is no change to sync', async () => {
  site.routes['/site.css'] = { type: 'text/css', body: 'p{}' };
  const page = await store([], {
    faviconUrl: site.at('/icon-16x16.png'),
    images: [
      { src: site.at('/a-40x30.png'), width: 40, height: 30 },
      { src: site.at('/gone') },
      { src: site.at('/t'), width: 1, height: 1 },
    ],
    sources: [{ url: site.at('/site.css') }, { url: null, content: 'b{}' }],
  });
  const summary = await downloadAssets(device, page.id, 'offline');
  expect(summary).toEqual({
    total: 3,
    downloaded: 2,
    failures: ['The server answered with status 404.'],
    answered: true,
  });
  const folder = `items/${page.id}`;
  expect(await readExtraction(device, page.id)).toMatchObject({
    updatedAt: page.updatedAt,
    faviconPath: `${folder}/site-icon.png`,
    images: [
      { localPath: `${folder}/a-40x30.png`, bytes: png(40, 30).length, format: 'PNG', downloadError: null },
      { localPath: null, downloadError: summary.failures[0] },
      { localPath: null, downloadError: null },
    ],
    sources: [{ localPath: `${folder}/site.css` }, { localPath: null, downloadError: null }],
  });
  expect(files()).toHaveLength(3);
  expect(requested()).not.toContain('/t');
});

test('a repeat asks only for what failed, and clears its reason', async () => {
  const page = await store(['/a-9x9.png', '/late']);
  await downloadAssets(device, page.id, 'offline');
  site.routes['/late'] = { body: png(8, 8) };
  expect(await downloadAssets(device, page.id, 'offline')).toEqual({
    total: 1,
    downloaded: 1,
    failures: [],
    answered: true,
  });
  expect(requested().sort()).toEqual(['/a-9x9.png', '/late', '/late']);
  expect((await rowsOf(page)).map((row) => row.downloadError)).toEqual([null, null]);
});

test('requests for the same picture at once share one transfer, which outlives the first being cancelled', async () => {
  const page = await store(['/held.png']);
  const controller = new AbortController();
  const first = downloadAssets(device, page.id, 'offline', { signal: controller.signal });
  const others = [0, 1].map(() => downloadAssets(device, page.id, only(page, 0)));
  await until(() => site.requests.length);
  controller.abort();
  await expect(first).rejects.toThrow('Cancelled.');
  release();
  expect((await Promise.all(others)).map(({ downloaded }) => downloaded)).toEqual([1, 1]);
  expect(requested()).toHaveLength(2);
  expect(files()).toEqual([`items/${page.id}/held.png`]);
});

test('only a few transfers run at once, and Cancel keeps the whole files and marks nothing as failed', async () => {
  const page = await store(['/a-9x9.png', ...Array.from({ length: 20 }, (_, index) => `/held.png?${index}`)]);
  const seen = [];
  onDownloadProgress(device, (_id, progress) => seen.push(progress));
  const outcome = downloadAssets(device, page.id, 'offline').catch((error) => error.message);
  await until(() => site.requests.length > CONCURRENT_DOWNLOADS && seen.at(-1).done === 1);
  expect(seen.at(-1)).toMatchObject({
    total: 21,
    failed: 0,
    pending: new Set(page.images.slice(1).map(({ id }) => id)),
  });
  await cancelDownloads(device);
  expect([await outcome, seen.at(-1)]).toEqual(['Cancelled.', null]);
  expect(requested()).toHaveLength(CONCURRENT_DOWNLOADS + 1);
  expect(files()).toEqual([(await rowsOf(page))[0].localPath]);
  expect((await rowsOf(page)).filter((row) => row.downloadError)).toEqual([]);
});

test('a favicon that is slow to come neither shows as progress nor prolongs it', async () => {
  const page = await store(['/a-9x9.png'], { faviconUrl: site.at('/held.png') });
  const seen = [];
  onDownloadProgress(device, (_id, progress) => seen.push(progress));
  const favicon = downloadAssets(device, page.id, { favicon: true });
  await until(() => site.requests.length);
  expect(seen.filter(Boolean)).toEqual([]);
  await downloadAssets(device, page.id, only(page, 0));
  expect(seen.slice(-2)).toMatchObject([{ done: 1, total: 1 }, null]);
  release();
  await favicon;
  expect((await readExtraction(device, page.id)).faviconPath).toBe(`items/${page.id}/site-icon.png`);
});

test('the budget is never passed, and the rest can still be fetched', async () => {
  const page = await store(Array.from({ length: 30 }, (_, index) => `/${index}-9x9.png`));
  const { downloaded, failures } = await downloadAssets(device, page.id, 'offline', {
    budgetBytes: png(9, 9).length * 3.5,
  });
  expect([downloaded, failures.length, files().length]).toEqual([3, 27, 3]);
  expect(failures[0]).toMatch(/^Saving stops at/);
  expect(requested().length).toBeLessThanOrEqual(3 + CONCURRENT_DOWNLOADS);
  expect((await downloadAssets(device, page.id, 'offline')).downloaded).toBe(27);
});

test('an item that is deleted meanwhile leaves no file', async () => {
  const page = await store(['/a-9x9.png', '/held.png']);
  const outcome = downloadAssets(device, page.id, 'offline').catch((error) => error.message);
  await until(() => files().length);
  await remove(page);
  release();
  expect([await outcome, files()]).toEqual(['Cancelled.', []]);
});

test('files that the database has no room to record are removed', async () => {
  const failing = ({ sql }) => ({
    sql: {
      ...sql,
      query: (text, values) =>
        /^INSERT INTO downloads/.test(text)
          ? Promise.reject(new Error('database or disk is full'))
          : sql.query(text, values),
    },
  });
  device = openDevice({ adapt: failing });
  const page = await store(['/a-9x9.png']);
  await expect(downloadAssets(device, page.id, 'offline')).rejects.toThrow('out of storage');
  expect(files()).toEqual([]);
});

test('a source in a legacy encoding keeps its bytes and reads right offline', async () => {
  const body = Buffer.from('2f2a8d602a2f', 'hex');
  site.routes['/old.css'] = { type: 'text/css; charset=Shift_JIS', body };
  const { id } = await store([], { sources: [{ url: site.at('/old.css') }] });
  await downloadAssets(device, id, 'offline');
  await site.close();
  const page = await readExtraction(device, id);
  expect(await readSource(device, page, page.sources[0])).toEqual({ text: '/*港*/', sizeBytes: 6 });
  expect(readFileSync(join(device.folder, 'files', page.sources[0].localPath))).toEqual(body);
});

describe('previews', () => {
  test('a picture that was shown is downloaded without a second request, unless its preview is gone', async () => {
    const page = await store(['/a-9x9.png', '/b-8x8.png']);
    await fetchPreview(device, page, page.images[0]);
    await fetchPreview(device, page, page.images[0]);
    await device.platform.files.remove((await fetchPreview(device, page, page.images[1])).localPath);
    await downloadAssets(device, page.id, 'offline');
    expect(requested()).toEqual(['/a-9x9.png', '/b-8x8.png', '/b-8x8.png']);
    const contents = await Promise.all((await rowsOf(page)).map((row) => device.platform.files.read(row.localPath)));
    expect(contents.map((bytes) => Buffer.from(bytes))).toEqual([png(9, 9), png(8, 8)]);
  });

  test('they go with their item, also one that arrives afterwards', async () => {
    const page = await store(['/a-9x9.png', '/held.png']);
    await fetchPreview(device, page, page.images[0]);
    const late = fetchPreview(device, page, page.images[1]);
    await remove(page);
    release();
    await expect(late).rejects.toThrow('Cancelled.');
    await until(() => !files().length);
  });

  test('the least recently used make room', async () => {
    site.routes['/big'] = { body: Buffer.concat([png(9, 9), Buffer.alloc(18 * MEGABYTE)]) };
    const count = Math.ceil(PREVIEW_CACHE_BYTES / (18 * MEGABYTE));
    const page = await store(Array.from({ length: count }, (_, index) => `/big?${index}`));
    for (const image of page.images) {
      await fetchPreview(device, page, page.images[0]);
      await fetchPreview(device, page, image);
    }
    expect(page.images.filter(({ src }) => !findPreview(device, page.id, src))).toEqual([page.images[1]]);
    await until(() => files().length === count - 1);
  });
});
