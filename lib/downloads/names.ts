import { parseWebUrl } from '~/lib/address/parse-url';
import { fileStem } from '~/lib/text/file-name';
import type { ImageItem } from '~/types/image';

/** Only endings that name a type: the dots in `jquery.min` and `photo.2024` belong to the name. */
const TYPE_ENDING = /\.(a?png|jpe?g|jfif|gif|webp|avif|svgz?|ico|bmp|tiff?|hei[cf]|jxl|css|m?js|php|as[hp]x?|cgi)$/i;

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

/** The last part of an address's path, as people read it. Empty for an address that has none, such as a `data:` one. */
function nameInAddress(address: string): string {
  const name = (/^http/i.test(address) && parseWebUrl(address)?.pathname.split('/').filter(Boolean).pop()) || '';
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

/** A safe file name, without extension, for what is at an address. */
export function addressStem(address: string, fallback: string): string {
  // Image services put the original's whole address in the last part of their own.
  const name = nameInAddress(address).replace(/^https?:\/\/[^?]*\/|\?.*/g, '');
  return fileStem(name.replace(TYPE_ENDING, ''), fallback);
}

/** A picture is named as in its address, else after its alt text. */
export function imageStem({ src, alt }: Pick<ImageItem, 'src'> & Partial<Pick<ImageItem, 'alt'>>): string {
  return addressStem(src, '') || fileStem(alt ?? '', 'image');
}
