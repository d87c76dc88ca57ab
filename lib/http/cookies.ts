import { parseString } from 'set-cookie-parser';
import { markUncertainSplits } from '~/lib/text/cookie-mask';
import type { Header } from '~/types/details';

export interface Cookie {
  name: string;
  value: string;
  host: string;
  /** Whether it also goes to the subdomains of `host`, as one with a Domain does. */
  subdomains: boolean;
  path: string;
  secure: boolean;
}

/** An engine joins with a comma and a space. The comma of an Expires date has no `name=` after it. */
const JOINT = /, (?=[^\s=;,"]+=)/;

/** One row for each cookie. Only for an engine that joins repeated headers, since a value may hold commas too. */
export function splitJoinedCookies(headers: Header[]): Header[] {
  return headers.flatMap(({ name, value }) =>
    name === 'set-cookie'
      ? markUncertainSplits(value.split(JOINT).map((part) => ({ name, value: part })))
      : { name, value },
  );
}

/** A top-level domain, or the end of an IP address, has no subdomains to share with. */
function reaches({ host, subdomains }: Pick<Cookie, 'host' | 'subdomains'>, { hostname }: URL): boolean {
  return hostname === host || (subdomains && hostname.endsWith(`.${host}`) && /\.\D/.test(host));
}

/** A cookie with all that a browser's store keeps of it. */
export interface SetCookie extends Cookie {
  httpOnly: boolean;
  sameSite?: 'lax' | 'strict' | 'none';
  /** In milliseconds since 1970. Without it, the cookie ends with the browser's session. */
  expiresAt?: number;
}

/** The longest life that browsers give a cookie. */
export const MAX_COOKIE_AGE_MS = 400 * 24 * 3_600_000;

/** Reads a Set-Cookie header of a response from `url`. Null if a browser would ignore it. */
export function parseSetCookie(url: URL, header: string): SetCookie | null {
  const parsed = parseString(header, { decodeValues: false });
  if (!parsed?.name) return null;
  const { name, value, maxAge, expires, secure = false, httpOnly = false } = parsed;
  const domain = parsed.domain?.trim().toLowerCase().replace(/^\./, '');
  const reach = { host: domain || url.hostname, subdomains: Boolean(domain) };
  if (!reaches(reach, url)) return null;
  const path = parsed.path?.startsWith('/') ? parsed.path : url.pathname.replace(/\/[^/]*$/, '') || '/';
  const sameSite = (['lax', 'strict', 'none'] as const).find((policy) => policy === parsed.sameSite?.toLowerCase());
  const end = maxAge === undefined ? (expires?.getTime() ?? NaN) : Date.now() + maxAge * 1000;
  const expiresAt = Number.isNaN(end) ? undefined : Math.min(Math.max(end, 0), Date.now() + MAX_COOKIE_AGE_MS);
  return { name, value, ...reach, path, secure, httpOnly, sameSite, expiresAt };
}

/** The jar after a response from `url`. */
export function receiveCookies(jar: Cookie[], url: URL, headers: Header[]): Cookie[] {
  let cookies = jar;
  for (const header of headers) {
    const cookie = header.name === 'set-cookie' && parseSetCookie(url, header.value);
    if (!cookie) continue;
    const { name, value, host, subdomains, path, secure, expiresAt = Infinity } = cookie;
    cookies = cookies.filter((old) => old.name !== name || old.host !== host || old.path !== path);
    if (expiresAt > Date.now()) cookies.push({ name, value, host, subdomains, path, secure });
  }
  return cookies;
}

/** The jar cut down to the page's own host, with the values that the page's scripts see taking precedence. */
export function pageCookies(jar: Cookie[], page: URL, documentCookie: string): Cookie[] {
  const hostOnly = { host: page.hostname, subdomains: false };
  const own = jar.filter((cookie) => reaches(cookie, page)).map((cookie) => ({ ...cookie, ...hostOnly }));
  const visible = [...documentCookie.matchAll(/([^=;\s]+)=([^;]*)/g)].map(([, name = '', value = '']): Cookie => {
    const known = own.find((cookie) => cookie.name === name);
    return { ...hostOnly, path: '/', secure: page.protocol === 'https:', ...known, name, value };
  });
  return [...own.filter((cookie) => !visible.some(({ name }) => name === cookie.name)), ...visible];
}

/** A header that is not ASCII would fail the whole request. */
export function isSendable(pair: string): boolean {
  return /^[\x20-\x7e]+$/.test(pair);
}

/** The Cookie header for a request to `url`, or "" for none. */
export function cookieHeader(jar: Cookie[], url: URL): string {
  return jar
    .filter((cookie) => reaches(cookie, url) && (!cookie.secure || url.protocol === 'https:'))
    .filter(({ path }) => `${url.pathname}/`.startsWith(path.endsWith('/') ? path : `${path}/`))
    .map(({ name, value }) => `${name}=${value}`)
    .filter(isSendable)
    .join('; ');
}
