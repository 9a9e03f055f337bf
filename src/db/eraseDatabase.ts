import type { SqlConnection } from '../platform/sqlConnection';

const DELETE_STATEMENTS_QUERY = `SELECT format('DELETE FROM "%w"', name) FROM sqlite_schema WHERE type = 'table'`;

async function emptyAllTables(connection: SqlConnection) {
  const statements = (await connection.runStatement(DELETE_STATEMENTS_QUERY)).flat();
  try {
    await connection.runScript(['BEGIN', ...statements, 'COMMIT'].join(';'));
  } catch (error) {
    // After some errors, SQLite has already rolled back.
    await connection.runScript('ROLLBACK').catch(() => null);
    throw error;
  }
  // Deleted rows stay readable in free pages and in the WAL until both files are rewritten.
  await connection.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Deletes every row of every table, and leaves none of their bytes in the database's files. */
export async function eraseDatabase(connection: SqlConnection): Promise<void> {
  // Without foreign keys, tables can be emptied in any order, and by whole pages.
  await connection.runScript('PRAGMA foreign_keys = OFF');
  try {
    await emptyAllTables(connection);
  } catch {
    // Full storage has no room for the WAL. A journal in memory needs none, but is not crash-safe.
    await connection.runScript('PRAGMA journal_mode = MEMORY');
    await emptyAllTables(connection);
  } finally {
    await connection.runScript('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL');
  }
}
