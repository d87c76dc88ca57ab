import type { CollectedImage } from '~/types/image';
import { pictureAddress } from './picture-address';

/** Further functions of `pageCollector`, which the app calls for a page's pictures. */
export const imageCalls = {};

export function listImages(elements: Element[], inArticle: (element: Element) => boolean): CollectedImage[] {
  const images = new Map<string, CollectedImage>();
  for (const element of elements) {
    if (element.localName !== 'img') continue;
    const image = element as HTMLImageElement;
    const src = pictureAddress(image);
    if (!src || images.has(src)) continue;
    const loaded = src === image.currentSrc && image.naturalWidth > 0;
    images.set(src, {
      src,
      width: loaded ? image.naturalWidth : null,
      height: loaded ? image.naturalHeight : null,
      alt: image.getAttribute('alt'),
      kind: 'img',
      inArticle: inArticle(image),
      caption: null,
      variants: [],
      inlineData: null,
    });
  }
  return [...images.values()];
}
