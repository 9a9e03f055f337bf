import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import once from 'lodash/once';
import type { SqlConnection, SqlValue } from '../platform/sqlConnection';
import { AppError, type UserMessage } from '../utils/appError';
import { createEmitter, type Subscribe } from '../utils/emitter';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

/** Names a change event. It is also the first element of the query keys that the event invalidates. */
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
  /** Deletes all data and closes the connection, so that no queued write can store any again. */
  eraseAndClose: () => Promise<void>;
  close: () => Promise<void>;
}

const READ_FAILURE_MESSAGE: UserMessage = {
  title: 'Could not read your data',
  detail: 'Try again. If it keeps happening, restart Mainjet.',
};

const WRITE_FAILURE_MESSAGE: UserMessage = {
  title: 'Could not save',
  detail: 'Your phone’s storage may be full. Free some space and try again.',
};

const ERASE_FAILURE_MESSAGE: UserMessage = {
  title: 'Not everything was deleted',
  detail: 'Restart Mainjet and try again.',
};

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.runScript('PRAGMA journal_mode = WAL');
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const closeConnection = once(connection.close);
  const changes = createEmitter<EntityName>();
  const orm = drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await connection.runStatement(sql, parameters);
      // For `get`, Drizzle expects the row itself, and undefined if there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // This driver reads `casing` only from its third parameter.
    undefined,
    { casing: 'snake_case' },
  );

  async function runExclusive<Result>(task: () => Promise<Result>, failureMessage: UserMessage) {
    try {
      return await mutex.runExclusive(task);
    } catch (cause) {
      if (cause instanceof AppError) throw cause;
      throw new AppError('SQLite query failed', failureMessage, { cause });
    }
  }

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
    const result = await runExclusive(async () => {
      const taskResult = await runInTransaction(connection, () => task(runner, commit.subscribe));
      commit.emit();
      return taskResult;
    }, WRITE_FAILURE_MESSAGE);
    for (const entityName of changedEntityNames) changes.emit(entityName);
    return result;
  }

  return {
    read: (query) => runExclusive(() => query(orm), READ_FAILURE_MESSAGE),
    write: (entityName, query) => runTransaction(({ write }) => write(entityName, query)),
    runTransaction,
    onChange: changes.subscribe,
    // Unlike any SQL statement, deleting the file needs no free space.
    eraseAndClose: () =>
      runExclusive(() => closeConnection().then(connection.deleteFile), ERASE_FAILURE_MESSAGE),
    close: () => mutex.runExclusive(closeConnection),
  };
}
