import type { Passage } from '../survey/types';

/** The share of the expected article that is expected to be wrong: 0 when every verdict is sure. */
export function doubtOf(passages: Passage[], chances: Float32Array): number {
  let expected = 1;
  let wrong = 0;
  for (const { index, size } of passages) {
    const chance = chances[index] ?? 0;
    expected += size * chance;
    wrong += size * chance * (1 - chance);
  }
  return wrong / expected;
}
