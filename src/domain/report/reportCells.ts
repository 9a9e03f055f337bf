import { getElement } from '../../utils/getElement';
import { getCell, mapCells, type OperatingPoint, type TableAxes } from '../fuelMap/trimTable';
import type { CellAnalysis, Mixture } from '../trimSuggestion/cellAnalysis';

/** What no further trim can correct, most serious first. */
export const FAULTS = [
  'leanPastMeasuring',
  'unresponsive',
  'richPastMeasuring',
  'atTrimLimit',
] as const;

export type Fault = (typeof FAULTS)[number];
export type CellState = Mixture | 'closedLoop' | 'rowOff' | 'notMeasured';

/** What one ride measured in a cell. `fault` and `change` also take the earlier rides into account. */
export interface ReportCell extends OperatingPoint {
  state: CellState;
  seconds: number;
  /** The absolute difference from the target. Null without a measured AFR. */
  errorPct: number | null;
  isLeanUnderLoad: boolean;
  fault: Fault | null;
  change: number;
}

function getState(measured: CellAnalysis, pooled: CellAnalysis): CellState {
  if (measured.isLeanUnderLoad) return 'lean';
  if (measured.reason === 'rowOff' && measured.coverageSeconds > 0) return 'rowOff';
  if (measured.mixture === null) return 'notMeasured';
  return pooled.reason === 'closedLoop' ? 'closedLoop' : measured.mixture;
}

/** `measuredCells` are from the ride alone, and `pooledCells` from its suggestion. */
export function buildReportCells(
  axes: TableAxes,
  measuredCells: CellAnalysis[][],
  pooledCells: CellAnalysis[][],
): ReportCell[][] {
  return mapCells(measuredCells, (measured, position) => {
    const { measuredAfr, targetAfr, coverageSeconds, isLeanUnderLoad } = measured;
    const pooled = getCell(pooledCells, position);
    const state = getState(measured, pooled);
    const fault = FAULTS.find((reason) => reason === pooled.reason);
    return {
      rpm: getElement(axes.rpmBreakpoints, position.columnIndex),
      tpsPct: getElement(axes.tpsBreakpoints, position.rowIndex),
      state,
      seconds: coverageSeconds,
      errorPct: measuredAfr && targetAfr ? 100 * Math.abs(measuredAfr / targetAfr - 1) : null,
      isLeanUnderLoad,
      fault: fault && state !== 'notMeasured' ? fault : null,
      change: pooled.change,
    };
  });
}

/** In closed loop the stock ECU sets the mixture, so such a cell says nothing about the map. */
export const isScored = ({ state }: ReportCell) => ['rich', 'onTarget', 'lean'].includes(state);

export const isTested = (cell: ReportCell) => isScored(cell) || cell.state === 'closedLoop';

export const filterByState = (cells: ReportCell[], state: CellState) =>
  cells.filter((cell) => cell.state === state);
