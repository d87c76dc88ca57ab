// The messages between a phone and the web view that compresses for it. Bytes travel as base64.

/** A longer text goes in several messages. */
const PIECE_LENGTH = 512 * 1024;

export interface GzipPiece {
  job: number;
  text: string;
  isLast: boolean;
}

export type GzipRequest = GzipPiece & { action: 'gzip' | 'gunzip' };
export type GzipReply = GzipPiece | { job: number; error: string } | 'ready';

export function piecesOf(job: number, text: string): GzipPiece[] {
  const count = Math.max(1, Math.ceil(text.length / PIECE_LENGTH));
  return Array.from({ length: count }, (_, index) => ({
    job,
    text: text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH),
    isLast: index === count - 1,
  }));
}
