import { createStore } from 'zustand/vanilla';
import type { EngineWarning } from '../domain/warnings/engineWarnings';

export interface EngineWarningState {
  /** Empty while telemetry is stale. */
  warnings: EngineWarning[];
}

export const createEngineWarningStore = () =>
  createStore<EngineWarningState>(() => ({ warnings: [] }));
