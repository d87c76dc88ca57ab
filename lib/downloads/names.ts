import { parseWebUrl } from '~/lib/address/parse-url';
import { fileStem } from '~/lib/text/file-name';
import type { ImageItem } from '~/types/image';

const PICTURE_ENDING = /\.(a?png|jpe?g|jfif|gif|webp|avif|svgz?|ico|bmp|tiff?|hei[cf]|jxl)$/i;
/** Only endings that name a type: the dots in `jquery.min` and `photo.2024` belong to the name. */
const OTHER_ENDING = /\.(css|m?js|woff2?|[ot]tf|php|as[hp]x?|cgi)$/i;

/** Hands out `stem.extension`, then `stem-2.extension` and so on. */
export type NameGiver = (stem: string, extension: string) => string;

/** No name is given twice, nor one of `taken`. Letter case tells no names apart, as on most file systems. */
export function uniqueNames(taken: string[] = []): NameGiver {
  const fold = (name: string): string => name.normalize('NFC').toUpperCase().toLowerCase();
  const used = new Set(taken.map(fold));
  const lastNumbers = new Map<string, number>();
  return (stem, extension) => {
    const plain = `${stem}.${extension}`;
    let name = plain;
    let number = lastNumbers.get(fold(plain)) ?? 1;
    while (used.has(fold(name))) name = `${stem}-${++number}.${extension}`;
    lastNumbers.set(fold(plain), number);
    used.add(fold(name));
    return name;
  };
}

export function extensionOf(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** A part of an address as people read it, or as it is if its escapes are broken. */
export function decoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** The parts of an address's path and of its query, as people read them. A `data:` address has none. */
function partsOf(address: string): { path: string[]; query: string[] } {
  const url = /^http/i.test(address) ? parseWebUrl(address) : null;
  const split = (text = ''): string[] =>
    decoded(text)
      .split(/[/?&=]/)
      .filter(Boolean);
  return { path: split(url?.pathname), query: split(url?.search) };
}

/** A safe file name, without extension, for a stylesheet or script. */
export function sourceStem(address: string, fallback: string): string {
  return fileStem(partsOf(address).path.pop()?.replace(OTHER_ENDING, '') ?? '', fallback);
}

/** A safe file name, without extension: as in the picture's address, else after its alt text. */
export function imageStem({ src, alt }: Pick<ImageItem, 'src'> & Partial<Pick<ImageItem, 'alt'>>): string {
  const { path, query } = partsOf(src);
  // Image services name the original in the middle of their own address, or in its query.
  const name = [...query, ...path].filter((part) => PICTURE_ENDING.test(part)).pop() ?? path.pop() ?? '';
  return fileStem(name.replace(PICTURE_ENDING, '').replace(OTHER_ENDING, ''), '') || fileStem(alt ?? '', 'image');
}

/** Notes apps differ over escapes in a link, so this name holds nothing that would need one. */
export function linkableImageStem(src: string): string {
  return (
    imageStem({ src })
      .replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')
      .replace(/^-|-$/g, '') || 'image'
  );
}
