import type { YieldControl } from '../batching';

/** A symmetric matrix that is zero further than `bandwidth` from its diagonal. */
export interface BandedMatrix {
  size: number;
  bandwidth: number;
  /** The lower half. Element (row, column) is at `getRowOffset(matrix, row) + column`. */
  elements: Float64Array;
}

export type SparseVector = { index: number; weight: number }[];

export function createBandedMatrix(size: number, bandwidth: number): BandedMatrix {
  return { size, bandwidth, elements: new Float64Array(size * (bandwidth + 1)) };
}

export const getRowOffset = ({ bandwidth }: BandedMatrix, row: number) => (row + 1) * bandwidth;

/** Adds `scale × v × vᵀ` for the sparse vector `v`. */
export function addOuterProduct(matrix: BandedMatrix, vector: SparseVector, scale: number): void {
  for (const row of vector) {
    const rowOffset = getRowOffset(matrix, row.index);
    for (const column of vector) {
      if (column.index > row.index) continue;
      const index = rowOffset + column.index;
      matrix.elements[index] = (matrix.elements[index] ?? 0) + scale * row.weight * column.weight;
    }
  }
}

/** The Cholesky factor of a positive definite matrix, in O(size × bandwidth²). */
export function computeCholeskyFactor(matrix: BandedMatrix): BandedMatrix {
  const elements = matrix.elements.slice();
  for (let row = 0; row < matrix.size; row++) {
    const rowOffset = getRowOffset(matrix, row);
    const firstColumn = Math.max(0, row - matrix.bandwidth);
    for (let column = firstColumn; column <= row; column++) {
      const columnOffset = getRowOffset(matrix, column);
      let sum = elements[rowOffset + column] ?? 0;
      for (let inner = firstColumn; inner < column; inner++) {
        sum -= (elements[rowOffset + inner] ?? 0) * (elements[columnOffset + inner] ?? 0);
      }
      elements[rowOffset + column] =
        column === row ? Math.sqrt(sum) : sum / (elements[columnOffset + column] ?? 0);
    }
  }
  return { ...matrix, elements };
}

/** `column` must be from `row - bandwidth` to `row`. */
export const getMatrixElement = (matrix: BandedMatrix, row: number, column: number) =>
  matrix.elements[getRowOffset(matrix, row) + column] ?? 0;

/** The logarithm of the determinant of the matrix whose Cholesky factor is `factor`. */
export function getLogDeterminant(factor: BandedMatrix): number {
  let sum = 0;
  for (let row = 0; row < factor.size; row++) sum += Math.log(getMatrixElement(factor, row, row));
  return 2 * sum;
}

/** Solves `L × Lᵀ × x = rightHandSide`, where L is `factor`. */
export function solveFactorized(factor: BandedMatrix, rightHandSide: Float64Array): Float64Array {
  const solution = rightHandSide.slice();
  for (let row = 0; row < factor.size; row++) {
    let sum = solution[row] ?? 0;
    for (let column = Math.max(0, row - factor.bandwidth); column < row; column++) {
      sum -= getMatrixElement(factor, row, column) * (solution[column] ?? 0);
    }
    solution[row] = sum / getMatrixElement(factor, row, row);
  }
  for (let row = factor.size - 1; row >= 0; row--) {
    const value = (solution[row] ?? 0) / getMatrixElement(factor, row, row);
    solution[row] = value;
    for (let column = Math.max(0, row - factor.bandwidth); column < row; column++) {
      solution[column] = (solution[column] ?? 0) - getMatrixElement(factor, row, column) * value;
    }
  }
  return solution;
}

/** The diagonal of the inverse of `L × Lᵀ`, by Takahashi's recurrence in O(size × bandwidth²). */
export async function computeInverseDiagonal(
  factor: BandedMatrix,
  yieldControl: YieldControl,
): Promise<number[]> {
  const { size, bandwidth } = factor;
  // Only the elements within the band are computed.
  const inverse = new Float64Array(size * size);
  const multipliers = new Float64Array(size);
  for (let row = size - 1; row >= 0; row--) {
    const pivot = getMatrixElement(factor, row, row);
    const lastIndex = Math.min(size - 1, row + bandwidth);
    for (let inner = row + 1; inner <= lastIndex; inner++) {
      multipliers[inner] = getMatrixElement(factor, inner, row) / pivot;
    }
    for (let column = lastIndex; column >= row; column--) {
      const columnOffset = column * size;
      let sum = column === row ? 1 / pivot ** 2 : 0;
      for (let inner = row + 1; inner <= lastIndex; inner++) {
        sum -= (multipliers[inner] ?? 0) * (inverse[columnOffset + inner] ?? 0);
      }
      inverse[columnOffset + row] = inverse[row * size + column] = sum;
    }
    if (row % bandwidth === 0) await yieldControl();
  }
  return Array.from({ length: size }, (_element, index) => inverse[index * (size + 1)] ?? 0);
}

export function computeDotProduct(first: Float64Array, second: ArrayLike<number>): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}
