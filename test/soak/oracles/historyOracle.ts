import mapValues from 'lodash/mapValues';
import { hashTrimTable } from '../../../src/domain/fuelMap/trimTable';
import type { SoakContext } from '../soakContext';

/** With slow storage, a failure or a kill can undo a reading that is this old. */
const MAX_COMMIT_DELAY_MS = 5000;

const createHistory = () => ({
  /** The replaced tables, oldest first. `isCertain` if the app must know one as verified. */
  replacedTables: [] as { hash: string; isCertain: boolean }[],
  /** False from a confirmation until a write verifies, and after the app may have lost a commit. */
  isSettled: true,
  /** The targets of the restores since a write last verified. */
  restoreHashes: [] as string[],
  /** The tables that must remain writable, with the time at which each was first read. */
  readTimesMs: new Map<string, number>(),
});

/** Follows what each controller holds without reading the app's database, to check its write log. */
export function createHistoryOracle({ app, getNowMs }: SoakContext) {
  const getHeldHash = (deviceId) => hashTrimTable(app.simulators[deviceId].getState().trimTable);
  const corruptedHashes = new Set<string>();
  let histories = mapValues(app.simulators, createHistory);
  let storageLossCount = 0;

  for (const [deviceId, { optionsStore }] of Object.entries(app.simulators)) {
    optionsStore.subscribe((state, { trimTable }) => {
      if (state.trimTable === trimTable) return;
      histories[deviceId].replacedTables.push({ hash: hashTrimTable(trimTable), isCertain: false });
      // Another phone writes only while the controller is unreachable.
      if (state.isReachable && state.shouldCorruptWrites)
        corruptedHashes.add(getHeldHash(deviceId));
    });
  }

  const chosenHashes = new Set<string>();
  const isIntended = (hash) => !corruptedHashes.has(hash) || chosenHashes.has(hash);

  function reportStorageLoss() {
    storageLossCount++;
    for (const history of Object.values(histories)) {
      history.isSettled = false;
      for (const [hash, timeMs] of history.readTimesMs) {
        if (getNowMs() - timeMs < MAX_COMMIT_DELAY_MS) history.readTimesMs.delete(hash);
      }
    }
  }

  return {
    reportStorageLoss,
    listHeldHashes: (deviceId: string) => [...histories[deviceId].readTimesMs.keys()],

    reportDeletion() {
      histories = mapValues(app.simulators, createHistory);
      corruptedHashes.clear();
    },

    /** Returns the function to call with the outcome, if anything is sent. */
    reportConfirmation({ controller: { deviceId }, tableHash }, isRestore: boolean) {
      const history = histories[deviceId];
      const initialLossCount = storageLossCount;
      const replacedTable = { hash: getHeldHash(deviceId), isCertain: false };
      const wasSettled = history.isSettled;
      history.replacedTables.push(replacedTable);
      history.isSettled = false;
      if (isRestore) history.restoreHashes.push(tableHash);
      else chosenHashes.add(tableHash);

      return function reportOutcome({ isVerified }) {
        replacedTable.isCertain = wasSettled;
        history.readTimesMs.set(replacedTable.hash, -Infinity);
        if (!isVerified || storageLossCount !== initialLossCount) return;
        Object.assign(history, { isSettled: true, restoreHashes: [] });
      };
    },

    /** What Restore may write. Without a fault, that is one table: the last one that was replaced. */
    listRestorableHashes(deviceId: string) {
      const { replacedTables, isSettled, restoreHashes } = histories[deviceId];
      const heldHash = getHeldHash(deviceId);
      const otherTables = replacedTables.filter(({ hash }) => hash !== heldHash);
      const lastCertainIndex = Math.max(
        0,
        otherTables.findLastIndex(({ isCertain }) => isCertain),
      );
      const hashes = otherTables.slice(lastCertainIndex).map(({ hash }) => hash);
      return [...hashes, ...(isSettled ? [] : [heldHash, ...restoreHashes])].filter(isIntended);
    },

    observeServices() {
      const { backgroundErrors, controllerMap, connection } = app.services;
      backgroundErrors.subscribe(reportStorageLoss);
      controllerMap.store.subscribe(({ lastRead }) => {
        const readTimesMs = histories[connection.store.getState().deviceId]?.readTimesMs;
        if (lastRead && !readTimesMs.has(lastRead.hash)) readTimesMs.set(lastRead.hash, getNowMs());
      });
    },
  };
}
