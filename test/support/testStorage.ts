import initSqlJs from 'sql.js';
import { DATABASE_FILE_NAME, type DatabaseFiles } from '../../src/platform/databaseFiles';
import type { SqlConnection, SqlValue } from '../../src/platform/sqlConnection';
import { getScratchDatabase } from './scratchDatabases';

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

/** A real SQLite database that outlives its connections, as a file does. */
export async function createTestStorage(fileContents?: Uint8Array) {
  const { Database } = await initSqlJs();
  let database = new Database(fileContents);
  let shouldFail: ((sql: string) => boolean) | null = null;

  const query = (sql: string, parameters?: SqlValue[], target = database) =>
    (target.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][];

  async function openConnection(path?: string): Promise<SqlConnection> {
    let isOpen = true;
    async function runStatement(sql: string, parameters?: SqlValue[]) {
      if (!isOpen) throw new Error(`connection is closed: ${sql}`);
      if (shouldFail?.(sql))
        throw new Error(`injected SQLITE_FULL, database or disk is full: ${sql.slice(0, 60)}`);
      return query(sql, parameters, path === undefined ? database : getScratchDatabase(path));
    }
    return {
      runStatement,
      runScript: async (sql) => void (await runStatement(sql)),
      close: async () => void (isOpen = false),
    };
  }

  function replaceFile(contents?: Uint8Array) {
    fileContents = contents;
    database = new Database(contents);
  }

  function exportFile() {
    try {
      return database.export();
    } catch {
      // sql.js cannot export a file that SQLite rejects, which is therefore unchanged.
      return fileContents;
    }
  }

  /** Has only the app's own database. Tests on the production entry cover the other operations. */
  const databaseFiles: Partial<DatabaseFiles> = {
    listNames: async () => [DATABASE_FILE_NAME],
    delete: async () => replaceFile(),
  };

  return {
    openConnection,
    databaseFiles,
    replaceFile,
    /** Runs SQL outside the app, for set-up and assertions. */
    query,
    /** Returns the database file. This resets per-connection pragmas such as `foreign_keys`. */
    exportFile,
    /** Fails every statement for which `predicate` is true; null ends the failures. */
    failStatements(predicate: ((sql: string) => boolean) | null) {
      shouldFail = predicate;
    },
  };
}
