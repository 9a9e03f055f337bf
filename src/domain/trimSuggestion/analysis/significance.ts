import { ON_TARGET_TOLERANCE_PCT } from '../thresholds';
import type { CellSummary } from './cellSummary';

const MIN_Z_SCORE = 3;
/** Weather moves the AFR of the whole map by about this much. */
const MIN_CHANGE = 2;
/** Neither weather nor the rounding of trims makes two cells differ by this much. */
const MIN_SPREAD = 3;

interface Candidate {
  summary: CellSummary;
  /** Before and after the safety rules and the rounding. */
  fittedChange: number;
  change: number;
  zScore: number;
}

const isOffTarget = ({ summary, fittedChange, change }: Candidate) =>
  Math.abs(summary.readings?.errorPct ?? 0) > ON_TARGET_TOLERANCE_PCT &&
  Math.min(Math.abs(change), Math.round(Math.abs(fittedChange))) >= MIN_CHANGE;

/** False if noise and weather explain every change, which is what ends tuning. */
export function hasSignificantChange(candidates: Candidate[]): boolean {
  const certain = candidates.filter(
    ({ summary, zScore }) => summary.readings && zScore >= MIN_Z_SCORE,
  );
  const changes = certain.map(({ change }) => change);
  return certain.some(isOffTarget) || Math.max(...changes) - Math.min(...changes) >= MIN_SPREAD;
}
