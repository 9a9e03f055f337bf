import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { hashTrimTable, type TrimTable } from '../../domain/fuelMap/trimTable';
import {
  LINK_LOSS_TIMEOUT_MS,
  UNKNOWN_SNAPSHOT,
  type ControllerSnapshot,
} from '../../domain/recording/session';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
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
  { clock, connection, controllerMap, repositories }: CoreServices,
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
  /** The latest map entry before the session. Undefined until it has loaded. */
  let initialEntry: WriteLogEntry | null | undefined;
  repositories.writeLog
    .findLatest({ serial: initialController.serial, subject: 'map' })
    .then((entry) => (initialEntry = entry), noop);

  /** A table that is first read after a drop counts only if the log shows no change. */
  function isInitialTable(table: TrimTable, { connectionNumber }: ConnectedController) {
    if (connectionNumber === initialController.connectionNumber || initialEntry === null)
      return true;
    return hashTrimTable(table) === (initialEntry?.valueReadBack ?? initialEntry?.valueAfter);
  }

  function verifySnapshot() {
    const { controller } = connection.store.getState();
    if (controller?.serial !== initialController.serial) return;
    const reported = getReportedSnapshot(controller);
    if (reported.trimTable) lastVerifiedMs = clock.getMonotonicMs();

    // A ride can start before the automatic read of its connection has ended.
    const isTablePending = snapshot !== UNKNOWN_SNAPSHOT && !snapshot.trimTable;
    if (isTablePending && reported.trimTable && isInitialTable(reported.trimTable, controller)) {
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
