export const TRANSIENT_TIME_CONSTANTS_MS = [100, 300, 800];

/** For each time constant, the throttle minus its low-pass value, in percentage points. */
export type ThrottleTransients = number[];

export const NO_TRANSIENTS: ThrottleTransients = TRANSIENT_TIME_CONSTANTS_MS.map(() => 0);

/** Exact for a throttle that moves linearly by `changePct`, so it holds at any sample rate. */
export function advanceTransients(
  transients: ThrottleTransients,
  changePct: number,
  intervalMs: number,
): ThrottleTransients {
  return TRANSIENT_TIME_CONSTANTS_MS.map((timeConstantMs, index) => {
    const decay = Math.exp(-intervalMs / timeConstantMs);
    const steadyLagPct = (changePct / intervalMs) * timeConstantMs;
    return (transients[index] ?? 0) * decay + steadyLagPct * (1 - decay);
  });
}
