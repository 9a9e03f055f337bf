import { eq, gt } from 'drizzle-orm';
import { BackupError } from '../../domain/backup/backupError';
import { findTrimTableViolation } from '../../domain/fuelMap/trimTableRules';
import type { SqlConnection } from '../../platform/sqlConnection';
import { createOrm, type Orm } from '../database';
import { FORMAT_VERSION, migrateDatabase, readFormatVersion } from '../migrate';
import { decodeTrimTable } from '../repositories/trimTableRepository';
import { trimTables } from '../schema';
import { computeChecksum, MANIFEST_TABLE_NAME } from './checksum';
import { assertValidValues } from './valueRules';

/** Every format version has these, so they identify a database that has no manifest. */
const IDENTIFYING_TABLE_NAMES = ['fuel_maps', 'samples', 'spoof_settings', 'tps_calibrations'];
const PAGE_ROW_COUNT = 100;

/** Returns the time of the backup. */
async function verifyManifest(connection: SqlConnection) {
  const [row] = await connection.runStatement(
    `SELECT created_at, checksum FROM ${MANIFEST_TABLE_NAME}`,
  );
  const createdAt = String(row?.[0]);
  if (row?.[1] !== (await computeChecksum(connection, createdAt))) {
    throw new Error('checksum differs from that in the manifest');
  }
  return createdAt;
}

/** A table that was already damaged on its phone is deleted. What refers to it reads as damaged. */
async function verifyTrimTables(orm: Orm) {
  const { hash } = trimTables;
  let lastHash: string | undefined;
  do {
    const rows = await orm
      .select()
      .from(trimTables)
      .where(lastHash === undefined ? undefined : gt(hash, lastHash))
      .orderBy(hash)
      .limit(PAGE_ROW_COUNT);
    for (const row of rows) {
      const table = decodeTrimTable(row);
      if (!table) await orm.delete(trimTables).where(eq(hash, row.hash));
      else if (findTrimTableViolation(table)) throw new Error(`trim table ${row.hash} is invalid`);
    }
    lastHash = rows.at(-1)?.hash;
  } while (lastHash !== undefined);
}

/**
 * Checks the scratch copy of an untrusted file, and migrates it to the current format version.
 * Returns the time of the backup, or null for a plain copy of the app's database.
 */
export async function verifyBackup(connection: SqlConnection): Promise<string | null> {
  const selectValues = async (sql: string) => (await connection.runStatement(sql)).flat();

  const names = await selectValues('SELECT name FROM sqlite_schema');
  const hasManifest = names.includes(MANIFEST_TABLE_NAME);
  if (!hasManifest && !IDENTIFYING_TABLE_NAMES.every((name) => names.includes(name))) {
    throw new BackupError('foreign');
  }
  if ((await readFormatVersion(connection)) > FORMAT_VERSION) throw new BackupError('newer');

  // Views, triggers and virtual tables have no pages. They would run the file's own SQL.
  const [objectName] = await selectValues('SELECT name FROM sqlite_schema WHERE rootpage = 0');
  if (objectName !== undefined)
    throw new Error(`schema has the unexpected object ${String(objectName)}`);
  const [integrity] = await selectValues('PRAGMA integrity_check(1)');
  if (integrity !== 'ok') throw new Error(`integrity_check returned ${String(integrity)}`);
  const createdAt = hasManifest ? await verifyManifest(connection) : null;

  await migrateDatabase(connection);
  const orm = createOrm(connection);
  await assertValidValues(orm);
  await verifyTrimTables(orm);
  return createdAt;
}
