import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { ON_TARGET_TOLERANCE_PCT, CELL_WEIGHT_LIMITS } from '../thresholds';
import { groupBySession } from './cellReadings';
import type { CellSummary } from './cellSummary';

const MIN_Z_SCORE = 3;
/** Weather moves the AFR of the whole map by about this much. */
const MIN_CHANGE_POINTS = 2;
/** Neither weather nor the rounding of trims makes two cells differ by this much. */
const MIN_SPREAD_POINTS = 3;
const MIN_TUNED_SHARE = 0.9;
/** The readings of a cell that is only crossed are biased by less than this, in every ride alike. */
const MIN_CROSSED_CELL_POINTS = 5;
/** With less, a cell counts as only crossed. */
const MIN_HELD_WEIGHT = { highLoad: 8, lightLoad: 30 };

interface Candidate {
  summary: CellSummary;
  /** Before and after the safety rules and the rounding. */
  fittedChange: number;
  change: number;
  zScore: number;
}

const isOnTarget = ({ summary }: Candidate) =>
  Math.abs(summary.readings?.errorPct ?? 0) <= ON_TARGET_TOLERANCE_PCT;

const getMagnitude = ({ fittedChange, change }: Candidate) =>
  Math.min(Math.abs(change), Math.round(Math.abs(fittedChange)));

const isOffTarget = (candidate: Candidate) =>
  !isOnTarget(candidate) && getMagnitude(candidate) >= MIN_CHANGE_POINTS;

function isClearlyOffTarget(candidate: Candidate): boolean {
  const { readings, isHighLoad, isLeanUnderLoad } = candidate.summary;
  const isLarge = getMagnitude(candidate) >= MIN_CROSSED_CELL_POINTS;
  const minWeight = isLarge
    ? CELL_WEIGHT_LIMITS.reliableWeight
    : MIN_HELD_WEIGHT[isHighLoad ? 'highLoad' : 'lightLoad'];
  return isOffTarget(candidate) && (isLeanUnderLoad || (readings?.weight ?? 0) >= minWeight);
}

const sumSeconds = (candidates: Candidate[]) =>
  sumBy(candidates, ({ summary }) => summary.coverageSeconds);

/**
 * Pooling makes a small bias certain, so a load range that is on target over several rides keeps
 * only the cells that are clearly off target.
 */
function dropResidualChanges(range: Candidate[]): Candidate[] {
  const sessionCount = groupBySession(range.flatMap(({ summary }) => summary.observations)).length;
  const onTargetShare = sumSeconds(range.filter(isOnTarget)) / sumSeconds(range);
  const isTuned = sessionCount > 1 && onTargetShare >= MIN_TUNED_SHARE;
  return isTuned ? range.filter(isClearlyOffTarget) : range;
}

/** False if noise and weather explain every change, which is what ends tuning. */
export function hasSignificantChange(candidates: Candidate[]): boolean {
  const measured = candidates.filter(({ summary }) => summary.readings && !summary.lockReason);
  const certain = partition(measured, ({ summary }) => summary.isHighLoad)
    .flatMap(dropResidualChanges)
    .filter(({ zScore }) => zScore >= MIN_Z_SCORE);
  const changes = certain.map(({ change }) => change);
  return (
    certain.some(isOffTarget) || Math.max(...changes) - Math.min(...changes) >= MIN_SPREAD_POINTS
  );
}
