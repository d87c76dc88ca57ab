import { collapseSpaces } from '~/lib/text/spaces';
import type { CollectedImage } from '~/types/image';
import type { PageElements } from '../dom/elements';
import type { PageRules } from '../dom/style-rules';
import { imageRoleLabel, isAltMissing } from './alt-text';
import { backgroundFinder } from './backgrounds';
import { readBlob } from './blobs';
import type { Occurrence } from './candidates';
import { inlineSvgFinder } from './inline-svg';
import { linkedFile } from './linked-file';
import { mergeOccurrences } from './merge';
import { headPictures, namedPicture } from './named-pictures';
import { noscriptImages } from './noscript';
import { resolvePicture } from './picture-address';
import { planScroll, scrollBack, scrollOn } from './reveal';
import { probeScroll } from './scroll-probe';
import { loadSpriteFiles } from './sprites';

/** Further functions of `pageCollector`, with which the app gets pictures ready. */
export const imageCalls = { probeScroll, planScroll, scrollOn, scrollBack, loadSpriteFiles, readBlob };

const NEVER_DRAWN = new Set(['head', 'meta', 'link', 'script', 'style', 'title', 'br', 'source', 'option']);

function captionOf(element: Element): string | null {
  const caption = element.closest('figure, .wp-caption')?.querySelector(':scope > figcaption, .wp-caption-text');
  return caption?.contains(element) ? null : collapseSpaces(caption?.textContent ?? '') || null;
}

/** Until its script has run, AMP's element or a lazy `<picture>` has no `<img>` inside. */
function isImageElement(element: Element): element is HTMLImageElement {
  const name = element.localName;
  return name === 'img' || ((name === 'amp-img' || name === 'picture') && !element.querySelector('img'));
}

export function listImages(
  page: PageElements,
  rules: PageRules,
  inArticle: (element: Element) => boolean,
): CollectedImage[] {
  const backgroundsOf = backgroundFinder(rules, page);
  const svgOf = inlineSvgFinder();
  const fallbacks = new Set(page.elements.filter(isImageElement).map((image) => resolvePicture(image).fallback));

  /** `holder` is the image itself, or the `<noscript>` that it was parsed from. */
  function picturesOf(image: HTMLImageElement, holder: Element): Occurrence[] {
    const { occurrence, alternatives } = resolvePicture(image, holder.baseURI);
    const referrerPolicy = image.referrerPolicy || null;
    const others = alternatives.map((other) => ({ ...other, referrerPolicy, inArticle: false }));
    if (!occurrence) return others;
    const altMissing = holder === image && isAltMissing(image);
    return [{ ...occurrence, referrerPolicy, altMissing, linksTo: linkedFile(holder, occurrence.src) }, ...others];
  }

  function ownPictures(element: Element, name: string): Occurrence[] | null {
    if (name === 'svg') return svgOf(element);
    if (isImageElement(element)) return picturesOf(element, element);
    if (name !== 'noscript') return namedPicture(element, name);
    return fallbacks.has(element) ? null : noscriptImages(element).flatMap((image) => picturesOf(image, element));
  }

  const occurrences: Occurrence[] = [];
  for (const element of page.elements) {
    const name = element.localName;
    if (NEVER_DRAWN.has(name)) continue;
    const own = ownPictures(element, name);
    const backgrounds = backgroundsOf(element);
    if (!own?.length && !backgrounds?.length) continue;
    // The article records neither a `<noscript>` nor the inside of an `<svg>`, so their containers are asked about.
    const holder = name === 'noscript' ? element.parentElement : ((element as SVGElement).ownerSVGElement ?? element);
    const place = { inArticle: holder !== null && inArticle(holder), caption: captionOf(element) };
    const label = name === 'img' ? null : imageRoleLabel(element);
    for (const occurrence of [...(own ?? []), ...(backgrounds ?? [])]) {
      occurrences.push({ ...place, ...occurrence, alt: occurrence.alt || (label ?? occurrence.alt) });
    }
  }
  return mergeOccurrences([...occurrences, ...headPictures()]);
}
