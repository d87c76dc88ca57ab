// Finds the real picture behind an `<img>`, among its srcset, its `<picture>`, its loader's attributes and its fallback.
import { absolute, distinct, largest, parseSrcset, unsized, type Candidate, type Sighting } from './candidates';
import { isLoaded, isStandIn, lazyCandidates } from './lazy';
import { noscriptBeside, noscriptImages } from './noscript';
import { isPreviewImage, PREVIEW_SIDE } from './previews';

const SVG_ADDRESS = /^data:image\/svg|\.svgz?(?:[?#]|$)/i;

export interface Resolved {
  sighting: Sighting | null;
  /** It still shows a stand-in, and nothing in the page says for what. */
  awaitsScript: boolean;
  /** The `<noscript>` that was read as part of it. */
  fallback: Element | null;
}

let resolved = new WeakMap<Element, Resolved>();
let sharedStandIns: Set<string> | undefined;

/** Pictures change between two readings of a page. */
export function forgetPictures(): void {
  resolved = new WeakMap();
  sharedStandIns = undefined;
}

/** An address that several pictures show, each in place of a different one, is a stand-in whatever its size. */
function isSharedStandIn(src: string): boolean {
  if (!sharedStandIns) {
    sharedStandIns = new Set();
    const firstHidden = new Map<string, string>();
    for (const image of document.querySelectorAll('img')) {
      const hidden = lazyCandidates(image, image.baseURI, false)[0]?.src;
      if (!hidden || hidden === image.src || image.srcset) continue;
      if ((firstHidden.get(image.src) ?? hidden) !== hidden) sharedStandIns.add(image.src);
      firstHidden.set(image.src, hidden);
    }
  }
  return sharedStandIns.has(src);
}

function sourcesOf(image: Element): Element[] {
  return image.parentElement?.localName === 'picture' ? [...image.parentElement.querySelectorAll('source')] : [];
}

/** What the browser itself may show. */
function ownCandidates(image: Element, base: string): Candidate[] {
  const src = absolute(image.getAttribute('src'), base);
  const offered = [image, ...sourcesOf(image)].flatMap((element) => parseSrcset(element.getAttribute('srcset'), base));
  return src ? [unsized(src), ...offered] : offered;
}

/** The size of the file that is showing, where the browser's figure is true: it scales those of srcset and of SVG. */
function loadedFile(image: HTMLImageElement): { src: string; width: number; height: number } | null {
  const { currentSrc: src, naturalWidth: width, naturalHeight: height } = image;
  const isScaled = [image, ...sourcesOf(image)].some((element) =>
    /\d[wx]\s*(,|$)/.test(element.getAttribute('srcset') ?? ''),
  );
  return isLoaded(image) && !isScaled && !SVG_ADDRESS.test(src) ? { src, width, height } : null;
}

function resolve(image: HTMLImageElement, base: string): Resolved {
  const loaded = loadedFile(image);
  const own = ownCandidates(image, base);
  const real = own.filter(({ src }) => !isStandIn(image, src));
  const isPreview = loaded !== null && Math.max(loaded.width, loaded.height) <= PREVIEW_SIDE;
  const hidden = [image, ...sourcesOf(image)].flatMap((element) => lazyCandidates(element, base, !real.length));

  const noscript = noscriptBeside(image);
  const [spare, ...others] = noscript ? noscriptImages(noscript) : [];
  const hasSameAlt = Boolean(image.alt) && image.alt === spare?.alt;
  const isTrackingPixel = Number(spare?.getAttribute('width') ?? NaN) <= 1;
  const isSpareOurs =
    spare &&
    !others.length &&
    !isTrackingPixel &&
    (!real.length || hasSameAlt || (isPreview && !image.alt && !!spare.alt));
  if (isSpareOurs) hidden.push(...ownCandidates(spare, base));

  const waiting = hidden.filter(({ src }) => !own.some((shown) => shown.src === src && !real.includes(shown)));
  const shown = waiting.length
    ? real.filter(({ src }) => !isSharedStandIn(src) && !SVG_ADDRESS.test(src))
    : real.length
      ? real
      : own;
  const measured = shown.map((candidate) =>
    candidate.src === loaded?.src ? { ...candidate, width: loaded.width } : candidate,
  );
  const variants = distinct(loaded && !isPreview ? [...measured, ...waiting] : [...waiting, ...measured]);
  const trustsLoader = waiting.length > 0 && (isPreview || shown.length === 1) && (isPreview || !loaded);
  const best = largest(trustsLoader ? distinct(waiting) : variants);

  const isDecorative = /^(presentation|none)$/.test(image.getAttribute('role') ?? '');
  const alt =
    image.alt ||
    ((isSpareOurs ? spare.getAttribute('alt') : null) ?? image.getAttribute('alt') ?? (isDecorative ? '' : null));
  const isPicture = best && (waiting.length > 0 || variants.length > 1 || !isPreviewImage(image, best.src));
  const size = best?.src === loaded?.src ? loaded : null;
  return {
    sighting: isPicture
      ? { ...size, src: best.src, kind: 'img', alt, variants: variants.length > 1 ? variants : [] }
      : null,
    awaitsScript: !real.length && !waiting.length,
    fallback: isSpareOurs ? noscript : null,
  };
}

/** `base` is for a picture parsed out of a `<noscript>`, which doesn't know its page. */
export function resolvePicture(image: HTMLImageElement, base: string = image.baseURI): Resolved {
  const known = resolved.get(image) ?? resolve(image, base);
  resolved.set(image, known);
  return known;
}

/** The absolute address of the real picture that an `<img>` stands for, as the image list gives it. */
export function pictureAddress(image: HTMLImageElement): string | null {
  return resolvePicture(image).sighting?.src ?? null;
}
