import type { SqlConnection } from '../../platform/sqlConnection';
import { createOrm } from '../database';
import { computeChecksum, MANIFEST_TABLE_NAME } from './checksum';
import { assertValidValues } from './valueRules';

/** A database created by release 1.0 keeps its free pages, so `secure_delete` zeroes them. */
const DELETE_UNNEEDED_ROWS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  DELETE FROM session_caches;
  DELETE FROM log_entries;
  DELETE FROM sessions WHERE is_deleted;
  PRAGMA incremental_vacuum`;

/** Turns a copy of the app's database into a backup. Rejects if a restore would refuse it. */
export async function finishBackup(connection: SqlConnection, createdAt: string): Promise<void> {
  await connection.runScript(DELETE_UNNEEDED_ROWS);
  await assertValidValues(createOrm(connection));
  await connection.runStatement(
    `CREATE TABLE ${MANIFEST_TABLE_NAME} AS SELECT ? AS created_at, ? AS checksum`,
    [createdAt, await computeChecksum(connection, createdAt)],
  );
}
