import { isFirmwareSupported } from '../firmware/firmwareVersion';
import type { EngineState } from '../ecu/telemetry';

/** At most one of these runs at a time. */
export type ExclusiveOperation =
  'mapWrite' | 'calibration' | 'spoofWrite' | 'firmwareUpdate' | 'recording';

/** A backup or its restore needs no controller, but occupies the database that the others need. */
export type LockHolder = ExclusiveOperation | 'backup';

/** A disconnect during such an operation would leave the controller in an unverified state. */
export const isChangingController = (operation: LockHolder | null) =>
  operation !== null && operation !== 'recording' && operation !== 'backup';

/** `read` is any rider-initiated command that changes nothing on the controller. */
export type GuardedOperation = ExclusiveOperation | 'read';

export type BlockReason =
  | 'notConnected'
  | 'firmwareUnsupported'
  | 'engineRunning'
  | 'engineChecking'
  | 'engineStateUnknown'
  | 'noData'
  | 'recordingActive'
  | 'backupActive'
  | 'operationActive';

export interface GuardInputs {
  /** Null while no controller is connected. */
  firmwareVersion: string | null;
  engineState: EngineState;
  isReceivingTelemetry: boolean;
  /** The holder of the operation lock, unless that is the caller. */
  otherOperation: LockHolder | null;
}

interface Requirements {
  needsSupportedFirmware: boolean;
  needsStoppedEngine: boolean;
}

const REQUIREMENTS: Record<GuardedOperation, Requirements> = {
  mapWrite: { needsSupportedFirmware: true, needsStoppedEngine: true },
  calibration: { needsSupportedFirmware: true, needsStoppedEngine: true },
  spoofWrite: { needsSupportedFirmware: true, needsStoppedEngine: false },
  firmwareUpdate: { needsSupportedFirmware: false, needsStoppedEngine: true },
  recording: { needsSupportedFirmware: false, needsStoppedEngine: false },
  read: { needsSupportedFirmware: true, needsStoppedEngine: false },
};

const ENGINE_BLOCK_REASONS: Record<Exclude<EngineState, 'stopped'>, BlockReason> = {
  running: 'engineRunning',
  checking: 'engineChecking',
  unknown: 'engineStateUnknown',
};

/** Returns the first reason that `operation` must not run, or null if it is allowed. */
export function evaluateGuards(
  operation: GuardedOperation,
  { firmwareVersion, engineState, isReceivingTelemetry, otherOperation }: GuardInputs,
): BlockReason | null {
  const { needsSupportedFirmware, needsStoppedEngine } = REQUIREMENTS[operation];
  if (firmwareVersion === null) return 'notConnected';
  if (needsSupportedFirmware && !isFirmwareSupported(firmwareVersion)) return 'firmwareUnsupported';
  if (needsStoppedEngine && engineState !== 'stopped') return ENGINE_BLOCK_REASONS[engineState];
  if (otherOperation === 'recording') return operation === 'read' ? null : 'recordingActive';
  if (otherOperation === 'backup') return 'backupActive';
  if (otherOperation !== null) return 'operationActive';
  return operation === 'recording' && !isReceivingTelemetry ? 'noData' : null;
}
