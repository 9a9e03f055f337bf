import at from 'lodash/at';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { getElement } from '../../../utils/getElement';
import type { ChangeEstimate } from '../fit/fitTrimChanges';
import { ON_TARGET_TOLERANCE_PCT } from '../thresholds';
import { AREA_STEP_COUNT, type CellGrid } from './cellGrid';
import type { CellSummary } from './cellSummary';
import { getChangeRange, getPlausibleRange } from './changeRange';
import { limitSteps } from './limitSteps';
import { SYSTEMATIC_DEVIATION } from './observations';
import { hasSignificantChange } from './significance';

/** `marginal` applies if the cell's own readings require less than one point. */
const MIN_REMOVAL_Z_SCORE = { normal: 1, marginal: 1.5 };
const MIN_LOCAL_FRACTION = 0.55;

/** The least change of a high-load cell, so that no extrapolated slope cancels its `localChange`. */
function getHighLoadFloor({ isHighLoad, readings }: CellSummary, localChange: number): number {
  if (!isHighLoad || localChange <= 0) return -Infinity;
  const isLean = readings && readings.errorPct > ON_TARGET_TOLERANCE_PCT;
  return clamp(isLean ? readings.requiredChange : 0, MIN_LOCAL_FRACTION * localChange, localChange);
}

function createCandidate(summary: CellSummary, estimate: ChangeEstimate, areaSeconds: number) {
  const { readings } = summary;
  const plausible = getPlausibleRange(readings);
  const fittedChange = clamp(estimate.change, plausible.min, plausible.max);
  // Riding between two breakpoints leaves each of them uncertain, however clear its readings are.
  const deviation = Math.min(
    estimate.deviation,
    Math.hypot(readings?.standardErrorPct ?? Infinity, SYSTEMATIC_DEVIATION),
  );
  const zScore = Math.abs(fittedChange) / deviation;

  const range = getChangeRange(summary, areaSeconds);
  const isMarginal = (readings?.requiredChange ?? 0) > -1;
  const minChange =
    zScore >= MIN_REMOVAL_Z_SCORE[isMarginal ? 'marginal' : 'normal'] ? range.min : 0;
  const flooredChange = Math.max(fittedChange, getHighLoadFloor(summary, estimate.localChange));
  const shrunkChange = Math.min(flooredChange, plausible.max) * estimate.shrinkageFactor;
  const change = Math.round(clamp(shrunkChange, minChange, range.max));
  return { summary, change, fittedChange, zScore, maxChange: range.max };
}

/** Turns the fit into whole changes that obey the safety rules. All lists are in row-major order. */
export function chooseChanges(
  cells: CellSummary[],
  estimates: ChangeEstimate[],
  grid: CellGrid,
): number[] {
  const candidates = cells.map((cell, index) => {
    const areaSeconds = sumBy(at(cells, grid.listNearby(index)), 'coverageSeconds');
    return createCandidate(cell, getElement(estimates, index), areaSeconds);
  });
  if (!hasSignificantChange(candidates)) return cells.map(() => 0);

  const measuredChanges = candidates.map(({ summary, change }) => (summary.readings ? change : 0));
  const tapered = candidates.map(({ summary, change, maxChange }, index) => {
    // The fit extrapolates slopes, so an unmeasured cell gets no more than a measured one nearby.
    const ceiling = summary.readings
      ? Infinity
      : Math.max(...at(measuredChanges, grid.listNearby(index, AREA_STEP_COUNT)));
    return { summary, change: Math.min(change, ceiling), maxChange: Math.min(maxChange, ceiling) };
  });
  return limitSteps(tapered, grid);
}
