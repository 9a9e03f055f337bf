import clamp from 'lodash/clamp';

/** The raw sensor counts at the two ends of throttle travel. */
export interface TpsRange {
  closedRaw: number;
  openRaw: number;
}

export interface TpsCalibration extends TpsRange {
  serial: string;
  /** Null unless this phone made the calibration. */
  capturedAt: string | null;
}

export const MIN_TRAVEL_COUNTS = 100;

/** Maps space their lowest throttle rows about this far apart. */
export const LARGE_SHIFT_PCT = 2;

/** Negative if open is below closed. */
export function getTravelCounts({ closedRaw, openRaw }: TpsRange): number {
  return openRaw - closedRaw;
}

/** A controller whose range is null, reversed or too short counts as uncalibrated. */
export function isCalibrated(range: TpsRange | null): boolean {
  return range !== null && getTravelCounts(range) >= MIN_TRAVEL_COUNTS;
}

/** Converts raw counts to a throttle percentage. Returns null while uncalibrated. */
export function computeTpsPct(tpsRaw: number, range: TpsRange | null): number | null {
  if (range === null || !isCalibrated(range)) return null;
  return clamp(((tpsRaw - range.closedRaw) / getTravelCounts(range)) * 100, 0, 100);
}

export function isSameTpsRange(first: TpsRange, second: TpsRange | null): boolean {
  return first.closedRaw === second?.closedRaw && first.openRaw === second.openRaw;
}

/** The most that one grip position's percentage changes. Null if either range is uncalibrated. */
export function computeMaxShiftPct(oldRange: TpsRange | null, newRange: TpsRange): number | null {
  if (oldRange === null) return null;
  // Both percentages are piecewise linear, so their difference peaks at an end of a range.
  const endsRaw = [oldRange, newRange].flatMap(({ closedRaw, openRaw }) => [closedRaw, openRaw]);
  let maxShiftPct = 0;
  for (const tpsRaw of endsRaw) {
    const oldPct = computeTpsPct(tpsRaw, oldRange);
    const newPct = computeTpsPct(tpsRaw, newRange);
    if (oldPct === null || newPct === null) return null;
    maxShiftPct = Math.max(maxShiftPct, Math.abs(newPct - oldPct));
  }
  return maxShiftPct;
}
