import { createDelayEstimator } from '../engine/delayEstimator';
import { isFuelCut } from '../engine/fuelCut';
import { getSensorDelayMs, MAX_SENSOR_DELAY_MS } from '../engine/sensorDelay';

/** Fuel lags an opening throttle by about this time constant, which reads lean. */
const FUEL_LAG_MS = 200;
/** The lead of a roll-on at 25 % per second. A slower one is judged like a steady throttle. */
const MAX_STEADY_LEAD_PCT = 5;
const SENSOR_LAG_MS = 100;
/**
 * A lean opening can itself look like a delay, and so can one sample interval. Such an estimate
 * applies only from the next opening, so that it does not postpone the warning.
 */
const LEAN_OPENING = { afr: 16, errorMs: 500 };
const DELAY_MARGIN_FACTOR = 1.25;
/** With less extra delay, the air of a fuel cut and the spike after it are too short to warn. */
const SLOW_SENSOR_MS = 700;
/** The delay and the lag of the slowest sensor. */
const MAX_RESPONSE_MS = MAX_SENSOR_DELAY_MS + 250;

export interface MixtureReading {
  t: number;
  rpm: number;
  tpsPct: number;
  afr: number;
}

export interface SensorSettling {
  add: (reading: MixtureReading, intervalMs: number) => void;
  /** The time from a combustion to its reading. */
  getDelayMs: () => number;
  /** False while this sensor shows the lean spike of an opening throttle. */
  isSettled: () => boolean;
  /** True while the slowest sensor would not yet show the latest opening. */
  isOpeningRecent: () => boolean;
  /** True while a lean run could still consist mostly of the air of a fuel cut. */
  isFuelCutRecent: () => boolean;
}

export function createSensorSettling(): SensorSettling {
  const delayEstimator = createDelayEstimator();
  let previousTpsPct: number | undefined;
  /** The throttle minus its low-pass value. */
  let leadPct = 0;
  let sinceOpeningStartMs = Infinity;
  let sinceOpeningEndMs = Infinity;
  let sinceFuelCutMs = Infinity;
  let extraDelayMs = 0;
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
      delayEstimator.add(reading, reading.afr);
      const estimateMs = delayEstimator.getExtraDelayMs() ?? 0;
      const maxErrorMs = intervalMs + (reading.afr >= LEAN_OPENING.afr ? LEAN_OPENING.errorMs : 0);
      const isTrusted = estimateMs >= maxErrorMs || (isOpening && !wasOpening);
      if (isTrusted) extraDelayMs = estimateMs * DELAY_MARGIN_FACTOR;
      delayMs = getSensorDelayMs(reading.rpm) + extraDelayMs;
    },
    getDelayMs: () => delayMs,
    isSettled: () => sinceOpeningEndMs >= delayMs + SENSOR_LAG_MS,
    isOpeningRecent: () => sinceOpeningStartMs < MAX_RESPONSE_MS,
    isFuelCutRecent: () =>
      sinceFuelCutMs < MAX_RESPONSE_MS + (extraDelayMs >= SLOW_SENSOR_MS ? extraDelayMs : 0),
  };
}
