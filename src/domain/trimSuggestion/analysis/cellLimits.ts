import at from 'lodash/at';
import { TRIM_RULE } from '../../fuelMap/trimTable';
import type { LockReason } from '../cellAnalysis';
import { CHANGE_LIMITS, ON_TARGET_TOLERANCE_PCT, STOICHIOMETRIC_AFR } from '../thresholds';
import type { CellInspection } from './inspectCell';
import type { TrimResponse } from './trimResponse';

/** A wideband and the stock sensor disagree about 14.7 by up to this much. */
const SENSOR_TOLERANCE_AFR = 0.4;
/** The total over all rounds. A stock ECU has to undo it, and its correction is limited. */
const MAX_CLOSED_LOOP_INCREASE = 8;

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
