import { commonRegion } from '../features';
import { hintSet } from '../features/hints';
import type { Passage } from '../features/types';
import { isBoilerplate, WITH_WEAK_EVIDENCE, WITH_STRONG_EVIDENCE, type ProbabilityOf } from './gaps';

/** The size of an edit link or the like, which may stand between a heading and its section. */
const LARGEST_CONTROL = 20;
const LARGEST_TEASER = 8;
const BUTTON = hintSet('button');

/** A button, or a lone link to a place in this page, such as a heading's permalink. */
function isControl({ hints, block, linkShare }: Passage): boolean {
  return !!(hints & BUTTON) || (linkShare === 1 && block.links === 1 && block.jumps === 1);
}

/** Whether a heading opens a small box of links, of which nothing is kept. */
function headsLinks({ region: { wider: box }, index, linked }: Passage, after: Passage, nextKept: Passage): boolean {
  if (box?.first !== index || linked || isControl(after)) return false;
  return box.linked > LARGEST_CONTROL && box.blocks < LARGEST_TEASER && nextKept.index >= box.end;
}

/** A heading comes with what follows it, and goes if nothing after it is kept. */
export function settleHeadings(
  passages: Passage[],
  probabilityOf: ProbabilityOf,
  kept: Set<Passage>,
  start: number,
): void {
  let next: Passage | undefined;
  let skipped = 0;
  for (let at = passages.length - 1; at >= 0; at--) {
    const passage = passages[at] as Passage;
    const { block, region, index, cues, size } = passage;
    if (block.level && (!next || headsLinks(passage, passages[at + 1] as Passage, next))) kept.delete(passage);
    else if (
      block.level &&
      next &&
      skipped < LARGEST_CONTROL &&
      index > start &&
      (next.block.level || 7) > block.level
    ) {
      const holder = commonRegion(region, next.region);
      const isLabel = !block.linked || block.jumps > 0;
      const { wider } = region;
      const wrapper =
        wider && (wider.size < size + LARGEST_CONTROL || (wider.blocks === 2 && wider.end === next.index))
          ? wider
          : region;
      const isInFlow =
        isLabel && !passage.advertLabels && wrapper.wider === holder && kept.has(passages[at - 1] as Passage);
      const isPlausible = !isBoilerplate(region, holder) && !cues.onward;
      if (isInFlow || (isPlausible && probabilityOf(passage) > (isLabel ? WITH_STRONG_EVIDENCE : WITH_WEAK_EVIDENCE)))
        kept.add(passage);
    }
    if (kept.has(passage)) [next, skipped] = [passage, 0];
    else if (block.level) skipped += LARGEST_CONTROL;
    else if (!isControl(passage)) skipped += size;
  }
}
