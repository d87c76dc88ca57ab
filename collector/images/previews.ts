// Blurred miniatures and blank boxes: placeholders that are elements of their own, beside the real picture.
import { isPlaceholder } from './lazy';

/** A loaded picture no larger than this, with another named beside it, is probably a blurred preview. */
export const PREVIEW_SIDE = 100;
const PREVIEW_CLASS = /placeholder|lqip/i;
/** Loaders put these on the real picture too, as a class or as an attribute's name. */
const EFFECT_NAME = /placeholder|lqip|blur|progressive|background-image/i;
const LEAST_ENLARGEMENT = 4;
/** A miniature's sides are rounded to a few pixels. */
const SHAPE_TOLERANCE = 0.15;

const namesEffect = (element: Element): boolean =>
  EFFECT_NAME.test(`${element.getAttributeNames()} ${element.getAttribute('class')}`);

/** Whether a miniature is drawn at several times its size. */
export function isEnlarged(image: HTMLImageElement): boolean {
  const { naturalWidth } = image;
  return naturalWidth > 0 && naturalWidth <= PREVIEW_SIDE && image.width >= naturalWidth * LEAST_ENLARGEMENT;
}

/** The full-size pictures that share a small wrapper with the element. */
function picturesBeside(element: Element): HTMLImageElement[] {
  const { parentElement: parent } = element;
  const wrapper = parent?.childElementCount === 1 ? parent.parentElement : parent;
  if (!wrapper || wrapper.childElementCount > 5 || wrapper.querySelector('p')) return [];
  // A picture that has yet to load measures one pixel or none.
  const isOther = (image: HTMLImageElement): boolean =>
    image !== element && image.ariaHidden !== 'true' && (image.naturalWidth <= 1 || image.naturalWidth > PREVIEW_SIDE);
  return Array.from(wrapper.querySelectorAll('img')).filter(isOther);
}

/** Whether the element is drawn in a place of its own, and not under or over the picture. */
function standsApart(element: Element, picture: Element): boolean {
  const { left, top, width, height } = element.getBoundingClientRect();
  const [x, y] = [left + width / 2, top + height / 2];
  const box = picture.getBoundingClientRect();
  return width > 0 && (x < box.left || x > box.right || y < box.top || y > box.bottom);
}

function hasOtherShape(image: HTMLImageElement, picture: HTMLImageElement): boolean {
  const ratio = (image.naturalWidth * picture.naturalHeight) / (image.naturalHeight * picture.naturalWidth);
  return picture.naturalWidth > 1 && Math.abs(ratio - 1) > SHAPE_TOLERANCE;
}

/** For an `<img>` that shows `src` and names nothing else. */
export function isPreviewImage(image: HTMLImageElement, src: string): boolean {
  const { alt, naturalWidth } = image;
  if (alt || !naturalWidth) return false;
  if (naturalWidth > PREVIEW_SIDE) {
    const isBlankBox = src.startsWith('data:') && image.ariaHidden === 'true' && isPlaceholder(image, src);
    return isBlankBox && picturesBeside(image).length > 0;
  }
  const isStretched = !src.includes('svg') && isEnlarged(image);
  if (!isStretched && !namesEffect(image)) return false;
  const isLikely = isStretched || src.startsWith('data:') || PREVIEW_CLASS.test(image.className);
  // Any two of these signs will do. A badge that lies over a photograph has only one.
  const signs = (picture: HTMLImageElement): boolean[] => [
    isLikely,
    !standsApart(image, picture),
    !hasOtherShape(image, picture),
  ];
  return picturesBeside(image).some((picture) => signs(picture).filter(Boolean).length >= 2);
}

export function isPreviewBackground(element: Element, src: string): boolean {
  if (!src.startsWith('data:')) return false;
  if (element.localName === 'img') return true;
  const mayBePreview = namesEffect(element) || getComputedStyle(element).backgroundSize === 'cover';
  return mayBePreview && picturesBeside(element).length > 0;
}
