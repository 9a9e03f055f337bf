import { resolveSerial } from '../../domain/ecu/device';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import { sleep } from '../../platform/clock';
import {
  isPairingFailure,
  TransportError,
  type TransportErrorCode,
} from '../../platform/transportError';
import { assertAttemptActive, attemptConnection } from './attemptConnection';
import { ATTEMPT_INTERVAL_MS, ATTEMPT_PLANS, type AttemptPlan } from './attemptPlans';
import { createConnectionStore, DISCONNECTED_STATE, type ConnectionState } from './connectionStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { OperationLock } from '../guards/operationLock';
import type { PreferencesService } from '../preferences/preferencesService';
import type { ServiceContext } from '../serviceContext';
import type { WriteLog } from '../writeLog/writeLog';
import type { EcuLink } from './link/ecuLink';
import { saveController } from './saveController';
import { startTelemetryWatchdog } from './telemetryWatchdog';

/** The one state machine that owns the connection. */
export interface ConnectionManager {
  store: ReadonlyStore<ConnectionState>;
  /** Makes one attempt and links the device. Resolves to false if it failed or was superseded. */
  connect: (deviceId: string) => Promise<boolean>;
  /** Starts the attempts to the linked device, unless connected or already trying. */
  reconnect: () => void;
  disconnect: () => void;
  /** Sends `getInfo`, then updates the store and the database. Resolves to the committed log entries. */
  refreshController: () => Promise<WriteLogEntry[]>;
  /** Makes the next connection discard the phone's GATT cache, as needed after a firmware update. */
  requestGattRefresh: () => void;
}

interface ConnectionDependencies extends ServiceContext {
  link: EcuLink;
  preferences: PreferencesService;
  operationLock: OperationLock;
  writeLog: WriteLog;
}

/** `connectionFailed` stands for every failure of the radio link. */
function getFailureCode(error: unknown): TransportErrorCode {
  const code = error instanceof TransportError ? error.code : 'connectionFailed';
  return code === 'disconnected' || code === 'writeFailed' ? 'connectionFailed' : code;
}

export function createConnectionManager(dependencies: ConnectionDependencies): ConnectionManager {
  const { link, clock, bluetooth, lifecycle, preferences, backgroundErrors, onDispose } =
    dependencies;
  const store = createConnectionStore();
  let attemptLoop = new AbortController();
  let connectionCount = 0;
  let shouldRefreshGatt = false;
  let isWaitingWithoutTimeout = false;

  /** Without timers, only a connect with no timeout brings the link back for a recording. */
  const shouldWaitWithoutTimeout = () =>
    !dependencies.backgroundTask.canRunTimers &&
    !lifecycle.isForeground() &&
    dependencies.operationLock.store.getState() === 'recording';

  function setState(state: Partial<ConnectionState>) {
    store.setState({ ...DISCONNECTED_STATE, ...state });
  }

  function abandonConnection() {
    attemptLoop.abort();
    link.disconnect();
  }

  function disconnect() {
    abandonConnection();
    setState({});
  }

  function monitorTelemetry(deviceId: string, signal: AbortSignal) {
    startTelemetryWatchdog(dependencies, signal, {
      onStatus(telemetryStatus) {
        if (telemetryStatus !== store.getState().telemetryStatus)
          store.setState({ telemetryStatus });
      },
      onTimeout: () => void runAttempts(deviceId, ATTEMPT_PLANS.afterTelemetryTimeout),
    });
  }

  async function runAttempt(deviceId: string, plan: AttemptPlan, signal: AbortSignal) {
    const info = await attemptConnection(dependencies, deviceId, {
      timeoutMs: isWaitingWithoutTimeout ? null : plan.timeoutMs,
      isTelemetryRequired: plan.telemetryStatus === 'missing',
      shouldRefreshGatt,
      signal,
    });
    assertAttemptActive(signal);
    link.assertConnected();

    monitorTelemetry(deviceId, signal);
    shouldRefreshGatt = false;
    const serial = resolveSerial(info, deviceId);
    const controller = { ...info, serial, deviceId, connectionNumber: ++connectionCount };
    setState({ status: 'connected', deviceId, controller });
    await Promise.all([
      preferences.linkDevice(deviceId, serial),
      saveController(dependencies, controller),
    ]).catch(backgroundErrors.emit);
  }

  async function runAttempts(deviceId: string, plan: AttemptPlan): Promise<boolean> {
    abandonConnection();
    const { signal } = (attemptLoop = new AbortController());
    const isAbandoned = () => signal.aborted;
    // Read from the store, where a return to the foreground restarts the count.
    const getAttemptNumber = () => store.getState().attemptNumber;

    for (let attemptNumber = 1; !isAbandoned(); attemptNumber = getAttemptNumber() + 1) {
      const status = attemptNumber === 1 ? plan.initialStatus : 'reconnecting';
      const nextAttemptMs = clock.getMonotonicMs() + ATTEMPT_INTERVAL_MS;
      isWaitingWithoutTimeout = shouldWaitWithoutTimeout();
      setState({ status, deviceId, attemptNumber, telemetryStatus: plan.telemetryStatus });
      try {
        await runAttempt(deviceId, plan, signal);
        return true;
      } catch (error) {
        if (isAbandoned()) break;
        dependencies.logger.logError('connection attempt', error);
        link.disconnect();
        const failureCode = getFailureCode(error);
        const isRetryable = failureCode === 'connectionFailed' || failureCode === 'noData';
        if (!isRetryable || getAttemptNumber() === plan.attemptCount) {
          setState({ deviceId, failureCode });
          break;
        }
      }
      if (!shouldWaitWithoutTimeout()) {
        await sleep(clock, nextAttemptMs - clock.getMonotonicMs(), signal);
      }
    }
    return false;
  }

  function reconnect() {
    const { linkedDeviceId } = preferences.store.getState();
    if (linkedDeviceId === null || store.getState().status !== 'disconnected') return;
    void runAttempts(linkedDeviceId, ATTEMPT_PLANS.linkedDevice);
  }

  /** The cause of the last failure may be gone, so it is cleared and, where safe, retried. */
  function retryAfterFailure() {
    const { deviceId, failureCode } = store.getState();
    if (failureCode === null) return;
    setState({ deviceId });
    const isLinkedDevice = deviceId === preferences.store.getState().linkedDeviceId;
    // Another attempt would show the pairing prompt again, so only the rider starts one.
    if (isLinkedDevice && !isPairingFailure(failureCode)) reconnect();
  }

  function restartAttemptsIfModeChanged() {
    const { status, deviceId } = store.getState();
    if (status !== 'reconnecting' || deviceId === null) return;
    if (isWaitingWithoutTimeout !== shouldWaitWithoutTimeout()) {
      void runAttempts(deviceId, ATTEMPT_PLANS.afterDrop);
    }
  }

  function handleDrop() {
    const { controller } = store.getState();
    if (controller) void runAttempts(controller.deviceId, ATTEMPT_PLANS.afterDrop);
  }

  function handleForegroundChange(isForeground: boolean) {
    restartAttemptsIfModeChanged();
    if (!isForeground) return;
    if (store.getState().status === 'reconnecting') store.setState({ attemptNumber: 1 });
    else retryAfterFailure();
  }

  onDispose(disconnect);
  onDispose(link.onDrop(handleDrop));
  onDispose(lifecycle.onForegroundChange(handleForegroundChange));
  onDispose(
    bluetooth.onAvailabilityChange((availability) => {
      // Switching Bluetooth off does not always produce a disconnect event.
      if (availability === 'ready') retryAfterFailure();
      else handleDrop();
    }),
  );

  return {
    store,
    reconnect,
    disconnect,
    async connect(deviceId) {
      const state = store.getState();
      if (state.deviceId === deviceId && state.status === 'connected') return true;
      if (state.deviceId === deviceId && state.status === 'connecting') return false;
      return runAttempts(deviceId, ATTEMPT_PLANS.newDevice);
    },
    async refreshController() {
      const previous = store.getState().controller;
      const info = await link.send('getInfo', {});
      const current = store.getState().controller;
      if (!current || current.connectionNumber !== previous?.connectionNumber) {
        throw new TransportError('disconnected');
      }
      const controller = { ...current, ...info, serial: current.serial };
      store.setState({ controller });
      return (await saveController(dependencies, controller).catch(backgroundErrors.emit)) ?? [];
    },
    requestGattRefresh() {
      shouldRefreshGatt = true;
    },
  };
}
