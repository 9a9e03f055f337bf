import type { CellAnalysis, CellReason, Mixture } from '../cellAnalysis';
import { TRIM_RULE } from '../../fuelMap/trimTable';
import { ON_TARGET_TOLERANCE_PCT, CELL_WEIGHT_LIMITS } from '../thresholds';
import type { CellSummary } from './cellSummary';
import { canRemoveFuel } from './changeRange';

function classifyMixture({
  readings,
  lockReason,
  isRichPastMeasuring,
}: CellSummary): Mixture | null {
  if (lockReason === 'leanPastMeasuring') return 'lean';
  if (lockReason === 'rowOff') return null;
  if (isRichPastMeasuring) return 'rich';
  if (!readings) return null;
  if (Math.abs(readings.errorPct) <= ON_TARGET_TOLERANCE_PCT) return 'onTarget';
  return readings.errorPct > 0 ? 'lean' : 'rich';
}

function findReason(cell: CellSummary, change: number, mixture: Mixture | null): CellReason {
  const { lockReason, readings, appliedTrim } = cell;
  if (lockReason) return lockReason;
  if (change !== 0) return readings ? 'changed' : 'tapered';
  if (cell.isRichPastMeasuring) return 'richPastMeasuring';
  if (!readings) return cell.hasObservations ? 'tooLittleData' : 'notMeasured';
  if (mixture === 'rich') return appliedTrim <= TRIM_RULE.min ? 'atTrimLimit' : 'removalWithheld';
  if (mixture === 'lean') return appliedTrim >= TRIM_RULE.max ? 'atTrimLimit' : 'tooLittleData';
  if (cell.isLeanUnderLoad) return 'leanAtTimes';
  return readings.weight >= CELL_WEIGHT_LIMITS.reliableWeight ? 'onTarget' : 'tooLittleData';
}

/** A fractional `appliedTrim` is rounded so that the change stays within its limits. */
function addChange(appliedTrim: number, change: number): number {
  return (change > 0 ? Math.floor(appliedTrim) : Math.ceil(appliedTrim)) + change;
}

export function describeCell(cell: CellSummary, change: number): CellAnalysis {
  const { targetAfr, readings, coverageSeconds, isLeanUnderLoad, appliedTrim } = cell;
  const mixture = classifyMixture(cell);
  const reason = findReason(cell, change, mixture);
  const isPastMeasuring = reason === 'leanPastMeasuring' || reason === 'richPastMeasuring';
  const hasProposal = change !== 0 || reason === 'onTarget';
  return {
    reason,
    targetAfr,
    measuredAfr: readings && !isPastMeasuring ? readings.afr : null,
    mixture,
    isLeanUnderLoad,
    coverageSeconds,
    change,
    proposal: hasProposal
      ? { trim: addChange(appliedTrim, change), canRemoveFuel: canRemoveFuel(cell) }
      : null,
  };
}
