import isEqual from 'lodash/isEqual';
import type { CommandParameters } from '../../domain/protocol/commands';
import type { ConnectedController } from '../ecu/connectionStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { createSettingWriteStore, type SettingWriteState } from './settingWriteStore';
import { getUserMessage, type UserMessage } from '../../utils/appError';
import type { EcuServices } from '../ecu/createEcuServices';
import { CommandRejectedError } from '../ecu/link/commandErrors';
import { createPersistentWriteSender } from '../ecu/link/persistentWriteSender';
import { runWhileConnected } from '../ecu/runWhileConnected';
import { GuardError } from '../guards/guardError';
import type { GuardScope } from '../guards/guards';

/** Each command's guard, and the field of `getInfo` that reports what it stored. */
const SETTING_COMMANDS = {
  calTps: { operation: 'calibration', infoField: 'tpsCalibration' },
  setSpoof: { operation: 'spoofWrite', infoField: 'spoofSettings' },
} as const;

const MISMATCH_MESSAGE: UserMessage = {
  title: 'Write not verified',
  detail: 'The controller does not hold the values that were sent.',
};

const NO_READ_BACK_MESSAGE: UserMessage = {
  title: 'Write not verified',
  detail: 'The controller did not respond. Mainjet checks what it holds as soon as it reconnects.',
};

const ENGINE_STARTED_MESSAGE: UserMessage = {
  title: 'Write stopped',
  detail: 'The engine started, or its live data stopped, during the write.',
};

/** A failure stays on screen after its cause has gone, so it must not repeat a guard's request. */
function describeSendError(error: unknown): UserMessage {
  const isRejectedForEngine =
    error instanceof CommandRejectedError && error.code === 'engineRunning';
  return isRejectedForEngine || error instanceof GuardError
    ? ENGINE_STARTED_MESSAGE
    : getUserMessage(error);
}

export interface SettingWriter<Value> {
  store: ReadonlyStore<SettingWriteState>;
  /** Rejects only if a guard blocks the start. Every later outcome is set in `store`. */
  write: (value: Value, assertPrecondition?: () => void) => Promise<void>;
  /** Discards the outcome of a finished write. */
  reset: () => void;
}

/**
 * Writes a setting and reads it back with `getInfo`. Afterwards the connection either reports what
 * the controller holds or has ended, in which case the next connection's `getInfo` is the read-back.
 */
export function createSettingWriter<Name extends keyof typeof SETTING_COMMANDS>(
  services: EcuServices,
  commandName: Name,
  onVerified?: (value: CommandParameters<Name>, serial: string) => Promise<unknown>,
): SettingWriter<CommandParameters<Name>> {
  type Value = CommandParameters<Name>;
  const { link, connection, guards, phone, backgroundErrors, onDispose } = services;
  const { operation, infoField } = SETTING_COMMANDS[commandName];
  const store = createSettingWriteStore();
  const sendWrite = createPersistentWriteSender(link);
  let unverifiedWrite: { value: Value; deviceId: string } | null = null;

  function setOutcome(failure: UserMessage | null) {
    store.setState(failure ? { status: 'failed', failure } : { status: 'verified' }, true);
    phone.playHaptic(failure ? 'rejection' : 'success');
  }

  async function readBack({ connectionNumber }: ConnectedController) {
    const isSameConnection = () =>
      connection.store.getState().controller?.connectionNumber === connectionNumber;
    try {
      return await connection.refreshController();
    } catch {
      // The settings in the connection store may now be outdated, and only a new connection reads them again.
      if (isSameConnection()) link.reportDrop();
      return null;
    }
  }

  async function verifyValue(value: Value, controller: ConnectedController) {
    if (!isEqual(controller[infoField], value)) return false;
    await onVerified?.(value, controller.serial).catch(backgroundErrors.emit);
    return true;
  }

  /** Resolves to the failure, or to null if the write is verified. */
  async function sendAndVerify(
    value: Value,
    scope: GuardScope,
    assertCallerPrecondition?: () => void,
  ) {
    let sendError: unknown = null;
    try {
      await sendWrite(commandName, value, {
        assertPrecondition() {
          scope.assertStillAllowed();
          assertCallerPrecondition?.();
        },
      });
    } catch (error) {
      // Unless the controller rejected it, the command may have been executed.
      sendError = error;
    }

    const controller = await readBack(scope.controller);
    // After `storageFailure`, matching values may be in the controller's RAM only.
    if (sendError instanceof CommandRejectedError) return describeSendError(sendError);
    if (!controller) {
      unverifiedWrite = { value, deviceId: scope.controller.deviceId };
      return NO_READ_BACK_MESSAGE;
    }
    if (await verifyValue(value, controller)) return null;
    return sendError ? describeSendError(sendError) : MISMATCH_MESSAGE;
  }

  async function verifyAfterReconnect(controller: ConnectedController) {
    if (unverifiedWrite?.deviceId !== controller.deviceId) return;
    const { value } = unverifiedWrite;
    setStatus('writing');
    setOutcome((await verifyValue(value, controller)) ? null : MISMATCH_MESSAGE);
  }

  function setStatus(status: 'idle' | 'writing') {
    unverifiedWrite = null;
    store.setState({ status }, true);
  }

  onDispose(runWhileConnected(connection, (controller) => void verifyAfterReconnect(controller)));

  return {
    store,
    async write(value, assertPrecondition) {
      const failure = await guards.runExclusive(operation, (scope) => {
        setStatus('writing');
        return sendAndVerify(value, scope, assertPrecondition);
      });
      setOutcome(failure);
    },
    reset() {
      if (store.getState().status !== 'writing') setStatus('idle');
    },
  };
}
