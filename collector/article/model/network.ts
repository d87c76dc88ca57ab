import { bytesOfBase64 } from './bytes';
import { ROW_WIDTH, type Classifier } from './feature-table';

/** A neural network with one hidden layer of rectified units. */
export interface PackedNetwork {
  /** What each feature is multiplied by. */
  scales: number[];
  /** For each unit, a signed byte for each feature. In Base64. */
  weights: string;
  biases: number[];
  outputWeights: number[];
  outputBias: number;
}

/** The sum over the first `count` inputs, each of which belongs to the feature in `features`. */
function dot(inputs: Float64Array, features: Uint8Array, count: number, weights: Int8Array, start: number): number {
  let sum = 0;
  for (let index = 0; index < count; index++)
    sum += (inputs[index] as number) * (weights[start + (features[index] as number)] as number);
  return sum;
}

export function unpackNetwork({ scales, biases, outputWeights, outputBias, ...packed }: PackedNetwork): Classifier {
  const weights = new Int8Array(bytesOfBase64(packed.weights).buffer);
  const width = scales.length;
  const inputs = new Float64Array(width);
  const features = new Uint8Array(width);
  return (values, row) => {
    let count = 0;
    for (let feature = 0, at = row * ROW_WIDTH; feature < width; feature++) {
      const value = values[at++];
      // Many features are 0, and add nothing to any unit.
      if (!value) continue;
      features[count] = feature;
      inputs[count++] = value * (scales[feature] as number);
    }
    let logOdds = outputBias;
    for (let unit = 0; unit < biases.length; unit++) {
      const activation = (biases[unit] as number) + dot(inputs, features, count, weights, unit * width);
      if (activation > 0) logOdds += activation * (outputWeights[unit] as number);
    }
    return logOdds;
  };
}
