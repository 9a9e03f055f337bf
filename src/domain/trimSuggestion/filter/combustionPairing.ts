import { getSensorDelayMs, MAX_SENSOR_DELAY_MS } from '../../engine/sensorDelay';
import {
  createOperatingPointHistory,
  type TimedOperatingPoint,
} from '../../engine/operatingPointHistory';
import { advanceTransients, NO_TRANSIENTS, type ThrottleTransients } from './throttleTransients';

/** A reading includes exhaust from `beforeMs` before to `afterMs` after the estimated combustion. */
const MARGIN = { beforeMs: 200, afterMs: 50 };

/** What the engine did when it produced the gas that the sensor reads now. */
export interface Combustion {
  rpm: number;
  tpsPct: number;
  transients: ThrottleTransients;
  /** The extremes of the throttle over every plausible sensor delay. */
  throttleRange: { minPct: number; maxPct: number };
  /** The interval since the previous sample. */
  seconds: number;
}

/**
 * Returns a function that takes each operating point of a ride, and the sensor's extra delay if it
 * is known. It returns null if the combustion precedes the last gap.
 */
export function createCombustionPairing() {
  const history = createOperatingPointHistory();
  let previous: Combustion | null = null;

  return (current: TimedOperatingPoint, extraDelayMs: number | null): Combustion | null => {
    const intervalMs = history.add(current);
    const combustionMs = current.t - getSensorDelayMs(current.rpm) - (extraDelayMs ?? 0);
    const point = history.interpolateAt(combustionMs);
    if (!point || intervalMs === null) return (previous = null);

    const { rpm, tpsPct } = point;
    const earliestMs =
      combustionMs - (extraDelayMs === null ? MAX_SENSOR_DELAY_MS : MARGIN.beforeMs);
    previous = {
      rpm,
      tpsPct,
      transients: previous
        ? advanceTransients(previous.transients, tpsPct - previous.tpsPct, intervalMs)
        : NO_TRANSIENTS,
      throttleRange: history.getThrottleRange(earliestMs, combustionMs + MARGIN.afterMs),
      seconds: intervalMs / 1000,
    };
    return previous;
  };
}
