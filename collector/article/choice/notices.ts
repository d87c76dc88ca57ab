// Lines and boxes in which the site speaks, and not the author.
import { passagesIn } from '../features';
import { countCues, cuesIn } from '../features/cues';
import { wordsOf } from '../features/text';
import type { Passage, Region, PageFeatures } from '../features/types';
import type { Block } from '../outline/types';
import { AGREE, COOKIES } from './wall-words';

const LARGEST_NOTICE = 200;
const LONGEST_LABEL = 60;
const LONGEST_BOX_LABEL = 35;
/** The most blocks of each. */
const [LONGEST_FORM, LONGEST_CONSENT, LONGEST_PROMOTION] = [3, 6, 16];
const LARGEST_ADVERT = 300;
const MOST_OFFERS = 4;
const RIGHTS_RESERVED =
  /^(rights|rechten?|droits|derechos|direitos|diritti|prawa|права) (r[eéi]serv|voo?rbeh|zastrz|защищ)/;
const ADVERT_LABEL = /^([广廣広]告|광고|スポンサー\S*)$|^(story|article|content) continues (below|after)/i;
const QUESTION_AND_ANSWERS = /[?？] ?\S/;

/** One link with an arrow, or two that point apart. The guillemets around one link are quotation marks. */
function isPager({ block: { text, links }, linkShare }: Passage): boolean {
  if (linkShare < 0.9 || text.length > links * LONGEST_LABEL) return false;
  return Number(/^[«‹←]/.test(text)) + Number(/[»›→]$/.test(text)) === links && (links > 1 || !/«.*»/.test(text));
}

/** One or two legal words may be the article's subject, unless they are in small print or one is a label. */
function isDisclaimer({ text, italic, characters }: Block): boolean {
  const hasLabel = countCues(wordsOf(/^\S+ ?:/.exec(text)?.[0] ?? ''), 'disclaimer') > 0;
  return (
    text.length < 2 * LARGEST_NOTICE &&
    countCues(wordsOf(text), 'disclaimer') > (italic === characters || hasLabel ? 1 : 2)
  );
}

/** "Advertisement", a copyright line, a disclaimer, "Add to cart", "Was this helpful?", a pager, or "Read also:" and a link. */
export function isNotice(passage: Passage): boolean {
  const { words, cues, block, linkShare } = passage;
  if (words.length === 1) return cues.advert > 0 && !block.level;
  if (block.text.length < LONGEST_LABEL && ADVERT_LABEL.test(block.text)) return !block.level;
  if (cues.disclaimer && block.kind === 'text' && isDisclaimer(block)) return true;
  const isLegal = words[0] === '©' || (words.length < 12 && RIGHTS_RESERVED.test(words.slice(-2).join(' ')));
  if (isLegal) return block.kind === 'text' && !block.pictures && block.text.length < LARGEST_NOTICE;
  if (block.control === block.characters) return words.length < 5 && cues.price > 0;
  if (block.kind === 'text' && block.control && block.text.length < LONGEST_LABEL)
    return QUESTION_AND_ANSWERS.test(block.text);
  if (linkShare < 0.5 || block.lines > 1) return false;
  if (block.kind === 'text' && isPager(passage)) return true;
  const label = /^([^:]{3,28}):/.exec(block.text)?.[1];
  return !!label && words[0] !== 'see' && cuesIn(wordsOf(label)).onward > 0;
}

/** A small form, such as a newsletter's. Products and exercises have fields too, but come in rows or with a price. */
export function isLoneForm(features: PageFeatures, region: Region): boolean {
  const { blocks, fields, size, alike } = region;
  if (!fields || alike.fields > 2 * fields || blocks > LONGEST_FORM || size >= LARGEST_NOTICE) return false;
  return passagesIn(features, region).every(({ block, prices }) => (block.kind === 'text' || block.level) && !prices);
}

/** A shop's offer, a small box with a label such as "Sponsored", or teasers under a label such as "Read also". */
export function isPromotion(features: PageFeatures, region: Region): boolean {
  const { linked, blocks, size, depth, sponsored, teaserHeadings } = region;
  const label = features.passages[region.first];
  if (!label || !linked || blocks > LONGEST_PROMOTION) return false;
  const isLabel = !label.linked && label.size < LONGEST_BOX_LABEL;
  if (isLabel && label.onwardLabels && teaserHeadings) return true;
  if (size >= LARGEST_ADVERT) return false;
  if (isLabel && label.advertLabels) return (!label.headings || sponsored > 0) && label.region.depth <= depth + 2;
  // A shop or a buying guide has many such boxes, which are then its content.
  if (sponsored > 1 && features.page.prices < MOST_OFFERS * region.prices) return true;
  const last = features.passages[region.end - 1] as Passage;
  return sponsored > 0 && last.advertLabels > 0 && last.region.wider === region;
}

/** The small boxes that speak of cookies and have a button to agree. */
export function consentBoxes(features: PageFeatures): Set<Region> {
  const boxes = new Set<Region>();
  for (const { block, region } of features.passages) {
    if (!block.control || !AGREE.test(block.text)) continue;
    for (let box: Region | null = region; box && box.blocks <= LONGEST_CONSENT; box = box.wider) {
      if (passagesIn(features, box).some((passage) => COOKIES.test(passage.block.text))) boxes.add(box);
    }
  }
  return boxes;
}
