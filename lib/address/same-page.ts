import { parseWebUrl } from './parse-url';

/** Parameters that say where a visitor came from, and never choose what the page shows. */
const TRACKING_PARAMETER =
  /^((utm|mtm|hsa)_\w+|pk_(campaign|kwd|source|medium)|(g|d|fb|tw|tt|y)clid|msclkid|[gw]braid|gclsrc|gad_(source|campaignid)|srsltid|igsh(id)?|mc_[ce]id|_hs(enc|mi)|_g[al]|mkt_tok|li_fat_id|vero_(id|conv)|oly_(anon|enc)_id|ref_src)(=|$)/i;
/** The route of a single-page app, which names a page of its own. An empty route is the app's first page. */
const ROUTE = /^#(!\/?|\/)[^/]/;

/** Without its fragment, unless that is a route. */
export function withoutAnchor(address: string): string {
  return address.replace(/#.*/s, (fragment) => (ROUTE.test(fragment) ? fragment : ''));
}

/** Equal for two addresses of one page: it leaves out tracking parameters, and a fragment that is not a route. */
export function pageKey(address: string): string {
  const url = parseWebUrl(address);
  if (!url) return address;
  const query = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => parameter && !TRACKING_PARAMETER.test(parameter))
    .join('&');
  return `${url.origin}${url.pathname}${query && `?${query}`}${withoutAnchor(url.hash)}`;
}
