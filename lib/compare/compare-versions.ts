import { pageKey } from '~/lib/address/same-page';
import type { Steps } from '~/lib/async/steps';
import { compareFindings, type FindingChanges } from '~/lib/audit/compare';
import { isTrackingPixel } from '~/lib/images/traits';
import type { Extraction } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import type { LinkItem } from '~/types/link';
import { compareText, type TextChanges } from './compare-text';

export interface ListChanges<Item> {
  added: Item[];
  removed: Item[];
}

export interface Comparison {
  before: Extraction;
  after: Extraction;
  text: TextChanges;
  links: ListChanges<LinkItem>;
  images: ListChanges<ImageItem>;
  findings: FindingChanges;
}

/** Two items are the same if they share a key. */
export function compareLists<Item>(before: Item[], after: Item[], keysOf: (item: Item) => string[]): ListChanges<Item> {
  function notAmong(others: Item[], items: Item[]): Item[] {
    const known = new Set(others.flatMap(keysOf));
    return items.filter((item) => !keysOf(item).some((key) => known.has(key)));
  }
  return { added: notAmong(before, after), removed: notAmong(after, before) };
}

/** Tracking parameters can differ at every visit. */
function linkKeys({ href }: LinkItem): string[] {
  return [href.replace(/^[^#]*\?[^#]*/, pageKey)];
}

/** Measuring may have chosen another of a picture's sizes. */
function imageKeys({ src, variants }: ImageItem): string[] {
  return [src, ...variants.map((variant) => variant.src)];
}

export function* compareVersions(before: Extraction, after: Extraction): Steps<Comparison> {
  const picturesOf = ({ images }: Extraction): ImageItem[] => images.filter((image) => !isTrackingPixel(image));
  return {
    before,
    after,
    text: yield* compareText(before.articleText, after.articleText),
    links: compareLists(before.links, after.links, linkKeys),
    images: compareLists(picturesOf(before), picturesOf(after), imageKeys),
    findings: compareFindings(before, after),
  };
}
