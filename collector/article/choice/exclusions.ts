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

/** The passages that are not the article, however much they look like it. */
export function excludedPassages(
  features: PageFeatures,
  headline: Passage | null,
  probabilityOf: ProbabilityOf,
): Set<Passage> {
  const { regions, passages } = features;
  const excluded = new Set(passages.filter(isNotice));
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
