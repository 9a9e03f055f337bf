import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { getElement } from '../../utils/getElement';
import type { TableAxes, TrimTable } from './trimTable';

export interface AxisInterval {
  lowerIndex: number;
  upperIndex: number;
  /** The weight of the breakpoint at `upperIndex`, from 0 to 1. */
  upperWeight: number;
}

/** Finds the two breakpoints around `value`. Outside the axis, both indices are the nearest end. */
export function findAxisInterval(breakpoints: number[], value: number): AxisInterval {
  const upperIndex = breakpoints.findIndex((breakpoint) => breakpoint > value);
  if (upperIndex <= 0) {
    const endIndex = upperIndex === 0 ? 0 : breakpoints.length - 1;
    return { lowerIndex: endIndex, upperIndex: endIndex, upperWeight: 0 };
  }
  const lower = getElement(breakpoints, upperIndex - 1);
  const upper = getElement(breakpoints, upperIndex);
  return { lowerIndex: upperIndex - 1, upperIndex, upperWeight: (value - lower) / (upper - lower) };
}

/** The index of the breakpoint nearest to `value`; the upper one at a tie. */
export function findNearestIndex(breakpoints: number[], value: number): number {
  return getNearestIndex(findAxisInterval(breakpoints, value));
}

export function getNearestIndex({ lowerIndex, upperIndex, upperWeight }: AxisInterval): number {
  return upperWeight < 0.5 ? lowerIndex : upperIndex;
}

/** Interpolates linearly in `values`, which has one element per breakpoint of the interval's axis. */
export function interpolateAxis(values: number[], interval: AxisInterval): number {
  const lower = getElement(values, interval.lowerIndex);
  return lower + (getElement(values, interval.upperIndex) - lower) * interval.upperWeight;
}

function interpolateCells(cells: number[][], rows: AxisInterval, columns: AxisInterval): number {
  const lower = interpolateAxis(getElement(cells, rows.lowerIndex), columns);
  const upper = interpolateAxis(getElement(cells, rows.upperIndex), columns);
  return lower + (upper - lower) * rows.upperWeight;
}

/** The trim that the controller applies at an operating point: bilinear between breakpoints. */
export function interpolateTrim(table: TrimTable, rpm: number, tpsPct: number): number {
  const rows = findAxisInterval(table.tpsBreakpoints, tpsPct);
  return interpolateCells(table.cells, rows, findAxisInterval(table.rpmBreakpoints, rpm));
}

/** The unrounded trims of `table` at the breakpoints of `axes`. Its edge values extend outward. */
export function resampleTrimTable(
  table: TrimTable,
  { rpmBreakpoints, tpsBreakpoints }: TableAxes,
): TrimTable {
  const columnIntervals = rpmBreakpoints.map((rpm) => findAxisInterval(table.rpmBreakpoints, rpm));
  const cells = tpsBreakpoints.map((tpsPct) => {
    const rows = findAxisInterval(table.tpsBreakpoints, tpsPct);
    return columnIntervals.map((columns) => interpolateCells(table.cells, rows, columns));
  });
  return { rpmBreakpoints, tpsBreakpoints, cells };
}

/** The breakpoints of both tables. The difference of two bilinear surfaces has its extremes there. */
export function mergeAxes(first: TableAxes, second: TableAxes): TableAxes {
  return {
    rpmBreakpoints: sortBy(union(first.rpmBreakpoints, second.rpmBreakpoints)),
    tpsBreakpoints: sortBy(union(first.tpsBreakpoints, second.tpsBreakpoints)),
  };
}
