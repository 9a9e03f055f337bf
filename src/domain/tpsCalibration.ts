import clamp from 'lodash/clamp';

/** The raw sensor counts at the two ends of throttle travel. */
export interface TpsRange {
  closedRaw: number;
  openRaw: number;
}

export interface TpsCalibration extends TpsRange {
  deviceId: string;
  /** Null unless this phone made the calibration. */
  capturedAt: string | null;
}

export const MIN_TRAVEL_COUNTS = 100;

/** A controller whose range is null, reversed or too short counts as uncalibrated. */
export function isCalibrated(range: TpsRange | null): boolean {
  return range !== null && range.openRaw - range.closedRaw >= MIN_TRAVEL_COUNTS;
}

/** Converts raw counts to a throttle percentage. Returns null while uncalibrated. */
export function computeTpsPct(tpsRaw: number, range: TpsRange | null): number | null {
  if (range === null || !isCalibrated(range)) return null;
  return clamp(((tpsRaw - range.closedRaw) / (range.openRaw - range.closedRaw)) * 100, 0, 100);
}

export function isSameTpsRange(first: TpsRange, second: TpsRange | null): boolean {
  return first.closedRaw === second?.closedRaw && first.openRaw === second.openRaw;
}
