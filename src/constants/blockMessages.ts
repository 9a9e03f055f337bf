import { OLDEST_SUPPORTED_VERSION } from '../domain/firmware/firmwareVersion';
import type { BlockReason } from '../domain/guards/guards';
import type { UserMessage } from '../utils/appError';

export const BLOCK_MESSAGES: Record<BlockReason, UserMessage> = {
  notConnected: {
    title: 'No controller connected',
    detail: 'Turn the ignition on and connect to your controller first.',
  },
  firmwareUnsupported: {
    title: 'Firmware too old; update',
    detail: `Tuning needs firmware ${OLDEST_SUPPORTED_VERSION} or newer.`,
  },
  engineRunning: {
    title: 'Stop the engine',
    detail: 'Use the kill switch and leave the ignition on. The key cuts the controller’s power.',
  },
  engineChecking: {
    title: 'Checking that the engine is off',
    detail: 'This takes a second.',
  },
  engineStateUnknown: {
    title: 'No live engine data',
    detail:
      'Mainjet has to see 0 rpm first. Stop the engine with the kill switch and leave the ignition on.',
  },
  noData: {
    title: 'No data from the controller',
    detail: 'There are no readings to record. Turn the ignition off and on, then try again.',
  },
  recordingActive: {
    title: 'Stop recording first',
    detail: 'A ride is stored with the controller’s settings, so they cannot change while it runs.',
  },
  backupActive: {
    title: 'Busy with a backup',
    detail: 'Wait for the backup or restore in Settings to finish, then try again.',
  },
  operationActive: {
    title: 'The controller is busy',
    detail: 'Wait for the write or update to finish, then try again.',
  },
};
