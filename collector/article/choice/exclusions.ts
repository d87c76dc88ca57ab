// On a short page the model has little to compare, and any prose looks like content. Plain markup then decides.
import { commonRegion, holds, isSmallPage } from '../survey';
import { hasCue } from '../survey/cues';
import { hintSet } from '../survey/hints';
import { wordsOf } from '../survey/text';
import { isForum, openingPost } from '../survey/threads';
import type { Passage, Region, Survey } from '../survey/types';
import { LIKELY } from './gaps';

const COVER = hintSet('overlay', 'consent');
const ADVERT = hintSet('advert');
const COMMENTS = hintSet('comment');
const SIDEBAR = hintSet('sidebar');
const NOTE = hintSet('note');
const LEAST_PROSE = 15;
const LARGEST_ADVERT = 200;
const RIGHTS_RESERVED =
  /^(rights|rechten?|droits|derechos|direitos|diritti|prawa|права) (r[eéi]serv|voo?rbeh|zastrz|защищ)/;
const ABOUT_THE_SITE =
  /^(about( (this|me|us)\b|$)|à propos|über (uns|mich|diese)|sobre |acerca de|chi siamo|over (ons|mij))/i;

/** "Advertisement", a copyright line, "Add to cart", or "Read also:" and a link. */
function isNotice({ words, block, linkShare }: Passage): boolean {
  if (words.length === 1) return hasCue(words, 'advert') && !block.level;
  const isLegal = words[0] === '©' || (words.length < 12 && RIGHTS_RESERVED.test(words.slice(-2).join(' ')));
  if (isLegal) return block.kind === 'text' && !block.pictures && block.text.length < LARGEST_ADVERT;
  if (block.control === block.characters) return words.length < 5 && hasCue(words, 'price');
  if (linkShare < 0.5 || block.lines > 1) return false;
  const label = /^([^:]{3,28}):/.exec(block.text)?.[1];
  return !!label && words[0] !== 'see' && hasCue(wordsOf(label), 'onward');
}

function opensComments(region: Region, passages: Passage[]): boolean {
  const opening = passages[region.first];
  if (!opening?.headings || opening.words.length > 5 || !hasCue(opening.words, 'comment')) return false;
  // A section of a manual may be about comments. Real ones are counted, or come as a row of look-alikes.
  if (/^\d+ |\(\d+\)$/.test(opening.block.text)) return true;
  const entry = passages[region.end - 1]?.region.wider;
  return !!entry && entry.depth > region.depth && entry.alike.members > 1 && !entry.headings;
}

/** Tells which regions are overlays, adverts, comments or sidebars of a story that is known by its beginning. */
function apartTest(survey: Survey, headline: Passage, opening: Passage): (region: Region) => boolean {
  const { passages } = survey;
  const story = commonRegion(headline.region, opening.region);
  const isThread = isForum(survey) || !!openingPost(survey, headline);
  const isSelfContained = !isThread && story.tag === 'article' && story.alike.members === 1 && isSmallPage(survey);
  return (region) => {
    const {
      reading: { hints },
      tag,
      name,
      first,
      end,
    } = region;
    if (holds(region, headline) || holds(region, opening)) return false;
    const isOutside = end <= story.first || first >= story.end;
    if (
      hints & COVER &&
      (/dialog|modal|consent/i.test(tag + name) || (/cookie/i.test(name) && (isOutside || !story.parent)))
    )
      return true;
    if (hints & ADVERT && region.size < LARGEST_ADVERT && !/promo|affiliate/i.test(name)) return true;
    const mayBeComments = !isThread && first > opening.index && region.blocks > 1;
    if (mayBeComments && (hints & COMMENTS || opensComments(region, passages))) return true;
    if (!isOutside || hints & NOTE) return false;
    const top = passages[first];
    if (top?.headings && region.blocks > 1 && isSmallPage(survey) && ABOUT_THE_SITE.test(top.block.text)) return true;
    return isSelfContained || tag === 'aside' || /(^|\s)(sidebar|complementary)(\s|$)/.test(name);
  };
}

/** The passages that are not the article, however much they look like it. */
export function excludedPassages(survey: Survey, headline: Passage | null, chances: Float32Array): Set<Passage> {
  const { regions, passages } = survey;
  const excluded = new Set(passages.filter(isNotice));
  if (!headline) return excluded;
  const opening = passages.find(({ index, hints, prose }) => {
    const isApart = hints & ~headline.hints & (COVER | ADVERT | COMMENTS | SIDEBAR);
    return index > headline.index && prose > LEAST_PROSE && (chances[index] ?? 0) > LIKELY && !isApart;
  });
  if (!opening) return excluded;
  const isApart = apartTest(survey, headline, opening);
  let end = 0;
  for (const region of regions) {
    if (region.end <= end || !isApart(region)) continue;
    end = region.end;
    for (const passage of passages.slice(region.first, end)) excluded.add(passage);
  }
  return excluded;
}
