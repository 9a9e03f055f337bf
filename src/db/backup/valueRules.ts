import { and, between, getTableColumns, getTableName, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { SAMPLE_RATES_HZ } from '../../domain/preferences/preferences';
import { TARGET_AFR_LIMITS } from '../../domain/trimSuggestion/thresholds';
import { HOT_LIMIT_RANGE_C } from '../../domain/warnings/hotLimit';
import type { Orm } from '../database';
import * as schema from '../schema';

const { devices, fuelMaps, preferences, rowTargets, samples, sessions, writeLog } = schema;

/** Does not compile unless `values` has every member of the column's type. */
const matchEnum = <Value extends string>(
  column: SQLiteColumn & { _: { data: Value } },
  values: Record<NoInfer<Value>, 1>,
) => sql`${column} in ${Object.keys(values)}`;

/** Rounds, because a limit that was typed in another unit converts to slightly beyond the range. */
const matchRange = (column: SQLiteColumn, { min, max }: { min: number; max: number }) =>
  between(sql`round(ifnull(${column}, ${min}))`, min, max);

function matchType(column: SQLiteColumn) {
  if (column.dataType === 'boolean') return sql`${column} in (0, 1)`;
  if (column.dataType === 'number') return sql`typeof(${column}) in ('integer', 'real')`;
  if (column.name.endsWith('At')) return sql`date(${column}) = substr(${column}, 1, 10)`;
  return sql`typeof(${column}) = 'text'`;
}

/**
 * The tables that a restore reads, with their rules beyond column types. Sensor values, drafts and
 * JSON columns have none, since the app checks them at every read.
 */
const TABLE_RULES: [SQLiteTable, ...SQL[]][] = [
  [devices, matchRange(devices.hotLimitC, HOT_LIMIT_RANGE_C)],
  [schema.tpsCalibrations],
  [schema.spoofSettings],
  [
    rowTargets,
    matchRange(rowTargets.tpsPct, { min: 0, max: 100 }),
    matchRange(rowTargets.afr, TARGET_AFR_LIMITS),
  ],
  [schema.trimTables],
  [
    fuelMaps,
    matchEnum(fuelMaps.source, { ecu: 1, edited: 1 }),
    sql`version_number = (select max(version_number) from map_versions where map_id = fuel_maps.id)`,
  ],
  [schema.mapVersions],
  [schema.mapDrafts],
  [
    writeLog,
    matchEnum(writeLog.subject, { map: 1, calibration: 1, spoof: 1 }),
    matchEnum(writeLog.origin, { write: 1, restore: 1, read: 1, backup: 1 }),
    matchEnum(writeLog.outcome, {
      pending: 1,
      verified: 1,
      unchanged: 1,
      corrupted: 1,
      unconfirmed: 1,
    }),
  ],
  [
    sessions,
    matchEnum(sessions.state, { recording: 1, complete: 1, interrupted: 1 }),
    sql`sample_rate_hz > 0`,
    // Text sorts after every number.
    sql`not exists (select 1 from samples where session_id = sessions.id and t >= '')`,
    sql`not exists (select 1 from samples where session_id = sessions.id and t < 0)`,
  ],
  [schema.sessionMarkers],
  [
    preferences,
    matchEnum(preferences.tempUnit, { celsius: 1, fahrenheit: 1 }),
    matchEnum(preferences.afrMode, { afr: 1, lambda: 1 }),
    matchEnum(preferences.appearance, { dark: 1, light: 1, system: 1 }),
    inArray(preferences.sampleRateHz, SAMPLE_RATES_HZ),
  ],
];

const matchColumnTypes = (table: SQLiteTable) =>
  and(
    ...Object.values<SQLiteColumn>(getTableColumns(table)).map((column) =>
      column.notNull ? matchType(column) : sql`(${column} is null or ${matchType(column)})`,
    ),
  );

/** Throws if a column is missing, or has a value that the app never stores. */
export async function assertValidValues(orm: Orm): Promise<void> {
  for (const [table, ...rules] of TABLE_RULES) {
    const isValid = and(matchColumnTypes(table), ...rules);
    const rowCount = await orm.$count(table, sql`${isValid} is not true`);
    if (rowCount > 0) throw new Error(`table ${getTableName(table)} has ${rowCount} invalid rows`);
  }
  // Reads no row, but fails for a missing column.
  await orm.select().from(samples).where(matchColumnTypes(samples)).limit(0);
}
