import type { CellPosition, TableAxes } from '../../fuelMap/trimTable';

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
      const reach = stepCount - Math.abs(row - rowIndex);
      for (let column = columnIndex - reach; column <= columnIndex + reach; column++) {
        const isInside = row >= 0 && row < rowCount && column >= 0 && column < columnCount;
        if (isInside) indices.push(row * columnCount + column);
      }
    }
    return indices;
  }

  /** The seed cells, and every cell that they reach through steps for which `canExtend` holds. */
  function growRegions(
    isSeed: (index: number) => boolean,
    canExtend: (index: number, fromIndex: number) => boolean,
  ): Set<number> {
    const region = new Set([...Array(rowCount * columnCount).keys()].filter(isSeed));
    for (const fromIndex of region) {
      for (const index of listNearby(fromIndex)) if (canExtend(index, fromIndex)) region.add(index);
    }
    return region;
  }

  return { getPosition, listNearby, growRegions };
}
