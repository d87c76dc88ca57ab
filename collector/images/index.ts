import { collapseSpaces } from '~/lib/text/spaces';
import type { CollectedImage } from '~/types/image';
import type { PageElements } from '../dom/elements';
import type { PageRules } from '../dom/style-rules';
import { backgroundFinder } from './backgrounds';
import { readBlob } from './blobs';
import type { Sighting } from './candidates';
import { inlineSvgFinder } from './inline-svg';
import { headPictures, namedPicture } from './named-pictures';
import { noscriptImages } from './noscript';
import { resolvePicture } from './picture-address';
import { planScroll, scrollBack, scrollOn } from './reveal';
import { loadSpriteFiles } from './sprites';

/** Further functions of `pageCollector`, with which the app gets pictures ready. */
export const imageCalls = { planScroll, scrollOn, scrollBack, loadSpriteFiles, readBlob };

const NEVER_DRAWN = new Set(['head', 'meta', 'link', 'script', 'style', 'title', 'br', 'source', 'option']);
const UNKNOWN = {
  width: null,
  height: null,
  alt: null,
  inArticle: false,
  caption: null,
  variants: [],
  inlineData: null,
};

function captionOf(element: Element): string | null {
  const caption = element.closest('figure, .wp-caption')?.querySelector(':scope > figcaption, .wp-caption-text');
  return caption?.contains(element) ? null : collapseSpaces(caption?.textContent ?? '') || null;
}

/** A picture keeps the place where it was first seen, and gains what later sightings know of it. */
function merge(first: CollectedImage, later: CollectedImage): void {
  if (later.kind === 'img') first.kind = 'img';
  if (!first.alt) first.alt = later.alt ?? first.alt;
  if (!first.variants.length) first.variants = later.variants;
  first.width ??= later.width;
  first.height ??= later.height;
  first.caption ??= later.caption;
  first.inArticle ||= later.inArticle;
}

export function listImages(
  page: PageElements,
  rules: PageRules,
  inArticle: (element: Element) => boolean,
): CollectedImage[] {
  const images = new Map<string, CollectedImage>();
  const backgroundsOf = backgroundFinder(rules, page);
  const svgOf = inlineSvgFinder();
  const fallbacks = new Set<Element | null>();
  for (const element of page.elements) {
    if (element.localName === 'img') fallbacks.add(resolvePicture(element as HTMLImageElement).fallback);
  }

  function ownPictures(element: Element, name: string): Sighting[] | null {
    if (name === 'svg') return svgOf(element);
    // Until its script has run, AMP's element stands for an `<img>`.
    if (name === 'img' || (name === 'amp-img' && !element.querySelector('img')))
      return [resolvePicture(element as HTMLImageElement).sighting ?? []].flat();
    if (name !== 'noscript') return namedPicture(element, name);
    const spares = fallbacks.has(element) ? [] : noscriptImages(element);
    return spares.flatMap((image) => resolvePicture(image, element.baseURI).sighting ?? []);
  }

  function add(sighting: Sighting): void {
    const image = { ...UNKNOWN, ...sighting };
    const first = images.get(image.src);
    if (first) merge(first, image);
    else images.set(image.src, image);
  }

  for (const element of page.elements) {
    const name = element.localName;
    if (NEVER_DRAWN.has(name)) continue;
    const own = ownPictures(element, name);
    const backgrounds = backgroundsOf(element);
    if (!own?.length && !backgrounds?.length) continue;
    // The article holds neither a `<noscript>` nor the inside of a drawing, only what is around them.
    const holder = name === 'noscript' ? element.parentElement : ((element as SVGElement).ownerSVGElement ?? element);
    const place = { inArticle: holder !== null && inArticle(holder), caption: captionOf(element) };
    for (const sighting of [...(own ?? []), ...(backgrounds ?? [])]) add({ ...sighting, ...place });
  }
  headPictures().forEach(add);
  return [...images.values()];
}
