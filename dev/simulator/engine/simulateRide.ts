import round from 'lodash/round';
import type { Sample } from '../../../src/domain/recording/session';
import { computeTpsPct } from '../../../src/domain/tps/tpsCalibration';
import type { TrimTable } from '../../../src/domain/fuelMap/trimTable';
import { THROTTLE_SENSOR_RANGE } from '../options';
import { createRandom } from '../random';
import { createEngineModel, type EngineConfig } from './engineModel';

interface RideConfig extends EngineConfig {
  seed: number;
  trimTable: TrimTable;
  minuteCount: number;
  sampleRateHz: number;
}

/** The samples of a road ride, straight from the engine model, with no link or recorder. */
export function simulateRide({
  seed,
  trimTable,
  minuteCount,
  sampleRateHz,
  ...engineConfig
}: RideConfig): Sample[] {
  const advanceEngine = createEngineModel(createRandom(seed), engineConfig);
  const intervalMs = 1000 / sampleRateHz;
  return Array.from({ length: minuteCount * 60 * sampleRateHz }, (_element, index) => {
    const { tpsRaw, afr, ...readings } = advanceEngine(intervalMs, {
      engineMode: 'ride',
      trimTable,
    });
    const tpsPct = computeTpsPct(tpsRaw, THROTTLE_SENSOR_RANGE);
    return { t: index * intervalMs, tpsPct, afr: afr && round(afr, 2), ...readings };
  });
}
