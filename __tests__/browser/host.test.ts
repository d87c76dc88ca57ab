import { once } from 'node:events';
import WebSocket from 'ws';
import { startHost } from '~/desktop/host/server';
import { openChannel } from '~/lib/host-channel';
import { HOST_TAKEN_OVER } from '~/types/host';
import { loopbackOnly } from '../support/network';
import { tempFolder } from '../support/temp-folder';

let host, origin, secret;
beforeAll(async () => {
  host = await startHost({ projectFolder: process.cwd(), dataFolder: tempFolder(), network: loopbackOnly() });
  [origin, secret] = host.appUrl.split('/#secret=');
});
afterAll(() => host.close());

async function connect(offered = secret) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/host?secret=${offered}`);
  await once(socket, 'open');
  return {
    socket,
    calls: openChannel({}, { send: (bytes) => socket.send(bytes), onMessage: (take) => socket.on('message', take) }),
  };
}

test('listens on loopback and obeys only a page with the secret', async () => {
  expect(new URL(origin).hostname).toBe('127.0.0.1');
  for (const guess of ['', 'f'.repeat(secret.length)]) {
    await expect(connect(guess)).rejects.toThrow('401');
    expect((await fetch(`${origin}/files?secret=${guess}&path=a`)).status).toBe(403);
  }
});

test('serves stored files so that they can’t run, and nothing outside their folder', async () => {
  const { calls } = await connect();
  await calls.append('items/a.svg', new TextEncoder().encode('<svg/>'));
  const get = (path) => fetch(`${origin}/files?${new URLSearchParams({ secret, path })}`);
  expect((await get('items/a.svg')).headers.get('content-security-policy')).toMatch(/^sandbox/);
  expect((await get('../library.db')).status).toBe(404);
  await expect(calls.read('../library.db')).rejects.toThrow('outside the files folder');
});

test('a new tab takes over, and what the old one left unfinished is rolled back', async () => {
  const old = await connect();
  await old.calls.exec('CREATE TABLE notes (text); BEGIN; INSERT INTO notes VALUES (1)');
  const closed = once(old.socket, 'close');
  const { calls } = await connect();
  expect(await calls.query('SELECT * FROM notes')).toEqual([]);
  expect((await closed)[0]).toBe(HOST_TAKEN_OVER);
});
