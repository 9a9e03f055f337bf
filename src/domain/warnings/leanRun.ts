import type { MixtureReading, SensorSettling } from './sensorSettling';

/** Readings this far below the limit still extend a run or an episode. */
export const HYSTERESIS_AFR = 0.35;

/** A normal reading does not end a run, but shortens it by `recoveryFactor` times its interval. */
const DURATION = { minMs: 1200, maxMs: 1500, recoveryFactor: 2 };
const AVERAGE = { minDurationMs: 200, windowMs: 600 };
/** No opening reads this lean for this long beyond the sensor's delay, so it needs no settling. */
const EXTREME = { afr: 16.1, durationMs: 750 };
/** A mixture that hardly burns confirms a run sooner, though never by one sample. */
const MISFIRE = { afr: 17.5, durationFactor: 1.5 };

export type LeanRun = ReturnType<typeof createLeanRun>;

/** Mostly lean readings under load, from `start` on. */
export function createLeanRun(start: MixtureReading, settling: SensorSettling) {
  let durationMs = 0;
  let lastIntervalMs = 0;
  let extremeMs = 0;
  let settledMs = 0;
  let averageAfr = 0;

  const isExtreme = () => extremeMs >= settling.getDelayMs() + EXTREME.durationMs;

  return {
    start,
    add(afr: number, isLean: boolean, intervalMs: number) {
      const leanFactor = afr >= MISFIRE.afr ? MISFIRE.durationFactor : 1;
      const stepMs = intervalMs * (isLean ? leanFactor : -DURATION.recoveryFactor);
      durationMs = Math.min(durationMs + stepMs, DURATION.maxMs);
      lastIntervalMs = intervalMs;
      extremeMs = afr > EXTREME.afr ? extremeMs + intervalMs : 0;
      settledMs = settling.isSettled() || isExtreme() ? settledMs + intervalMs : 0;
      if (settledMs === 0) return;
      // The mean of the settled readings, which becomes an exponential average after one window.
      averageAfr += ((afr - averageAfr) * intervalMs) / Math.min(settledMs, AVERAGE.windowMs);
    },
    hasEnded: () => durationMs < 0,
    getAverageAfr: () => averageAfr,

    /** True if the settled average is above `limitAfr`, and no transient can explain the run. */
    isConfirmed(limitAfr: number, isWarning: boolean) {
      if (settledMs < AVERAGE.minDurationMs) return false;
      if (isWarning) return averageAfr > limitAfr - HYSTERESIS_AFR;
      if (settling.isOpeningRecent() && !isExtreme()) return false;
      // Rounded to the nearest sample, so that a low sample rate adds no delay.
      return averageAfr > limitAfr && durationMs + lastIntervalMs / 2 >= DURATION.minMs;
    },
  };
}
