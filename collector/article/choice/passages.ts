// The model judges blocks one at a time. These rules make a whole article of its verdicts.
import { doubtOf } from '../model/doubt';
import { commonRegion } from '../survey';
import { hasCue } from '../survey/cues';
import { openingPost } from '../survey/threads';
import type { Passage, Survey } from '../survey/types';
import { extendEnds } from './ends';
import { excludedPassages } from './exclusions';
import { fillGaps, isClutter, VOUCHED, WELL_VOUCHED, type ChanceOf } from './gaps';
import { addLookAlikes } from './look-alikes';
import { addProductFacts } from './wares';

/** The chance that a passage needs: the less sure the model is of a page, the more of it is kept. */
const BAR = { whenSure: 0.55, perDoubt: 0.75, lowest: 0.22, ofBest: 0.8 };
/** The size of an edit link or the like, which may stand between a heading and its section. */
const TRIFLE = 20;

/** A heading comes with what follows it, and goes if nothing after it is kept. */
function settleHeadings(passages: Passage[], chanceOf: ChanceOf, kept: Set<Passage>, start: number): void {
  let next: Passage | undefined;
  let skipped = 0;
  for (let at = passages.length - 1; at >= 0; at--) {
    const passage = passages[at] as Passage;
    const { block, region, index, words, size } = passage;
    if (block.level && !next) kept.delete(passage);
    else if (block.level && next && skipped < TRIFLE && index > start && (next.block.level || 7) > block.level) {
      const holder = commonRegion(region, next.region);
      const isLabel = !block.linked || block.jumps > 0;
      const wrapper = region.wider && region.wider.size < size + TRIFLE ? region.wider : region;
      const isInFlow = isLabel && wrapper.wider === holder && kept.has(passages[at - 1] as Passage);
      const isPlausible = !isClutter(region, holder) && !hasCue(words, 'onward');
      if (isInFlow || (isPlausible && chanceOf(passage) > (isLabel ? WELL_VOUCHED : VOUCHED))) kept.add(passage);
    }
    if (kept.has(passage)) [next, skipped] = [passage, 0];
    else skipped += block.level ? TRIFLE : size;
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
  if (headline) addProductFacts(passages, headline, kept);
  extendEnds(passages, chanceOf, kept);
  fillGaps(passages, chanceOf, kept);
  settleHeadings(passages, chanceOf, kept, headline?.index ?? -1);
  return kept;
}
