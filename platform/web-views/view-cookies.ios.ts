import CookieManager from '@preeternal/react-native-cookie-manager';
import { MAX_COOKIE_AGE_MS, parseSetCookie } from '~/lib/http/cookies';

const WEBKIT = { iosCookieStore: 'webKit' } as const;

export const IS_SEPARATE = true;

/** The library gives a whole header only to `fetch`'s store, which the views don't read. */
export async function setCookie(url: string, header: string): Promise<void> {
  const from = new URL(url);
  const parsed = parseSetCookie(from, header);
  if (!parsed) return;
  const { host, subdomains, expiresAt, ...cookie } = parsed;
  const expires = expiresAt === undefined ? undefined : new Date(expiresAt).toISOString();
  await CookieManager.set(from.origin, { ...cookie, domain: subdomains ? `.${host}` : host, expires }, WEBKIT);
}

/** Makes the cookies outlast the app. WebKit would drop those with no expiry. */
export async function saveCookies(): Promise<void> {
  const expires = new Date(Date.now() + MAX_COOKIE_AGE_MS).toISOString();
  const passing = (await CookieManager.getAllAsArray(WEBKIT)).filter((cookie) => !cookie.expires);
  // The library refuses some names that WebKit takes, which must not cost the others.
  await Promise.allSettled(
    passing.map((cookie) =>
      CookieManager.set(`https://${cookie.domain?.replace(/^\./, '')}`, { ...cookie, expires }, WEBKIT),
    ),
  );
}
