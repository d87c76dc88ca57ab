import { hintSet } from '../survey/hints';
import { isGate, LONGEST_GATE, sizeOf, type Chosen } from './gates';

const FURNITURE = hintSet('footer', 'navigation', 'consent');
/** Sizes of kept text: the least for any article, and the most that any gate has. */
const [LEAST_TEXT, SURELY_CONTENT] = [25, 2500];
/** Links with this many pictures are a grid of wares or stories, and no bare menu. */
const LEAST_CARDS = 6;

/** Whether what was chosen is main content, and not a menu or a gate. */
export function isMainContent(chosen: Chosen): boolean {
  const { kept, body } = chosen;
  const size = sizeOf(kept);
  if (size > SURELY_CONTENT) return true;
  const isLong = size > LONGEST_GATE;
  const running = kept.filter(({ headings, block, hints }) => {
    return !headings && block.control < block.characters && (isLong || !(hints & FURNITURE));
  });
  const isGrid = kept.length >= LEAST_CARDS && body.pictures >= LEAST_CARDS;
  if (!isGrid && running.reduce((sum, passage) => sum + passage.size - passage.linked, 0) < LEAST_TEXT) return false;
  return !isGate(chosen);
}
