/** A symmetric matrix that is zero further than `bandwidth` from its diagonal. */
export interface BandedMatrix {
  size: number;
  bandwidth: number;
  /** The lower half. Element (row, column) is at `getRowOffset(matrix, row) + column`. */
  elements: Float64Array;
}

export function createBandedMatrix(size: number, bandwidth: number): BandedMatrix {
  return { size, bandwidth, elements: new Float64Array(size * (bandwidth + 1)) };
}

const getRowOffset = ({ bandwidth }: BandedMatrix, row: number) => (row + 1) * bandwidth;

/** Adds `scale × v × vᵀ` for the sparse vector `v`. */
export function addOuterProduct(
  matrix: BandedMatrix,
  vector: { cellIndex: number; weight: number }[],
  scale: number,
): void {
  for (const row of vector) {
    const rowOffset = getRowOffset(matrix, row.cellIndex);
    for (const column of vector) {
      if (column.cellIndex > row.cellIndex) continue;
      const index = rowOffset + column.cellIndex;
      matrix.elements[index] = (matrix.elements[index] ?? 0) + scale * row.weight * column.weight;
    }
  }
}

/** Returns `base + scale × addend`. Both have the same size and bandwidth. */
export function addScaled(base: BandedMatrix, addend: BandedMatrix, scale: number): BandedMatrix {
  const elements = base.elements.map(
    (value, index) => value + scale * (addend.elements[index] ?? 0),
  );
  return { ...base, elements };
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

const getMatrixElement = (matrix: BandedMatrix, row: number, column: number) =>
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
