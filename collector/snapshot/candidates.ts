// Which file of a `srcset` or a `<picture>` shows.
import { splitSrcset } from '~/lib/text/srcset';
import { MARKS } from '~/types/snapshot-marks';
import { absolute, parseSrcset } from '../images/candidates';
import type { Changes } from './changes';

type Offer = HTMLImageElement | HTMLSourceElement;

/** The width that `sizes` gives, or the window's where that is no plain length. */
function slotWidth({ sizes }: Offer, view: Window): number {
  for (const size of sizes.split(',')) {
    const [, condition, length, unit] = /^\s*(?:(.*\))\s+)?([\d.]+)(px|vw)\s*$/.exec(size) ?? [];
    if (length && view.matchMedia(condition ?? 'all').matches)
      return +length * (unit === 'vw' ? view.innerWidth / 100 : 1);
  }
  return view.innerWidth;
}

/** What a lazy picture would load once it came near the screen. */
function predictedFile(image: HTMLImageElement, offer: Offer | undefined, view: Window): string {
  if (!offer) return image.src;
  const candidates = parseSrcset(offer.srcset, image.baseURI);
  const files = candidates.map(({ src, width, density }) => ({
    src,
    density: width ? width / slotWidth(offer, view) : (density ?? 1),
  }));
  if (offer === image && image.src && candidates.every(({ width }) => !width))
    files.push({ src: image.src, density: 1 });
  files.sort((a, b) => a.density - b.density);
  return (files.find(({ density }) => density >= view.devicePixelRatio) ?? files.pop())?.src ?? image.src;
}

/** Marks the candidate that shows. The others stay, for when its file is missing. */
export function keepChosenFile(image: HTMLImageElement, { change, need }: Changes): void {
  const { currentSrc, parentElement, baseURI } = image;
  const view = image.ownerDocument.defaultView;
  const isBroken = currentSrc && image.complete && !image.naturalWidth && !/\.svg/i.test(currentSrc);
  if (!view || isBroken) return;
  const sources = parentElement?.localName === 'picture' ? Array.from(parentElement.querySelectorAll('source')) : [];
  const offers = [...sources, image].filter(({ srcset }) => srcset);
  const applies = (offer: Offer): boolean => !('media' in offer) || view.matchMedia(offer.media).matches;
  const file = currentSrc || predictedFile(image, offers.find(applies), view);
  need(file);

  for (const offer of offers) {
    const chosen = splitSrcset(offer.srcset).findIndex(({ address }) => absolute(address, baseURI) === file);
    if (chosen >= 0 && applies(offer)) {
      return change(offer, { attributes: { [MARKS.chosenCandidate]: `${chosen}`, media: null } });
    }
    change(offer, { attributes: { srcset: null } });
  }
  if (image.src !== file) change(image, { attributes: { src: file } });
}
