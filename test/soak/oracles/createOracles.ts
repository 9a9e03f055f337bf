import type { SoakContext } from '../soakContext';
import { createMapOracle } from './mapOracle';
import { createResourceOracle } from './resourceOracle';
import { createRideOracle } from './rideOracle';
import { createWriteOracle } from './writeOracle';

export type Oracles = ReturnType<typeof createOracles>;

export function createOracles(context: SoakContext) {
  const mapOracle = createMapOracle(context);
  return {
    mapOracle,
    rideOracle: createRideOracle(context),
    writeOracle: createWriteOracle(context, mapOracle),
    resourceOracle: createResourceOracle(context),
  };
}
