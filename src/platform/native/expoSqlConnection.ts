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
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // Resetting or finalizing a failed statement repeats its error, so it is not reused.
        statementsBySql.delete(sql);
        await statement.finalizeAsync().catch(() => null);
        throw error;
      }
    },
    runScript: (sql) => database.execAsync(sql),
    async close() {
      for (const statement of statementsBySql.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
    deleteFile: () => deleteDatabaseAsync(DATABASE_FILE_NAME),
  };
}
