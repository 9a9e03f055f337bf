import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { getElement } from '../../utils/getElement';

export const CAPTURE_POLL_INTERVAL_MS = 100;
/** Long enough to distinguish a creeping grip from sensor noise. */
export const CAPTURE_WINDOW_MS = 750;
const MIN_READING_COUNT = 5;
const STEADY_TOLERANCE_COUNTS = 5;
const MAX_DRIFT_COUNTS_PER_SECOND = 5;

export interface RawReading {
  tpsRaw: number;
  timeMs: number;
}

/** `measuring` means that there are too few readings yet. */
export type UnsteadyStatus = 'stale' | 'measuring' | 'moving';

export type Steadiness = { status: 'steady'; medianRaw: number } | { status: UnsteadyStatus };

function isFullWindow(readings: RawReading[]) {
  if (readings.length < MIN_READING_COUNT) return false;
  const spanMs = getElement(readings, readings.length - 1).timeMs - getElement(readings, 0).timeMs;
  return spanMs >= CAPTURE_WINDOW_MS;
}

/** Drops the oldest of `readings` for as long as the rest fill a window. */
export function trimToWindow(readings: RawReading[]): RawReading[] {
  const laterReadings = readings.slice(1);
  return isFullWindow(laterReadings) ? trimToWindow(laterReadings) : readings;
}

/** The slope of the least-squares line. */
function computeDriftCountsPerSecond(readings: RawReading[]) {
  const meanTimeMs = meanBy(readings, 'timeMs');
  const covariance = sumBy(readings, ({ tpsRaw, timeMs }) => tpsRaw * (timeMs - meanTimeMs));
  return (1000 * covariance) / sumBy(readings, ({ timeMs }) => (timeMs - meanTimeMs) ** 2);
}

/**
 * Evaluates one window of consecutive readings, oldest first. One spike is ignored, unless it is
 * the latest reading, which may be the start of a movement.
 */
export function evaluateSteadiness(readings: RawReading[]): Steadiness {
  if (!isFullWindow(readings)) return { status: 'measuring' };
  const median = getElement(sortBy(readings, 'tpsRaw'), Math.floor(readings.length / 2)).tpsRaw;
  const inliers = readings.filter(
    ({ tpsRaw }) => Math.abs(tpsRaw - median) <= STEADY_TOLERANCE_COUNTS,
  );
  const isSteady =
    inliers.length >= readings.length - 1 &&
    inliers.at(-1) === readings.at(-1) &&
    Math.abs(computeDriftCountsPerSecond(inliers)) <= MAX_DRIFT_COUNTS_PER_SECOND;
  return isSteady ? { status: 'steady', medianRaw: Math.round(median) } : { status: 'moving' };
}

/** The controller does not report its ADC's resolution, so this infers 10, 12, 14… bits. */
export function inferFullScaleCounts(maxRaw: number): number {
  return Math.max(1024, 4 ** Math.ceil(Math.log2(Math.max(1, maxRaw)) / 2));
}
