import { formatUnknownSize } from '~/lib/text/format';
import type { ImageItem } from '~/types/image';

type Sized = Partial<Pick<ImageItem, 'width' | 'height'>>;

/** Icons, bullets and avatars are at most this many pixels both ways. */
const TINY_SIDE = 64;
/** Spacers and rules are at most this many pixels one way. */
const SLIVER_SIDE = 4;

export const KIND_NAMES: Record<ImageItem['kind'], string> = {
  img: 'Image',
  background: 'Background',
  svg: 'Inline SVG',
  poster: 'Video poster',
  icon: 'Site icon',
  social: 'Social preview',
};

/** A picture of unknown size counts as large. */
function sidesOf({ width, height }: Sized): [number, number] {
  return [width ?? Infinity, height ?? Infinity];
}

/** Asking for one would tell its owner that the page was opened, and there is nothing in it to see. */
export function isTrackingPixel(image: Sized): boolean {
  return Math.max(...sidesOf(image)) <= 1;
}

/** A single pixel that a stylesheet tiles, to colour a box. */
export function isTint(image: Sized & { kind: string }): boolean {
  return image.kind === 'background' && isTrackingPixel(image);
}

export function isTiny(image: Sized): boolean {
  return Math.max(...sidesOf(image)) <= TINY_SIDE || Math.min(...sidesOf(image)) <= SLIVER_SIDE;
}

type Described = Pick<ImageItem, 'alt' | 'altMissing'>;

/** `missing` is a fault of the page. A background, an icon or a hidden picture without alt text is `not needed`. */
export function altState({ alt, altMissing }: Described): 'written' | 'decorative' | 'missing' | 'not needed' {
  if (altMissing) return 'missing';
  if (alt === null) return 'not needed';
  return alt.trim() ? 'written' : 'decorative';
}

/** The alt text, "decorative" or "no alt". */
export function altLabel({ alt, altMissing }: Described): string {
  if (alt === null) return 'no alt';
  const label = alt.trim() ? alt : 'decorative';
  return altMissing ? `no alt in one place · ${label}` : label;
}

export function sizeLabel({ width, height, errorStatus }: Sized & { errorStatus?: number | null }): string {
  return width && height ? `${width}×${height}` : formatUnknownSize(errorStatus);
}

/** An address to show or list. A `data:` one, which is the whole file, is cut short after its type. */
export function shortAddress(src: string): string {
  return src.replace(/^(data:[^,]{0,100}),?[^]*/i, '$1,…');
}
