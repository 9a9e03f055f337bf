import { readBackupContents } from '../../db/backup/restoreBackup';
import {
  listDeviceIdentities,
  replacePlaceholderSerials,
} from '../../db/backup/restoreControllers';
import { verifyBackup } from '../../db/backup/verifyBackup';
import { createRepositories } from '../../db/createRepositories';
import { createOrm, type QueryRunner } from '../../db/database';
import type { BackupSummary } from '../../domain/backup/backupSummary';
import { listVersions } from '../../domain/backup/mapRecord';
import { finalizeSession } from '../recording/finalizeSession';
import type { ServiceContext } from '../serviceContext';
import { runWithScratchConnection } from './scratchConnection';

/** Verifies the scratch database at `path` and prepares it for a restore. Changes nothing else. */
export async function loadBackup(context: ServiceContext, path: string) {
  const storedIdentities = await context.database.read(listDeviceIdentities);

  return runWithScratchConnection(context, path, async (connection) => {
    const createdAt = await verifyBackup(connection);
    const orm = createOrm(connection);
    const runner: QueryRunner = {
      read: async (query) => query(orm),
      write: async (_entityName, query) => query(orm),
    };
    const repositories = createRepositories(runner);
    for (const session of await repositories.sessions.listUnfinished()) {
      await finalizeSession(repositories, session, 'appClosed');
    }
    await replacePlaceholderSerials(runner, storedIdentities);

    const contents = await readBackupContents(runner);
    const summary: BackupSummary = {
      createdAt,
      deviceNames: contents.devices.map(({ name }) => name),
      sessionCount: contents.sessionCount,
      mapCount: contents.mapRecords.length,
      versionCount: listVersions(contents.mapRecords).length,
    };
    return { contents, summary };
  });
}
