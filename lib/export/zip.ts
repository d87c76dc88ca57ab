import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { pacer } from '~/lib/async/pacer';
import { fileWriter, readInPieces } from '~/lib/downloads/file-pieces';
import { PlainError } from '~/lib/errors';
import { explainFullDisk } from '~/lib/storage/transaction';
import { cutPoint } from '~/lib/text/cut-point';
import type { Files } from '~/types/platform';

/** Hermes deflates about a KB a millisecond. */
const TEXT_PIECE_LENGTH = 8 * 1024;
/** Past these, the format's counters would wrap around and damage the archive. */
const MOST = { bytes: 2 ** 32 - 1, entries: 2 ** 16 - 1 };
const DEFLATE = 8;
const LONGEST_BLOCK = 2 ** 16 - 1;

/** `name` is the path inside the archive, and `path` that of a file in the files folder. */
export type ZipEntry = { name: string; text: string } | { name: string; path: string };

export interface ZipOptions {
  signal?: AbortSignal;
  /** Gets the number of entries written so far. */
  onProgress?(written: number): void;
}

/**
 * Pictures don't shrink, but Java can't read a streamed archive unless they are framed as Deflate.
 * fflate's own level 0 does that a byte at a time.
 */
class FramedOnly extends ZipPassThrough {
  override compression = DEFLATE;

  protected override process(piece: Uint8Array<ArrayBuffer>, isLast: boolean): void {
    for (let start = 0; start < piece.length; start += LONGEST_BLOCK) {
      const block = piece.subarray(start, start + LONGEST_BLOCK);
      this.ondata(null, blockHead(block.length, false), false);
      this.ondata(null, block, false);
    }
    if (isLast) this.ondata(null, blockHead(0, true), true);
  }
}

function blockHead(length: number, isLast: boolean): Uint8Array<ArrayBuffer> {
  return Uint8Array.of(Number(isLast), length, length >> 8, ~length, ~length >> 8);
}

async function encodeInPieces(
  text: string,
  take: (piece: Uint8Array, isLast: boolean) => Promise<void>,
): Promise<void> {
  let start = 0;
  do {
    const end = cutPoint(text, start + TEXT_PIECE_LENGTH);
    await take(new TextEncoder().encode(text.slice(start, end)), end >= text.length);
    start = end;
  } while (start < text.length);
}

/** Writes a ZIP file piece by piece, so memory stays flat. If it fails or is cancelled, no file is left. */
export async function writeZip(
  files: Files,
  path: string,
  entries: Iterable<ZipEntry>,
  { signal, onProgress }: ZipOptions = {},
): Promise<void> {
  const writer = fileWriter(files, path);
  const output: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    bytes += piece.length;
    output.push(piece);
  });
  const pace = pacer(signal);
  let [bytes, written] = [0, 0];

  async function drain(): Promise<void> {
    if (bytes > MOST.bytes || written > MOST.entries) {
      throw new PlainError('A ZIP file holds at most 4 GB and 65,535 files. Choose fewer.');
    }
    for (const piece of output.splice(0)) await writer.write(piece);
    await pace();
  }

  async function add(entry: ZipEntry): Promise<void> {
    const member = 'text' in entry ? new ZipDeflate(entry.name) : new FramedOnly(entry.name);
    zip.add(member);
    const push = (piece: Uint8Array, isLast: boolean): Promise<void> => {
      member.push(piece, isLast);
      return drain();
    };
    await ('text' in entry ? encodeInPieces(entry.text, push) : readInPieces(files, entry.path, push));
  }

  try {
    await files.remove(path);
    for (const entry of entries) {
      await add(entry);
      written++;
      onProgress?.(written);
    }
    zip.end();
    await drain();
    await writer.finish();
  } catch (error) {
    await files.remove(path).catch(() => undefined);
    throw explainFullDisk(error);
  }
}
