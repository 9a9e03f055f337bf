import type { ControllerMapRecord } from '../../db/repositories/controllerMapRepository';
import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { hashTrimTable, pickTrimTable, type TrimTable } from '../../domain/fuelMap/trimTable';
import {
  findTrimTableViolation,
  type TrimTableViolation,
} from '../../domain/fuelMap/trimTableRules';
import { TransportError } from '../../platform/transportError';
import { createControllerMapStore, type ControllerMapState } from './controllerMapStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { EcuServices } from '../ecu/createEcuServices';
import { createPersistentWriteSender } from '../ecu/link/persistentWriteSender';
import { runWhileConnected } from '../ecu/runWhileConnected';
import type { GuardScope } from '../guards/guards';

interface ControllerMapReading {
  table: TrimTable;
  hash: string;
  /** Non-null if the controller holds a table that violates the map rules. */
  violation: TrimTableViolation | null;
}

interface Verification {
  /** The hash of the table that was written. */
  hash: string;
  previousTable: TrimTable | null;
}

/** Tracks the map on the linked controller, and reads it on every connection. */
export interface ControllerMap {
  store: ReadonlyStore<ControllerMapState>;
  /** The stored record, with any verification that could not be stored applied to it. */
  getRecord: (deviceId: string) => Promise<ControllerMapRecord>;
  /** Sends `readMap`, then updates the store and the database. */
  read: () => Promise<ControllerMapReading>;
  /**
   * Stores `previousTable` and the unverified mark, clears the last read map, then sends `writeMap`.
   * Rejects only if nothing was sent. Despite a `sendError`, the controller may hold `table`.
   */
  send: (
    table: TrimTable,
    previousTable: TrimTable | null,
    scope: GuardScope,
  ) => Promise<{ sendError: unknown }>;
  /** As `read`. If the hash matches, also clears the unverified mark and stores `previousTable`. */
  readBack: (verification: Verification | null) => Promise<ControllerMapReading>;
}

export async function loadControllerMap(services: EcuServices): Promise<ControllerMap> {
  const { link, connection, preferences, backgroundErrors, onDispose } = services;
  const { controllerMaps } = services.repositories;
  const store = createControllerMapStore();
  const sendWrite = createPersistentWriteSender(link);
  /** By device id, if its latest write has verified. Each read stores them again, in case that failed. */
  const verifiedChanges = new Map<string, Partial<ControllerMapRecord>>();
  let isSending = false;

  const clearLastRead = () => store.setState({ lastRead: null });
  const getRecord = async (deviceId: string) => ({
    ...(await controllerMaps.get(deviceId)),
    ...verifiedChanges.get(deviceId),
  });

  async function readBack(verification: Verification | null) {
    const { controller } = connection.store.getState();
    if (!controller) throw new TransportError('disconnected');
    const { deviceId, connectionNumber } = controller;
    const table = await link.send('readMap', {});
    const hash = hashTrimTable(table);
    const violation = findTrimTableViolation(table);
    // A read that was queued ahead of `writeMap` returns the table that is being replaced.
    if (!isSending) {
      if (hash === verification?.hash) {
        const { previousTable } = verification;
        verifiedChanges.set(deviceId, { previousTable, hasUnverifiedWrite: false });
      }
      store.setState({ lastRead: violation ? null : { table, hash, connectionNumber } });
      // Not awaited: later queries run after it, and a kill before it leaves the write unverified.
      controllerMaps
        .update(deviceId, {
          lastReadTable: violation ? null : table,
          ...verifiedChanges.get(deviceId),
        })
        .catch(backgroundErrors.emit);
    }
    return { table, hash, violation };
  }

  const send: ControllerMap['send'] = async (table, previousTable, scope) => {
    const parameters = { ...pickTrimTable(table), sha256: hashTrimTable(table) };
    scope.assertStillAllowed();
    isSending = true;
    try {
      await controllerMaps.update(scope.controller.deviceId, {
        lastReadTable: null,
        previousTable,
        hasUnverifiedWrite: true,
      });
      verifiedChanges.delete(scope.controller.deviceId);
      clearLastRead();
      const options = { assertPrecondition: scope.assertStillAllowed };
      return await sendWrite('writeMap', parameters, options).then(
        () => ({ sendError: null }),
        (sendError: unknown) => ({ sendError }),
      );
    } finally {
      isSending = false;
    }
  };

  const { linkedDeviceId } = preferences.store.getState();
  if (linkedDeviceId !== null) {
    const table = (await controllerMaps.get(linkedDeviceId)).lastReadTable;
    store.setState({
      lastRead: table && { table, hash: hashTrimTable(table), connectionNumber: null },
    });
  }

  onDispose(
    runWhileConnected(connection, ({ deviceId, firmwareVersion }) => {
      // Another phone may have written since the last connection. If this read fails, no map
      // matches until the rider's next read, which reports its own error.
      clearLastRead();
      controllerMaps.update(deviceId, { lastReadTable: null }).catch(backgroundErrors.emit);
      if (isFirmwareSupported(firmwareVersion)) readBack(null).catch(() => null);
      return undefined;
    }),
  );
  onDispose(
    preferences.store.subscribe((state, previousState) => {
      const isForgotten = state.linkedDeviceId === null && previousState.linkedDeviceId !== null;
      if (isForgotten) clearLastRead();
    }),
  );

  return { store, getRecord, read: () => readBack(null), send, readBack };
}
