import pLimit, { type LimitFunction } from 'p-limit';
import { withRequestScope } from '~/lib/async/interruption';
import { Cancelled, sleep } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { headerValue } from '~/lib/http/headers';
import type { Fetch, HttpResponse } from '~/types/platform';
import { addressParts } from './address';

export const REQUESTS_PER_HOST = 2;
const REQUESTS_AT_ONCE = 8;
const RETRIES = 2;
/** For a 429 that does not say how long. */
const USUAL_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;
/** A 503 speaks for one address, which is not worth holding up the check for. */
const LONGEST_LINK_PAUSE_MS = 5000;
const TOO_MANY_REQUESTS = 429;

/** The host wants no requests for longer than a check waits. */
export class AskedToWait extends PlainError {
  constructor() {
    super('The site asked for no more requests for now. Check again later.');
  }
}

interface Host {
  limit: LimitFunction;
  /** No request starts before this time. */
  resumeAt: number;
  /** Pauses asked for since the last proper answer. */
  refusals: number;
  /** Its last answer was a 429, which speaks for the whole host. */
  isLimiting: boolean;
}

/** How long a response asks us to stay away, or null if it doesn't. */
export function pauseAskedBy({ status, headers }: Pick<HttpResponse, 'status' | 'headers'>): number | null {
  if (status !== TOO_MANY_REQUESTS && status !== 503) return null;
  const after = headerValue(headers, 'retry-after')?.trim() ?? '';
  if (/^\d+(\.\d+)?$/.test(after)) return Number(after) * 1000;
  // A date is on the server's clock.
  const pause = Date.parse(after) - (Date.parse(headerValue(headers, 'date') ?? '') || Date.now());
  if (!Number.isNaN(pause)) return Math.max(0, pause);
  return status === TOO_MANY_REQUESTS ? USUAL_PAUSE_MS : null;
}

export function hostOf(webAddress: string): string {
  return addressParts({ href: webAddress, type: 'web' })?.host ?? '';
}

/**
 * A fetch for headers alone that goes easy on each host, also when redirects lead there. The time limit is on each
 * request, from when its turn comes.
 */
export function politeFetch(fetch: Fetch, timeoutMs: number): Fetch {
  const overall = pLimit(REQUESTS_AT_ONCE);
  const hosts = new Map<string, Host>();

  return (request, signal) => {
    const name = hostOf(request.url);
    const host = hosts.get(name) ?? { limit: pLimit(REQUESTS_PER_HOST), resumeAt: 0, refusals: 0, isLimiting: false };
    hosts.set(name, host);

    const keepsRefusing = (): boolean => host.refusals > REQUESTS_PER_HOST * (RETRIES + 1);

    /** Null if the host asked for a pause while this request waited for its turn. */
    async function send(): Promise<HttpResponse | null> {
      if (signal.aborted) throw new Cancelled();
      if (host.resumeAt > Date.now()) return null;
      // Closing the scope ends the transfer, so no body is read.
      const response = await withRequestScope(timeoutMs, signal, (scope) => scope.race(fetch(request, scope.signal)));
      const pause = pauseAskedBy(response);
      host.refusals = pause === null ? 0 : host.refusals + 1;
      host.isLimiting = response.status === TOO_MANY_REQUESTS;
      if (host.isLimiting) host.resumeAt = Math.max(host.resumeAt, Date.now() + (pause ?? 0));
      return response;
    }

    return host.limit(async () => {
      for (let retries = 0; ;) {
        const pause = host.resumeAt - Date.now();
        if (pause > LONGEST_PAUSE_MS || (host.isLimiting && keepsRefusing())) throw new AskedToWait();
        if (pause > 0) await sleep(pause, signal);
        const response = await overall(send);
        if (!response) continue;
        const wanted = pauseAskedBy(response);
        const longest = response.status === TOO_MANY_REQUESTS ? LONGEST_PAUSE_MS : LONGEST_LINK_PAUSE_MS;
        if (wanted === null || wanted > longest || keepsRefusing() || retries++ === RETRIES) return response;
        await sleep(wanted, signal);
      }
    });
  };
}
