import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import { CHANGE_LIMITS, CELL_WEIGHT_LIMITS } from '../thresholds';
import type { CellSummary } from './cellSummary';
import { groupBySession, selectRecent, summarizeReadings, type CellReadings } from './cellReadings';

/** A change stays within the larger of these of what the cell's own readings require. */
const MARGIN = { trim: 1.5, standardErrorCount: 2 };
/** With less, a cell moves no further than an unmeasured one. */
const MIN_COVERAGE = { seconds: 1, weight: 0.6 };

interface ChangeRange {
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

export function canRemoveFuel({ readings, observations, targetAfr, ...cell }: CellSummary) {
  if (!readings || cell.isFuelingLeanReadings || getDirection(readings, targetAfr) >= 0)
    return false;
  const latestReadings = summarizeReadings(
    selectRecent(observations, CELL_WEIGHT_LIMITS.minWeight),
  );
  if (getDirection(latestReadings, targetAfr) >= 0) return false;

  const passCount = sumBy(
    groupBySession(observations),
    (session) => max(session.map(({ bin }) => bin.passCount)) ?? 0,
  );
  const minWeight = cell.isHighLoad
    ? CELL_WEIGHT_LIMITS.singlePassWeight
    : CELL_WEIGHT_LIMITS.reliableWeight;
  return passCount > 1 || readings.weight >= minWeight;
}

/** The changes that agree with `readings`, within their noise. */
export function getPlausibleRange(readings: CellReadings | null): ChangeRange {
  if (!readings) return { min: -Infinity, max: Infinity };
  const { requiredChange, standardErrorPct } = readings;
  const margin = Math.max(MARGIN.trim, MARGIN.standardErrorCount * standardErrorPct);
  return { min: requiredChange - margin, max: requiredChange + margin };
}

/**
 * The whole changes that `cell` permits, which always include 0. `areaSeconds` is the coverage of
 * `cell` and the adjacent cells; each second permits one point more.
 */
export function getChangeRange(cell: CellSummary, areaSeconds: number): ChangeRange {
  const { appliedTrim, minTrim, maxTrim, readings, targetAfr, lockReason } = cell;
  if (lockReason) return { min: 0, max: 0 };

  const { maxIncrease, maxDecrease, maxTaperedChange } = CHANGE_LIMITS;
  const isCovered =
    (readings?.weight ?? 0) >= MIN_COVERAGE.weight && cell.coverageSeconds >= MIN_COVERAGE.seconds;
  const maxMagnitude = maxTaperedChange + (isCovered ? areaSeconds : 0);
  const maxPlausible = Math.round(getPlausibleRange(readings).max);
  const increase = Math.min(maxMagnitude, maxIncrease, maxPlausible, maxTrim - appliedTrim);
  const decrease = Math.min(maxMagnitude, maxDecrease, appliedTrim - minTrim);
  const canAddFuel = increase > 0 && (!readings || getDirection(readings, targetAfr) > 0);
  return {
    min: decrease > 0 && canRemoveFuel(cell) ? -Math.floor(decrease) : 0,
    max: canAddFuel ? Math.floor(increase) : 0,
  };
}
