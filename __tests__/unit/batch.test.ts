import { describeEnqueued } from '~/lib/batch/describe';
import { enqueue, listJobs, retryJobs } from '~/lib/batch/queue';
import { NotAPage } from '~/lib/extraction/refusals';
import { saveToLibrary } from '~/lib/library/save';
import { listRecent } from '~/lib/storage/recent';
import { listVersions } from '~/lib/library/versions';
import { scriptedRunner, settle } from '../support/batch';
import { openDevice, storeExtraction } from '../support/device';
import { titlesFound } from '../support/library';
import { until } from '../support/until';

const addresses = (count, from = 0) => Array.from({ length: count }, (_, index) => `https://a.example/${from + index}`);

const SAVING = { autoSave: { downloadFiles: true } };
const busy = (statusCode, seconds) => ({ statusCode, headers: [{ name: 'retry-after', value: seconds }] });

async function states(device) {
  await settle(device);
  return (await listJobs(device)).map(({ state }) => state).join(' ');
}

async function storedUrls(device) {
  await settle(device);
  const rows = await device.db.read((sql) => sql.query('SELECT requested_url FROM extractions'));
  return rows.map((row) => row.requested_url);
}

async function startBatch(count, options = {}, device = openDevice()) {
  const runner = scriptedRunner(device, options);
  await enqueue(device, addresses(count));
  await runner.start();
  await settle(device);
  return { device, runner };
}

async function finishAll(device, runner) {
  while (runner.pages.length) {
    runner.pages[0].succeed();
    await settle(device);
  }
}

test('the queue merges duplicates, holds 100 and leaves the rest in the backlog', async () => {
  const device = openDevice();
  await enqueue(device, addresses(60));
  const outcome = await enqueue(device, [...addresses(53, 50), ...addresses(1, 60)]);
  expect(outcome).toEqual({ added: 43, merged: 11, skipped: 0, waiting: 3 });
  expect(describeEnqueued(outcome)).toBe(
    'Added 43 addresses. Merged 11 duplicates. 3 wait in the backlog, so this run saves every page.',
  );
  expect((await listJobs(device)).map(({ url }) => url)).toEqual(addresses(100));
});

test('two jobs run at a time, in order, and each result belongs to its own job', async () => {
  const { device, runner } = await startBatch(4);
  expect(await states(device)).toBe('running running queued queued');
  runner.pages[1].succeed();
  expect(await states(device)).toBe('running done running queued');
  runner.pages[0].fail('Refused.');
  expect(await states(device)).toBe('failed done running running');
  await finishAll(device, runner);

  const [failed, ...done] = await listJobs(device);
  expect(failed).toMatchObject({ error: 'Refused.', extractionId: null });
  expect(done.map(({ result }) => result.title)).toEqual(addresses(3, 1).map((url) => `Title of ${url}`));
  expect(runner.progress.status).toBe('idle');
});

test('Retry queues only a failed job, which then waits for Start', async () => {
  const { device, runner } = await startBatch(2);
  runner.pages[0].fail('Refused.');
  runner.pages[1].succeed();
  await settle(device);
  await retryJobs(
    device,
    (await listJobs(device)).map(({ id }) => id),
  );
  expect(await states(device)).toBe('queued done');
  expect((await listJobs(device))[0].error).toBeNull();
});

test('an address added during a run joins it', async () => {
  const { device } = await startBatch(1);
  await enqueue(device, addresses(1, 1));
  expect(await states(device)).toBe('running running');
});

test('Cancel returns running jobs to Queued, and what they bring later is discarded', async () => {
  const { device, runner } = await startBatch(3);
  await runner.cancel();
  expect(runner.pages.map(({ signal }) => signal.aborted)).toEqual([true, true]);
  await runner.start();
  const [late, lateFailure] = runner.pages;
  lateFailure.fail('Too late.');
  expect(await states(device)).toBe('running queued queued');
  // By now another attempt is running the first job.
  late.succeed();
  expect(await states(device)).toBe('running running queued');
  expect(await storedUrls(device)).toEqual([]);
});

test('a pause requeues and a return resumes, but not after Cancel', async () => {
  const { device, runner } = await startBatch(1);
  await runner.pause();
  await finishAll(device, runner);
  expect(await states(device)).toBe('queued');
  await runner.resume();
  expect(await states(device)).toBe('running');
  await runner.cancel();
  await runner.pause();
  await runner.resume();
  await finishAll(device, runner);
  expect(await states(device)).toBe('queued');
});

test('offline, the rest of the queue waits and does not fail', async () => {
  const { device, runner } = await startBatch(4);
  runner.setOnline(false);
  await finishAll(device, runner);
  expect(await states(device)).toBe('done done queued queued');
  runner.setOnline(true);
  expect(await states(device)).toBe('done done running running');
});

test.each([
  ['in the background goes on with its run', true, 'done running running'],
  ['in use waits for Start, since a page may have ended it', false, 'done queued queued'],
])('an app that was ended %s', async (_, wasPaused, expected) => {
  const { device, runner } = await startBatch(3);
  runner.pages[0].succeed();
  await settle(device);
  if (wasPaused) await runner.pause();
  device.kill();
  const restarted = openDevice({ folder: device.folder });
  await scriptedRunner(restarted).recover();
  expect(await states(restarted)).toBe(expected);
});

test('removing a running job stops it, and the run goes on', async () => {
  const { device, runner } = await startBatch(3);
  const [first, second] = runner.pages;
  await runner.remove([(await listJobs(device))[0].id]);
  expect([first.signal.aborted, second.signal.aborted]).toEqual([true, false]);
  first.succeed();
  expect(await states(device)).toBe('running running');
  expect(await storedUrls(device)).toEqual([]);
});

test('removing rows removes the results that only they kept', async () => {
  const { device, runner } = await startBatch(8);
  await finishAll(device, runner);
  const jobs = await listJobs(device);
  await saveToLibrary(device, jobs[0].extractionId, { downloadFiles: false });
  await runner.remove(jobs.map(({ id }) => id));
  expect((await storedUrls(device)).sort()).toEqual(addresses(1));
});

test('with auto-save, no commit leaves a job done and its result unsaved', async () => {
  const unsaved = [];
  const adapt = ({ sql }) => ({
    sql: {
      ...sql,
      async exec(script) {
        await sql.exec(script);
        if (script === 'COMMIT') unsaved.push(...(await sql.query('SELECT id FROM extractions WHERE NOT saved')));
      },
    },
  });
  const { device, runner } = await startBatch(3, SAVING, openDevice({ adapt }));
  await finishAll(device, runner);
  expect([await states(device), (await titlesFound(device)).length, unsaved]).toEqual(['done done done', 3, []]);
});

test('auto-save skips error pages and walls', async () => {
  const { device, runner } = await startBatch(2, SAVING);
  runner.pages[0].succeed({ statusCode: 404 });
  runner.pages[1].succeed({ wall: 'sign-in' });
  expect([await states(device), await titlesFound(device)]).toEqual(['done done', []]);
});

test('addresses of one page are saved once, and queuing it again adds a version', async () => {
  const [page, redirect] = addresses(2);
  const { device, runner } = await startBatch(2, SAVING);
  expect(await enqueue(device, [`${page}#comments`, `${page}?utm_source=x`])).toMatchObject({ added: 0, merged: 2 });
  runner.pages.forEach(({ succeed }, index) => succeed({ finalUrl: `${page}#${index}` }));
  expect([await states(device), await storedUrls(device)]).toEqual(['done done', [page]]);
  expect(await listJobs(device)).toMatchObject([page, redirect].map((url) => ({ url, result: { saved: true } })));

  await enqueue(device, [page]);
  await runner.start();
  await settle(device);
  await finishAll(device, runner);
  expect(await listVersions(device, page)).toHaveLength(2);
});

test('adding an address whose row has ended queues it again, even in a full queue, and keeps its result', async () => {
  const { device, runner } = await startBatch(2);
  runner.pages[0].fail('Refused.');
  runner.pages[1].succeed();
  await settle(device);
  await enqueue(device, addresses(98, 2));
  expect(await enqueue(device, addresses(2))).toMatchObject({ added: 2, merged: 0, waiting: 0 });
  expect((await listJobs(device)).slice(0, 2)).toMatchObject([
    { state: 'queued', error: null },
    { state: 'queued', result: { requestedUrl: addresses(2)[1] } },
  ]);
});

test('a batch leaves the recent results in place', async () => {
  const device = openDevice();
  const { id } = await storeExtraction(device);
  await finishAll(device, (await startBatch(6, {}, device)).runner);
  expect(await listRecent(device)).toMatchObject([{ id }]);
});

test('a host that asks for a pause is left alone meanwhile, and other hosts are not', async () => {
  const { device, runner } = await startBatch(1);
  runner.pages[0].succeed(busy(429, '300'));
  await settle(device);
  await enqueue(device, [...addresses(1, 1), 'https://b.example/']);
  expect(await states(device)).toBe('queued queued running');
  await finishAll(device, runner);
  expect(runner.progress).toMatchObject({ status: 'running', waiting: { length: 2 } });
  await runner.cancel();
  expect(runner.progress).toMatchObject({ status: 'idle', waiting: [] });
});

test.each([
  ['is asked again, and saved once it answers', [busy(429, '0.05'), {}], { statusCode: 200, saved: true }],
  ['is asked three times in all', Array(3).fill(busy(503, '0')), { statusCode: 503, saved: false }],
])('a busy page %s', async (_, answers, result) => {
  const { device, runner } = await startBatch(1, SAVING);
  for (const answer of answers) {
    await until(() => runner.pages.length);
    runner.pages[0].succeed(answer);
    await settle(device);
  }
  expect([await listJobs(device), runner.progress.status]).toMatchObject([[{ state: 'done', result }], 'idle']);
});

test('a busy answer that is no page pauses its host too', async () => {
  const { device, runner } = await startBatch(1);
  runner.pages[0].reject(new NotAPage('application/json', 429, busy(429, '300').headers));
  expect([await states(device), runner.progress.waiting.length]).toEqual(['queued', 1]);
  await runner.cancel();
});

test('a host that asks for a longer pause than a run waits gets no more requests', async () => {
  const { device, runner } = await startBatch(3);
  runner.pages.forEach(({ succeed }) => succeed(busy(429, '86400')));
  await until(() => runner.progress.status === 'idle');
  expect(await listJobs(device)).toMatchObject([
    ...Array(2).fill({ state: 'done', result: { statusCode: 429 } }),
    { state: 'failed', error: expect.stringMatching(/^The site asked for no requests until/) },
  ]);
});

test('a full disk stops the run with its reason, and Start takes it up again', async () => {
  let isFull = false;
  const adapt = ({ sql }) => ({
    sql: {
      ...sql,
      exec: (script) => (isFull && script === 'COMMIT' ? Promise.reject(new Error('SQLITE_FULL')) : sql.exec(script)),
    },
  });
  const { device, runner } = await startBatch(3, {}, openDevice({ adapt }));
  isFull = true;
  await finishAll(device, runner);
  expect(runner.progress).toMatchObject({ status: 'idle', failure: expect.stringContaining('out of storage') });

  isFull = false;
  await runner.start();
  await settle(device);
  await finishAll(device, runner);
  expect(await states(device)).toBe('done done done');
  expect(runner.progress.failure).toBeNull();
});
