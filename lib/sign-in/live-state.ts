// What the screen says of a live view. It all comes from the engine, since a page could give a false address.
import { parseWebUrl, withoutFragment } from '~/lib/address/parse-url';
import { mayRequest } from '~/lib/address/reach';
import { networkError } from '~/lib/http/failure';
import type { WebViewEvent } from '~/types/platform';

/** Something that the page tried, and that a live view doesn't do. A pop-up's `url` may be opened in its place. */
export type Notice = { kind: 'popup' | 'download' | 'refused'; url?: string };

export interface LiveState {
  viewId: number;
  /** The address of the document on the screen, once there is one. */
  url: string | null;
  /** The address that is loading. iOS shows its document before it says so. */
  pendingUrl: string | null;
  /** The error status of the last request, if it had one. */
  httpError: Extract<WebViewEvent, { type: 'http-error' }> | null;
  canGoBack: boolean;
  failure: { url: string; message: string } | null;
  notice: Notice | null;
}

export function opening(viewId: number, url: string): LiveState {
  return { viewId, url: null, pendingUrl: url, httpError: null, canGoBack: false, failure: null, notice: null };
}

/** What an event changes. */
export function liveChange({ url, pendingUrl }: LiveState, event: WebViewEvent): Partial<LiveState> {
  const current = pendingUrl ?? url ?? '';
  switch (event.type) {
    case 'request': {
      // iOS reports a jump within the document as a request, and no end of it.
      const isJump = event.url.includes('#') && withoutFragment(event.url) === withoutFragment(url ?? '');
      return isJump ? {} : { pendingUrl: event.url, httpError: null, notice: null };
    }
    case 'navigation':
      // An engine's error page stands for the address that failed. A `blob:` or `data:` document has no host to show.
      if (/^(chrome-error|about):/.test(event.url)) return { url: null };
      return { url: parseWebUrl(event.url)?.href ?? null, pendingUrl: null };
    case 'http-error':
      return { httpError: event };
    case 'history':
      return { canGoBack: event.canGoBack };
    case 'popup':
      return { notice: { kind: 'popup', url: mayRequest(current, event.url) ? event.url : undefined } };
    case 'download':
    case 'refused':
      return { notice: { kind: event.type }, pendingUrl: null };
    case 'error': {
      const failed = parseWebUrl(current);
      const message = failed ? networkError(event.description, failed).message : event.description;
      return { failure: { url: current, message } };
    }
    case 'crash':
      return { failure: { url: current, message: 'The web engine stopped. The page may need too much memory.' } };
    case 'message':
      return {};
  }
}
