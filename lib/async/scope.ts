import { PlainError } from '~/lib/errors';
import { setForegroundTimeout } from './foreground';

export class Cancelled extends PlainError {
  constructor() {
    super('Cancelled.');
  }
}

export class TimedOut extends PlainError {
  constructor(milliseconds: number) {
    super(`Timed out: the server took more than ${Math.round(milliseconds / 1000)} seconds to answer.`);
  }
}

/** A stretch of work that ends when its time in the foreground is up, its parent is cancelled, or it is closed. */
export interface Scope {
  signal: AbortSignal;
  /** Settles as `work` does, or rejects with `TimedOut` or `Cancelled` once the scope has ended. */
  race<T>(work: Promise<T>): Promise<T>;
  /** Starts the clock again, which makes the time limit one on stalls. */
  restart(): void;
  close(): void;
}

export function openScope(milliseconds: number, parent?: AbortSignal): Scope {
  const controller = new AbortController();
  const waiting = new Set<(reason: Error) => void>();
  let reason: Error | null = null;
  let clearTimer: (() => void) | undefined;

  function end(cause: Error): void {
    if (reason) return;
    reason = cause;
    clearTimer?.();
    parent?.removeEventListener('abort', close);
    // Before the abort, so that callers see the cause and not the engine's own abort error.
    waiting.forEach((reject) => reject(cause));
    controller.abort();
  }

  function close(): void {
    end(new Cancelled());
  }

  function restart(): void {
    clearTimer?.();
    if (!reason) clearTimer = setForegroundTimeout(() => end(new TimedOut(milliseconds)), milliseconds);
  }

  function race<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      if (reason) reject(reason);
      waiting.add(reject);
      work.then(resolve, reject).finally(() => waiting.delete(reject));
    });
  }

  parent?.addEventListener('abort', close);
  if (parent?.aborted) close();
  restart();
  return { signal: controller.signal, race, restart, close };
}

/** Runs `work` in a scope that is closed afterwards, which also ends any transfer that it left open. */
export async function withScope<T>(
  milliseconds: number,
  parent: AbortSignal | undefined,
  work: (scope: Scope) => Promise<T>,
): Promise<T> {
  const scope = openScope(milliseconds, parent);
  try {
    return await work(scope);
  } finally {
    scope.close();
  }
}

/** What `work` gives, or null if it takes too long. */
export function within<T>(milliseconds: number, work: Promise<T>, parent?: AbortSignal): Promise<T | null> {
  return withScope(milliseconds, parent, (scope) => scope.race(work)).catch((error: unknown) =>
    error instanceof TimedOut ? null : Promise.reject(error),
  );
}

/** Rejects with `Cancelled` if `parent` is aborted first. */
export async function sleep(milliseconds: number, parent?: AbortSignal): Promise<void> {
  await within(milliseconds, new Promise(() => undefined), parent);
}
