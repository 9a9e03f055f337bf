import { getElement } from '../../../utils/getElement';
import type { TableAxes } from '../../fuelMap/trimTable';
import {
  addOuterProduct,
  createBandedMatrix,
  getMatrixElement,
  getRowOffset,
  type BandedMatrix,
} from './bandedMatrix';

export interface PriorScales {
  /** The standard deviation of a cell's change, in trim points. */
  amplitude: number;
  lengthRpm: number;
  /** In square roots of the throttle, since airflow changes fastest at small openings. */
  lengthRootTps: number;
}

/** Each breakpoint is conditioned on this many predecessors, which makes the precision banded. */
const ORDER = 2;
/** Keeps the covariance of nearly equal breakpoints positive definite. */
const MAX_CORRELATION = 0.9995;
/** A closed throttle still passes air, so the square root is less steep at 0. */
const IDLE_AIR_PCT = 8;

export const getBandwidth = ({ rpmBreakpoints }: TableAxes) => ORDER * (rpmBreakpoints.length + 1);

/** The Matérn 5/2 correlation of two positions; 0 if one does not exist. */
function computeCorrelation(first: number | undefined, second: number | undefined): number {
  if (first === undefined || second === undefined) return 0;
  const distance = Math.sqrt(5) * Math.abs(first - second);
  return MAX_CORRELATION * (1 + distance + distance ** 2 / 3) * Math.exp(-distance);
}

/** Vecchia's approximation of the inverse correlation matrix, as its non-zero elements. */
function computeAxisPrecision(positions: number[]) {
  const matrix = createBandedMatrix(positions.length, ORDER);
  let logDeterminant = 0;
  positions.forEach((position, index) => {
    const near = computeCorrelation(position, positions[index - 1]);
    const far = computeCorrelation(position, positions[index - 2]);
    const mutual = computeCorrelation(positions[index - 1], positions[index - 2]);
    const nearCoefficient = (near - mutual * far) / (1 - mutual ** 2);
    const farCoefficient = (far - mutual * near) / (1 - mutual ** 2);
    const variance = 1 - nearCoefficient * near - farCoefficient * far;
    const innovation = [1, -nearCoefficient, -farCoefficient]
      .slice(0, index + 1)
      .map((weight, offset) => ({ index: index - offset, weight }));
    addOuterProduct(matrix, innovation, 1 / variance);
    logDeterminant -= Math.log(variance);
  });

  const elements = [...positions.keys()].flatMap((row) =>
    [...positions.keys()]
      .filter((column) => Math.abs(row - column) <= ORDER)
      .map((column) => {
        const value = getMatrixElement(matrix, Math.max(row, column), Math.min(row, column));
        return { row, column, value };
      }),
  );
  return { elements, logDeterminant };
}

/**
 * Returns the sum of `dataPrecision` and the prior's precision, which is the Kronecker product of
 * those of the two axes, and the log determinant of the latter.
 */
export function addPriorPrecision(
  dataPrecision: BandedMatrix,
  { rpmBreakpoints, tpsBreakpoints }: TableAxes,
  { amplitude, lengthRpm, lengthRootTps }: PriorScales,
) {
  const columnCount = rpmBreakpoints.length;
  const rpmAxis = computeAxisPrecision(rpmBreakpoints.map((rpm) => rpm / lengthRpm));
  const tpsAxis = computeAxisPrecision(
    tpsBreakpoints.map((pct) => Math.sqrt(pct + IDLE_AIR_PCT) / lengthRootTps),
  );

  const elements = dataPrecision.elements.slice();
  for (const tps of tpsAxis.elements) {
    const scale = tps.value / amplitude ** 2;
    for (const rpm of rpmAxis.elements) {
      const row = tps.row * columnCount + rpm.row;
      const column = tps.column * columnCount + rpm.column;
      if (column > row) continue;
      const index = getRowOffset(dataPrecision, row) + column;
      elements[index] = getElement(elements, index) + scale * rpm.value;
    }
  }
  return {
    precision: { ...dataPrecision, elements },
    priorLogDeterminant:
      tpsBreakpoints.length * rpmAxis.logDeterminant +
      columnCount * tpsAxis.logDeterminant -
      2 * dataPrecision.size * Math.log(amplitude),
  };
}
