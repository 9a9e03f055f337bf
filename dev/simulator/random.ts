import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  getUniform: (min?: number, max?: number) => number;
  getNormal: (standardDeviation: number) => number;
}

/** Spreads consecutive seeds over the generator's state space. */
const GOLDEN_RATIO_FRACTION = (Math.sqrt(5) - 1) / 2;

export function createRandom(seed: number): Random {
  const getFraction = randomLcg((seed * GOLDEN_RATIO_FRACTION) % 1);
  const getStandardNormal = randomNormal.source(getFraction)();
  return {
    getUniform: (min = 0, max = 1) => min + (max - min) * getFraction(),
    getNormal: (standardDeviation) => getStandardNormal() * standardDeviation,
  };
}
