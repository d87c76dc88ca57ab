// The model has seen few small pages, and underrates their short sentences. Those that stand with the headline are its text.
import { commonRegion } from '../features';
import { hasNoCue } from '../features/cues';
import { ENDINGS } from '../features/text';
import type { Passage, Region, PageFeatures } from '../features/types';
import { isBoilerplate, type ProbabilityOf } from './gaps';

/** How far under the headline, past a byline and a date, the text may begin. */
const LEDE_REACH = 3;
const PLAUSIBLE = 0.15;

function isUnadorned({ block, shape, linked, words, region }: Passage, box: Region): boolean {
  const isSentence = block.kind === 'text' && shape.ending === ENDINGS.stop;
  return isSentence && !linked && hasNoCue(words) && !isBoilerplate(region, box);
}

/** The sentence with which a small page's text begins, if its headline has a box short of the whole page. */
export function ledeOf(
  { passages, isSmall }: PageFeatures,
  { index, region: { wider: box } }: Passage,
): Passage | undefined {
  if (!isSmall || !box?.parent) return undefined;
  const under = passages.slice(index + 1, Math.min(index + 1 + LEDE_REACH, box.end));
  return under.find((passage) => isUnadorned(passage, box));
}

/** Keeps the bare paragraphs of a story that are in no box with other things, as a note on the author is. */
export function addPlainParagraphs(
  passages: Passage[],
  headline: Passage,
  probabilityOf: ProbabilityOf,
  kept: Set<Passage>,
): void {
  const story = Array.from(kept).reduce((box, { region }) => commonRegion(box, region), headline.region);
  for (const passage of passages) {
    const { tag, name, wider } = passage.region;
    const isBare = passage.index > headline.index && tag === 'p' && !name && wider === story;
    if (isBare && probabilityOf(passage) > PLAUSIBLE && isUnadorned(passage, story)) kept.add(passage);
  }
}
