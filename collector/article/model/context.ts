// What the second stage learns from the first one's view of the rest of the page.
import { distanceFrom } from '../features';
import type { Passage, Region, PageFeatures } from '../features/types';
import { uncertaintyOf } from './uncertainty';
import { amount, offset, ROW_WIDTH, share, type Rows } from './rows';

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
export function addContext(rows: Rows, features: PageFeatures, probabilities: Float32Array): Rows {
  const { page, regions, passages, peerCount } = features;
  const probabilityAt = (index: number): number => probabilities[index] ?? 0;
  // Sums before each passage: of size, and of the size expected to be content.
  const sizes = new Float64Array(passages.length + 1);
  const masses = new Float64Array(passages.length + 1);
  const pathMasses = new Float64Array(peerCount);
  const uncertainty = uncertaintyOf(passages, probabilities);
  let best = 0;
  for (const { index, size, region } of passages) {
    const probability = probabilityAt(index);
    sizes[index + 1] = (sizes[index] ?? 0) + size;
    masses[index + 1] = (masses[index] ?? 0) + size * probability;
    pathMasses[region.path.id] = (pathMasses[region.path.id] ?? 0) + size * probability;
    best = Math.max(best, probability);
  }
  const between = (sums: Float64Array, first: number, end: number): number => (sums[end] ?? 0) - (sums[first] ?? 0);
  const meanOver = (first: number, end: number): number =>
    share(between(masses, first, end), between(sizes, first, end));
  const total = between(masses, 0, passages.length);
  const innermostWith = (part: number): Region =>
    regions.findLast(({ first, end }) => end - first > 1 && between(masses, first, end) >= part * total) ?? page;
  const bodies = [innermostWith(0.6), innermostWith(0.9)];
  const backwards = [...passages].reverse();
  const fading = [150, 1000].flatMap((reach) =>
    [passages, backwards].map((order) => fadingMeans(order, probabilities, reach)),
  );
  const ends = sectionEnds(passages);

  let width = rows.width;
  let heading = 0;
  for (const passage of passages) {
    const { index, size, region } = passage;
    const probability = probabilityAt(index);
    if (passage.headings) heading = index;
    if (!isUncertain(probability)) continue;
    const mass = size * probability;
    const row = [
      share(probability, 0.4),
      share(probability, best),
      share(probabilityAt(index - 1)),
      share(probabilityAt(index + 1)),
      share(probabilityAt(index - 2)),
      share(probabilityAt(index + 2)),
      share(probabilityAt(heading)),
      meanOver(heading, ends[index] ?? 0),
      meanOver(index + 1, ends[index] ?? 0),
      share(between(masses, 0, index), total),
      share(between(masses, index + 1, passages.length), total),
      amount(between(masses, 0, index)),
      amount(between(masses, index + 1, passages.length)),
      share(mass, total),
      amount(total),
      share(uncertainty),
      region.path.blocks > 1 ? 1 + share((pathMasses[region.path.id] ?? 0) - mass, region.path.size - size) : 0,
      share(pathMasses[region.path.id] ?? 0, total),
    ];
    for (const means of fading) row.push(share(means[index] ?? 0));
    for (const body of bodies) {
      row.push(offset(distanceFrom(body, passage)), meanOver(body.first, body.end));
      row.push(offset(region.depth - body.depth));
    }
    let holder = region.blocks > 1 ? region : (region.wider ?? page);
    for (let level = 0; level < 4; level++, holder = holder.wider ?? page) {
      const held = between(masses, holder.first, holder.end);
      row.push(share(held - mass, holder.size - size), share(held, total));
    }
    rows.values.set(row, index * ROW_WIDTH + rows.width);
    width = rows.width + row.length;
  }
  return { width, values: rows.values };
}
