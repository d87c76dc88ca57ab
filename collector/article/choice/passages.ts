// The model judges blocks one at a time. These rules make a whole article of its verdicts.
import { doubtOf } from '../model/doubt';
import { commonRegion } from '../survey';
import { hasCue } from '../survey/cues';
import { hintSet } from '../survey/hints';
import { ENDINGS } from '../survey/text';
import { openingPost } from '../survey/threads';
import type { Passage, Peers, Region, Survey } from '../survey/types';
import { excludedPassages } from './exclusions';

/** The chance that a passage needs: the less sure the model is of a page, the more of it is kept. */
const BAR = { whenSure: 0.52, perDoubt: 0.6, lowest: 0.22, ofBest: 0.8 };
/** The chance that a passage needs when a rule speaks for it, strongly or weakly. */
const [WELL_VOUCHED, VOUCHED] = [0.03, 0.4];
const LONGEST_GAP = 8;
/** The share of some look-alikes that must be kept for the rest to follow. */
const MOST_ALIKE = 0.7;
const NOTE = hintSet('note');
const ASIDE = hintSet('sidebar');
const FORMULA = hintSet('formula');
const ELSEWHERE = hintSet('comment', 'hidden');
const CLUTTER =
  hintSet('navigation', 'footer', 'comment', 'related', 'share', 'advert', 'signup') |
  hintSet('consent', 'overlay', 'hidden', 'author', 'form', 'button', 'contents');

type ChanceOf = (passage: Passage) => number;

/** Whether a region is named as clutter by itself or an ancestor below `holder`. */
export function isClutter({ hints }: Region, holder: Region): boolean {
  return (hints & ~holder.hints & CLUTTER) !== 0;
}

/** A short post of a thread, or a short part of a split story, is marked up just as the long ones are. */
function addLookAlikes(passages: Passage[], kept: Set<Passage>, firstPost: Passage | null): void {
  const keptSizes = new Map<Peers, number>();
  for (const { region, size } of kept) keptSizes.set(region.path, (keptSizes.get(region.path) ?? 0) + size);
  const judged = new Set(Array.from(kept, ({ region }) => region.parent));
  for (const passage of passages) {
    const { region, linkShare, shape, headings } = passage;
    if (linkShare > 0.5 || headings) continue;
    const isLikeKept = (keptSizes.get(region.path) ?? 0) > MOST_ALIKE * region.path.size && !judged.has(region.parent);
    const isSentence = shape.ending >= ENDINGS.question;
    if (region.path === firstPost?.region.path || (isLikeKept && isSentence)) kept.add(passage);
  }
}

/** Whether a doubtful passage with content on both sides of it reads as part of that content. */
function belongsBetween(passage: Passage, holder: Region, chance: number): boolean {
  const { block, region, shape, linkShare } = passage;
  const own = region.hints & ~holder.hints;
  if (own & FORMULA) return true;
  // Code often comes wrapped with its toolbar.
  if (block.kind === 'code' && !(own & ELSEWHERE)) return true;
  if (block.control === block.characters || isClutter(region, holder)) return false;
  const isSentence = shape.ending >= ENDINGS.colon;
  const isNear = region.depth - holder.depth <= 3;
  if (own & NOTE && linkShare < 0.5) return true;
  if (own & ASIDE && (!isSentence || linkShare > 0.5)) return false;
  const isData = block.kind === 'table';
  const isWriting = (region.tag === 'p' || block.kind === 'list' || block.kind === 'quote') && linkShare < 0.6;
  // An unnamed sibling of the kept paragraphs is what the author wrote between them.
  if ((isData || isWriting) && region.parent === holder && !region.name) return true;
  return chance > (isData || (((isWriting && block.kind !== 'text') || isSentence) && isNear) ? WELL_VOUCHED : VOUCHED);
}

function fillGaps(passages: Passage[], chanceOf: ChanceOf, kept: Set<Passage>): void {
  let last = -1;
  passages.forEach((passage, at) => {
    if (!kept.has(passage)) return;
    const before = passages[last];
    if (before && at - last > 1 && at - last <= LONGEST_GAP + 1) {
      const holder = commonRegion(before.region, passage.region);
      for (const between of passages.slice(last + 1, at)) {
        if (belongsBetween(between, holder, chanceOf(between))) kept.add(between);
      }
    }
    last = at;
  });
}

/** A heading comes with what follows it, and goes if nothing after it is kept. */
function settleHeadings(passages: Passage[], chanceOf: ChanceOf, kept: Set<Passage>, start: number): void {
  let next: Passage | undefined;
  for (let at = passages.length - 1; at >= 0; at--) {
    const passage = passages[at] as Passage;
    const { block, region, index, words } = passage;
    if (block.level && !next) kept.delete(passage);
    else if (block.level && next?.index === index + 1 && index > start && (next.block.level || 7) > block.level) {
      const holder = commonRegion(region, next.region);
      const isLabel = !block.linked || block.jumps > 0;
      const isInFlow = isLabel && region.wider === holder && kept.has(passages[at - 1] as Passage);
      const isPlausible =
        !isClutter(region, holder) &&
        !hasCue(words, 'onward') &&
        chanceOf(passage) > (isLabel ? WELL_VOUCHED : VOUCHED);
      if (isInFlow || isPlausible) kept.add(passage);
    }
    if (kept.has(passage)) next = passage;
  }
}

/** The passages that make the running text of the article, without the headline. */
export function choosePassages(survey: Survey, headline: Passage | null, chances: Float32Array): Set<Passage> {
  const chanceOf: ChanceOf = ({ index }) => chances[index] ?? 0;
  const excluded = excludedPassages(survey, headline, chances);
  const passages = survey.passages.filter((passage) => passage !== headline && !excluded.has(passage));
  const best = passages.reduce((most, passage) => (passage.headings ? most : Math.max(most, chanceOf(passage))), 0);
  const byDoubt = Math.max(BAR.lowest, BAR.whenSure - BAR.perDoubt * doubtOf(passages, chances));
  const bar = Math.min(BAR.ofBest * best, byDoubt);
  const kept = new Set(passages.filter((passage) => chanceOf(passage) > bar));
  addLookAlikes(passages, kept, headline && openingPost(survey, headline));
  fillGaps(passages, chanceOf, kept);
  settleHeadings(passages, chanceOf, kept, headline?.index ?? -1);
  return kept;
}
