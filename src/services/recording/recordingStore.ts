import { createStore } from 'zustand/vanilla';
import type { Coverage } from '../../domain/recording/coverage';

export interface RecordingProgress {
  elapsedMs: number;
  sampleCount: number;
}

export interface RecordingState extends RecordingProgress {
  /** `saving` lasts from the end of a ride until all of it is in the database. */
  status: 'idle' | 'recording' | 'saving';
  /** The active session. Null exactly while the status is `idle`. */
  sessionId: string | null;
  /** True from a failed write until the next successful one. */
  hasSaveFailed: boolean;
  /** Of the samples that are stored. Null while there is no active session. */
  coverage: Coverage | null;
}

export const IDLE_RECORDING_STATE: RecordingState = {
  status: 'idle',
  sessionId: null,
  elapsedMs: 0,
  sampleCount: 0,
  hasSaveFailed: false,
  coverage: null,
};

export const createRecordingStore = () => createStore<RecordingState>(() => IDLE_RECORDING_STATE);
