import type { TimedOperatingPoint } from '../../engine/operatingPointHistory';

const MAX_RESTING_TPS_PCT = 8.5;
const HOLD = { tolerancePct: 0.75, minDurationMs: 1000 };
const MAX_IDLE_RPM = 1800;
/** A fall of the RPM by this much at a constant throttle is engine braking. */
const MIN_BRAKING_DROP_RPM = 250;

/**
 * Finds what the closed throttle reads: the lowest position of the ride, provided that the engine
 * idled or slowed down while it was held there.
 */
export function createRestingThrottleEstimator() {
  let hold = { startMs: 0, startRpm: 0, meanPct: Infinity, sampleCount: 0 };
  let lowestHeldPct = Infinity;
  let restingTpsPct = Infinity;

  return {
    add({ t, rpm, tpsPct }: TimedOperatingPoint) {
      if (Math.abs(tpsPct - hold.meanPct) > HOLD.tolerancePct) {
        hold = { startMs: t, startRpm: rpm, meanPct: tpsPct, sampleCount: 0 };
      }
      hold.meanPct += (tpsPct - hold.meanPct) / ++hold.sampleCount;
      if (t - hold.startMs < HOLD.minDurationMs) return;

      lowestHeldPct = Math.min(lowestHeldPct, hold.meanPct);
      if (rpm <= MAX_IDLE_RPM || hold.startRpm - rpm >= MIN_BRAKING_DROP_RPM) {
        restingTpsPct = Math.min(restingTpsPct, hold.meanPct);
      }
    },

    /** 0 until a closed throttle has been recognised. */
    getRestingTpsPct: () =>
      restingTpsPct <= Math.min(MAX_RESTING_TPS_PCT, lowestHeldPct + HOLD.tolerancePct)
        ? restingTpsPct
        : 0,
  };
}
