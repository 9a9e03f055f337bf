import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { TestStorage } from '../testStorage';

export const getDatabaseDirectory = () => new Directory(Paths.document, 'SQLite');

/**
 * Makes expo-sqlite's asynchronous API run on `storage`, which is real SQLite. Its file in the fake
 * file system is written on close, and a database whose file is absent opens empty.
 */
export function installFakeExpoSqlite(storage: TestStorage) {
  const directory = getDatabaseDirectory();
  if (directory.exists) directory.delete();
  new File(directory, 'mainjet.db').create({ intermediates: true });

  jest.mocked(openDatabaseAsync).mockImplementation(async (fileName) => {
    const file = new File(directory, fileName);
    if (!file.exists) {
      file.create();
      storage.replaceFile();
    }
    const connection = await storage.openConnection();
    return {
      execAsync: connection.runScript,
      async closeAsync() {
        await connection.close();
        file.write(storage.exportFile());
      },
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
