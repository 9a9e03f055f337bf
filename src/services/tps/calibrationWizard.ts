import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import type { BlockReason } from '../../domain/guards/guards';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import {
  createCalibrationWizardStore,
  type CalibrationStep,
  type CalibrationWizardState,
  type CaptureRejection,
} from './calibrationWizardStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { SettingWriteState } from './settingWriteStore';
import { AppError } from '../../utils/appError';
import type { EcuServices } from '../ecu/createEcuServices';
import { createSettingWriter } from './settingWriter';
import type { ThrottleSampler } from './throttleSampler';

/** The steps of a calibration. A pause keeps the captures; no step changes during a write. */
export interface CalibrationWizard {
  store: ReadonlyStore<CalibrationWizardState>;
  writeStore: ReadonlyStore<SettingWriteState>;
  getPauseReason: () => BlockReason | null;
  /** Advances, or sets `rejection`. Rejects while paused. */
  capture: () => Promise<void>;
  /** Writes the reviewed range, and advances if it is verified. Rejects while paused. */
  write: () => Promise<void>;
  goBack: () => void;
  restart: () => void;
}

export function createCalibrationWizard(
  services: EcuServices,
  sampler: ThrottleSampler,
): CalibrationWizard {
  const { guards, operationLock, preferences, phone, onDispose } = services;
  const store = createCalibrationWizardStore();
  const writer = createSettingWriter(services, 'calibration');

  function enterStep(step: CalibrationStep) {
    if (writer.store.getState().status === 'writing') return;
    writer.reset();
    sampler.discardReadings();
    store.setState({ step, rejection: null });
  }

  const restart = () => enterStep({ name: 'closed' });

  function getPauseReason() {
    const reason = guards.getBlockReason('calibration');
    const isOwnLock = operationLock.store.getState() === 'calibration';
    return reason === 'operationActive' && isOwnLock ? null : reason;
  }

  function assertNotPaused() {
    const reason = getPauseReason();
    if (reason === null) return;
    throw new AppError(`calibration is paused with reason ${reason}`, {
      title: 'Calibration is paused',
      detail: BLOCK_MESSAGES[reason].detail,
    });
  }

  function acceptCapture(nextStep: CalibrationStep) {
    phone.playHaptic('success');
    enterStep(nextStep);
  }

  function rejectCapture(rejection: CaptureRejection) {
    phone.playHaptic('rejection');
    store.setState({ rejection });
  }

  onDispose(
    writer.store.subscribe(({ status }) => {
      const { step } = store.getState();
      if (status === 'verified' && step.name === 'review') enterStep({ ...step, name: 'sweep' });
    }),
  );
  onDispose(
    preferences.store.subscribe(({ linkedSerial }, previousState) => {
      if (linkedSerial !== previousState.linkedSerial) restart();
    }),
  );

  return {
    store,
    writeStore: writer.store,
    getPauseReason,
    restart,
    async capture() {
      assertNotPaused();
      const { step } = store.getState();
      const steadiness = await sampler.confirmSteadiness();
      if (store.getState().step !== step) return;
      if (steadiness.status !== 'steady') {
        rejectCapture({ reason: steadiness.status });
      } else if (step.name === 'closed') {
        acceptCapture({ name: 'open', closedRaw: steadiness.medianRaw });
      } else if (step.name === 'open') {
        const range = { closedRaw: step.closedRaw, openRaw: steadiness.medianRaw };
        if (isCalibrated(range)) acceptCapture({ name: 'review', range });
        else rejectCapture({ reason: 'travelTooSmall', range });
      }
    },
    async write() {
      assertNotPaused();
      const { step } = store.getState();
      if (step.name !== 'review') return;
      const { linkedSerial } = preferences.store.getState();
      await writer.write(step.range);
      // During the write, a change of controller could not discard the captures.
      if (preferences.store.getState().linkedSerial !== linkedSerial) restart();
    },
    goBack() {
      const { step } = store.getState();
      if (step.name === 'review') enterStep({ name: 'open', closedRaw: step.range.closedRaw });
      else restart();
    },
  };
}
