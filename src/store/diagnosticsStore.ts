import { createStore } from 'zustand/vanilla';
import type { DiagnosticReading } from '../domain/protocol/commands';

export interface DiagnosticsState {
  /** The rows of the latest `getDiag` reply. They stay after a drop, as stale. */
  readings: DiagnosticReading[] | null;
  isStale: boolean;
}

export const createDiagnosticsStore = () =>
  createStore<DiagnosticsState>(() => ({ readings: null, isStale: true }));
