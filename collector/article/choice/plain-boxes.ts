// What a site adds to a story has something to follow, fill in or press. A box with only words in it is the author's.
import { holds, passagesIn } from '../features';
import { NO_CUES } from '../features/cues';
import { hintSet } from '../features/hints';
import type { Passage, Region, PageFeatures } from '../features/types';
import { isBoilerplate } from './gaps';

const FILING = hintSet('meta');
const LARGEST_BOX = 8;
const TOLD_BY_TAG = /^(details|aside|table|ol|ul|dl|li)$/;

function isOnlyWriting(features: PageFeatures, box: Region, holder: Region): boolean {
  if (box.fields || box.sponsored || box.linked > box.size / 2 || /pull-?quote/.test(box.name)) return false;
  return passagesIn(features, box).every((passage) => {
    const { block, region, linkShare, hints } = passage;
    const isActive = linkShare > 0.9 || (block.control && !block.level);
    return !isActive && !isBoilerplate(region, holder) && !(hints & ~holder.hints & FILING) && passage.cues === NO_CUES;
  });
}

/** Whether a box stands between kept passages or, if it is a folded section or an aside of the article, beside one. */
function isAttached({ tag, name, first, end }: Region, holder: Region, before?: Passage, after?: Passage): boolean {
  const [follows, leads] = [before, after].map((passage) => !!passage && holds(holder, passage));
  if (before && after && (follows || leads)) return true;
  const mayEnd = tag === 'details' || (tag === 'aside' && (holder.tag === 'article' || /\bnote\b/.test(name)));
  return mayEnd && ((!!follows && before?.index === first - 1) || (!!leads && after?.index === end));
}

/** Keeps warnings, folded sections and the rest of a list, however short. In an `<article>`, any box amid the text. */
export function addPlainBoxes(features: PageFeatures, kept: Set<Passage>, excluded: Set<Passage>): void {
  const { passages, regions } = features;
  const isKept = (passage: Passage): boolean => kept.has(passage);
  for (const box of regions) {
    const { wider, tag, blocks, first, end } = box;
    if (!wider || blocks > LARGEST_BOX || !(wider.tag === 'article' || TOLD_BY_TAG.test(tag))) continue;
    if (passagesIn(features, box).every(isKept)) continue;
    const before = passages.slice(Math.max(0, first - LARGEST_BOX), first).findLast(isKept);
    const after = passages.slice(end, end + LARGEST_BOX).find(isKept);
    if (!isAttached(box, wider, before, after) || !isOnlyWriting(features, box, wider)) continue;
    for (const passage of passagesIn(features, box)) if (!excluded.has(passage)) kept.add(passage);
  }
}
