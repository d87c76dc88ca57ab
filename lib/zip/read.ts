// Reads a ZIP file of any size in pieces, its directory too.
import { buf as crc32 } from 'crc-32';
import { Inflate, type Gunzip } from 'fflate';
import { pacer } from '~/lib/async/pacer';
import { PlainError } from '~/lib/errors';
import { joinBytes } from '~/lib/http/body';
import type { ReadableFile } from '~/types/picked-file';
import {
  DEFLATED,
  directoryHeader,
  endRecord,
  FULL_16,
  FULL_32,
  localHeader,
  readNumber,
  STORED,
  ZIP64_EXTRA,
  zip64End,
  zip64Locator,
} from './records';

const PIECE_BYTES = 256 * 1024;
/** Small, since inflating is slow on Hermes and a piece can grow a thousandfold. */
export const PACKED_PIECE_BYTES = 8 * 1024;
const LONGEST_HEADER = directoryHeader.length + 3 * FULL_16;
const ENCRYPTED = 1;

export class DamagedFile extends PlainError {
  constructor() {
    super('This file is damaged or incomplete. Copy or download it again.');
  }
}

export interface ZippedFile {
  name: string;
  flags: number;
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  offset: number;
}

export interface ZipReader {
  /** Calls `visit` for each file in the order of the directory. Folders are left out. */
  forEach(visit: (entry: ZippedFile) => void | Promise<void>): Promise<void>;
  /** Rejects at the end if the checksum is wrong. */
  stream(entry: ZippedFile, take: (piece: Uint8Array) => void | Promise<void>): Promise<void>;
  read(entry: ZippedFile): Promise<Uint8Array>;
}

export async function isZip(file: ReadableFile): Promise<boolean> {
  return localHeader.read(await file.read(0, localHeader.length)) !== null;
}

async function findDirectory(file: ReadableFile): Promise<{ directoryOffset: number; directorySize: number }> {
  const start = Math.max(0, file.size - zip64Locator.length - endRecord.length - FULL_16);
  const tail = await file.read(start, file.size - start);
  for (let at = tail.length - endRecord.length; at >= 0; at--) {
    const end = endRecord.read(tail, at);
    if (!end) continue;
    const locator = zip64Locator.read(tail, at - zip64Locator.length);
    if (locator && locator.endOffset > file.size) break;
    const found = locator ? zip64End.read(await file.read(locator.endOffset, zip64End.length)) : end;
    if (found && found.directoryOffset + found.directorySize <= file.size) return found;
  }
  throw new DamagedFile();
}

/** Sets the values that did not fit their fields. */
function readZip64Values(entry: ZippedFile, extra: Uint8Array): void {
  for (let at = 0; at < extra.length; at += 4 + readNumber(extra, at + 2, 2)) {
    if (readNumber(extra, at, 2) !== ZIP64_EXTRA) continue;
    const overflowed = (['size', 'packedSize', 'offset'] as const).filter((field) => entry[field] === FULL_32);
    overflowed.forEach((field, index) => (entry[field] = readNumber(extra, at + 4 + 8 * index, 8)));
  }
}

/** Returns the function that turns each piece of a deflated stream into the pieces that it completes. */
export function inflater(
  Stream: typeof Inflate | typeof Gunzip = Inflate,
): (piece: Uint8Array, isLast: boolean) => Uint8Array[] {
  const output: Uint8Array[] = [];
  const stream = new Stream((piece: Uint8Array) => output.push(piece));
  return (piece, isLast) => {
    try {
      stream.push(piece, isLast);
    } catch {
      throw new DamagedFile();
    }
    return output.splice(0);
  };
}

export async function openZip(file: ReadableFile, signal?: AbortSignal): Promise<ZipReader> {
  const { directoryOffset, directorySize } = await findDirectory(file);
  const pace = pacer(signal);
  const names = new TextDecoder();

  const forEach: ZipReader['forEach'] = async (visit) => {
    let unread: Uint8Array = new Uint8Array();
    for (let loaded = 0; loaded < directorySize || unread.length; await pace()) {
      if (loaded < directorySize && unread.length < LONGEST_HEADER) {
        const length = Math.min(PIECE_BYTES, directorySize - loaded);
        unread = joinBytes([unread, await file.read(directoryOffset + loaded, length)]);
        loaded += length;
      }
      const header = directoryHeader.read(unread);
      if (!header) throw new DamagedFile();
      const nameEnd = directoryHeader.length + header.nameLength;
      const extraEnd = nameEnd + header.extraLength;
      const entry = { ...header, name: names.decode(unread.subarray(directoryHeader.length, nameEnd)) };
      readZip64Values(entry, unread.subarray(nameEnd, extraEnd));
      unread = unread.subarray(extraEnd + header.commentLength);
      if (!entry.name.endsWith('/')) await visit(entry);
    }
  };

  async function startOf({ flags, method, offset, packedSize }: ZippedFile): Promise<number> {
    if (flags & ENCRYPTED || (method !== STORED && method !== DEFLATED)) {
      throw new PlainError('This ZIP file has a password or an unusual compression. Pack it again as a plain ZIP.');
    }
    const header = offset + packedSize < file.size && localHeader.read(await file.read(offset, localHeader.length));
    if (!header) throw new DamagedFile();
    return offset + localHeader.length + header.nameLength + header.extraLength;
  }

  const stream: ZipReader['stream'] = async (entry, take) => {
    const start = await startOf(entry);
    const inflate = entry.method === DEFLATED ? inflater() : null;
    const step = inflate ? PACKED_PIECE_BYTES : PIECE_BYTES;
    let [crc, size] = [0, 0];
    for (let done = 0; done < entry.packedSize; done += step) {
      const packed = await file.read(start + done, Math.min(step, entry.packedSize - done));
      for (const piece of inflate?.(packed, done + step >= entry.packedSize) ?? [packed]) {
        crc = crc32(piece, crc);
        size += piece.length;
        if (size > entry.size) throw new DamagedFile();
        await take(piece);
      }
      await pace();
    }
    if (size !== entry.size || crc >>> 0 !== entry.crc) throw new DamagedFile();
  };

  async function read(entry: ZippedFile): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    await stream(entry, (piece) => void pieces.push(piece));
    return joinBytes(pieces);
  }

  return { forEach, stream, read };
}
