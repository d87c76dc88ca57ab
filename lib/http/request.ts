import { parseWebUrl, withoutFragment } from '~/lib/address/parse-url';
import { mayRequest } from '~/lib/address/reach';
import type { Scope } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import type { Header } from '~/types/details';
import type { Fetch, HttpResponse } from '~/types/platform';
import { cookieHeader, receiveCookies, type Cookie } from './cookies';
import { dataUrlResponse, isDataUrl } from './data-url';
import { networkError } from './failure';
import { headerValue } from './headers';
import { maskedBody } from './masked-body';
import { overridePolicy, referrerFor } from './referrer';

const MAX_REDIRECTS = 20;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** The cookies of the sites that the user has signed in to, for the requests of the page at `pageUrl`. */
export interface SignInCookies {
  /** The Cookie header for `target`, or "" if no sign-in goes there. */
  headerFor(pageUrl: string, target: URL): Promise<string>;
  /** The values in such a header that no stored file may hold. */
  secretsIn(header: string, pageUrl: string): string[];
  /** Takes the cookies that a response sets, if they are a sign-in's. Resolves to whether they are. */
  receive(pageUrl: string, from: URL, headers: Header[]): Promise<boolean>;
}

/** What it takes to ask for something as a page would. */
export interface PageAccess {
  pageUrl: string;
  userAgent: string;
  referrerPolicy: string;
  cookies: Cookie[];
  signIn?: SignInCookies;
}

export interface RequestOptions {
  access: PageAccess;
  /** Limits the request and the reading of its body. Closing it ends the transfer. */
  scope: Scope;
  method?: 'GET' | 'HEAD';
  headers?: Record<string, string>;
}

export interface PageResponse extends HttpResponse {
  /** The address that answered, after redirects. */
  url: string;
  cookies: Cookie[];
}

/** An address that we don't request for this page. */
export class RefusedAddress extends PlainError {}

/** How to ask for a picture, script or stylesheet, whose element may have a `referrerpolicy` of its own. */
export function accessForFile(access: PageAccess, file: { referrerPolicy?: string | null }): PageAccess {
  return { ...access, referrerPolicy: overridePolicy(access.referrerPolicy, file.referrerPolicy) };
}

/** The address, as written, to which a response redirects. Null if it is no redirect. */
export function locationOf({ status, headers }: Omit<HttpResponse, 'read'>): string | null {
  const location = REDIRECT_STATUSES.includes(status) ? headerValue(headers, 'location') : null;
  // A server and its proxy may each send the header, but one address can hold a comma too.
  const [first = '', second = ''] = location?.split(', ') ?? [];
  return (second === first || /^(\/|https?:)/i.test(second) ? first : location) || null;
}

function permitted(pageUrl: string, address: string, base?: string): URL {
  const url = parseWebUrl(address, base);
  if (!url) throw new RefusedAddress('Only http and https addresses are fetched.');
  if (!mayRequest(pageUrl, url.href)) {
    throw new RefusedAddress(`A public page may not lead to the private address ${url.host}.`);
  }
  return url;
}

/**
 * Requests an address for a page. Redirects are followed here, so that each hop is checked, and gets the cookies and
 * the Referer that the hops before it leave.
 */
export async function request(fetch: Fetch, address: string, options: RequestOptions): Promise<PageResponse> {
  const { access, scope, method = 'GET' } = options;
  const { pageUrl, signIn } = access;
  let { cookies, referrerPolicy, pageUrl: referer } = access;
  if (isDataUrl(address)) return { ...dataUrlResponse(address), url: address, cookies };
  let url = permitted(pageUrl, address);

  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    const current = url;
    const guard = <T>(work: Promise<T>): Promise<T> =>
      scope.race(work).catch((failure: unknown) => Promise.reject(networkError(failure, current)));
    const signedIn = signIn && (await guard(signIn.headerFor(pageUrl, url)));
    const cookie = signedIn || cookieHeader(cookies, url);
    // What one hop was not told, no later one is.
    referer &&= referrerFor(new URL(referer), url, referrerPolicy);
    const sent = {
      'user-agent': access.userAgent,
      ...(cookie && { cookie }),
      ...(referer && { referer }),
      ...options.headers,
    };
    const response = await guard(fetch({ url: withoutFragment(url.href), method, headers: sent }, scope.signal));
    const { status, headers } = response;
    const isTaken = signIn && (await guard(signIn.receive(pageUrl, url, headers)));
    if (!isTaken) cookies = receiveCookies(cookies, url, headers);

    const location = locationOf(response);
    if (!location) {
      const answer = { url: url.href, status, headers, cookies, read: () => guard(response.read()) };
      return signedIn ? { ...answer, read: maskedBody(answer, signIn.secretsIn(signedIn, pageUrl)) } : answer;
    }
    referrerPolicy = overridePolicy(referrerPolicy, headerValue(headers, 'referrer-policy'));
    url = permitted(pageUrl, location, url.href);
  }
  throw networkError('too many redirects', url);
}

export function isSuccess(status: number): boolean {
  return status >= 200 && status < 300;
}
