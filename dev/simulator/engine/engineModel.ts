import { convertThrottleToRaw, type SensorReadings, type SimulatorOptions } from '../options';
import type { Random } from '../random';
import { createCombustion, type EngineState } from './combustion';
import type { EngineBehaviors } from './engineBehaviors';
import { applyLag } from './firstOrderLag';
import type { FuelDemand } from './fuelDemand';
import { IDLE_RPM, STEP_MS, type OperatingPoint } from './rider';
import { createRollOnRider } from './rollOnRider';
import { createSteadyRider } from './steadyRider';
import { createWidebandSensor } from './widebandSensor';

const AMBIENT_C = 18;
const WARM_COOLANT_C = 88;
const REV_LIMITER = { rpm: 9500, dropRpm: 200, periodMs: 170 };

export interface EngineConfig extends FuelDemand {
  /** Starts with ambient coolant and a wideband sensor that is still heating. */
  isColdStart?: boolean;
}

export type EngineInputs = EngineBehaviors &
  Pick<SimulatorOptions, 'engineMode' | 'riderStyle' | 'trimTable'>;

/** Returns a function that advances the engine by `elapsedMs` and reads its sensors. */
export function createEngineModel(
  random: Random,
  { isColdStart = false, ...demand }: EngineConfig = {},
): (elapsedMs: number, inputs: EngineInputs) => SensorReadings {
  const riders = { rollOn: createRollOnRider(random), steady: createSteadyRider(random) };
  const computeExhaustAfr = createCombustion(random, demand);
  const wideband = createWidebandSensor(random, isColdStart);
  let ridePoint: OperatingPoint = { rpm: IDLE_RPM, throttlePct: 0 };
  let coolantC = isColdStart ? AMBIENT_C : WARM_COOLANT_C;
  let limiterPhase = 0;
  let unsimulatedMs = 0;

  function getEngineState({ engineMode, hasRevLimiter }: EngineInputs): EngineState {
    if (engineMode === 'off') return { rpm: 0, throttlePct: 0, isFuelCut: true };
    if (engineMode === 'idle') return { rpm: IDLE_RPM, throttlePct: 0, isFuelCut: false };
    const { rpm, throttlePct } = ridePoint;
    const isOverrun = throttlePct < 1 && rpm > 2200;
    if (!hasRevLimiter || rpm < REV_LIMITER.rpm) return { rpm, throttlePct, isFuelCut: isOverrun };
    return {
      rpm: REV_LIMITER.rpm - REV_LIMITER.dropRpm * (1 - Math.abs(2 * limiterPhase - 1)),
      throttlePct,
      isFuelCut: isOverrun || limiterPhase < 0.5,
    };
  }

  function simulateStep(inputs: EngineInputs) {
    if (inputs.engineMode === 'ride') ridePoint = riders[inputs.riderStyle].next().value;
    limiterPhase = (limiterPhase + STEP_MS / REV_LIMITER.periodMs) % 1;
    const state = getEngineState(inputs);
    wideband.addExhaust(computeExhaustAfr(state, inputs), state.rpm, inputs);
    if (state.rpm === 0) return;
    coolantC = applyLag(coolantC, WARM_COOLANT_C + state.throttlePct / 10, STEP_MS, 120_000);
  }

  return (elapsedMs, inputs) => {
    for (unsimulatedMs += elapsedMs; unsimulatedMs >= STEP_MS; unsimulatedMs -= STEP_MS) {
      simulateStep(inputs);
    }
    const { rpm, throttlePct } = getEngineState(inputs);
    const sensedThrottlePct = Math.max(throttlePct, inputs.restingThrottlePct);
    return {
      rpm: rpm === 0 ? 0 : Math.round(rpm + random.getNormal(12)),
      tpsRaw: Math.round(convertThrottleToRaw(sensedThrottlePct) + random.getNormal(0.4)),
      afr: wideband.readAfr(inputs),
      coolantC,
      intakeC: AMBIENT_C + (coolantC - AMBIENT_C) * 0.19,
      batteryV: rpm === 0 ? 12.6 : 14.1,
    };
  };
}
