// The files that a copy of a page may use: those that its extraction lists. No other address is ever requested.
import pLimit from 'p-limit';
import { parseWebUrl, withoutFragment } from '~/lib/address/parse-url';
import { base64Pieces } from '~/lib/async/paced-base64';
import { pacer } from '~/lib/async/pacer';
import { CONCURRENT_DOWNLOADS } from '~/lib/downloads/jobs';
import { identifyFont } from '~/lib/fonts/identify';
import { identifyImage } from '~/lib/images/identify';
import { isTint, isTrackingPixel } from '~/lib/images/traits';
import { decodeSource } from '~/lib/sources/source-text';
import type { SourceFile } from '~/types/details';
import type { Extraction } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { MEGABYTE } from '~/types/limits';
import type { Output } from './output';

/** An address that loads nothing, and shows as a missing file does. */
export const NO_FILE = 'data:,';
const CLEAR_PIXEL = 'data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';
/** In characters. A file counts each time that it is used. */
const MAX_EMBEDDED = 100 * MEGABYTE;

export interface PageFile
  extends
    Pick<SourceFile, 'localPath' | 'downloadError'>,
    Partial<Pick<SourceFile, 'charset' | 'fallbackCharset' | 'referrerPolicy'>> {
  url: string;
  image?: ImageItem;
}

export interface FileBytes {
  bytes: Uint8Array;
  charset?: string | null;
}

export interface FileReader {
  /** Rejects if the file can't be had. */
  read(file: PageFile): Promise<FileBytes>;
  /** An address on the device from which to show a picture, in place of embedding it. */
  locate?(file: PageFile): Promise<string | undefined>;
  signal?: AbortSignal;
  onProgress?(done: number, total: number): void;
}

export interface PageFiles {
  find(address: string, base: string): PageFile | undefined;
  /** The address at which the copy has a picture or font, in pieces. */
  embed(file: PageFile): Promise<string[]>;
  /** Empty if it can't be had. */
  readStylesheet(file: PageFile): Promise<string>;
  /** The output, if the copy has room for so many more characters of this file. */
  spend(file: PageFile, length: number, output: Output): Output;
  missing: Set<PageFile>;
}

/** Of two rows for one address, the later counts unless only the earlier is on the device. */
function filesByAddress({ images, sources, resources }: Extraction): Map<string, PageFile> {
  const pictures = images
    .filter(({ src }) => !src.startsWith('data:'))
    .map((image) => ({ ...image, url: image.src, image }));
  const sheets = sources.flatMap(({ url, ...source }) => (url && source.kind === 'css' ? { ...source, url } : []));
  const files = new Map<string, PageFile>();
  for (const file of [...resources, ...sheets, ...pictures]) {
    const url = withoutFragment(file.url);
    if (file.localPath || !files.get(url)?.localPath) files.set(url, file);
  }
  return files;
}

export function pageFiles(extraction: Extraction, { read, locate, signal, onProgress }: FileReader): PageFiles {
  const files = filesByAddress(extraction);
  const missing = new Set<PageFile>();
  const slots = pLimit(CONCURRENT_DOWNLOADS);
  let [room, done, total] = [MAX_EMBEDDED, 0, 0];

  function once<Value>(load: (file: PageFile) => Promise<Value>, fallback: Value): (file: PageFile) => Promise<Value> {
    const loads = new Map<PageFile, Promise<Value>>();
    async function attempt(file: PageFile): Promise<Value> {
      total++;
      const value = await slots(() => (signal?.aborted ? fallback : load(file))).catch(
        () => (missing.add(file), fallback),
      );
      if (!signal?.aborted) onProgress?.(++done, total);
      return value;
    }
    return (file) => loads.get(file) ?? loads.set(file, attempt(file)).get(file)!;
  }

  async function embed(file: PageFile): Promise<string[]> {
    if (file.image && isTrackingPixel(file.image) && !isTint(file.image)) return [CLEAR_PIXEL];
    const address = await locate?.(file);
    if (address) return [address];
    const { bytes } = await read(file);
    const type = identifyFont(bytes) ?? identifyImage(bytes);
    if (!type) throw new Error('It is neither a picture nor a font.');
    return [`data:${type.mimeType};base64,`, ...(await base64Pieces(bytes, pacer(signal)))];
  }

  async function readStylesheet(file: PageFile): Promise<string> {
    const { bytes, charset = file.charset ?? null } = await read(file);
    return decodeSource(bytes, { kind: 'css', charset, fallbackCharset: file.fallbackCharset ?? 'UTF-8' });
  }

  return {
    find(address, base) {
      const url = address.trim() && (parseWebUrl(address, base)?.href ?? address);
      return files.get(withoutFragment(url));
    },
    embed: once(embed, [NO_FILE]),
    readStylesheet: once(readStylesheet, ''),
    spend(file, length, output) {
      if (length > room) return (missing.add(file), NO_FILE);
      room -= length;
      return output;
    },
    missing,
  };
}

export const lengthOf = (pieces: string[]): number => pieces.reduce((sum, { length }) => sum + length, 0);

/** The embedded file for one use of it, with the fragment that picks a part of an SVG file. */
export async function embedded(files: PageFiles, file: PageFile, address: string): Promise<Output[]> {
  const pieces = await files.embed(file);
  return [files.spend(file, lengthOf(pieces), pieces), /#[\w.:%-]+$/.exec(address)?.[0] ?? ''];
}
