import { getElement } from '../../../src/utils/getElement';
import type { Random } from '../random';
import { applyLag } from './firstOrderLag';
import { IDLE_RPM, STEP_MS, type OperatingPoint, type Rider } from './rider';

interface Manoeuvre {
  cumulativeProbability: number;
  throttleRangePct: [number, number];
}

/** On the road the throttle is closed about 40 % of the time and above half for about 3 %. */
const MANOEUVRES: Manoeuvre[] = [
  { cumulativeProbability: 0.42, throttleRangePct: [0, 0] },
  { cumulativeProbability: 0.82, throttleRangePct: [2, 22] },
  { cumulativeProbability: 0.965, throttleRangePct: [22, 50] },
  { cumulativeProbability: 1, throttleRangePct: [55, 100] },
];

function chooseTarget(random: Random): OperatingPoint {
  const quantile = random.getUniform();
  const index = MANOEUVRES.findIndex((manoeuvre) => quantile < manoeuvre.cumulativeProbability);
  const throttlePct = random.getUniform(...getElement(MANOEUVRES, index).throttleRangePct);
  const gearFactor = random.getUniform(0.6, 1.15);
  return { throttlePct, rpm: IDLE_RPM + 920 * Math.sqrt(throttlePct) * gearFactor };
}

/** Steps to a throttle position and holds it for seconds, as on a dynamometer. */
export function* createSteadyRider(random: Random): Rider {
  let point: OperatingPoint = { rpm: IDLE_RPM, throttlePct: 0 };
  let target: OperatingPoint = { rpm: 5500, throttlePct: 30 };
  let remainingMs = 3000;

  for (;;) {
    remainingMs -= STEP_MS;
    if (remainingMs <= 0) {
      target = chooseTarget(random);
      remainingMs = random.getUniform(2000, 7000);
    }
    point = {
      throttlePct: applyLag(point.throttlePct, target.throttlePct, STEP_MS, 120),
      rpm: applyLag(point.rpm, target.rpm, STEP_MS, 1800),
    };
    yield point;
  }
}
