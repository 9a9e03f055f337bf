import isEqual from 'lodash/isEqual';
import sortedLastIndex from 'lodash/sortedLastIndex';
import { findNearestIndex } from '../fuelMap/interpolation';
import {
  mapCells,
  MAX_BREAKPOINT_COUNT,
  type TableAxes,
  type TrimTable,
} from '../fuelMap/trimTable';
import { createSampleFilter } from '../trimSuggestion/filter/sampleFilter';
import { createWarmUpCheck, type WarmUpRejection } from '../trimSuggestion/filter/warmUpCheck';
import { CELL_WEIGHT_LIMITS } from '../trimSuggestion/thresholds';
import type { Sample } from './session';

/** The weight at which a cell reaches each level above 0. */
const LEVEL_WEIGHTS = [
  CELL_WEIGHT_LIMITS.minWeight,
  CELL_WEIGHT_LIMITS.reliableWeight,
  CELL_WEIGHT_LIMITS.singlePassWeight,
];

/** How much of a session a trim suggestion can use. */
export interface Coverage {
  /** Null if the session has no map. The reference changes only when a level does. */
  grid: { axes: TableAxes; levels: number[][] } | null;
  usableSeconds: number;
  /** Of the latest sample. */
  warmUpRejection: WarmUpRejection | null;
}

/** Returns a function that takes the next samples of a session, and its map if that is known. */
export function createCoverageCounter() {
  const checkWarmUp = createWarmUpCheck();
  const weightsByCellIndex = new Map<number, number>();
  const getCellIndex = (rowIndex: number, columnIndex: number) =>
    rowIndex * MAX_BREAKPOINT_COUNT + columnIndex;
  const getWeight = (cellIndex: number) => weightsByCellIndex.get(cellIndex) ?? 0;
  const coverage: Coverage = { grid: null, usableSeconds: 0, warmUpRejection: null };
  let axes: TableAxes | null = null;

  const filter = createSampleFilter(({ kind, rpm, tpsPct, seconds, weight }) => {
    if (kind !== 'usable') return;
    coverage.usableSeconds += seconds;
    if (!axes) return;
    const cellIndex = getCellIndex(
      findNearestIndex(axes.tpsBreakpoints, tpsPct),
      findNearestIndex(axes.rpmBreakpoints, rpm),
    );
    weightsByCellIndex.set(cellIndex, getWeight(cellIndex) + weight);
  });

  return function countCoverage(samples: Sample[], trimTable: TrimTable | null): Coverage {
    axes = trimTable;
    for (const sample of samples) {
      filter.add(sample);
      coverage.warmUpRejection = checkWarmUp(sample);
    }
    const grid = trimTable && {
      axes: trimTable,
      levels: mapCells(trimTable.cells, (_trim, { rowIndex, columnIndex }) =>
        sortedLastIndex(LEVEL_WEIGHTS, getWeight(getCellIndex(rowIndex, columnIndex))),
      ),
    };
    if (!isEqual(grid, coverage.grid)) coverage.grid = grid;
    return { ...coverage };
  };
}
