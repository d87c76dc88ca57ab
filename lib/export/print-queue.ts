import pLimit from 'p-limit';
import { Cancelled, TimedOut, withScope } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import type { Platform } from '~/types/platform';

export const PRINT_DEADLINE_MS = 120_000;

/** Two prints at once can hang a phone. */
const oneAtATime = pLimit(1);

/** A print can't be stopped, so one that is cancelled keeps its turn until it ends or its time is up. */
export function printInTurn(platform: Platform, html: string, path: string, signal?: AbortSignal): Promise<void> {
  return oneAtATime(async () => {
    if (signal?.aborted) throw new Cancelled();
    try {
      await withScope(PRINT_DEADLINE_MS, undefined, (scope) => scope.race(platform.printToPdf(html, path)));
    } catch (error) {
      throw error instanceof TimedOut
        ? new PlainError('The PDF took too long to make. Try .md or .txt instead.')
        : error;
    }
  });
}
