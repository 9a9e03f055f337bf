import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { CELL_WEIGHT_LIMITS } from '../thresholds';
import type { Observation } from './observations';

/** This much riding in a cell supersedes what earlier rides found there. */
const RECENT_WEIGHT = 3;

/** Weighted means of observations, as the latest ride's map gives them. */
export interface CellReadings {
  weight: number;
  /** Without the effect of the moving throttle. */
  afr: number;
  rawAfr: number;
  targetAfr: number;
  /** Positive if `afr` is leaner than `targetAfr`. */
  errorPct: number;
  standardErrorPct: number;
  requiredChange: number;
  /** The fuel that has been added since the readings were taken. */
  addedFuelPct: number;
}

export const sumWeights = (observations: Observation[]) =>
  sumBy(observations, ({ bin }) => bin.weight);

/** Returns null if the weight of `observations` is under `minWeight`. */
export function summarizeReadings(
  observations: Observation[],
  minWeight = CELL_WEIGHT_LIMITS.minWeight,
): CellReadings | null {
  const sums = { weight: 0, afr: 0, rawAfr: 0, target: 0, change: 0, fuelRatio: 0, variance: 0 };
  for (const { bin, fuelRatio, targetAfr, requiredChange, noisePct } of observations) {
    sums.weight += bin.weight;
    sums.afr += (bin.weight * bin.steadyAfr) / fuelRatio;
    sums.rawAfr += (bin.weight * bin.afr) / fuelRatio;
    sums.target += bin.weight * targetAfr;
    sums.change += bin.weight * requiredChange;
    sums.fuelRatio += bin.weight * fuelRatio;
    sums.variance += bin.weight * noisePct ** 2;
  }
  const { weight } = sums;
  if (weight < minWeight) return null;
  // The transient correction may explain lean readings, but never turns them rich.
  const afrSum = Math.max(sums.afr, Math.min(sums.rawAfr, sums.target));
  return {
    weight,
    afr: afrSum / weight,
    rawAfr: sums.rawAfr / weight,
    targetAfr: sums.target / weight,
    errorPct: 100 * (afrSum / sums.target - 1),
    standardErrorPct: Math.sqrt(sums.variance) / weight,
    requiredChange: sums.change / weight,
    addedFuelPct: 100 * (sums.fuelRatio / weight - 1),
  };
}

/** Newest ride first. */
export const groupBySession = (observations: Observation[]): Observation[][] =>
  Object.values(groupBy(observations, ({ sessionIndex }) => sessionIndex)).reverse();

/** The observations of the fewest latest rides that together have `minWeight`. */
export function selectRecent(observations: Observation[], minWeight = RECENT_WEIGHT) {
  const recent: Observation[] = [];
  for (const sessionObservations of groupBySession(observations)) {
    recent.push(...sessionObservations);
    if (sumWeights(recent) >= minWeight) break;
  }
  return recent;
}
