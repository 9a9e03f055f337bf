import round from 'lodash/round';
import type { Sample } from '../../../src/domain/recording/session';
import { computeTpsPct } from '../../../src/domain/tps/tpsCalibration';
import type { TrimTable } from '../../../src/domain/fuelMap/trimTable';
import { DEFAULT_OPTIONS, THROTTLE_SENSOR_RANGE } from '../options';
import { createRandom } from '../random';
import { createEngineModel, type EngineConfig, type EngineInputs } from './engineModel';

export interface RideConfig extends EngineConfig, Partial<EngineInputs> {
  seed: number;
  trimTable: TrimTable;
  minuteCount: number;
  sampleRateHz: number;
}

/** The samples of a road ride, straight from the engine model, with no link or recorder. */
export function simulateRide({ seed, minuteCount, sampleRateHz, ...config }: RideConfig): Sample[] {
  const advanceEngine = createEngineModel(createRandom(seed), config);
  const inputs = { ...DEFAULT_OPTIONS, ...config };
  const intervalMs = 1000 / sampleRateHz;
  return Array.from({ length: minuteCount * 60 * sampleRateHz }, (_element, index) => {
    const { tpsRaw, afr, ...readings } = advanceEngine(intervalMs, inputs);
    const tpsPct = computeTpsPct(tpsRaw, THROTTLE_SENSOR_RANGE);
    return { t: index * intervalMs, tpsPct, afr: afr && round(afr, 2), ...readings };
  });
}
