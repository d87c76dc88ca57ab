import { hintSet } from '../survey/hints';
import type { Region } from '../survey/types';
import { isGate, LONGEST_GATE, sizeOf, type Chosen } from './gates';

const FURNITURE = hintSet('footer', 'navigation', 'consent');
/** Sizes of kept text: the least for any article, and the most that any gate has. */
const [LEAST_TEXT, SURELY_CONTENT] = [25, 2500];
/** Links with this many pictures are a grid of wares or stories, and no bare menu. */
const LEAST_CARDS = 6;

/** Under a bare menu the footer has all the prose, and so passes for a wrapper of the page. */
function isInFooter({ tag, parent }: Region): boolean {
  return tag === 'footer' || (!!parent && isInFooter(parent));
}

/** Whether what was chosen is main content, and not a menu or a gate. */
export function isMainContent(chosen: Chosen): boolean {
  const { kept, body } = chosen;
  const size = sizeOf(kept);
  if (size > SURELY_CONTENT) return true;
  const isLong = size > LONGEST_GATE;
  const running = kept.filter(({ headings, block, hints, region }) => {
    return !headings && block.control < block.characters && (isLong || !(hints & FURNITURE || isInFooter(region)));
  });
  const isGrid = kept.length >= LEAST_CARDS && body.pictures >= LEAST_CARDS;
  if (!isGrid && running.reduce((sum, passage) => sum + passage.size - passage.linked, 0) < LEAST_TEXT) return false;
  return !isGate(chosen);
}
