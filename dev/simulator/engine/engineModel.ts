import clamp from 'lodash/clamp';
import {
  findAxisInterval,
  interpolateAxis,
  interpolateTrim,
} from '../../../src/domain/fuelMap/interpolation';
import type { TrimTable } from '../../../src/domain/fuelMap/trimTable';
import { convertThrottleToRaw, type EngineMode, type SensorReadings } from '../options';
import type { Random } from '../random';
import { applyLag } from './firstOrderLag';
import { createRideProfile, IDLE_RPM, type OperatingPoint } from './rideProfile';

const STEP_MS = 10;
const FREE_AIR_AFR = 20;
const SENSOR_LAG_MS = 100;
const MAX_TRANSPORT_DELAY_MS = 500;
const COLD_SENSOR = { afr: 14.5, durationMs: 25_000 };
const AMBIENT_C = 18;
const WARM_COOLANT_C = 88;

/** The AFR that the engine has when the applied trim equals the required one. */
const IDEAL_AFR_CURVE = { throttlePcts: [20, 40, 60, 80], afrs: [13.7, 13.4, 13.2, 13] };

/** The trim that this engine needs at an operating point. The app cannot read it. */
type RequiredTrimFunction = (rpm: number, throttlePct: number) => number;

const getDefaultRequiredTrim: RequiredTrimFunction = (rpm, throttlePct) =>
  (5 + 10 * Math.min(1, throttlePct / 40)) * Math.exp(-(((rpm - 5200) / 2600) ** 2)) - 1;

export interface EngineConfig {
  getRequiredTrim?: RequiredTrimFunction;
  /** Starts with ambient coolant and a wideband sensor that is still heating. */
  isColdStart?: boolean;
}

export interface EngineInputs {
  engineMode: EngineMode;
  trimTable: TrimTable;
}

/** Returns a function that advances the engine by `elapsedMs` and reads its sensors. */
export function createEngineModel(
  random: Random,
  { getRequiredTrim = getDefaultRequiredTrim, isColdStart = false }: EngineConfig = {},
): (elapsedMs: number, inputs: EngineInputs) => SensorReadings {
  const advanceSession = createRideProfile(random);
  /** The combustion AFR of the latest steps, newest last. */
  const exhaustAfrs = new Array<number>(MAX_TRANSPORT_DELAY_MS / STEP_MS + 1).fill(COLD_SENSOR.afr);
  let ridePoint: OperatingPoint = { rpm: IDLE_RPM, throttlePct: 0 };
  let laggedThrottlePct = 0;
  let mixtureDriftAfr = 0;
  let sensorAfr = COLD_SENSOR.afr;
  let coolantC = isColdStart ? AMBIENT_C : WARM_COOLANT_C;
  let remainingHeatingMs = isColdStart ? COLD_SENSOR.durationMs : 0;
  let unsimulatedMs = 0;

  function getOperatingPoint(engineMode: EngineMode): OperatingPoint {
    if (engineMode === 'ride') return ridePoint;
    return { rpm: engineMode === 'idle' ? IDLE_RPM : 0, throttlePct: 0 };
  }

  function computeCombustionAfr({ rpm, throttlePct }: OperatingPoint, trimTable: TrimTable) {
    const isFuelCut = throttlePct < 1 && rpm > 2200;
    if (rpm === 0 || isFuelCut) return FREE_AIR_AFR + 2 * mixtureDriftAfr;

    const { throttlePcts, afrs } = IDEAL_AFR_CURVE;
    const idealAfr = interpolateAxis(afrs, findAxisInterval(throttlePcts, throttlePct));
    const requiredFuel = 100 + getRequiredTrim(rpm, throttlePct);
    const deliveredFuel = 100 + interpolateTrim(trimTable, rpm, throttlePct);
    const transientAfr = clamp((throttlePct - laggedThrottlePct) * 0.15, -1, 2);
    return (idealAfr * requiredFuel) / deliveredFuel + transientAfr + mixtureDriftAfr;
  }

  function simulateStep({ engineMode, trimTable }: EngineInputs) {
    if (engineMode === 'ride') ridePoint = advanceSession(STEP_MS);
    const point = getOperatingPoint(engineMode);
    laggedThrottlePct = applyLag(laggedThrottlePct, point.throttlePct, STEP_MS, 200);
    // An Ornstein-Uhlenbeck process with SD 0.33; with sensor noise, the SD within a cell is 0.35.
    mixtureDriftAfr = applyLag(mixtureDriftAfr, 0, STEP_MS, 500) + random.getNormal(0.065);

    exhaustAfrs.shift();
    exhaustAfrs.push(computeCombustionAfr(point, trimTable));
    const transportDelayMs = clamp(400_000 / point.rpm, 60, MAX_TRANSPORT_DELAY_MS);
    const arrivingAfr = exhaustAfrs.at(-1 - Math.round(transportDelayMs / STEP_MS)) ?? sensorAfr;
    sensorAfr = applyLag(sensorAfr, arrivingAfr, STEP_MS, SENSOR_LAG_MS);

    if (engineMode === 'off') return;
    coolantC = applyLag(coolantC, WARM_COOLANT_C + point.throttlePct / 10, STEP_MS, 120_000);
    remainingHeatingMs -= STEP_MS;
  }

  return (elapsedMs, inputs) => {
    for (unsimulatedMs += elapsedMs; unsimulatedMs >= STEP_MS; unsimulatedMs -= STEP_MS) {
      simulateStep(inputs);
    }
    const { rpm, throttlePct } = getOperatingPoint(inputs.engineMode);
    return {
      rpm: rpm === 0 ? 0 : Math.round(rpm + random.getNormal(12)),
      tpsRaw: Math.round(convertThrottleToRaw(throttlePct) + random.getNormal(0.4)),
      afr: remainingHeatingMs > 0 ? COLD_SENSOR.afr : sensorAfr + random.getNormal(0.12),
      coolantC,
      intakeC: AMBIENT_C + (coolantC - AMBIENT_C) * 0.19,
      batteryV: rpm === 0 ? 12.6 : 14.1,
    };
  };
}
