import { isFuelCut } from '../engine/fuelCut';
import { getSensorDelayMs } from '../engine/sensorDelay';
import { createDelayEstimator, MAX_RESPONSE_MS, type MixtureReading } from './delayEstimator';

/** Fuel lags an opening throttle by about this time constant, which reads lean. */
const FUEL_LAG_MS = 200;
/** The lead of a roll-on at 25 % per second. A slower one is judged like a steady throttle. */
const MAX_STEADY_LEAD_PCT = 5;
const SENSOR_LAG_MS = 100;

export interface SensorSettling {
  add: (reading: MixtureReading, intervalMs: number) => void;
  /** The time from a combustion to its reading. */
  getDelayMs: () => number;
  /** False while this sensor shows the lean spike of an opening throttle. */
  isSettled: () => boolean;
  /** True while the slowest sensor would not yet show the latest opening. */
  isOpeningRecent: () => boolean;
  /** True while the slowest sensor would still read the air of a fuel cut. */
  isFuelCutRecent: () => boolean;
}

export function createSensorSettling(): SensorSettling {
  const estimateDelayMs = createDelayEstimator();
  let previousTpsPct: number | undefined;
  /** The throttle minus its low-pass value. */
  let leadPct = 0;
  let sinceOpeningStartMs = Infinity;
  let sinceOpeningEndMs = Infinity;
  let sinceFuelCutMs = Infinity;
  let delayMs = 0;

  return {
    add(reading, intervalMs) {
      const wasOpening = leadPct > MAX_STEADY_LEAD_PCT;
      // Exact for a throttle that moves linearly between two samples, at any sample rate.
      const decay = Math.exp(-intervalMs / FUEL_LAG_MS);
      const gain = intervalMs > 0 ? ((1 - decay) * FUEL_LAG_MS) / intervalMs : 1;
      const stepPct = reading.tpsPct - (previousTpsPct ?? reading.tpsPct);
      // A closing throttle does not offset the opening that follows a gear change.
      leadPct = Math.max(0, leadPct * decay + stepPct * gain);
      previousTpsPct = reading.tpsPct;

      const isOpening = leadPct > MAX_STEADY_LEAD_PCT;
      sinceOpeningStartMs = (isOpening && !wasOpening ? 0 : sinceOpeningStartMs) + intervalMs;
      sinceOpeningEndMs = isOpening ? 0 : sinceOpeningEndMs + intervalMs;
      sinceFuelCutMs = isFuelCut(reading) ? 0 : sinceFuelCutMs + intervalMs;
      delayMs = Math.max(getSensorDelayMs(reading.rpm), estimateDelayMs(reading, intervalMs));
    },
    getDelayMs: () => delayMs,
    isSettled: () => sinceOpeningEndMs >= delayMs + SENSOR_LAG_MS,
    isOpeningRecent: () => sinceOpeningStartMs < MAX_RESPONSE_MS,
    isFuelCutRecent: () => sinceFuelCutMs < MAX_RESPONSE_MS,
  };
}
