import at from 'lodash/at';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { getElement } from '../../../utils/getElement';
import type { ChangeEstimate } from '../fit/fitTrimChanges';
import { ON_TARGET_TOLERANCE_PCT } from '../thresholds';
import type { CellEvidence } from './cellEvidence';
import type { CellGrid } from './cellGrid';
import { getChangeRange } from './changeRange';
import { limitSteps } from './limitSteps';

/** Weather moves the AFR by about this much, so tuning ends once no cell clearly needs more. */
const WORTHWHILE = { minChange: 2, minZScore: 3 };
/** The deviations that one cell of a changed area must clear, and those that every removal must. */
const MIN_Z_SCORE = { area: 1.5, removal: 1 };
/** The fit stays within the larger of these of a cell's own readings. */
const MAX_DEPARTURE = { trim: 1.5, standardErrorCount: 2 };
/** Under load, a slope that leads away from lean riding still leaves this much of its need. */
const MIN_LOCAL_FRACTION = 0.55;
/** A change tapers out within this many cells of the last measured one. */
const TAPER_STEP_COUNT = 2;

function createCandidate(cell: CellEvidence, estimate: ChangeEstimate, areaSeconds: number) {
  const { readings } = cell;
  const range = getChangeRange(cell, areaSeconds);
  let fittedChange = estimate.change;
  if (cell.isHighLoad && estimate.localChange > 0) {
    fittedChange = Math.max(fittedChange, MIN_LOCAL_FRACTION * estimate.localChange);
  }
  if (readings) {
    const { requiredChange, standardErrorPct } = readings;
    const margin = Math.max(
      MAX_DEPARTURE.trim,
      MAX_DEPARTURE.standardErrorCount * standardErrorPct,
    );
    fittedChange = clamp(fittedChange, requiredChange - margin, requiredChange + margin);
  }

  const zScore = Math.abs(fittedChange) / estimate.deviation;
  const isClear = fittedChange > 0 || zScore >= MIN_Z_SCORE.removal;
  const change = isClear ? clamp(fittedChange * estimate.shrinkageFactor, range.min, range.max) : 0;
  return {
    change: Math.round(change),
    maxChange: range.max,
    isMeasured: readings !== null,
    isOffTarget: Math.abs(readings?.errorPct ?? 0) > ON_TARGET_TOLERANCE_PCT,
    zScore: readings ? zScore : 0,
  };
}

/** Turns the fit into whole changes that obey the safety rules. All lists are in row-major order. */
export function chooseChanges(
  cells: CellEvidence[],
  estimates: ChangeEstimate[],
  grid: CellGrid,
): number[] {
  const candidates = cells.map((cell, index) => {
    const areaSeconds = sumBy(at(cells, grid.listNearby(index)), 'coverageSeconds');
    return createCandidate(cell, getElement(estimates, index), areaSeconds);
  });
  const isWorthwhile = candidates.some(
    ({ change, zScore, isOffTarget }) =>
      isOffTarget && zScore >= WORTHWHILE.minZScore && Math.abs(change) >= WORTHWHILE.minChange,
  );
  if (!isWorthwhile) return cells.map(() => 0);

  const getCandidate = (index: number) => getElement(candidates, index);
  const changedCells = grid.growRegions(
    (index) => getCandidate(index).zScore >= MIN_Z_SCORE.area,
    (index, fromIndex) => getCandidate(index).change * getCandidate(fromIndex).change > 0,
  );
  const getMeasuredChange = (index: number) =>
    changedCells.has(index) && getCandidate(index).isMeasured ? getCandidate(index).change : 0;

  const steppedCells = candidates.map(({ change, maxChange, isMeasured }, index) => {
    // The fit extrapolates slopes, so an unmeasured cell gets no more than a measured one nearby.
    const nearbyChanges = grid.listNearby(index, TAPER_STEP_COUNT).map(getMeasuredChange);
    const ceiling = isMeasured ? Infinity : Math.max(...nearbyChanges);
    return {
      evidence: getElement(cells, index),
      change: changedCells.has(index) ? Math.min(change, ceiling) : 0,
      maxChange: Math.min(maxChange, ceiling),
    };
  });
  return limitSteps(steppedCells, grid);
}
