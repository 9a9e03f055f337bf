import memoize from 'lodash/memoize';
import type { TrimTable } from '../../../src/domain/fuelMap/trimTable';
import { findTrimTableViolation } from '../../../src/domain/fuelMap/trimTableRules';
import type { Clock } from '../../../src/platform/clock';
import type { ReplayRow } from '../engine/csvReplay';
import { createEngineModel, type EngineConfig } from '../engine/engineModel';
import type { OptionsStore, SensorReadings } from '../options';
import type { Random } from '../random';

/** Bounds the work of one reading after a long time without any. */
const MAX_SIMULATED_GAP_MS = 1000;
const NEUTRAL_TABLE: TrimTable = { rpmBreakpoints: [0], tpsBreakpoints: [0], cells: [[0]] };

export interface Sensors {
  getUptimeMs: () => number;
  /** Sets the uptime counter, which then runs on from `uptimeMs`. */
  setUptimeMs: (uptimeMs: number) => void;
  read: (uptimeMs?: number) => SensorReadings;
  /** While non-null, these readings replace the engine model's. */
  setReplayReadings: (readings: ReplayRow['readings'] | null) => void;
}

/** What the controller measures: the engine model, under a replayed log, under the overrides. */
export function createSensors(
  options: OptionsStore,
  clock: Clock,
  random: Random,
  engineConfig?: EngineConfig,
): Sensors {
  const advanceEngine = createEngineModel(random, engineConfig);
  const getAppliedTable = memoize((table: TrimTable) =>
    findTrimTableViolation(table) ? NEUTRAL_TABLE : table,
  );
  getAppliedTable.cache = new WeakMap();
  let bootMs = clock.getMonotonicMs();
  let lastReadUptimeMs = 0;
  let replayReadings: ReplayRow['readings'] | null = null;

  const getUptimeMs = () => clock.getMonotonicMs() - bootMs;

  return {
    getUptimeMs,
    setUptimeMs(uptimeMs) {
      bootMs = clock.getMonotonicMs() - uptimeMs;
      lastReadUptimeMs = uptimeMs;
    },
    read(uptimeMs = getUptimeMs()) {
      const state = options.getState();
      const elapsedMs = Math.max(0, uptimeMs - lastReadUptimeMs);
      lastReadUptimeMs += elapsedMs;
      const engineReadings = advanceEngine(Math.min(elapsedMs, MAX_SIMULATED_GAP_MS), {
        ...state,
        trimTable: getAppliedTable(state.trimTable),
      });
      return { ...engineReadings, ...replayReadings, ...state.sensorOverrides };
    },
    setReplayReadings(readings) {
      replayReadings = readings;
    },
  };
}
