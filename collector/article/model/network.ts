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

function dot(inputs: Float64Array, weights: Int8Array, start: number): number {
  let sum = 0;
  for (let index = 0; index < inputs.length; index++)
    sum += (inputs[index] as number) * (weights[start + index] as number);
  return sum;
}

export function unpackNetwork({ scales, biases, outputWeights, outputBias, ...packed }: PackedNetwork): Classifier {
  const weights = new Int8Array(bytesOfBase64(packed.weights).buffer);
  const inputs = new Float64Array(scales.length);
  return (values, row) => {
    for (let index = 0; index < inputs.length; index++)
      inputs[index] = (values[row * ROW_WIDTH + index] as number) * (scales[index] as number);
    let logOdds = outputBias;
    for (let unit = 0; unit < biases.length; unit++) {
      const activation = (biases[unit] as number) + dot(inputs, weights, unit * inputs.length);
      if (activation > 0) logOdds += activation * (outputWeights[unit] as number);
    }
    return logOdds;
  };
}
