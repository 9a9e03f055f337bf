import { findAxisInterval, interpolateAxis } from '../../../src/domain/fuelMap/interpolation';

/** What one engine needs. The app cannot read it. */
export interface FuelDemand {
  /** The AFR at which the engine runs best. */
  getIdealAfr?: (throttlePct: number) => number;
  /** The trim that gives the ideal AFR. */
  getRequiredTrim?: (rpm: number, throttlePct: number) => number;
}

/** Leaner at cruise and richer wide open than the app's default targets. */
const IDEAL_AFR_CURVE = { throttlePcts: [10, 40, 100], afrs: [14, 13.6, 12.8] };

function getDefaultIdealAfr(throttlePct: number): number {
  const { throttlePcts, afrs } = IDEAL_AFR_CURVE;
  return interpolateAxis(afrs, findAxisInterval(throttlePcts, throttlePct));
}

const computeGaussian = (value: number, center: number, width: number) =>
  Math.exp(-(((value - center) / width) ** 2));

/** On the factory map: about AFR 16 at light cruise, and 0.3 over the app's target under load. */
function getDefaultRequiredTrim(rpm: number, throttlePct: number): number {
  const load = Math.min(1, throttlePct / 50);
  const midrange = computeGaussian(rpm, 6300, 2700);
  const cruise = computeGaussian(throttlePct, 10, 16) * computeGaussian(rpm, 3600, 1500);
  return 4 + load * (10 * midrange - 2) + 7 * cruise - 4 * computeGaussian(rpm, 1250, 900);
}

/** The steady, open-loop AFR at a trim of 0. */
export function computeUntrimmedAfr(
  { getIdealAfr = getDefaultIdealAfr, getRequiredTrim = getDefaultRequiredTrim }: FuelDemand,
  rpm: number,
  throttlePct: number,
): number {
  return getIdealAfr(throttlePct) * (1 + getRequiredTrim(rpm, throttlePct) / 100);
}

/** The trim at which the steady, open-loop AFR equals `targetAfr`. */
export function computeTrimForTarget(
  demand: FuelDemand,
  rpm: number,
  throttlePct: number,
  targetAfr: number,
): number {
  return 100 * (computeUntrimmedAfr(demand, rpm, throttlePct) / targetAfr - 1);
}
