// The model judges blocks one at a time. These rules make a whole article of its verdicts.
import { uncertaintyOf } from '../model/uncertainty';
import { openingPost } from '../features/threads';
import type { Passage, PageFeatures } from '../features/types';
import { extendEnds } from './ends';
import { excludedPassages } from './exclusions';
import { fillGaps, type ProbabilityOf } from './gaps';
import { settleHeadings } from './headings';
import { addLookAlikes } from './look-alikes';
import { addPlainBoxes } from './plain-boxes';
import { completeRows } from './rows';
import { addPlainParagraphs, ledeOf } from './sentences';
import { addProductFacts } from './products';

/** The probability that a passage needs: the less sure the model is of a page, the more of it is kept. */
const THRESHOLD = { whenSure: 0.55, perUncertainty: 0.75, lowest: 0.22, ofBest: 0.8 };

/** The passages that make the running text of the article, without the headline. */
export function choosePassages(
  features: PageFeatures,
  headline: Passage | null,
  probabilities: Float32Array,
): Set<Passage> {
  const lede = headline && ledeOf(features, headline);
  const probabilityOf: ProbabilityOf = (passage) => (passage === lede ? 1 : (probabilities[passage.index] ?? 0));
  const excluded = excludedPassages(features, headline, probabilityOf);
  const passages = features.passages.filter((passage) => passage !== headline && !excluded.has(passage));
  const best = passages.reduce(
    (most, passage) => (passage.headings ? most : Math.max(most, probabilityOf(passage))),
    0,
  );
  const byUncertainty = Math.max(
    THRESHOLD.lowest,
    THRESHOLD.whenSure - THRESHOLD.perUncertainty * uncertaintyOf(passages, probabilities),
  );
  const threshold = Math.min(THRESHOLD.ofBest * best, byUncertainty);
  const kept = new Set(passages.filter((passage) => probabilityOf(passage) > threshold));
  if (headline && features.isSmall) addPlainParagraphs(passages, headline, probabilityOf, kept);
  addLookAlikes(passages, kept, headline && openingPost(features, headline));
  if (headline) addProductFacts(passages, headline, kept);
  extendEnds(passages, probabilityOf, kept);
  fillGaps(passages, probabilityOf, kept);
  addPlainBoxes(features, kept, excluded);
  completeRows(passages, kept);
  settleHeadings(passages, probabilityOf, kept, headline?.index ?? -1);
  return kept;
}
