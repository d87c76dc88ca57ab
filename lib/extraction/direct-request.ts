import { withScope, type Scope } from '~/lib/async/scope';
import { contentTypeOf, declaredSize, headerValue } from '~/lib/http/headers';
import { isSuccess, request, type PageAccess, type PageResponse } from '~/lib/http/request';
import { MAX_HTML_BYTES } from '~/types/limits';
import type { Fetch } from '~/types/platform';
import { notAPage, overLimit, requirePageType } from './refusals';

const ACCEPT_PAGE = 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8';
const NO_CONTENT_STATUSES = [204, 205];

export type PageHead = Omit<PageResponse, 'read'>;

interface Limit {
  timeoutMs: number;
  signal?: AbortSignal;
}

function requestPage(fetch: Fetch, url: string, access: PageAccess, scope: Scope): Promise<PageResponse> {
  return request(fetch, url, { access, scope, headers: { accept: ACCEPT_PAGE } });
}

/** Requests a page and stops after its headers. */
export function requestHead(fetch: Fetch, url: string, access: PageAccess, limit: Limit): Promise<PageHead> {
  return withScope(limit.timeoutMs, limit.signal, (scope) => requestPage(fetch, url, access, scope));
}

/** Whether a page's body, which is counted and not kept, is over the limit. False if that can't be found out. */
export function isOverLimit(fetch: Fetch, url: string, access: PageAccess, limit: Limit): Promise<boolean> {
  return withScope(limit.timeoutMs, limit.signal, async (scope) => {
    const response = await requestPage(fetch, url, access, scope);
    let size = 0;
    for (let piece = await response.read(); piece; piece = await response.read()) {
      size += piece.length;
      if (size > MAX_HTML_BYTES) return true;
    }
    return false;
  }).catch(() => false);
}

/** Throws for what must not reach the web view, since Android's saves anything but a page to public Downloads. */
export function requirePage({ status, headers }: PageHead): void {
  // Sites may refuse this request and still serve the view.
  if (!isSuccess(status)) return;
  if (NO_CONTENT_STATUSES.includes(status)) throw notAPage('no content');
  const type = contentTypeOf(headers)?.essence;
  if (type) requirePageType(type);
  if (/^\s*attachment/i.test(headerValue(headers, 'content-disposition') ?? '')) {
    throw notAPage(`${type ?? 'unknown'}, sent as a download`);
  }
  if ((declaredSize(headers) ?? 0) > MAX_HTML_BYTES) throw overLimit('html');
}
