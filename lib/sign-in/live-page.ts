// A page that the user sees and works in, and its extraction as it then stands.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseWebUrl } from '~/lib/address/parse-url';
import { within } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { desktopUserAgent } from '~/lib/extraction/desktop-version';
import type { ExtractOptions, PageResult } from '~/lib/extraction/extract-page';
import type { Browser, LiveViewHandle, WebViewEvent } from '~/types/platform';
import { extractSignedIn } from './extract';
import { liveChange, opening, type LiveState } from './live-state';

const ARRIVAL_WAIT_MS = 3000;
/** The app may be ended with the page still open. */
const SAVE_AFTER_MS = 1500;

export interface LivePage {
  state: StoreApi<LiveState>;
  goBack(): void;
  reload(): void;
  /** Starts again at this address, or else at the first, with the sign-in as it stands. */
  open(url?: string): void;
  dismissNotice(): void;
  cover(isCovered: boolean): void;
  /** Waits a moment for an address that is loading, since the user may have just sent a form. */
  whenLoaded(): Promise<void>;
  /** Reads the document on the screen, with no reload. */
  extract(options: ExtractOptions): Promise<PageResult>;
  close(): void;
}

function readTyped(json: string): string[] {
  try {
    return z.array(z.string()).parse(JSON.parse(json));
  } catch {
    return [];
  }
}

/** Opens a valid address in a live view. From now on its site uses the sign-in store. */
export async function openLivePage(device: Device, address: string, isDesktop = false): Promise<LivePage> {
  const { platform, signIns } = device;
  const desktop = isDesktop ? { userAgent: desktopUserAgent(await platform.userAgent()) } : undefined;
  await signIns.add(address);

  const inPage = (call: string): string => `${platform.scripts.signIn};__signInPage.goLive();${call};true;`;
  const state = createStore(() => opening(0, address));
  const listeners = new Set<(event: WebViewEvent) => void>();
  let view: LiveViewHandle | undefined;
  let isCovered = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  const applyCover = (): void => view?.inject(inPage(`__signInPage.cover(${isCovered})`));

  function onEvent(event: WebViewEvent): void {
    if (event.type !== 'message') state.setState(liveChange(state.getState(), event));
    if (event.type === 'request' || event.type === 'navigation') {
      const origin = parseWebUrl(event.url)?.origin;
      if (origin) signIns.noteOrigin(origin);
      clearTimeout(saveTimer);
      if (event.type === 'navigation') saveTimer = setTimeout(signIns.save, SAVE_AFTER_MS);
    }
    // Android can lose the early script.
    if (event.type === 'navigation') applyCover();
    listeners.forEach((listener) => listener(event));
  }

  function open(url = address): void {
    view?.close();
    view = platform.openLiveView({ url, desktop, signedIn: true, earlyScript: inPage('') }, onEvent);
    state.setState(opening(view.id, url));
  }

  const untrack = signIns.trackView(() => {
    close();
    onEvent({ type: 'error', description: 'you signed out' });
  });

  function close(): void {
    clearTimeout(saveTimer);
    view?.close();
    untrack();
  }

  /** Lends the view to the pipeline, and tells it how the document came. */
  const attach: Browser['openWebView'] = (_options, listener) => {
    const { url, pendingUrl, httpError } = state.getState();
    listeners.add(listener);
    void Promise.resolve().then(() => {
      for (const known of [url, pendingUrl]) if (known) listener({ type: 'request', url: known });
      if (httpError) listener(httpError);
    });
    return { inject: (script) => view?.inject(script), close: () => void listeners.delete(listener) };
  };

  async function whenLoaded(signal?: AbortSignal): Promise<void> {
    if (!state.getState().pendingUrl) return;
    let unsubscribe: (() => void) | undefined;
    const arrived = new Promise<void>((resolve) => {
      unsubscribe = state.subscribe(({ pendingUrl, failure }) => (!pendingUrl || failure) && resolve());
    });
    await within(ARRIVAL_WAIT_MS, arrived, signal).finally(unsubscribe);
  }

  async function extract(options: ExtractOptions): Promise<PageResult> {
    await whenLoaded(options.signal);
    const { url, pendingUrl, failure } = state.getState();
    const shown = url ?? pendingUrl;
    if (failure || !shown) throw new PlainError(failure?.message ?? 'There is no web page to extract here.');
    await signIns.add(shown);

    const token = platform.randomId();
    let typed: string[] = [];
    function takeTyped(event: WebViewEvent): void {
      if (event.type === 'message' && event.data.startsWith(token)) typed = readTyped(event.data.slice(token.length));
    }
    listeners.add(takeTyped);
    view?.inject(inPage(`__signInPage.postTyped(${JSON.stringify(token)})`));
    const live = { openWebView: attach, isLive: true, typedSecrets: () => typed };
    const result = await extractSignedIn(device, shown, { ...options, desktop: isDesktop }, live).finally(() =>
      listeners.delete(takeTyped),
    );
    result.extraction.requestedUrl = result.extraction.finalUrl;
    await signIns.add(result.extraction.finalUrl);
    return result;
  }

  open();
  return {
    state,
    open,
    whenLoaded,
    extract,
    close,
    goBack: () => view?.goBack(),
    reload() {
      const { url, pendingUrl, failure } = state.getState();
      // Engines differ in what a view holds after a failure, and one that has crashed is of no more use.
      if (failure || !url) open(failure?.url || pendingUrl || address);
      else view?.reload();
    },
    dismissNotice: () => state.setState({ notice: null }),
    cover(shouldCover) {
      isCovered = shouldCover;
      applyCover();
    },
  };
}
