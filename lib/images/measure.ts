import pLimit from 'p-limit';
import { withRequestScope } from '~/lib/async/interruption';
import type { DetailOptions } from '~/lib/extraction/edit';
import { accessForFile, type PageAccess } from '~/lib/http/request';
import { StatusError } from '~/lib/http/status-error';
import type { ItemPatch } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { MAX_FILE_BYTES } from '~/types/limits';
import type { Fetch } from '~/types/platform';
import { measureFile } from './measure-file';

export const CONCURRENT_MEASUREMENTS = 6;
const FILE_TIMEOUT_MS = 10_000;

/** Resolves to the picture with its final address and size. It never rejects. */
export type ImageMeasurer = (image: ImageItem) => Promise<ImageItem>;

type Measured = Pick<ImageItem, 'src' | 'width' | 'height' | 'format' | 'bytes' | 'errorStatus'>;

const area = ({ width, height }: Measured): number => (width ?? 0) * (height ?? 0);

/** A larger file that can't be downloaded or drawn must not replace one that can. */
function isUsable({ bytes, format }: Measured): boolean {
  return (bytes ?? 0) <= MAX_FILE_BYTES && !['TIFF', 'JPEG 2000'].includes(format ?? '');
}

/** The other sizes on offer that may be larger than `src` has turned out to be. */
function rivalsOf({ variants, localPath }: ImageItem, chosen: Measured): string[] {
  // A downloaded picture keeps the address that its file came from.
  if (localPath) return [];
  const density = variants.find(({ src }) => src === chosen.src)?.density ?? 0;
  return variants
    .filter(({ src }) => src !== chosen.src)
    .filter((rival) =>
      rival.width === null ? rival.linked || (rival.density ?? 1) >= density : rival.width > (chosen.width ?? Infinity),
    )
    .map(({ src }) => src);
}

/** Finds the true size of a picture that the view had not loaded, and which of its files is the largest, once each. */
export function imageMeasurer(
  fetch: Fetch,
  images: ImageItem[],
  access: PageAccess,
  { signal, onEdit }: DetailOptions,
): ImageMeasurer {
  const begun = new Map<string, Promise<ItemPatch<'images'> | null>>();
  const listed = new Set(images.map(({ src }) => src));

  async function measure(image: ImageItem, src: string, data: string | null = null): Promise<Measured> {
    const unread = { src, width: null, height: null, format: null, bytes: null, errorStatus: null };
    return withRequestScope(FILE_TIMEOUT_MS, signal, (scope) =>
      measureFile(fetch, data ?? src, accessForFile(access, image), scope),
    ).then(
      (file) => ({ ...unread, ...file }),
      (failure: unknown) => ({ ...unread, errorStatus: failure instanceof StatusError ? failure.status : null }),
    );
  }

  async function complete(image: ImageItem): Promise<ItemPatch<'images'> | null> {
    if (signal?.aborted) return null;
    const files: Measured[] = [image.width === null ? await measure(image, image.src, image.inlineData) : image];
    for (const rival of rivalsOf(image, files[0] as Measured)) files.push(await measure(image, rival));
    // A variant that is also listed as an item of its own is not taken, so that no address is listed twice.
    const best = files.reduce((leader, file) =>
      area(file) > area(leader) && isUsable(file) && !listed.has(file.src) ? file : leader,
    );
    if (best === image || (best.format === null && best.errorStatus === null)) return null;
    listed.add(best.src);

    const { src, width, height, format, errorStatus } = best;
    const patch: ItemPatch<'images'> = {
      id: image.id,
      width,
      height,
      format,
      errorStatus,
      ...(src !== image.src && { src }),
    };
    if (files.length > 1) {
      const widthOf = (address: string): number | null | undefined => files.find((file) => file.src === address)?.width;
      patch.variants = image.variants.map((variant) => ({ ...variant, width: widthOf(variant.src) ?? variant.width }));
    }
    onEdit({ patch: { images: [patch] } });
    return patch;
  }

  return async (image) => {
    const completing = begun.get(image.id) ?? complete(image);
    begun.set(image.id, completing);
    return { ...image, ...(await completing) };
  };
}

export async function measureImages(
  fetch: Fetch,
  images: ImageItem[],
  access: PageAccess,
  options: DetailOptions,
): Promise<void> {
  await pLimit(CONCURRENT_MEASUREMENTS).map(images, imageMeasurer(fetch, images, access, options));
}
