// Which addresses belong to a site, and which of them a crawl may request.
import { parseWebUrl } from '~/lib/address/parse-url';
import { pageKey } from '~/lib/address/same-page';
import { siteOf } from '~/lib/text/site';
import type { RobotsFile, Site, SkipReason } from '~/types/site';
import { forbids } from './robots';
import { isSignOutAddress } from './sign-out';

/** A site that gets no cookie back puts a new one of these into every link of every page. */
const SESSION_ID =
  /;jsessionid=[^/?#]*|([?&])(?:phpsessid|jsessionid|oscsid|zenid|session_?id|sid(?==[\da-z]{24}))=[^&#]*&?/gi;
/** A wiki's `File:Pear.jpg` is a page. Any other file is known by the answer to a HEAD. */
const FILE =
  /^\w+:\/\/[^/]+\/[^?#:]*\.(a?png|jpe?g|gif|webp|avif|svg|ico|pdf|zip|t?gz|bz2|xz|7z|rar|tar|dmg|exe|msi|apk|iso|mp[34]|m4[av]|mov|webm|ogg|wav|woff2?|ttf|epub|(doc|xls|ppt)x)($|\?)/i;
const ORIGIN = /^\w+:\/\/([^/:]+)(:\d+)?(?=\/)/;

/** `pageKey`, which is itself an address, without a session id. */
function plainAddress(address: string): string {
  return pageKey(address)
    .replace(SESSION_ID, '$1')
    .replace(/[?&](?=#|$)/, '');
}

/** `crawlKey`, for an address that `onSiteHost` has given. */
export function keyOfPlain(address: string): string {
  return address
    .replace(/%[\da-f]{2}/gi, (escape) =>
      /[\w.~()!*',:@-]/.test(unescape(escape)) ? unescape(escape) : escape.toUpperCase(),
    )
    .replace(/^([^?#]*\/)index\.html?(?=$|[?#])/, '$1')
    .replace(ORIGIN, (_origin, host: string, port = '') => siteOf(host) + port);
}

/** Like `pageKey`, and also the same with `index.html`, `www.`, either scheme, needless escapes or a session id. */
export function crawlKey(address: string): string {
  return keyOfPlain(plainAddress(address));
}

/** The address as the site itself writes it, or null if it is on another host. Old links lack `https` or `www.`. */
export function onSiteHost({ root }: Pick<Site, 'root'>, address: string): string | null {
  const plain = plainAddress(address);
  const [origin = '', host = '', port] = ORIGIN.exec(root) ?? [];
  const [, itsHost = '', itsPort] = (/^https?:/.test(plain) && ORIGIN.exec(plain)) || [];
  return siteOf(itsHost) === siteOf(host) && itsPort === port ? plain.replace(ORIGIN, origin) : null;
}

/** Like `onSiteHost`, and null too outside the site's folder. `/guide` is at the folder `/guide/`. */
export function inSite(site: Pick<Site, 'root'>, address: string): string | null {
  const url = onSiteHost(site, address);
  return url && `${keyOfPlain(url)}/`.startsWith(keyOfPlain(site.root)) ? url : null;
}

export function folderOf(address: string): string {
  return parseWebUrl('.', address)?.href ?? address;
}

export function namesAFile(url: string): boolean {
  return FILE.test(url);
}

/** Why a crawl must not load this address, if it must not. */
export function prohibitionOf(robots: RobotsFile, url: string): SkipReason | null {
  if (isSignOutAddress(url)) return 'sign-out';
  return forbids(robots, url) ? 'robots' : null;
}

/** A route has no fragment of its own, so docsify names a place in its page with `?id=`. */
export function splitRoutePlace(address: string): [page: string, place: string | undefined] {
  const [, page = address, place] = /^([^#]*#[!/][^?]*)\?id=([^&]*)$/.exec(address) ?? [];
  return [page, place];
}

/** The other keys under which servers often give the same page without a redirect. */
export function twinKeys(key: string): string[] {
  const base = key.replace(/\/(index\.php)?$|\.html$/, '');
  return /[?#]/.test(key)
    ? []
    : ['', '/', '.html', '/index.php'].map((end) => base + end).filter((twin) => twin !== key);
}
