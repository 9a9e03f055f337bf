import sumBy from 'lodash/sumBy';
import { getCell, mapCells } from '../fuelMap/trimTable';
import { filterByState, isScored, type ReportCell } from './reportCells';

/** Less riding than this gives no share on target, no comparison and no all-clear. */
export const MIN_SCORED_SECONDS = 30;
/** Two rides on one map can differ by this much. */
const MIN_DIFFERENCE = { sharePct: 10, errorPct: 1 };

export interface MapComparison {
  sharePct: number;
  previousSharePct: number;
  /** Null if the difference is small, or if the share and the mean error disagree. */
  trend: 'closer' | 'worse' | null;
}

export const sumSeconds = (cells: ReportCell[]) => sumBy(cells, 'seconds');

/** The percentage of the scored riding that was on target. It is 100 only if all of it was. */
export function computeSharePct(cells: ReportCell[]): number | null {
  const scoredSeconds = sumSeconds(cells.filter(isScored));
  if (scoredSeconds < MIN_SCORED_SECONDS) return null;
  const onTargetSeconds = sumSeconds(filterByState(cells, 'onTarget'));
  return Math.floor(100 * (onTargetSeconds / scoredSeconds));
}

function findTrend(shareGainPct: number, errorDropPct: number): MapComparison['trend'] {
  const isClear =
    Math.abs(shareGainPct) >= MIN_DIFFERENCE.sharePct ||
    Math.abs(errorDropPct) >= MIN_DIFFERENCE.errorPct;
  if (!isClear || shareGainPct * errorDropPct < 0) return null;
  return shareGainPct + errorDropPct > 0 ? 'closer' : 'worse';
}

/**
 * Compares the cells that both maps were ridden in. Both are weighted by the seconds of `cells`,
 * so that another route does not count as another result.
 */
export function compareMaps(
  cells: ReportCell[][],
  previousCells: ReportCell[][],
): MapComparison | null {
  const pairs = mapCells(cells, (current, position) => ({
    current,
    previous: { ...getCell(previousCells, position), seconds: current.seconds },
  }))
    .flat()
    .filter(({ current, previous }) => isScored(current) && isScored(previous));
  const currentCells = pairs.map(({ current }) => current);
  const sharePct = computeSharePct(currentCells);
  const previousSharePct = computeSharePct(pairs.map(({ previous }) => previous));
  const hasPreviousScore = computeSharePct(previousCells.flat()) !== null;
  if (sharePct === null || previousSharePct === null || !hasPreviousScore) return null;

  const weightedErrorDrop = sumBy(pairs, ({ current, previous }) =>
    current.errorPct === null || previous.errorPct === null
      ? 0
      : current.seconds * (previous.errorPct - current.errorPct),
  );
  const errorDropPct = weightedErrorDrop / sumSeconds(currentCells);
  return {
    sharePct,
    previousSharePct,
    trend: findTrend(sharePct - previousSharePct, errorDropPct),
  };
}
