import { storeResult } from '~/lib/extraction/extract-and-store';
import { measuredImages } from '~/lib/images/measured';
import { countFiles } from '~/lib/library/file-counts';
import { listLibrary } from '~/lib/library/list';
import { recordArticlePictures } from '~/lib/library/save';
import { listPendingWork, MAX_FAILURES } from '~/lib/pending/record';
import { fetchFiles, resumeWork, startWork, stopFiles, suspendWork } from '~/lib/pending/run';
import { editExtraction, readExtraction } from '~/lib/storage/extractions';
import { insertRecent } from '~/lib/storage/recent';
import { makeExtraction } from '../factories/extraction';
import { openDevice } from '../support/device';
import { openItem, pageWithFiles, saveItem, STYLESHEET } from '../support/library';
import { beforeEachWithLibrary, saveWithFiles } from '../support/library-set-up';
import { heldRoute, png } from '../support/site';
import { until } from '../support/until';

let site, device, large;
beforeEachWithLibrary((fresh) => {
  ({ site, device } = fresh);
  large = site.routes['/large'] = heldRoute({ body: png(800, 600) });
});

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const lazy = (index) => ({ src: site.at(`/large?${index}`), width: null, height: null });
function zoomable(index) {
  const src = site.at(`/${index}-80x60.png`);
  const variants = [src, lazy(index).src].map((address) => ({ src: address, width: null, density: null }));
  return { src, width: 80, height: 60, variants };
}
const hangUp = (request) => void request.socket.destroy();
const asked = (path) => site.requests.filter((request) => request.path === path).length;
const imagesOf = async (id) => (await readExtraction(device, id)).images;
const missingFrom = async (id) => countFiles(await readExtraction(device, id)).missing;
const downloadAll = ({ id, images }) => fetchFiles(device, id, { which: { images: images.map((image) => image.id) } });

async function extracted(images) {
  const extraction = makeExtraction({ finalUrl: site.at(), images, sources: [] });
  const result = { extraction, access: { cookies: [] }, unreadFonts: { stylesheets: [], faces: [] } };
  await storeResult(device, result, insertRecent);
  return extraction;
}

function restart() {
  device.kill();
  device = openDevice({ folder: device.folder });
}

test('pictures that were being measured at a kill get their sizes at the next start', async () => {
  const { id } = await extracted(many(20, lazy));
  await until(() => asked('/large'));
  restart();
  large.release();
  await resumeWork(device);
  expect(await imagesOf(id)).toMatchObject(many(20, () => ({ width: 800, height: 600 })));
  expect(await listPendingWork(device)).toEqual([]);
});

test('a download or an export that starts during measuring gets the files that the list ends up naming', async () => {
  const page = await extracted(many(20, zoomable));
  const [downloading, exporting] = [downloadAll(page), measuredImages(device, page.id, page.images)];
  await until(() => asked('/large'));
  large.release();
  await downloading;
  const largest = many(20, (index) => ({ src: lazy(index).src, width: 800 }));
  expect(await exporting).toMatchObject(largest);
  expect(await imagesOf(page.id)).toMatchObject(largest.map((image) => ({ ...image, bytes: png(800, 600).length })));
});

test('a downloaded picture keeps its address when a larger file answers later, and has the size of its file', async () => {
  site.routes['/large'] = hangUp;
  site.routes['/late'] = { status: 500 };
  const page = await extracted([zoomable(0), { ...lazy(1), src: site.at('/late') }]);
  await device.live.get(page.id).details?.done;
  site.routes['/late'] = site.routes['/large'] = { body: png(800, 600) };
  await downloadAll(page);
  expect(await imagesOf(page.id)).toMatchObject([{ width: 80 }, { width: 800 }]);
  await resumeWork(device);
  expect((await imagesOf(page.id))[0]).toMatchObject({ src: zoomable(0).src, width: 80, bytes: png(80, 60).length });
});

test('a download runs once, and goes on after a kill unless it was stopped', async () => {
  const sized = (index) => ({ ...lazy(index), width: 800, height: 600 });
  const [killed, stopped] = [await extracted([sized(0)]), await extracted([sized(1)])];
  const outcomes = [killed, stopped, killed].map((page) => downloadAll(page).catch((error) => error.message));
  await until(() => asked('/large') === 2);
  await stopFiles(device, stopped.id);
  expect(await Promise.all(outcomes.slice(1))).toEqual(['Cancelled.', 'Cancelled.']);
  restart();
  site.routes['/large'] = { body: png(800, 600) };
  await resumeWork(device);
  expect([await missingFrom(killed.id), await missingFrom(stopped.id)]).toEqual([0, 1]);
});

test('a page saved offline is listed as incomplete, and its files come with the network', async () => {
  const row = async () => (await listLibrary(device, { search: '', sort: 'newest', domain: null })).items[0];
  suspendWork(device);
  const { id } = await saveItem(device, pageWithFiles(site));
  await startWork(device, id);
  expect([site.requests, await row()]).toMatchObject([[], { assetCount: 0, fileCount: 3 }]);
  await resumeWork(device);
  expect(await row()).toMatchObject({ assetCount: 3, fileCount: 3 });
});

test('a file that gets no answer is asked for at the next few starts, but not on opening its page', async () => {
  site.routes['/site.css'] = site.routes['/dead.css'] = hangUp;
  const sources = ['/site.css', '/dead.css'].map((path) => ({ url: site.at(path) }));
  const { id } = await saveWithFiles(device, site, { sources });
  await openItem(device, id);
  expect([await missingFrom(id), asked('/dead.css')]).toEqual([2, 1]);
  Object.assign(site.routes, STYLESHEET);
  for (let start = 0; start <= MAX_FAILURES; start++) await resumeWork(device);
  expect([await missingFrom(id), asked('/dead.css')]).toEqual([1, MAX_FAILURES]);
});

test('the pictures of pages that were added before a kill are downloaded after it', async () => {
  const { id, images } = await saveWithFiles(device, site);
  await recordArticlePictures(device, id, { downloadFiles: true });
  const added = { ...images[0], id: 'added', src: site.at('/new-40x30.png'), inArticle: true, localPath: null };
  await editExtraction(device, id, { append: { images: [added] } });
  restart();
  expect(await missingFrom(id)).toBe(1);
  await resumeWork(device);
  expect(await missingFrom(id)).toBe(0);
});
