import { isFirmwareSupported } from '../../domain/firmwareVersion';
import { hashTrimTable, type TrimTable } from '../../domain/trimTable';
import { findTrimTableViolation, type TrimTableViolation } from '../../domain/trimTableRules';
import { TransportError } from '../../platform/transportError';
import { createControllerMapStore, type ControllerMapState } from '../../store/controllerMapStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { EcuServices } from '../ecu/createEcuServices';
import { runWhileConnected } from '../ecu/runWhileConnected';

export interface ControllerMapReading {
  table: TrimTable;
  /** Non-null if the controller holds a table that violates the map rules. */
  violation: TrimTableViolation | null;
}

/** Tracks the map on the linked controller, and reads it on every connection. */
export interface ControllerMap {
  store: ReadonlyStore<ControllerMapState>;
  /** Sends `readMap`, then publishes and stores the result. */
  read: () => Promise<ControllerMapReading>;
  /** Clears the last read map, in the database too. A write must not start if this rejects. */
  invalidate: (deviceId: string) => Promise<void>;
}

export async function loadControllerMap(services: EcuServices): Promise<ControllerMap> {
  const { link, connection, preferences, repositories, backgroundErrors, onDispose } = services;
  const store = createControllerMapStore();

  function publishTable(table: TrimTable | null, connectionNumber: number | null) {
    store.setState({ lastRead: table && { table, hash: hashTrimTable(table), connectionNumber } });
  }

  function invalidate(deviceId: string) {
    publishTable(null, null);
    return repositories.controllerMaps.update(deviceId, { lastReadTable: null });
  }

  async function read() {
    const { controller } = connection.store.getState();
    if (!controller) throw new TransportError('disconnected');
    const table = await link.send('readMap', {});
    const violation = findTrimTableViolation(table);
    const lastReadTable = violation ? null : table;
    publishTable(lastReadTable, controller.connectionNumber);
    await repositories.controllerMaps
      .update(controller.deviceId, { lastReadTable })
      .catch(backgroundErrors.emit);
    return { table, violation };
  }

  const { linkedDeviceId } = preferences.store.getState();
  if (linkedDeviceId !== null) {
    publishTable((await repositories.controllerMaps.get(linkedDeviceId)).lastReadTable, null);
  }

  onDispose(
    runWhileConnected(connection, ({ deviceId, firmwareVersion }) => {
      // Another phone may have written since the last connection. If this read fails, no map
      // matches until the rider's next read, which reports its own error.
      invalidate(deviceId).catch(backgroundErrors.emit);
      if (isFirmwareSupported(firmwareVersion)) read().catch(() => null);
      return undefined;
    }),
  );
  onDispose(
    preferences.store.subscribe((state, previousState) => {
      const isForgotten = state.linkedDeviceId === null && previousState.linkedDeviceId !== null;
      if (isForgotten) publishTable(null, null);
    }),
  );

  return { store, read, invalidate };
}
