import type { ZodType } from 'zod';
import { parseWebUrl, withoutFragment } from '~/lib/address/parse-url';
import { PlainError } from '~/lib/errors';
import { networkError } from '~/lib/http/failure';
import { isSuccess } from '~/lib/http/request';
import { STATUS_CALL } from '~/lib/text/frames';
import { pageStatusSchema, replySchema, type PageStatus } from '~/types/messages';
import type { Browser, WebViewEvent } from '~/types/platform';
import type { PageHead } from './direct-request';
import { createInbox } from './inbox';
import { overLimit } from './refusals';

/** The app does the timing, since a hidden page's own timers may stall. */
const PROBE_INTERVAL_MS = 25;
/** A probe is lost between two documents, so an unanswered one is sent again, ever later in case the page is only busy. */
const PROBE_RETRY_MS = { first: 50, last: 1000 };
/** How long the engine gets to say why it shows an error page of its own. */
const ERROR_PAGE_GRACE_MS = 1000;

/** The document was replaced before it answered. */
export class Navigated extends Error {}

/** One hidden web view, and the talk with the scripts in it. */
export interface ViewSession {
  /** The page's next report on itself, asked for `now` or in its turn. Rejects once the view has failed. */
  nextStatus(options?: { now: boolean }): Promise<PageStatus>;
  /** Whether the view has begun to load another address than that of the last report. */
  isLeaving(): boolean;
  /** Whether the view itself, and not only the page's word, has been at this address's origin. */
  hasVisited(url: string): boolean;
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

/** Opens `url`, for which the direct request was answered with `head`. */
export function openViewSession(browser: Browser, url: string, head: PageHead): ViewSession {
  const { watcher, collector } = browser.scripts;
  const token = browser.randomId();
  const receive = createInbox(token);
  // The early script can be late or missing on Android, so each probe carries the watcher too.
  const probeScript = `${watcher};__pageWatcher.report(${JSON.stringify(token)});true;`;
  const origins = new Set([new URL(url).origin, new URL(head.url).origin]);
  const calls = new Map<number, Waiter<unknown>>();
  let statusWaiters: Waiter<PageStatus>[] = [];
  let latest: PageStatus | null = null;
  let destination: URL | null = null;
  let collectorIsIn: string | undefined;
  let lastCallId = STATUS_CALL;
  let errorPageSince: number | undefined;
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

  function onStatus(body: unknown): void {
    scheduleProbe(PROBE_INTERVAL_MS);
    const status = pageStatusSchema.safeParse(body).data;
    // Chromium shows such a page, with no error event, for an error status that comes with no body.
    if (status?.url.startsWith('chrome-error:') && Date.now() - (errorPageSince ??= Date.now()) > ERROR_PAGE_GRACE_MS) {
      throw new PlainError(
        `The server answered with ${isSuccess(head.status) ? 'an error' : `status ${head.status}`} and no page.`,
      );
    }
    // The view's blank first document answers too.
    if (!status || !parseWebUrl(status.url)) return;
    if (status.overLimit) throw overLimit(status.overLimit);
    if (latest?.documentId !== status.documentId) {
      rejectCalls(new Navigated());
      destination = null;
    }
    latest = status;
    const waiters = statusWaiters;
    statusWaiters = [];
    waiters.forEach((waiter) => waiter.resolve(status));
  }

  function handle(event: WebViewEvent): void {
    switch (event.type) {
      case 'message': {
        const delivery = receive(event.data);
        if (!delivery) return;
        if (delivery.callId === STATUS_CALL) return onStatus(delivery.body);
        calls.get(delivery.callId)?.resolve(delivery.body);
        calls.delete(delivery.callId);
        return;
      }
      case 'navigation':
        destination = parseWebUrl(event.url);
        if (destination) origins.add(destination.origin);
        return scheduleProbe(PROBE_INTERVAL_MS);
      case 'download':
        destination = null;
        if (!latest) throw new PlainError('This address is not a web page (type: a download).');
        return;
      case 'error':
        throw networkError(event.description, destination ?? new URL(url));
      case 'crash':
        throw new PlainError('The web engine stopped while loading this page. The page may need too much memory.');
    }
  }

  const view = browser.openWebView({ url, earlyScript: `${watcher};true;` }, (event) => {
    try {
      if (!failure) handle(event);
    } catch (error) {
      fail(error);
    }
  });
  scheduleProbe(PROBE_INTERVAL_MS);

  /** Has the document of the last report answer with `expression`, loading the collector first if it has not. */
  function ask(callId: number, expression: string): void {
    const load = collectorIsIn === latest?.documentId ? '' : collector;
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
    hasVisited: (address) => origins.has(parseWebUrl(address)?.origin ?? ''),
    async call(method, schema, ...parameters) {
      if (failure) throw failure;
      const callId = ++lastCallId;
      const reply = new Promise((resolve, reject) => calls.set(callId, { resolve, reject }));
      ask(callId, `pageCollector.${method}.apply(null,${JSON.stringify(parameters)})`);
      return unwrap(await reply, schema);
    },
    fail,
    close() {
      fail(new PlainError('The page was closed.'));
      view.close();
    },
  };
}
