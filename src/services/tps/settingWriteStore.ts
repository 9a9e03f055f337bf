import { createStore } from 'zustand/vanilla';
import type { UserMessage } from '../../utils/appError';

/** The latest write of a calibration or of spoof settings. */
export type SettingWriteState =
  | { status: 'idle' | 'writing' | 'verified'; failure?: undefined }
  | { status: 'failed'; failure: UserMessage };

export const createSettingWriteStore = () =>
  createStore<SettingWriteState>(() => ({ status: 'idle' }));
