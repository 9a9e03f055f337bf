import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';
import snakeCase from 'lodash/snakeCase';
import type { Orm } from '../database';

const BATCH_ROW_COUNT = 50;

/** Copies rows from the attached backup. They do not pass through JavaScript. */
export async function copyRows(
  orm: Orm,
  table: SQLiteTable,
  { where = sql`true`, onConflict = sql`do nothing` } = {},
): Promise<void> {
  const columns = sql.raw(Object.keys(getTableColumns(table)).map(snakeCase).join());
  await orm.run(sql`
    insert into main.${table} (${columns}) select ${columns} from backup.${table}
    where ${where} on conflict ${onConflict}`);
}

/** Inserts `rows`. Of a row whose `id` exists, only the columns `updatedKeys` are written. */
export async function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][],
  updatedKeys: (keyof Table['$inferInsert'] & string)[],
): Promise<void> {
  const set = Object.fromEntries(
    updatedKeys.map((key) => [key, sql.raw(`excluded.${snakeCase(key)}`)]),
  );
  for (const batch of chunk(rows, BATCH_ROW_COUNT)) {
    await orm
      .insert<SQLiteTable>(table)
      .values(batch)
      .onConflictDoUpdate({ target: table.id, set });
  }
}
