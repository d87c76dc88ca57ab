// What the second stage learns from the first one's view of the rest of the page.
import { distanceFrom } from '../features';
import type { Passage, Region, PageFeatures } from '../features/types';
import { uncertaintyOf } from './uncertainty';
import type { FeatureGroup, FeatureTable } from './feature-table';
import { amount, offset, share } from './scales';

/** Outside these, the first stage's word is final, as it is for most of a page's passages. */
const HOPELESS = 0.01;
const CERTAIN = 0.98;

export const isUncertain = (probability: number): boolean => probability >= HOPELESS && probability <= CERTAIN;

/** A running mean of the probabilities that come before each passage, fading over about `reach` characters. */
function fadingMeans(passages: Passage[], probabilities: Float32Array, reach: number): Float32Array {
  const means = new Float32Array(passages.length);
  let mean = 0;
  for (const { index, size } of passages) {
    means[index] = mean;
    mean += ((probabilities[index] ?? 0) - mean) * (1 - Math.exp(-(size + 20) / reach));
  }
  return means;
}

/** For each passage, the index of the next heading that ends its section. */
function sectionEnds(passages: Passage[]): Int32Array {
  const ends = new Int32Array(passages.length);
  const nextAtLevel = new Int32Array(7).fill(passages.length);
  for (let index = passages.length - 1; index >= 0; index--) {
    const level = passages[index]?.block.level ?? 0;
    ends[index] = nextAtLevel[level || 6] ?? 0;
    if (level) nextAtLevel.fill(index, level);
  }
  return ends;
}

/** Adds to each uncertain row how likely its neighbours, containers and look-alikes are to be content. */
export function addContext(table: FeatureTable, features: PageFeatures, probabilities: Float32Array): void {
  const { page, regions, passages, peerCount } = features;
  const probabilityAt = (index: number): number => probabilities[index] ?? 0;
  // Sums before each passage: of size, and of the size expected to be content.
  const sizes = new Float64Array(passages.length + 1);
  const masses = new Float64Array(passages.length + 1);
  const pathMasses = new Float64Array(peerCount);
  const uncertainty = uncertaintyOf(passages, probabilities);
  let best = 0;
  let linkedMass = 0;
  for (const { index, size, linked, region } of passages) {
    const probability = probabilityAt(index);
    sizes[index + 1] = (sizes[index] ?? 0) + size;
    masses[index + 1] = (masses[index] ?? 0) + size * probability;
    pathMasses[region.path.id] = (pathMasses[region.path.id] ?? 0) + size * probability;
    linkedMass += linked * probability;
    best = Math.max(best, probability);
  }
  const between = (sums: Float64Array, first: number, end: number): number => (sums[end] ?? 0) - (sums[first] ?? 0);
  const meanOver = (first: number, end: number): number =>
    share(between(masses, first, end), between(sizes, first, end));
  const total = between(masses, 0, passages.length);
  const innermostWith = (part: number): Region =>
    regions.findLast(({ first, end }) => end - first > 1 && between(masses, first, end) >= part * total) ?? page;
  const [mostOfText, allOfText] = [innermostWith(0.6), innermostWith(0.9)];
  const backwards = [...passages].reverse();
  const [justBefore, before] = [fadingMeans(passages, probabilities, 150), fadingMeans(passages, probabilities, 1000)];
  const [justAfter, after] = [fadingMeans(backwards, probabilities, 150), fadingMeans(backwards, probabilities, 1000)];
  const ends = sectionEnds(passages);
  const ofPage = {
    expectedSize: amount(total),
    uncertainty: share(uncertainty),
    linkedContent: share(linkedMass, total),
  };

  function bodyFeatures(body: Region, passage: Passage): FeatureGroup {
    return {
      distance: offset(distanceFrom(body, passage)),
      mean: meanOver(body.first, body.end),
      depth: offset(passage.region.depth - body.depth),
    };
  }
  function ancestorFeatures({ first, end, size }: Region, passage: Passage): FeatureGroup {
    const held = between(masses, first, end);
    return {
      meanOfOthers: share(held - passage.size * probabilityAt(passage.index), size - passage.size),
      contentShare: share(held, total),
    };
  }

  const setRow = table.addColumns();
  let heading = 0;
  for (const passage of passages) {
    const { index, size, region } = passage;
    const probability = probabilityAt(index);
    if (passage.headings) heading = index;
    if (!isUncertain(probability)) continue;
    const mass = size * probability;
    const pathMass = pathMasses[region.path.id] ?? 0;
    const parent = region.blocks > 1 ? region : (region.wider ?? page);
    const second = parent.wider ?? page;
    const third = second.wider ?? page;
    setRow(index, {
      probability: {
        own: share(probability, 0.4),
        ofBest: share(probability, best),
        previous: share(probabilityAt(index - 1)),
        next: share(probabilityAt(index + 1)),
        secondPrevious: share(probabilityAt(index - 2)),
        secondNext: share(probabilityAt(index + 2)),
        heading: share(probabilityAt(heading)),
        section: meanOver(heading, ends[index] ?? 0),
        restOfSection: meanOver(index + 1, ends[index] ?? 0),
        samePath: region.path.blocks > 1 ? 1 + share(pathMass - mass, region.path.size - size) : 0,
        justBefore: share(justBefore[index] ?? 0),
        justAfter: share(justAfter[index] ?? 0),
        before: share(before[index] ?? 0),
        after: share(after[index] ?? 0),
        bothSides: share(Math.min(justBefore[index] ?? 0, justAfter[index] ?? 0)),
      },
      content: {
        shareBefore: share(between(masses, 0, index), total),
        shareAfter: share(between(masses, index + 1, passages.length), total),
        before: amount(between(masses, 0, index)),
        after: amount(between(masses, index + 1, passages.length)),
        beforeInParent: amount(between(masses, parent.first, index)),
        afterInParent: amount(between(masses, index + 1, parent.end)),
        ownShare: share(mass, total),
        pathShare: share(pathMass, total),
      },
      expected: ofPage,
      mostOfText: bodyFeatures(mostOfText, passage),
      allOfText: bodyFeatures(allOfText, passage),
      ancestor1: ancestorFeatures(parent, passage),
      ancestor2: ancestorFeatures(second, passage),
      ancestor3: ancestorFeatures(third, passage),
    });
  }
}
