import { imageMeta, type ImageMeta } from 'image-meta';

export interface ImageIdentity {
  /** As people write it, such as "JPEG". */
  format: string;
  extension: string;
  mimeType: string;
  /** Upright. Null for an SVG file that states no size. */
  width: number | null;
  height: number | null;
}

/** By image-meta's type, which is also the extension. Its other types have marks so weak that any file can match. */
const FORMATS: Record<string, [format: string, mimeType: string] | undefined> = {
  avif: ['AVIF', 'image/avif'],
  bmp: ['BMP', 'image/bmp'],
  cur: ['CUR', 'image/x-icon'],
  gif: ['GIF', 'image/gif'],
  heic: ['HEIC', 'image/heic'],
  ico: ['ICO', 'image/x-icon'],
  jp2: ['JPEG 2000', 'image/jp2'],
  jpg: ['JPEG', 'image/jpeg'],
  jxl: ['JPEG XL', 'image/jxl'],
  png: ['PNG', 'image/png'],
  svg: ['SVG', 'image/svg+xml'],
  tiff: ['TIFF', 'image/tiff'],
  webp: ['WebP', 'image/webp'],
};

/** How far into a file its SVG root, or its HEIF rotation, is looked for. */
const HEAD_BYTES = 16 * 1024;
const PROLOG_PART = /<\?[^]*?\?>|<!--[^]*?-->|<!DOCTYPE\s+svg[^>[]*(?:\[[^\]]*\])?\s*>/gi;
const FIRST_EXIF_QUARTER_TURN = 5;

function measure(bytes: Uint8Array): ImageMeta | null {
  try {
    return imageMeta(bytes);
  } catch {
    return null;
  }
}

function headText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes.subarray(0, HEAD_BYTES));
}

/** image-meta takes any text with `<svg` in it for SVG, a page with an icon too, and refuses SVG without a size. */
function isSvg(bytes: Uint8Array): boolean {
  return /^\s*<(\w+:)?svg[\s>/]/.test(headText(bytes).replace(PROLOG_PART, ''));
}

function isOnItsSide({ type, orientation = 1 }: ImageMeta, bytes: Uint8Array): boolean {
  // HEIF has no EXIF turn: its nine-byte `irot` box counts quarter turns.
  if (type === 'avif' || type === 'heic') return /\0\tirot[\x01\x03]/.test(headText(bytes));
  return orientation >= FIRST_EXIF_QUARTER_TURN;
}

/** The format that an address's extension names. */
export function formatInAddress(src: string): string | null {
  const extension = /^[^?#]*\.(\w+)(?:[?#]|$)/.exec(src)?.[1]?.toLowerCase() ?? '';
  return FORMATS[extension === 'jpeg' ? 'jpg' : extension]?.[0] ?? null;
}

/** A picture's type and size from its first bytes. Null if they are no picture's, or too few to tell. */
export function identifyImage(bytes: Uint8Array): ImageIdentity | null {
  const meta = measure(bytes);
  const extension = meta && meta.type !== 'svg' ? meta.type : isSvg(bytes) ? 'svg' : undefined;
  const known = FORMATS[extension ?? ''];
  if (!extension || !known) return null;
  const [format, mimeType] = known;
  const sides = meta ? [meta.width, meta.height] : [];
  const [width = null, height = null] = meta && isOnItsSide(meta, bytes) ? sides.reverse() : sides;
  return { format, extension, mimeType, width, height };
}
