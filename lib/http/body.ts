import { PlainError } from '~/lib/errors';
import { MAX_FILE_BYTES, MEGABYTE } from '~/types/limits';
import type { HttpResponse } from '~/types/platform';
import { declaredSize } from './headers';

function requireWithinLimit(size: number, maxBytes: number): void {
  if (size > maxBytes) throw new PlainError(`The file is over ${maxBytes / MEGABYTE} MB.`);
}

/** Hands each piece of a body to `take` and returns the total size. Stops at the size limit for files. */
export async function streamBody(
  response: HttpResponse,
  take: (piece: Uint8Array) => void | Promise<void>,
  maxBytes = MAX_FILE_BYTES,
): Promise<number> {
  const declared = declaredSize(response.headers) ?? 0;
  requireWithinLimit(declared, maxBytes);
  let size = 0;
  for (let piece = await response.read(); piece; piece = await response.read()) {
    size += piece.length;
    requireWithinLimit(size, maxBytes);
    await take(piece);
  }
  // On Android, a connection that is cut before the first read looks like a whole body.
  if (size < declared) throw new PlainError('The connection was cut before the whole file came.');
  return size;
}

export function joinBytes(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

export async function readBody(response: HttpResponse): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  await streamBody(response, (piece) => void pieces.push(piece));
  return joinBytes(pieces);
}
