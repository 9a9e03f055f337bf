import { getElement } from '../../../utils/getElement';
import { CHANGE_LIMITS, CELL_WEIGHT_LIMITS } from '../thresholds';
import type { CellSummary } from './cellSummary';
import type { CellGrid } from './cellGrid';

const { maxStep } = CHANGE_LIMITS;

interface CellChange {
  summary: CellSummary;
  change: number;
  maxChange: number;
}

/** Adjusts the changes of two adjacent cells, and returns whether it did. */
type StepRule = (higher: CellChange, lower: CellChange) => boolean;

function getMeasuredChange({ summary: { readings, lockReason } }: CellChange): number | null {
  const isReliable =
    !lockReason && readings && readings.weight >= CELL_WEIGHT_LIMITS.reliableWeight;
  return isReliable ? readings.requiredChange : null;
}

/** A step may exceed the limit as far as the readings of both cells show it. */
function getAllowedStep(higher: CellChange, lower: CellChange): number {
  const higherChange = getMeasuredChange(higher);
  const lowerChange = getMeasuredChange(lower);
  if (higherChange === null || lowerChange === null) return maxStep;
  return Math.max(maxStep, Math.floor(higherChange - lowerChange));
}

/** It also counts a slope that the map already has, so that rounds do not add up to a step. */
const raiseLowerCell: StepRule = (higher, lower) => {
  if (higher.change <= 0 || lower.change < 0) return false;
  const isMeasured = lower.summary.readings !== null;
  const slope = Math.round(higher.summary.appliedTrim - lower.summary.appliedTrim);
  const existingStep = !isMeasured && slope > 0 && slope <= maxStep ? slope : 0;
  const minChange = higher.change + existingStep - getAllowedStep(higher, lower);
  const change = Math.min(minChange, lower.maxChange);
  if (change <= lower.change) return false;
  lower.change = change;
  return true;
};

/** Gives up a removal before an addition. */
const reduceChanges: StepRule = (higher, lower) => {
  const allowedStep = getAllowedStep(higher, lower);
  if (higher.change - lower.change <= allowedStep) return false;
  if (lower.change < 0) lower.change = Math.min(0, higher.change - allowedStep);
  higher.change = lower.change + allowedStep;
  return true;
};

/** Returns the changes of `cells`, with no unsupported step between adjacent ones. */
export function limitSteps(cells: readonly CellChange[], grid: CellGrid): number[] {
  const results = cells.map((cell) => ({ ...cell }));
  const pairs = results
    .flatMap((cell, index) =>
      grid.listNearby(index).map((nearby) => [cell, getElement(results, nearby)] as const),
    )
    .filter((pair) => pair.every(({ summary }) => summary.lockReason !== 'rowOff'));

  // Each rule moves a change in one direction only, up to a bound, so both loops terminate.
  for (const applyRule of [raiseLowerCell, reduceChanges]) {
    for (let isStable = false; !isStable;) {
      isStable = true;
      for (const pair of pairs) if (applyRule(pair[0], pair[1])) isStable = false;
    }
  }
  // Adding 0 turns -0 into 0.
  return results.map(({ change }) => change + 0);
}
