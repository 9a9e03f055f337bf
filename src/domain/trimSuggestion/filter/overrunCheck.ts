import { isFuelCut, isOverrun } from '../../engine/fuelCut';
import type { Combustion } from './combustionPairing';

/** The sensor has recovered once its AFR has not fallen by `afrDrop` for `durationMs`. */
const RECOVERY = { afrDrop: 0.4, durationMs: 400 };

interface SensorState {
  t: number;
  afr: number;
  /** The leanest AFR from `t` until a fuel cut that starts then would show. */
  upcomingAfr: number;
}

/** Returns a function that takes each reading and says whether engine braking still affects it. */
export function createOverrunCheck() {
  let lastDrop: SensorState | null = null;

  return (sensor: SensorState, { rpm, throttleRange }: Combustion, restingTpsPct: number) => {
    const state = { rpm, tpsPct: throttleRange.minPct, afr: sensor.upcomingAfr };
    const isCut = isOverrun(state, restingTpsPct) || isFuelCut(state, restingTpsPct);
    if (isCut || (lastDrop && sensor.afr < lastDrop.afr - RECOVERY.afrDrop)) lastDrop = sensor;
    else if (lastDrop && Math.abs(sensor.t - lastDrop.t) >= RECOVERY.durationMs) lastDrop = null;
    return lastDrop !== null;
  };
}
