import { setForegroundTimeout, watchBackground } from './foreground';
import { Cancelled, withScope, type Scope } from './scope';
import { unlessAborted } from './unless-aborted';

/**
 * Runs `work`. If it fails after a stay in the background, it runs once more when the app is back.
 * Work that can be cut short without failing gives `better`: it is then repeated either way, and that picks the result.
 */
export async function repeatIfInterrupted<T>(
  work: () => Promise<T>,
  signal: AbortSignal | undefined,
  better?: (first: T, second: T) => T,
): Promise<T> {
  const wasInterrupted = watchBackground();
  const again = (): Promise<T> =>
    unlessAborted(new Promise<void>((resolve) => setForegroundTimeout(resolve, 0)), signal).then(work);

  return work().then(
    (first) => {
      if (!better || !wasInterrupted()) return first;
      return again().then(
        (second) => better(first, second),
        (error: unknown) => (error instanceof Cancelled ? Promise.reject(error) : first),
      );
    },
    (error: unknown) => (wasInterrupted() && !signal?.aborted ? again() : Promise.reject(error)),
  );
}

/** `withScope` for a request that is safe to repeat. */
export function withRequestScope<T>(
  milliseconds: number,
  signal: AbortSignal | undefined,
  work: (scope: Scope) => Promise<T>,
): Promise<T> {
  return repeatIfInterrupted(() => withScope(milliseconds, signal, work), signal);
}
