import { pacer } from '~/lib/async/pacer';
import { joinBytes } from '~/lib/http/body';
import type { Files } from '~/types/platform';

/** Each read or write is a native call that blocks a phone's JavaScript, so they should be neither many nor large. */
const PIECE_BYTES = 256 * 1024;

export interface FileWriter {
  write(piece: Uint8Array): Promise<void>;
  /** Writes what is left. The file exists afterwards, even if it is empty. */
  finish(): Promise<void>;
}

/** Hands a file to `take` piece by piece. The last piece may be empty. */
export async function readInPieces(
  files: Pick<Files, 'read'>,
  path: string,
  take: (piece: Uint8Array, isLast: boolean) => Promise<void>,
): Promise<void> {
  for (let offset = 0, isLast = false; !isLast; offset += PIECE_BYTES) {
    const piece = await files.read(path, offset, PIECE_BYTES);
    isLast = piece.length < PIECE_BYTES;
    await take(piece, isLast);
  }
}

export async function readPieces(files: Pick<Files, 'read'>, path: string): Promise<Uint8Array[]> {
  const pieces: Uint8Array[] = [];
  const pace = pacer();
  await readInPieces(files, path, (piece) => {
    pieces.push(piece);
    return pace();
  });
  return pieces;
}

/** Writes a new file from pieces of any size. */
export function fileWriter(files: Files, path: string): FileWriter {
  const waiting: Uint8Array[] = [];
  let waitingBytes = 0;

  async function finish(): Promise<void> {
    waitingBytes = 0;
    await files.append(path, joinBytes(waiting.splice(0)));
  }

  return {
    async write(piece) {
      waiting.push(piece);
      waitingBytes += piece.length;
      if (waitingBytes >= PIECE_BYTES) await finish();
    },
    finish,
  };
}

export function isOnDevice(files: Pick<Files, 'read'>, path: string): Promise<boolean> {
  return files.read(path, 0, 0).then(
    () => true,
    () => false,
  );
}
