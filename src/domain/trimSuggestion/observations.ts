import { findAxisInterval, interpolateTrim, type AxisInterval } from '../fuelMap/interpolation';
import type { TrimTable } from '../fuelMap/trimTable';
import type { UsableSample } from './sampleFilter';
import { FIT } from './thresholds';

/** The mean of consecutive usable samples between the same four cells. It depends on no target. */
export interface Observation {
  rows: AxisInterval;
  columns: AxisInterval;
  seconds: number;
  sampleCount: number;
  afr: number;
  /** `(100 + applied trim) × AFR`. Divided by a target AFR, it is 100 plus the required trim. */
  airFlowIndex: number;
}

const isSameInterval = (first: AxisInterval, second: AxisInterval) =>
  first.lowerIndex === second.lowerIndex && first.upperIndex === second.upperIndex;

function mergeObservation(target: Observation, addition: Observation) {
  target.seconds += addition.seconds;
  target.sampleCount += addition.sampleCount;
  const share = addition.seconds / target.seconds;
  target.rows.upperWeight += (addition.rows.upperWeight - target.rows.upperWeight) * share;
  target.columns.upperWeight += (addition.columns.upperWeight - target.columns.upperWeight) * share;
  target.afr += (addition.afr - target.afr) * share;
  target.airFlowIndex += (addition.airFlowIndex - target.airFlowIndex) * share;
}

/** Returns a function that adds the samples of a ride on `sessionTable` to `observations`. */
export function createObservationCollector(
  observations: Observation[],
  editedTable: TrimTable,
  sessionTable: TrimTable,
): (sample: UsableSample) => void {
  let current: Observation | null = null;
  let currentEndMs = -Infinity;

  return ({ t, seconds, rpm, tpsPct, afr }) => {
    const observation = {
      rows: findAxisInterval(editedTable.tpsBreakpoints, tpsPct),
      columns: findAxisInterval(editedTable.rpmBreakpoints, rpm),
      seconds,
      sampleCount: 1,
      afr,
      airFlowIndex: (100 + interpolateTrim(sessionTable, rpm, tpsPct)) * afr,
    };
    if (
      current &&
      t < currentEndMs &&
      isSameInterval(current.rows, observation.rows) &&
      isSameInterval(current.columns, observation.columns)
    ) {
      mergeObservation(current, observation);
    } else {
      current = observation;
      currentEndMs = t + FIT.maxObservationSeconds * 1000;
      observations.push(observation);
    }
  };
}

export interface CellWeight {
  /** Row-major. */
  cellIndex: number;
  weight: number;
}

/** The non-zero bilinear weights of the cells around `observation`. They sum to 1. */
export function getCellWeights({ rows, columns }: Observation, columnCount: number): CellWeight[] {
  const lowerRowOffset = rows.lowerIndex * columnCount;
  const upperRowOffset = rows.upperIndex * columnCount;
  const lowerRowWeight = 1 - rows.upperWeight;
  const lowerColumnWeight = 1 - columns.upperWeight;
  return [
    { cellIndex: lowerRowOffset + columns.lowerIndex, weight: lowerRowWeight * lowerColumnWeight },
    {
      cellIndex: lowerRowOffset + columns.upperIndex,
      weight: lowerRowWeight * columns.upperWeight,
    },
    {
      cellIndex: upperRowOffset + columns.lowerIndex,
      weight: rows.upperWeight * lowerColumnWeight,
    },
    {
      cellIndex: upperRowOffset + columns.upperIndex,
      weight: rows.upperWeight * columns.upperWeight,
    },
  ].filter(({ weight }) => weight > 0);
}
