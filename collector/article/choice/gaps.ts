// Nothing should go missing from the middle of an article, unless it is plainly something else.
import { commonRegion } from '../features';
import { BOILERPLATE, hintSet } from '../features/hints';
import { ENDINGS } from '../features/text';
import type { Passage, Region } from '../features/types';

/** The probability that a passage needs when a rule speaks for it, strongly or weakly. */
export const [WITH_STRONG_EVIDENCE, WITH_WEAK_EVIDENCE] = [0.03, 0.4];
/** The probability from which the model takes a passage for content. */
export const LIKELY = 0.5;
const LONGEST_GAP = 8;
/** How many levels below the kept text's container a passage may be, to count as part of its flow. */
const NEAR = 3;
const NOTE = hintSet('note');
const ASIDE = hintSet('sidebar');
const FORMULA = hintSet('formula');
const COMMENT_OR_HIDDEN = hintSet('comment', 'hidden');
const QUOTED_POST = /tweet|instagram|tiktok|bluesky|mastodon/;

export type ProbabilityOf = (passage: Passage) => number;

/** Whether a region is named as boilerplate by itself or an ancestor below `holder`. An `<aside>` may be the author's. */
export function isBoilerplate({ hints }: Region, holder: Region): boolean {
  return (hints & ~holder.hints & BOILERPLATE & ~ASIDE) !== 0n;
}

/** Whether an uncertain passage with content on both sides of it reads as part of that content. */
function belongsBetween(passage: Passage, before: Passage, holder: Region, probability: number): boolean {
  const { block, region, shape, linkShare } = passage;
  const { kind } = block;
  const own = region.hints & ~holder.hints;
  // Code comes wrapped with its toolbar, and a quoted post in names that speak of sharing.
  const isEmbedded = kind === 'code' || (kind === 'quote' && QUOTED_POST.test(region.name));
  if (own & FORMULA || (isEmbedded && !(own & COMMENT_OR_HIDDEN))) return true;
  if (block.control === block.characters || isBoilerplate(region, holder)) return false;
  if (own & NOTE && linkShare < 0.5) return true;
  const isSentence = shape.ending >= ENDINGS.colon;
  if (own & ASIDE && (!isSentence || linkShare > 0.5)) return false;

  const wrapper = region.wider?.wider === holder ? region.wider : region;
  const isAnnounced = before.shape.ending === ENDINGS.colon && !before.cues.onward;
  if (isAnnounced && wrapper.first === before.index + 1) return true;
  const isUnit = kind === 'table' || ((kind === 'list' || kind === 'quote') && linkShare < 0.6);
  // An unnamed sibling of the kept paragraphs is what the author wrote between them.
  const isWriting = isUnit || (region.tag === 'p' && linkShare < 0.6) || (kind === 'list' && linkShare < 0.9);
  if (isWriting && region.parent === holder && !region.name) return true;
  if (wrapper.tag === 'a' && wrapper.blocks > 1 && !wrapper.name) return true;
  if (block.sponsored) return false;
  const isNear = region.depth - holder.depth <= NEAR;
  return (
    probability > (kind === 'table' || ((isUnit || isSentence) && isNear) ? WITH_STRONG_EVIDENCE : WITH_WEAK_EVIDENCE)
  );
}

export function fillGaps(passages: Passage[], probabilityOf: ProbabilityOf, kept: Set<Passage>): void {
  let last = -1;
  passages.forEach((passage, at) => {
    if (!kept.has(passage)) return;
    const before = passages[last];
    if (before && at - last > 1 && at - last <= LONGEST_GAP + 1) {
      const holder = commonRegion(before.region, passage.region);
      for (const between of passages.slice(last + 1, at)) {
        if (belongsBetween(between, before, holder, probabilityOf(between))) kept.add(between);
      }
    }
    last = at;
  });
}
