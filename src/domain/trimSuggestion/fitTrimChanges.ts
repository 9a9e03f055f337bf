import type { TableAxes } from '../fuelMap/trimTable';
import {
  addOuterProduct,
  addScaled,
  computeCholeskyFactor,
  getLogDeterminant,
  solveFactorized,
  type BandedMatrix,
} from './bandedMatrix';
import { forEachInBatches, type YieldControl } from './batching';
import type { CellWeight } from './observations';
import { createGridMatrix, createPenaltyBuilder, type Smoothness } from './penalties';
import { FIT } from './thresholds';

/** States that the weighted sum of the changes to some cells should be `requiredChange`. */
export interface Equation {
  cellWeights: CellWeight[];
  requiredChange: number;
  seconds: number;
}

interface Estimate {
  changes: Float64Array;
  /** The standard deviation, in trim points, of an equation of one second. */
  noiseTrim: number;
}

interface NormalEquations {
  matrix: BandedMatrix;
  rightHandSide: Float64Array;
}

/** Converts the median absolute residual of a normal distribution to its standard deviation. */
const MEDIAN_TO_STANDARD_DEVIATION = 1.4826;

function getAbsoluteResidual({ cellWeights, requiredChange }: Equation, changes: Float64Array) {
  let residual = requiredChange;
  for (const { cellIndex, weight } of cellWeights) residual -= weight * (changes[cellIndex] ?? 0);
  return Math.abs(residual);
}

async function estimateNoise(
  equations: Equation[],
  changes: Float64Array,
  yieldControl: YieldControl,
) {
  const residuals = new Float64Array(equations.length);
  let index = 0;
  await forEachInBatches(equations, yieldControl, (equation) => {
    residuals[index++] = getAbsoluteResidual(equation, changes);
  });
  const medianResidual = residuals.sort()[equations.length >> 1] ?? 0;
  return Math.max(FIT.minNoiseTrim, medianResidual * MEDIAN_TO_STANDARD_DEVIATION);
}

/** Equations that are outliers under `estimate` get less weight. */
async function buildNormalEquations(
  equations: Equation[],
  axes: TableAxes,
  estimate: Estimate,
  yieldControl: YieldControl,
): Promise<NormalEquations> {
  const matrix = createGridMatrix(axes);
  const rightHandSide = new Float64Array(matrix.size);
  const outlierResidual = FIT.outlierThreshold * estimate.noiseTrim;

  await forEachInBatches(equations, yieldControl, (equation) => {
    const robustWeight = Math.min(
      1,
      outlierResidual / getAbsoluteResidual(equation, estimate.changes),
    );
    const scale = equation.seconds * robustWeight;
    addOuterProduct(matrix, equation.cellWeights, scale);
    for (const { cellIndex, weight } of equation.cellWeights) {
      rightHandSide[cellIndex] =
        (rightHandSide[cellIndex] ?? 0) + scale * weight * equation.requiredChange;
    }
  });
  return { matrix, rightHandSide };
}

/** The log marginal likelihood of the data under `penalty`, up to a constant. */
function computeLogLikelihood(
  { matrix, rightHandSide }: NormalEquations,
  penalty: BandedMatrix,
  noiseTrim: number,
) {
  const factor = computeCholeskyFactor(addScaled(matrix, penalty, 1));
  const explainedSquares = solveFactorized(factor, rightHandSide).reduce(
    (sum, change, cellIndex) => sum + change * (rightHandSide[cellIndex] ?? 0),
    0,
  );
  const complexity = getLogDeterminant(factor) - getLogDeterminant(computeCholeskyFactor(penalty));
  return (explainedSquares / noiseTrim ** 2 - complexity) / 2;
}

/** Maximizes `getLogLikelihood` along each axis in turn. */
async function selectSmoothness(
  getLogLikelihood: (smoothness: Smoothness) => number,
  yieldControl: YieldControl,
) {
  let best = { smoothness: FIT.initialSmoothness, logLikelihood: -Infinity };
  for (const axis of ['rpm', 'tps']) {
    for (const weight of FIT.smoothnessWeights) {
      const smoothness = { ...best.smoothness, [axis]: weight };
      const logLikelihood = getLogLikelihood(smoothness);
      if (logLikelihood > best.logLikelihood) best = { smoothness, logLikelihood };
      await yieldControl();
    }
  }
  return best.smoothness;
}

/** Fits the change of every cell (row-major) by penalized, iteratively reweighted least squares. */
export async function fitTrimChanges(
  equations: Equation[],
  axes: TableAxes,
  yieldControl: YieldControl,
): Promise<Float64Array> {
  const buildPenalty = createPenaltyBuilder(axes);
  let penalty = buildPenalty(FIT.initialSmoothness);
  let estimate: Estimate = { changes: new Float64Array(penalty.size), noiseTrim: Infinity };

  for (let iteration = 0; iteration <= FIT.reweightingCount; iteration++) {
    const system = await buildNormalEquations(equations, axes, estimate, yieldControl);
    // By the last iteration but one, outliers no longer look like detail.
    if (iteration === FIT.reweightingCount - 1) {
      const getLogLikelihood = (smoothness: Smoothness) =>
        computeLogLikelihood(system, buildPenalty(smoothness), estimate.noiseTrim);
      penalty = buildPenalty(await selectSmoothness(getLogLikelihood, yieldControl));
    }
    const changes = solveFactorized(
      computeCholeskyFactor(addScaled(system.matrix, penalty, 1)),
      system.rightHandSide,
    );
    estimate = { changes, noiseTrim: await estimateNoise(equations, changes, yieldControl) };
  }
  return estimate.changes;
}
