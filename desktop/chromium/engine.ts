import { PlainError } from '~/lib/errors';
import { isRoot } from '../services/install';
import { connect, type Session } from './devtools';
import { ensureChromium } from './find';
import { WEB_VIEW_FLAGS } from './flags';
import { ignore } from './ignore';
import { closePopups } from './popups';
import { spawnChromium } from './process';

const CLOSE_TIMEOUT_MS = 20_000;
const CLOSE_AGAIN_MS = 1500;

/** An empty page. Unless a `Store` opened it, it has a store of its own, as a web view has on iOS. */
export interface BlankPage {
  session: Session;
  mainFrameId: string;
  /** Has `prepare` set up the page, and each frame that gets a process of its own before that frame runs. */
  prepareFrames(prepare: (session: Session) => Promise<unknown>): Promise<unknown>;
  /** Hears of the downloads that the page starts, all of which are refused. */
  onDownload?(): void;
  close(): void;
}

/** A hidden page costs a third less. One in a window can be printed, and only one on a screen is drawn. */
export type Place = 'hidden' | 'window' | 'screen';

const SHAPES = {
  hidden: { hidden: true, background: true },
  window: { newWindow: true, windowState: 'minimized', background: true },
  screen: { newWindow: true },
} as const;

/** Cookies and page storage in memory, which its pages share. */
export interface Store {
  /** For the browser's commands. */
  context: { browserContextId: string };
  openPage(place: Place): Promise<BlankPage>;
  /** Closes its pages too. */
  dispose(): Promise<void>;
}

/** One running Chromium. */
export interface Engine {
  majorVersion: string;
  browser: Session;
  openPage(place: Place): Promise<BlankPage>;
  openStore(): Promise<Store>;
  ended: Promise<void>;
  close(): Promise<void>;
}

/** With no click, Chromium lets pages call on another app once, and for `mailto:` it would not ask. No app takes this. */
async function spendAppLaunch(page: BlankPage): Promise<BlankPage> {
  await page.session.send('Page.navigate', { url: 'page-extractor-nothing:' });
  return page;
}

export async function startEngine(extraFlags: string[] = []): Promise<Engine> {
  const program = ensureChromium();
  // It loads strangers' pages, but its sandbox won't start as root.
  const flags = [...WEB_VIEW_FLAGS, ...(isRoot ? ['--no-sandbox'] : []), ...extraFlags];
  const { toBrowser, fromBrowser, gone, kill } = spawnChromium(program, flags);

  const { browser, openSession } = connect(toBrowser, fromBrowser, kill);
  const version = await browser.send('Browser.getVersion').catch(ignore);
  if (!version) throw new PlainError(`${program} did not start. ${await gone}`.trim());

  let popupGuard: Promise<void> | undefined;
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

  async function openPageIn(context: Store['context'], place: Place): Promise<BlankPage> {
    if (place !== 'window') await firstPage;
    // Only a click lets a page open a window.
    if (place === 'screen') await (popupGuard ??= closePopups({ browser, openSession }));
    const [{ targetId }] = await Promise.all([
      browser.send('Target.createTarget', { ...context, ...SHAPES[place], url: 'about:blank' }),
      browser.send('Browser.setDownloadBehavior', { ...context, behavior: 'deny', eventsEnabled: true }),
    ]);
    const session = openSession((await browser.send('Target.attachToTarget', { targetId, flatten: true })).sessionId);
    void session.ended.then(() => pages.delete(targetId));
    // A click gives all pages that one call back.
    if (place === 'screen') session.ended.then(() => firstPage.then(spendAppLaunch)).catch(ignore);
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

  async function openStore(): Promise<Store> {
    const context = await browser.send('Target.createBrowserContext');
    const own = new Set<Promise<BlankPage>>();
    let isDisposed = false;
    return {
      context,
      async openPage(place) {
        if (isDisposed) throw new Error('its store is closed');
        const page = openPageIn(context, place);
        own.add(page);
        void page.then(({ session }) => session.ended, ignore).then(() => own.delete(page));
        return page;
      },
      async dispose() {
        isDisposed = true;
        for (const page of own) page.then(({ close }) => close(), ignore);
        // Not before the pages have gone: a hidden one would outlive its store, and take the browser down.
        await Promise.allSettled([...own].map(async (page) => (await page).session.ended));
        await browser.send('Target.disposeBrowserContext', context).catch(ignore);
      },
    };
  }

  async function openPage(place: Place): Promise<BlankPage> {
    const store = await openStore();
    const page = await store.openPage(place);
    void page.session.ended.then(store.dispose);
    return page;
  }

  return {
    browser,
    openStore,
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
