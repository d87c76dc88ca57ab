import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { PlainError } from '~/lib/errors';
import { isRoot } from '../services/install';
import { connect, type Session } from './devtools';
import { ensureChromium } from './find';
import { WEB_VIEW_FLAGS } from './flags';

const START_TIMEOUT_MS = 120_000;
const KEPT_LOG_LENGTH = 500;

/** An empty page with a store of its own in memory, as a web view has on iOS. */
export interface BlankPage {
  session: Session;
  mainFrameId: string;
  /** Hears of the downloads that the page starts, all of which are refused. */
  onDownload?(): void;
  close(): void;
}

/** One running Chromium. */
export interface Engine {
  majorVersion: string;
  openPage(): Promise<BlankPage>;
  ended: Promise<void>;
  close(): Promise<void>;
}

export async function startEngine(extraFlags: string[] = []): Promise<Engine> {
  const program = ensureChromium();
  const profile = mkdtempSync(join(tmpdir(), 'page-extractor-engine-'));
  // It loads strangers' pages, but its sandbox won't start as root.
  const flags = [...WEB_VIEW_FLAGS, ...(isRoot ? ['--no-sandbox'] : []), ...extraFlags];
  const child = spawn(program, [...flags, '--remote-debugging-pipe', `--user-data-dir=${profile}`], {
    stdio: ['ignore', 'ignore', 'pipe', 'pipe', 'pipe'],
  });
  let log = '';
  child.stderr?.on('data', (text) => (log = `${log}${text}`.slice(-KEPT_LOG_LENGTH)));
  child.on('error', ({ message }) => (log = message));

  /** Its other processes follow by themselves. */
  function destroy(): void {
    process.off('exit', destroy);
    child.kill('SIGKILL');
    rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
  }
  process.on('exit', destroy);
  const gone = new Promise((resolve) => child.on('close', resolve)).then(destroy);

  const { browser, attach } = connect(child.stdio[3] as Writable, child.stdio[4] as Readable);
  const deadline = setTimeout(destroy, START_TIMEOUT_MS);
  const version = await browser.send('Browser.getVersion').catch(() => gone);
  clearTimeout(deadline);
  if (!version) throw new PlainError(`${program} did not start. ${log}`.trim());

  const pages = new Map<string, BlankPage>();
  browser.on('Browser.downloadWillBegin', ({ frameId }) => pages.get(frameId)?.onDownload?.());

  async function openPage(): Promise<BlankPage> {
    const context = await browser.send('Target.createBrowserContext');
    const [{ targetId }] = await Promise.all([
      browser.send('Target.createTarget', { ...context, url: 'about:blank' }),
      browser.send('Browser.setDownloadBehavior', { ...context, behavior: 'deny', eventsEnabled: true }),
    ]);
    function close(): void {
      pages.delete(targetId);
      browser.send('Target.disposeBrowserContext', context).catch(() => undefined);
    }
    const page = { session: await attach(targetId), mainFrameId: targetId, close };
    pages.set(targetId, page);
    return page;
  }

  return {
    majorVersion: /\d+/.exec(version.product)?.[0] ?? '',
    openPage,
    ended: browser.ended,
    async close() {
      browser.send('Browser.close').catch(() => undefined);
      await gone;
    },
  };
}
