import { buf as crc32 } from 'crc-32';
import { Deflate } from 'fflate';
import { pacer, type Pace } from '~/lib/async/pacer';
import { fileWriter, readInPieces, readPieces } from '~/lib/downloads/file-pieces';
import { explainFullDisk } from '~/lib/storage/transaction';
import { cutPoint } from '~/lib/text/cut-point';
import {
  DEFLATED,
  directoryHeader,
  endRecord,
  FULL_16,
  FULL_32,
  localHeader,
  offsetExtra,
  STORED,
  zip64End,
  zip64Locator,
} from '~/lib/zip/records';
import type { Files } from '~/types/platform';

/** Hermes deflates about a KB a millisecond. */
const TEXT_PIECE_LENGTH = 8 * 1024;
const CHECKSUM_PIECE_BYTES = 256 * 1024;
const VERSIONS = { deflate: 20, zip64: 45 };
/** Info-ZIP takes the names of other systems' archives for code page 437, whatever their flag says. */
const MADE_ON_UNIX = (3 << 8) | VERSIONS.zip64;
const PLAIN_FILE = 0o100644 * 2 ** 16;
const UTF8_NAME = 1 << 11;

/** `name` is the path inside the archive, and `path` that of a file in the files folder. */
export type ZipEntry = { name: string; text: string } | { name: string; path: string };

/** Text is deflated. Files and bytes are stored, since pictures and captures are compressed already. Await each call. */
export type AddToZip = (entry: ZipEntry | { name: string; pieces: Uint8Array[] }) => Promise<void>;

export interface ZipOptions {
  signal?: AbortSignal;
  /** Gets the number of entries written so far. */
  onProgress?(written: number): void;
}

interface Packed {
  method: number;
  crc: number;
  size: number;
  pieces: Uint8Array[];
}

async function deflate(text: string, pace: Pace): Promise<Packed> {
  const packed: Packed = { method: DEFLATED, crc: 0, size: 0, pieces: [] };
  const stream = new Deflate((piece) => packed.pieces.push(piece));
  let start = 0;
  do {
    const end = cutPoint(text, start + TEXT_PIECE_LENGTH);
    const piece = new TextEncoder().encode(text.slice(start, end));
    packed.crc = crc32(piece, packed.crc);
    packed.size += piece.length;
    stream.push(piece, end >= text.length);
    start = end;
    await pace();
  } while (start < text.length);
  return packed;
}

async function store(content: Uint8Array[], pace: Pace): Promise<Packed> {
  const packed: Packed = { method: STORED, crc: 0, size: 0, pieces: [] };
  for (const bytes of content) {
    for (let start = 0; start < bytes.length; start += CHECKSUM_PIECE_BYTES) {
      const piece = bytes.subarray(start, start + CHECKSUM_PIECE_BYTES);
      packed.crc = crc32(piece, packed.crc);
      packed.size += piece.length;
      packed.pieces.push(piece);
      await pace();
    }
  }
  return packed;
}

function dosTime(time: Date): number {
  const day = ((time.getFullYear() - 1980) << 9) | ((time.getMonth() + 1) << 5) | time.getDate();
  return day * 2 ** 16 + ((time.getHours() << 11) | (time.getMinutes() << 5) | (time.getSeconds() >> 1));
}

function closingRecords(entries: number, directoryOffset: number, endOffset: number): Uint8Array[] {
  const directorySize = endOffset - directoryOffset;
  const end = endRecord.write({
    entriesOnDisk: Math.min(entries, FULL_16),
    entries: Math.min(entries, FULL_16),
    directorySize: Math.min(directorySize, FULL_32),
    directoryOffset: Math.min(directoryOffset, FULL_32),
  });
  if (entries < FULL_16 && endOffset < FULL_32) return [end];
  const head = { restLength: zip64End.length - 12, madeBy: MADE_ON_UNIX, versionNeeded: VERSIONS.zip64 };
  return [
    zip64End.write({ ...head, entriesOnDisk: entries, entries, directorySize, directoryOffset }),
    zip64Locator.write({ endOffset, disks: 1 }),
    end,
  ];
}

/**
 * Writes a ZIP file of any size from the entries that `fill` adds, holding one in memory at a time. If it fails or is
 * cancelled, no file is left.
 */
export async function buildZip<Result>(
  files: Files,
  path: string,
  fill: (add: AddToZip) => Promise<Result>,
  { signal, onProgress }: ZipOptions = {},
): Promise<Result> {
  const directoryPath = `${path}.directory`;
  const [archive, directory] = [fileWriter(files, path), fileWriter(files, directoryPath)];
  const pace = pacer(signal);
  const modified = dosTime(new Date());
  let [offset, entries] = [0, 0];

  async function write(piece: Uint8Array): Promise<void> {
    offset += piece.length;
    await archive.write(piece);
    await pace();
  }

  const add: AddToZip = async (entry) => {
    const { pieces, crc, ...packed } = await ('text' in entry
      ? deflate(entry.text, pace)
      : store('path' in entry ? await readPieces(files, entry.path) : entry.pieces, pace));
    const name = new TextEncoder().encode(entry.name);
    const extra = offset < FULL_32 ? new Uint8Array() : offsetExtra.write({ offset });
    const header = {
      ...packed,
      versionNeeded: extra.length ? VERSIONS.zip64 : VERSIONS.deflate,
      flags: UTF8_NAME,
      modified,
      crc: crc >>> 0,
      packedSize: pieces.reduce((sum, { length }) => sum + length, 0),
      nameLength: name.length,
    };
    const place = { offset: Math.min(offset, FULL_32), extraLength: extra.length };
    await directory.write(
      directoryHeader.write({ ...header, ...place, madeBy: MADE_ON_UNIX, attributes: PLAIN_FILE }, name, extra),
    );
    for (const piece of [localHeader.write(header, name), ...pieces]) await write(piece);
    entries++;
    onProgress?.(entries);
  };

  try {
    for (const old of [path, directoryPath]) await files.remove(old);
    const result = await fill(add);
    const directoryOffset = offset;
    await directory.finish();
    await readInPieces(files, directoryPath, write);
    for (const record of closingRecords(entries, directoryOffset, offset)) await write(record);
    await archive.finish();
    return result;
  } catch (error) {
    await files.remove(path).catch(() => undefined);
    throw explainFullDisk(error);
  } finally {
    await files.remove(directoryPath).catch(() => undefined);
  }
}

export function writeZip(files: Files, path: string, entries: Iterable<ZipEntry>, options?: ZipOptions): Promise<void> {
  async function addAll(add: AddToZip): Promise<void> {
    for (const entry of entries) await add(entry);
  }
  return buildZip(files, path, addAll, options);
}
