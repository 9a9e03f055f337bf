import at from 'lodash/at';
import sumBy from 'lodash/sumBy';
import { STOICHIOMETRIC_AFR, UNDER_LOAD_TPS_PCT } from '../../engine/engineConstants';
import { TRIM_RULE } from '../../fuelMap/trimTable';
import type { LockReason } from '../cellAnalysis';
import { CHANGE_LIMITS, ON_TARGET_TOLERANCE_PCT } from '../thresholds';
import { sumWeights } from './cellReadings';
import type { CellInspection } from './inspectCell';
import type { TrimResponse } from './trimResponse';

/** A wideband and the stock sensor disagree about 14.7 by up to this much. */
const SENSOR_TOLERANCE_AFR = 0.4;
/** The total over all rounds. A stock ECU has to undo it, and its correction is limited. */
const MAX_CLOSED_LOOP_INCREASE = 8;
/** How far a removal under load may take a cell below the trim that its readings require. */
const MAX_UNDERSHOOT_POINTS = 3;

const mayBeClosedLoop = ({ isHighLoad, latestReadings }: CellInspection) =>
  !isHighLoad && Math.abs((latestReadings?.afr ?? 0) - STOICHIOMETRIC_AFR) <= SENSOR_TOLERANCE_AFR;

/** Until the AFR has followed the trim, all rounds together add no more than one round may. */
export function computeMaxTrim(cell: CellInspection, response: TrimResponse): number {
  const { sessionTrims, appliedTrim, latestReadings } = cell;
  if (cell.isNearClosedLoop) return Math.min(0, ...sessionTrims) + MAX_CLOSED_LOOP_INCREASE;
  if (response.status === 'confirmed') return TRIM_RULE.max;

  const initialTrim = Math.min(appliedTrim, ...at(sessionTrims, response.sessionIndices));
  const maxIncrease = latestReadings ? CHANGE_LIMITS.maxIncrease : CHANGE_LIMITS.maxTaperedChange;
  return Math.min(TRIM_RULE.max, initialTrim + maxIncrease);
}

/**
 * Neighbours without readings keep their fuel, so riding between breakpoints stays rich. Without
 * this limit, each round would compensate in one cell until the engine runs lean at its breakpoint.
 */
function computeMinTrimUnderLoad({ observations }: CellInspection): number {
  const underLoad = observations.filter(({ bin }) => bin.tpsPct >= UNDER_LOAD_TPS_PCT);
  if (underLoad.length === 0) return -Infinity;
  const trimSum = sumBy(underLoad, ({ bin, requiredTrim }) => bin.weight * requiredTrim);
  return trimSum / sumWeights(underLoad) - MAX_UNDERSHOOT_POINTS;
}

/** Until the AFR has followed the trim, all rounds together remove no more than one round may. */
export function computeMinTrim(cell: CellInspection, response: TrimResponse): number {
  const minTrim = Math.max(TRIM_RULE.min, computeMinTrimUnderLoad(cell));
  if (response.status === 'confirmed') return minTrim;

  const initialTrim = Math.max(cell.appliedTrim, ...at(cell.sessionTrims, response.sessionIndices));
  return Math.max(minTrim, Math.floor(initialTrim) - CHANGE_LIMITS.maxDecrease);
}

/** After a full round of fuel, a need beyond the largest trim is a fault that no map cures. */
function isBeyondTrimRange({ appliedTrim, latestReadings }: CellInspection): boolean {
  const requiredChange = latestReadings?.requiredChange ?? 0;
  return (
    appliedTrim >= CHANGE_LIMITS.maxIncrease &&
    requiredChange > CHANGE_LIMITS.maxStep &&
    appliedTrim + requiredChange > TRIM_RULE.max
  );
}

export function findLockReason(
  cell: CellInspection,
  response: TrimResponse,
  isPastMeasuring: boolean,
): LockReason | null {
  if (cell.targetAfr === null) return 'rowOff';
  if (isPastMeasuring) return 'leanPastMeasuring';
  const isLean = (cell.latestReadings?.errorPct ?? 0) > ON_TARGET_TOLERANCE_PCT;
  const isAtMaxTrim = cell.appliedTrim + 1 > computeMaxTrim(cell, response);
  if (cell.isClosedLoop || (cell.isNearClosedLoop && isLean && isAtMaxTrim)) return 'closedLoop';
  if (response.status === 'missing') return mayBeClosedLoop(cell) ? 'closedLoop' : 'unresponsive';
  return isBeyondTrimRange(cell) ? 'unresponsive' : null;
}
