// One store in Chromium's memory for all signed-in views, as on iOS. To outlast the app, its cookies and localStorage go to a file.
import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { isLoopback } from '~/lib/address/reach';
import { within } from '~/lib/async/scope';
import { cookieHeader, parseSetCookie } from '~/lib/http/cookies';
import type { SignInStore } from '~/types/platform';
import type { Engine, Place, Store } from '../chromium/engine';
import { ignore } from '../chromium/ignore';
import { createBlankView, type BlankView } from './web-views';

const SAME_SITE = { lax: 'Lax', strict: 'Strict', none: 'None' } as const;
/** A page of the same site may keep the process busy. */
const STORAGE_WAIT_MS = 10_000;

interface OpenStore {
  engine: Engine;
  store: Store;
}

interface Saved {
  note: string;
  cookies: Awaited<ReturnType<typeof cookiesIn>>;
  /** By origin. */
  localStorage: Record<string, string[][]>;
}

export interface DesktopSignInStore extends SignInStore {
  blankView(place: Place): Promise<BlankView>;
  close(): void;
}

async function cookiesIn({ engine, store }: OpenStore) {
  return (await engine.browser.send('Storage.getCookies', store.context)).cookies;
}

/** Evaluates an expression in an empty document of `origin`, with no request. */
async function evaluateAt(store: Store, origin: string, expression: string): Promise<string[][] | undefined> {
  const { session, close } = await store.openPage('hidden');
  const empty = { responseCode: 200, responseHeaders: [{ name: 'content-type', value: 'text/html' }], body: '' };
  session.on('Fetch.requestPaused', ({ requestId }) =>
    session.send('Fetch.fulfillRequest', { requestId, ...empty }).catch(ignore),
  );
  try {
    await session.send('Network.enable');
    await session.send('Network.setBypassServiceWorker', { bypass: true });
    await session.send('Fetch.enable');
    await session.send('Page.navigate', { url: origin });
    return (await within(STORAGE_WAIT_MS, session.send('Runtime.evaluate', { expression, returnByValue: true })))
      ?.result.value;
  } finally {
    close();
  }
}

export function openSignInStore(runningEngine: () => Promise<Engine>, file: string): DesktopSignInStore {
  let opened: Promise<OpenStore> | undefined;
  /** The origins at which views have been since the last save. */
  const changed = new Set<string>();

  function readSaved(): Saved | null {
    try {
      return JSON.parse(readFileSync(file, 'utf8'));
    } catch {
      return null;
    }
  }

  async function restore(): Promise<OpenStore> {
    const engine = await runningEngine();
    void engine.ended.then(close);
    const store = await engine.openStore();
    const { cookies = [], localStorage = {} } = readSaved() ?? {};
    if (cookies.length) await engine.browser.send('Storage.setCookies', { ...store.context, cookies });
    for (const [origin, items] of Object.entries(localStorage)) {
      await evaluateAt(store, origin, `for (const item of ${JSON.stringify(items)}) localStorage.setItem(...item)`);
    }
    return { engine, store };
  }

  const open = (): Promise<OpenStore> =>
    (opened ??= restore().catch((error: unknown) => {
      opened = undefined;
      throw error;
    }));

  function close(): void {
    opened?.then(({ store }) => store.dispose(), ignore);
    opened = undefined;
    changed.clear();
  }

  async function save(note: string): Promise<void> {
    const source = opened;
    const saved: Saved = { cookies: [], localStorage: {}, ...readSaved(), note };
    if (source) {
      for (const origin of [...changed]) {
        changed.delete(origin);
        const items = await evaluateAt((await source).store, origin, 'Object.entries(localStorage)');
        if (items?.length) saved.localStorage[origin] = items;
        else if (items) delete saved.localStorage[origin];
      }
      saved.cookies = await cookiesIn(await source);
      // It was cleared meanwhile.
      if (source !== opened) return;
    }
    writeFileSync(`${file}.new`, JSON.stringify(saved), { mode: 0o600 });
    renameSync(`${file}.new`, file);
  }

  function removeFile(): void {
    for (const path of [file, `${file}.new`]) rmSync(path, { force: true });
  }

  return {
    isSeparate: true,
    close,
    async blankView(place) {
      const { engine, store } = await open();
      const view = await createBlankView(engine, store, place);
      const closeView = view.close;
      let origin: string | undefined;
      view.session.on('Page.frameNavigated', ({ frame }) => {
        if (!frame.parentId && frame.securityOrigin.startsWith('http')) changed.add((origin = frame.securityOrigin));
      });
      view.close = () => {
        if (origin) changed.add(origin);
        closeView();
      };
      return view;
    },
    async cookieHeader(url) {
      const jar = (await cookiesIn(await open()))
        .filter(({ partitionKey }) => !partitionKey?.hasCrossSiteAncestor)
        .map((cookie) => ({
          ...cookie,
          host: cookie.domain.replace(/^\./, ''),
          subdomains: cookie.domain.startsWith('.'),
        }))
        // Chromium takes this computer's own addresses for secure.
        .map((cookie) => ({ ...cookie, secure: cookie.secure && !isLoopback(url) }));
      return cookieHeader(jar, new URL(url));
    },
    async setCookie(url, header) {
      const parsed = parseSetCookie(new URL(url), header);
      if (!parsed) return;
      const { host, subdomains, expiresAt, sameSite, ...rest } = parsed;
      const cookie = {
        ...rest,
        url,
        domain: subdomains ? `.${host}` : undefined,
        sameSite: sameSite && SAME_SITE[sameSite],
        // A time of 0 would mean none.
        expires: expiresAt === undefined ? undefined : Math.max(1, expiresAt / 1000),
      };
      const { engine, store } = await open();
      await engine.browser.send('Storage.setCookies', { ...store.context, cookies: [cookie] });
    },
    keep: async (note) => (note === null ? removeFile() : save(note)),
    readNote: async () => readSaved()?.note ?? null,
    async clear() {
      removeFile();
      close();
    },
  };
}
