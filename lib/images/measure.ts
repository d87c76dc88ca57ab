import pLimit from 'p-limit';
import { withScope } from '~/lib/async/scope';
import type { DetailOptions } from '~/lib/extraction/edit';
import type { PageAccess } from '~/lib/http/request';
import type { ItemPatch } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import type { Fetch } from '~/types/platform';
import { measureFile } from './measure-file';

export const CONCURRENT_MEASUREMENTS = 6;
const FILE_TIMEOUT_MS = 10_000;

/** Resolves to the picture with its final address and size. It never rejects. */
export type Measure = (image: ImageItem) => Promise<ImageItem>;

type Measured = Pick<ImageItem, 'src' | 'width' | 'height' | 'format'>;

const area = ({ width, height }: Measured): number => (width ?? 0) * (height ?? 0);

/** The other sizes on offer that may be larger than `src` has turned out to be. */
function rivalsOf({ variants, localPath }: ImageItem, chosen: Measured): string[] {
  // A downloaded picture keeps the address that its file came from.
  if (localPath) return [];
  const density = variants.find(({ src }) => src === chosen.src)?.density ?? 0;
  return variants
    .filter(({ src }) => src !== chosen.src)
    .filter((rival) =>
      rival.width === null ? (rival.density ?? 1) >= density : rival.width > (chosen.width ?? Infinity),
    )
    .map(({ src }) => src);
}

/** Finds the true size of a picture that the view had not loaded, and which of its files is the largest, once each. */
export function imageMeasurer(
  fetch: Fetch,
  images: ImageItem[],
  access: PageAccess,
  { signal, onEdit }: DetailOptions,
): Measure {
  const begun = new Map<string, Promise<ItemPatch<'images'> | null>>();
  const listed = new Set(images.map(({ src }) => src));

  async function measure(src: string, data: string | null = null): Promise<Measured> {
    const identity = await withScope(FILE_TIMEOUT_MS, signal, (scope) =>
      measureFile(fetch, data ?? src, access, scope),
    ).catch(() => null);
    return { src, width: identity?.width ?? null, height: identity?.height ?? null, format: identity?.format ?? null };
  }

  async function complete(image: ImageItem): Promise<ItemPatch<'images'> | null> {
    if (signal?.aborted) return null;
    const files: Measured[] = [image.width === null ? await measure(image.src, image.inlineData) : image];
    for (const rival of rivalsOf(image, files[0] as Measured)) files.push(await measure(rival));
    // An address is listed once, so a rival that is an item of its own stays that.
    const best = files.reduce((leader, file) => (area(file) > area(leader) && !listed.has(file.src) ? file : leader));
    if (best === image || (best.width === null && best.format === null)) return null;
    listed.add(best.src);

    const { src, width, height, format } = best;
    const patch: ItemPatch<'images'> = { id: image.id, width, height, format, ...(src !== image.src && { src }) };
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
