import { within } from '~/lib/async/scope';
import { MEGABYTE } from '~/types/limits';
import type { Fetch, HttpRequest, HttpResponse } from '~/types/platform';
import { declaredSize } from './headers';
import { isSuccess } from './request';

const CACHE_BYTES = 24 * MEGABYTE;
const LARGEST_KEPT_BYTES = 4 * MEGABYTE;
/** About what an answer takes besides its body. */
const OVERHEAD_BYTES = 2048;
/** How long a request waits for the same one that is under way, before it asks for itself. */
const SHARING_WAIT_MS = 5000;
/** Nobody reads their bodies, and asking again would give the same. */
const LASTING_STATUSES = [301, 308, 404, 410];

type Kept = Omit<HttpResponse, 'read'> & { pieces: Uint8Array[]; bytes: number };

/** Asks once for the stylesheets, scripts and icons that a site's pages share. The least recently used make room. */
export function cachingFetch(fetch: Fetch): Fetch {
  const kept = new Map<string, Kept>();
  const underWay = new Map<string, Promise<void>>();
  let keptBytes = 0;

  function drop(key: string): void {
    const answer = kept.get(key);
    if (answer) keptBytes -= answer.bytes + OVERHEAD_BYTES;
    kept.delete(key);
  }

  function keep(key: string, answer: Kept): void {
    drop(key);
    kept.set(key, answer);
    keptBytes += answer.bytes + OVERHEAD_BYTES;
    while (keptBytes > CACHE_BYTES) drop(kept.keys().next().value!);
  }

  /** Keeps the answer once its first reader has read all of it. */
  async function record(key: string, request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
    let end = (): void => undefined;
    const ended = new Promise<void>((resolve) => (end = resolve)).then(() => void underWay.delete(key));
    underWay.set(key, ended);
    signal.addEventListener('abort', end);
    const { read, ...head } = await fetch(request, signal).catch((error: unknown) => {
      end();
      throw error;
    });
    const answer: Kept = { ...head, pieces: [], bytes: 0 };
    if (LASTING_STATUSES.includes(head.status)) keep(key, answer);
    if (!isSuccess(head.status)) {
      end();
      return { ...head, read };
    }
    return {
      ...head,
      async read() {
        const piece = await read();
        answer.bytes += piece?.length ?? 0;
        const fits = answer.bytes <= LARGEST_KEPT_BYTES;
        // A piece may be a view of a much larger buffer.
        if (piece && fits) answer.pieces.push(new Uint8Array(piece));
        else end();
        if (!piece && fits && answer.bytes >= (declaredSize(head.headers) ?? 0)) keep(key, answer);
        return piece;
      },
    };
  }

  return async (request, signal) => {
    if (request.method !== 'GET') return fetch(request, signal);
    const key = `${request.headers.range ?? ''} ${request.url}`;
    if (underWay.has(key)) await within(SHARING_WAIT_MS, underWay.get(key)!, signal);
    const answer = kept.get(key);
    if (!answer) return record(key, request, signal);
    keep(key, answer);
    const pieces = [...answer.pieces];
    return { status: answer.status, headers: answer.headers, read: async () => pieces.shift() ?? null };
  };
}
