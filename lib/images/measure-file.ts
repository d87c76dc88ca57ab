import type { Scope } from '~/lib/async/scope';
import { joinBytes } from '~/lib/http/body';
import { declaredSize, headerValue } from '~/lib/http/headers';
import { isSuccess, request, type PageAccess } from '~/lib/http/request';
import { StatusError } from '~/lib/http/status-error';
import type { Fetch, HttpResponse } from '~/types/platform';
import { identifyImage, type ImageIdentity } from './identify';

/** How much of a file is asked for, step by step. Only metadata from a camera or an editor puts the size past the first. */
const RANGE_ENDS = [16, 192, 2048].map((kilobytes) => kilobytes * 1024);
const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

/** JPEG and HEIF are the formats whose size can come late. */
function mayStateSizeLater(head: Uint8Array): boolean {
  return /^\xff\xd8|^[^]{4}ftyp/.test(String.fromCharCode(...head.subarray(0, 8)));
}

function fileSize({ status, headers }: HttpResponse): number | null {
  if (status !== PARTIAL_CONTENT) return declaredSize(headers);
  return Number(headerValue(headers, 'content-range')?.split('/')[1]) || null;
}

/** Identifies a picture from its first bytes. Where the server ignores ranges, closing `scope` stops the transfer. */
export async function measureFile(
  fetch: Fetch,
  src: string,
  access: PageAccess,
  scope: Scope,
): Promise<(ImageIdentity & { bytes: number | null }) | null> {
  let head: Uint8Array = new Uint8Array();
  for (const end of RANGE_ENDS) {
    // A range of a compressed file could not be decoded.
    const headers = { range: `bytes=${head.length}-${end - 1}`, 'accept-encoding': 'identity' };
    const response = await request(fetch, src, { access, scope, headers });
    if (response.status === RANGE_NOT_SATISFIABLE) return null;
    if (!isSuccess(response.status)) throw new StatusError(response.status);
    const bytes = fileSize(response);
    const isRange = response.status === PARTIAL_CONTENT;
    if (!isRange) head = new Uint8Array();

    for (let piece = await response.read(); piece; piece = await response.read()) {
      head = joinBytes([head, piece]);
      // A range is read to its end, which leaves the connection free for the next picture.
      if (head.length <= end && isRange) continue;
      const identity = identifyImage(head);
      const limit = mayStateSizeLater(head) ? RANGE_ENDS.at(-1) : RANGE_ENDS[0];
      if (identity?.width || head.length >= (limit ?? 0)) return identity && { ...identity, bytes };
    }
    const identity = identifyImage(head);
    if (identity || !isRange || head.length < end || !mayStateSizeLater(head))
      return identity && { ...identity, bytes };
  }
  return null;
}
