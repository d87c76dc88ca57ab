// `npm start`: runs the app on this computer.
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import open from 'open';
import { messageOf } from '~/lib/errors';
import { startHost } from './host/server';
import { ensureChromium } from './chromium/find';

async function main(): Promise<void> {
  ensureChromium();
  const dataFolder = process.env.PAGE_EXTRACTOR_DATA || join(homedir(), '.page-extractor');
  const host = await startHost({
    projectFolder: fileURLToPath(new URL('../..', import.meta.url)),
    dataFolder,
    port: Number(process.env.PORT ?? 0),
  });
  console.log(`Page Extractor is running at ${host.appUrl}`);
  console.log(`A page to try without internet: ${host.sampleUrl}`);
  console.log(`Your library is kept in ${dataFolder}. Press Ctrl+C to stop.`);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.once(signal, () => void host.close().then(() => process.exit()));
  // With no browser to open, the printed address is enough.
  await open(host.appUrl).catch(() => undefined);
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exit(1);
});
