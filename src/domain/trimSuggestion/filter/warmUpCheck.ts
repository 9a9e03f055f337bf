import type { Sample } from '../../recording/session';
import { MIN_RUNNING_RPM } from '../../engine/engineConstants';

const AFTER_START_MS = 20_000;
const MIN_COOLANT_C = 60;
/** Replaces `MIN_COOLANT_C` once there has been no coolant reading for `COOLANT_TIMEOUT_MS`. */
const MIN_RUNNING_MS = 300_000;
const COOLANT_TIMEOUT_MS = 10_000;

export type WarmUpRejection = 'engineStopped' | 'engineCold' | 'engineJustStarted';

/** Returns a function that takes each sample of a ride and says why the engine is not ready, if so. */
export function createWarmUpCheck(): (sample: Sample) => WarmUpRejection | null {
  let lastStoppedMs = -Infinity;
  let runningSinceMs = Infinity;
  let lastCoolantMs = -Infinity;
  let isCoolantWarm = false;

  return ({ t, rpm, coolantC }) => {
    if (coolantC !== null) {
      lastCoolantMs = t;
      isCoolantWarm = coolantC >= MIN_COOLANT_C;
    }
    if (rpm !== null && rpm < MIN_RUNNING_RPM) {
      lastStoppedMs = t;
      runningSinceMs = Infinity;
      return 'engineStopped';
    }

    if (rpm !== null && t < runningSinceMs) runningSinceMs = t;
    const isWarmByTime =
      t - lastCoolantMs > COOLANT_TIMEOUT_MS && t - runningSinceMs >= MIN_RUNNING_MS;
    if (!isCoolantWarm && !isWarmByTime) return 'engineCold';
    return t - lastStoppedMs < AFTER_START_MS ? 'engineJustStarted' : null;
  };
}
