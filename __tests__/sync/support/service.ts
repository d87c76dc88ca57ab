import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { PROTOCOL, PROTOCOL_HEADER } from '~/types/sync';
import { stopBeforeFoldersGo, tempFolder } from '../../support/temp-folder';
import { startServerProcess } from './server-process';

// Starting servers and syncing the largest pages take minutes on a machine that is both slow and busy.
jest.setTimeout(600_000);

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
/** What devices take for the service's address. Nothing listens there: `route` picks an instance for each request. */
export const SERVICE_URL = 'http://127.0.0.1:1/';

export const SPEAKS_PROTOCOL = { [PROTOCOL_HEADER]: String(PROTOCOL) };

export async function administer(statement) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The server's settings for a new database, empty or a copy of another. */
export async function newDatabase(original?) {
  if (!POSTGRES_URL) {
    const folder = tempFolder();
    if (original) cpSync(original.DATA_DIR, folder, { recursive: true });
    return { DATA_DIR: folder };
  }
  const name = `sync_${randomUUID().replaceAll('-', '')}`;
  const template = original ? new URL(original.DATABASE_URL).pathname.slice(1) : 'template0';
  await administer(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  return { DATABASE_URL: new URL(name, POSTGRES_URL).href };
}

/** Runs statements on a database whose server is stopped. */
export async function runOn(database, statements) {
  const command = ['--import', 'tsx', '__tests__/sync/support/prepare-database.ts'];
  const running = promisify(execFile)(process.execPath, command, {
    env: { ...process.env, DATABASE_URL: '', ...database },
  });
  running.child.stdin.end(JSON.stringify(statements));
  await running;
}

/** The real server, until the file ends: two instances that take requests in turn on PostgreSQL, or one on PGlite. */
export async function startService(database?) {
  let turn = 0;
  const service = {
    database: database ?? (await newDatabase()),
    instances: [],
    setupKey: '',
    async start({ count = POSTGRES_URL ? 2 : 1, args = [] } = {}) {
      const starts = Array.from({ length: count }, () => startServerProcess(service.database, args));
      service.instances = await Promise.all(starts);
      service.setupKey = service.instances.find(({ setupKey }) => setupKey)?.setupKey ?? service.setupKey;
    },
    stop: (signal?) => Promise.all(service.instances.map((instance) => instance.stop(signal))),
    setClock: (aheadMs) => Promise.all(service.instances.map((instance) => instance.probe(aheadMs))),
    output: () => service.instances.map((instance) => instance.output()).join(''),
    route: (url) => url.replace(SERVICE_URL, service.instances[turn++ % service.instances.length].url),

    /** A request with no client in between. A string body is sent as it is. */
    async ask(method, path, { token = undefined, body = undefined, headers = {} } = {}) {
      const response = await fetch(service.route(SERVICE_URL + path), {
        method,
        headers: { ...SPEAKS_PROTOCOL, ...headers, ...(token && { authorization: `Bearer ${token}` }) },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      return { status: response.status, headers: response.headers, body: JSON.parse(await response.text()) };
    },
    newLibrary: async () =>
      (await service.ask('POST', 'libraries', { body: { setupKey: service.setupKey, separate: true } })).body,
    newCode: async ({ token }) => (await service.ask('POST', 'codes', { token })).body.code,
    join: async (member) =>
      (await service.ask('POST', 'devices', { body: { code: await service.newCode(member) } })).body,
  };
  stopBeforeFoldersGo(service.stop);
  await service.start();
  return service;
}
