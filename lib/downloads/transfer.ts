import { foregroundNow } from '~/lib/async/foreground';
import { Cancelled, TimedOut, withScope } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { streamBody } from '~/lib/http/body';
import { NetworkError } from '~/lib/http/failure';
import { isSuccess, request, type PageAccess } from '~/lib/http/request';
import { isBusyStatus, StatusError } from '~/lib/http/status-error';
import type { Header } from '~/types/details';
import type { Fetch } from '~/types/platform';

export const STALL_MS = 15_000;
/** Ends a trickle that never quite stalls. */
const LONGEST_TRANSFER_MS = 10 * 60_000;

export interface TransferOptions {
  access: PageAccess;
  signal?: AbortSignal;
  /** How long the server may send nothing. */
  stallMs?: number;
  maxBytes?: number;
}

/** Whether the file may come another time. */
export function isTemporary(failure: unknown): boolean {
  if (failure instanceof StatusError) return isBusyStatus(failure.status);
  return failure instanceof NetworkError || failure instanceof TimedOut;
}

/** Asks for a file as its page would, and hands each piece of it to `take`. Rejects unless all of it came. */
export function transfer(
  fetch: Fetch,
  address: string,
  { access, signal, stallMs = STALL_MS, maxBytes }: TransferOptions,
  take: (piece: Uint8Array) => void | Promise<void>,
): Promise<{ bytes: number; headers: Header[] }> {
  return withScope(stallMs, signal, async (scope) => {
    if (signal?.aborted) throw new Cancelled();
    const deadline = foregroundNow() + LONGEST_TRANSFER_MS;
    const response = await request(fetch, address, { access, scope });
    // 206 is a part of the file, which nobody asked for.
    if (!isSuccess(response.status) || response.status === 206) {
      throw new StatusError(response.status);
    }
    scope.restart();
    const bytes = await streamBody(
      response,
      async (piece) => {
        if (foregroundNow() > deadline) throw new PlainError('The server sent the file too slowly.');
        await take(piece);
        scope.restart();
      },
      maxBytes,
    );
    return { bytes, headers: response.headers };
  });
}
