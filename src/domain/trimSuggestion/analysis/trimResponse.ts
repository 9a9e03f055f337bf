import clamp from 'lodash/clamp';
import takeWhile from 'lodash/takeWhile';
import { ON_TARGET_TOLERANCE_PCT, CELL_WEIGHT_LIMITS } from '../thresholds';
import {
  computeZScore,
  hasFuelChanged,
  poolComparisons,
  SIGNIFICANT_Z_SCORE,
  type CellHistory,
  type SessionComparison,
} from './sessionComparison';

/** The fraction of a change of fuel by which the AFR moved. */
const RESPONSE_FRACTION = { maxMissing: 0.4, minConfirmed: 0.7 };
const MIN_Z_SCORE = { suspected: 0.5, confirmed: 2, engineChanged: 3 };
const MIN_REMAINING_ERROR_PCT = 1.5;

export interface TrimResponse {
  status: 'missing' | 'confirmed' | 'unknown';
  /** The rides that measured the cell or its area since the engine last changed. */
  sessionIndices: number[];
}

const getResponseFraction = ({ residualPct, fuelChangePct }: SessionComparison) =>
  1 - residualPct / fuelChangePct;

/**
 * Drops the first comparison whose `residualPct` is significantly outside 0 to `fuelChangePct`, and
 * all older ones: the engine has changed since.
 */
function selectSameEngine(comparisons: SessionComparison[]): SessionComparison[] {
  return takeWhile(comparisons, (comparison) => {
    const { residualPct, fuelChangePct } = comparison;
    const expectedPct = clamp(residualPct, Math.min(0, fuelChangePct), Math.max(0, fuelChangePct));
    return computeZScore(comparison, expectedPct) < MIN_Z_SCORE.engineChanged;
  });
}

function isMissing(comparisons: SessionComparison[], errorPct: number, minZScore: number) {
  return comparisons.some(
    (comparison) =>
      hasFuelChanged(comparison) &&
      errorPct * Math.sign(comparison.fuelChangePct) >= MIN_REMAINING_ERROR_PCT &&
      getResponseFraction(comparison) < RESPONSE_FRACTION.maxMissing &&
      computeZScore(comparison) >= minZScore,
  );
}

const isConfirmed = (comparison: SessionComparison) =>
  hasFuelChanged(comparison) &&
  getResponseFraction(comparison) >= RESPONSE_FRACTION.minConfirmed &&
  computeZScore(comparison, comparison.fuelChangePct) >= MIN_Z_SCORE.confirmed;

const isLean = ({ latest }: CellHistory) => (latest?.errorPct ?? 0) > ON_TARGET_TOLERANCE_PCT;
const isRich = ({ latest }: CellHistory) => (latest?.errorPct ?? 0) < -ON_TARGET_TOLERANCE_PCT;

/**
 * Judges whether the AFR of `cell` followed the changes of its fuel between rides. Where its own
 * readings are too few to tell, those of the `nearbyCells` that are still off target in the same
 * direction are pooled.
 */
export function checkResponse(cell: CellHistory, nearbyCells: CellHistory[]): TrimResponse {
  const { errorPct = 0, weight = CELL_WEIGHT_LIMITS.minWeight } = cell.latest ?? {};
  const isOffTarget = isRich(cell) ? isRich : isLean;
  const own = selectSameEngine(cell.comparisons);
  const area = selectSameEngine(
    poolComparisons(nearbyCells.filter(isOffTarget).flatMap(({ comparisons }) => comparisons)),
  );

  function getStatus(): TrimResponse['status'] {
    if (isMissing(own, errorPct, SIGNIFICANT_Z_SCORE)) return 'missing';
    const isSuspected = isMissing(own, errorPct, MIN_Z_SCORE.suspected);
    const followsArea =
      isSuspected || (isOffTarget(cell) && weight < CELL_WEIGHT_LIMITS.reliableWeight);
    if (followsArea && isMissing(area, errorPct, SIGNIFICANT_Z_SCORE)) return 'missing';
    return own.some(isConfirmed) || (!isSuspected && area.some(isConfirmed))
      ? 'confirmed'
      : 'unknown';
  }

  const minAreaWeight = Math.min(weight, CELL_WEIGHT_LIMITS.reliableWeight);
  return {
    status: getStatus(),
    sessionIndices: [...own, ...area].flatMap((item) =>
      item.weight >= minAreaWeight ? item.sessionIndex : [],
    ),
  };
}
