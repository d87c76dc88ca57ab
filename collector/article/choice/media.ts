// Pictures, players, formulas and rules have no text to judge, so they go by the text around them.
import { commonRegion } from '../features';
import { hintSet } from '../features/hints';
import type { Passage, Region, PageFeatures, PlacedMedium } from '../features/types';
import { isBoilerplate } from './gaps';

const ASIDE = hintSet('sidebar');
const CAPTION = hintSet('caption');
const SHOWN = new Set(['rule', 'picture', 'player', 'formula']);
/** How many dropped passages, such as a byline and its date, may stand between a medium and the text. */
const REACH = 8;

function isCaption(passage: Passage | undefined): boolean {
  return !!passage && (passage.block.kind === 'figure' || (passage.hints & CAPTION) !== 0n);
}

function isInLink(region: Region | null, limit: Region): boolean {
  return !!region && region !== limit && (region.tag === 'a' || isInLink(region.parent, limit));
}

/** Chooses the media of the article, and adds the figures and captions that go with them to `kept`. */
export function chooseMedia(
  { passages, media }: PageFeatures,
  headline: Passage | null,
  kept: Set<Passage>,
  body: Region,
): Set<PlacedMedium> {
  const keptBefore = new Int32Array(passages.length + 1);
  for (const passage of passages) {
    keptBefore[passage.index + 1] =
      (keptBefore[passage.index] ?? 0) + Number(passage === headline || kept.has(passage));
  }
  const holdsKept = (first: number, end: number): boolean => keptBefore[end] !== keptBefore[first];
  const isKept = ({ index }: Passage): boolean => holdsKept(index, index + 1);
  const story = headline ? commonRegion(headline.region, body) : body;

  /** Whether the nearest text that shares a container with the region is kept, or is only its caption. */
  function standsWithKept(region: Region, holder: Region): boolean {
    const around = region.blocks ? region : (region.wider ?? holder);
    if (around.depth <= holder.depth || holdsKept(around.first, around.end)) return true;
    if (around.headings || around.prices || around.blocks > REACH) return false;
    if (passages.slice(around.first, around.end).some(isCaption)) return true;
    // A teaser links both its picture and its title.
    return around.blocks <= 3 && around.linked <= (isInLink(region, around) ? 0 : around.size / 2);
  }

  function belongs(region: Region, next: number, needsBothSides: boolean): boolean {
    const before = passages.slice(Math.max(0, next - REACH), next).findLast(isKept);
    const after = passages.slice(next, next + REACH).find(isKept);
    const near = before ?? after;
    if (!near || (needsBothSides && !(before && after && before !== headline))) return false;
    const holder = commonRegion(region, before && after ? commonRegion(before.region, after.region) : near.region);
    if (isBoilerplate(region, holder) || region.hints & ~holder.hints & ASIDE) return false;
    if (!(before && after)) {
      // At either end of the text, a medium must be right beside it, and inside the same part of the page.
      const isAdjacent = before ? before.index === next - 1 : near.index <= next + region.blocks;
      const isInside = holder.depth >= body.depth || (holder.depth >= story.depth && story.tag === 'article');
      if (!isAdjacent || !isInside || (!before && !holder.parent)) return false;
    }
    return standsWithKept(region, holder);
  }

  const chosen = new Set<PlacedMedium>();
  for (const medium of media) {
    const { region, kind, next } = medium;
    if (!SHOWN.has(kind) || !belongs(region, next, kind === 'rule')) continue;
    chosen.add(medium);
    const caption = passages.slice(next, next + REACH).find(isCaption);
    const frame = caption && kind !== 'rule' && commonRegion(region, caption.region);
    if (frame && frame.first >= next - 1 && frame.end <= caption.index + 2) kept.add(caption);
  }
  for (const passage of passages) {
    const { block, region, index, linkShare } = passage;
    const isFigure = block.kind === 'figure' || (block.pictures > 0 && isCaption(passage));
    if (isFigure && linkShare < 0.9 && belongs(region, index, false)) kept.add(passage);
  }
  return chosen;
}
