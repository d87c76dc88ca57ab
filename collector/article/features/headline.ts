import { hintSet, OUTSIDE_ARTICLE } from './hints';
import { overlap, wordsOf } from './text';
import { isStated, LONGEST_HEADLINE, siteNameTest, statedTitles, type StatedTitle } from './titles';
import type { Passage, PageFeatures } from './types';

const TITLE_NAME = /title|headline|heading|titel|subject|p-name/i;
const SITE_NAME = /logo|brand|(site|blog)[-_]?(title|name|header)/i;
const BANNER = hintSet('header');
const IN_STORY = hintSet('article', 'main');
const LEAST_SCORE = 2.5;

/** The title may have two parts that are both headings. The one in the page's banner is then the name of the site. */
function headingUnderBanner({ passages }: PageFeatures, banner: Passage, titles: StatedTitle[]): Passage | undefined {
  if (!(banner.hints & BANNER) || banner.hints & IN_STORY || !isStated(banner.block.text, titles)) return undefined;
  const end = passages.findIndex(
    ({ index, prose, hints }) => index > banner.index && prose > 80 && !(hints & OUTSIDE_ARTICLE),
  );
  return passages.slice(Math.max(banner.index + 1, end - 5), Math.max(end, 0)).find(({ block, hints, words }) => {
    const isAnother = overlap(words, new Set(banner.words)) < 0.5;
    return (
      block.level > 0 && block.level < 4 && !(hints & OUTSIDE_ARTICLE) && isAnother && isStated(block.text, titles)
    );
  });
}

/** Some documents head each of their sections with an `<h1>`. */
function headsFirstSection({ passages }: PageFeatures, { index, region }: Passage): boolean {
  return passages.slice(index + 1).some((other) => other.block.level === 1 && other.region.parent === region.parent);
}

/** The passage that shows the page's title: a heading, as a rule, that agrees with the stated title and leads the prose. */
export function findHeadline(features: PageFeatures): Passage | null {
  const { head, page, passages } = features;
  const titles = statedTitles(head);
  const isSiteName = siteNameTest(head);
  let best: Passage | null = null;
  let bestScore = LEAST_SCORE;
  let bestAgreement = 0;
  let proseBefore = 0;
  for (const passage of passages) {
    const { block, region, hints, linkShare } = passage;
    const lateness = proseBefore / (page.prose + 1);
    proseBefore += passage.prose;
    if (block.text.length > LONGEST_HEADLINE || (block.kind !== 'heading' && block.kind !== 'text')) continue;
    const name = `${region.name} ${region.parent?.name} ${block.innerName}`;
    const isNamed = TITLE_NAME.test(name);
    const opensTitle = !block.linked && block.text.length * 2 > head.title.length && head.title.startsWith(block.text);
    if (!block.level && !isNamed && block.bold < block.characters && !opensTitle) continue;
    const words = wordsOf(block.text);
    let agreement = 0;
    for (const title of titles) {
      const shared = overlap(words, title.words) * words.length;
      const likeness = Math.min(1, (2 * shared) / (words.length + title.words.size || 1));
      agreement = Math.max(agreement, likeness * title.weight);
    }
    let score = 5 * agreement * agreement + ([-1.5, 4, 1, 0.5][block.level] ?? 0) - 2 * lateness;
    if (isNamed) score += 0.5;
    if (hints & IN_STORY) score += 0.5;
    if (hints & OUTSIDE_ARTICLE) score -= 1.5;
    if (linkShare > 0.9) score -= 0.7;
    if (block.homeLinks || SITE_NAME.test(name) || (score > bestScore && isSiteName(block.text))) score -= 6;
    if (score > bestScore && words.length) [best, bestScore, bestAgreement] = [passage, score, agreement];
  }
  if (!best || (!bestAgreement && head.title && headsFirstSection(features, best))) return null;
  return headingUnderBanner(features, best, titles) ?? best;
}
