import { sleep } from '~/lib/async/scope';
import { hostOf, pauseAskedBy } from '~/lib/links/polite-fetch';
import type { Fetch } from '~/types/platform';
import { StatusError } from './status-error';

const RETRIES = 2;
/** Less than the time after which a download counts as stalled. */
const LONGEST_WAIT_MS = 10_000;

/** Obeys `Retry-After` for the whole host. It waits out a short pause and asks again, and fails during a long one. */
export function patientFetch(fetch: Fetch): Fetch {
  const pauses = new Map<string, { until: number; status: number }>();
  return async (request, signal) => {
    const host = hostOf(request.url);
    for (let retries = 0; ; retries++) {
      const { until = 0, status = 0 } = pauses.get(host) ?? {};
      if (until - Date.now() > LONGEST_WAIT_MS) throw new StatusError(status);
      if (until > Date.now()) await sleep(until - Date.now(), signal);
      const response = await fetch(request, signal);
      const pause = pauseAskedBy(response);
      if (pause !== null) pauses.set(host, { until: Date.now() + pause, status: response.status });
      if (pause === null || retries === RETRIES) return response;
    }
  };
}
