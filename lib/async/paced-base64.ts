import { toBase64 } from '@exodus/bytes/base64.js';
import type { Pace } from './pacer';

/** A multiple of three, so that the pieces' base64 can be joined. */
const PIECE_BYTES = 3 * 32 * 1024;

/** Awaits `pace` between pieces, since a large file would hold a phone's screen still. */
export async function base64Pieces(bytes: Uint8Array, pace: Pace): Promise<string[]> {
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    pieces.push(toBase64(bytes.subarray(start, start + PIECE_BYTES)));
    await pace();
  }
  return pieces;
}

export async function pacedBase64(bytes: Uint8Array, pace: Pace): Promise<string> {
  return (await base64Pieces(bytes, pace)).join('');
}
