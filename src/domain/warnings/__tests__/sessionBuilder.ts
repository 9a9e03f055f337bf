import range from 'lodash/range';
import { createCombustion } from '../../../../dev/simulator/engine/combustion';
import { DEFAULT_BEHAVIORS } from '../../../../dev/simulator/engine/engineBehaviors';
import { applyLag } from '../../../../dev/simulator/engine/firstOrderLag';
import { STEP_MS } from '../../../../dev/simulator/engine/rider';
import { createWidebandSensor } from '../../../../dev/simulator/engine/widebandSensor';
import { createRandom } from '../../../../dev/simulator/random';
import { WARNING_CONDENSER } from '../warningDetector';

export const DEFAULT_SETTINGS = { storedTargets: [], hotLimitC: null, tempUnit: 'celsius' };
const OPENING_MS = 2000;

const CRUISE = { rpm: 6000, tpsPct: 10, afr: 13.7, coolantC: 85, intakeC: 25, batteryV: 14 };
export const NEUTRAL_TABLE = { rpmBreakpoints: [0], tpsBreakpoints: [0], cells: [[0]] };

/** Exact samples. Each segment is `[seconds, values]`; `values` can be a function of its elapsed seconds. */
export function buildSession(segments, sampleRateHz = 10) {
  return segments
    .flatMap(([seconds, values]) =>
      range(Math.round(seconds * sampleRateHz)).map((index) =>
        typeof values === 'function' ? values(index / sampleRateHz) : values,
      ),
    )
    .map((values, index) => ({ ...CRUISE, ...values, t: (index * 1000) / sampleRateHz }));
}

export function listEpisodes(samples, settings = {}) {
  const reducer = WARNING_CONDENSER.createReducer({ ...DEFAULT_SETTINGS, ...settings });
  samples.forEach((sample) => reducer.add(sample));
  return reducer.finish();
}

/**
 * A throttle that opens at `OPENING_MS`, from a fuel cut or a cruise, for `durationMs`. The
 * simulator's combustion and sensor add noise, the lean spike of an opening and the delay.
 */
export function simulateOpening({ seed, sampleRateHz, tpsPct, afr, durationMs, ...behaviors }) {
  const random = createRandom(seed);
  const inputs = { ...DEFAULT_BEHAVIORS, ...behaviors, trimTable: NEUTRAL_TABLE };
  const periodMs = 1000 / sampleRateHz;
  const phaseMs = STEP_MS * Math.floor(random.getUniform(0, periodMs / STEP_MS));
  const throttleLagMs = random.getUniform(20, 120);
  let rpm = random.getUniform(3000, 6000);
  let throttlePct = seed % 2 === 0 ? 0 : CRUISE.tpsPct;
  let meanAfr = CRUISE.afr;
  const demand = { getIdealAfr: () => meanAfr, getRequiredTrim: () => 0 };
  const computeExhaustAfr = createCombustion(random, demand);
  const sensor = createWidebandSensor(random, false);

  return range(0, OPENING_MS + durationMs + 1, STEP_MS).flatMap((t) => {
    if (t >= OPENING_MS) {
      meanAfr = afr;
      throttlePct = applyLag(throttlePct, tpsPct, STEP_MS, throttleLagMs);
      rpm += throttlePct / 8;
    }
    const exhaustAfr = computeExhaustAfr({ rpm, throttlePct, isFuelCut: throttlePct < 1 }, inputs);
    sensor.addExhaust(exhaustAfr, rpm, inputs);
    if (t % periodMs !== phaseMs) return [];
    return { ...CRUISE, t, rpm, tpsPct: throttlePct, afr: sensor.readAfr(inputs) };
  });
}
