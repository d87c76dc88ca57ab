// The sync server. docs/sync.md describes its settings.
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { and, eq } from 'drizzle-orm';
import { formatCount, formatDateTime } from '~/lib/text/format';
import { CODE_MINUTES } from '~/types/sync-pairing';
import { createApp } from './app';
import { readConfig, type Config } from './config';
import { openPostgres, type Database } from './database';
import { openEmbedded } from './embedded';
import { rootCause } from './failures';
import { migrate } from './migrations';
import { newPairingCode } from './pairing';
import { libraries, records } from './schema';
import { loadSecrets } from './secrets';

const SHUTDOWN_GRACE_MS = 5000;
/** Longer than proxies keep an idle connection, so that we never close one just as they use it. */
const KEEP_ALIVE_MS = 130_000;

/** The way back into a library whose devices are all lost. */
async function printPairingCodes(db: Database): Promise<void> {
  console.log(`Pairing codes, each good for ${CODE_MINUTES} minutes:`);
  for (const { id, createdAt } of await db.select().from(libraries).orderBy(libraries.createdAt)) {
    const items = await db.$count(records, and(eq(records.libraryId, id), eq(records.kind, 'capture')));
    const made = formatDateTime(new Date(createdAt).toISOString());
    console.log(`  ${await newPairingCode(db, id, null)}  ${formatCount(items, 'item')}, library made ${made}`);
  }
}

/** Lets the requests in progress finish. */
async function stop(server: Server): Promise<void> {
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

async function serve(db: Database, config: Config, stopAsked: Promise<unknown>): Promise<void> {
  await migrate(db);
  const { tokenSecret, newSetupKey } = await loadSecrets(db, config.replaceSetupKey);
  if (newSetupKey) console.log(`Set-up key: ${newSetupKey}\nIt creates libraries. Keep it: it is not shown again.`);
  else console.log('The set-up key was shown at the first start. For another: npm run server -- --new-setup-key');
  if (config.printPairingCodes) await printPairingCodes(db);

  // Node then discards the body of a refused request, where Hono would cut the connection under its sender.
  const listener = getRequestListener(createApp(db, tokenSecret).fetch, { autoCleanupIncoming: false });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, listener);
  await once(server.listen(config.port, config.host), 'listening');
  const { address, port } = server.address() as AddressInfo;
  console.log(`Sync server listening on http://${isIPv6(address) ? `[${address}]` : address}:${port}`);
  await stopAsked;
  await stop(server);
}

async function main(): Promise<void> {
  // Heard from the start, so that a signal never cuts the making of the database short.
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const config = readConfig(process.env, process.argv.slice(2));
  const { db, close } = config.databaseUrl ? openPostgres(config.databaseUrl) : await openEmbedded(config.dataFolder);
  await serve(db, config, stopAsked).finally(close);
}

main().catch((error: unknown) => {
  const { message, code } = rootCause(error);
  console.error(`The sync server could not run: ${message || code}`);
  process.exitCode = 1;
});
