import maxBy from 'lodash/maxBy';
import union from 'lodash/union';
import { getElement } from '../../utils/getElement';
import { interpolateTrim } from './interpolation';
import { getCell, HIGH_LOAD_TPS_PCT, type TrimTable } from './trimTable';

/** Removing this many points under high load can make the engine run lean. */
const LEAN_RISK_POINTS = 10;

export interface ValueChange {
  oldValue: number;
  newValue: number;
}

interface OperatingPoint {
  rpm: number;
  tpsPct: number;
}

export type CellChange = OperatingPoint & ValueChange;

export interface TableDiff {
  /** The new trim minus the old one, for each cell. */
  deltas: number[][];
  cellChanges: CellChange[];
  rpmChanges: ValueChange[];
  tpsChanges: ValueChange[];
  /** Magnitudes in trim points, at any operating point. */
  largestAddition: number;
  largestRemoval: number;
  /** The largest removal at half throttle or above, if it is large enough to be called out. */
  leanRisk: (OperatingPoint & { removedPoints: number }) | null;
}

const listBreakpointChanges = (oldValues: number[], newValues: number[]): ValueChange[] =>
  newValues
    .map((newValue, index) => ({ oldValue: getElement(oldValues, index), newValue }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);

/**
 * A moved breakpoint changes the fuel even if no cell changes, so the applied trims are compared.
 * The difference of two bilinear surfaces has its extremes on the union of their breakpoints.
 */
function listRemovals(oldTable: TrimTable, newTable: TrimTable) {
  const rpmValues = union(newTable.rpmBreakpoints, oldTable.rpmBreakpoints);
  const tpsValues = union(newTable.tpsBreakpoints, oldTable.tpsBreakpoints, [HIGH_LOAD_TPS_PCT]);
  return tpsValues.flatMap((tpsPct) =>
    rpmValues.map((rpm) => {
      const removal =
        interpolateTrim(oldTable, rpm, tpsPct) - interpolateTrim(newTable, rpm, tpsPct);
      return { rpm, tpsPct, removedPoints: Math.round(removal) };
    }),
  );
}

/** What replacing `oldTable` with `newTable` changes. Both are valid and have the same grid size. */
export function diffTables(oldTable: TrimTable, newTable: TrimTable): TableDiff {
  const cellRows = newTable.tpsBreakpoints.map((tpsPct, rowIndex) =>
    newTable.rpmBreakpoints.map((rpm, columnIndex) => ({
      rpm,
      tpsPct,
      oldValue: getCell(oldTable.cells, { rowIndex, columnIndex }),
      newValue: getCell(newTable.cells, { rowIndex, columnIndex }),
    })),
  );
  const removals = listRemovals(oldTable, newTable);
  const leanRisks = removals.filter(
    ({ tpsPct, removedPoints }) => tpsPct >= HIGH_LOAD_TPS_PCT && removedPoints >= LEAN_RISK_POINTS,
  );
  return {
    deltas: cellRows.map((row) => row.map(({ oldValue, newValue }) => newValue - oldValue)),
    cellChanges: cellRows.flat().filter(({ oldValue, newValue }) => oldValue !== newValue),
    rpmChanges: listBreakpointChanges(oldTable.rpmBreakpoints, newTable.rpmBreakpoints),
    tpsChanges: listBreakpointChanges(oldTable.tpsBreakpoints, newTable.tpsBreakpoints),
    largestAddition: Math.max(0, ...removals.map(({ removedPoints }) => -removedPoints)),
    largestRemoval: Math.max(0, ...removals.map(({ removedPoints }) => removedPoints)),
    leanRisk: maxBy(leanRisks, 'removedPoints') ?? null,
  };
}
