import type { ImageItem } from '~/types/image';

type Sized = Partial<Pick<ImageItem, 'width' | 'height'>>;

/** Asking for one would tell its owner that the page was opened, and there is nothing in it to see. */
export function isTrackingPixel({ width, height }: Sized): boolean {
  return (width ?? Infinity) <= 1 && (height ?? Infinity) <= 1;
}
