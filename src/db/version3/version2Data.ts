import attempt from 'lodash/attempt';
import zipObject from 'lodash/zipObject';
import {
  hashSerializedTable,
  serializeTrimTable,
  type TrimTable,
} from '../../domain/fuelMap/trimTable';
import { findTrimTableViolation } from '../../domain/fuelMap/trimTableRules';
import type { SqlConnection, SqlValue } from '../../platform/sqlConnection';

export interface Version2Map {
  id: string;
  name: string;
  source: string;
  createdAt: string;
  updatedAt: string;
  lastWrittenAt: string | null;
  ecuHash: string | null;
  tableHash: string;
}

export interface OwnedMap extends Version2Map {
  serial: string | null;
}

/** A row of format version 3. Keys are column names in camel case. */
export type Row = Record<string, SqlValue>;

export const isUnverifiedBackup = ({ name }: Version2Map) => name.startsWith('Unverified backup');

export interface Version2Controller {
  serial: string;
  lastConnectedAt: string;
  hasUnverifiedWrite: 0 | 1 | null;
  lastReadHash: string | null;
  previousHash: string | null;
}

interface Version2Session {
  id: string;
  serial: string;
  tableHash: string | null;
}

export interface Version2Data {
  /** Oldest first. */
  maps: Version2Map[];
  /** Most recently connected first. */
  controllers: Version2Controller[];
  sessions: Version2Session[];
}

const DAMAGED_PREFIX = 'damaged:';

const discardIfDamaged = (hash: string | null) => (hash?.startsWith(DAMAGED_PREFIX) ? null : hash);

/** A damaged value is kept under a key that is not its hash, so that it reads as damaged. */
function convertTable(objectJson: string): [hash: string, json: string] {
  const table = attempt(() => JSON.parse(objectJson) as TrimTable);
  if (table instanceof Error || findTrimTableViolation(table)) {
    return [DAMAGED_PREFIX + hashSerializedTable(objectJson), objectJson];
  }
  const json = serializeTrimTable(table);
  return [hashSerializedTable(json), json];
}

/** A damaged copy of a controller's table must not count as a change at its next connection. */
function repairReadTables({ maps, controllers, sessions }: Version2Data): Version2Data {
  return {
    sessions,
    // An `ecu` map was immutable, so any intact table with its `ecuHash` repairs it.
    maps: maps.map((map) =>
      map.source === 'ecu' && map.ecuHash !== null
        ? { ...map, tableHash: discardIfDamaged(map.tableHash) ?? map.ecuHash }
        : map,
    ),
    controllers: controllers.map((row) => ({
      ...row,
      lastReadHash: discardIfDamaged(row.lastReadHash),
    })),
  };
}

/** Moves every trim table of format version 2 into `trim_tables`, and returns the rows that had one. */
export async function extractTrimTables({ runStatement }: SqlConnection): Promise<Version2Data> {
  async function storeTable(objectJson: SqlValue | undefined) {
    if (objectJson === null) return null;
    const [hash, json] = convertTable(String(objectJson));
    await runStatement('INSERT OR IGNORE INTO trim_tables VALUES (?, ?)', [hash, json]);
    return hash;
  }

  /** Both records map a field name to an SQL expression. A table field receives the table's hash. */
  async function selectRows<Result>(
    fields: Record<string, string>,
    tableFields: Record<string, string>,
    fromClause: string,
  ) {
    const expressions = { ...fields, ...tableFields };
    const valueRows = await runStatement(
      `SELECT ${Object.values(expressions).join()} ${fromClause}`,
    );
    const rows = valueRows.map((values) => zipObject(Object.keys(expressions), values));
    for (const row of rows) {
      for (const name of Object.keys(tableFields)) row[name] = await storeTable(row[name]);
    }
    return rows as Result[];
  }

  return repairReadTables({
    maps: await selectRows(
      {
        id: 'id',
        name: 'name',
        source: 'source',
        createdAt: 'created_at',
        updatedAt: 'updated_at',
        lastWrittenAt: 'last_written_at',
        ecuHash: 'ecu_hash',
      },
      {
        tableHash: `printf('{"rpmBreakpoints":%s,"tpsBreakpoints":%s,"cells":%s}',
          rpm_breakpoints, tps_breakpoints, cells)`,
      },
      'FROM old_fuel_maps ORDER BY rowid',
    ),
    controllers: await selectRows(
      {
        serial: 'serial',
        lastConnectedAt: 'last_connected_at',
        hasUnverifiedWrite: 'has_unverified_write',
      },
      { lastReadHash: 'last_read_table', previousHash: 'previous_table' },
      'FROM old_devices LEFT JOIN old_controller_maps ON device_id = id ORDER BY last_connected_at DESC',
    ),
    sessions: await selectRows(
      { id: 'old_sessions.id', serial: 'serial' },
      { tableHash: 'trim_table' },
      'FROM old_sessions JOIN old_devices ON old_devices.id = device_id',
    ),
  });
}
