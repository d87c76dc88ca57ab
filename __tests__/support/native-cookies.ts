// The native half of @preeternal/react-native-cookie-manager and of modules/site-data, after their Swift and Kotlin.
import { Platform } from 'react-native';
import { parseString } from 'set-cookie-parser';

const isIos = Platform.OS === 'ios';

/** What the views' default store holds. On iOS, `fetch` has another. */
export const viewStore = { cookies: [], fetchCookies: [], localStorage: new Map(), isFlushed: true };

const listFor = (useWebKit) => (isIos && !useWebKit ? 'fetchCookies' : 'cookies');
const isUnder = (host, domain) => `.${host}`.endsWith(`.${domain.replace(/^\./, '')}`);

function put(list, cookie) {
  const isOther = (old) => ['name', 'domain', 'path'].some((key) => old[key] !== cookie[key]);
  const isAlive = !cookie.expires || Date.parse(cookie.expires) > Date.now();
  viewStore[list] = [...viewStore[list].filter(isOther), ...(isAlive ? [cookie] : [])];
  viewStore.isFlushed = false;
  return true;
}

/** As a view takes a Set-Cookie header. */
export function receiveCookie(url, header, list = 'cookies') {
  const { domain, path = '/', maxAge, expires, sameSite, ...rest } = parseString(header, { decodeValues: false });
  const end = maxAge === undefined ? expires : new Date(Date.now() + 1000 * maxAge);
  const host = domain ? `.${domain.replace(/^\./, '')}` : new URL(url).hostname;
  return put(list, { ...rest, path, domain: host, expires: end?.toISOString(), sameSite: sameSite?.toLowerCase() });
}

/** What the system does between two runs of the app. */
export function relaunch({ hasNote }) {
  if (isIos) viewStore.cookies = viewStore.cookies.filter(({ expires }) => expires);
  else if (!hasNote) Object.assign(viewStore, { cookies: [], localStorage: new Map() });
  else if (!viewStore.isFlushed) viewStore.cookies = [];
}

export const cookieManager = {
  async getCookieHeader(url, useWebKit) {
    const { hostname, pathname, protocol } = new URL(url);
    return viewStore[listFor(useWebKit)]
      .filter(({ domain }) => (domain.startsWith('.') ? isUnder(hostname, domain) : hostname === domain))
      .filter(({ path, secure }) => pathname.startsWith(path) && (!secure || protocol === 'https:'))
      .map(({ name, value }) => `${name}=${value}`)
      .join('; ');
  },
  async setCookie(url, cookie, useWebKit) {
    const { hostname } = new URL(url);
    if (!isUnder(hostname, cookie.domain ?? hostname)) throw new Error('domain_mismatch');
    if (cookie.expires && !/^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{3}Z$/.test(cookie.expires)) throw new Error('invalid_cookie');
    return put(listFor(useWebKit), { path: '/', domain: hostname, ...cookie });
  },
  setFromResponse: async (url, header) => receiveCookie(url, header, listFor(false)),
  getAllAsArray: async (useWebKit) =>
    isIos ? viewStore[listFor(useWebKit)] : Promise.reject(new Error('not_supported')),
  flush: async () => void (viewStore.isFlushed = true),
  clearAllStores: async () => Boolean(Object.assign(viewStore, { cookies: [], fetchCookies: [] })),
};

export const siteData = {
  async clear() {
    viewStore.localStorage.clear();
    if (isIos) viewStore.cookies = [];
  },
};
