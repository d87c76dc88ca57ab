import type { z } from 'zod';
import { withScope, type Scope } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { networkError } from '~/lib/http/failure';
import { headerValue } from '~/lib/http/headers';
import { isSuccess } from '~/lib/http/request';
import type { Fetch, HttpRequest, HttpResponse } from '~/types/platform';
import {
  MAX_RECORD_BYTES,
  MAX_REQUEST_BYTES,
  PROTOCOL,
  PROTOCOL_HEADER,
  refusalSchema,
  SERVER_TOO_OLD,
} from '~/types/sync';

/** How long the server may stay silent. A long reply that keeps coming is not cut off. */
const TIMEOUT_MS = 15_000;
const MAX_REPLY_BYTES = MAX_RECORD_BYTES + MAX_REQUEST_BYTES;
const MAX_MESSAGE_LENGTH = 300;

export class NotPaired extends PlainError {
  constructor() {
    super('The server no longer knows this device. Your items are safe here. Pair again to go on syncing.');
  }
}

/** What was sent is at fault, so sending it again won't help. */
export class Refused extends PlainError {}

/** What was sent is sound, but does not fit what the server has. */
export class Conflict extends PlainError {}

export interface Connection {
  fetch: Fetch;
  /** As `validateServerAddress` gives it. */
  serverUrl: string;
  token?: string;
  signal?: AbortSignal;
}

/** Undefined if the body is not JSON, as a proxy's error page is not. */
async function readJson(response: HttpResponse, scope: Scope): Promise<unknown> {
  const decoder = new TextDecoder();
  const parts: string[] = [];
  let size = 0;
  for (let piece = await response.read(); piece; piece = await response.read()) {
    scope.restart();
    size += piece.length;
    if (size > MAX_REPLY_BYTES) throw new PlainError('The server’s reply is too large.');
    parts.push(decoder.decode(piece, { stream: true }));
  }
  try {
    return JSON.parse(parts.join(''));
  } catch {
    return undefined;
  }
}

function failureOf(status: number, reply: unknown, host: string): PlainError {
  const said = refusalSchema.safeParse(reply).data?.error.slice(0, MAX_MESSAGE_LENGTH);
  if (status === 401 && said) return new NotPaired();
  if (status === 413 || (status === 400 && said)) return new Refused(said ?? `${host} refused it as too large.`);
  if (status === 409 && said) return new Conflict(said);
  if (said) return new PlainError(said);
  if (status >= 500) return new PlainError(`${host} is not working at the moment (status ${status}).`);
  // A redirect is never followed, since the token would go along.
  if (status >= 300 && status < 400) return new PlainError(`${host} redirects elsewhere. Use its final address.`);
  return new PlainError(`${host} did not answer as a sync server does (status ${status}). Check the address.`);
}

/** One request to the sync server. `body` is JSON text. */
export async function call<Reply>(
  { fetch, serverUrl, token, signal }: Connection,
  method: HttpRequest['method'],
  path: string,
  replySchema: z.ZodType<Reply>,
  body?: string,
): Promise<Reply> {
  const url = new URL(path, serverUrl);
  const headers = {
    'content-type': 'application/json',
    [PROTOCOL_HEADER]: String(PROTOCOL),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const exchange = async (scope: Scope): Promise<[HttpResponse, unknown]> => {
    const response = await fetch({ url: url.href, method, headers, body }, scope.signal);
    return [response, await readJson(response, scope)];
  };
  const [{ status, headers: replyHeaders }, reply] = await withScope(TIMEOUT_MS, signal, (scope) =>
    scope.race(exchange(scope)),
  ).catch((failure: unknown) => Promise.reject(networkError(failure, url)));
  // A server that names its protocol refuses another by itself. The first release named none.
  if (isSuccess(status) && reply && !headerValue(replyHeaders, PROTOCOL_HEADER)) throw new PlainError(SERVER_TOO_OLD);
  const parsed = isSuccess(status) && replySchema.safeParse(reply);
  if (parsed && parsed.success) return parsed.data;
  throw failureOf(status, reply, url.host);
}
