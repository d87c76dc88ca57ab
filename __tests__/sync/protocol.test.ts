import { randomUUID } from 'node:crypto';
import { Client } from 'undici';
import { BEGINNING, MAX_RECORDS, MAX_REQUEST_BYTES, PROTOCOL, PROTOCOL_HEADER } from '~/types/sync';
import { makeExtraction } from '../factories/extraction';
import { captureOf, contentOf, tombstoneOf } from './support/records';
import { SPEAKS_PROTOCOL, startService } from './support/service';

let service;
let ours;
beforeAll(async () => (service = await startService()));
beforeEach(async () => (ours = await service.newLibrary()));

const at = (minute) => new Date(Date.UTC(2001, 9, 1, 0, minute)).toISOString();
const item = (overrides = {}) => captureOf(makeExtraction(overrides));
const tombstone = (id = randomUUID(), minute = 0) => tombstoneOf(id, at(minute));
const post = (path, body, { token } = ours) => service.ask('POST', path, { token, body });
const push = (records, who = ours, since = undefined) => post('sync', { records, since }, who);
const pull = async (since = BEGINNING, who = ours) => (await service.ask('GET', `sync?since=${since}`, who)).body;

async function pullPages(since = BEGINNING) {
  const page = await pull(since);
  return page.more ? [page, ...(await pullPages(page.since))] : [page];
}

describe('which copy wins', () => {
  const id = randomUUID();
  const copy = (title, minute) => item({ id, title, updatedAt: at(minute) });
  const highlight = (minute) => ({ ...copy('', minute), kind: 'highlight' });
  const removal = (minute) => ({ ...tombstone(id, minute), kind: 'highlight' });

  test.each([
    ['a later edit', copy('First', 1), copy('Second', 2), 1],
    ['an earlier edit', copy('First', 2), copy('Second', 1), 0],
    ['an edit at the same time', copy('First', 1), copy('Second', 1), 0],
    ['a later delete', copy('First', 1), tombstone(id, 2), 1],
    ['an earlier delete of a highlight', highlight(2), removal(1), 0],
    ['a delete at the same time', highlight(1), removal(1), 0],
    ['an edit made after a delete', removal(1), highlight(2), 1],
  ])('when %s arrives second', async (_, first, second, winner) => {
    await push([first]);
    await push([second]);
    const atOnce = await service.newLibrary();
    await push([first, second], atOnce);
    for (const library of [ours, atOnce]) {
      expect((await pull(BEGINNING, library)).records).toEqual([[first, second][winner]]);
    }
  });

  test('times are compared as instants, whatever their zone', async () => {
    await push([{ ...copy('Later', 0), updatedAt: '2026-10-01T09:00:00Z' }]);
    await push([{ ...copy('Earlier', 0), updatedAt: '2026-10-01T10:00:00+02:00' }]);
    const [record] = (await pull()).records;
    expect([contentOf(record).title, record.updatedAt]).toEqual(['Later', '2026-10-01T09:00:00.000Z']);
  });
});

describe('since', () => {
  test('a pull and a push can both be repeated', async () => {
    const records = [tombstone(), item()];
    await push(records);
    const page = await pull();
    await push(records);
    expect(page.records).toEqual(records);
    expect(await pull()).toEqual(page);
    expect(await pull(page.since)).toEqual({ records: [], since: page.since, more: false, unknownSince: false });
  });

  test('an old edit that is uploaded late is not missed, even after the server’s clock went back', async () => {
    await push([item()]);
    const { since } = await pull();
    const late = item({ updatedAt: '1999-01-01T00:00:00.000Z' });
    await service.setClock(-3_600_000);
    await push([late]).finally(() => service.setClock(0));
    expect((await pull(since)).records).toEqual([late]);
  });

  test('no change is missed while many pushes and pulls overlap', async () => {
    const batches = Array.from({ length: 40 }, (_, index) =>
      Array.from({ length: 1 + (index % 4) * 15 }, () => tombstone()),
    );
    let isPushing = true;
    const pushed = Promise.all(batches.map((batch) => push(batch))).finally(() => (isPushing = false));
    const seen = [];
    for (let since = BEGINNING, goOn = true; goOn;) {
      goOn = isPushing;
      const pages = await pullPages(since);
      seen.push(...pages.flatMap(({ records }) => records));
      since = pages.at(-1).since;
    }
    await pushed;
    const ids = (records) => records.map(({ id }) => id).sort();
    expect(ids(seen)).toEqual(ids(batches.flat()));
  });

  test('a push moves it on only if no other change came first', async () => {
    const other = await service.join(ours);
    const { since } = (await push([item()], ours, BEGINNING)).body;
    expect(await pull(since)).toMatchObject({ records: [], unknownSince: false });
    await push([item()], other);
    expect((await push([item()], ours, since)).body).toEqual({ since });
  });

  test('one that the server never handed out is flagged, each time', async () => {
    await push([item()], await service.join(ours));
    const flagged = { records: [{}], unknownSince: true };
    expect([await pull(at(0)), await pull(at(0))]).toMatchObject([flagged, flagged]);
  });

  test('pages are bounded by count and by size', async () => {
    await push(Array.from({ length: MAX_RECORDS }, () => tombstone()));
    await push([tombstone(), ...[1, 2, 3].map(() => item({ html: 'x'.repeat(600_000) }))]);
    expect((await pullPages()).map(({ records }) => records.length)).toEqual([MAX_RECORDS, 3, 1]);
  });
});

test('one library can neither read nor write the records of another', async () => {
  const theirs = await service.newLibrary();
  const record = item();
  await push([record]);
  expect((await pull(BEGINNING, theirs)).records).toEqual([]);
  await push([tombstoneOf(record.id, '2099-01-01T00:00:00.000Z')], theirs);
  expect((await pull()).records).toEqual([record]);
});

test('a payload comes back as it was sent, whatever its kind, version and content', async () => {
  const payload = `'); DROP TABLE records; -- \u0000 \ud83d \ufeff 🍐 \\u0000`;
  const record = { ...item(), kind: 'sketch', version: 9, encoding: 'zstd', payload };
  await push([record]);
  const { body, headers } = await service.ask('GET', 'sync', ours);
  expect(body.records).toEqual([record]);
  expect(headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['', 'Update Page Extractor on this device'],
  [PROTOCOL + 1, 'Update the server'],
])('a device that speaks protocol "%s" is told what to update', async (protocol, advice) => {
  const reply = await service.ask('GET', 'sync', { ...ours, headers: { [PROTOCOL_HEADER]: protocol } });
  expect(reply).toMatchObject({ status: 426, body: { error: expect.stringContaining(advice) } });
});

describe('pieces', () => {
  const piece = async (upload, offset, text) => (await post('sync/pieces', { upload, offset, text })).body.received;

  test('repeated and misplaced ones are ignored, and the rest make the record', async () => {
    const record = item();
    const json = JSON.stringify(record);
    await piece('abandoned', 0, 'left over');
    expect(await Promise.all([1, 2].map(() => piece('one', 0, json.slice(0, 100))))).toEqual([100, 100]);
    expect(await piece('one', 200, json.slice(200))).toBe(100);
    expect(await piece('one', 100, json.slice(100))).toBe(json.length);

    expect((await post('sync', { upload: 'one' }, await service.join(ours))).status).toBe(409);
    expect((await post('sync', { upload: 'one' })).status).toBe(200);
    expect((await pull()).records).toEqual([record]);
  });
});

describe('bad requests', () => {
  test.each([
    ['text that is not JSON', '{"records": [', 400, 'not valid JSON'],
    ['no records', {}, 400, 'records or upload'],
    ['an id that is no UUID', { records: [tombstone(), tombstone('../notes')] }, 400, 'records.1.id'],
    ['a date that does not exist', { records: [{ ...item(), updatedAt: '2026-02-30T00:00:00Z' }] }, 400, 'updatedAt'],
    ['a missing field', { records: [{ ...item(), payload: undefined }] }, 400, 'records.0.payload'],
    ['too many records', { records: Array(MAX_RECORDS + 1).fill(tombstone()) }, 400, `${MAX_RECORDS}`],
    ['too many bytes', { records: [item({ html: 'x'.repeat(MAX_REQUEST_BYTES) })] }, 413, 'at most 4 MB'],
  ])('a push with %s is refused whole, and says why', async (_, body, status, reason) => {
    expect(await post('sync', body)).toMatchObject({ status, body: { error: expect.stringContaining(reason) } });
    expect((await pull()).records).toEqual([]);
  });

  test('a connection can be used again after its request was refused unread', async () => {
    const connection = new Client(new URL(service.instances[0].url).origin);
    const body = ' '.repeat(MAX_REQUEST_BYTES + 1);
    const statuses = [];
    for (const token of [ours.token, 'wrong', ours.token]) {
      const headers = { ...SPEAKS_PROTOCOL, authorization: `Bearer ${token}` };
      const reply = await connection.request({ method: 'POST', path: '/sync', headers, body });
      await reply.body.dump();
      statuses.push(reply.statusCode);
    }
    await connection.close();
    expect(statuses).toEqual([413, 401, 413]);
  });

  test('a push that gives no length is held to the same limit', async () => {
    const body = new Blob([' '.repeat(MAX_REQUEST_BYTES), '{"records":[]}']).stream();
    const headers = { ...SPEAKS_PROTOCOL, authorization: `Bearer ${ours.token}` };
    const reply = await fetch(`${service.instances[0].url}sync`, { method: 'POST', headers, body, duplex: 'half' });
    expect(reply.status).toBe(413);
  });

  test.each(['yesterday', '1700000000', '2026-13-01T00:00:00Z'])('since=%s is refused', async (since) => {
    expect((await service.ask('GET', `sync?since=${since}`, ours)).status).toBe(400);
  });
});

test('nothing that was sent has reached the log', () => {
  const lines = service.output().trim().split('\n');
  expect(
    lines.filter((line) => !/^(Set-up key|It creates libraries|The set-up key was|Sync server listening)/.test(line)),
  ).toEqual([]);
});
