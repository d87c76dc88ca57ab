// A printed document holds its pictures as `data:` addresses, and only so many bytes of them.
import { pacedBase64 } from '~/lib/async/paced-base64';
import { pacer, type Pace } from '~/lib/async/pacer';
import { identifyFile } from '~/lib/downloads/download-file';
import { identifyImage } from '~/lib/images/identify';
import type { Platform } from '~/types/platform';
import type { PictureFile } from './gather-pictures';

/** Of the width that prints well. Each is tried in turn, until all pictures fit. */
const SCALES = [1, 0.7, 0.45, 0.25];
const QUALITY = 0.75;

export interface PrintedPicture {
  file: PictureFile;
  /** In pixels: what prints well. */
  width: number;
  /** How often the document shows it. Each time is paid for. */
  times: number;
}

interface Fitted extends PrintedPicture {
  smaller?: Uint8Array;
}

const bytesOf = ({ smaller, file }: Fitted): number => smaller?.length ?? file.bytes;
const costOf = (picture: Fitted): number => bytesOf(picture) * picture.times;

/** Null for a picture that the system can't decode, such as an SVG. */
async function shrunk(platform: Platform, { path }: PictureFile, widest: number): Promise<Uint8Array | null> {
  try {
    const { width, mimeType } = await identifyFile(platform.files, path);
    // JPEG would turn transparent parts black.
    const format = mimeType === 'image/jpeg' ? 'jpeg' : 'webp';
    return await platform.shrinkPicture(path, { width: Math.min(widest, width ?? widest), format, quality: QUALITY });
  } catch {
    return null;
  }
}

/** Shrinks the heaviest first, and no more of them than it takes. */
async function fit(platform: Platform, pictures: Fitted[], room: number, pace: Pace): Promise<void> {
  let total = pictures.reduce((sum, picture) => sum + costOf(picture), 0);
  for (const scale of SCALES) {
    for (const picture of [...pictures].sort((first, second) => costOf(second) - costOf(first))) {
      if (total <= room) return;
      await pace();
      const smaller = await shrunk(platform, picture.file, Math.round(picture.width * scale));
      if (!smaller || smaller.length >= bytesOf(picture)) continue;
      total -= (bytesOf(picture) - smaller.length) * picture.times;
      picture.smaller = smaller;
    }
  }
}

async function dataAddress(bytes: Uint8Array, pace: Pace): Promise<string | null> {
  const identity = identifyImage(bytes);
  return identity && `data:${identity.mimeType};base64,${await pacedBase64(bytes, pace)}`;
}

/**
 * The `data:` address of each picture, with `length` characters for all of them together. Pictures are made smaller
 * before any is left out, and then the earlier ones stay.
 */
export async function inlinePictures(
  platform: Platform,
  wanted: PrintedPicture[],
  length: number,
  signal?: AbortSignal,
): Promise<(string | null)[]> {
  const pace = pacer(signal);
  const pictures: Fitted[] = wanted.map((picture) => ({ ...picture }));
  let room = (length * 3) / 4;
  await fit(platform, pictures, room, pace);

  const addresses: (string | null)[] = [];
  for (const picture of pictures) {
    const bytes = costOf(picture) <= room && (picture.smaller ?? (await platform.files.read(picture.file.path)));
    if (bytes) room -= bytes.length * picture.times;
    addresses.push(bytes ? await dataAddress(bytes, pace) : null);
  }
  return addresses;
}
