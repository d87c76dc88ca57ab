// What a crawl needs before its first page: where the site is, its robots.txt, and the pages of its sitemaps.
import { parseWebUrl } from '~/lib/address/parse-url';
import { validateAddress } from '~/lib/address/validate';
import { pacer } from '~/lib/async/pacer';
import { Cancelled, withScope } from '~/lib/async/scope';
import type { TransferOptions } from '~/lib/downloads/transfer';
import { PlainError } from '~/lib/errors';
import { isListType } from '~/lib/extraction/refusals';
import { contentTypeOf } from '~/lib/http/headers';
import { patientFetch } from '~/lib/http/patient-fetch';
import { isSuccess, RefusedAddress, request } from '~/lib/http/request';
import { isBusyStatus, StatusError } from '~/lib/http/status-error';
import { accessWithoutPage, describeUnread, fetchBytes, readLists } from '~/lib/import/remote-lists';
import type { Browser, Fetch } from '~/types/platform';
import type { RobotsFile, Site } from '~/types/site';
import { folderOf, inSite, onSiteHost, prohibitionOf } from './addresses';
import { enoughFor } from './page-limit';
import { crawlDelayMs, forbids, sitemapsNamedBy } from './robots';

/** As much as RFC 9309 asks a crawler to read. */
const ROBOTS_BYTES = 512 * 1024;

export interface OpenedSite {
  site: Site;
  /** The first page, and then those of the sitemaps. */
  seeds: string[];
  /** The sitemaps that could not be read. */
  warnings: string[];
}

export interface OpenOptions {
  maxPages: number;
  timeoutSec: number;
  signal?: AbortSignal;
}

/** By RFC 9309, a missing robots.txt allows everything, and one that the server fails to give allows nothing. */
async function fetchRobots(fetch: Fetch, url: string, options: TransferOptions): Promise<RobotsFile> {
  try {
    return { url, text: new TextDecoder().decode((await fetchBytes(fetch, url, options)).subarray(0, ROBOTS_BYTES)) };
  } catch (error) {
    if (!(error instanceof StatusError)) throw error;
    if (error.status < 500 && !isBusyStatus(error.status)) return { url, text: '' };
    throw new RefusedAddress(
      `The site’s robots.txt answered with status ${error.status}, so its rules are unknown. Try again later.`,
    );
  }
}

/** The folder that the user meant: the typed one if the redirects stay in it, else the one that they lead to. */
function rootOf(typed: string, final: string): string {
  const asked = onSiteHost({ root: final }, typed.replace(/[?#].*/, ''));
  const folders = asked ? [`${asked}/`, folderOf(asked)] : [];
  return (
    folders.find((folder) => final.startsWith(folder) || (`${final}/` === asked && folder === asked)) ?? folderOf(final)
  );
}

/** Follows the address's redirects, each as its host's robots.txt allows. */
async function locate(
  fetch: Fetch,
  url: string,
  options: TransferOptions & { stallMs: number },
): Promise<Site & { list?: string }> {
  let robots: RobotsFile | undefined;
  let final = url;
  let isAsking = false;
  const lawfulFetch: Fetch = async (hop, signal) => {
    const robotsUrl = new URL('/robots.txt', hop.url).href;
    isAsking = false;
    if (robots?.url !== robotsUrl) robots = await fetchRobots(fetch, robotsUrl, options);
    const reason = prohibitionOf(robots, hop.url);
    if (reason === 'robots') throw new RefusedAddress(`The site’s robots.txt does not allow crawling ${hop.url}.`);
    if (reason) throw new RefusedAddress('This address signs out. Start from another page of the site.');
    [final, isAsking] = [hop.url, true];
    return fetch(hop, signal);
  };
  const head = await withScope(options.stallMs, options.signal, (scope) =>
    request(lawfulFetch, url, { access: options.access, scope, method: 'HEAD' }),
  ).catch((error: unknown) => {
    // Some servers that drop a HEAD still serve the page.
    if (!isAsking || error instanceof Cancelled || error instanceof RefusedAddress) throw error;
  });
  const root = rootOf(url, final);
  const isList = head && isSuccess(head.status) && isListType(contentTypeOf(head.headers)?.essence ?? '');
  const start = isList ? root : (inSite({ root }, final + new URL(url).hash) ?? final);
  return { root, start, robots: robots!, ...(isList && { list: final }) };
}

/** Where sitemaps may be, likeliest first. A later group is tried only if the earlier ones name none of the pages. */
function sitemapPlaces({ root, robots }: Site, list?: string): { named: string[]; guessed: string[][] } {
  const resolve = (paths: string[], base: string): string[] => [
    ...new Set(paths.flatMap((path) => parseWebUrl(path, base)?.href ?? [])),
  ];
  return {
    named: resolve([...(list ? [list] : []), ...sitemapsNamedBy(robots)], robots.url),
    guessed: [
      resolve(['sitemap.xml', '/sitemap.xml'], root),
      resolve(['sitemap.xml.gz', '/sitemap.xml.gz', '/sitemap_index.xml'], root),
    ],
  };
}

/** Takes an address as typed. Rejects with a message for the user. */
export async function openSite(browser: Browser, address: string, options: OpenOptions): Promise<OpenedSite> {
  const { url, error } = validateAddress(address);
  if (error !== undefined) throw new PlainError(error);
  const { signal, maxPages, timeoutSec } = options;
  const asking = { access: await accessWithoutPage(browser, url), signal, stallMs: timeoutSec * 1000 };
  const fetch = patientFetch(browser.fetch);
  const { list, ...site } = await locate(fetch, url, asking);

  const { named, guessed } = sitemapPlaces(site, list);
  const [listed, warnings] = [new Set<string>(), [] as string[]];
  const pace = pacer(signal);
  const reading = {
    ...asking,
    delayMs: crawlDelayMs(site.robots),
    mayRead: (sitemap: string) => named.includes(sitemap) || !forbids(site.robots, sitemap),
    onFailure(sitemap: string, failure: unknown) {
      if (!guessed.flat().includes(sitemap)) warnings.push(describeUnread(sitemap, failure));
    },
  };
  for (const places of [named, ...guessed]) {
    if (listed.size) break;
    await readLists(fetch, places, reading, async ({ entries }) => {
      for (const entry of entries) {
        const page = inSite(site, entry.address);
        if (page && listed.add(page).size >= enoughFor(maxPages)) return false;
        await pace();
      }
      return true;
    });
  }
  return { site, seeds: [site.start, ...listed], warnings };
}
