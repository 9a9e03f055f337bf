import type { SqlConnection } from '../platform/sqlConnection';

/** Commits if `task` resolves; otherwise rolls back and rethrows its error. */
export async function runInTransaction(
  connection: SqlConnection,
  task: () => Promise<unknown>,
): Promise<void> {
  try {
    await connection.runScript('BEGIN');
    await task();
    await connection.runScript('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.runScript('ROLLBACK').catch(() => null);
    throw error;
  }
}
