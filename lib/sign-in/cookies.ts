// Which of the app's own requests carry a sign-in. They know no SameSite, so the rule is narrower than a browser's.
import { domainOf } from '~/lib/address/parse-url';
import { isSendable } from '~/lib/http/cookies';
import type { SignInCookies } from '~/lib/http/request';
import { siteOf } from '~/lib/text/site';
import type { SignInStore } from '~/types/platform';
import { cookieSecrets } from './secrets';

/** Each `name=value` that a signed-in view would send to `url`. */
export async function cookiePairs(store: SignInStore, url: string): Promise<string[]> {
  return (await store.cookieHeader(url)).split('; ').filter(isSendable);
}

/** The cookies that two addresses both get. So the engine says which hosts belong together, by its list of public suffixes. */
export async function sharedCookies(store: SignInStore, one: string, other: string): Promise<string[]> {
  const pairs = await cookiePairs(store, one);
  const others = pairs.length ? await cookiePairs(store, other) : [];
  return pairs.filter((pair) => others.includes(pair));
}

/** `openedSites` gives the sites that are signed in at that moment. */
export function signInCookies(store: SignInStore, openedSites: () => Promise<string[]>): SignInCookies {
  async function reach(pageUrl: string, { hostname }: URL): Promise<'own site' | 'other host' | null> {
    const sites = await openedSites();
    const site = sites.length ? domainOf(pageUrl) : '';
    if (!sites.includes(site)) return null;
    return `.${siteOf(hostname)}`.endsWith(`.${site}`) ? 'own site' : 'other host';
  }

  return {
    async headerFor(pageUrl, target) {
      const where = await reach(pageUrl, target);
      if (!where) return '';
      const pairs = where === 'own site' ? cookiePairs(store, target.href) : sharedCookies(store, target.href, pageUrl);
      return (await pairs).join('; ');
    },
    // Which of them are HttpOnly is unknown here, and one of mere words may be a class name too.
    secretsIn: (header, pageUrl) => cookieSecrets(header.split('; '), [], pageUrl).filter((value) => /\d/.test(value)),
    // A site that renews its cookie at each request would otherwise sign the views out.
    async receive(pageUrl, from, headers) {
      if ((await reach(pageUrl, from)) !== 'own site') return false;
      for (const { name, value } of headers) {
        // As in a browser, a cookie that the store refuses fails no request.
        if (name === 'set-cookie') await store.setCookie(from.href, value).catch(() => undefined);
      }
      return true;
    },
  };
}
