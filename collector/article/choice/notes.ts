import { flatParent } from '../../dom/flat-tree';
import type { LiveNodes } from '../outline/types';
import { passagesIn } from '../features';
import type { Passage, Region, PageFeatures } from '../features/types';

const MARKS = 'sup a[href*="#"], a[href*="#"] sup, a[role="doc-noteref"], a[href^="#fn"], a[href*="#footnote"]';
/** A mark that points at more than this points at a section. */
const MOST_BLOCKS = 6;

/** Adds the footnotes that kept passages point to, wherever in the page they stand. */
export function addNotes(features: PageFeatures, live: LiveNodes, body: Region, kept: Set<Passage>): void {
  const marks = live.boxes[body.index]?.querySelectorAll(MARKS);
  if (!marks?.length) return;
  const regionOf = new Map(live.boxes.map((element, index) => [element, features.regions[index]]));
  const named = Array.from(live.boxes[0]?.querySelectorAll('[id], a[name]') ?? []);
  const targets = new Map(
    named.map((element) => [element.getAttribute('id') ?? element.getAttribute('name'), element]),
  );

  function passagesAround(start: Element | null): Passage[] {
    let element = start;
    while (element && !regionOf.get(element)?.blocks) element = flatParent(element);
    const region = element && regionOf.get(element);
    return region && region.blocks <= MOST_BLOCKS ? passagesIn(features, region) : [];
  }

  for (const mark of marks) {
    const id = mark.closest('a')?.getAttribute('href')?.split('#')[1];
    if (!id || !passagesAround(mark).some((passage) => kept.has(passage))) continue;
    for (const note of passagesAround(targets.get(id) ?? null)) kept.add(note);
  }
}
