import type { Lexicon } from '../features/lexicon';
import type { Passage, PageFeatures } from '../features/types';
import { addContext, isUncertain } from './context';
import { describePassages, isMenuItem } from './features';
import { unpackTrees, type BoostedTrees, type PackedTrees } from './boosted-trees';
import type { Rows } from './rows';

/** The form of trained-model.json. */
export interface PackedModel {
  lexicon: Lexicon;
  first: PackedTrees;
  second: PackedTrees;
}

export interface Model {
  lexicon: Lexicon;
  first: BoostedTrees;
  second: BoostedTrees;
}

export function unpackModel(packed: PackedModel): Model {
  return { lexicon: packed.lexicon, first: unpackTrees(packed.first), second: unpackTrees(packed.second) };
}

export function firstProbabilities({ passages }: PageFeatures, rows: Rows, predict: BoostedTrees): Float32Array {
  const probabilities = new Float32Array(passages.length);
  for (const passage of passages) if (!isMenuItem(passage)) probabilities[passage.index] = predict(rows, passage.index);
  return probabilities;
}

/** The probability that each passage is main content: judged alone first, and then in the light of the others. */
export function predictContent(
  features: PageFeatures,
  headline: Passage | null,
  { first, second }: Model,
): Float32Array {
  const rows = describePassages(features, headline);
  const probabilities = firstProbabilities(features, rows, first);
  addContext(rows, features, probabilities);
  return probabilities.map((probability, index) => (isUncertain(probability) ? second(rows, index) : probability));
}
