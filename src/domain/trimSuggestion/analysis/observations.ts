import {
  getNearestIndex,
  findAxisInterval,
  interpolateTrim,
  type AxisInterval,
} from '../../fuelMap/interpolation';
import type { TrimTable } from '../../fuelMap/trimTable';
import { forEachInBatches, type YieldControl } from '../batching';
import type { Bin, CondensedSession } from '../condense/condensedSession';
import type { SparseVector } from '../fit/bandedMatrix';
import type { Equation } from '../fit/fitTrimChanges';
import { getDefaultTargetAfr, interpolateTargetAfr, type TargetAfrByRow } from '../targetAfr';

/** What no amount of riding in one bin averages out, such as the gear, in trim points. */
export const SYSTEMATIC_DEVIATION = 0.4;

export interface TuningSession {
  /** The controller's table during the ride. */
  trimTable: TrimTable;
  condensed: CondensedSession;
}

/** A bin, placed on the edited grid and converted to what the latest ride's map would give. */
export interface Observation extends Equation {
  bin: Bin;
  /** Higher for a later ride. */
  sessionIndex: number;
  /** The nearest cell, in row-major order. */
  cellIndex: number;
  isRowEnabled: boolean;
  /** The default if the row is switched off. */
  targetAfr: number;
  /** The fuel of the latest ride's map divided by that of the bin's own. */
  fuelRatio: number;
  /** The interpolated trim at which the bin reads `targetAfr`. */
  requiredTrim: number;
  /** The standard deviation of one second of readings, as a percentage of the AFR. */
  noisePct: number;
}

interface ObservationContext {
  latestTable: TrimTable;
  /** `latestTable` at the breakpoints of the edited grid. */
  appliedTable: TrimTable;
  targetAfrByRow: TargetAfrByRow;
}

function getCellWeights(
  rows: AxisInterval,
  columns: AxisInterval,
  columnCount: number,
): SparseVector {
  const splitRow = (rowIndex: number, weight: number) => [
    {
      index: rowIndex * columnCount + columns.lowerIndex,
      weight: weight * (1 - columns.upperWeight),
    },
    { index: rowIndex * columnCount + columns.upperIndex, weight: weight * columns.upperWeight },
  ];
  return splitRow(rows.lowerIndex, 1 - rows.upperWeight).concat(
    splitRow(rows.upperIndex, rows.upperWeight),
  );
}

/** `sessions` are oldest first, and so is the result. */
export async function listObservations(
  sessions: readonly TuningSession[],
  { latestTable, appliedTable, targetAfrByRow }: ObservationContext,
  yieldControl: YieldControl,
): Promise<Observation[]> {
  const columnCount = appliedTable.rpmBreakpoints.length;
  const observations: Observation[] = [];
  for (const [sessionIndex, { trimTable, condensed }] of sessions.entries()) {
    await forEachInBatches(condensed.bins, yieldControl, (bin) => {
      const getFuelPct = (table: TrimTable) => 100 + interpolateTrim(table, bin.rpm, bin.tpsPct);
      const rows = findAxisInterval(appliedTable.tpsBreakpoints, bin.tpsPct);
      const columns = findAxisInterval(appliedTable.rpmBreakpoints, bin.rpm);
      const enabledTargetAfr = interpolateTargetAfr(targetAfrByRow, rows);
      const targetAfr = enabledTargetAfr ?? getDefaultTargetAfr(bin.tpsPct);
      const fuelPct = getFuelPct(trimTable);
      const noisePct = (100 * condensed.noiseAfr) / targetAfr;
      const requiredFuelPct = (fuelPct * bin.steadyAfr) / targetAfr;
      observations.push({
        bin,
        sessionIndex,
        cellIndex: getNearestIndex(rows) * columnCount + getNearestIndex(columns),
        cellWeights: getCellWeights(rows, columns, columnCount),
        isRowEnabled: enabledTargetAfr !== null,
        targetAfr,
        fuelRatio: getFuelPct(latestTable) / fuelPct,
        noisePct,
        requiredTrim: requiredFuelPct - 100,
        requiredChange: requiredFuelPct - getFuelPct(appliedTable),
        variance: noisePct ** 2 / bin.weight + SYSTEMATIC_DEVIATION ** 2,
      });
    });
  }
  return observations;
}
