import clamp from 'lodash/clamp';
import type { CellPosition, TableAxes } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';

/** The least width of the TPS axis, and the height of the RPM axis. */
export const AXIS_SIZE = MIN_TOUCH_SIZE;
/** The TPS axis extends this far into the screen's padding, which gains a column on most phones. */
export const AXIS_OVERHANG = 12;
export const CELL_MARGIN = 1;
export const CELL_RADIUS = 7;

const MIN_CELL_PITCH = MIN_TOUCH_SIZE + 2 * CELL_MARGIN;
const MAX_CELL_PITCH: Size = { width: 104, height: 64 };

/** Stretches a whole number of cells over `length`, so that none is cut off. */
function fitCells(length: number, cellCount: number, maxPitch: number) {
  const visibleCount = clamp(Math.floor(length / MIN_CELL_PITCH), 1, cellCount);
  const pitch = clamp(Math.floor(length / visibleCount), MIN_CELL_PITCH, maxPitch);
  return { visibleCount, pitch, remainder: Math.floor(length % visibleCount) };
}

/** A pitch is the size of a cell with its margins. The counts are those of the cells in view. */
export function computeGridMetrics(gridSize: Size, { rpmBreakpoints, tpsBreakpoints }: TableAxes) {
  const columns = fitCells(
    gridSize.width + AXIS_OVERHANG - AXIS_SIZE,
    rpmBreakpoints.length,
    MAX_CELL_PITCH.width,
  );
  const rows = fitCells(gridSize.height - AXIS_SIZE, tpsBreakpoints.length, MAX_CELL_PITCH.height);
  return {
    cellPitch: { width: columns.pitch, height: rows.pitch },
    columnCount: columns.visibleCount,
    rowCount: rows.visibleCount,
    axisWidth: AXIS_SIZE + columns.remainder,
    fitsWholeTable:
      columns.visibleCount === rpmBreakpoints.length && rows.visibleCount === tpsBreakpoints.length,
  };
}

/** The height that a grid can give up and show as many rows. It is 0 if all rows are in view. */
export function computeSpareHeight(gridSize: Size, axes: TableAxes): number {
  const { rowCount } = computeGridMetrics(gridSize, axes);
  if (rowCount === axes.tpsBreakpoints.length) return 0;
  return Math.max(0, Math.floor(gridSize.height - AXIS_SIZE - rowCount * MIN_CELL_PITCH));
}

export type GridMetrics = ReturnType<typeof computeGridMetrics>;

/** The style that puts an overlay on a cell and its margins. */
export function getCellFrame({ rowIndex, columnIndex }: CellPosition, cellPitch: Size) {
  return {
    ...cellPitch,
    position: 'absolute',
    left: columnIndex * cellPitch.width,
    top: rowIndex * cellPitch.height,
    borderRadius: CELL_RADIUS + CELL_MARGIN,
  } as const;
}
