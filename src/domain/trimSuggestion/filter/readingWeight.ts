import { UNDER_LOAD_TPS_PCT } from '../../engine/engineConstants';
import type { Combustion } from './combustionPairing';

/** Each of these alone halves a reading's weight. `rootSpread` is in square roots of the throttle. */
const HALF_WEIGHT = { transientPct: 6, rootSpread: 1.2 };
/** No opening of the throttle explains an AFR that stays this lean for this long. */
const SUSTAINED_LEAN = { minAfr: 15.5, minDurationMs: 800, maxClosingPct: 5, minWeight: 0.8 };

/** Returns a function that takes each reading and gives its weight, from 0 to 1. */
export function createReadingWeigher() {
  let leanDurationMs = 0;

  return (afr: number, { tpsPct, transients, throttleRange, seconds }: Combustion): number => {
    const [, transientPct = 0] = transients;
    const rootSpread = Math.sqrt(throttleRange.maxPct) - Math.sqrt(throttleRange.minPct);
    const weight =
      1 /
      (1 +
        (transientPct / HALF_WEIGHT.transientPct) ** 2 +
        (rootSpread / HALF_WEIGHT.rootSpread) ** 4);

    const isClosing =
      transientPct < 0 && throttleRange.maxPct - tpsPct > SUSTAINED_LEAN.maxClosingPct;
    const isLean = afr >= SUSTAINED_LEAN.minAfr && tpsPct >= UNDER_LOAD_TPS_PCT && !isClosing;
    const isSustained = isLean && leanDurationMs >= SUSTAINED_LEAN.minDurationMs;
    leanDurationMs = isLean ? leanDurationMs + seconds * 1000 : 0;
    return isSustained ? Math.max(weight, SUSTAINED_LEAN.minWeight) : weight;
  };
}
