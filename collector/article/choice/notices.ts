// Lines and boxes in which the site speaks, and not the author.
import { passagesIn } from '../features';
import { cuesIn } from '../features/cues';
import { wordsOf } from '../features/text';
import type { Passage, Region, PageFeatures } from '../features/types';
import { AGREE, COOKIES } from './wall-words';

const LARGEST_NOTICE = 200;
const LONGEST_LABEL = 60;
/** The most blocks of each. */
const [LONGEST_FORM, LONGEST_CONSENT, LONGEST_PROMOTION] = [3, 6, 16];
const LARGEST_ADVERT = 300;
const RIGHTS_RESERVED =
  /^(rights|rechten?|droits|derechos|direitos|diritti|prawa|права) (r[eéi]serv|voo?rbeh|zastrz|защищ)/;
const ADVERT_LABEL = /^([广廣広]告|광고|スポンサー\S*)$|^(story|article|content) continues (below|after)/i;
const QUESTION_AND_ANSWERS = /[?？] ?\S/;

/** One link with an arrow, or two that point apart. The guillemets around one link are quotation marks. */
function isPager({ block: { text, links }, linkShare }: Passage): boolean {
  if (linkShare < 0.9 || text.length > links * LONGEST_LABEL) return false;
  return Number(/^[«‹←]/.test(text)) + Number(/[»›→]$/.test(text)) === links && (links > 1 || !/«.*»/.test(text));
}

/** One or two legal words may be the article's subject. */
function isDisclaimer(text: string): boolean {
  return (
    text.length < 2 * LARGEST_NOTICE && new Set(wordsOf(text).filter((word) => cuesIn([word]).disclaimer)).size > 2
  );
}

/** "Advertisement", a copyright line, a disclaimer, "Add to cart", "Was this helpful?", a pager, or "Read also:" and a link. */
export function isNotice(passage: Passage): boolean {
  const { words, cues, block, linkShare } = passage;
  if (words.length === 1) return cues.advert > 0 && !block.level;
  if (block.text.length < LONGEST_LABEL && ADVERT_LABEL.test(block.text)) return !block.level;
  if (cues.disclaimer && block.kind === 'text' && isDisclaimer(block.text)) return true;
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

/** A box with links that opens with a label such as "Sponsored", or with "Read also" above linked headings. */
export function isPromotion(features: PageFeatures, region: Region): boolean {
  const label = features.passages[region.first];
  if (!label || !region.linked || region.blocks > LONGEST_PROMOTION || label.linked || label.words.length > 4)
    return false;
  if (label.advertLabels)
    return !label.headings && region.size < LARGEST_ADVERT && label.region.depth <= region.depth + 1;
  return (
    !!label.onwardLabels &&
    passagesIn(features, region).filter(({ headings, linkShare, block }) => headings && linkShare > 0.9 && !block.jumps)
      .length > 1
  );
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
