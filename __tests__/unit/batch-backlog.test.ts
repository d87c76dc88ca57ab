import { listEarlierFailures } from '~/lib/batch/backlog';
import { tallyBatch } from '~/lib/batch/describe';
import {
  countSaved,
  enqueue,
  enqueueToSave,
  listJobs,
  listResultIds,
  readBatch,
  removeJobs,
  retryEarlierFailures,
} from '~/lib/batch/queue';
import { listVersions } from '~/lib/library/versions';
import { scriptedRunner, settle } from '../support/batch';
import { openDevice } from '../support/device';
import { rowsOf, saveItem, titlesFound } from '../support/library';

const address = (index) => `https://example.org/${index}`;
const addresses = (count, from = 0) => Array.from({ length: count }, (_, index) => address(from + index));
const imported = (url, rest = {}) => ({ url, title: null, tags: [], addedAt: null, ...rest });
const savedUrls = async (device) =>
  (await rowsOf(device, 'SELECT final_url FROM extractions WHERE saved ORDER BY rowid')).map((row) => row.final_url);

/** One Start, with Auto-save off. `end` ends each page, until the run is over or so many have ended. */
async function run(device, end = (page) => page.succeed(), limit = Infinity) {
  const runner = scriptedRunner(device);
  await runner.recover();
  await runner.start();
  for (let ended = 0; runner.progress.status === 'running' && ended < limit; await settle(device)) {
    expect((await rowsOf(device, 'SELECT 1 FROM batch_jobs')).length).toBeLessThanOrEqual(100);
    ended += runner.pages.map(end).length;
  }
  expect(runner.progress.failure).toBe(null);
}

test('a backlog outlives a kill, and every page is saved once, or listed with its reason', async () => {
  const first = openDevice();
  expect(await enqueue(first, addresses(112))).toEqual({ added: 112, merged: 0, skipped: 0, waiting: 12 });
  expect(await enqueue(first, [`${address(111)}#top`])).toMatchObject({ added: 0, merged: 1, waiting: 12 });
  const special = { [address(2)]: { statusCode: 404 }, [address(50)]: { finalUrl: address(0) } };
  const end = (page) => (page.url === address(1) ? page.fail('No answer.') : page.succeed(special[page.url]));
  await run(first, end, 6);
  first.kill();

  const device = openDevice({ folder: first.folder });
  await run(device, end);
  const expected = addresses(112).filter((_, index) => ![1, 2, 50].includes(index));
  expect((await savedUrls(device)).sort()).toEqual(expected.sort());
  expect(tallyBatch(await readBatch(device))).toEqual({ done: 110, failed: 2, total: 112 });
  expect(await listResultIds(device)).toHaveLength(109);
  expect(await listEarlierFailures(device)).toEqual([
    { url: address(1), error: 'No answer.' },
    { url: address(2), error: 'Not saved: Status 404.' },
  ]);

  await retryEarlierFailures(device);
  await run(device);
  expect(tallyBatch(await readBatch(device))).toEqual({ done: 112, failed: 0, total: 112 });
  expect(await savedUrls(device)).toHaveLength(111);
});

test('an unsaved result is not lost when its row makes room, and a removed row lets the next address in', async () => {
  const device = openDevice();
  await enqueue(device, addresses(1));
  await run(device);
  await enqueue(device, addresses(101, 1));
  await removeJobs(device, [(await listJobs(device))[1].id]);
  expect((await listJobs(device)).at(-1).url).toBe(address(100));
  const runner = scriptedRunner(device);
  await runner.start();
  await settle(device);
  await runner.cancel();
  expect([await savedUrls(device), (await readBatch(device)).backlog]).toEqual([
    [address(0)],
    { queued: 0, done: 1, failed: 0 },
  ]);
});

test('an import keeps titles, tags and dates, and skips what is saved, also behind a redirect', async () => {
  const device = openDevice();
  await saveItem(device, { finalUrl: address(0), title: 'Saved before' });
  const addedAt = '2015-03-01T10:00:00.000Z';
  const pages = [
    imported(`${address(0)}?utm_source=pocket`),
    imported(address(1), { title: 'Grandmother’s quinces', tags: ['Jams, jellies', 'x'.repeat(50)], addedAt }),
    imported('https://short.example/0', { tags: ['short'] }),
  ];
  expect(await countSaved(device, pages)).toBe(1);
  expect(await enqueueToSave(device, pages)).toEqual({ added: 2, merged: 0, skipped: 1, waiting: 0 });
  await run(device, (page) => page.succeed({ finalUrl: address(page.url === address(1) ? 'moved' : 0) }));

  expect(await listVersions(device, address('moved'))).toMatchObject([
    { importedTitle: 'Grandmother’s quinces', tags: ['Jams jellies', 'x'.repeat(40)], addedAt },
  ]);
  expect(await listVersions(device, address(0))).toMatchObject([{ tags: ['short'] }]);
  expect(await titlesFound(device, 'grandmother')).toEqual([`Title of ${address(1)}`]);
  expect(await titlesFound(device)).toEqual(['Saved before', `Title of ${address(1)}`]);
  expect(await enqueueToSave(device, pages.slice(0, 2))).toMatchObject({ added: 0, skipped: 2 });

  await enqueue(device, [address(1)]);
  await run(device, (page) => page.succeed({ finalUrl: address('moved') }));
  expect(await listVersions(device, address('moved'))).toMatchObject([{ addedAt: null }, { addedAt }]);
});
