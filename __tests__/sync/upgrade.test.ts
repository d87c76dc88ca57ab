// Opens what release 1.0.0 wrote.
import { listJobs } from '~/lib/batch/queue';
import { recoverStorage } from '~/lib/library/recover';
import { readExtraction } from '~/lib/storage/extractions';
import { completeReleasedItem } from '~/lib/storage/migrations/007/released-item';
import { makeExtraction } from '../factories/extraction';
import { openDevice } from '../support/device';
import { databaseHolds, filesIn, pathsOf, rowsOf, titlesFound } from '../support/library';
import { released, unpackReleasedDevice } from '../support/released-data';
import { tempFolder } from '../support/temp-folder';
import { openPhone, syncInTurn } from './support/phone';
import { newDatabase, runOn, SERVICE_URL, startService } from './support/service';

const sample = released.items.find(({ tags }) => tags.length);
const openReleased = (adapt?) => openDevice({ folder: unpackReleasedDevice(tempFolder()), adapt });
const schemaOf = (device) => rowsOf(device, 'SELECT name, sql FROM sqlite_schema ORDER BY name');

async function expectWhole(device) {
  for (const { headers, ...item } of released.items) {
    expect(await readExtraction(device, item.id)).toMatchObject({
      ...item,
      headers: headers.map(({ name }) => ({ name })),
    });
  }
  expect(await titlesFound(device, '潮汐 harmonic')).toEqual([sample.title]);
  expect(await titlesFound(device)).toHaveLength(3);
}

test('a device keeps its items, files, verdicts and queue, and loses the cookie values that had been missed', async () => {
  const folder = unpackReleasedDevice(tempFolder());
  expect(databaseHolds(folder, 'OPENSESAME')).toBe(true);
  const device = openDevice({ folder });
  await recoverStorage(device);

  await expectWhole(device);
  expect((await readExtraction(device, sample.id)).links[0].texts).toEqual([sample.links[0].text]);
  expect(device.db.upgrade.getState()).toEqual({ done: 4, total: 4 });
  expect(filesIn(folder)).toEqual(pathsOf(sample));
  expect(await listJobs(device)).toMatchObject(released.jobs.map(({ id, url, state }) => ({ id, url, state })));
  expect(await schemaOf(device)).toEqual(await schemaOf(openDevice()));
  expect(await rowsOf(device, 'PRAGMA auto_vacuum')).toEqual([{ auto_vacuum: 2 }]);
  const items = await Promise.all(released.items.map(({ id }) => readExtraction(device, id)));
  expect([JSON.stringify(items).includes('OPENSESAME'), databaseHolds(folder, 'OPENSESAME')]).toEqual([false, false]);
});

test('an item gets the newer fields that follow from its own', () => {
  const images = [{ alt: null, downloadError: 'The server answered with status 404.' }];
  const item = makeExtraction({ images, links: [{ text: '' }], meta: [{ key: 'charset', value: 'Shift_JIS' }] });
  expect(completeReleasedItem(item)).toMatchObject({
    images: [{ altMissing: true, errorStatus: 404 }],
    links: [{ texts: [], nameMissing: true }],
    sources: [{ fallbackCharset: 'Shift_JIS' }],
  });
});

test('an upgrade that runs out of space at any point loses nothing, and goes on at the next try', async () => {
  let stops = 0;
  for (let allowed = 3, isCut = true; isCut; allowed += 5) {
    let calls = 0;
    const orFull =
      (call) =>
      (...values) =>
        ++calls === allowed ? Promise.reject(new Error('SQLITE_FULL')) : call(...values);
    const device = openReleased(({ sql }) => ({ sql: { ...sql, exec: orFull(sql.exec), query: orFull(sql.query) } }));
    await device.db.ready.catch(() => stops++);
    isCut = calls >= allowed;
    calls = allowed;
    device.db.reopen();
    await expectWhole(device);
    device.kill();
  }
  expect(stops).toBeGreaterThan(20);
});

test('the device is still paired and sends only what was waiting, and a new one gets everything from the server', async () => {
  const database = await newDatabase();
  await runOn(database, released.serverStatements);
  const service = await startService(database);
  // The token was good for a year from then.
  await service.setClock(Date.parse(sample.fetchedAt) - Date.now());
  const [phone, newcomer] = [openPhone(service, unpackReleasedDevice(tempFolder())), openPhone(service)];
  await phone.query('UPDATE sync_pairing SET server_url = ?', SERVICE_URL);
  await newcomer.join(phone);
  await newcomer.sync();
  expect(await newcomer.titles()).toEqual(['Deleted offline', sample.title, 'Untagged offline'].sort());

  await syncInTurn(phone, newcomer);
  const sent = phone.requests.flatMap(({ body }) => JSON.parse(body ?? '{}').records ?? []);
  expect(sent.map(({ kind }) => kind)).toEqual(['item', 'tags', 'tags', 'capture', 'capture']);
  expect(await newcomer.titles()).toEqual([sample.title, 'Saved offline', 'Untagged offline'].sort());
  const LOCAL = /^(faviconPath|localPath|downloadError|bytes|format)$/;
  const shared = (item) => JSON.parse(JSON.stringify(item, (field, value) => (LOCAL.test(field) ? undefined : value)));
  for (const { id } of released.items.filter(({ saved }) => saved)) {
    expect(shared(await newcomer.read(id))).toEqual(shared(await phone.read(id)));
  }
});
