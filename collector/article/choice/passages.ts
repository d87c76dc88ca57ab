// The model judges blocks one at a time. These rules make a whole article of its verdicts.
import { doubtOf } from '../model/doubt';
import { openingPost } from '../survey/threads';
import type { Passage, Survey } from '../survey/types';
import { extendEnds } from './ends';
import { excludedPassages } from './exclusions';
import { fillGaps, type ChanceOf } from './gaps';
import { settleHeadings } from './headings';
import { addLookAlikes } from './look-alikes';
import { addPlainBoxes } from './plain-boxes';
import { completeRows } from './rows';
import { addPlainParagraphs, ledeOf } from './sentences';
import { addProductFacts } from './wares';

/** The chance that a passage needs: the less sure the model is of a page, the more of it is kept. */
const BAR = { whenSure: 0.55, perDoubt: 0.75, lowest: 0.22, ofBest: 0.8 };

/** The passages that make the running text of the article, without the headline. */
export function choosePassages(survey: Survey, headline: Passage | null, chances: Float32Array): Set<Passage> {
  const lede = headline && ledeOf(survey, headline);
  const chanceOf: ChanceOf = (passage) => (passage === lede ? 1 : (chances[passage.index] ?? 0));
  const excluded = excludedPassages(survey, headline, chanceOf);
  const passages = survey.passages.filter((passage) => passage !== headline && !excluded.has(passage));
  const best = passages.reduce((most, passage) => (passage.headings ? most : Math.max(most, chanceOf(passage))), 0);
  const byDoubt = Math.max(BAR.lowest, BAR.whenSure - BAR.perDoubt * doubtOf(passages, chances));
  const bar = Math.min(BAR.ofBest * best, byDoubt);
  const kept = new Set(passages.filter((passage) => chanceOf(passage) > bar));
  if (headline && survey.isSmall) addPlainParagraphs(passages, headline, chanceOf, kept);
  addLookAlikes(passages, kept, headline && openingPost(survey, headline));
  if (headline) addProductFacts(passages, headline, kept);
  extendEnds(passages, chanceOf, kept);
  fillGaps(passages, chanceOf, kept);
  addPlainBoxes(survey, kept, excluded);
  completeRows(passages, kept);
  settleHeadings(passages, chanceOf, kept, headline?.index ?? -1);
  return kept;
}
