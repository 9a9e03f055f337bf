import clamp from 'lodash/clamp';
import type { TableAxes } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';

/** The width of the TPS axis and the height of the RPM axis. */
export const AXIS_SIZE = MIN_TOUCH_SIZE;
export const CELL_MARGIN = 1;
export const CELL_RADIUS = 7;

const MIN_CELL_PITCH = MIN_TOUCH_SIZE + 2 * CELL_MARGIN;
const MAX_CELL_PITCH: Size = { width: 104, height: 64 };

/** The size of a cell with its margins. Cells grow to fill `gridSize`, and scroll if they cannot fit. */
export function computeCellPitch(gridSize: Size, axes: TableAxes): Size {
  const fitCells = (dimension: keyof Size, cellCount: number) =>
    clamp(
      Math.floor((gridSize[dimension] - AXIS_SIZE) / cellCount),
      MIN_CELL_PITCH,
      MAX_CELL_PITCH[dimension],
    );
  return {
    width: fitCells('width', axes.rpmBreakpoints.length),
    height: fitCells('height', axes.tpsBreakpoints.length),
  };
}
