import { toASCII } from 'tr46';
import { siteOf } from '~/lib/text/site';

const NON_ASCII = /[^\x20-\x7e]/;

/** Parses an http(s) address with its host in ASCII, which the phone's `URL` does not see to. Null for anything else. */
export function parseWebUrl(address: string, base?: string): URL | null {
  let url: URL;
  try {
    url = new URL(address, base);
  } catch {
    return null;
  }
  if (url.protocol !== 'http:' && url.protocol !== 'https:') return null;
  if (NON_ASCII.test(url.hostname)) {
    const host = toASCII(url.hostname, { checkBidi: true, checkJoiners: true });
    if (!host) return null;
    url.hostname = host;
  }
  return url;
}

export function withoutFragment(address: string): string {
  return address.split('#', 1)[0] ?? address;
}

/** The host that people know a site by, without `www.`. */
export function domainOf(address: string): string {
  return siteOf(parseWebUrl(address)?.hostname ?? '');
}
