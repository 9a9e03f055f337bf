import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../sqlConnection';

const DATABASE_FILE_NAME = 'mainjet.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  /** Values are always parameters, so the number of distinct statements is bounded. */
  const statementsBySql = new Map<string, SQLiteStatement>();

  return {
    async runStatement(sql, parameters = []) {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return result.getAllAsync();
    },
    runScript: (sql) => database.execAsync(sql),
    async close() {
      // Finalizing a statement repeats the error of its last run.
      await Promise.allSettled(
        [...statementsBySql.values()].map((statement) => statement.finalizeAsync()),
      );
      await database.closeAsync();
    },
    deleteFile: () => deleteDatabaseAsync(DATABASE_FILE_NAME),
  };
}
