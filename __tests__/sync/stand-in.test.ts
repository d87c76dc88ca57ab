// The device's side alone, against the in-memory stand-in.
import { randomUUID } from 'node:crypto';
import { Cancelled } from '~/lib/async/scope';
import { deleteAllData } from '~/lib/library/space';
import { editExtraction } from '~/lib/storage/extractions';
import { listRecent } from '~/lib/storage/recent';
import { NotPaired, Refused } from '~/lib/sync/call';
import { applyKeptRecords } from '~/lib/sync/pull';
import { hasWaitingChanges } from '~/lib/sync/push';
import { retryDelay } from '~/lib/sync/run';
import { forgetRefusals, readSyncStatus, replacePairing } from '~/lib/sync/state';
import { recordSchema } from '~/types/sync';
import { makeExtraction } from '../factories/extraction';
import { until } from '../support/until';
import { createMemoryClient } from './support/memory-client';
import { openPhone } from './support/phone';
import { captureOf, contentOf, makeRecord, tombstoneOf } from './support/records';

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
  expect(server.changes.map(contentOf)).toMatchObject([{ title: 'Kept' }]);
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
  expect(contentOf(server.changes.at(-1)).tags).toEqual(['meanwhile']);
});

test('a reply that comes after all data was deleted is not stored', async () => {
  server.changes.push(captureOf(makeExtraction()));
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
  server.changes.push(captureOf({ ...item, title: 'Newer', updatedAt: LATER }));
  await phone.sync();

  expect(await listRecent(phone.device)).toMatchObject([{ title: 'Newer', faviconPath: 'items/icon.png' }]);
  expect(await phone.query('SELECT extraction_id, files_due FROM batch_jobs, extractions')).toEqual([
    { extraction_id: item.id, files_due: 0 },
  ]);
  expect(changes).toEqual([{ type: 'stored', id: item.id }]);
});

describe('what a newer app wrote', () => {
  test('keeps its new fields and its new kind of image through an edit here', async () => {
    const item = makeExtraction({ mood: 'calm', images: [{ kind: 'hologram', depth: 3 }] });
    server.changes.push(captureOf(item), makeRecord('tags', item.id, item.updatedAt, { tags: ['a'], pinned: true }));
    await phone.sync();
    expect(await phone.read(item.id)).toMatchObject({ tags: ['a'], images: [{ kind: 'img' }] });
    await editExtraction(phone.device, item.id, { fields: { articleText: 'More', tags: ['b'] } });
    await phone.sync();
    expect(server.changes.slice(2).map(contentOf)).toMatchObject([
      { tags: ['b'], pinned: true },
      { articleText: 'More', mood: 'calm', images: [{ kind: 'hologram', depth: 3 }] },
    ]);
  });

  test('is kept if it can’t be read, is not edited, and reaches the next server as it came', async () => {
    const { id } = await phone.save();
    const kept = [{ ...makeRecord('tags', id, LATER, { tree: {} }), version: 2 }, makeRecord('sketch', id, LATER, [1])];
    server.changes.push(...kept);
    await phone.sync();
    expect((await readSyncStatus(phone.device)).unreadable).toBe(1);
    await expect(phone.tag(id, 'flat')).rejects.toThrow('Update the app');

    server = phone.client = createMemoryClient();
    await replacePairing(phone.device, { deviceId: randomUUID(), serverUrl: 'https://next.example/' });
    await phone.sync();
    expect(server.changes).toEqual(expect.arrayContaining(kept));
  });

  test('shows once the app can read it, with no request', async () => {
    server.changes.push({ ...captureOf(makeExtraction({ title: 'Readable now' })), version: 2 });
    await phone.sync();
    await applyKeptRecords(phone.device);
    expect(await phone.titles()).toEqual([]);
    await phone.query('UPDATE records SET version = 1');
    await applyKeptRecords(phone.device);
    expect([await phone.titles(), (await readSyncStatus(phone.device)).unreadable]).toEqual([['Readable now'], 0]);
  });
});

test('a refused item is reported and holds up no other, and is sent again only when asked', async () => {
  for (const title of ['One', 'Refused', 'Three']) await phone.save({ title });
  const { push } = server;
  const refusing = jest.spyOn(server, 'push').mockImplementation(async (records, since) => {
    if (records.map(contentOf).some(({ title }) => title === 'Refused')) throw new Refused('Not this one.');
    return push(records, since);
  });
  await phone.sync();
  expect(server.changes.map((record) => contentOf(record).title).sort()).toEqual(['One', 'Three']);
  expect((await readSyncStatus(phone.device)).refused).toEqual([{ title: 'Refused', refusal: 'Not this one.' }]);
  expect(await hasWaitingChanges(phone.device)).toBe(false);

  refusing.mockRestore();
  await forgetRefusals(phone.device);
  await phone.sync();
  expect([server.changes.length, (await readSyncStatus(phone.device)).refused]).toEqual([3, []]);
});

describe('what a server sends is not trusted', () => {
  const withRows = (part, change) => {
    const item = makeExtraction({ [part]: [{}, {}] });
    return { ...item, [part]: item[part].map((row) => ({ ...row, ...change })) };
  };

  test.each(['../..', 'AAAAAAAA-0000-4000-8000-000000000001'])(
    'the id %s, which would name a folder, is refused',
    (id) => expect(recordSchema.safeParse(tombstoneOf(id, LATER)).success).toBe(false),
  );

  test.each([
    ['a row id that is a path', withRows('images', { id: '../a' })],
    ['a date that is none', makeExtraction({ fetchedAt: 'soon' })],
    ['a page address that is a file', makeExtraction({ finalUrl: 'file:///notes.html' })],
    ['a word count that SQLite would refuse', makeExtraction({ wordCount: 1.5 })],
  ])('a capture with %s is set aside and reported', async (_, item) => {
    server.changes.push(captureOf(item), captureOf(makeExtraction({ title: 'Sound' })));
    await phone.sync();
    expect([await phone.titles(), (await readSyncStatus(phone.device)).unreadable]).toEqual([['Sound'], 1]);
  });

  test('local paths are dropped, and rows belong to their own record', async () => {
    const other = await phone.save();
    const record = {
      ...withRows('images', { localPath: '../library.db', inlineData: 'file:///photo.png', extractionId: other.id }),
      faviconPath: '../a',
    };
    server.changes.push(captureOf(record));
    await phone.sync();
    const row = { localPath: null, inlineData: null, extractionId: record.id };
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
