// On a short page the model has little to compare, and any prose looks like content. Plain markup then decides.
import { commonRegion, holds, passagesIn } from '../features';
import { hintSet } from '../features/hints';
import { isForum, openingPost } from '../features/threads';
import { isStated, statedTitles } from '../features/titles';
import type { Passage, Region, PageFeatures } from '../features/types';
import { isComments } from './comments';
import { LIKELY, type ProbabilityOf } from './gaps';
import { consentBoxes, isLoneForm, isNotice, LARGEST_ADVERT } from './notices';

const COVER = hintSet('overlay', 'consent');
const ADVERT = hintSet('advert');
const COMMENTS = hintSet('comment');
const SIDEBAR = hintSet('sidebar');
const RELATED = hintSet('related');
const NOTE = hintSet('note');
const STORY = hintSet('article', 'body');
const LEAST_PROSE = 15;
const ABOUT_THE_SITE =
  /^(about( (this|me|us)\b|$)|à propos|über (uns|mich|diese)|sobre |acerca de|chi siamo|over (ons|mij)|om oss|o nas|hakkımızda|о (нас|сайте)|من نحن|关于我)/i;

/** Tells which regions are overlays, adverts, forms, comments or sidebars of a story that is known by its beginning. */
function apartTest(features: PageFeatures, headline: Passage, opening: Passage): (region: Region) => boolean {
  const { passages } = features;
  const story = commonRegion(headline.region, opening.region);
  const isThread = isForum(features) || !!openingPost(features, headline);
  const isSelfContained =
    !isThread && /^(article|main)$/.test(story.tag) && story.alike.members === 1 && features.isSmall;
  // Some sites append their next story. On a page of several, the title names none of them.
  const mayBeFollowed =
    !isThread && story.tag === 'article' && isStated(headline.block.text, statedTitles(features.head));
  const asksConsent = consentBoxes(features);
  return (region) => {
    const { tag, name, first, end } = region;
    const { hints } = region.naming;
    if (holds(region, headline) || holds(region, opening)) return false;
    const isOutside = end <= story.first || first >= story.end;
    if (
      hints & COVER &&
      (/dialog|modal|consent/i.test(tag + name) || (/cookie/i.test(name) && (isOutside || !story.parent)))
    )
      return true;
    if (hints & ADVERT && region.size < LARGEST_ADVERT && !/promo|affiliate/i.test(name)) return true;
    if (features.isSmall && hints & RELATED && region.linked > region.size / 3) return true;
    if (asksConsent.has(region) || isLoneForm(features, region)) return true;
    if (!isThread && first > opening.index && isComments(features, region, isOutside)) return true;
    if (!isOutside || hints & NOTE) return false;
    const top = passages[first];
    if (mayBeFollowed && tag === 'article' && top?.block.level === 1) return true;
    if (top?.headings && region.blocks > 1 && features.isSmall && ABOUT_THE_SITE.test(top.block.text)) return true;
    return (
      (isSelfContained && !((hints | region.hints) & STORY)) ||
      tag === 'aside' ||
      /(^|\s)(sidebar|complementary)(\s|$)/.test(name)
    );
  };
}

/** The passages that are not the article, however much they look like it. */
export function excludedPassages(
  features: PageFeatures,
  headline: Passage | null,
  probabilityOf: ProbabilityOf,
): Set<Passage> {
  const { regions, passages } = features;
  const excluded = new Set(passages.filter(isNotice));
  if (!headline) return excluded;
  const opening = passages.find((passage) => {
    const { index, hints, prose } = passage;
    const isApart = hints & ~headline.hints & (COVER | ADVERT | COMMENTS | SIDEBAR);
    return index > headline.index && prose > LEAST_PROSE && probabilityOf(passage) > LIKELY && !isApart;
  });
  if (!opening) return excluded;
  const isApart = apartTest(features, headline, opening);
  let end = 0;
  for (const region of regions) {
    if (region.end <= end || !isApart(region)) continue;
    end = region.end;
    for (const passage of passagesIn(features, region)) excluded.add(passage);
  }
  return excluded;
}
