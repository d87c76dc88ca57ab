// The server as its operator meets it.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { readConfig } from '~/server/config';
import { filesUnder } from '../support/files-under';
import { until } from '../support/until';
import { openPhone, pairedPhones, syncInTurn } from './support/phone';
import { makeRecord, tombstoneOf } from './support/records';
import { startServerProcess } from './support/server-process';
import { administer, newDatabase, POSTGRES_URL, runOn, SPEAKS_PROTOCOL, startService } from './support/service';

let service;
let firstOutput;
beforeAll(async () => {
  service = await startService();
  firstOutput = service.output();
});

test('it needs no settings, and listens on loopback unless told otherwise', () => {
  expect(readConfig({ HOST: ' ', PORT: '' }, [])).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    databaseUrl: undefined,
  });
  expect(readConfig({ DATA_DIR: 'here', INIT_CWD: '/srv' }, []).dataFolder).toBe('/srv/here');
  expect(() => readConfig({ PORT: 'eighty' }, [])).toThrow('PORT');
  expect(() => readConfig({ DATABASE_URL: 'mysql://db' }, [])).toThrow('DATABASE_URL: Must begin with postgres://');
});

test('at the first start, one instance prints the set-up key, and all are healthy', async () => {
  expect(firstOutput.match(/Set-up key: (\w{4}-){4}\w{4}\n/g)).toHaveLength(1);
  for (const { url } of service.instances) {
    expect(url).toMatch('http://127.0.0.1:');
    expect(await (await fetch(`${url}health`)).json()).toEqual({ status: 'ok' });
  }
});

if (POSTGRES_URL) {
  test('it carries on after PostgreSQL has dropped its connections', async () => {
    const name = new URL(service.database.DATABASE_URL).pathname.slice(1);
    await administer(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`);
    for (const { url } of service.instances) {
      await fetch(`${url}health`);
      expect((await fetch(`${url}health`)).status).toBe(200);
    }
  });
} else {
  test('a second server on the same folder is refused', async () => {
    await expect(startServerProcess(service.database)).rejects.toThrow(/Exit status 1: .*Another server is using/);
  });

  const push = (member, record) => service.ask('POST', 'sync', { ...member, body: { records: [record] } });
  const capture = (text) => makeRecord('capture', randomUUID(), '2030-01-01T00:00:00Z', text.repeat(2000));

  test('a push is synced to disk before it is acknowledged', async () => {
    const member = await service.newLibrary();
    const before = await service.instances[0].probe();
    await push(member, capture('Kept'));
    expect((await service.instances[0].probe()).fsyncs).toBeGreaterThan(before.fsyncs);
  });

  test('deleted text leaves the tables’ files and the log, even if a kill comes first', async () => {
    const { DATA_DIR } = service.database;
    const isOnDisk = (text) => filesUnder(DATA_DIR).some((path) => readFileSync(join(DATA_DIR, path)).includes(text));
    const [member, doomed] = [await service.newLibrary(), capture('XYLOGRAPHY')];
    for (const record of [doomed, capture('QUOKKAWORD'), tombstoneOf(doomed.id, '2031-01-01T00:00:00Z')])
      await push(member, record);
    await service.stop('SIGKILL');
    await service.start();
    await service.stop();
    expect([isOnDisk('XYLOGRAPHY'), isOnDisk('QUOKKAWORD')]).toEqual([false, true]);
    await service.start();
  });
}

test('a stop lets a request finish, and the operator can get a new key and a way back into a library', async () => {
  const [lost] = await pairedPhones(service, 1);
  await lost.save({ title: 'Backed up' });
  await lost.sync();

  const { url } = service.instances[0];
  const authorization = `Bearer ${await lost.secrets.getItem('sync-token')}`;
  const body = '{"records":[]}';
  const headers = { ...SPEAKS_PROTOCOL, authorization, expect: '100-continue', 'content-length': body.length };
  const unfinished = request(`${url}sync`, { method: 'POST', headers, agent: false });
  await once(unfinished, 'continue');
  const stopped = service.stop();
  await until(async () => !(await fetch(`${url}health`).catch(() => null))?.ok);
  expect((await once(unfinished.end(body), 'response'))[0].resume().statusCode).toBe(200);
  expect(new Set(await stopped)).toEqual(new Set([0]));

  const { setupKey } = service;
  await service.start({ count: 1, args: ['--new-setup-key', '--pairing-codes'] });
  const replacement = openPhone(service);
  await expect(replacement.pair({ setupKey })).rejects.toThrow('set-up key');
  await replacement.pair({ code: /(\S+) {2}1 item, library made .*\nSync server/.exec(service.output())[1] });
  await replacement.sync();
  expect(await replacement.titles()).toEqual(['Backed up']);
});

test('after a restore from a backup, the devices put back what the server lost', async () => {
  const [phone, tablet, away] = await pairedPhones(service, 3);
  const doomed = await phone.save({ title: 'Deleted after the backup' });
  await syncInTurn(phone, tablet, away);
  await service.stop();
  const backup = await newDatabase(service.database);
  await service.start();
  expect(service.output()).not.toMatch(service.setupKey);

  await phone.delete(doomed.id);
  await phone.save({ title: 'Saved after the backup' });
  await syncInTurn(phone, tablet);
  await service.stop();
  service.database = backup;
  await service.start();

  await away.save({ title: 'Saved after the restore' });
  await syncInTurn(away, tablet, away, phone);
  for (const { titles } of [phone, tablet, away]) {
    expect(await titles()).toEqual(['Saved after the backup', 'Saved after the restore']);
  }
});

test('a thousand wrong guesses in a minute stop all pairing, whatever addresses they claim', async () => {
  const then = Date.parse('2100-01-01');
  const guesses = `INSERT INTO wrong_guesses SELECT number::text, ${then} FROM generate_series(1, 999) AS number`;
  await service.stop();
  await runOn(service.database, [guesses]);
  await service.start({ count: 1 });
  await service.setClock(then - Date.now());
  const guess = async () => (await service.ask('POST', 'devices', { body: { code: 'ZZZZ-ZZZZ' } })).status;
  expect([await guess(), await guess()]).toEqual([403, 429]);
  await service.setClock(0);
});
