// The hosts that have answered a batch with 429 or 503, and are left alone for a while.
import { PlainError } from '~/lib/errors';
import { isBusyStatus } from '~/lib/http/status-error';
import { hostOf, pauseAskedBy } from '~/lib/links/polite-fetch';
import { formatDateTime } from '~/lib/text/format';
import type { HttpResponse } from '~/types/platform';

const TRIES = 3;
/** For an answer that does not say how long. It doubles with each try. */
const FIRST_PAUSE_MS = 2000;
/** A run waits no longer than this for one host. */
const LONGEST_WAIT_MS = 10 * 60_000;
const A_YEAR_MS = 365 * 24 * 3_600_000;

export interface HostPauses {
  /** How long the address must wait before it is requested. */
  waitFor(url: string): number;
  /** Throws if its host has asked for a longer pause than a run waits. */
  requireWilling(url: string): void;
  /** Pauses the host if its answer asks for that. Returns whether the address should be tried again. */
  noteAnswer(url: string, answer: Pick<HttpResponse, 'status' | 'headers'>): boolean;
}

export function createHostPauses(): HostPauses {
  const resumeTimes = new Map<string, number>();
  const refusals = new Map<string, number>();
  const pauseOf = (url: string): number => Math.max(0, (resumeTimes.get(hostOf(url)) ?? 0) - Date.now());
  const isTooLong = (url: string): boolean => pauseOf(url) > LONGEST_WAIT_MS;

  return {
    waitFor: (url) => (!resumeTimes.size || isTooLong(url) ? 0 : pauseOf(url)),
    requireWilling(url) {
      if (!isTooLong(url)) return;
      const end = new Date(Date.now() + Math.min(pauseOf(url), A_YEAR_MS));
      throw new PlainError(`The site asked for no requests until ${formatDateTime(end.toISOString())}.`);
    },
    noteAnswer(url, answer) {
      if (!isBusyStatus(answer.status)) return false;
      const earlier = refusals.get(url) ?? 0;
      // Read as a 503, an answer gives only the pause that it states.
      const pause = pauseAskedBy({ status: 503, headers: answer.headers }) ?? FIRST_PAUSE_MS * 2 ** earlier;
      resumeTimes.set(hostOf(url), Date.now() + Math.max(pause, pauseOf(url)));
      const triesAgain = earlier + 1 < TRIES && !isTooLong(url);
      refusals.set(url, triesAgain ? earlier + 1 : 0);
      return triesAgain;
    },
  };
}
