import maxBy from 'lodash/maxBy';
import { getElement } from '../../utils/getElement';
import { mergeAxes, resampleTrimTable } from './interpolation';
import {
  getCell,
  haveSameGridSize,
  HIGH_LOAD_TPS_PCT,
  mapCells,
  roundTrim,
  type OperatingPoint,
  type TableAxes,
  type TrimTable,
} from './trimTable';

/** Removing this many points under high load can make the engine run lean. */
const LEAN_RISK_POINTS = 10;

export interface CellChange extends OperatingPoint {
  oldValue: number;
  newValue: number;
}

export interface TableDiff {
  /** The new trim minus the old one, at the breakpoints of both tables. */
  deltas: TrimTable;
  hasSameAxes: boolean;
  /** One for each cell of `deltas` that is not 0. */
  cellChanges: CellChange[];
  /** Magnitudes in trim points. */
  largestAddition: number;
  largestRemoval: number;
  /** The largest removal at half throttle or above, if it is large enough to be called out. */
  leanRisk: (OperatingPoint & { removedPoints: number }) | null;
}

const getDelta = ({ oldValue, newValue }: CellChange) => newValue - oldValue;

function pairTrims(oldTable: TrimTable, newTable: TrimTable, axes: TableAxes): CellChange[][] {
  const oldCells = resampleTrimTable(oldTable, axes).cells;
  return mapCells(resampleTrimTable(newTable, axes).cells, (newTrim, position) => ({
    rpm: getElement(axes.rpmBreakpoints, position.columnIndex),
    tpsPct: getElement(axes.tpsBreakpoints, position.rowIndex),
    oldValue: roundTrim(getCell(oldCells, position)),
    newValue: roundTrim(newTrim),
  }));
}

function findLeanRisk(oldTable: TrimTable, newTable: TrimTable, axes: TableAxes) {
  const higherRows = axes.tpsBreakpoints.filter((tpsPct) => tpsPct > HIGH_LOAD_TPS_PCT);
  const highLoadAxes = { ...axes, tpsBreakpoints: [...higherRows, HIGH_LOAD_TPS_PCT] };
  const risks = pairTrims(oldTable, newTable, highLoadAxes)
    .flat()
    .map((change) => ({ rpm: change.rpm, tpsPct: change.tpsPct, removedPoints: -getDelta(change) }))
    .filter(({ removedPoints }) => removedPoints >= LEAN_RISK_POINTS);
  return maxBy(risks, 'removedPoints') ?? null;
}

/** What replacing `oldTable` with `newTable` changes, at equal RPM and throttle. */
export function diffTables(oldTable: TrimTable, newTable: TrimTable): TableDiff {
  const axes = mergeAxes(oldTable, newTable);
  const pairs = pairTrims(oldTable, newTable, axes);
  const deltas = { ...axes, cells: mapCells(pairs, getDelta) };
  return {
    deltas,
    hasSameAxes: [oldTable, newTable].every((table) => haveSameGridSize(table, deltas)),
    cellChanges: pairs.flat().filter((pair) => getDelta(pair) !== 0),
    largestAddition: Math.max(0, ...deltas.cells.flat()),
    largestRemoval: Math.abs(Math.min(0, ...deltas.cells.flat())),
    leanRisk: findLeanRisk(oldTable, newTable, axes),
  };
}
