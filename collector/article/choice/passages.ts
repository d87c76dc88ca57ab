// The model scores blocks one at a time. These rules make a whole article of them.
import type { PageFeatures, Passage } from '../features/types';
import { uncertaintyOf } from '../model/uncertainty';
import { extendEnds } from './ends';
import { excludedPassages } from './exclusions';
import { fillGaps, LIKELY, type ProbabilityOf } from './gaps';
import { settleHeadings } from './headings';
import { addLookAlikes } from './look-alikes';
import { addPlainBoxes } from './plain-boxes';
import { completeRows } from './rows';

/** The probability that a passage needs: the less sure the model is of a page, the more of it is kept. */
const THRESHOLD = { whenSure: 0.6, perUncertainty: 0.9, lowest: 0.2, ofBest: 0.8 };
/** Among fewer passages, a single uncertain one would lower the threshold for all. */
const ENOUGH_PASSAGES = 50;

/** The passages that make the running text of the article, without the headline. */
export function choosePassages(
  features: PageFeatures,
  headline: Passage | null,
  probabilities: Float32Array,
): Set<Passage> {
  const probabilityOf: ProbabilityOf = ({ index }) => probabilities[index] ?? 0;
  const excluded = excludedPassages(features, headline, probabilityOf);
  const passages = features.passages.filter((passage) => passage !== headline && !excluded.has(passage));
  const best = passages.reduce(
    (most, passage) => (passage.headings ? most : Math.max(most, probabilityOf(passage))),
    0,
  );
  const uncertainty = uncertaintyOf(passages, probabilities) * Math.min(1, probabilities.length / ENOUGH_PASSAGES);
  const byUncertainty = Math.max(THRESHOLD.lowest, THRESHOLD.whenSure - THRESHOLD.perUncertainty * uncertainty);
  const threshold = Math.min(LIKELY, THRESHOLD.ofBest * best, byUncertainty);
  const kept = new Set(passages.filter((passage) => probabilityOf(passage) > threshold));
  addLookAlikes(passages, kept);
  extendEnds(passages, probabilityOf, kept);
  fillGaps(passages, probabilityOf, kept);
  addPlainBoxes(features, kept, excluded);
  completeRows(passages, kept);
  settleHeadings(passages, probabilityOf, kept, headline?.index ?? -1);
  return kept;
}
