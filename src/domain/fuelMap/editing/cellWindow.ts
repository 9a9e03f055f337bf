import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import type { CellPosition, CellRange, TableAxes } from '../trimTable';

export function containsCell(window: CellRange, { rowIndex, columnIndex }: CellPosition): boolean {
  return (
    rowIndex >= window.rowIndex &&
    rowIndex < window.rowIndex + window.rowCount &&
    columnIndex >= window.columnIndex &&
    columnIndex < window.columnIndex + window.columnCount
  );
}

/** Moves `window` to the nearest position at which it is inside the table. */
export function clampWindow(window: CellRange, axes: TableAxes): CellRange {
  return {
    ...window,
    rowIndex: clamp(window.rowIndex, 0, axes.tpsBreakpoints.length - window.rowCount),
    columnIndex: clamp(window.columnIndex, 0, axes.rpmBreakpoints.length - window.columnCount),
  };
}

/** The indices of `center` can be fractional. */
export function centerWindow(window: CellRange, axes: TableAxes, center: CellPosition): CellRange {
  const rowIndex = Math.floor(center.rowIndex + 1 - window.rowCount / 2);
  const columnIndex = Math.floor(center.columnIndex + 1 - window.columnCount / 2);
  return clampWindow({ ...window, rowIndex, columnIndex }, axes);
}

/**
 * Moves `window` so that it holds as many of `positions` as it can. It moves only on an axis on
 * which it must, and there centres them, so that a cell that keeps moving causes few jumps.
 */
export function moveWindowToCells(
  window: CellRange,
  axes: TableAxes,
  positions: CellPosition[],
): CellRange {
  const listContained = (candidate: CellRange) =>
    positions.filter((position) => containsCell(candidate, position));
  if (listContained(window).length === positions.length) return window;

  const candidates = range(axes.tpsBreakpoints.length - window.rowCount + 1).flatMap((rowIndex) =>
    range(axes.rpmBreakpoints.length - window.columnCount + 1).map((columnIndex) => ({
      ...window,
      rowIndex,
      columnIndex,
    })),
  );
  /** Below 1, so it only breaks ties between equal counts. */
  const getProximity = ({ rowIndex, columnIndex }: CellPosition) =>
    1 / (2 + Math.hypot(rowIndex - window.rowIndex, columnIndex - window.columnIndex));
  const bestWindow =
    maxBy(candidates, (candidate) => listContained(candidate).length + getProximity(candidate)) ??
    window;

  function getCenter(indexKey: keyof CellPosition, visibleCount: number) {
    if (bestWindow[indexKey] === window[indexKey]) return window[indexKey] + (visibleCount - 1) / 2;
    const indices = listContained(bestWindow).map((position) => position[indexKey]);
    return (Math.min(...indices) + Math.max(...indices)) / 2;
  }
  return centerWindow(window, axes, {
    rowIndex: getCenter('rowIndex', window.rowCount),
    columnIndex: getCenter('columnIndex', window.columnCount),
  });
}
