import type { CellPosition, TableAxes } from '../../fuelMap/trimTable';

/** The area of a cell reaches this far: readings are pooled in it, and a change tapers out in it. */
export const AREA_STEP_COUNT = 2;

export type CellGrid = ReturnType<typeof createCellGrid>;

/** The topology of a table whose cells are listed in row-major order. */
export function createCellGrid({ rpmBreakpoints, tpsBreakpoints }: TableAxes) {
  const columnCount = rpmBreakpoints.length;
  const rowCount = tpsBreakpoints.length;

  const getPosition = (index: number): CellPosition => ({
    rowIndex: Math.floor(index / columnCount),
    columnIndex: index % columnCount,
  });

  /** The cells within `stepCount` horizontal or vertical steps of `index`, including itself. */
  function listNearby(index: number, stepCount = 1): number[] {
    const { rowIndex, columnIndex } = getPosition(index);
    const indices = [];
    for (let row = rowIndex - stepCount; row <= rowIndex + stepCount; row++) {
      const columnRadius = stepCount - Math.abs(row - rowIndex);
      for (
        let column = columnIndex - columnRadius;
        column <= columnIndex + columnRadius;
        column++
      ) {
        const isInside = row >= 0 && row < rowCount && column >= 0 && column < columnCount;
        if (isInside) indices.push(row * columnCount + column);
      }
    }
    return indices;
  }

  return { getPosition, listNearby };
}
