import {
  serializeSetting,
  type SettingSubject,
  type SettingValues,
} from '../../domain/tps/settingValues';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import type { EcuServices } from '../ecu/createEcuServices';
import { GuardError } from '../guards/guardError';
import type { GuardScope } from '../guards/guards';

/** Each subject's command, its guard, and the field of `getInfo` that reports what it stored. */
export const SETTING_COMMANDS = {
  calibration: { commandName: 'calTps', operation: 'calibration', infoField: 'tpsCalibration' },
  spoof: { commandName: 'setSpoof', operation: 'spoofWrite', infoField: 'spoofSettings' },
} as const;

export interface SettingWriteOptions {
  origin?: 'write' | 'restore';
  /** True if the rider has confirmed a spoof write to an engine that may be running. */
  canEngineRun?: boolean;
}

interface SettingWrite extends SettingWriteOptions {
  subject: SettingSubject;
  value: SettingValues[SettingSubject];
}

export interface SentSetting {
  /** Pending if the read-back or its commit failed. */
  entry: WriteLogEntry;
  sendError: unknown;
}

/**
 * Logs a write, sends it and reads it back. Rejects only if nothing was sent. Afterwards the
 * connection reports what the controller holds, or has ended so that the next one does.
 */
export async function sendSetting(
  { link, connection, liveData, writeLog, runTransaction }: EcuServices,
  { subject, value, origin = 'write', canEngineRun = false }: SettingWrite,
  { controller, assertStillAllowed }: GuardScope,
): Promise<SentSetting> {
  const { commandName, operation, infoField } = SETTING_COMMANDS[subject];

  function assertPrecondition() {
    assertStillAllowed();
    const engineState = liveData.getEngineState();
    if (canEngineRun || engineState === 'stopped') return;
    throw new GuardError(
      operation,
      engineState === 'running' ? 'engineRunning' : 'engineStateUnknown',
    );
  }

  assertPrecondition();
  const pendingEntry = await runTransaction((transaction) =>
    writeLog.beginWrite(transaction, {
      serial: controller.serial,
      subject,
      origin,
      valueBefore: serializeSetting(subject, controller[infoField]),
      valueAfter: serializeSetting(subject, value),
    }),
  );
  const sendError = await link.send(commandName, value, { assertPrecondition }).then(
    () => null,
    (error: unknown) => error,
  );
  const entry = writeLog.recordReply(pendingEntry, sendError);

  const settledEntries = await connection.refreshController().catch(() => {
    const connectionNumber = connection.store.getState().controller?.connectionNumber;
    if (connectionNumber === controller.connectionNumber) link.reportDrop();
  });
  return { entry: settledEntries?.find(({ id }) => id === entry.id) ?? entry, sendError };
}
