import { withoutFragment } from '~/lib/address/parse-url';
import { Cancelled, openScope } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { bufferEdits } from '~/lib/extraction/edit';
import type { PageAccess } from '~/lib/http/request';
import { editExtraction } from '~/lib/storage/extractions';
import type { ExtractionSummary } from '~/types/extraction';
import type { LinkCheck, LinkItem } from '~/types/link';
import { checkAddress } from './check-address';
import { hostOf, politeFetch, REQUESTS_PER_HOST } from './polite-fetch';

const STORE_EVERY_MS = 400;
/** Each request has its own time limit, so the whole check needs none that it could meet. */
const A_WEEK_MS = 7 * 24 * 3_600_000;
const HOSTS_AT_ONCE = 32;

export type CheckTally = Record<LinkCheck['outcome'], number>;

export interface CheckOptions {
  timeoutMs: number;
  signal?: AbortSignal;
  /** Asked when a request gets no answer, since a phone without a network says that no host exists. */
  isOffline(): Promise<boolean>;
  /** Gets the number of links whose results are stored so far. */
  onProgress?(done: number): void;
}

/** Places in the page itself need no request. */
export function isCheckable(link: LinkItem): boolean {
  return link.type === 'web';
}

/** Links that differ only in their fragment share a request. */
function idsByHostAndAddress(links: LinkItem[]): Map<string, Map<string, string[]>> {
  const hosts = new Map<string, Map<string, string[]>>();
  for (const { id, href } of links.filter(isCheckable)) {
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

/**
 * Checks the web links among `links`, storing each result with the page. If it is cancelled, the page is deleted or
 * the network goes, it rejects, and the results so far stay.
 */
export async function checkLinks(
  device: Device,
  page: ExtractionSummary,
  links: LinkItem[],
  { timeoutMs, signal, isOffline, onProgress }: CheckOptions,
): Promise<CheckTally> {
  const access: PageAccess = {
    pageUrl: page.finalUrl,
    userAgent: page.userAgent,
    referrerPolicy: 'no-referrer',
    cookies: [],
  };
  const fetch = politeFetch(device.platform.fetch, timeoutMs);
  const scope = openScope(A_WEEK_MS, signal);
  const tally: CheckTally = { ok: 0, broken: 0, unchecked: 0 };
  let stored = 0;

  const edits = bufferEdits(async (edit) => {
    let isStored = false;
    try {
      isStored = await editExtraction(device, page.id, edit);
    } finally {
      if (!isStored) scope.close();
    }
    onProgress?.((stored += edit.patch?.links?.length ?? 0));
  }, STORE_EVERY_MS);

  async function checkOne([address, ids]: [string, string[]]): Promise<void> {
    const verdict = await checkAddress(fetch, address, access, scope);
    if (verdict.status === null && (await isOffline()))
      throw new PlainError('The check stopped: this device is offline.');
    if (scope.signal.aborted) throw new Cancelled();
    const checkResult = { ...verdict, checkedAt: new Date().toISOString() };
    tally[verdict.outcome] += ids.length;
    edits.add({ patch: { links: ids.map((id) => ({ id, checkResult })) } });
  }

  try {
    await inTurns(idsByHostAndAddress(links).values(), HOSTS_AT_ONCE, (addresses) =>
      inTurns(addresses.entries(), REQUESTS_PER_HOST, checkOne),
    );
    return tally;
  } finally {
    scope.close();
    await edits.flush();
  }
}
