import initSqlJs, { type Database } from 'sql.js';

const databasesByPath = new Map<string, Database>();

/** All sql.js databases are files in one in-memory file system, so any can ATTACH this one. */
export async function createScratchDatabase(bytes?: Uint8Array) {
  const database = new (await initSqlJs()).Database(bytes && Uint8Array.from(bytes));
  const path = String(database.exec('PRAGMA database_list')[0].values[0][2]);
  databasesByPath.set(path, database);
  return {
    path,
    async delete() {
      databasesByPath.delete(path);
      database.close();
    },
  };
}

export function getScratchDatabase(path: string) {
  const database = databasesByPath.get(path);
  if (!database) throw new Error(`no scratch database has the path ${path}`);
  return database;
}

export const getScratchDatabaseCount = () => databasesByPath.size;
