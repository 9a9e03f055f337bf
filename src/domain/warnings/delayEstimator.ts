import sortBy from 'lodash/sortBy';
import { isOverrun } from '../engine/fuelCut';
import { MAX_SENSOR_DELAY_MS } from '../engine/sensorDelay';

/** The delay and the lag of the slowest sensor. */
export const MAX_RESPONSE_MS = MAX_SENSOR_DELAY_MS + 250;

/** The end of a fuel cut reaches the sensor as a quick fall. A slow one is a lean mixture. */
const FALL = { startAfr: 17.5, endAfr: 16, maxDurationMs: 250 };
const MAX_RESTING_TPS_PCT = 5;
const HISTORY_LENGTH = 7;
/** The lean spike of an opening prolongs a fuel cut by up to this, also with a quick sensor. */
const MAX_TYPICAL_DELAY_MS = 600;
/** A measured delay is too short when fuel returns before the throttle opens. */
const DELAY_MARGIN_FACTOR = 1.4;

export interface MixtureReading {
  t: number;
  rpm: number;
  tpsPct: number;
  afr: number;
}

/**
 * Returns a function that takes every reading, and gives the delay of a slow sensor, as measured at
 * the end of the latest fuel cuts. It gives 0 for a sensor that is not known to be slow.
 */
export function createDelayEstimator(): (reading: MixtureReading, intervalMs: number) => number {
  let delaysMs: number[] = [];
  let estimateMs = 0;
  let restingTpsPct = MAX_RESTING_TPS_PCT;
  let lastOverrunMs = -Infinity;
  let lastAirMs: number | null = null;

  return (reading, intervalMs) => {
    const { t, tpsPct, afr } = reading;
    restingTpsPct = Math.min(restingTpsPct, tpsPct);
    if (isOverrun(reading, restingTpsPct)) lastOverrunMs = t;
    if (afr >= FALL.startAfr) lastAirMs = t;
    if (lastAirMs === null || afr >= FALL.endAfr) return estimateMs;

    const delayMs = lastAirMs - lastOverrunMs;
    const isFallQuick = t - intervalMs - lastAirMs < FALL.maxDurationMs;
    lastAirMs = null;
    if (isFallQuick && delayMs >= 0 && delayMs <= MAX_RESPONSE_MS) {
      delaysMs = [...delaysMs, delayMs].slice(-HISTORY_LENGTH);
      const medianMs = sortBy(delaysMs)[Math.floor(delaysMs.length / 2)] ?? 0;
      estimateMs = medianMs > MAX_TYPICAL_DELAY_MS ? medianMs * DELAY_MARGIN_FACTOR : 0;
    }
    return estimateMs;
  };
}
