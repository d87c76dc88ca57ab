// From a file's bytes to its text. Pocket and Safari export a ZIP file, and sitemaps often come gzipped.
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { Gunzip } from 'fflate';
import { pacer, type Pace } from '~/lib/async/pacer';
import { PlainError } from '~/lib/errors';
import { joinBytes } from '~/lib/http/body';
import { inflater, isZip, openZip, PACKED_PIECE_BYTES, type ZippedFile } from '~/lib/zip/read';
import { MEGABYTE } from '~/types/limits';
import type { ReadableFile } from '~/types/picked-file';

/** As much as a sitemap may hold. */
export const MAX_IMPORT_BYTES = 50 * MEGABYTE;
const HEAD_BYTES = 1024;
const DECODED_PIECE_BYTES = 64 * 1024;
const DECLARED_ENCODING = /^\s*<\?xml[^>]*encoding=["']([\w-]+)|<meta[^>]*charset=["']?([\w-]+)/i;
/** The files of an archive that are read: all of the first kind that it has. Safari's also holds the user's passwords. */
const EXPORTS = [/\.html?$/i, /\.(csv|tsv)$/i, /\.(xml|txt)$/i];
const NEVER_READ = /^__MACOSX\/|passw/i;

function requireSmall(size: number): void {
  if (size > MAX_IMPORT_BYTES)
    throw new PlainError(`This file holds over ${MAX_IMPORT_BYTES / MEGABYTE} MB. Split it, and import each part.`);
}

async function gunzip(bytes: Uint8Array, pace: Pace): Promise<Uint8Array> {
  const inflate = inflater(Gunzip);
  const pieces: Uint8Array[] = [];
  for (let start = 0, size = 0; start < bytes.length; await pace()) {
    for (const piece of inflate(bytes.subarray(start, (start += PACKED_PIECE_BYTES)), start >= bytes.length)) {
      requireSmall((size += piece.length));
      pieces.push(piece);
    }
  }
  return joinBytes(pieces);
}

async function unzip(file: ReadableFile, signal?: AbortSignal): Promise<string[]> {
  const zip = await openZip(file, signal);
  const entries: ZippedFile[] = [];
  await zip.forEach((entry) => {
    if (entry.name.endsWith('/capture.json.gz')) throw new PlainError('This is a backup. Restore it in Settings.');
    if (/^(\[Content_Types\]\.xml|mimetype|Index\/Document\.iwa)$/.test(entry.name)) {
      throw new PlainError('This is an office document. Save it as CSV or plain text, and import that.');
    }
    if (!NEVER_READ.test(entry.name)) entries.push(entry);
  });
  const chosen =
    EXPORTS.map((kind) => entries.filter(({ name }) => kind.test(name))).find(({ length }) => length) ?? [];
  requireSmall(chosen.reduce((sum, { size }) => sum + size, 0));
  const texts: string[] = [];
  for (const entry of chosen) texts.push(await decode(await zip.read(entry), pacer(signal)));
  return texts;
}

/** A byte order mark decides, else the encoding that XML or HTML declares, else UTF-8. */
function encodingOf(bytes: Uint8Array): string {
  const [, xml, html] = DECLARED_ENCODING.exec(String.fromCharCode(...bytes.subarray(0, HEAD_BYTES))) ?? [];
  // A declaration that could be read as ASCII is not in UTF-16, whatever it says.
  return getBOMEncoding(bytes) ?? normalizeEncoding(xml ?? html ?? '')?.replace(/16.e/, '8') ?? 'utf-8';
}

async function decode(bytes: Uint8Array, pace: Pace): Promise<string> {
  const decoder = new TextDecoder(encodingOf(bytes));
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODED_PIECE_BYTES) {
    const piece = decoder.decode(bytes.subarray(start, start + DECODED_PIECE_BYTES), { stream: true });
    // A title may hold a stray NUL, but no text opens with several.
    if (!start && piece.slice(0, HEAD_BYTES).split('\0').length > 2) {
      throw new PlainError(
        'This is not a text file in UTF-8. Choose bookmarks, a CSV file, a list, a sitemap or a feed.',
      );
    }
    pieces.push(piece.replaceAll('\0', ''));
    await pace();
  }
  return pieces.join('') + decoder.decode();
}

export async function unpackTexts(file: ReadableFile, signal?: AbortSignal): Promise<string[]> {
  const pace = pacer(signal);
  if (await isZip(file)) return unzip(file, signal);
  requireSmall(file.size);
  const bytes = await file.read(0, file.size);
  return [await decode(bytes[0] === 0x1f && bytes[1] === 0x8b ? await gunzip(bytes, pace) : bytes, pace)];
}
