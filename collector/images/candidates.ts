import { splitSrcset } from '~/lib/text/srcset';
import type { CollectedImage } from '~/types/image';

export type Candidate = CollectedImage['variants'][number];

/** A picture as one element shows it. */
export type Occurrence = Pick<CollectedImage, 'src' | 'kind'> &
  Partial<CollectedImage> & {
    /** The picture file that a link around the element opens. */
    linksTo?: string | null;
  };

/** Sizes as servers put them in addresses: `-800x600.jpg`, `?width=800`, `/w_800,`. */
const WIDTH_IN_ADDRESS = /\b(?:w|width)[=_](\d{2,5})\b|(?:\b|_)(\d{2,5})x\d{2,5}(?:\b|_)/i;

/** What file names gain at their end for a size: `-800x600`, `_800w`, `@2x`, `-thumb`. */
const SIZE_SUFFIX =
  /([-_.@](\d+x\d*|\d{3,4}(w|px)|w\d{3,4}|thumb(nail)?|small|medium|large|big|full|orig(inal)?|scaled|mobile|tablet|desktop|zoom)){1,3}$/;

export const PICTURE_EXTENSION = /\.(a?png|jpe?g|jfif|gif|webp|avif|svg|bmp|ico|tiff?|heic|jxl)(?:[?#&/]|$)/i;

/** The absolute form of an address that could name a picture, else null. */
export function absolute(address: string | null | undefined, base: string): string | null {
  const written = address?.trim();
  if (!written || /^(#|about:|javascript:)/i.test(written)) return null;
  try {
    return new URL(written, base).href;
  } catch {
    return null;
  }
}

function pictureName(src: string): string {
  const file = /^[^?#]*\/([^?#]*)/.exec(src)?.[1] ?? src;
  const name = file.toLowerCase().replace(/(\.[a-z]{3,4}){1,2}$/, '');
  return name.replace(/^(thumb|tn|small)[-_]/, '').replace(SIZE_SUFFIX, '');
}

/** Whether two files have one name, but for folder, size, format and query. */
export function isSameName(first: string, second: string): boolean {
  return first === second || pictureName(first) === pictureName(second);
}

export function unsized(src: string): Candidate {
  return { src, width: null, density: null };
}

export function parseSrcset(srcset: string | null, base: string): Candidate[] {
  const candidates: Candidate[] = [];
  if (!srcset) return candidates;
  for (const { address, descriptors } of splitSrcset(srcset)) {
    const src = absolute(address, base);
    const width = Number(/(\d{1,6})w\b/.exec(descriptors)?.[1]) || null;
    const density = Number(/([\d.]{1,6})x\b/.exec(descriptors)?.[1]) || null;
    if (src) candidates.push({ src, width, density });
  }
  return candidates;
}

function likelyWidth({ src, width }: Candidate): number {
  const [, named, beforeHeight] = (width === null && !src.startsWith('data:') && WIDTH_IN_ADDRESS.exec(src)) || [];
  return width ?? Number(named ?? beforeHeight ?? 0);
}

/**
 * The largest by what the page says of them, the first among equals. Where it says too little this is a guess,
 * which the app corrects when it measures the files.
 */
export function largest(candidates: Candidate[]): Candidate | undefined {
  const lead = (a: Candidate, b: Candidate): number =>
    (a.width && b.width ? a.width - b.width : (a.density ?? 1) - (b.density ?? 1)) || likelyWidth(a) - likelyWidth(b);
  return candidates.reduce(
    (best, next) => (best && best !== next && lead(next, best) <= 0 ? best : next),
    candidates[0],
  );
}

/** The picture that these files are sizes of. Empty if there are none. */
export function occurrenceOf(kind: Occurrence['kind'], candidates: Candidate[]): Occurrence[] {
  const best = largest(candidates);
  return best ? [{ src: best.src, kind, variants: candidates.length > 1 ? candidates : [] }] : [];
}

/** Each address once, with all that is known of it. */
export function distinct(candidates: Candidate[]): Candidate[] {
  if (candidates.length < 2) return candidates;
  const bySrc = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const { src, width, density } = candidate;
    const known = bySrc.get(src);
    bySrc.set(src, { ...known, ...candidate, width: known?.width ?? width, density: known?.density ?? density });
  }
  return [...bySrc.values()];
}
