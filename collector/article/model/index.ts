import type { Lexicon } from '../features/lexicon';
import type { PageFeatures, Passage } from '../features/types';
import { unpackTrees, type PackedTrees } from './boosted-trees';
import { addContext, isUncertain } from './context';
import type { Classifier, FeatureTable } from './feature-table';
import { describePassages, isMenuItem } from './features';
import { unpackNetwork, type PackedNetwork } from './network';

/** The first stage's part in the final log-odds. The two stages err differently, so their mean beats either. */
const NETWORK_SHARE = 0.35;

/** The form of trained-model.json. */
export interface PackedModel {
  /** The names of the features, between spaces. The model refers to a feature by its place here. */
  features: string;
  network: PackedNetwork;
  trees: PackedTrees;
  lexicon: Lexicon;
}

export interface Model {
  network: Classifier;
  trees: Classifier;
  lexicon: Lexicon;
}

export const sigmoid = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

export function unpackModel({ network, trees, lexicon }: PackedModel): Model {
  return { network: unpackNetwork(network), trees: unpackTrees(trees), lexicon };
}

export function firstProbabilities(
  { passages }: PageFeatures,
  { values }: FeatureTable,
  network: Classifier,
): Float32Array {
  return Float32Array.from(passages, (passage) => (isMenuItem(passage) ? 0 : sigmoid(network(values, passage.index))));
}

/** The probability that each passage is main content: by itself first, and then given the others' probabilities. */
export function predictContent(
  features: PageFeatures,
  headline: Passage | null,
  { network, trees, lexicon }: Model,
): Float32Array {
  const table = describePassages(features, headline, lexicon);
  const probabilities = firstProbabilities(features, table, network);
  addContext(table, features, probabilities);
  return probabilities.map((first, index) => {
    if (!isUncertain(first)) return first;
    return sigmoid(NETWORK_SHARE * Math.log(first / (1 - first)) + (1 - NETWORK_SHARE) * trees(table.values, index));
  });
}
