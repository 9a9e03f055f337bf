import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../sqlConnection';

const DATABASE_FILE_NAME = 'mainjet.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    async runStatement(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
    deleteFile: () => deleteDatabaseAsync(DATABASE_FILE_NAME),
  };
}
