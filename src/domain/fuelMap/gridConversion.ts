import { getElement } from '../../utils/getElement';
import { mergeAxes, resampleTrimTable } from './interpolation';
import {
  getCell,
  mapCells,
  roundTrim,
  type OperatingPoint,
  type TableAxes,
  type TrimTable,
} from './trimTable';

export interface GridConversion {
  table: TrimTable;
  /** In trim points, between the source and `table`, within the source's axes. */
  largestDifference: OperatingPoint & { points: number };
  /** The number of cells of `table` that lie outside the source's axes. */
  uncoveredCellCount: number;
}

const isWithinAxis = (breakpoints: number[], value: number) =>
  value >= getElement(breakpoints, 0) && value <= getElement(breakpoints, breakpoints.length - 1);

function findLargestDifference(source: TrimTable, table: TrimTable) {
  const mergedAxes = mergeAxes(source, table);
  const cropAxis = (name: keyof TableAxes) =>
    mergedAxes[name].filter((value) => isWithinAxis(source[name], value));
  const axes = {
    rpmBreakpoints: cropAxis('rpmBreakpoints'),
    tpsBreakpoints: cropAxis('tpsBreakpoints'),
  };
  const sourceCells = resampleTrimTable(source, axes).cells;
  const convertedCells = resampleTrimTable(table, axes).cells;

  let largest = { points: -1, rpm: 0, tpsPct: 0 };
  axes.tpsBreakpoints.forEach((tpsPct, rowIndex) =>
    axes.rpmBreakpoints.forEach((rpm, columnIndex) => {
      const position = { rowIndex, columnIndex };
      const points = Math.abs(getCell(convertedCells, position) - getCell(sourceCells, position));
      if (points > largest.points) largest = { points, rpm, tpsPct };
    }),
  );
  return largest;
}

/**
 * Resamples `source` at the breakpoints of `axes`, then rounds. Outside the source's axes, an edge
 * that adds fuel continues and one that removes fuel becomes 0: the richer of the two guesses.
 */
export function convertToGrid(source: TrimTable, axes: TableAxes): GridConversion {
  const resampled = resampleTrimTable(source, axes);
  const coverage = axes.tpsBreakpoints.map((tpsPct) =>
    axes.rpmBreakpoints.map(
      (rpm) =>
        isWithinAxis(source.rpmBreakpoints, rpm) && isWithinAxis(source.tpsBreakpoints, tpsPct),
    ),
  );
  const cells = mapCells(resampled.cells, (trim, position) =>
    roundTrim(getCell(coverage, position) ? trim : Math.max(0, trim)),
  );
  const table = { ...resampled, cells };
  return {
    table,
    largestDifference: findLargestDifference(source, table),
    uncoveredCellCount: coverage.flat().filter((isCovered) => !isCovered).length,
  };
}
