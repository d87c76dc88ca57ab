// The hosts that are left alone for a while: they have answered with 429 or 503, or have a `Crawl-delay`.
import { PlainError } from '~/lib/errors';
import type { PageResult } from '~/lib/extraction/extract-page';
import { NotAPage } from '~/lib/extraction/refusals';
import { RefusedAddress } from '~/lib/http/request';
import { isBusyStatus } from '~/lib/http/status-error';
import { hostOf, pauseAskedBy } from '~/lib/links/polite-fetch';
import { formatDateTime } from '~/lib/text/format';
import type { Header } from '~/types/details';
import type { HttpResponse } from '~/types/platform';

const TRIES = 3;
/** For an answer that does not say how long. It doubles with each try. */
const FIRST_PAUSE_MS = 2000;
/** About how long it takes to learn what pause an answer asked for. */
const HEADERS_WAIT_MS = 1000;
/** A run waits no longer than this for one host. */
const LONGEST_WAIT_MS = 10 * 60_000;
const A_YEAR_MS = 365 * 24 * 3_600_000;

/** The HEAD was answered with `Retry-After`, so the view must not ask. */
export class AskedToRetry extends RefusedAddress {
  constructor(
    readonly status: number,
    readonly headers: Header[],
  ) {
    super(`The server answered with status ${status}.`);
  }
}

export interface HostPauses {
  /** How long the address must wait before it is requested. */
  waitFor(url: string): number;
  /** Keeps the host for one page, and for `delayMs` after the function that it returns is called. */
  reserve(url: string, delayMs: number): () => void;
  /** Holds the host back at the first word that it is busy. Returns how often the address was refused before. */
  noteBusy(url: string): number;
  /** Runs `extract`, and pauses the host if its answer asks for that. Null if the address should be tried again. */
  attempt(url: string, extract: () => Promise<PageResult>): Promise<PageResult | null>;
}

export function createHostPauses(): HostPauses {
  const resumeTimes = new Map<string, number>();
  const reserved = new Map<string, number>();
  const refusals = new Map<string, number>();
  const pauseOf = (url: string): number => Math.max(0, (resumeTimes.get(hostOf(url)) ?? 0) - Date.now());
  const isTooLong = (url: string): boolean => pauseOf(url) > LONGEST_WAIT_MS;

  function pause(url: string, milliseconds: number): void {
    resumeTimes.set(hostOf(url), Date.now() + Math.max(milliseconds, pauseOf(url)));
  }

  function asksForRetry(url: string, answer: Pick<HttpResponse, 'status' | 'headers'>): boolean {
    if (!isBusyStatus(answer.status)) return false;
    const earlier = refusals.get(url) ?? 0;
    // Read as a 503, an answer gives only the pause that it states.
    pause(url, pauseAskedBy({ status: 503, headers: answer.headers }) ?? FIRST_PAUSE_MS * 2 ** earlier);
    const triesAgain = earlier + 1 < TRIES && !isTooLong(url);
    refusals.set(url, triesAgain ? earlier + 1 : 0);
    return triesAgain;
  }

  return {
    waitFor(url) {
      if (!(resumeTimes.size || reserved.size) || isTooLong(url)) return 0;
      return Math.max(pauseOf(url), Math.min(reserved.get(hostOf(url)) ?? 0, LONGEST_WAIT_MS));
    },
    reserve(url, delayMs) {
      if (!delayMs) return () => undefined;
      reserved.set(hostOf(url), delayMs);
      return () => {
        reserved.delete(hostOf(url));
        pause(url, delayMs);
      };
    },
    noteBusy(url) {
      pause(url, HEADERS_WAIT_MS);
      return refusals.get(url) ?? 0;
    },
    async attempt(url, extract) {
      if (isTooLong(url)) {
        const end = new Date(Date.now() + Math.min(pauseOf(url), A_YEAR_MS));
        throw new PlainError(`The site asked for no requests until ${formatDateTime(end.toISOString())}.`);
      }
      try {
        const result = await extract();
        const { statusCode: status, headers } = result.extraction;
        return asksForRetry(url, { status, headers }) ? null : result;
      } catch (error) {
        if ((error instanceof NotAPage || error instanceof AskedToRetry) && asksForRetry(url, error)) return null;
        throw error;
      }
    },
  };
}
