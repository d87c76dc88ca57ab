// What lazy loaders keep in attributes, and the stand-ins that they show meanwhile.
import { absolute, parseSrcset, PICTURE_EXTENSION, unsized, type Candidate } from './candidates';

/** Names that a loader may have made up. Older ones do without `data-`. */
const CUSTOM_NAME = /^(?!aria-).+(-|src)|file|original|lazy/;
/** Names under which loaders keep the picture itself. */
const LOADER_NAME = /src$|^data-(src|lazy|defer|echo|original$|load$)/;
/** Names that are only believed of a picture that shows a stand-in. */
const LOOSE_NAME = /url|source|image|img|orig|full|large|hi-?res|retina|file|path/;
/** Names of some other picture, or of no picture. */
const OTHER_NAME =
  /thumb|small|tiny|mini|placeholder|lqip|\blow|blur|preview|fallback|error|(?<!c)over|dark|link|href|pin-|share|video/;
const STAND_IN_NAME =
  /placeholder|lqip|(^|\/)(blank|spacer|pixel|px|1x1|trans(parent)?|clear|gr[ae]y|empty|dummy|default|load(ing|er)|spinner|lazy(-?load(ing)?)?)([-_.@]?[\dx]+)?\.\w+$/i;
/** A longer `data:` address is the picture itself, unless it is a blank SVG or a blurred miniature. */
const LONGEST_DATA_STAND_IN = 4096;
const PIXEL_SIDE = 2;

export function isLoaded(image: HTMLImageElement): boolean {
  return image.complete && image.naturalWidth > 0;
}

/** Whether `src`, which the element shows, can only be a stand-in. */
export function isStandIn(image: HTMLImageElement, src: string): boolean {
  if (src.startsWith('data:')) return src.length < LONGEST_DATA_STAND_IN || src.startsWith('data:image/svg');
  const isPixel = isLoaded(image) && Math.max(image.naturalWidth, image.naturalHeight) <= PIXEL_SIDE;
  return (isPixel && image.currentSrc === src) || STAND_IN_NAME.test(src.split(/[?#]/, 1)[0] ?? '');
}

function looksLikeAddress(value: string): boolean {
  // Braces mark a template or JSON.
  return !/[{}<>"]/.test(value) && (PICTURE_EXTENSION.test(value) || /^\S*[/?]\S+$/.test(value));
}

/** A loader fills in an address's `{width}` from a rising list. */
function widestOffered(element: Element): string | undefined {
  return element.getAttribute('data-widths')?.match(/\d+/g)?.at(-1);
}

/** The pictures named in an element's loader attributes. With `loosely`, also those under less telling names. */
export function lazyCandidates(element: Element, base: string, loosely: boolean): Candidate[] {
  const named: Candidate[] = [];
  const guessed: Candidate[] = [];
  for (const name of element.getAttributeNames()) {
    if (!CUSTOM_NAME.test(name) || OTHER_NAME.test(name)) continue;
    const value =
      element
        .getAttribute(name)
        ?.trim()
        .replace('{width}', (slot) => widestOffered(element) ?? slot) ?? '';
    if (/src-?set/.test(name)) {
      if (!value.includes('{')) named.push(...parseSrcset(value, base));
      continue;
    }
    const isNamed = LOADER_NAME.test(name);
    const isGuess = loosely && (LOOSE_NAME.test(name) || PICTURE_EXTENSION.test(value));
    const src =
      (isNamed || isGuess) &&
      (looksLikeAddress(value) || (name === 'data-src' && /^[\w.-]+$/.test(value))) &&
      // A bar sets off the file for dense screens.
      absolute(value.replace(/^[^|?]+\.\w{3,4}\|/, ''), base);
    if (src) (isNamed ? named : guessed).push(unsized(src));
  }
  return named.length ? named : guessed;
}
