// Finds a verdict for each link of a page. The app and the command differ only in where they put the results.
import { withoutFragment } from '~/lib/address/parse-url';
import { Cancelled, withScope } from '~/lib/async/scope';
import type { PageAccess } from '~/lib/http/request';
import type { Extraction } from '~/types/extraction';
import type { LinkCheck, LinkItem } from '~/types/link';
import type { Fetch } from '~/types/platform';
import { checkAddress, type Verdict } from './check-address';
import { fragmentChecker } from './fragments';
import { hostOf, REQUESTS_PER_HOST } from './polite-fetch';

/** Each request has its own time limit. A scope needs one too, and this one is never reached. */
const A_WEEK_MS = 7 * 24 * 3_600_000;
const HOSTS_AT_ONCE = 32;

export type CheckTally = Record<LinkCheck['outcome'], number>;

export interface PageCheckOptions {
  signal?: AbortSignal;
  /** Called when a request gets no answer. It rejects if the fault is this device's, which ends the check. */
  onNoAnswer?(): Promise<void>;
  /** The verdicts so far, by address. Pages that share it ask once for what they all link to. */
  verdicts?: Map<string, Verdict>;
  onResults(results: { id: string; checkResult: LinkCheck }[]): void;
}

export function isCheckable({ type }: LinkItem): boolean {
  return type === 'web' || type === 'fragment';
}

/** Links that differ only in their fragment share a request. */
function idsByHostAndAddress(links: LinkItem[]): Map<string, Map<string, string[]>> {
  const hosts = new Map<string, Map<string, string[]>>();
  for (const { id, href } of links) {
    const [host, address] = [hostOf(href), withoutFragment(href)];
    const addresses = hosts.get(host) ?? new Map<string, string[]>();
    const ids = addresses.get(address) ?? [];
    ids.push(id);
    hosts.set(host, addresses.set(address, ids));
  }
  return hosts;
}

/** Works through the items a few at a time. Unlike a limiter's queue, it leaves nothing waiting once work fails. */
async function inTurns<Item>(
  items: Iterator<Item>,
  atOnce: number,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  async function takeTurns(): Promise<void> {
    for (let next = items.next(); !next.done; next = items.next()) await work(next.value);
  }
  await Promise.all(Array.from({ length: atOnce }, takeTurns));
}

/** Checks the web and fragment links among `links`. `fetch` must come from `politeFetch`. */
export async function checkPageLinks(
  fetch: Fetch,
  page: Extraction,
  links: LinkItem[],
  { signal, verdicts, onNoAnswer, onResults }: PageCheckOptions,
): Promise<CheckTally> {
  const { finalUrl: pageUrl, userAgent } = page;
  const access: PageAccess = { pageUrl, userAgent, referrerPolicy: 'no-referrer', cookies: [] };
  const tally: CheckTally = { ok: 0, broken: 0, unchecked: 0 };

  function record(ids: string[], verdict: Verdict): void {
    const checkResult = { ...verdict, checkedAt: new Date().toISOString() };
    tally[verdict.outcome] += ids.length;
    onResults(ids.map((id) => ({ id, checkResult })));
  }

  // A fragment link of an appended page leads into a document that is not stored, so it is requested.
  const isInPage = ({ type, href }: LinkItem): boolean =>
    type === 'fragment' && withoutFragment(href) === withoutFragment(pageUrl);
  const inPage = links.filter(isInPage);
  if (inPage.length) {
    const checkFragment = fragmentChecker(page);
    for (const { id, href } of inPage) record([id], checkFragment(href));
  }

  const hosts = idsByHostAndAddress(links.filter((link) => isCheckable(link) && !isInPage(link)));
  await withScope(A_WEEK_MS, signal, (scope) => {
    async function checkOne([address, ids]: [string, string[]]): Promise<void> {
      const verdict = verdicts?.get(address) ?? (await checkAddress(fetch, address, access, scope));
      if (verdict.status === null) await onNoAnswer?.();
      if (scope.signal.aborted) throw new Cancelled();
      verdicts?.set(address, verdict);
      record(ids, verdict);
    }
    return inTurns(hosts.values(), HOSTS_AT_ONCE, (addresses) =>
      inTurns(addresses.entries(), REQUESTS_PER_HOST, checkOne),
    );
  });
  return tally;
}
