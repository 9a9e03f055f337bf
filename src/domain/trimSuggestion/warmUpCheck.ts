import type { Sample } from '../recording/session';
import type { RejectionReason } from './rejectionReasons';
import { WARM_UP } from './thresholds';

/** Returns a function that takes each sample of a ride and says why the engine is not ready, if so. */
export function createWarmUpCheck(): (sample: Sample) => RejectionReason | null {
  let lastStoppedMs = -Infinity;
  let runningSinceMs: number | null = null;
  let lastCoolantC: number | null = null;

  return ({ t, rpm, coolantC }) => {
    lastCoolantC = coolantC ?? lastCoolantC;
    if (rpm === null) return 'gap';
    if (rpm < WARM_UP.minRunningRpm) {
      lastStoppedMs = t;
      runningSinceMs = null;
      return 'engineStopped';
    }

    runningSinceMs ??= t;
    const isWarm =
      lastCoolantC === null
        ? t - runningSinceMs >= WARM_UP.minRunningMs
        : lastCoolantC >= WARM_UP.minCoolantC;
    if (!isWarm) return 'engineCold';
    return t - lastStoppedMs < WARM_UP.afterStartMs ? 'engineJustStarted' : null;
  };
}
