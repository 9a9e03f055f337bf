import { getElement } from '../../utils/getElement';

export const CAPTURE_POLL_INTERVAL_MS = 100;
export const CAPTURE_READING_COUNT = 5;
/** One less than the window, so that a single spike neither blocks nor shifts a capture. */
const MIN_STEADY_READING_COUNT = 4;
const STEADY_TOLERANCE_COUNTS = 5;

/** `measuring` means that there are too few readings yet. */
export type UnsteadyStatus = 'stale' | 'measuring' | 'moving';

export type Steadiness = { status: 'steady'; medianRaw: number } | { status: UnsteadyStatus };

/** Evaluates the last five of `rawReadings`, which are consecutive and oldest first. */
export function evaluateSteadiness(rawReadings: number[]): Steadiness {
  if (rawReadings.length < CAPTURE_READING_COUNT) return { status: 'measuring' };
  const sortedReadings = rawReadings
    .slice(-CAPTURE_READING_COUNT)
    .sort((first, second) => first - second);
  const median = getElement(sortedReadings, Math.floor(CAPTURE_READING_COUNT / 2));
  const inliers = sortedReadings.filter((raw) => Math.abs(raw - median) <= STEADY_TOLERANCE_COUNTS);
  return inliers.length >= MIN_STEADY_READING_COUNT
    ? { status: 'steady', medianRaw: Math.round(median) }
    : { status: 'moving' };
}

/** The controller does not report its ADC's resolution, so this infers 10, 12, 14… bits. */
export function inferFullScaleCounts(maxRaw: number): number {
  return Math.max(1024, 4 ** Math.ceil(Math.log2(Math.max(1, maxRaw)) / 2));
}
