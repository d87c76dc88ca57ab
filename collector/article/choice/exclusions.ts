// Markup that plainly says what a box is overrules the model.
import { commonRegion, holds, passagesIn } from '../features';
import { hintSet, OUTSIDE_ARTICLE } from '../features/hints';
import { isForum, openingPost } from '../features/threads';
import type { PageFeatures, Passage, Region } from '../features/types';
import { LIKELY, type ProbabilityOf } from './gaps';
import { consentBoxes, isLoneForm, isNotice, isPromotion } from './notices';

const COMMENTS = hintSet('comment');
const NOTE = hintSet('note');
const LEAST_PROSE = 15;
/** Some pages close their `<main>` too early, so text outside it stays if it is this likely. */
const VERY_LIKELY = 0.8;

const SHORTEST_COPY = 30;
/** The probability that a copy needs to stay: in the same markup as its original, and in other markup. */
const [REFRAIN, SURELY_WRITTEN_TWICE] = [0.55, 0.9];

/** Text that stands again in another container, as for another screen size. */
function findCopies(passages: Passage[], probabilityOf: ProbabilityOf): Passage[] {
  const long = passages.filter(({ size, block }) => size > SHORTEST_COPY && block.kind !== 'code');
  const likeliest = new Map<string, Passage>();
  for (const passage of long) {
    const other = likeliest.get(passage.block.text);
    if (!other || probabilityOf(passage) > probabilityOf(other)) likeliest.set(passage.block.text, passage);
  }
  return long.filter((passage) => {
    const { wider, path } = (likeliest.get(passage.block.text) as Passage).region;
    const needed = path === passage.region.path ? REFRAIN : SURELY_WRITTEN_TWICE;
    return wider !== passage.region.wider && probabilityOf(passage) < needed;
  });
}

/** The passages that are not the article, however much they look like it. */
export function excludedPassages(
  features: PageFeatures,
  headline: Passage | null,
  probabilityOf: ProbabilityOf,
): Set<Passage> {
  const { regions, passages } = features;
  const excluded = new Set([...passages.filter(isNotice), ...findCopies(passages, probabilityOf)]);
  if (!headline) return excluded;
  const opening = passages
    .slice(headline.index + 1)
    .find(
      (passage) =>
        passage.prose > LEAST_PROSE &&
        probabilityOf(passage) > LIKELY &&
        !(passage.hints & ~headline.hints & OUTSIDE_ARTICLE),
    );
  if (!opening) return excluded;
  const story = commonRegion(headline.region, opening.region);
  const isThread = isForum(features) || !!openingPost(features, headline);
  const asksConsent = consentBoxes(features);

  function isApart(region: Region): boolean {
    const { tag, name, naming, first, end } = region;
    if (asksConsent.has(region) || isLoneForm(features, region) || isPromotion(features, region)) return true;
    if (!naming.hints) return false;
    if (naming.hints & COMMENTS && !isThread && region.alike.blocks > 1) return true;
    const isOutside = end <= story.first || first >= story.end;
    return (
      isOutside &&
      !(naming.hints & NOTE) &&
      /(^| )(aside|sidebar|complementary|dialog|modal)( |$)/.test(`${tag} ${name}`)
    );
  }

  let end = 0;
  for (const region of regions) {
    if (region.end <= end || holds(region, headline) || holds(region, opening) || !isApart(region)) continue;
    end = region.end;
    for (const passage of passagesIn(features, region)) excluded.add(passage);
  }
  if (story.tag !== 'main') return excluded;
  for (const passage of passages)
    if (!holds(story, passage) && probabilityOf(passage) < VERY_LIKELY) excluded.add(passage);
  return excluded;
}
