import { createStore } from 'zustand/vanilla';
import { findTpsRaw } from '../../domain/tps/diagnostics';
import type { DiagnosticReading } from '../../domain/protocol/commands';
import {
  CAPTURE_POLL_INTERVAL_MS,
  evaluateSteadiness,
  trimToWindow,
  type RawReading,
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
  /** If steady, takes one more reading first, since the grip may have moved after the latest poll. */
  confirmSteadiness: () => Promise<Steadiness>;
}

export function createThrottleSampler(
  { guards, clock }: EcuServices,
  diagnostics: Diagnostics,
): ThrottleSampler {
  const store = createStore<Steadiness>(() => ({ status: 'stale' }));
  /** Null until the first reply after a discard, which may have been sampled before the discard. */
  let rawReadings: RawReading[] | null = null;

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
    const timeMs = clock.getMonotonicMs();
    if (tpsRaw === null || isBlocked()) rawReadings = null;
    else rawReadings = rawReadings ? trimToWindow([...rawReadings, { tpsRaw, timeMs }]) : [];
    updateSteadiness();
  }

  function getSteadiness() {
    diagnostics.updateStaleness();
    return store.getState();
  }

  return {
    store,
    discardReadings,
    getSteadiness,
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
    async confirmSteadiness() {
      if (getSteadiness().status !== 'steady') return getSteadiness();
      return diagnostics.refresh().then(getSteadiness, (): Steadiness => ({ status: 'stale' }));
    },
  };
}
