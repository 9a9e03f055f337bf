import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { DATABASE_FILE_NAME, type DatabaseFiles } from '../../src/platform/databaseFiles';
import { downloadFile } from './browserFileAccess';

async function runWithDatabase(fileName: string, run: (database: SQLiteDatabase) => Promise<void>) {
  const database = await openDatabaseAsync(fileName);
  await run(database).finally(() => database.closeAsync());
}

/**
 * In a browser only SQLite can reach the files, so this fails for one with a damaged header. It has
 * no directory listing either, so each additional name is a key of `localStorage`.
 */
export const browserDatabaseFiles: DatabaseFiles = {
  listNames: () =>
    Promise.resolve([
      ...Object.keys(localStorage).filter((key) => key.endsWith('.db')),
      DATABASE_FILE_NAME,
    ]),

  share: (fileName) =>
    runWithDatabase(fileName, async (database) =>
      downloadFile(fileName, [Uint8Array.from(await database.serializeAsync())]),
    ),

  async rename(fileName, newFileName) {
    await runWithDatabase(fileName, (sourceDatabase) =>
      runWithDatabase(newFileName, (destDatabase) =>
        backupDatabaseAsync({ sourceDatabase, destDatabase }),
      ),
    );
    localStorage.setItem(newFileName, '');
    await browserDatabaseFiles.delete(fileName);
  },

  async delete(fileName) {
    await deleteDatabaseAsync(fileName);
    localStorage.removeItem(fileName);
  },
};
