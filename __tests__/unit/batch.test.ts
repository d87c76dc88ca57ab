import { describeEnqueued } from '~/lib/batch/describe';
import { enqueue, listJobs, retryJobs } from '~/lib/batch/queue';
import { saveToLibrary } from '~/lib/library/save';
import { scriptedRunner, settle } from '../support/batch';
import { openDevice } from '../support/device';

const addresses = (count, from = 0) => Array.from({ length: count }, (_, index) => `https://a.example/${from + index}`);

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

test('the queue merges duplicates, holds 100 and hands back what did not fit', async () => {
  const device = openDevice();
  await enqueue(device, addresses(60));
  const outcome = await enqueue(device, [...addresses(53, 50), ...addresses(1, 60)]);
  expect(outcome).toEqual({ added: 40, merged: 11, leftOut: 3, leftOutUrls: addresses(3, 100) });
  expect(describeEnqueued(outcome)).toBe(
    'Added 40 addresses. Merged 11 duplicates. 3 did not fit: the queue holds 100.',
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
