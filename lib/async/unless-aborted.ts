import { withScope } from './scope';

const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Settles as `work` does, or rejects with `Cancelled` once the signal is aborted. */
export function unlessAborted<T>(work: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  return withScope(LONGEST_TIMER_MS, signal, (scope) => scope.race(work));
}
