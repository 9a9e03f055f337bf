import clamp from 'lodash/clamp';
import { interpolateTrim } from '../../../src/domain/fuelMap/interpolation';
import type { TrimTable } from '../../../src/domain/fuelMap/trimTable';
import type { Random } from '../random';
import type { EngineBehaviors } from './engineBehaviors';
import { applyLag } from './firstOrderLag';
import { computeUntrimmedAfr, type FuelDemand } from './fuelDemand';
import { STEP_MS, type OperatingPoint } from './rider';

const FREE_AIR_AFR = 20;
const CLOSED_LOOP = { afr: 14.7, ditherAfr: 0.2, periodMs: 900, maxThrottlePct: 22, maxRpm: 6000 };
/** The AFR at an airflow of 1 while the fuel supply is saturated. */
const STARVED_AFR = 20;
const EXHAUST_LEAK = { afr: 16.8, maxWeight: 0.9, airflowWidth: 0.1 };

export interface EngineState extends OperatingPoint {
  isFuelCut: boolean;
}

/** Returns a function that gives the exhaust's AFR in the next `STEP_MS`. */
export function createCombustion(
  random: Random,
  demand: FuelDemand,
): (state: EngineState, inputs: EngineBehaviors & { trimTable: TrimTable }) => number {
  let laggedThrottlePct = 0;
  let driftAfr = 0;
  let ditherPhase = 0;

  return ({ rpm, throttlePct, isFuelCut }, inputs) => {
    laggedThrottlePct = applyLag(laggedThrottlePct, throttlePct, STEP_MS, 200);
    // An Ornstein-Uhlenbeck process with SD 0.33; with sensor noise, the SD within a cell is 0.35.
    driftAfr = applyLag(driftAfr, 0, STEP_MS, 500) + random.getNormal(0.065);
    ditherPhase += (2 * Math.PI * STEP_MS) / CLOSED_LOOP.periodMs;
    if (isFuelCut) return FREE_AIR_AFR + 2 * driftAfr;

    const isClosedLoop =
      inputs.hasClosedLoop &&
      throttlePct <= CLOSED_LOOP.maxThrottlePct &&
      rpm <= CLOSED_LOOP.maxRpm;
    const fuelFactor = 1 + interpolateTrim(inputs.trimTable, rpm, throttlePct) / 100;
    let afr = isClosedLoop
      ? CLOSED_LOOP.afr + CLOSED_LOOP.ditherAfr * Math.sin(ditherPhase) + driftAfr / 4
      : computeUntrimmedAfr(demand, rpm, throttlePct) / fuelFactor + driftAfr;
    afr += clamp((throttlePct - laggedThrottlePct) * 0.15, -1, 2);

    // 1 at full throttle and 10,000 rpm.
    const airflow = (rpm / 10_000) * Math.sqrt(throttlePct / 100);
    if (inputs.hasFuelStarvation) afr = Math.max(afr, STARVED_AFR * airflow + driftAfr);
    if (inputs.hasExhaustLeak) {
      const { maxWeight, airflowWidth } = EXHAUST_LEAK;
      afr += (EXHAUST_LEAK.afr - afr) * maxWeight * Math.exp(-((airflow / airflowWidth) ** 4));
    }
    return Math.min(afr, FREE_AIR_AFR);
  };
}
