import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import { TRIM_RULE } from '../../fuelMap/trimTable';
import { CHANGE_LIMITS, OWN_DATA } from '../thresholds';
import type { CellEvidence } from './cellEvidence';
import { groupBySession, selectRecent, summarizeReadings, type CellReadings } from './cellReadings';

/** A cell changes by at most this multiple of what its own readings ask for. */
const MAX_OVERSHOOT_FACTOR = 2;

/** The whole changes that a cell's own readings permit. It always includes 0. */
export interface ChangeRange {
  min: number;
  max: number;
}

/**
 * 1 if `readings` are lean and -1 if they are rich: with and without the transient correction, and
 * against the row's target as well as their own. Otherwise 0.
 */
function getDirection(readings: CellReadings | null, rowTargetAfr: number | null): number {
  if (!readings || rowTargetAfr === null) return 0;
  const { afr, rawAfr, targetAfr } = readings;
  if (Math.min(afr, rawAfr) > Math.max(targetAfr, rowTargetAfr)) return 1;
  return Math.max(afr, rawAfr) < Math.min(targetAfr, rowTargetAfr) ? -1 : 0;
}

export function canRemoveFuel({ readings, observations, targetAfr, ...cell }: CellEvidence) {
  if (!readings || cell.isLeanUnderLoad || getDirection(readings, targetAfr) >= 0) return false;
  const latestReadings = summarizeReadings(selectRecent(observations, OWN_DATA.minWeight));
  if (getDirection(latestReadings, targetAfr) >= 0) return false;

  const passCount = sumBy(
    groupBySession(observations),
    (session) => max(session.map(({ bin }) => bin.passCount)) ?? 0,
  );
  return !cell.isHighLoad || passCount > 1 || readings.weight >= OWN_DATA.ampleWeight;
}

/** `areaSeconds` is the coverage of `cell` and the adjacent cells. Each second permits one point more. */
export function getChangeRange(cell: CellEvidence, areaSeconds: number): ChangeRange {
  const { appliedTrim, readings, targetAfr, lockReason } = cell;
  if (lockReason) return { min: 0, max: 0 };

  const { maxIncrease, maxDecrease, maxTaperedChange } = CHANGE_LIMITS;
  const isReliable = readings !== null && readings.weight >= OWN_DATA.reliableWeight;
  const maxMagnitude = Math.min(
    maxTaperedChange + (isReliable ? Math.floor(areaSeconds) : 0),
    readings ? Math.round(MAX_OVERSHOOT_FACTOR * Math.abs(readings.requiredChange)) : Infinity,
  );
  const canAddFuel = !readings || getDirection(readings, targetAfr) > 0;
  const increase = Math.min(maxMagnitude, maxIncrease, Math.floor(TRIM_RULE.max - appliedTrim));
  const decrease = Math.min(maxMagnitude, maxDecrease, Math.floor(appliedTrim - TRIM_RULE.min));
  return { min: canRemoveFuel(cell) ? -decrease : 0, max: canAddFuel ? increase : 0 };
}
