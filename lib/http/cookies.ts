import { parseString, splitCookiesString } from 'set-cookie-parser';
import type { Header } from '~/types/details';

/** A cookie goes back only to the very host that set it, whatever its Domain says. */
export interface Cookie {
  name: string;
  value: string;
  host: string;
  path: string;
  secure: boolean;
}

const MASK = '•••';

/** The headers with one row for each cookie, as engines that join repeats don't give them. */
export function splitCookieHeaders(headers: Header[]): Header[] {
  return headers.flatMap((header) =>
    header.name === 'set-cookie' ? splitCookiesString(header.value).map((value) => ({ ...header, value })) : header,
  );
}

/** The headers as they may be stored, exported or synced. */
export function maskCookies(headers: Header[]): Header[] {
  return headers.map((header) =>
    /^set-cookie2?$/.test(header.name)
      ? { ...header, value: header.value.replace(/^([^=;]*=)?[^;]*/, `$1${MASK}`) }
      : header,
  );
}

/** The jar after a response from `url`. */
export function receiveCookies(jar: Cookie[], url: URL, headers: Header[]): Cookie[] {
  let cookies = jar;
  for (const header of headers) {
    if (header.name !== 'set-cookie') continue;
    const parsed = parseString(header.value, { decodeValues: false });
    if (!parsed?.name) continue;
    const { name, value, maxAge, expires, secure = false } = parsed;
    const path = parsed.path?.startsWith('/') ? parsed.path : url.pathname.replace(/\/[^/]*$/, '') || '/';
    const expired = maxAge === undefined ? expires !== undefined && expires.getTime() <= Date.now() : maxAge <= 0;
    cookies = cookies.filter((old) => old.name !== name || old.host !== url.hostname || old.path !== path);
    if (!expired) cookies.push({ name, value, host: url.hostname, path, secure });
  }
  return cookies;
}

/** The jar cut down to the page's own host, with the values that the page's scripts see taking precedence. */
export function pageCookies(jar: Cookie[], page: URL, documentCookie: string): Cookie[] {
  const own = jar.filter((cookie) => cookie.host === page.hostname);
  const visible = [...documentCookie.matchAll(/([^=;\s]+)=([^;]*)/g)].map(([, name = '', value = '']): Cookie => {
    const known = own.find((cookie) => cookie.name === name);
    return { host: page.hostname, path: '/', secure: page.protocol === 'https:', ...known, name, value };
  });
  return [...own.filter((cookie) => !visible.some(({ name }) => name === cookie.name)), ...visible];
}

/** The Cookie header for a request to `url`, or "" for none. */
export function cookieHeader(jar: Cookie[], url: URL): string {
  return jar
    .filter(({ host, secure }) => host === url.hostname && (!secure || url.protocol === 'https:'))
    .filter(({ path }) => `${url.pathname}/`.startsWith(path.endsWith('/') ? path : `${path}/`))
    .map(({ name, value }) => `${name}=${value}`)
    .filter((pair) => /^[\x20-\x7e]+$/.test(pair))
    .join('; ');
}
