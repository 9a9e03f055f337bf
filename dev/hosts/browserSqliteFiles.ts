import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

/** The header's write and read versions: 2 in WAL mode, which a browser cannot open, else 1. */
const JOURNAL_MODE_BYTE_RANGE = [18, 20] as const;

const runAndClose = <Result>(
  database: SQLiteDatabase,
  task: (database: SQLiteDatabase) => Promise<Result>,
) => task(database).finally(() => database.closeAsync());

/** In a browser only SQLite can reach its files, and only as a whole. */
export async function readDatabaseFile(fileName: string) {
  const database = await openDatabaseAsync(fileName);
  return new Uint8Array(await runAndClose(database, () => database.serializeAsync()));
}

export async function writeDatabaseFile(fileName: string, bytes: Uint8Array): Promise<void> {
  bytes.fill(1, ...JOURNAL_MODE_BYTE_RANGE);
  await runAndClose(await deserializeDatabaseAsync(bytes), async (sourceDatabase) =>
    runAndClose(await openDatabaseAsync(fileName), (destDatabase) =>
      backupDatabaseAsync({ sourceDatabase, destDatabase }),
    ),
  );
}
