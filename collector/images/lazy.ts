// The files that scripts keep in an element's attributes, and the placeholders that lazy loaders show meanwhile.
import { remembered } from '../remembered';
import { absolute, parseSrcset, PICTURE_EXTENSION, unsized, type Candidate } from './candidates';

/**
 * What an attribute's name says of its file.
 * - `alternative`: another picture, such as that for hovering, a sticky header or dark mode.
 * - `size`: another size or format of the same picture.
 * - `lazy`: the picture itself, which a lazy loader will move into `src`.
 * - `unknown`: some picture, since the name ends in `src`.
 * - `guess`: perhaps a picture, perhaps a page.
 */
export type AttributeRole = 'alternative' | 'size' | 'lazy' | 'unknown' | 'guess';

export interface ScriptAttribute {
  /** With `srcset` written as `src`, so that a loader's two attributes have one name. */
  name: string;
  role: AttributeRole;
  candidates: Candidate[];
}

/** Names that a script may have made up. Older loaders do without `data-`. */
const CUSTOM_NAME = /^(?!aria-).+(-|src)|^src(?!set$).|file|original|lazy/;
/** The first row that matches decides. Null is for miniatures and for what is no picture. */
const ROLES: [RegExp, AttributeRole | null][] = [
  [/thumb|small|tiny|mini|placeholder|lqip|\blow|blur|preview|fallback|error|link|href|pin-|share|video|audio/, null],
  [
    /sticky|scroll|fixed|(?<!c)over(?!lay)|dark|night|alt-?(src|im)|src-alt|alternat|second|swap|flip|\bback\b|active|invert/,
    'alternative',
  ],
  [/(zoom|large|big|full|hi(gh)?-?res|retina|[23]x|desktop|medium|webp|avif|\bie)-?src(-?set)?$/, 'size'],
  [/src(-?set)?[-_]?(zoom|large|big|full|hi|retina|[23]x|desktop|medium|webp|avif|md|lg|x+l|\d{3})/, 'size'],
  [/^data-((img|image|real|actual|orig(inal)?)-?)?src(-?set)?$|lazy|defer|^data-(echo|original|load)$/, 'lazy'],
  [/src(-?set)?$|^data-src/, 'unknown'],
];
const ADDRESS_NAME = /url|source|image|img|orig|full|large|hi-?res|retina|file|path/;
const PAGE_ADDRESS = /^[^?]*(\.(s?html?|pdf|mp[34]|webm|json)(\?|$)|\/(embed|watch)[/?])/i;
/** Marks of a server that resizes pictures, whose addresses need no extension. */
const IMAGE_SERVER =
  /\/\/(images?|img|photos?|pics?|media|cdn|static)[\d.-]|[?&/,](w|width)[=_]\d|(fmt?|format)=(jp|png|gif|webp|avif|auto)/i;
const PLACEHOLDER_NAME =
  /placeholder|lqip|(^|\/)(blank|spacer|pixel|px|1x1|trans(parent)?|clear|gr[ae]y|empty|dummy|default|coming[-_]?soon|no[-_]?(image|photo|pic)|load(ing|er)|spinner|lazy(-?load(ing)?)?)([-_.@]?[\dx]+)?\.\w+$/i;
/** A longer `data:` address is the picture itself, unless it is a blank SVG or a blurred miniature. */
const LONGEST_DATA_PLACEHOLDER = 4096;
const PIXEL_SIDE = 2;

export function isLoaded(image: HTMLImageElement): boolean {
  return image.complete && image.naturalWidth > 0;
}

/** Whether `src`, which the element shows, is a pixel or too little data to be a picture. */
export function isBlank(image: HTMLImageElement, src: string): boolean {
  if (src.startsWith('data:')) return src.length < LONGEST_DATA_PLACEHOLDER || src.startsWith('data:image/svg');
  return isLoaded(image) && image.currentSrc === src && Math.max(image.naturalWidth, image.naturalHeight) <= PIXEL_SIDE;
}

/** Whether `src`, which the element shows, is blank or named as a placeholder. */
export function isPlaceholder(image: HTMLImageElement, src: string): boolean {
  return isBlank(image, src) || (!src.startsWith('data:') && PLACEHOLDER_NAME.test(src.split(/[?#]/, 1)[0] ?? ''));
}

/** Whether the class of the element or its parent says that a lazy loader has yet to deal with it. */
export function hasLazyClass(image: Element): boolean {
  const className = `${image.getAttribute('class')} ${image.parentElement?.getAttribute('class')}`;
  return /lazy|lozad|defer/i.test(className) && !/loaded|done|complete/i.test(className);
}

function looksLikeAddress(value: string): boolean {
  // Braces mark a template or JSON.
  if (/[{}<>"]/.test(value)) return false;
  return PICTURE_EXTENSION.test(value) || (/^\S*[/?]\S+$/.test(value) && !PAGE_ADDRESS.test(value));
}

/** Shopify's loader replaces `{width}` in an address with one of `data-widths`, which are in rising order. */
function widestOffered(element: Element): string | undefined {
  return element.getAttribute('data-widths')?.match(/\d+/g)?.at(-1);
}

function candidatesIn(element: Element, name: string, base: string): Candidate[] {
  const value = (element.getAttribute(name) ?? '').trim().replace('{width}', (slot) => widestOffered(element) ?? slot);
  if (/src-?set/.test(name)) return value.includes('{') ? [] : parseSrcset(value, base);
  const isAddress = looksLikeAddress(value) || (name === 'data-src' && /^[\w-]+$/.test(value));
  // bLazy writes `normal.jpg|retina.jpg`.
  const src = isAddress && absolute(value.replace(/^[^|?]+\.\w{3,4}\|/, ''), base);
  return src ? [unsized(src)] : [];
}

export function namesPictureFile({ candidates }: ScriptAttribute): boolean {
  return candidates.some(
    ({ src, width, density }) => width || density || PICTURE_EXTENSION.test(src) || IMAGE_SERVER.test(src),
  );
}

const roleOf = remembered((name: string): AttributeRole | null => {
  if (!CUSTOM_NAME.test(name)) return null;
  const [, role = 'guess'] = ROLES.find(([pattern]) => pattern.test(name)) ?? [];
  return role;
});

/** The element's custom attributes that may name pictures. */
export function scriptAttributes(element: Element, base: string): ScriptAttribute[] {
  return element.getAttributeNames().flatMap((name) => {
    const role = roleOf(name);
    if (!role) return [];
    const namesAddress = role === 'lazy' || name.includes('src') || (role === 'guess' && ADDRESS_NAME.test(name));
    if (!namesAddress && !PICTURE_EXTENSION.test(element.getAttribute(name) ?? '')) return [];
    const candidates = candidatesIn(element, name, base);
    return candidates.length ? { name: name.replace(/src-?set/, 'src'), role, candidates } : [];
  });
}
