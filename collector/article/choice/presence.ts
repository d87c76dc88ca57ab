import { SITE_FRAME } from '../features/hints';
import type { Region } from '../features/types';
import { LONGEST_WALL, sizeOf, SURELY_CONTENT, type Chosen } from './walls';

const LEAST_TEXT = 25;
/** Links with this many pictures are a grid of products or stories, and no bare menu. */
const LEAST_CARDS = 6;

/** Under a bare menu the footer has all the prose, and so passes for a wrapper of the page. */
function isInFooter({ tag, parent }: Region): boolean {
  return tag === 'footer' || (!!parent && isInFooter(parent));
}

/** Whether what was chosen has text of its own, as a bare menu or form has not. */
export function hasContent({ kept, body }: Chosen): boolean {
  const size = sizeOf(kept);
  if (size > SURELY_CONTENT) return true;
  const isLong = size > LONGEST_WALL;
  const running = kept.filter(({ headings, block, hints, region }) => {
    return !headings && block.control < block.characters && (isLong || !(hints & SITE_FRAME || isInFooter(region)));
  });
  const isGrid = kept.length >= LEAST_CARDS && body.pictures >= LEAST_CARDS;
  return isGrid || running.reduce((sum, passage) => sum + passage.size - passage.linked, 0) >= LEAST_TEXT;
}
