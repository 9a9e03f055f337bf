import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/platform/sqlConnection';

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

/** A real SQLite database that outlives its connections, as a file does. */
export async function createTestStorage(fileContents?: Uint8Array) {
  const { Database } = await initSqlJs();
  let database = new Database(fileContents);
  let shouldFail: ((sql: string) => boolean) | null = null;

  const query = (sql: string, parameters?: SqlValue[]) =>
    (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][];

  async function openConnection(): Promise<SqlConnection> {
    let isOpen = true;
    async function runStatement(sql: string, parameters?: SqlValue[]) {
      if (!isOpen) throw new Error(`connection is closed: ${sql}`);
      if (shouldFail?.(sql)) throw new Error(`injected SQLITE_FULL: ${sql.slice(0, 60)}`);
      return query(sql, parameters);
    }
    return {
      runStatement,
      runScript: async (sql) => void (await runStatement(sql)),
      close: async () => void (isOpen = false),
      deleteFile: async () => void (database = new Database()),
    };
  }

  return {
    openConnection,
    /** Runs SQL outside the app, for set-up and assertions. */
    query,
    /** Returns the database file. This resets per-connection pragmas such as `foreign_keys`. */
    exportFile: () => database.export(),
    /** Fails every statement for which `predicate` is true; null ends the failures. */
    failStatements(predicate: ((sql: string) => boolean) | null) {
      shouldFail = predicate;
    },
  };
}
