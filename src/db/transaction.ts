import type { SqlConnection } from '../platform/sqlConnection';

/** Commits if `task` resolves; otherwise rolls back and rethrows its error. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.runScript('BEGIN');
    const result = await task();
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.runScript('ROLLBACK').catch(() => null);
    throw error;
  }
}
