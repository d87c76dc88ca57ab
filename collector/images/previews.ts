// Blurred miniatures and blank boxes, which hold the place of a picture in an element of their own.
import { isStandIn } from './lazy';

/** A loaded picture no larger than this, with another named beside it, is probably a blurred preview. */
export const PREVIEW_SIDE = 100;
const PREVIEW_NAME = /placeholder|lqip|blur|progressive|background-image/i;
const LEAST_ENLARGEMENT = 4;

const isNamedPreview = (element: Element): boolean =>
  PREVIEW_NAME.test(`${element.getAttributeNames()} ${element.getAttribute('class')}`);

/** Whether a small wrapper holds the element and a full-size picture. */
function isBesidePicture(element: Element): boolean {
  const { parentElement: parent } = element;
  const wrapper = parent?.childElementCount === 1 ? parent.parentElement : parent;
  if (!wrapper || wrapper.childElementCount > 5 || wrapper.querySelector('p')) return false;
  // One that has yet to load is a pixel or nothing.
  const isOther = (image: HTMLImageElement): boolean =>
    image !== element && image.ariaHidden !== 'true' && (image.naturalWidth <= 1 || image.naturalWidth > PREVIEW_SIDE);
  return Array.from(wrapper.querySelectorAll('img')).some(isOther);
}

/** For an `<img>` that shows `src` and names nothing else. */
export function isPreviewImage(image: HTMLImageElement, src: string): boolean {
  const { alt, naturalWidth } = image;
  if (alt || !naturalWidth) return false;
  const isPreview =
    naturalWidth > PREVIEW_SIDE
      ? src.startsWith('data:') && image.ariaHidden === 'true' && isStandIn(image, src)
      : isNamedPreview(image) || (!src.includes('svg') && image.width >= naturalWidth * LEAST_ENLARGEMENT);
  return isPreview && isBesidePicture(image);
}

export function isPreviewBackground(element: Element, src: string): boolean {
  if (!src.startsWith('data:')) return false;
  if (element.localName === 'img') return true;
  return (isNamedPreview(element) || getComputedStyle(element).backgroundSize === 'cover') && isBesidePicture(element);
}
