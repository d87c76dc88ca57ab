import { PlainError } from '~/lib/errors';
import { isRoot } from '../services/install';
import { connect, type Session } from './devtools';
import { ensureChromium } from './find';
import { WEB_VIEW_FLAGS } from './flags';
import { spawnChromium } from './process';

const CLOSE_TIMEOUT_MS = 20_000;
const CLOSE_AGAIN_MS = 1500;

const ignore = (): void => undefined;

/** An empty page with a store of its own in memory, as a web view has on iOS. */
export interface BlankPage {
  session: Session;
  mainFrameId: string;
  /** Has `prepare` set up the page, and each frame that gets a process of its own before that frame runs. */
  prepareFrames(prepare: (session: Session) => Promise<unknown>): Promise<unknown>;
  /** Hears of the downloads that the page starts, all of which are refused. */
  onDownload?(): void;
  close(): void;
}

/** One running Chromium. */
export interface Engine {
  majorVersion: string;
  /** A page with no window costs a third less, but can't be printed. */
  openPage(place: 'hidden' | 'window'): Promise<BlankPage>;
  ended: Promise<void>;
  close(): Promise<void>;
}

/** With no click, Chromium lets pages call on another app once, and for `mailto:` it would not ask. No app takes this. */
async function spendAppLaunch({ session }: BlankPage): Promise<void> {
  await session.send('Page.navigate', { url: 'page-extractor-nothing:' });
}

export async function startEngine(extraFlags: string[] = []): Promise<Engine> {
  const program = ensureChromium();
  // It loads strangers' pages, but its sandbox won't start as root.
  const flags = [...WEB_VIEW_FLAGS, ...(isRoot ? ['--no-sandbox'] : []), ...extraFlags];
  const { toBrowser, fromBrowser, gone, kill } = spawnChromium(program, flags);

  const { browser, openSession } = connect(toBrowser, fromBrowser, kill);
  const version = await browser.send('Browser.getVersion').catch(ignore);
  if (!version) throw new PlainError(`${program} did not start. ${await gone}`.trim());

  const pages = new Map<string, BlankPage>();
  browser.on('Browser.downloadWillBegin', ({ frameId }) => pages.get(frameId)?.onDownload?.());

  // Chromium makes hidden pages only while it has some other page.
  const firstPage = openPage('window').then(spendAppLaunch);
  firstPage.catch(ignore);

  function prepareFrames(session: Session, prepare: (session: Session) => Promise<unknown>): Promise<unknown> {
    session.on('Target.attachedToTarget', ({ sessionId, targetInfo }) => {
      const child = openSession(sessionId);
      // Commands are taken in order, and some are not answered until the frame runs. Workers wait for this too.
      if (targetInfo.type === 'iframe') prepareFrames(child, prepare).catch(ignore);
      child.send('Runtime.runIfWaitingForDebugger').catch(ignore);
    });
    const attaching = { autoAttach: true, waitForDebuggerOnStart: true, flatten: true };
    return Promise.all([prepare(session), session.send('Target.setAutoAttach', attaching)]);
  }

  async function openPage(place: 'hidden' | 'window'): Promise<BlankPage> {
    const hidden = place === 'hidden' && (await firstPage.then(() => true));
    const context = await browser.send('Target.createBrowserContext');
    // Nobody looks at a window either, and a minimized one is not drawn.
    const shape = hidden ? { hidden } : ({ newWindow: true, windowState: 'minimized' } as const);
    const [{ targetId }] = await Promise.all([
      browser.send('Target.createTarget', { ...context, ...shape, url: 'about:blank', background: true }),
      browser.send('Browser.setDownloadBehavior', { ...context, behavior: 'deny', eventsEnabled: true }),
    ]);
    const session = openSession((await browser.send('Target.attachToTarget', { targetId, flatten: true })).sessionId);
    // Not before the page has gone: a hidden one would outlive its store, and take the browser down.
    session.ended
      .then(() => pages.delete(targetId))
      .then(() => browser.send('Target.disposeBrowserContext', context))
      .catch(ignore);
    function close(): void {
      if (!pages.has(targetId)) return;
      browser.send('Target.closeTarget', { targetId }).catch(ignore);
      // The request is lost if another document arrives meanwhile.
      setTimeout(close, CLOSE_AGAIN_MS).unref();
    }
    const page: BlankPage = {
      session,
      mainFrameId: targetId,
      prepareFrames: (prepare) => prepareFrames(session, prepare),
      close,
    };
    pages.set(targetId, page);
    return page;
  }

  return {
    majorVersion: /\d+/.exec(version.product)?.[0] ?? '',
    openPage,
    ended: browser.ended,
    async close() {
      browser.send('Browser.close').catch(ignore);
      const patience = setTimeout(kill, CLOSE_TIMEOUT_MS);
      await gone.finally(() => clearTimeout(patience));
    },
  };
}
