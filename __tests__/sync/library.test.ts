// Real clients on SQLite, against the real server.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { TimedOut } from '~/lib/async/scope';
import { hideItems, restoreItems } from '~/lib/library/delete';
import { listLibrary } from '~/lib/library/list';
import { deleteAllData } from '~/lib/library/space';
import { composeForView } from '~/lib/snapshot/view';
import { listRecent } from '~/lib/storage/recent';
import { unpair } from '~/lib/sync/pairing';
import { hasWaitingChanges } from '~/lib/sync/push';
import { readSyncStatus } from '~/lib/sync/state';
import { MAX_HTML_BYTES } from '~/types/limits';
import { MAX_RECORD_BYTES, RECORD_TOO_LARGE } from '~/types/sync';
import { openItem } from '../support/library';
import { startSite } from '../support/site';
import { atTime, pairedPhones, syncInTurn } from './support/phone';
import { contentOf } from './support/records';
import { startService } from './support/service';

let service;
let phone;
let tablet;
beforeAll(async () => (service = await startService()));
beforeEach(async () => ([phone, tablet] = await pairedPhones(service)));

async function shared(overrides = {}) {
  const { id } = await phone.save(overrides);
  await syncInTurn(phone, tablet);
  return id;
}

test('a saved item arrives whole and can be found, and an unsaved one stays', async () => {
  const item = await phone.save({ title: 'Quince 🍐', tags: ['fruit'], fonts: [{ format: 'woff2' }], links: [{}, {}] });
  await phone.save({ title: 'Only looked at', saved: false });
  await syncInTurn(phone, tablet);

  expect(await tablet.read(item.id)).toEqual(item);
  expect(await tablet.titles()).toEqual(['Quince 🍐']);
  expect((await listLibrary(tablet.device, { search: 'quince', sort: 'newest', domain: null })).total).toBe(1);
  expect(await listRecent(tablet.device)).toEqual([]);
});

test('a font keeps its format through an edit, though a picture’s format stays on its device', async () => {
  const id = await shared({ fonts: [{ format: 'woff2' }], images: [{ format: 'PNG' }] });
  await phone.tag(id, 'type');
  await syncInTurn(phone, tablet);
  expect(await tablet.read(id)).toMatchObject({
    tags: ['type'],
    fonts: [{ format: 'woff2' }],
    images: [{ format: null }],
  });
});

test('no cookie value, local path or download error is sent', async () => {
  await shared({
    headers: [{ name: 'set-cookie', value: 'session=PRIVATE; Path=/' }],
    faviconPath: 'PRIVATE.ico',
    images: [{ localPath: 'PRIVATE.png' }, { downloadError: 'PRIVATE' }],
    sources: [{ localPath: 'PRIVATE.css' }],
  });
  const sent = JSON.stringify(
    phone.requests.flatMap(({ body }) => JSON.parse(body ?? '{}').records ?? []).map(contentOf),
  );
  expect(sent).toContain('session=');
  expect(sent).not.toContain('PRIVATE');
});

test('with no changes a sync is one request, and a device’s own changes don’t come back', async () => {
  await shared();
  const changes = [];
  for (const { device, requests, sync } of [phone, tablet]) {
    device.onChange((change) => changes.push(change));
    requests.length = 0;
    await sync();
    expect(requests.map(({ method }) => method)).toEqual(['GET']);
  }
  expect(changes).toEqual([]);
});

test('the later edit wins, whichever is sent first', async () => {
  const [one, two] = [await shared(), await shared()];
  await atTime('2030-01-01', () => Promise.all([phone.tag(one, 'early'), tablet.tag(two, 'early')]));
  await atTime('2030-01-02', () => Promise.all([tablet.tag(one, 'late'), phone.tag(two, 'late')]));
  await syncInTurn(phone, tablet, phone);
  for (const { read } of [phone, tablet]) {
    expect([(await read(one)).tags, (await read(two)).tags]).toEqual([['late'], ['late']]);
  }
});

test('of two edits at the same time, the first to reach the server wins, even in mid-sync', async () => {
  const id = await shared();
  await atTime('2030-01-01', () => Promise.all([phone.tag(id, 'phone'), tablet.tag(id, 'tablet')]));
  phone.link = async ({ method, url }, send) => {
    if (method === 'POST' && url.endsWith('sync')) await tablet.sync();
    return send();
  };
  await phone.sync();
  expect([(await phone.read(id)).tags, (await tablet.read(id)).tags]).toEqual([['tablet'], ['tablet']]);
});

test('an edit on a device whose clock is behind still replaces the copy that it edited', async () => {
  const id = await shared();
  await atTime('2001-01-01', () => tablet.tag(id, 'read'));
  await syncInTurn(tablet, phone);
  expect((await phone.read(id)).tags).toEqual(['read']);
});

test('files are fetched again on the other device, stay through an edit, and go with a delete', async () => {
  const site = await startSite();
  const id = await shared({ finalUrl: site.at('/'), images: [{ src: site.at('/4x3.png') }], sources: [] });
  expect(site.requests).toEqual([]);
  await openItem(tablet.device, id).finally(site.close);
  const { images } = await tablet.read(id);
  const file = join(tablet.device.folder, 'files', images[0].localPath);
  expect(await hasWaitingChanges(tablet.device)).toBe(false);

  await phone.tag(id, 'kept');
  await syncInTurn(phone, tablet);
  expect(await tablet.read(id)).toMatchObject({ tags: ['kept'], images });
  expect(existsSync(file)).toBe(true);

  await phone.delete(id);
  await syncInTurn(phone, tablet);
  expect([await tablet.read(id), existsSync(file)]).toEqual([null, false]);
});

test('a delete that can still be undone does not travel', async () => {
  const id = await shared({ title: 'Nearly gone' });
  await hideItems(phone.device, [id]);
  await syncInTurn(phone, tablet);
  expect(await tablet.read(id)).toMatchObject({ deleted: false });
  await restoreItems(phone.device, [id]);
  await syncInTurn(phone, tablet);
  expect([await phone.titles(), await tablet.titles()]).toEqual([['Nearly gone'], ['Nearly gone']]);
});

test('deleting all data on one device leaves the others whole', async () => {
  await shared({ title: 'Safe' });
  await unpair(phone.device, phone.secrets);
  await deleteAllData(phone.device);
  await phone.join(tablet);
  await syncInTurn(phone, tablet);
  expect([await phone.titles(), await tablet.titles()]).toEqual([['Safe'], ['Safe']]);
});

test('an empty library in place of the old one deletes nothing, and is filled again', async () => {
  await shared({ title: 'Kept' });
  await phone.delete(await shared({ title: 'Deleted' }));
  await syncInTurn(phone, tablet);
  await phone.pair({ setupKey: service.setupKey, separate: true });
  await tablet.join(phone);
  await syncInTurn(tablet, phone, tablet);
  expect([await phone.titles(), await tablet.titles()]).toEqual([['Kept'], ['Kept']]);
});

describe('large pages', () => {
  /** Text that compresses little. */
  const noise = (length) => randomBytes(length * 0.75).toString('base64');
  const sentLength = () => phone.requests.reduce((length, { body = '' }) => length + body.length, 0);

  test('one of the largest size syncs over a link that keeps being cut, and no part is sent many times', async () => {
    const html = noise(MAX_HTML_BYTES);
    const { id } = await phone.save({ html });
    phone.link = (_, send) => (phone.requests.length % 25 ? send() : Promise.reject(new Error('ECONNRESET')));
    const failures = [];
    while (await hasWaitingChanges(phone.device)) await phone.sync().catch((error) => failures.push(error));
    await tablet.sync();

    expect(failures.length).toBeGreaterThan(2);
    expect((await tablet.read(id)).html === html).toBe(true);
    expect(sentLength()).toBeLessThan(1.5 * html.length);
  });

  test('on a link too slow for whole portions, small items go first and then the portions shrink', async () => {
    await phone.save({ title: 'Large', html: noise(800_000) });
    await phone.save({ title: 'Small' });
    phone.link = ({ body = '' }, send) => (body.length > 40_000 ? Promise.reject(new TimedOut(15_000)) : send());
    await expect(phone.sync()).rejects.toThrow('Timed out');
    await tablet.sync();
    expect(await tablet.titles()).toEqual(['Small']);

    // Each request then takes five seconds by the clock.
    let now = Date.now();
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 5000));
    await phone
      .sync()
      .catch(() => phone.sync())
      .finally(() => clock.mockRestore());
    await tablet.sync();
    expect(await tablet.titles()).toEqual(['Large', 'Small']);
  });

  test('one over the limit is reported without being sent, and holds up no other', async () => {
    await phone.save({ title: 'Huge' });
    await phone.query('UPDATE captures SET gzip = zeroblob(?)', MAX_RECORD_BYTES);
    await shared({ title: 'Small' });
    expect(await tablet.titles()).toEqual(['Small']);
    expect((await readSyncStatus(phone.device)).refused).toEqual([{ title: 'Huge', refusal: RECORD_TOO_LARGE }]);
    expect(sentLength()).toBeLessThan(100_000);
  });
});

test('a snapshot travels, and the files that it was drawn with are fetched again when it is opened', async () => {
  const site = await startSite({ '/face': { type: 'font/woff2', body: 'wOF2' } });
  const added = `<style>@font-face { src: url(${site.at('/face')}) }</style>`;
  const id = await shared({
    finalUrl: site.at('/'),
    html: '<p>Tides',
    snapshot: { added, pieces: [8, added.length, 0, 8] },
    resources: [{ url: site.at('/face'), kind: 'media' }],
    images: [],
    sources: [],
  });
  await openItem(tablet.device, id).finally(site.close);
  const { html } = await composeForView(tablet.device, await tablet.read(id));
  expect(html).toContain('url("data:font/woff2;base64,d09GMg==") }</style><p>Tides');
});
