// What the page's CSS, rather than its tags, says about blocks, spaces and lines.
import { names } from '../../dom/attributes';
import { flatParent, isElement } from '../../dom/flat-tree';
import { displayOf } from '../../dom/visibility';
import type { Gap } from './flow';

const PHRASE_TAGS = new Set(
  names('span a b strong i em u s del ins code kbd small font time label abbr mark img svg button'),
);
const BOX_TAGS = new Set(['span', 'a', 'time', 'label']);
/** Blocks that a page may set in a row, and that still hold separate words. */
const ITEM_TAGS = new Set(['li', 'p', 'dt', 'dd']);
/** Thai, Khmer, Chinese, Japanese and their neighbours. */
const UNSPACED_SCRIPT = /^[\u0e00-\u109f\u1780-\u17ff\u2e80-\u9fff]/;
const NARROWEST_SPACE_PX = 3;
const LONGEST_DROP_CAP = 3;

export function isInline(element: Element): boolean {
  return /^(inline|contents|ruby|math)/.test(displayOf(element));
}

/** Flex items and floats count as blocks in CSS, though they share a line. */
function gapAroundPhraseBlock(element: Element): Gap {
  const parent = flatParent(element);
  if (parent && displayOf(parent).endsWith('flex')) {
    return getComputedStyle(parent).flexDirection.startsWith('row') ? 'word' : 'block';
  }
  const length = element.firstElementChild?.firstElementChild ? Infinity : (element.textContent ?? '').trim().length;
  const isDropCap = length > 0 && length <= LONGEST_DROP_CAP && getComputedStyle(element).cssFloat !== 'none';
  return isDropCap ? 'none' : 'block';
}

export function gapAround(element: Element): Gap {
  const display = displayOf(element);
  const tag = element.localName;
  if (display === 'inline') return ITEM_TAGS.has(tag) ? 'word' : 'none';
  const isPhrase = PHRASE_TAGS.has(tag);
  if (display === 'block' || !isInline(element)) return isPhrase ? gapAroundPhraseBlock(element) : 'block';
  return display.startsWith('inline-') && (!isPhrase || tag === 'button') ? 'word' : 'none';
}

/** Whether an element stands apart from the one that it touches in the source, as the tags in a row of tags do. */
export function hasSpaceBefore(element: Element): boolean {
  const previous = element.previousSibling;
  if (!previous || !isElement(previous) || !BOX_TAGS.has(element.localName) || !BOX_TAGS.has(previous.localName)) {
    return false;
  }
  const [first, second] = [previous.getAttribute('href'), element.getAttribute('href')];
  if (first && second && first !== second) return !UNSPACED_SCRIPT.test(element.textContent ?? '');
  const [before, after] = [getComputedStyle(previous), getComputedStyle(element)];
  const sides = [before.marginRight, before.paddingRight, after.marginLeft, after.paddingLeft];
  return sides.some((side) => parseFloat(side) >= NARROWEST_SPACE_PX);
}

export function keepsLineBreaks(element: Element): boolean {
  return /^(pre|break-spaces)/.test(getComputedStyle(element).whiteSpace);
}
