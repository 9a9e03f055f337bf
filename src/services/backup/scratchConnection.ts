import type { AppDependencies } from '../../platform/appDependencies';
import type { SqlConnection } from '../../platform/sqlConnection';

/** Opens a database that is discarded after any failure, and so needs no journal. */
export async function runWithScratchConnection<Result>(
  { openSqlConnection }: AppDependencies,
  path: string,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await openSqlConnection(path);
  try {
    await connection.runScript(
      'PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON; PRAGMA journal_mode = OFF',
    );
    return await task(connection);
  } finally {
    await connection.close();
  }
}
