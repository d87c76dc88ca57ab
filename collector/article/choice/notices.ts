// Lines and boxes in which the site speaks, and not the author.
import { passagesIn } from '../features';
import { hasCue } from '../features/cues';
import { wordsOf } from '../features/text';
import type { Passage, Region, PageFeatures } from '../features/types';
import { AGREE, COOKIES } from './wall-words';
import { PRICE } from './products';

export const LARGEST_ADVERT = 200;
const LONGEST_LABEL = 60;
/** The most blocks of each. */
const [LONGEST_FORM, LONGEST_CONSENT] = [3, 6];
const RIGHTS_RESERVED =
  /^(rights|rechten?|droits|derechos|direitos|diritti|prawa|права) (r[eéi]serv|voo?rbeh|zastrz|защищ)/;
const ADVERT_LABEL = /^([广廣広]告|광고|スポンサー\S*)$|^(story|article|content) continues (below|after)/i;
const QUESTION_AND_ANSWERS = /[?？] ?\S/;

/** One link with an arrow, or two that point apart. The guillemets around one link are quotation marks. */
function isPager({ block: { text, links }, linkShare }: Passage): boolean {
  if (linkShare < 0.9 || text.length > links * LONGEST_LABEL) return false;
  return Number(/^[«‹←]/.test(text)) + Number(/[»›→]$/.test(text)) === links && (links > 1 || !/«.*»/.test(text));
}

/** "Advertisement", a copyright line, "Add to cart", "Was this helpful?", a pager, or "Read also:" and a link. */
export function isNotice(passage: Passage): boolean {
  const { words, block, linkShare } = passage;
  if (words.length === 1) return hasCue(words, 'advert') && !block.level;
  if (block.text.length < LONGEST_LABEL && ADVERT_LABEL.test(block.text)) return !block.level;
  const isLegal = words[0] === '©' || (words.length < 12 && RIGHTS_RESERVED.test(words.slice(-2).join(' ')));
  if (isLegal) return block.kind === 'text' && !block.pictures && block.text.length < LARGEST_ADVERT;
  if (block.control === block.characters) return words.length < 5 && hasCue(words, 'price');
  if (block.kind === 'text' && block.control && block.text.length < LONGEST_LABEL)
    return QUESTION_AND_ANSWERS.test(block.text);
  if (linkShare < 0.5 || block.lines > 1) return false;
  if (block.kind === 'text' && isPager(passage)) return true;
  const label = /^([^:]{3,28}):/.exec(block.text)?.[1];
  return !!label && words[0] !== 'see' && hasCue(wordsOf(label), 'onward');
}

/** A small form, such as a newsletter's. Products and exercises have fields too, but come in rows or with a price. */
export function isLoneForm(features: PageFeatures, region: Region): boolean {
  const { blocks, fields, size, alike } = region;
  if (!fields || alike.fields > 2 * fields || blocks > LONGEST_FORM || size >= LARGEST_ADVERT) return false;
  return passagesIn(features, region).every(
    ({ block }) => (block.kind === 'text' || block.level) && !PRICE.test(block.text),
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
