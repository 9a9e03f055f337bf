import { createStore } from 'zustand/vanilla';
import { findTpsRaw } from '../../domain/tps/diagnostics';
import type { DiagnosticReading } from '../../domain/protocol/commands';
import {
  CAPTURE_POLL_INTERVAL_MS,
  CAPTURE_READING_COUNT,
  evaluateSteadiness,
  type Steadiness,
} from '../../domain/tps/throttleCapture';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { EcuServices } from '../ecu/createEcuServices';
import type { Diagnostics } from './diagnostics';

/** Keeps the latest raw readings that were taken without a gap and while calibration was allowed. */
export interface ThrottleSampler {
  store: ReadonlyStore<Steadiness>;
  /** Samples until the returned function is called. */
  startSampling: () => () => void;
  discardReadings: () => void;
  /** Evaluated from the latest reading's timestamp, so it is right even if timers were suspended. */
  getSteadiness: () => Steadiness;
}

export function createThrottleSampler(
  { guards }: EcuServices,
  diagnostics: Diagnostics,
): ThrottleSampler {
  const store = createStore<Steadiness>(() => ({ status: 'stale' }));
  /** Null until the first reply after a discard, which may have been sampled before the discard. */
  let rawReadings: number[] | null = null;

  function updateSteadiness() {
    const { readings, isStale } = diagnostics.store.getState();
    const hasFreshReading = !isStale && findTpsRaw(readings) !== null;
    store.setState(
      hasFreshReading ? evaluateSteadiness(rawReadings ?? []) : { status: 'stale' },
      true,
    );
  }

  function discardReadings() {
    rawReadings = null;
    updateSteadiness();
  }

  const isBlocked = () => guards.getBlockReason('calibration') !== null;

  function addReading(readings: DiagnosticReading[]) {
    const tpsRaw = findTpsRaw(readings);
    if (tpsRaw === null || isBlocked()) rawReadings = null;
    else rawReadings = rawReadings ? [...rawReadings, tpsRaw].slice(-CAPTURE_READING_COUNT) : [];
    updateSteadiness();
  }

  return {
    store,
    discardReadings,
    startSampling() {
      discardReadings();
      const cleanups = [
        diagnostics.onReadings(addReading),
        diagnostics.store.subscribe(({ isStale }) => {
          if (isStale) discardReadings();
        }),
        guards.onInputChange(() => {
          if (isBlocked()) discardReadings();
        }),
        diagnostics.startAutoRefresh(CAPTURE_POLL_INTERVAL_MS),
        discardReadings,
      ];
      return () => cleanups.forEach((cleanUp) => cleanUp());
    },
    getSteadiness() {
      diagnostics.updateStaleness();
      return store.getState();
    },
  };
}
