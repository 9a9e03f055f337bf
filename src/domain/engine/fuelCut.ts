import type { OperatingPoint } from '../fuelMap/trimTable';

const OVERRUN = { maxOpeningPct: 1.5, minRpm: 2000 };
const FUEL_CUT = { maxOpeningPct: 10, minAfr: 17.5 };

/** Engine braking. `restingTpsPct` is what the closed throttle reads. */
export function isOverrun({ rpm, tpsPct }: OperatingPoint, restingTpsPct = 0): boolean {
  return tpsPct < restingTpsPct + OVERRUN.maxOpeningPct && rpm > OVERRUN.minRpm;
}

/** Some engines cut fuel with the throttle slightly open, which only the AFR reveals. */
export function isFuelCut(
  { tpsPct, afr }: { tpsPct: number; afr: number | null },
  restingTpsPct = 0,
): boolean {
  return tpsPct < restingTpsPct + FUEL_CUT.maxOpeningPct && afr !== null && afr >= FUEL_CUT.minAfr;
}
