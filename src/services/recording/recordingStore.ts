import { createStore } from 'zustand/vanilla';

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
}

export const IDLE_RECORDING_STATE: RecordingState = {
  status: 'idle',
  sessionId: null,
  elapsedMs: 0,
  sampleCount: 0,
  hasSaveFailed: false,
};

export const createRecordingStore = () => createStore<RecordingState>(() => IDLE_RECORDING_STATE);
