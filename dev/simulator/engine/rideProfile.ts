import { getElement } from '../../../src/utils/getElement';
import type { Random } from '../random';
import { applyLag } from './firstOrderLag';

export const IDLE_RPM = 1250;

export interface OperatingPoint {
  rpm: number;
  throttlePct: number;
}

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

/** Returns a function that advances a road ride by `elapsedMs`. */
export function createRideProfile(random: Random): (elapsedMs: number) => OperatingPoint {
  let current: OperatingPoint = { rpm: IDLE_RPM, throttlePct: 0 };
  let target: OperatingPoint = { rpm: 5500, throttlePct: 30 };
  let remainingMs = 3000;

  function chooseNextTarget(): OperatingPoint {
    const quantile = random.getUniform();
    const index = MANOEUVRES.findIndex((manoeuvre) => quantile < manoeuvre.cumulativeProbability);
    const throttlePct = random.getUniform(...getElement(MANOEUVRES, index).throttleRangePct);
    const gearFactor = random.getUniform(0.6, 1.15);
    return { throttlePct, rpm: IDLE_RPM + 920 * Math.sqrt(throttlePct) * gearFactor };
  }

  return (elapsedMs) => {
    remainingMs -= elapsedMs;
    if (remainingMs <= 0) {
      target = chooseNextTarget();
      remainingMs = random.getUniform(2000, 7000);
    }
    current = {
      throttlePct: applyLag(current.throttlePct, target.throttlePct, elapsedMs, 120),
      rpm: applyLag(current.rpm, target.rpm, elapsedMs, 1800),
    };
    return current;
  };
}
