import type { ImageItem } from '~/types/image';

/** The listed pictures by every address that the Markdown may have for one, since measuring can pick another variant. */
export function imagesByAddress(images: ImageItem[]): Map<string, ImageItem> {
  const variants = images.flatMap((image) => image.variants.map(({ src }) => [src, image] as const));
  return new Map([...variants, ...images.map((image) => [image.src, image] as const)]);
}

export function captionsOf(images: ImageItem[]): string[] {
  return images.flatMap(({ caption }) => caption || []);
}

export function pictureSizesOf(images: ImageItem[]): Record<string, [width: number, height: number]> {
  return Object.fromEntries(
    [...imagesByAddress(images)].flatMap(([src, { width, height }]) =>
      width && height ? [[src, [width, height]]] : [],
    ),
  );
}
