import type { Fetch } from '~/types/platform';

/** Node puts the reason in `cause`, under a message that only says "fetch failed". */
function withCause(error: unknown): never {
  const cause = (error as { cause?: { code?: string; message?: string } }).cause;
  throw cause?.code || cause?.message ? new Error(`${cause.code ?? ''} ${cause.message ?? ''}`.trim()) : error;
}

/** Servers put bare UTF-8 in headers, and most engines hand it over as Latin-1. */
function decodeValue(value: string): string {
  try {
    return decodeURIComponent(escape(value));
  } catch {
    return value;
  }
}

type EngineResponse = Pick<Response, 'status' | 'body'> & { headers: Iterable<[string, string]> };

/** The Platform's `fetch` over a standard one, which phones and Node both have. */
export function adaptFetch(standardFetch: (url: string, init: RequestInit) => Promise<EngineResponse>): Fetch {
  return async ({ url, ...init }, signal) => {
    const response = await standardFetch(url, { ...init, signal, redirect: 'manual', credentials: 'omit' }).catch(
      withCause,
    );
    const headers = Array.from(response.headers, ([name, value]) => ({
      name: name.toLowerCase(),
      value: decodeValue(value),
    }));

    // Android reports a cut connection only once reading has begun, so the first read starts at once.
    const reader = response.body?.getReader();
    const readPiece = async (): Promise<Uint8Array | null> => (await reader?.read().catch(withCause))?.value ?? null;
    let first: Promise<Uint8Array | null> | null = readPiece();
    first.catch(() => undefined);

    return {
      status: response.status,
      headers,
      read() {
        const piece = first ?? readPiece();
        first = null;
        return piece;
      },
    };
  };
}
