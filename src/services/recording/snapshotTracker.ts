import isEqual from 'lodash/isEqual';
import {
  LINK_LOSS_TIMEOUT_MS,
  UNKNOWN_SNAPSHOT,
  type ControllerSnapshot,
} from '../../domain/recording/session';
import type { ConnectedController } from '../ecu/connectionStore';
import type { CoreServices } from '../createCoreServices';

/** Covers the longest drop that a ride survives, and the map read that follows it. */
const VERIFICATION_TIMEOUT_MS = 2 * LINK_LOSS_TIMEOUT_MS;

interface SnapshotTracker {
  /** Returns the same object until the snapshot changes. */
  getSnapshot: () => ControllerSnapshot;
  /** Compares the snapshot with what the controller reports now. */
  verifySnapshot: () => void;
}

/**
 * Keeps a snapshot true for every sample of a ride. The operation lock excludes this app's writes,
 * but not another phone's during a drop. The ride then continues, with an unknown snapshot.
 */
export function createSnapshotTracker(
  { clock, connection, controllerMap }: CoreServices,
  initialController: ConnectedController,
): SnapshotTracker {
  function getReportedSnapshot(controller: ConnectedController): ControllerSnapshot {
    const { connectionNumber, tpsCalibration, spoofSettings } = controller;
    const { lastRead } = controllerMap.store.getState();
    const trimTable = lastRead?.connectionNumber === connectionNumber ? lastRead.table : null;
    return { trimTable, tpsCalibration, spoofSettings };
  }

  let snapshot = getReportedSnapshot(initialController);
  let lastVerifiedMs = clock.getMonotonicMs();

  function verifySnapshot() {
    const { controller } = connection.store.getState();
    if (controller?.deviceId !== initialController.deviceId) return;
    const reported = getReportedSnapshot(controller);
    if (reported.trimTable) lastVerifiedMs = clock.getMonotonicMs();

    // A ride can start before the automatic read of its connection has ended.
    const isInitialConnection = controller.connectionNumber === initialController.connectionNumber;
    const isTablePending = snapshot !== UNKNOWN_SNAPSHOT && !snapshot.trimTable;
    if (isInitialConnection && isTablePending && reported.trimTable) {
      snapshot = { ...snapshot, trimTable: reported.trimTable };
    }

    const isReadPending =
      !reported.trimTable && clock.getMonotonicMs() - lastVerifiedMs < VERIFICATION_TIMEOUT_MS;
    const trimTable =
      isReadPending || !snapshot.trimTable ? snapshot.trimTable : reported.trimTable;
    if (!isEqual(snapshot, { ...reported, trimTable })) snapshot = UNKNOWN_SNAPSHOT;
  }

  return { getSnapshot: () => snapshot, verifySnapshot };
}
