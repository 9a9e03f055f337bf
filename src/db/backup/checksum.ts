import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { SqlConnection, SqlValue } from '../../platform/sqlConnection';

/** Has one row. A plain copy of the app's database lacks this table. */
export const MANIFEST_TABLE_NAME = 'mainjet_backup';
const PAGE_ROW_COUNT = 200;

const quoteName = (name?: SqlValue) => `"${String(name).replaceAll('"', '""')}"`;

/** Samples are too many for JavaScript, so SQLite sums each column, in exact integer arithmetic. */
const createSumExpression = (column: string) =>
  `sum(cast(${column} * 1e6 + 1 AS integer) % 1000000007)`;

/**
 * Detects a changed value, which SQLite's own checks do not. Every backup stores the result, so the
 * method is part of the file format: it must not change, or depend on the current schema.
 */
export async function computeChecksum(
  { runStatement }: SqlConnection,
  createdAt: string,
): Promise<string> {
  const hash = sha256.create().update(utf8ToBytes(createdAt));
  async function hashRows(sql: string, parameters?: SqlValue[]) {
    const rows = await runStatement(sql, parameters);
    for (const row of rows) hash.update(utf8ToBytes(JSON.stringify(row)));
    return rows;
  }

  async function hashTable(tableName: string) {
    const columns = await hashRows(
      "SELECT name, type LIKE 'text' FROM pragma_table_info(?) ORDER BY cid",
      [tableName],
    );
    const expressions = columns.map(([name, isText]) => {
      // As bytes, because platforms differ in how they decode invalid UTF-8.
      if (isText) return `quote(cast(${quoteName(name)} AS blob))`;
      return tableName === 'samples' ? createSumExpression(quoteName(name)) : quoteName(name);
    });
    const selectSql = `SELECT ${expressions.join()} FROM ${quoteName(tableName)}`;
    if (tableName === 'samples') {
      await hashRows(`${selectSql} GROUP BY session_id ORDER BY session_id`);
      return;
    }
    const pageSql = `${selectSql} ORDER BY rowid LIMIT ${PAGE_ROW_COUNT} OFFSET ?`;
    let offset = 0;
    while ((await hashRows(pageSql, [offset])).length === PAGE_ROW_COUNT) offset += PAGE_ROW_COUNT;
  }

  const tables = await hashRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != ? ORDER BY name",
    [MANIFEST_TABLE_NAME],
  );
  for (const [tableName] of tables) await hashTable(String(tableName));
  return bytesToHex(hash.digest());
}
