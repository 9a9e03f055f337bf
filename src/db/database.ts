import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import once from 'lodash/once';
import type { SqlConnection, SqlValue } from '../platform/sqlConnection';
import { createEmitter, type Subscribe } from '../utils/emitter';
import { FORMAT_VERSION, migrateDatabase, readFormatVersion } from './migrate';
import { runStorageOperation, type StorageOperation } from './storageErrors';
import { runInTransaction } from './transaction';

/** Names a change event. It invalidates the queries whose keys contain it. */
export type EntityName =
  | 'devices'
  | 'tpsCalibrations'
  | 'spoofSettings'
  | 'controllerMaps'
  | 'fuelMaps'
  | 'mapDrafts'
  | 'trimTables'
  | 'writeLog'
  | 'firmwareJobs'
  | 'sessions'
  | 'samples'
  | 'sessionCaches'
  | 'sessionMarkers'
  | 'sessionVerdicts'
  | 'rowTargets'
  | 'logEntries'
  | 'preferences';

export type Orm = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

type Query<Result> = (orm: Orm) => Promise<Result>;

export interface QueryRunner {
  read: <Result>(query: Query<Result>) => Promise<Result>;
  /** Runs `query` in a transaction, and emits a change event for `entityName` after the commit. */
  write: <Result>(entityName: EntityName, query: Query<Result>) => Promise<Result>;
}

type TransactionTask<Result> = (
  runner: QueryRunner,
  onCommit: (listener: () => void) => void,
) => Promise<Result>;

/** One connection behind a mutex. Calling a method from inside a query or a task deadlocks. */
export interface Database extends QueryRunner {
  runTransaction: <Result>(task: TransactionTask<Result>) => Promise<Result>;
  onChange: Subscribe<EntityName>;
  /**
   * Returns free pages to the file system, and lets the next transaction reuse the WAL. A database
   * created by release 1.0 keeps its free pages for later writes.
   */
  reclaimSpace: () => Promise<void>;
  /** Writes a consistent copy to the empty file at `path`, in constant memory. */
  copyTo: (path: string) => Promise<unknown>;
  /** While `task` runs, queries can read the closed database at `path` as the schema `backup`. */
  runWithBackup: <Result>(path: string, task: () => Promise<Result>) => Promise<Result>;
  /** Waits for the queued queries. Every later one fails. */
  close: () => Promise<void>;
}

export function createOrm(connection: SqlConnection): Orm {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await connection.runStatement(sql, parameters);
      // For `get`, Drizzle expects the row itself, and undefined if there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // This driver reads `casing` only from its third parameter.
    undefined,
    { casing: 'snake_case' },
  );
}

/** The limit shrinks the WAL that a kill during a restore leaves. */
const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 8000000; PRAGMA foreign_keys = ON';

async function prepareConnection(openConnection: () => Promise<SqlConnection>) {
  const connection = await openConnection();
  try {
    const formatVersion = await readFormatVersion(connection);
    // This is possible only before the first page exists, and would be a write at every launch.
    if (formatVersion === 0) await connection.runScript('PRAGMA auto_vacuum = INCREMENTAL');
    await connection.runScript(CONNECTION_PRAGMAS);
    if (formatVersion !== FORMAT_VERSION) await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await Promise.allSettled([connection.close()]);
    throw error;
  }
}

export async function openDatabase(
  openConnection: () => Promise<SqlConnection>,
): Promise<Database> {
  const connection = await runStorageOperation('open', () => prepareConnection(openConnection));
  const mutex = new Mutex();
  const closeConnection = once(connection.close);
  const changes = createEmitter<EntityName>();
  const orm = createOrm(connection);

  const runExclusive = <Result>(operation: StorageOperation, task: () => Promise<Result>) =>
    runStorageOperation(operation, () => mutex.runExclusive(task));

  const runStatement = (sql: string, parameters?: SqlValue[]) =>
    runExclusive('write', () => connection.runStatement(sql, parameters));

  async function runTransaction<Result>(task: TransactionTask<Result>) {
    const changedEntityNames = new Set<EntityName>();
    const commit = createEmitter();
    const runner: QueryRunner = {
      read: async (query) => query(orm),
      async write(entityName, query) {
        changedEntityNames.add(entityName);
        return query(orm);
      },
    };
    const result = await runExclusive('write', async () => {
      const taskResult = await runInTransaction(connection, () => task(runner, commit.subscribe));
      commit.emit();
      return taskResult;
    });
    for (const entityName of changedEntityNames) changes.emit(entityName);
    return result;
  }

  return {
    read: (query) => runExclusive('read', () => query(orm)),
    write: (entityName, query) => runTransaction(({ write }) => write(entityName, query)),
    runTransaction,
    onChange: changes.subscribe,
    reclaimSpace: () =>
      runExclusive('write', () =>
        connection.runScript('PRAGMA incremental_vacuum; PRAGMA wal_checkpoint'),
      ),
    copyTo: (path) => runStatement('VACUUM INTO ?', [path]),
    async runWithBackup(path, task) {
      await runStatement('ATTACH ? AS backup', [path]);
      try {
        return await task();
      } finally {
        // The WAL would otherwise keep the size of all that was copied, also after a rollback.
        const cleanupStatements = ['DETACH backup', 'PRAGMA wal_checkpoint(TRUNCATE)'];
        await Promise.allSettled(cleanupStatements.map((sql) => runStatement(sql)));
      }
    },
    close: () => mutex.runExclusive(closeConnection),
  };
}
