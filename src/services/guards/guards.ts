import {
  evaluateGuards,
  type BlockReason,
  type ExclusiveOperation,
  type GuardedOperation,
} from '../../domain/guards/guards';
import type { ConnectedController } from '../ecu/connectionStore';
import { waitForState } from '../../store/waitForState';
import type { Subscribe } from '../../utils/emitter';
import type { ConnectionManager } from '../ecu/connectionManager';
import type { LiveData } from '../ecu/liveData';
import { assertSameConnection } from './assertSameConnection';
import { GuardError } from './guardError';
import type { OperationLock } from './operationLock';

export interface GuardScope {
  /** The controller at the start of the operation. */
  controller: ConnectedController;
  /** Throws if the connection has changed or a guard now fails. Fits `assertPrecondition`. */
  assertStillAllowed: () => void;
}

export interface Guards {
  getBlockReason: (operation: GuardedOperation) => BlockReason | null;
  /** Emits whenever a result of `getBlockReason` may have changed. */
  onInputChange: Subscribe<void>;
  /** Throws a `GuardError` if `operation` is blocked; otherwise returns the connected controller. */
  assertAllowed: (operation: GuardedOperation) => ConnectedController;
  /** `assertAllowed`, after the wait for a recording's first frame or for a pending engine stop. */
  waitUntilAllowed: (operation: ExclusiveOperation) => Promise<ConnectedController>;
  /** Waits for a pending engine stop, checks the guards, then runs `task` under the operation lock. */
  runExclusive: <Result>(
    operation: ExclusiveOperation,
    task: (scope: GuardScope) => Promise<Result>,
  ) => Promise<Result>;
}

interface GuardDependencies {
  connection: ConnectionManager;
  liveData: LiveData;
  operationLock: OperationLock;
}

export function createGuards({ connection, liveData, operationLock }: GuardDependencies): Guards {
  const getController = () => connection.store.getState().controller;

  function getBlockReason(
    operation: GuardedOperation,
    otherOperation = operationLock.store.getState(),
  ) {
    return evaluateGuards(operation, {
      firmwareVersion: getController()?.firmwareVersion ?? null,
      engineState: liveData.getEngineState(),
      isReceivingTelemetry: connection.store.getState().telemetryStatus === 'received',
      otherOperation,
    });
  }

  function assertAllowed(operation: GuardedOperation, otherOperation?: null) {
    const reason = getBlockReason(operation, otherOperation);
    const controller = getController();
    if (reason || !controller) throw new GuardError(operation, reason ?? 'notConnected');
    return controller;
  }

  const waitForTelemetryStatus = () =>
    waitForState(
      connection.store,
      (state) => !state.controller || state.telemetryStatus !== 'pending',
    );

  return {
    getBlockReason,
    assertAllowed,
    onInputChange(listener) {
      const unsubscribers = [connection.store, liveData.store, operationLock.store].map((store) =>
        store.subscribe(() => listener()),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    async waitUntilAllowed(operation) {
      await (operation === 'recording' ? waitForTelemetryStatus() : liveData.waitForEngineState());
      return assertAllowed(operation);
    },
    async runExclusive(operation, task) {
      if (liveData.isStopPending()) await liveData.waitForEngineState();
      const controller = assertAllowed(operation);
      const assertStillAllowed = () => {
        assertSameConnection(getController(), controller);
        assertAllowed(operation, null);
      };

      const releaseLock = operationLock.acquire(operation);
      try {
        return await task({ controller, assertStillAllowed });
      } finally {
        releaseLock();
      }
    },
  };
}
