import fc from 'fast-check';
import { clearBacklog, readBatch, retryEarlierFailures, retryJobs } from '~/lib/batch/queue';
import { enqueueSite } from '~/lib/batch/sites';
import { scriptedRunner, settle } from '../support/batch';
import { openDevice } from '../support/device';
import { rowsOf } from '../support/library';
import { until } from '../support/until';

const ROOT = 'https://orchard.test/';
const at = (number) => (number ? `${ROOT}tree-${number}` : ROOT);
const addSite = (device, maxPages, listed = [], text = '') =>
  enqueueSite(
    device,
    { site: { root: ROOT, start: ROOT, robots: { url: `${ROOT}robots.txt`, text } }, seeds: [ROOT, ...listed] },
    { maxPages, tags: ['trees'] },
  );

/** Finishes a page of a binary tree of `size` pages. */
function succeed(page, size) {
  const number = Number(/\d+/.exec(page.url) ?? 0);
  const links = [0, 2 * number + 1, 2 * number + 2]
    .filter((to) => to < size)
    .map((to) => ({ href: at(to), internal: true }));
  page.succeed({ links, articleText: `Variety${number}` });
}

async function runToEnd(device, runner, size, afterEach = () => undefined) {
  await runner.start();
  while (runner.progress.status !== 'idle') {
    runner.pages.forEach((page) => succeed(page, size));
    await settle(device);
    await afterEach();
  }
}

const savedOn = (device) =>
  rowsOf(device, 'SELECT final_url AS url, tags FROM extractions WHERE saved ORDER BY length(url), url');
const crawlOn = async (device) => (await readBatch(device)).crawls[0];
const wholeSite = (size) => Array.from({ length: size }, (_, number) => ({ url: at(number), tags: '["trees"]' }));

test('a site larger than the queue goes through the backlog, stops at its limit, and goes on when that is raised', async () => {
  const device = openDevice();
  const runner = scriptedRunner(device);
  await addSite(
    device,
    110,
    wholeSite(120).map(({ url }) => url),
  );
  expect((await readBatch(device)).backlog.queued).toBe(10);
  await runToEnd(device, runner, 130, async () => {
    expect([runner.pages.length <= 2, (await readBatch(device)).jobs.length]).toEqual([true, 100]);
  });
  expect((await crawlOn(device)).counts).toMatchObject({ done: 110, waiting: 20, taken: 0 });
  await addSite(device, 1000);
  await runToEnd(device, runner, 130);
  expect(await savedOn(device)).toEqual(wholeSite(130));
});

test('whatever fails, is cancelled, rolled back or killed on the way, each page is saved once', async () => {
  const step = fc.constantFrom('succeed', 'succeed', 'fail', 'cancel', 'kill', 'full disk');
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 10 }), async (steps) => {
      let isFull = false;
      const adapt = ({ sql }) => ({
        sql: {
          ...sql,
          query: (text, values) =>
            isFull && text.startsWith('UPDATE crawls')
              ? Promise.reject(new Error('database or disk is full'))
              : sql.query(text, values),
        },
      });
      let device = openDevice({ adapt });
      let runner = scriptedRunner(device);
      await addSite(device, 100);
      for (const name of steps) {
        await runner.start();
        await settle(device);
        isFull = name === 'full disk';
        if (name === 'fail') runner.pages[0]?.fail('Timed out.');
        else if (name === 'cancel') await runner.cancel();
        else if (name === 'kill') {
          device.kill();
          device = openDevice({ folder: device.folder, adapt });
          await (runner = scriptedRunner(device)).recover();
        } else if (runner.pages[0]) succeed(runner.pages[0], 9);
        await settle(device);
        isFull = false;
      }
      await runToEnd(device, runner, 9);
      await retryJobs(
        device,
        (await readBatch(device)).jobs.map(({ id }) => id),
      );
      await retryEarlierFailures(device);
      await runToEnd(device, runner, 9);
      expect(await savedOn(device)).toEqual(wholeSite(9));
      expect((await crawlOn(device)).counts).toMatchObject({ done: 9, failed: 0, taken: 0, waiting: 0 });
    }),
    { numRuns: 15 },
  );
});

test('a Crawl-delay lets one page run at a time, and counts from its end', async () => {
  const device = openDevice();
  const runner = scriptedRunner(device);
  await addSite(device, 10, [at(1)], 'User-agent: *\nCrawl-delay: 0.3');
  await runner.start();
  await until(() => runner.progress.waiting.length);
  expect(runner.pages).toHaveLength(1);
  const endedAt = Date.now();
  succeed(runner.pages[0], 2);
  await until(() => runner.pages[0]?.url === at(1));
  expect(Date.now() - endedAt).toBeGreaterThanOrEqual(300);
  await runner.cancel();
});

test('a removed row stays out, removing the backlog stops the crawl, and removing the site keeps its pages', async () => {
  const device = openDevice();
  const runner = scriptedRunner(device);
  await addSite(device, 100, [at(1), at(2)]);
  await runner.remove([(await readBatch(device)).jobs[1].id]);
  await clearBacklog(device, ['queued']);
  await runToEnd(device, runner, 9);
  expect(await crawlOn(device)).toMatchObject({ isStopped: true, counts: { done: 2, waiting: 2 } });
  await runner.removeSite((await crawlOn(device)).id);
  expect([await rowsOf(device, 'SELECT * FROM crawl_entries'), (await savedOn(device)).length]).toEqual([[], 2]);
});
