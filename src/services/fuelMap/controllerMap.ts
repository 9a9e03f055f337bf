import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import type { Transaction } from '../../db/createRepositories';
import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { ORIGINAL_MAP_NAME } from '../../domain/fuelMap/fuelMap';
import { hashTrimTable, pickTrimTable, type TrimTable } from '../../domain/fuelMap/trimTable';
import {
  findTrimTableViolation,
  type TrimTableViolation,
} from '../../domain/fuelMap/trimTableRules';
import { isChangingController } from '../../domain/guards/guards';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import { sleep } from '../../platform/clock';
import { TransportError } from '../../platform/transportError';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { ConnectedController } from '../ecu/connectionStore';
import type { EcuServices } from '../ecu/createEcuServices';
import type { SendOptions } from '../ecu/link/commandQueue';
import { runWhileConnected } from '../ecu/runWhileConnected';
import type { GuardScope } from '../guards/guards';
import type { MapVersioning } from './mapVersioning';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 16_000;

interface LastReadMap {
  table: TrimTable;
  /** A saved map "matches ECU" if its hash equals this one. */
  hash: string;
  /** The connection that it was read on; null if it was read before the app started. */
  connectionNumber: number | null;
}

interface ControllerMapState {
  /** The map last read from the linked controller; null from the start of a write until a read. */
  lastRead: LastReadMap | null;
}

interface ControllerMapReading {
  serial: string;
  table: TrimTable;
  hash: string;
  /** Non-null if the controller holds a table that violates the map rules. */
  violation: TrimTableViolation | null;
  /** Settles when the reading is in the write log. Later queries run after it. */
  commit?: Promise<void>;
}

/** Tracks the map on the linked controller, and reads it on every connection. */
export interface ControllerMap {
  store: ReadonlyStore<ControllerMapState>;
  /** Sends `readMap`, then updates the store and the write log. A failure starts the retries. */
  read: () => Promise<ControllerMapReading>;
  /**
   * Commits `beginWrite` with the last reading, clears that reading, then sends `writeMap`. Rejects
   * only if nothing was sent. Despite a `sendError`, the controller may hold `table`.
   */
  send: (
    table: TrimTable,
    scope: GuardScope,
    beginWrite: (transaction: Transaction) => Promise<WriteLogEntry>,
  ) => Promise<{ entry: WriteLogEntry; sendError: unknown }>;
}

export async function loadControllerMap(
  services: EcuServices,
  versioning: MapVersioning,
): Promise<ControllerMap> {
  const { link, connection, preferences, writeLog, runTransaction, backgroundErrors, onDispose } =
    services;
  const { controllerMaps } = services.repositories;
  const store = createStore<ControllerMapState>(() => ({ lastRead: null }));
  let isSending = false;
  /** True from a connection or a write until the next read, even of an invalid table. */
  let isReadDue = false;
  let retryLoop = new AbortController();
  /** Stores the last reading. Null once that has committed. */
  let uncommittedTask: ((transaction: Transaction) => Promise<void>) | null = null;

  function clearLastRead() {
    isReadDue = true;
    store.setState({ lastRead: null });
  }

  /** `table` is null if it is invalid. */
  async function storeReading(
    transaction: Transaction,
    { serial, name }: ConnectedController,
    table: TrimTable | null,
  ) {
    const target = { serial, subject: 'map' } as const;
    if (table && !(await transaction.writeLog.findLatest(target))) {
      const note = `First read from ${name}`;
      const original = { table, serial, baseName: ORIGINAL_MAP_NAME, note, isOriginal: true };
      await versioning.insertMap(transaction, { ...original, source: 'ecu' });
    }
    const hash = table && (await transaction.trimTables.save(table));
    await transaction.controllerMaps.setLastReadHash(serial, hash);
    const entry = await writeLog.recordReading(transaction, target, hash);
    if (entry?.outcome === 'verified' && entry.versionId !== null) {
      await transaction.fuelMaps.markWritten(entry.versionId, serial, entry.createdAt);
    }
  }

  async function readOnce(options?: SendOptions) {
    const { controller } = connection.store.getState();
    if (!controller) throw new TransportError('disconnected');
    const { serial, connectionNumber } = controller;
    const table = await link.send('readMap', {}, options);
    const hash = hashTrimTable(table);
    const violation = findTrimTableViolation(table);
    // A read that was queued ahead of `writeMap` returns the table that is being replaced.
    if (isSending) return { serial, table, hash, violation };

    const storeTask = (transaction: Transaction) => {
      transaction.onCommit(() => {
        if (uncommittedTask === storeTask) uncommittedTask = null;
      });
      return storeReading(transaction, controller, violation ? null : table);
    };
    isReadDue = false;
    uncommittedTask = storeTask;
    const commit = runTransaction(storeTask);
    commit.catch(backgroundErrors.emit);
    store.setState({ lastRead: violation ? null : { table, hash, connectionNumber } });
    return { serial, table, hash, violation, commit };
  }

  /** Repeats a due read, or its commit. Without them, a session has no map and a write no outcome. */
  async function retryUntilStored() {
    retryLoop.abort();
    const { signal } = (retryLoop = new AbortController());
    const shouldRetry = () =>
      !signal.aborted &&
      connection.store.getState().controller !== null &&
      (isReadDue || uncommittedTask !== null);

    for (let delayMs = MIN_RETRY_DELAY_MS; shouldRetry(); delayMs *= 2) {
      await sleep(services.backgroundClock, Math.min(delayMs, MAX_RETRY_DELAY_MS), signal);
      if (!shouldRetry() || isChangingController(services.operationLock.store.getState())) continue;
      const storeTask = isReadDue ? null : uncommittedTask;
      await (storeTask ? runTransaction(storeTask) : readOnce({ isPoll: true })).catch(noop);
    }
  }

  function read() {
    const reading = readOnce();
    reading.then(({ commit }) => commit).catch(retryUntilStored);
    return reading;
  }

  const send: ControllerMap['send'] = async (table, scope, beginWrite) => {
    const parameters = { ...pickTrimTable(table), sha256: hashTrimTable(table) };
    scope.assertStillAllowed();
    isSending = true;
    try {
      const storeLastReading = uncommittedTask;
      const entry = await runTransaction(async (transaction) => {
        await storeLastReading?.(transaction);
        await transaction.controllerMaps.setLastReadHash(scope.controller.serial, null);
        return beginWrite(transaction);
      });
      clearLastRead();
      const sendError = await link
        .send('writeMap', parameters, { assertPrecondition: scope.assertStillAllowed })
        .then(
          () => null,
          (error: unknown) => error,
        );
      return { entry: writeLog.recordReply(entry, sendError), sendError };
    } finally {
      isSending = false;
    }
  };

  const { linkedSerial } = preferences.store.getState();
  if (linkedSerial !== null) {
    const table = await controllerMaps.findLastReadTable(linkedSerial);
    store.setState({
      lastRead: table && { table, hash: hashTrimTable(table), connectionNumber: null },
    });
  }

  onDispose(
    runWhileConnected(connection, ({ serial, firmwareVersion }) => {
      // Another phone may have written since the last connection.
      clearLastRead();
      controllerMaps.setLastReadHash(serial, null).catch(backgroundErrors.emit);
      if (isFirmwareSupported(firmwareVersion)) read().catch(noop);
      return () => retryLoop.abort();
    }),
  );
  onDispose(
    preferences.store.subscribe((state, previousState) => {
      const isForgotten = state.linkedDeviceId === null && previousState.linkedDeviceId !== null;
      if (isForgotten) clearLastRead();
    }),
  );

  return { store, read, send };
}
