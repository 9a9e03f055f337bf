import { createStore } from 'zustand/vanilla';
import type { Telemetry } from '../domain/ecu/telemetry';

export interface TelemetryState {
  /** The latest reading. It stays after a drop, as stale. */
  telemetry: Telemetry | null;
  isStale: boolean;
}

export const createTelemetryStore = () =>
  createStore<TelemetryState>(() => ({ telemetry: null, isStale: true }));
