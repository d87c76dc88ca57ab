import type { ZodType } from 'zod';
import { parseWebUrl, withoutFragment } from '~/lib/address/parse-url';
import { foregroundNow } from '~/lib/async/foreground';
import { PlainError } from '~/lib/errors';
import { networkError } from '~/lib/http/failure';
import { ARRIVED, STATUS_CALL } from '~/lib/text/frames';
import { pageStatusSchema, replySchema, type PageStatus } from '~/types/messages';
import { PAGE_GLOBALS } from '~/types/page-globals';
import type { Browser, ViewSource, WebViewEvent } from '~/types/platform';
import { createInbox } from './inbox';
import { isPageType, NotAPage, overLimit } from './refusals';
import { createViewHistory, type LoadedDocument } from './view-history';

/** The app does the timing, since a hidden page's own timers may stall. */
const PROBE_INTERVAL_MS = 25;
/** A probe is lost between two documents, so an unanswered one is sent again, ever later in case the page is only busy. */
const PROBE_RETRY_MS = { first: 50, last: 1000 };
/** How long the engine gets to name a new address, or to say why it shows an error page of its own. */
const STRAY_GRACE_MS = 1000;
const FALSE_ADDRESS = 'This page could not be read: it gave a false address.';

/** In the collector's scope, these stand in front of a page's `class Map {}` or `const URL`. */
const DECLARE_GLOBALS = `const {${PAGE_GLOBALS.join()}}=window`;

/** The document was replaced before it answered. */
export class Navigated extends Error {}

/** One hidden web view, and the talk with the scripts in it. */
export interface ViewSession {
  /** The page's next report on itself, asked for `now` or in its turn. Rejects once the view has failed. */
  nextStatus(options?: { now: boolean }): Promise<PageStatus>;
  /** Whether the view has begun to load another address than that of the last report. */
  isLeaving(): boolean;
  /** Throws unless the view itself, and not only the page's word, has been at this address's origin. */
  requireVisited(url: string): void;
  /** The document of the last report. */
  document(): LoadedDocument;
  /** Has the current document compile the collector now, which `call` would otherwise wait for. */
  loadCollector(): void;
  /** Calls a function of `pageCollector` in the current document and checks what it returns. */
  call<T>(method: string, schema: ZodType<T>, ...parameters: unknown[]): Promise<T>;
  /** Rejects whatever waits for the view, now and later. */
  fail(reason: Error): void;
  close(): void;
}

interface Waiter<T> {
  resolve(value: T): void;
  reject(reason: unknown): void;
}

function unwrap<T>(body: unknown, schema: ZodType<T>): T {
  const reply = replySchema.safeParse(body).data;
  if (reply && 'overLimit' in reply) throw overLimit(reply.overLimit);
  if (reply && 'error' in reply) throw new PlainError(`This page could not be read (${reply.error.slice(0, 200)}).`);
  const checked = schema.safeParse(reply?.value);
  if (!checked.success) throw new PlainError('This page could not be read: its scripts interfered with the result.');
  return checked.data;
}

/** Opens a page. `onArrival` hears when the first response has begun to load, even if the page is too busy to report. */
export function openViewSession(browser: Browser, source: ViewSource, onArrival: () => void): ViewSession {
  const { url } = source;
  const { watcher, collector } = browser.scripts;
  const token = browser.randomId();
  const receive = createInbox(token);
  // The early script can be late or missing on Android, so each probe carries the watcher too.
  const probeScript = `${watcher};__pageWatcher.report(${JSON.stringify(token)});true;`;
  const origins = new Set([new URL(url).origin]);
  const history = createViewHistory(url);
  const calls = new Map<number, Waiter<unknown>>();
  let statusWaiters: Waiter<PageStatus>[] = [];
  let latest: PageStatus | null = null;
  let hasArrived = false;
  let destination: URL | null = null;
  let collectorIsIn: string | undefined;
  let lastCallId = STATUS_CALL;
  let strayAt: number | undefined;
  let failure: unknown = null;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(delay: number, retryAfter = PROBE_RETRY_MS.first): void {
    clearTimeout(probeTimer);
    probeTimer = setTimeout(() => {
      scheduleProbe(retryAfter, Math.min(retryAfter * 1.5, PROBE_RETRY_MS.last));
      view.inject(probeScript);
    }, delay);
  }

  function rejectCalls(reason: unknown): void {
    calls.forEach((waiter) => waiter.reject(reason));
    calls.clear();
  }

  function fail(reason: unknown): void {
    failure ??= reason;
    clearTimeout(probeTimer);
    rejectCalls(failure);
    statusWaiters.forEach((waiter) => waiter.reject(failure));
  }

  function arrive(): void {
    if (!hasArrived) onArrival();
    hasArrived = true;
  }

  const hasVisited = (address: string): boolean => origins.has(parseWebUrl(address)?.origin ?? '');

  /** A report from an address that the view has not named, or not yet. */
  function onStrayStatus({ url: address }: PageStatus): void {
    // Chromium shows such a page, with no error event, for an error status whose body it can't show.
    const isErrorPage = address.startsWith('chrome-error:');
    // The view's blank first document answers too.
    if (!isErrorPage && !parseWebUrl(address)) return;
    if (foregroundNow() - (strayAt ??= foregroundNow()) < STRAY_GRACE_MS) return;
    latest = null;
    throw isErrorPage ? new NotAPage(null) : new PlainError(FALSE_ADDRESS);
  }

  function onStatus(body: unknown): void {
    scheduleProbe(PROBE_INTERVAL_MS);
    const status = unwrap(body, pageStatusSchema);
    if (!hasVisited(status.url) || !hasVisited(status.loadedUrl)) return onStrayStatus(status);
    strayAt = undefined;
    if (latest?.documentId !== status.documentId) {
      rejectCalls(new Navigated());
      destination = null;
    }
    latest = status;
    if (!isPageType(status.contentType)) throw new NotAPage(status.contentType);
    if (status.overLimit) throw overLimit(status.overLimit);
    arrive();
    const waiters = statusWaiters;
    statusWaiters = [];
    waiters.forEach((waiter) => waiter.resolve(status));
  }

  function handle(event: WebViewEvent): void {
    switch (event.type) {
      case 'message': {
        if (event.data === ARRIVED) return arrive();
        const delivery = receive(event.data);
        if (!delivery) return;
        if (delivery.callId === STATUS_CALL) return onStatus(delivery.body);
        calls.get(delivery.callId)?.resolve(delivery.body);
        calls.delete(delivery.callId);
        return;
      }
      case 'http-error':
        return history.onHttpError(event.url, event.status);
      case 'request':
      case 'navigation':
        destination = parseWebUrl(event.url);
        if (destination) origins.add(destination.origin);
        if (event.type === 'request') history.onRequest(event.url);
        else if (destination) arrive();
        return scheduleProbe(PROBE_INTERVAL_MS);
      case 'download':
        destination = null;
        if (!latest) throw new NotAPage(null);
        return history.onDownload();
      case 'error':
        throw networkError(event.description, destination ?? new URL(url));
      case 'crash':
        throw new PlainError('The web engine stopped while loading this page. The page may need too much memory.');
    }
  }

  const view = browser.openWebView({ ...source, earlyScript: `${watcher};true;` }, (event) => {
    try {
      if (!failure) handle(event);
    } catch (error) {
      fail(error);
    }
  });
  scheduleProbe(PROBE_INTERVAL_MS);

  /** Has the document of the last report answer with `expression`, loading the collector first if it has not. */
  function ask(callId: number, expression: string): void {
    const load = collectorIsIn === latest?.documentId ? '' : `${DECLARE_GLOBALS};(function(){${collector}})()`;
    collectorIsIn = latest?.documentId;
    // In brackets, a function is compiled at once, and not skimmed first and read again later.
    const produce = `(function(){${load};return ${expression}})`;
    view.inject(
      `${watcher};__pageWatcher.answer(${JSON.stringify(token)},${callId},${produce},${JSON.stringify(collectorIsIn)});true;`,
    );
  }

  return {
    loadCollector() {
      if (collectorIsIn !== latest?.documentId) ask(++lastCallId, 'null');
    },
    async nextStatus(options) {
      if (failure) throw failure;
      if (options?.now) scheduleProbe(0);
      return new Promise((resolve, reject) => statusWaiters.push({ resolve, reject }));
    },
    isLeaving: () => destination !== null && withoutFragment(destination.href) !== withoutFragment(latest?.url ?? ''),
    requireVisited(address) {
      if (!hasVisited(address)) throw new PlainError(FALSE_ADDRESS);
    },
    document: () => history.documentOf(latest),
    async call(method, schema, ...parameters) {
      if (failure) throw failure;
      const callId = ++lastCallId;
      const reply = new Promise((resolve, reject) => calls.set(callId, { resolve, reject }));
      ask(callId, `window.pageCollector.${method}.apply(null,${JSON.stringify(parameters)})`);
      return unwrap(await reply, schema);
    },
    fail,
    close() {
      fail(new PlainError('The page was closed.'));
      view.close();
    },
  };
}
