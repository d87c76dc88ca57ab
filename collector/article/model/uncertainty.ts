import type { Passage } from '../features/types';

/** The share of the expected article that is expected to be wrong: 0 when every verdict is sure. */
export function uncertaintyOf(passages: Passage[], probabilities: Float32Array): number {
  let expected = 1;
  let wrong = 0;
  for (const { index, size } of passages) {
    const probability = probabilities[index] ?? 0;
    expected += size * probability;
    wrong += size * probability * (1 - probability);
  }
  return wrong / expected;
}
