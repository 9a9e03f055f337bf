import { shallow } from 'zustand/vanilla/shallow';
import {
  advanceDetector,
  getActiveWarnings,
  INITIAL_DETECTOR_STATE,
} from '../../domain/warnings/engineWarnings';
import { createEngineWarningStore, type EngineWarningState } from '../../store/engineWarningStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { ServiceContext } from '../serviceContext';
import type { LiveData } from '../ecu/liveData';

interface WarningMonitor {
  store: ReadonlyStore<EngineWarningState>;
}

interface WarningDependencies extends ServiceContext {
  liveData: LiveData;
}

/** Evaluates every frame but publishes with the display, so a burst shows only its final state. */
export function createWarningMonitor({ liveData, onDispose }: WarningDependencies): WarningMonitor {
  const store = createEngineWarningStore();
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
