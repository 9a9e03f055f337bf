import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import {
  advanceDetector,
  getActiveWarnings,
  INITIAL_DETECTOR_STATE,
  type EngineWarning,
} from '../../domain/warnings/engineWarnings';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { ServiceContext } from '../serviceContext';
import type { LiveData } from '../ecu/liveData';

interface EngineWarningState {
  /** Empty while telemetry is stale. */
  warnings: EngineWarning[];
}

interface WarningMonitor {
  store: ReadonlyStore<EngineWarningState>;
}

interface WarningDependencies extends ServiceContext {
  liveData: LiveData;
}

/** Evaluates every frame but updates the store with the display, so a burst shows only its final state. */
export function createWarningMonitor({ liveData, onDispose }: WarningDependencies): WarningMonitor {
  const store = createStore<EngineWarningState>(() => ({ warnings: [] }));
  let detectorState = INITIAL_DETECTOR_STATE;

  onDispose(
    liveData.onTelemetry((reading) => {
      detectorState = advanceDetector(detectorState, reading);
    }),
  );
  onDispose(
    liveData.store.subscribe(({ isStale }) => {
      const warnings = isStale ? [] : getActiveWarnings(detectorState);
      if (!shallow(warnings, store.getState().warnings)) store.setState({ warnings });
    }),
  );

  return { store };
}
