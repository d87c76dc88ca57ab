import { createDesktopBrowser } from '~/desktop/services/browser';
import { enqueue, listJobs } from '~/lib/batch/queue';
import { createBatchRunner } from '~/lib/batch/runner';
import { extractPage } from '~/lib/extraction/extract-page';
import { stateLog, watchStates } from '../support/batch';
import { openDevice } from '../support/device';
import { loopbackOnly } from '../support/network';
import { closedAddress, startSite } from '../support/site';
import { until } from '../support/until';

const article = (request) => {
  const title = `Page ${new URL(request.url, 'http://localhost').searchParams.get('n')}`;
  return `<title>${title}</title><h1>${title}</h1><p>${'The tide comes in twice a day. '.repeat(30)}</p>`;
};
const ROUTES = {
  '/good': article,
  '/slow': (request) => ({ body: article(request), delayMs: 700 }),
  '/hanging': () => undefined,
  '/not-a-page': { type: 'application/pdf', body: '%PDF-1.4' },
  '/greedy': '<script>for (const kept = []; ; ) kept.push(new Array(1e6).fill(kept))</script>',
};
const ERRORS = {
  hanging: /^Timed out/,
  refused: /refused the connection/,
  'not-a-page': /not a web page/,
  greedy: /web engine stopped/,
};
const TROUBLE = { 3: 'slow', 5: 'hanging', 9: 'refused', 12: 'not-a-page', 16: 'greedy', 18: 'slow' };
const KINDS = Array.from({ length: 100 }, (_, index) => TROUBLE[index % 20] ?? 'good');

// With a small heap, the greedy page kills its renderer at once and costs the machine little.
const network = loopbackOnly();
network.chromiumFlags.push('--js-flags=--max-old-space-size=96');
const browser = createDesktopBrowser(network);
afterAll(browser.close);

const openViews = new Set();
let mostViews = 0;

/** One run of the app, until `kill` ends it as the system would. */
function launch(folder?) {
  const device = openDevice({
    folder,
    adapt: () => ({
      userAgent: browser.userAgent,
      openWebView(options, onEvent) {
        const view = browser.openWebView(options, onEvent);
        mostViews = Math.max(mostViews, openViews.add(view).size);
        return { ...view, close: () => (openViews.delete(view), view.close()) };
      },
    }),
  });
  const app = { device, status: 'idle' };
  const runner = createBatchRunner(device, {
    extract: (url, options) =>
      extractPage(device.platform, url, { ...options, timeoutSec: url.includes('hanging') ? 1 : 60 }),
    settings: () => ({ autoSave: false, downloadFiles: false }),
    onProgress: ({ status }) => (app.status = status),
  });
  return Object.assign(app, runner, {
    kill() {
      device.kill();
      return runner.cancel();
    },
  });
}

/** Waits until so many jobs have ended and a page is in a view. */
async function midway({ device }, ended) {
  await until(async () => (await listJobs(device)).filter(({ state }) => /done|failed/.test(state)).length >= ended);
  await until(() => openViews.size);
}

test('100 mixed addresses, cancelled, backgrounded and restarted midway, each end exactly once', async () => {
  const site = await startSite(ROUTES);
  const nobody = await closedAddress();
  let app = launch();
  await watchStates(app.device);
  await enqueue(
    app.device,
    KINDS.map((kind, index) => `${kind === 'refused' ? nobody : site.at(kind)}?n=${index}`),
  );

  await app.start();
  await midway(app, 20);
  await app.cancel();
  await app.start();

  await midway(app, 45);
  await app.pause();
  expect((await listJobs(app.device)).filter(({ state }) => state === 'running')).toEqual([]);
  await until(() => !openViews.size);
  await app.resume();

  await midway(app, 70);
  await app.kill();
  app = launch(app.device.folder);
  await app.recover();
  await app.start();
  await until(() => app.status === 'idle');
  await site.close();

  const jobs = await listJobs(app.device);
  expect(jobs).toMatchObject(
    KINDS.map((kind, index) =>
      ERRORS[kind]
        ? { state: 'failed', error: expect.stringMatching(ERRORS[kind]), extractionId: null }
        : { state: 'done', error: null, result: { title: `Page ${index}` } },
    ),
  );
  const log = await stateLog(app.device);
  const endings = log.filter(({ change }) => /done|failed/.test(change));
  expect(endings.map(({ job }) => job).sort()).toEqual(jobs.map(({ id }) => id).sort());
  expect(log.filter(({ change }) => change === 'running>queued').length).toBeGreaterThanOrEqual(3);
  expect(Math.max(...log.map(({ running }) => running))).toBe(2);
  expect([mostViews, openViews.size]).toEqual([2, 0]);
  const stored = await app.device.db.read((sql) => sql.query('SELECT id FROM extractions'));
  expect(stored).toHaveLength(80);
}, 480_000);
