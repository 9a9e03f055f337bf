import type { SqlConnection } from '../platform/sqlConnection';
import { AppError } from '../utils/appError';
import migrationBundle from './migrations/migrations';
import { runInTransaction } from './transaction';
import { copyVersion2Rows } from './version3/copyVersion2Rows';

/** The script at index `n` upgrades format version `n` to `n + 1`. */
const MIGRATION_SCRIPTS = Object.values<string>(migrationBundle.migrations);

export const FORMAT_VERSION = MIGRATION_SCRIPTS.length;

/** By target version: the part of a migration that SQL cannot express. It runs after the script. */
const DATA_MIGRATIONS: Record<number, (connection: SqlConnection) => Promise<void>> = {
  3: copyVersion2Rows,
};

export const readFormatVersion = async (connection: SqlConnection) =>
  Number((await connection.runStatement('PRAGMA user_version'))[0]?.[0]);

function applyMigration(connection: SqlConnection, script: string, targetVersion: number) {
  return runInTransaction(connection, async () => {
    await connection.runScript(script);
    await DATA_MIGRATIONS[targetVersion]?.(connection);
    const violations = await connection.runStatement('PRAGMA foreign_key_check');
    if (violations.length > 0) {
      throw new Error(`migration ${targetVersion} left ${violations.length} orphaned rows`);
    }
    await connection.runScript(`PRAGMA user_version = ${targetVersion}`);
  });
}

/** Upgrades the database to version `scripts.length`, one transaction per version. */
export async function migrateDatabase(
  connection: SqlConnection,
  scripts = MIGRATION_SCRIPTS,
): Promise<void> {
  const storedVersion = await readFormatVersion(connection);
  if (storedVersion > scripts.length) {
    throw new AppError(`user_version ${storedVersion} exceeds the supported ${scripts.length}`, {
      title: 'Your data is from a newer Mainjet',
      detail: 'Update the app to open it. Nothing has been changed.',
    });
  }

  // With foreign keys on, rebuilding `sessions` would cascade and delete every sample. The pragma
  // has no effect inside a transaction.
  await connection.runScript('PRAGMA foreign_keys = OFF');
  try {
    for (const [index, script] of scripts.entries()) {
      if (index >= storedVersion) await applyMigration(connection, script, index + 1);
    }
  } finally {
    await connection.runScript('PRAGMA foreign_keys = ON');
  }
}
