import { ROW_WIDTH, type Rows } from './rows';

/**
 * Boosted trees, all complete and of one depth. A tree is a feature and a threshold for each fork, level by level,
 * and then its leaves, one byte each.
 */
export interface PackedTrees {
  depth: number;
  /** What one step of a leaf adds to the log-odds. A leaf of `LEAF_ZERO` adds nothing. */
  leafStep: number;
  /** In Base64. */
  trees: string;
}

export const LEAF_ZERO = 128;

/** Gives the probability that a row is main content. */
export type BoostedTrees = (rows: Rows, row: number) => number;

/** Log-odds so far from even that later trees would not change the verdict. Most of a page soon gets there. */
const SETTLED = 4.6;

export function unpackTrees({ depth, leafStep, trees }: PackedTrees): BoostedTrees {
  const text = atob(trees);
  // Copying them once costs less than reading the string at every fork.
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  const forks = 2 ** depth - 1;
  const settled = Math.ceil(SETTLED / leafStep);
  return ({ values }, row) => 1 / (1 + Math.exp(-leafStep * sumLeaves(bytes, forks, settled, values, row * ROW_WIDTH)));
}

function sumLeaves(
  bytes: Uint8Array,
  forks: number,
  settled: number,
  values: Uint8ClampedArray,
  start: number,
): number {
  let sum = 0;
  for (let tree = 0; tree < bytes.length && sum > -settled && sum < settled; tree += 3 * forks + 1) {
    let node = 0;
    while (node < forks) {
      const fork = tree + 2 * node;
      node = 2 * node + ((values[start + (bytes[fork] as number)] as number) > (bytes[fork + 1] as number) ? 2 : 1);
    }
    sum += (bytes[tree + forks + node] as number) - LEAF_ZERO;
  }
  return sum;
}
