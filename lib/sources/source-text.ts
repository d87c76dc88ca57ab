import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import type { Scope } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { readBody } from '~/lib/http/body';
import { contentTypeOf } from '~/lib/http/headers';
import { isSuccess, request, type PageAccess, type PageResponse } from '~/lib/http/request';
import type { Fetch } from '~/types/platform';

/** How long one stylesheet or script may take. */
export const SOURCE_TIMEOUT_MS = 15_000;

export interface SourceText {
  text: string;
  sizeBytes: number;
  /** The address that answered, against which the text's own addresses resolve. */
  url: string;
}

export function decodeSource(bytes: Uint8Array, charset = 'utf-8'): string {
  return legacyHookDecode(bytes, normalizeEncoding(charset) ?? 'utf-8');
}

export async function requestSource(
  fetch: Fetch,
  url: string,
  access: PageAccess,
  scope: Scope,
): Promise<PageResponse> {
  const response = await request(fetch, url, { access, scope });
  if (!isSuccess(response.status)) throw new PlainError(`The server answered with status ${response.status}.`);
  return response;
}

export async function fetchSourceText(
  fetch: Fetch,
  url: string,
  access: PageAccess,
  scope: Scope,
): Promise<SourceText> {
  const response = await requestSource(fetch, url, access, scope);
  const bytes = await readBody(response);
  const text = decodeSource(bytes, contentTypeOf(response.headers)?.parameters.get('charset'));
  return { text, sizeBytes: bytes.length, url: response.url };
}
