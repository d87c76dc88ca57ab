import { parseWebUrl, withoutFragment } from '~/lib/address/parse-url';
import { mayRequest } from '~/lib/address/reach';
import type { Scope } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import type { Fetch, HttpResponse } from '~/types/platform';
import { cookieHeader, receiveCookies, splitCookieHeaders, type Cookie } from './cookies';
import { dataUrlResponse, isDataUrl } from './data-url';
import { networkError } from './failure';
import { headerValue } from './headers';
import { referrerFor } from './referrer';

const MAX_REDIRECTS = 20;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
/** Servers put bare UTF-8 in a Location header, and most engines hand it over byte by byte. */
const UTF8_AS_LATIN1 = /[\xc2-\xf4][\x80-\xbf]+/g;

/** What it takes to ask for something as a page would. */
export interface PageAccess {
  pageUrl: string;
  userAgent: string;
  referrerPolicy: string;
  cookies: Cookie[];
}

export interface RequestOptions {
  access: PageAccess;
  /** Limits the request and the reading of its body. Closing it ends the transfer. */
  scope: Scope;
  method?: 'GET' | 'HEAD';
  headers?: Record<string, string>;
  /** Whether a cookie that a redirect sets goes along to later hops on its host, as sites' cookie checks expect. */
  keepCookies?: boolean;
}

export interface PageResponse extends HttpResponse {
  /** The address that answered, after redirects. */
  url: string;
  cookies: Cookie[];
}

/** An address that we don't request for this page. */
export class RefusedAddress extends PlainError {}

/** The headers that tell a server at `url` who is asking. */
export function accessHeaders(access: PageAccess, url: URL): Record<string, string> {
  const cookie = cookieHeader(access.cookies, url);
  const referer = referrerFor(new URL(access.pageUrl), url, access.referrerPolicy);
  return { 'user-agent': access.userAgent, ...(cookie && { cookie }), ...(referer && { referer }) };
}

function permitted(pageUrl: string, address: string, base?: string): URL {
  const url = parseWebUrl(address, base);
  if (!url) throw new RefusedAddress('Only http and https addresses are fetched.');
  if (!mayRequest(pageUrl, url.href)) {
    throw new RefusedAddress(`A public page may not lead to the private address ${url.host}.`);
  }
  return url;
}

/** Requests an address for a page. Redirects are followed here, so that each hop is checked and gets its own cookies. */
export async function request(fetch: Fetch, address: string, options: RequestOptions): Promise<PageResponse> {
  const { access, scope, method = 'GET' } = options;
  let { cookies } = access;
  if (isDataUrl(address)) return { ...dataUrlResponse(address), url: address, cookies };
  let url = permitted(access.pageUrl, address);

  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    const current = url;
    const guard = <T>(work: Promise<T>): Promise<T> =>
      scope.race(work).catch((failure: unknown) => Promise.reject(networkError(failure, current)));
    const sent = { ...accessHeaders({ ...access, cookies }, url), ...options.headers };
    const response = await guard(fetch({ url: withoutFragment(url.href), method, headers: sent }, scope.signal));
    const headers = splitCookieHeaders(response.headers);
    if (options.keepCookies) cookies = receiveCookies(cookies, url, headers);

    const location = REDIRECT_STATUSES.includes(response.status) && headerValue(headers, 'location');
    if (!location)
      return { url: url.href, status: response.status, headers, cookies, read: () => guard(response.read()) };
    url = permitted(access.pageUrl, location.replace(UTF8_AS_LATIN1, escape), url.href);
  }
  throw networkError('too many redirects', url);
}

export function isSuccess(status: number): boolean {
  return status >= 200 && status < 300;
}
