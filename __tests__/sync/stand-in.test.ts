// The device's side alone, against the in-memory stand-in.
import { randomUUID } from 'node:crypto';
import { Cancelled } from '~/lib/async/scope';
import { hideItem } from '~/lib/library/delete';
import { deleteAllData } from '~/lib/library/space';
import { listRecent } from '~/lib/storage/recent';
import { NotPaired, Refused } from '~/lib/sync/call';
import { hasWaitingChanges } from '~/lib/sync/push';
import { retryDelay } from '~/lib/sync/run';
import { forgetProblems, readSyncStatus, replacePairing } from '~/lib/sync/state';
import { makeExtraction } from '../factories/extraction';
import { until } from '../support/until';
import { createMemoryClient } from './support/memory-client';
import { openPhone } from './support/phone';

const LATER = '2099-01-01T00:00:00.000Z';

let phone;
let server;
beforeEach(async () => {
  phone = openPhone();
  server = phone.client = createMemoryClient();
  await replacePairing(phone.device, { deviceId: randomUUID(), serverUrl: 'https://sync.example/' });
});

test.each([
  ['fail', 'The server is down.'],
  ['401', NotPaired],
])('after "%s" nothing is lost, and the next sync sends it', async (behaviour, failure) => {
  await phone.save({ title: 'Kept' });
  server.behaviour = behaviour;
  await expect(phone.sync()).rejects.toThrow(failure);
  server.behaviour = 'succeed';
  await phone.sync();
  expect(server.changes).toMatchObject([{ title: 'Kept' }]);
});

test('the library can be used while the server delays, and an edit made during a push is sent next', async () => {
  const { id } = await phone.save();
  jest.spyOn(server, 'pull').mockImplementationOnce(async (since) => {
    server.behaviour = 'delay';
    return { records: [], since, more: false, unknownSince: false };
  });
  const syncing = phone.sync();
  await until(server.isHolding);
  await phone.tag(id, 'meanwhile');
  server.release();
  await syncing;
  expect(await hasWaitingChanges(phone.device)).toBe(true);
  await phone.sync();
  expect(server.changes.at(-1).tags).toEqual(['meanwhile']);
});

test('a reply that comes after all data was deleted is not stored', async () => {
  server.changes.push(makeExtraction());
  server.behaviour = 'delay';
  const syncing = phone.sync();
  await until(server.isHolding);
  await deleteAllData(phone.device);
  server.release();
  await expect(syncing).rejects.toThrow(Cancelled);
  expect(await phone.titles()).toEqual([]);
});

test('a newer copy keeps the item’s place in Recent and in the batch queue, and fetches no files again', async () => {
  const item = await phone.save({ faviconPath: 'items/icon.png' });
  await phone.query('UPDATE extractions SET files_due = 0');
  await phone.query(
    `INSERT INTO batch_jobs (id, url, state, extraction_id, created_at, position) VALUES ('job', '', 'done', ?, '', 0)`,
    item.id,
  );
  const changes = [];
  phone.device.onChange((change) => changes.push(change));
  server.changes.push({ ...item, title: 'Newer', updatedAt: LATER });
  await phone.sync();

  expect(await listRecent(phone.device)).toMatchObject([{ title: 'Newer', faviconPath: 'items/icon.png' }]);
  expect(await phone.query('SELECT extraction_id, files_due FROM batch_jobs, extractions')).toEqual([
    { extraction_id: item.id, files_due: 0 },
  ]);
  expect(changes).toEqual([{ type: 'stored', id: item.id }]);
});

test('a delete that can still be undone gives way only to a later copy', async () => {
  const item = await phone.save();
  await hideItem(phone.device, item.id);
  server.changes.push(item);
  await phone.sync();
  expect((await phone.read(item.id)).deleted).toBe(true);
  server.changes.push({ ...item, updatedAt: LATER });
  await phone.sync();
  expect((await phone.read(item.id)).deleted).toBe(false);
});

test('a refused item is reported and holds up no other, and is sent again only when asked', async () => {
  for (const title of ['One', 'Refused', 'Three']) await phone.save({ title });
  const { push } = server;
  const refusing = jest.spyOn(server, 'push').mockImplementation(async (records, since) => {
    if (records.some(({ title }) => title === 'Refused')) throw new Refused('Not this one.');
    return push(records, since);
  });
  await phone.sync();
  expect(server.changes.map(({ title }) => title).sort()).toEqual(['One', 'Three']);
  expect((await readSyncStatus(phone.device)).refused).toEqual([{ title: 'Refused', refusal: 'Not this one.' }]);
  expect(await hasWaitingChanges(phone.device)).toBe(false);

  refusing.mockRestore();
  await forgetProblems(phone.device);
  await phone.sync();
  expect([server.changes.length, (await readSyncStatus(phone.device)).refused]).toEqual([3, []]);
});

describe('what a server sends is not trusted', () => {
  const withRows = (part, change) => {
    const item = makeExtraction({ [part]: [{}, {}] });
    return { ...item, [part]: item[part].map((row) => ({ ...row, ...change })) };
  };

  test.each([
    ['an id that is a path', { ...makeExtraction(), id: '../..' }],
    ['a tombstone whose id is a path', { id: '..', deleted: true, updatedAt: LATER }],
    ['an id in capitals', { ...makeExtraction(), id: randomUUID().toUpperCase() }],
    ['a row id that is a path', withRows('images', { id: '../a' })],
    ['two rows with one id', withRows('links', { id: randomUUID() })],
    ['a date that is none', makeExtraction({ fetchedAt: 'soon' })],
    ['a page address that is a file', makeExtraction({ finalUrl: 'file:///notes.html' })],
    ['picture bytes that name a file', withRows('images', { inlineData: 'file:///photo.png' })],
    ['a word count that SQLite would refuse', makeExtraction({ wordCount: 1.5 })],
    ['no object', null],
  ])('a record with %s is skipped and reported', async (_, record) => {
    server.changes.push(record, makeExtraction({ title: 'Sound' }));
    await phone.sync();
    expect(await phone.titles()).toEqual(['Sound']);
    expect((await readSyncStatus(phone.device)).pairing.unreadSince).not.toBeNull();
  });

  test('a skipped record is read again when asked', async () => {
    server.changes.push(null);
    await phone.sync();
    server.changes[0] = makeExtraction({ title: 'Readable now' });
    await forgetProblems(phone.device);
    await phone.sync();
    expect(await phone.titles()).toEqual(['Readable now']);
    expect((await readSyncStatus(phone.device)).pairing.unreadSince).toBeNull();
  });

  test('local paths are dropped, and rows belong to their own record', async () => {
    const other = await phone.save();
    const record = {
      ...withRows('images', { localPath: '../library.db', extractionId: other.id }),
      faviconPath: '../a',
    };
    server.changes.push(record);
    await phone.sync();
    const row = { localPath: null, extractionId: record.id };
    expect(await phone.read(record.id)).toMatchObject({ faviconPath: null, images: [row, row] });
    expect(await phone.read(other.id)).toEqual(other);
  });

  test.each([{ more: true }, { unknownSince: true }])('a server that always says %j is given up on', async (reply) => {
    server.pull = async (since) => ({ records: [], since, more: false, unknownSince: false, ...reply });
    await expect(phone.sync()).rejects.toThrow('does not move on');
  });
});

test('retries back off from two seconds to five minutes', () => {
  expect([0, 1, 2, 7, 8, 5000].map(retryDelay)).toEqual([2000, 4000, 8000, 256_000, 300_000, 300_000]);
});
