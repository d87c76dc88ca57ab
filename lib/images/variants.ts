import type { ImageItem } from '~/types/image';

export type PictureInfo = Pick<ImageItem, 'src'> & Partial<ImageItem>;

export interface OtherSize {
  src: string;
  /** In pixels: as the page declares it, or worked out from the densities. */
  width: number | null;
  density: number | null;
  linked?: boolean;
}

/** The other sizes in which the page offers a picture, the widest first. */
export function otherSizes({ src, width, variants = [] }: PictureInfo): OtherSize[] {
  const ownDensity = variants.find((variant) => variant.src === src)?.density;
  const widthAt = (density: number | null): number | null =>
    width && density && ownDensity ? Math.round((width * density) / ownDensity) : null;
  return variants
    .filter((variant) => variant.src !== src)
    .map((variant) => ({ ...variant, width: variant.width ?? widthAt(variant.density) }))
    .sort((a, b) => (b.width ?? 0) - (a.width ?? 0));
}

/** The address of the smallest size that is at least `pixels` wide. */
export function adequateAddress(image: PictureInfo, pixels: number): string {
  const isAdequate = ({ width }: OtherSize): boolean =>
    width !== null && width >= pixels && width < (image.width ?? Infinity);
  return otherSizes(image).filter(isAdequate).pop()?.src ?? image.src;
}
