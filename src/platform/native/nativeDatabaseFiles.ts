import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DatabaseFiles } from '../databaseFiles';
import { runFileOperation } from './fileErrors';

/** A WAL outlives its connection if the checkpoint fails, and then holds the latest commits. */
const CONTENT_SUFFIXES = ['', '-wal'];
const ALL_SUFFIXES = [...CONTENT_SUFFIXES, '-shm', '-journal'];

/** The default of expo-sqlite on both platforms. */
const getDirectory = () => new Directory(Paths.document, 'SQLite');

const listParts = (fileName: string, suffixes: string[]) =>
  suffixes
    .map((suffix) => new File(getDirectory(), fileName + suffix))
    .filter((file) => file.exists);

export const nativeDatabaseFiles: DatabaseFiles = {
  listNames: () =>
    runFileOperation('read', () =>
      getDirectory()
        .list()
        .map(({ name }) => name)
        .filter((name) => name.endsWith('.db')),
    ),

  share: (fileName) =>
    runFileOperation('share', async () => {
      const files = listParts(fileName, CONTENT_SUFFIXES).filter(({ size }) => size > 0);
      if (files.length === 0) throw new Error(`${fileName} is absent or empty`);
      for (const { uri } of files) await shareAsync(uri, { mimeType: 'application/octet-stream' });
    }),

  rename: (fileName, newFileName) =>
    runFileOperation('write', () => {
      for (const file of listParts(fileName, ALL_SUFFIXES)) {
        file.rename(file.name.replace(fileName, newFileName));
      }
    }),

  delete: (fileName) =>
    runFileOperation('delete', () => {
      for (const file of listParts(fileName, ALL_SUFFIXES)) file.delete();
    }),
};
