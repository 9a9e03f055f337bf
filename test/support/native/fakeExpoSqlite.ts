import { openDatabaseAsync } from 'expo-sqlite';
import type { TestStorage } from '../testStorage';

/** Makes expo-sqlite's asynchronous API run on `storage`, which is real SQLite. */
export function installFakeExpoSqlite(storage: TestStorage) {
  jest.mocked(openDatabaseAsync).mockImplementation(async () => {
    const connection = await storage.openConnection();
    return {
      execAsync: connection.runScript,
      closeAsync: connection.close,
      prepareAsync: async (sql) => ({
        finalizeAsync: async () => {},
        async executeForRawResultAsync(parameters) {
          const rows = await connection.runStatement(sql, parameters);
          return { getAllAsync: async () => rows };
        },
      }),
    };
  });
}
