import type { SoakContext } from '../soakContext';
import { createHistoryOracle } from './historyOracle';
import { createMapOracle } from './mapOracle';
import { createResourceOracle } from './resourceOracle';
import { createSessionOracle } from './sessionOracle';
import { createWriteOracle } from './writeOracle';

export type Oracles = ReturnType<typeof createOracles>;

export function createOracles(context: SoakContext) {
  const mapOracle = createMapOracle(context);
  return {
    mapOracle,
    historyOracle: createHistoryOracle(context),
    sessionOracle: createSessionOracle(context),
    writeOracle: createWriteOracle(context, mapOracle),
    resourceOracle: createResourceOracle(context),
  };
}
