// Finds the real picture behind an `<img>`, among its srcset, its `<picture>`, its loader's attributes and its fallback.
import { isPresentational } from './alt-text';
import { distinct, isSameName, largest, occurrenceOf, type Candidate, type Occurrence } from './candidates';
import {
  hasLazyClass,
  isBlank,
  isLoaded,
  isPlaceholder,
  namesPictureFile,
  scriptAttributes,
  type AttributeRole,
  type ScriptAttribute,
} from './lazy';
import { noscriptBeside, noscriptImages } from './noscript';
import { nativeCandidates, pictureSources } from './picture-sources';
import { isEnlarged, isPreviewImage, PREVIEW_SIDE } from './previews';

const SVG_ADDRESS = /^data:image\/svg|\.svgz?(?:[?#]|$)/i;
const MINIATURE = /thumb|preview|\b(small|mini|tiny|low|blur)/i;

export interface Resolved {
  occurrence: Occurrence | null;
  /** Other pictures that the element shows at times, such as on hover or in dark mode. */
  alternatives: Occurrence[];
  /** It shows a placeholder, and no attribute names the real picture. */
  awaitsScript: boolean;
  /** The `<noscript>` that was read as part of it. */
  fallback: Element | null;
}

let resolved = new WeakMap<Element, Resolved>();
let sharedPlaceholders: Set<string> | undefined;

/** Pictures change between two readings of a page. */
export function forgetPictures(): void {
  resolved = new WeakMap();
  sharedPlaceholders = undefined;
}

const mayBeLazy = ({ role }: ScriptAttribute): boolean => role !== 'alternative' && role !== 'guess';
const folderOf = (src: string): string => /^[^?]*\//.exec(src)?.[0] ?? '';
const hostOf = (src: string): string | undefined => src.split('/', 3)[2];

/** An address that several pictures show, each in place of a different one, is a placeholder whatever its size. */
function isSharedPlaceholder(src: string): boolean {
  if (!sharedPlaceholders) {
    sharedPlaceholders = new Set();
    const firstHidden = new Map<string, string>();
    for (const image of document.querySelectorAll('img')) {
      const hidden = scriptAttributes(image, image.baseURI).find(mayBeLazy)?.candidates[0]?.src;
      if (!hidden || hidden === image.src || image.srcset) continue;
      if ((firstHidden.get(image.src) ?? hidden) !== hidden) sharedPlaceholders.add(image.src);
      firstHidden.set(image.src, hidden);
    }
  }
  return sharedPlaceholders.has(src);
}

/** Whether an ordinary-looking file only holds the place of the unrelated file that a lazy loader will show. */
function yieldsToLoader(image: Element, src: string, attributes: ScriptAttribute[]): boolean {
  const loaders = attributes.filter(({ role }) => role === 'lazy');
  const named = loaders.flatMap(({ candidates }) => candidates);
  if (!named.length || named.some((file) => isSameName(file.src, src))) return false;
  if (hasLazyClass(image) || loaders.some(({ name }) => /lazy|defer|echo/.test(name))) return true;
  // A placeholder lies among the theme's files. A file on another host is often left over from a pasted article.
  return named.every(
    (file) => hostOf(file.src) === hostOf(src) && folderOf(file.src) !== folderOf(src) && !MINIATURE.test(file.src),
  );
}

/** The size of the file that is showing, where the browser's figure is true: it scales those of srcset and of SVG. */
function loadedFile(
  image: HTMLImageElement,
  sources: Element[],
): { src: string; width: number; height: number } | null {
  const { currentSrc: src, naturalWidth: width, naturalHeight: height } = image;
  const isScaled = sources.some((element) => /\d[wx]\s*(,|$)/.test(element.getAttribute('srcset') ?? ''));
  return isLoaded(image) && !isScaled && !SVG_ADDRESS.test(src) ? { src, width, height } : null;
}

/** Sorts the element's custom attributes into those that name the picture itself and those that name another. */
function sortAttributes(
  image: HTMLImageElement,
  attributes: ScriptAttribute[],
  real: Candidate[],
): { same: ScriptAttribute[]; other: ScriptAttribute[] } {
  if (!attributes.length) return { same: [], other: [] };
  const showsPicture = isLoaded(image) && !isBlank(image, image.currentSrc);
  const isFullSize = showsPicture && image.naturalWidth > PREVIEW_SIDE;
  const needsPicture = (): boolean =>
    real.every(({ src }) => isSharedPlaceholder(src)) || (hasLazyClass(image) && !isFullSize) || isEnlarged(image);
  const sharesName = ({ candidates }: ScriptAttribute, files: Candidate[]): boolean =>
    candidates.some((candidate) => files.some(({ src }) => isSameName(candidate.src, src)));
  // Only an address that is plainly a picture's may take the place of a picture that has loaded.
  const isCredible = (attribute: ScriptAttribute): boolean => !showsPicture || namesPictureFile(attribute);
  const withRole = (...roles: AttributeRole[]): ScriptAttribute[] =>
    attributes.filter(({ role }) => roles.includes(role));

  const same = withRole('lazy', 'size').filter(
    (one) => one.role === 'size' || isCredible(one) || hasLazyClass(image) || sharesName(one, real) || needsPicture(),
  );
  const other = withRole('alternative');
  for (const attribute of withRole('unknown')) {
    const isKnown =
      sharesName(attribute, real) ||
      same.some((one) => one.name === attribute.name || sharesName(attribute, one.candidates));
    if (isKnown || (same.every(({ role }) => role === 'size') && needsPicture())) same.push(attribute);
    else if (isCredible(attribute)) other.push(attribute);
  }
  if (same.length || real.length) return { same, other };

  const guesses = withRole('guess').filter(isCredible);
  const plain = guesses.filter(namesPictureFile);
  return { same: plain.length ? plain : guesses, other };
}

/** The `<noscript>` beside `image` that holds the same picture, with its copy of the `<img>`. */
function fallbackOf(
  image: HTMLImageElement,
  shows: 'placeholder' | 'preview' | 'picture',
): { noscript: Element; copy: HTMLImageElement } | null {
  const isInside = image.localName === 'picture';
  const noscript = isInside ? image.querySelector('noscript') : noscriptBeside(image);
  const [copy, ...others] = noscript ? noscriptImages(noscript) : [];
  const isTrackingPixel = Number(copy?.getAttribute('width') ?? NaN) <= 1;
  if (!noscript || !copy || others.length || isTrackingPixel) return null;
  const isSame = image.alt ? image.alt === copy.alt : shows === 'preview' && copy.alt !== '';
  return isInside || shows === 'placeholder' || isSame ? { noscript, copy } : null;
}

function altOf(image: Element, copy: Element | undefined): string | null {
  const own = image.getAttribute(image.localName === 'picture' ? 'data-alt' : 'alt');
  return own || (copy?.getAttribute('alt') ?? own ?? (isPresentational(image) ? '' : null));
}

function resolve(image: HTMLImageElement, base: string): Resolved {
  const nativeIn = (elements: Element[]): Candidate[] => elements.flatMap((one) => nativeCandidates(one, base));
  const attributesIn = (elements: Element[]): ScriptAttribute[] =>
    elements.flatMap((one) => scriptAttributes(one, base));
  const filesIn = (attributes: ScriptAttribute[]): Candidate[] => attributes.flatMap(({ candidates }) => candidates);

  const sources = pictureSources(image);
  const loaded = loadedFile(image, sources.shown);
  const own = nativeIn(sources.shown);
  const real = own.filter(({ src }) => !isPlaceholder(image, src));
  const isPreview = loaded !== null && Math.max(loaded.width, loaded.height) <= PREVIEW_SIDE;
  const { same, other } = sortAttributes(image, attributesIn(sources.shown), real);
  const fallback = fallbackOf(image, !real.length ? 'placeholder' : isPreview ? 'preview' : 'picture');

  const named = [...filesIn(same), ...(fallback ? nativeIn(pictureSources(fallback.copy).shown) : [])];
  const waiting = named.filter(({ src }) => !own.some((shown) => shown.src === src && !real.includes(shown)));
  const staysBesideWaiting = ({ src }: Candidate): boolean =>
    !isSharedPlaceholder(src) && !SVG_ADDRESS.test(src) && !(real.length === 1 && yieldsToLoader(image, src, same));
  const shown = waiting.length ? real.filter(staysBesideWaiting) : real.length ? real : own;
  const measured = shown.map((candidate) =>
    candidate.src === loaded?.src ? { ...candidate, width: loaded.width } : candidate,
  );
  const variants = distinct(loaded && !isPreview ? [...measured, ...waiting] : [...waiting, ...measured]);
  const trustsLoader = waiting.length > 0 && (isPreview || (shown.length === 1 && !loaded && !shown[0]?.width));
  const best = largest(trustsLoader ? distinct(waiting) : variants);

  const isPicture = best && (waiting.length > 0 || variants.length > 1 || !isPreviewImage(image, best.src));
  const alternatives = [
    ...other.map(({ candidates }) => candidates),
    ...sources.alternatives.map((group) => [...filesIn(attributesIn(group).filter(mayBeLazy)), ...nativeIn(group)]),
  ];
  return {
    occurrence: isPicture
      ? {
          ...(best.src === loaded?.src && loaded),
          src: best.src,
          kind: 'img',
          alt: altOf(image, fallback?.copy),
          variants: variants.length > 1 ? variants : [],
        }
      : null,
    alternatives: alternatives.flatMap((files) =>
      occurrenceOf('img', distinct(files.filter(({ src }) => !isPlaceholder(image, src)))),
    ),
    awaitsScript: !real.length && !waiting.length,
    fallback: fallback?.noscript ?? null,
  };
}

/** `base` is for a picture parsed out of a `<noscript>`, which doesn't know its page. */
export function resolvePicture(image: HTMLImageElement, base: string = image.baseURI): Resolved {
  const known = resolved.get(image) ?? resolve(image, base);
  resolved.set(image, known);
  return known;
}

/** The absolute address of the real picture of an `<img>`, as the image list gives it. */
export function pictureAddress(image: HTMLImageElement): string | null {
  return resolvePicture(image).occurrence?.src ?? null;
}
