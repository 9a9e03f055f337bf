import sum from 'lodash/sum';
import { getElement } from '../../../utils/getElement';
import type { TableAxes } from '../../fuelMap/trimTable';
import type { YieldControl } from '../batching';
import {
  computeCholeskyFactor,
  computeDotProduct,
  computeInverseDiagonal,
  getLogDeterminant,
  solveFactorized,
  type BandedMatrix,
} from './bandedMatrix';
import { addPriorPrecision, type PriorScales } from './prior';

/** The prior deviation of the change that all cells share, in trim points. */
const OFFSET_DEVIATION = 6;

/** The weighted least-squares problem of the changes. Vectors have one element per cell. */
export interface NormalEquations {
  axes: TableAxes;
  matrix: BandedMatrix;
  rightHandSide: Float64Array;
  rowSums: Float64Array;
}

/** The common offset would make the matrix dense, so it is eliminated by its Schur complement. */
export function computePosterior(equations: NormalEquations, scales: PriorScales) {
  const { axes, matrix, rightHandSide, rowSums } = equations;
  const { precision, priorLogDeterminant } = addPriorPrecision(matrix, axes, scales);
  const factor = computeCholeskyFactor(precision);
  const localChanges = solveFactorized(factor, rightHandSide);
  /** The share of the offset that each cell inherits: 1 far from the data. */
  const offsetShares = solveFactorized(factor, rowSums).map((value) => 1 - value);

  const offsetPrecision = OFFSET_DEVIATION ** -2 + computeDotProduct(rowSums, offsetShares);
  const offset = (sum(rightHandSide) - computeDotProduct(rowSums, localChanges)) / offsetPrecision;
  const explainedSquares =
    computeDotProduct(rightHandSide, localChanges) + offsetPrecision * offset ** 2;
  const logDeterminant = getLogDeterminant(factor) + Math.log(offsetPrecision);

  return {
    scales,
    /** The log marginal likelihood, up to a constant. */
    logLikelihood: (explainedSquares + priorLogDeterminant - logDeterminant) / 2,
    async listEstimates(yieldControl: YieldControl) {
      const localVariances = await computeInverseDiagonal(factor, yieldControl);
      return localVariances.map((localVariance, index) => {
        const offsetShare = getElement(offsetShares, index);
        return {
          change: getElement(localChanges, index) + offsetShare * offset,
          deviation: Math.sqrt(localVariance + offsetShare ** 2 / offsetPrecision),
        };
      });
    },
  };
}
