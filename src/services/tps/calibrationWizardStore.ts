import { createStore } from 'zustand/vanilla';
import type { UnsteadyStatus } from '../../domain/tps/throttleCapture';
import type { TpsRange } from '../../domain/tps/tpsCalibration';

/** Each step carries the captures that precede it. `sweep` follows a verified write. */
export type CalibrationStep =
  | { name: 'closed' }
  | { name: 'open'; closedRaw: number }
  | { name: 'review' | 'sweep'; range: TpsRange };

export type CaptureRejection =
  { reason: UnsteadyStatus } | { reason: 'travelTooSmall'; range: TpsRange };

export interface CalibrationWizardState {
  step: CalibrationStep;
  /** Why the latest capture of this step was rejected. */
  rejection: CaptureRejection | null;
}

export const createCalibrationWizardStore = () =>
  createStore<CalibrationWizardState>(() => ({ step: { name: 'closed' }, rejection: null }));
