import { getElement } from '../../../utils/getElement';
import type { TableAxes } from '../../fuelMap/trimTable';
import { forEachInBatches, type YieldControl } from '../batching';
import {
  addOuterProduct,
  computeCholeskyFactor,
  computeInverseDiagonal,
  createBandedMatrix,
  type SparseVector,
} from './bandedMatrix';
import { computePosterior, type NormalEquations } from './posterior';
import { addPriorPrecision, getBandwidth, type PriorScales } from './prior';

export interface Equation {
  /** The bilinear weights of the cells, by row-major index. */
  cellWeights: SparseVector;
  requiredChange: number;
  variance: number;
}

export interface ChangeEstimate {
  /** The posterior mean and standard deviation, in trim points. */
  change: number;
  deviation: number;
  /** From 1 amid the data to 0 far from it. */
  shrinkageFactor: number;
  /** The mean need of the riding that the cell's trim affects. It extrapolates no slope. */
  localChange: number;
}

const INITIAL_SCALES: PriorScales = { amplitude: 3, lengthRpm: 2400, lengthRootTps: 2.8 };
const SEARCH_RANGES = [
  { key: 'amplitude', min: 0.5, max: 16 },
  { key: 'lengthRpm', min: 800, max: 7000 },
  { key: 'lengthRootTps', min: 0.9, max: 8.5 },
] as const;
const SEARCH = { stepFactor: 1.7, passCount: 2 };
/** The likelihood fits the flat majority of a map, and its scales would flatten a resonance peak. */
const UNDERSMOOTHING = { amplitude: 1.5, lengthRpm: 0.9 };

/**
 * The shrinkage uses the deviation under this fixed prior. Uniform data selects a flat prior, whose
 * deviation is small even where the engine never ran.
 */
const SHRINKAGE_SCALES: PriorScales = { amplitude: 5, lengthRpm: 2000, lengthRootTps: 2.1 };
/** A change shrinks to zero at this deviation. */
const MAX_DEVIATION_POINTS = 4.2;

async function buildNormalEquations(
  equations: readonly Equation[],
  axes: TableAxes,
  yieldControl: YieldControl,
): Promise<NormalEquations> {
  const size = axes.rpmBreakpoints.length * axes.tpsBreakpoints.length;
  const matrix = createBandedMatrix(size, getBandwidth(axes));
  const rightHandSide = new Float64Array(size);
  const rowSums = new Float64Array(size);
  await forEachInBatches(equations, yieldControl, ({ cellWeights, requiredChange, variance }) => {
    addOuterProduct(matrix, cellWeights, 1 / variance);
    for (const { index, weight } of cellWeights) {
      rightHandSide[index] = (rightHandSide[index] ?? 0) + (weight * requiredChange) / variance;
      rowSums[index] = (rowSums[index] ?? 0) + weight / variance;
    }
  });
  return { axes, matrix, rightHandSide, rowSums };
}

/** Coordinate ascent on the marginal likelihood. */
async function findBestPosterior(equations: NormalEquations, yieldControl: YieldControl) {
  let best = computePosterior(equations, INITIAL_SCALES);

  async function searchScale({ key, min, max }: (typeof SEARCH_RANGES)[number], factor: number) {
    for (let value = best.scales[key] * factor; value >= min && value <= max; value *= factor) {
      await yieldControl();
      const candidate = computePosterior(equations, { ...best.scales, [key]: value });
      if (candidate.logLikelihood <= best.logLikelihood) return;
      best = candidate;
    }
  }

  for (let passIndex = 0; passIndex < SEARCH.passCount; passIndex++) {
    for (const range of SEARCH_RANGES) {
      const start = best;
      await searchScale(range, SEARCH.stepFactor);
      if (best === start) await searchScale(range, 1 / SEARCH.stepFactor);
    }
  }
  await yieldControl();
  const { amplitude, lengthRpm } = best.scales;
  return computePosterior(equations, {
    ...best.scales,
    amplitude: amplitude * UNDERSMOOTHING.amplitude,
    lengthRpm: lengthRpm * UNDERSMOOTHING.lengthRpm,
  });
}

async function computeShrinkageFactors(
  { axes, matrix, rowSums }: NormalEquations,
  yieldControl: YieldControl,
) {
  // The data is lumped onto the diagonal, so that riding between two distant cells supports both.
  const lumpedMatrix = createBandedMatrix(matrix.size, matrix.bandwidth);
  rowSums.forEach((rowSum, index) => addOuterProduct(lumpedMatrix, [{ index, weight: 1 }], rowSum));
  const { precision } = addPriorPrecision(lumpedMatrix, axes, SHRINKAGE_SCALES);
  const variances = await computeInverseDiagonal(computeCholeskyFactor(precision), yieldControl);
  return variances.map((variance) => Math.max(0, 1 - (variance / MAX_DEVIATION_POINTS ** 2) ** 2));
}

/** Gaussian-process regression of the change of every cell. The result is in row-major order. */
export async function fitTrimChanges(
  equations: readonly Equation[],
  axes: TableAxes,
  yieldControl: YieldControl,
): Promise<ChangeEstimate[]> {
  const normalEquations = await buildNormalEquations(equations, axes, yieldControl);
  const posterior = await findBestPosterior(normalEquations, yieldControl);
  const estimates = await posterior.listEstimates(yieldControl);
  const shrinkageFactors = await computeShrinkageFactors(normalEquations, yieldControl);
  const { rightHandSide, rowSums } = normalEquations;
  return estimates.map((estimate, index) => ({
    ...estimate,
    shrinkageFactor: getElement(shrinkageFactors, index),
    localChange:
      getElement(rightHandSide, index) /
      (getElement(rowSums, index) + SHRINKAGE_SCALES.amplitude ** -2),
  }));
}
