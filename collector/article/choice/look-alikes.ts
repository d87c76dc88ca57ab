// A short part of a split story is marked up just as the long ones are.
import { commonRegion } from '../features';
import { ENDINGS } from '../features/text';
import type { Passage } from '../features/types';
import { isBoilerplate } from './gaps';

/** The share of some look-alikes that must be kept for the other sentences to follow. */
const MOST_ALIKE = 0.7;
/** How many passages may part one from the nearest that is kept. */
const REACH = 6;

function lookOf({ region: { tag, name, parent, path } }: Passage): string {
  const container = parent?.name.replace(/\d/g, '');
  return container ? `${container}>${tag} ${name}` : `${path.id}`;
}

/** Keeps sentences that look like kept ones but stand in a container of their own. */
export function addLookAlikes(passages: Passage[], kept: Set<Passage>): void {
  const chosen = new Set(kept);
  const judged = new Set(Array.from(chosen, ({ region }) => region.parent));
  const looks = new Map<string, { all: number; kept: number }>();
  const candidates = passages.flatMap((passage, at) => {
    const { region, linkShare, headings, size } = passage;
    if (linkShare > 0.5 || headings) return [];
    const key = lookOf(passage);
    const look = looks.get(key) ?? { all: 0, kept: 0 };
    looks.set(key, look);
    look.all += size;
    if (chosen.has(passage)) look.kept += size;
    return judged.has(region.parent) ? [] : { passage, at, look };
  });
  for (const { passage, at, look } of candidates) {
    if (passage.shape.ending < ENDINGS.question || look.kept <= MOST_ALIKE * look.all) continue;
    const near = passages.slice(Math.max(0, at - REACH), at + REACH + 1).find((other) => kept.has(other));
    if (near && !isBoilerplate(passage.region, commonRegion(passage.region, near.region))) kept.add(passage);
  }
}
