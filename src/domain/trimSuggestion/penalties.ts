import { getElement } from '../../utils/getElement';
import type { TableAxes } from '../fuelMap/trimTable';
import { addOuterProduct, addScaled, createBandedMatrix, type BandedMatrix } from './bandedMatrix';
import { FIT } from './thresholds';

/** The weight of the smoothness penalty along each axis. */
export interface Smoothness {
  rpm: number;
  tps: number;
}

/** A finite difference over consecutive breakpoints, and the weight of its square. */
interface Difference {
  firstIndex: number;
  coefficients: number[];
  scale: number;
}

/** Its bandwidth covers a second difference down a column. */
export function createGridMatrix({ rpmBreakpoints, tpsBreakpoints }: TableAxes): BandedMatrix {
  return createBandedMatrix(
    tpsBreakpoints.length * rpmBreakpoints.length,
    2 * rpmBreakpoints.length,
  );
}

/** The terms of the integrals of squared slope and squared curvature along one axis. */
function getDifferences(positions: number[]): Difference[] {
  const steps = positions
    .slice(1)
    .map((position, index) => position - getElement(positions, index));
  return steps.flatMap((step, firstIndex) => {
    const slope = { firstIndex, coefficients: [-1 / step, 1 / step], scale: step };
    const nextStep = steps[firstIndex + 1];
    if (nextStep === undefined) return [slope];
    const curvature = {
      firstIndex,
      coefficients: [1 / step, -1 / step - 1 / nextStep, 1 / nextStep],
      scale: (2 * FIT.curvatureToSlopeRatio) / (step + nextStep),
    };
    return [slope, curvature];
  });
}

function buildRoughness(
  axes: TableAxes,
  positions: number[],
  getCellIndex: (lineIndex: number, positionIndex: number) => number,
) {
  const roughness = createGridMatrix(axes);
  for (const { firstIndex, coefficients, scale } of getDifferences(positions)) {
    for (let lineIndex = 0; lineIndex < roughness.size / positions.length; lineIndex++) {
      const cellWeights = coefficients.map((weight, offset) => ({
        cellIndex: getCellIndex(lineIndex, firstIndex + offset),
        weight,
      }));
      addOuterProduct(roughness, cellWeights, scale);
    }
  }
  return roughness;
}

/** Returns a function that gives the sum of the ridge penalty and the smoothness penalties. */
export function createPenaltyBuilder(axes: TableAxes): (smoothness: Smoothness) => BandedMatrix {
  const columnCount = axes.rpmBreakpoints.length;
  const rpmRoughness = buildRoughness(
    axes,
    axes.rpmBreakpoints.map(FIT.getRpmPosition),
    (rowIndex, columnIndex) => rowIndex * columnCount + columnIndex,
  );
  const tpsRoughness = buildRoughness(
    axes,
    axes.tpsBreakpoints.map(FIT.getTpsPosition),
    (columnIndex, rowIndex) => rowIndex * columnCount + columnIndex,
  );
  const ridge = createGridMatrix(axes);
  for (let cellIndex = 0; cellIndex < ridge.size; cellIndex++) {
    addOuterProduct(ridge, [{ cellIndex, weight: 1 }], FIT.ridgeWeight);
  }

  return ({ rpm, tps }) => addScaled(addScaled(ridge, rpmRoughness, rpm), tpsRoughness, tps);
}
