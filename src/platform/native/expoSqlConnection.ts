import { openDatabaseAsync, type SQLiteOpenOptions, type SQLiteStatement } from 'expo-sqlite';
import { DATABASE_FILE_NAME } from '../databaseFiles';
import type { SqlConnection, SqlValue } from '../sqlConnection';

/** A shared native connection is closed as soon as any of its wrappers is garbage collected. */
const DEFAULT_OPTIONS: SQLiteOpenOptions = { useNewConnection: true };

export async function openExpoSqlConnection(
  path = DATABASE_FILE_NAME,
  options = DEFAULT_OPTIONS,
): Promise<SqlConnection> {
  const nameIndex = path.lastIndexOf('/') + 1;
  const directory = nameIndex === 0 ? undefined : path.slice(0, nameIndex);
  const database = await openDatabaseAsync(path.slice(nameIndex), options, directory);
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
  };
}
