// A short post of a thread, or a short part of a split story, is marked up just as the long ones are.
import { commonRegion } from '../features';
import { ENDINGS } from '../features/text';
import type { Passage, Region } from '../features/types';
import { isBoilerplate } from './gaps';

/** The share of some look-alikes that must be kept for the other sentences to follow, and for all the rest. */
const [MOST_ALIKE, NEARLY_ALL] = [0.7, 0.9];
/** How many passages may part one from the nearest that is kept. */
const REACH = 6;

function lookOf({ region: { tag, name, parent, path } }: Passage): string {
  const container = parent?.name.replace(/\d/g, '');
  return container ? `${container}>${tag} ${name}` : `${path.id}`;
}

/** Keeps sentences that look like kept ones but stand in a container of their own, and all posts like the first. */
export function addLookAlikes(passages: Passage[], kept: Set<Passage>, firstPost: Passage | null): void {
  const chosen = new Set(kept);
  const judged = new Set(Array.from(chosen, ({ region }) => region.parent));
  const looks = new Map<string, { all: number; kept: number; containers: Set<Region | null> }>();
  const candidates = passages.flatMap((passage, at) => {
    const { region, linkShare, headings, size } = passage;
    if (linkShare > 0.5 || headings) return [];
    if (region.path === firstPost?.region.path) kept.add(passage);
    const key = lookOf(passage);
    const look = looks.get(key) ?? { all: 0, kept: 0, containers: new Set() };
    looks.set(key, look);
    look.all += size;
    if (chosen.has(passage)) {
      look.kept += size;
      look.containers.add(region.parent);
    }
    return judged.has(region.parent) ? [] : { passage, at, look };
  });
  for (const { passage, at, look } of candidates) {
    // "+1" is no sentence, so it takes a named look that is kept all down the page.
    const isPost = passage.region.name && look.containers.size > 1 && look.kept > NEARLY_ALL * look.all;
    if (!isPost && (passage.shape.ending < ENDINGS.question || look.kept <= MOST_ALIKE * look.all)) continue;
    const near = passages.slice(Math.max(0, at - REACH), at + REACH + 1).find((other) => kept.has(other));
    if (near && !isBoilerplate(passage.region, commonRegion(passage.region, near.region))) kept.add(passage);
  }
}
