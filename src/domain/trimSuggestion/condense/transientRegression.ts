import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { UNDER_LOAD_TPS_PCT } from '../../engine/engineConstants';
import type { Reading } from '../filter/sampleFilter';
import { TRANSIENT_TIME_CONSTANTS_MS } from '../filter/throttleTransients';
import {
  addOuterProduct,
  computeCholeskyFactor,
  computeDotProduct,
  createBandedMatrix,
  solveFactorized,
} from '../fit/bandedMatrix';
import type { BinAccumulator } from './binAccumulator';

/** The prior deviation of each coefficient, in AFR per percentage point. */
const COEFFICIENT_DEVIATIONS = [0.08, 0.08, 0.02];
/** More than this is a fault of the map, also if it shows only while the throttle moves. */
const MAX_EFFECT = { afr: 1, afrPerPctPerSecond: 0.05 };
/** A short ride is assumed to be about as noisy as a real engine. */
const NOISE_PRIOR = { afr: 0.65, weight: 20 };
const MIN_NOISE_AFR = 0.2;

function estimateVariance(scatter: number, bins: BinAccumulator[]): number {
  // Noise is correlated for about a second, so a bin's mean absorbs up to one second of it.
  const degreesOfFreedom = sumBy(bins, ({ weight }) => weight ** 2 / (weight + 1));
  const priorScatter = NOISE_PRIOR.weight * NOISE_PRIOR.afr ** 2;
  return (scatter + priorScatter) / (degreesOfFreedom + NOISE_PRIOR.weight);
}

/**
 * Regresses the AFR on the throttle transients. It uses only the variation within each bin, so an
 * error of the map, which varies between bins, is not mistaken for a transient.
 */
function createRegression() {
  const size = TRANSIENT_TIME_CONSTANTS_MS.length;
  const scatter = createBandedMatrix(size, size - 1);
  const covariances = new Float64Array(size);
  let afrScatter = 0;

  return {
    /** Welford's update. */
    add(reading: Reading, bin: BinAccumulator) {
      const scale = (reading.weight * bin.weight) / (reading.weight + bin.weight);
      const afrOffset = reading.afr - bin.afr;
      const offsets = reading.transients.map((transient, index) => {
        const weight = transient - (bin.transients[index] ?? 0);
        covariances[index] = (covariances[index] ?? 0) + scale * weight * afrOffset;
        return { index, weight };
      });
      addOuterProduct(scatter, offsets, scale);
      afrScatter += scale * afrOffset ** 2;
    },

    finish(bins: BinAccumulator[]) {
      const variance = estimateVariance(afrScatter, bins);
      COEFFICIENT_DEVIATIONS.forEach((deviation, index) => {
        addOuterProduct(scatter, [{ index, weight: 1 / deviation }], variance);
      });
      const coefficients = solveFactorized(computeCholeskyFactor(scatter), covariances);
      const rampEffect = computeDotProduct(coefficients, TRANSIENT_TIME_CONSTANTS_MS) / 1000;
      const scale = Math.min(1, MAX_EFFECT.afrPerPctPerSecond / Math.abs(rampEffect));
      return {
        coefficients: coefficients.map((coefficient) => coefficient * scale),
        residualScatter: afrScatter - computeDotProduct(coefficients, covariances),
      };
    },
  };
}

const isUnderLoad = ({ tpsPct }: { tpsPct: number }) => tpsPct >= UNDER_LOAD_TPS_PCT;

/** A movement matters far less at a wide opening, so readings under load have their own regression. */
export function createTransientRegression() {
  const loadRegression = createRegression();
  const cruiseRegression = createRegression();

  return {
    /** `bin` must not include `reading` yet. */
    add(reading: Reading, bin: BinAccumulator) {
      (isUnderLoad(bin) ? loadRegression : cruiseRegression).add(reading, bin);
    },

    /** Called once, with every bin that was passed to `add`. */
    finish(bins: BinAccumulator[]) {
      const [loadBins, cruiseBins] = partition(bins, isUnderLoad);
      const load = loadRegression.finish(loadBins);
      const cruise = cruiseRegression.finish(cruiseBins);
      const variance = estimateVariance(load.residualScatter + cruise.residualScatter, bins);
      return {
        noiseAfr: Math.max(MIN_NOISE_AFR, Math.sqrt(variance)),
        getTransientAfr: (bin: BinAccumulator) => {
          const { coefficients } = isUnderLoad(bin) ? load : cruise;
          const effectAfr = computeDotProduct(coefficients, bin.transients);
          return clamp(effectAfr, -MAX_EFFECT.afr, MAX_EFFECT.afr);
        },
      };
    },
  };
}
