import { findAxisInterval, interpolateAxis } from '../../../src/domain/fuelMap/interpolation';
import type { Random } from '../random';
import { applyLag } from './firstOrderLag';
import { IDLE_RPM, STEP_MS, type Rider } from './rider';

/** Quantiles of the 74 throttle openings in a 21-minute road log of a Yamaha XTZ850. */
const PROBABILITIES = [0, 0.1, 0.25, 0.5, 0.75, 0.9, 0.97, 1];
const PEAK_THROTTLE_PCTS = [2, 4, 10, 26, 43, 58, 66, 83];
const OPEN_DURATIONS_MS = [1000, 2200, 4200, 6900, 12_500, 16_700, 34_800, 41_200];
const CLOSED_DURATIONS_MS = [200, 300, 400, 1600, 4200, 10_000, 18_000, 90_000];

const PULL_PROBABILITY = 0.07;

/** Rolls the throttle on and off as on the road, with an occasional full-throttle pull. */
export function* createRollOnRider(random: Random): Rider {
  let rpm = IDLE_RPM;
  let throttlePct = 0;
  let gearFactor = 1;

  const drawFrom = (quantiles: number[]) =>
    interpolateAxis(quantiles, findAxisInterval(PROBABILITIES, random.getUniform()));

  function* rampThrottle(endPct: number, durationMs: number) {
    for (let stepCount = Math.ceil(durationMs / STEP_MS); stepCount > 0; stepCount--) {
      throttlePct += (endPct - throttlePct) / stepCount;
      rpm = applyLag(rpm, IDLE_RPM + 750 * Math.sqrt(throttlePct) * gearFactor, STEP_MS, 1800);
      yield { rpm, throttlePct };
    }
  }

  /** Alternates quick adjustments with slow drifts. The wider the throttle, the more it moves. */
  function* rollOn(peakPct: number, durationMs: number) {
    const adjustmentCount = Math.ceil(durationMs / 3000);
    const peakIndex = Math.floor(random.getUniform(0.2, 1) * adjustmentCount);
    const intervalMs = durationMs / adjustmentCount;
    for (let index = 0; index < adjustmentCount; index++) {
      const levelPct = peakPct * (index === peakIndex ? 1 : random.getUniform(0.35, 0.95));
      const rampFraction = random.getUniform(0.2, 0.55);
      yield* rampThrottle(levelPct * random.getUniform(0.8, 1), intervalMs * rampFraction);
      yield* rampThrottle(levelPct, intervalMs * (1 - rampFraction));
    }
  }

  function* pullAtFullThrottle() {
    yield* rampThrottle(100, random.getUniform(400, 1200));
    const shiftRpm = random.getUniform(8500, 11_500);
    const rpmPerStep = (random.getUniform(1100, 2000) * STEP_MS) / 1000;
    for (; rpm < shiftRpm; rpm += rpmPerStep) yield { rpm, throttlePct };
  }

  yield* rollOn(30, 3000);
  for (;;) {
    yield* rampThrottle(0, random.getUniform(200, 900));
    yield* rampThrottle(0, drawFrom(CLOSED_DURATIONS_MS));
    gearFactor = random.getUniform(0.7, 1.15);
    if (random.getUniform() < PULL_PROBABILITY) yield* pullAtFullThrottle();
    else yield* rollOn(drawFrom(PEAK_THROTTLE_PCTS), drawFrom(OPEN_DURATIONS_MS));
  }
}
