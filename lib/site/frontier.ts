// What a crawl has found, and which page comes next. It stores nothing: the caller keeps `drainChanges`.
import { decoded } from '~/lib/downloads/names';
import type { Steps } from '~/lib/async/steps';
import type { Extraction } from '~/types/extraction';
import { MAX_ADDRESS_LENGTH } from '~/types/limits';
import type { CrawlCounts, CrawlEntry, Site, SkipReason } from '~/types/site';
import { crawlKey, inSite, keyOfPlain, namesAFile, prohibitionOf, splitRoutePlace, twinKeys } from './addresses';
import { enoughFor } from './page-limit';
import { isSignOutLabel } from './sign-out';
import { fingerprintOf, traitsOf, weightOf, type AddressTraits } from './traps';

/** A family is given up once so many of its pages in a row have brought nothing new. */
const MOST_REPEATS = 20;
/** A page in progress may lead to better ones, so a free place is not filled with one that ranks far behind it. */
const worstRankBeside = (rank: number): number => 2 * rank + 10;

export interface Candidate extends AddressTraits {
  key: string;
  url: string;
  prohibition: SkipReason | null;
}

/** What an extracted page adds to a crawl. */
export interface Survey {
  finalUrl: string;
  fingerprint: number;
  links: Candidate[];
}

export interface Frontier {
  site: Site;
  /** Takes back an entry that was stored. */
  restore(entry: CrawlEntry): void;
  /** Adds pages that the user or a sitemap has named. */
  seed(urls: string[]): Steps<void>;
  /** The next page to extract. Undefined at the limit, or if none should start before a taken one has ended. */
  take(): string | undefined;
  /** Whether `target` is another page than `url`, and is or will be extracted under its own address. */
  isCovered(url: string, target: string): boolean;
  /** It changes no entry, so it can run before the transaction that completes the page. */
  survey(page: Extraction): Steps<Survey>;
  /** False if the page turned out to be one that `isCovered`. */
  complete(url: string, survey: Survey): Steps<boolean>;
  fail(url: string): void;
  skip(url: string, reason?: SkipReason, target?: string): void;
  /** Makes these the taken pages, and gives up the others that were. */
  setTaken(urls: string[]): Steps<void>;
  counts(): CrawlCounts;
  /** The entries that have changed since the last call. */
  drainChanges(): CrawlEntry[];
}

/** Whether no further link can change what becomes of it. robots.txt may forbid `/index.html` and allow `/`. */
function isSettled(entry?: CrawlEntry): boolean {
  if (entry?.state === 'skipped') return !['repeats', 'robots', 'nofollow'].includes(entry.reason ?? '');
  return entry !== undefined && !(entry.state === 'waiting' && entry.rank);
}

function isPlaceIn({ finalUrl, html }: Extraction, href: string): boolean {
  const [page, place] = splitRoutePlace(href);
  return (
    !!place &&
    /\D/.test(place) &&
    crawlKey(page) === crawlKey(splitRoutePlace(finalUrl)[0]) &&
    html.includes(` id="${decoded(place)}"`)
  );
}

export function createFrontier(site: Site, maxPages: number): Frontier {
  const entries = new Map<string, CrawlEntry>();
  const changes = new Map<string, CrawlEntry>();
  const open = { waiting: new Set<CrawlEntry>(), taken: new Set<CrawlEntry>() };
  const counts: CrawlCounts = { waiting: 0, taken: 0, done: 0, failed: 0, skipped: {}, maxPages };
  const families = new Map<string, { ranked: number; repeats: number }>();
  const fingerprints = new Set<number>();
  let hasPlacesInRoutes = false;
  const rootLength = keyOfPlain(site.root).length;
  const traitsAt = (key: string): AddressTraits => traitsOf(key.slice(rootLength));

  function familyOf({ family }: { family: string }): { ranked: number; repeats: number } {
    if (!families.has(family)) families.set(family, { ranked: 0, repeats: 0 });
    return families.get(family)!;
  }

  function tally(entry: CrawlEntry, step: 1 | -1): void {
    const { state, reason } = entry;
    if (state === 'waiting' || state === 'taken') open[state][step > 0 ? 'add' : 'delete'](entry);
    if (state !== 'skipped') counts[state] += step;
    else if (reason) counts.skipped[reason] = (counts.skipped[reason] ?? 0) + step;
    if (entry.rank) familyOf(entry).ranked += step;
  }

  function put(entry: CrawlEntry): void {
    const earlier = entries.get(entry.key);
    if (earlier) tally(earlier, -1);
    tally(entry, 1);
    entries.set(entry.key, entry);
    changes.set(entry.key, entry);
    if (entry.fingerprint !== undefined) fingerprints.add(entry.fingerprint);
  }

  function update(url: string, change: Partial<CrawlEntry> & Pick<CrawlEntry, 'state'>): void {
    const key = crawlKey(url);
    put({ key, url, rank: 0, family: traitsAt(key).family, ...entries.get(key), ...change });
  }

  /** Null for an address outside the site, a file, or a page that needs no further link to it. */
  function candidateOf(address: string, labels: string[] = []): Candidate | null {
    // Most links of a page are known, and parsing an address takes a phone 0.2 ms.
    if (address.length > MAX_ADDRESS_LENGTH || isSettled(entries.get(keyOfPlain(address.replace(/#[^!/].*/, '')))))
      return null;
    const url = inSite(site, address);
    if (!url || namesAFile(url)) return null;
    const key = keyOfPlain(url);
    if (isSettled(entries.get(key))) return null;
    const prohibition = labels.some(isSignOutLabel) ? 'sign-out' : prohibitionOf(site.robots, url);
    return { key, url, prohibition, ...traitsAt(key) };
  }

  function add({ key, url, family, isTrapLike, prohibition }: Candidate, weight: number, isDoubtful = false): void {
    const earlier = entries.get(key);
    const isRanked = earlier?.state === 'waiting' || earlier?.reason === 'repeats';
    if (isSettled(earlier) || (earlier && prohibition !== 'sign-out' && (prohibition || (isRanked && weight)))) return;
    const { ranked } = familyOf({ family });
    if (prohibition) return put({ key, url, family, rank: 0, state: 'skipped', reason: prohibition });
    if (weight && isTrapLike && ranked > enoughFor(maxPages)) return;
    const rank = weight * (ranked + 1);
    put({ key, url, family, rank, state: 'waiting', ...(isDoubtful && { isDoubtful }) });
  }

  function* follow(from: AddressTraits & { isRepeat: boolean }, links: Candidate[]): Steps<void> {
    const bringsNothing = from.isRepeat && links.every((link) => link.isTrapLike || entries.has(link.key));
    for (const link of links) {
      yield add(link, weightOf(link, from), from.isRepeat && link.isTrapLike && link.family === from.family);
    }
    const family = familyOf(from);
    family.repeats = bringsNothing ? family.repeats + 1 : 0;
    if (!from.isTrapLike || family.repeats < MOST_REPEATS) return;
    for (const entry of open.waiting) {
      if (entry.isDoubtful && entry.family === from.family) put({ ...entry, state: 'skipped', reason: 'repeats' });
    }
  }

  function firstOf(among: Set<CrawlEntry>): CrawlEntry | undefined {
    let first: CrawlEntry | undefined;
    for (const entry of among) {
      if (!first || entry.rank < first.rank) first = entry;
      if (!first.rank) break;
    }
    return first;
  }

  function isCovered(url: string, target: string): boolean {
    const key = crawlKey(target);
    return key !== crawlKey(url) && ['waiting', 'taken', 'done'].includes(entries.get(key)?.state ?? '');
  }

  const skip: Frontier['skip'] = (url, reason, target) => update(url, { state: 'skipped', reason, target });

  return {
    site,
    isCovered,
    skip,
    restore(entry) {
      put(entry);
      changes.delete(entry.key);
    },
    fail: (url) => update(url, { state: 'failed' }),
    counts: () => ({ ...counts, skipped: { ...counts.skipped } }),
    *seed(urls) {
      for (const url of urls) {
        const candidate = candidateOf(url);
        if (candidate) add(candidate, 0);
        yield;
      }
    },
    take() {
      const next = counts.done + counts.taken < maxPages ? firstOf(open.waiting) : undefined;
      if (!next || (next.rank && next.rank > worstRankBeside(firstOf(open.taken)?.rank ?? Infinity))) return undefined;
      put({ ...next, state: 'taken' });
      return next.url;
    },
    *survey(page) {
      const links: Candidate[] = [];
      hasPlacesInRoutes ||= page.links.some(({ href }) => isPlaceIn(page, href));
      for (const { href, internal, texts, rel } of page.links) {
        const candidate = internal && candidateOf(hasPlacesInRoutes ? splitRoutePlace(href)[0] : href, texts);
        // Such are a wiki's edit, history and print views. Elsewhere, nofollow doesn't say that a link leads to no page.
        if (candidate && candidate.isTrapLike && candidate.parameters && rel?.includes('nofollow'))
          candidate.prohibition ??= 'nofollow';
        if (candidate) links.push(candidate);
        yield;
      }
      return { finalUrl: page.finalUrl, fingerprint: fingerprintOf(page), links };
    },
    *complete(url, { finalUrl, fingerprint, links }) {
      const key = crawlKey(finalUrl);
      const isNew = !isCovered(url, finalUrl) && entries.get(key)?.state !== 'done';
      if (key !== crawlKey(url)) skip(url, 'same page', finalUrl);
      if (!isNew) return false;
      const twin = twinKeys(key)
        .map((other) => entries.get(other))
        .find((entry) => entry?.fingerprint === fingerprint);
      if (twin) {
        skip(finalUrl, 'same page', twin.url);
        return false;
      }
      const isRepeat = fingerprints.has(fingerprint);
      update(finalUrl, { state: 'done', fingerprint, reason: undefined, target: undefined });
      yield* follow({ ...traitsAt(key), isRepeat }, links);
      return true;
    },
    *setTaken(urls) {
      const dropped = new Map([...open.taken].map((entry) => [entry.url, entry]));
      for (const url of urls) yield dropped.delete(url) || update(url, { state: 'taken' });
      for (const entry of dropped.values()) yield open.taken.has(entry) && put({ ...entry, state: 'skipped' });
    },
    drainChanges() {
      const changed = [...changes.values()];
      changes.clear();
      return changed;
    },
  };
}
