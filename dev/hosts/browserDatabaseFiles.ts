import { deleteDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE_NAME, type DatabaseFiles } from '../../src/platform/databaseFiles';
import { downloadFile } from './browserFileAccess';
import { readDatabaseFile, writeDatabaseFile } from './browserSqliteFiles';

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

  share: async (fileName) => downloadFile(fileName, [await readDatabaseFile(fileName)]),

  async rename(fileName, newFileName) {
    await writeDatabaseFile(newFileName, await readDatabaseFile(fileName));
    localStorage.setItem(newFileName, '');
    await browserDatabaseFiles.delete(fileName);
  },

  async delete(fileName) {
    await deleteDatabaseAsync(fileName);
    localStorage.removeItem(fileName);
  },
};
