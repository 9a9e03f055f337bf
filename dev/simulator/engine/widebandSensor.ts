import clamp from 'lodash/clamp';
import { MAX_SENSOR_DELAY_MS } from '../../../src/domain/engine/sensorDelay';
import type { Random } from '../random';
import type { EngineBehaviors } from './engineBehaviors';
import { applyLag } from './firstOrderLag';
import { STEP_MS } from './rider';

const SENSOR_LAG_MS = 100;
const MAX_TRANSPORT_DELAY_MS = 500;
const HISTORY_LENGTH = (MAX_TRANSPORT_DELAY_MS + MAX_SENSOR_DELAY_MS) / STEP_MS + 1;
const COLD_SENSOR = { afr: 14.5, durationMs: 25_000 };

interface WidebandSensor {
  /** Advances the sensor by `STEP_MS`. */
  addExhaust: (exhaustAfr: number, rpm: number, behaviors: EngineBehaviors) => void;
  readAfr: (behaviors: EngineBehaviors) => number;
}

export function createWidebandSensor(random: Random, isColdStart: boolean): WidebandSensor {
  /** The exhaust AFR of the latest steps, newest last. */
  const exhaustAfrs = new Array<number>(HISTORY_LENGTH).fill(COLD_SENSOR.afr);
  let sensorAfr = COLD_SENSOR.afr;
  let remainingHeatingMs = isColdStart ? COLD_SENSOR.durationMs : 0;

  return {
    addExhaust(exhaustAfr, rpm, { sensorDelayMs }) {
      exhaustAfrs.shift();
      exhaustAfrs.push(exhaustAfr);
      const delayMs = clamp(400_000 / rpm, 60, MAX_TRANSPORT_DELAY_MS) + sensorDelayMs;
      const arrivingAfr = exhaustAfrs.at(-1 - Math.round(delayMs / STEP_MS)) ?? sensorAfr;
      sensorAfr = applyLag(sensorAfr, arrivingAfr, STEP_MS, SENSOR_LAG_MS);
      if (rpm > 0) remainingHeatingMs -= STEP_MS;
    },
    readAfr({ afrStep }) {
      if (remainingHeatingMs > 0) return COLD_SENSOR.afr;
      if (afrStep > 0) return Math.round(sensorAfr / afrStep) * afrStep;
      return sensorAfr + random.getNormal(0.12);
    },
  };
}
