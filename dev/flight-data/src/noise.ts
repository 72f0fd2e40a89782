import { randomNormal } from 'd3-random';

/** Uniform values in [0, 1). */
export type RandomSource = () => number;

/**
 * First-order Gauss-Markov noise with standard deviation `sigma`.
 * Each call of the result advances it by one second.
 */
export function createCorrelatedNoise(
  random: RandomSource,
  sigma: number,
  timeConstantS: number,
): () => number {
  const getNormalValue = randomNormal.source(random)(0, sigma);
  const correlation = Math.exp(-1 / timeConstantS);
  let value = getNormalValue();
  return () => {
    value =
      correlation * value + Math.sqrt(1 - correlation ** 2) * getNormalValue();
    return value;
  };
}
