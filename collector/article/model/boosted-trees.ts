import { bytesOfBase64 } from './bytes';
import { ROW_WIDTH, type Classifier } from './feature-table';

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

export function unpackTrees({ depth, leafStep, trees }: PackedTrees): Classifier {
  const bytes = bytesOfBase64(trees);
  const forks = 2 ** depth - 1;
  return (values, row) => leafStep * sumLeaves(bytes, forks, values, row * ROW_WIDTH);
}

function sumLeaves(bytes: Uint8Array, forks: number, values: Uint8ClampedArray, start: number): number {
  let sum = 0;
  for (let tree = 0; tree < bytes.length; tree += 3 * forks + 1) {
    let node = 0;
    while (node < forks) {
      const fork = tree + 2 * node;
      node = 2 * node + ((values[start + (bytes[fork] as number)] as number) > (bytes[fork + 1] as number) ? 2 : 1);
    }
    sum += (bytes[tree + forks + node] as number) - LEAF_ZERO;
  }
  return sum;
}
