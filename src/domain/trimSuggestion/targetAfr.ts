import round from 'lodash/round';
import { findAxisInterval, interpolateAxis, type AxisInterval } from '../fuelMap/interpolation';

/** One element per TPS row; null switches the row off. */
export type TargetAfrByRow = readonly (number | null)[];

const DEFAULT_TARGET_CURVE = { tpsPcts: [20, 40, 60, 80], afrs: [13.7, 13.4, 13.2, 13] };

export function getDefaultTargetAfr(tpsPct: number): number {
  const { tpsPcts, afrs } = DEFAULT_TARGET_CURVE;
  return round(interpolateAxis(afrs, findAxisInterval(tpsPcts, tpsPct)), 1);
}

/** The target between two rows. Null if the nearer row is switched off. */
export function interpolateTargetAfr(targets: TargetAfrByRow, rows: AxisInterval): number | null {
  const lower = targets[rows.lowerIndex] ?? null;
  const upper = targets[rows.upperIndex] ?? null;
  if (lower === null || upper === null) return rows.upperWeight < 0.5 ? lower : upper;
  return lower + (upper - lower) * rows.upperWeight;
}
