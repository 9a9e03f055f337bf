import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';
import { finishBackup } from '../../db/backup/finishBackup';
import { restoreBackup, type BackupContents } from '../../db/backup/restoreBackup';
import { isOutOfSpace } from '../../db/storageErrors';
import { BackupError, type BackupFailure } from '../../domain/backup/backupError';
import type { BackupSummary, RestoreResult } from '../../domain/backup/backupSummary';
import {
  assertCompleteSqliteFile,
  SQLITE_HEADER_BYTE_COUNT,
} from '../../domain/backup/sqliteHeader';
import { getIsoDateTime } from '../../platform/clock';
import type { PickedFile } from '../../platform/fileAccess';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { CoreServices } from '../createCoreServices';
import { GuardError } from '../guards/guardError';
import { loadBackup } from './loadBackup';
import { runWithScratchConnection } from './scratchConnection';

export interface BackupState {
  status: 'idle' | 'backingUp' | 'checking' | 'confirming' | 'restoring';
  /** Of the sessions to add, while the status is `restoring`. */
  restoredPct: number;
}

type ConfirmRestore = (summary: BackupSummary) => Promise<boolean>;

/** Both actions are refused during a recording, write or update, and block those while they copy. */
interface BackupService {
  store: ReadonlyStore<BackupState>;
  shareBackup: () => Promise<void>;
  /** Opens the file picker. Resolves to null if the rider cancels. If it rejects, nothing changed. */
  restoreBackup: (confirmRestore: ConfirmRestore) => Promise<RestoreResult | null>;
}

/** Attributes to `failure` any error that has no more specific cause. */
const rethrowAs = (failure: BackupFailure) => (error: unknown) => {
  throw error instanceof BackupError || isOutOfSpace(error)
    ? error
    : new BackupError(failure, error);
};

export function createBackupService(services: CoreServices): BackupService {
  const { clock, database, files, logger, operationLock, phone, preferences } = services;
  const store = createStore<BackupState>(() => ({ status: 'idle', restoredPct: 0 }));

  function assertLockFree() {
    const lockHolder = operationLock.store.getState();
    if (lockHolder === 'recording') throw new BackupError('recording');
    if (lockHolder !== null) throw new GuardError('backup', 'operationActive');
  }

  function runLocked<Result>(task: () => Promise<Result>) {
    assertLockFree();
    const releaseLock = operationLock.acquire('backup');
    return task().finally(releaseLock);
  }

  async function runAction<Result>(status: 'backingUp' | 'checking', task: () => Promise<Result>) {
    if (store.getState().status !== 'idle') throw new GuardError('backup', 'backupActive');
    store.setState({ status, restoredPct: 0 });
    const releaseWakeLock = phone.keepScreenAwake();
    try {
      return await task();
    } catch (error) {
      if (!isOutOfSpace(error)) throw error;
      throw new BackupError(status === 'backingUp' ? 'noSpaceToBackUp' : 'noSpaceToRestore', error);
    } finally {
      releaseWakeLock();
      store.setState({ status: 'idle' });
    }
  }

  async function writeBackup(path: string, createdAt: string) {
    await runLocked(() => database.copyTo(path));
    await runWithScratchConnection(services, path, (connection) =>
      finishBackup(connection, createdAt),
    ).catch(rethrowAs('sourceDamaged'));
  }

  async function mergeBackup(path: string, contents: BackupContents) {
    store.setState({ status: 'restoring' });
    const reportProgress = (fraction: number) =>
      store.setState({ restoredPct: Math.floor(fraction * 100) });
    const { result, preferenceChanges } = await database.runWithBackup(path, () =>
      database.runTransaction((runner) =>
        restoreBackup(runner, contents, services.createUuid, reportProgress),
      ),
    );
    preferences.applyStoredChanges(preferenceChanges);
    logger.logEvent(`restored ${result.sessionCount} sessions and ${result.versionCount} versions`);
    return result;
  }

  async function restoreFile(file: PickedFile, confirmRestore: ConfirmRestore) {
    assertCompleteSqliteFile(await file.readBytes(0, SQLITE_HEADER_BYTE_COUNT), file.byteCount);
    const scratch = await file.createScratchDatabase().catch(rethrowAs('damaged'));
    try {
      const backup = await loadBackup(services, scratch.path).catch(rethrowAs('damaged'));
      store.setState({ status: 'confirming' });
      if (!(await confirmRestore(backup.summary))) return null;
      return await runLocked(() => mergeBackup(scratch.path, backup.contents));
    } finally {
      // The next launch deletes it otherwise.
      await scratch.delete().catch((error: unknown) => logger.logError('scratch.delete', error));
    }
  }

  return {
    store,

    async shareBackup() {
      const createdAt = getIsoDateTime(clock);
      const fileName = `mainjet-backup-${dayjs(createdAt).format('YYYY-MM-DD')}.db`;
      await runAction('backingUp', () =>
        files.shareDatabaseFile(fileName, (path) => writeBackup(path, createdAt)),
      );
      await preferences.update({ lastBackupAt: createdAt });
    },

    async restoreBackup(confirmRestore) {
      assertLockFree();
      // The picker copies the file before it returns, which takes a while for a large one.
      return runAction('checking', async () => {
        const file = await files.pickFile();
        return file && restoreFile(file, confirmRestore);
      });
    },
  };
}
