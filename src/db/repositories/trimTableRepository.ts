import { eq, inArray, ne, sql } from 'drizzle-orm';
import {
  deserializeTrimTable,
  hashSerializedTable,
  serializeTrimTable,
  type TrimTable,
} from '../../domain/fuelMap/trimTable';
import type { Orm, QueryRunner } from '../database';
import { controllerMaps, mapVersions, sessions, trimTables, writeLog } from '../schema';

/** Stores a valid table, which also repairs a damaged copy of it. Returns its hash. */
export async function storeTrimTable(orm: Orm, table: TrimTable): Promise<string> {
  const json = serializeTrimTable(table);
  const hash = hashSerializedTable(json);
  await orm
    .insert(trimTables)
    .values({ hash, json })
    .onConflictDoUpdate({
      target: trimTables.hash,
      set: { json },
      setWhere: ne(trimTables.json, json),
    });
  return hash;
}

/** Deletes the tables that only the versions of `mapId` refer to. */
export async function deleteExclusiveTables(orm: Orm, mapId: string): Promise<void> {
  const otherReferences = [
    writeLog.valueBefore,
    writeLog.valueAfter,
    writeLog.valueReadBack,
    sessions.tableHash,
    controllerMaps.lastReadHash,
  ].map((column) => sql` except select ${column} from ${column.table}`);
  const selectVersions = sql`select ${mapVersions.tableHash} from ${mapVersions}`;
  const exclusiveHashes = sql`(${selectVersions} where ${eq(mapVersions.mapId, mapId)}
    except ${selectVersions} where ${ne(mapVersions.mapId, mapId)}${sql.join(otherReferences)})`;
  await orm.delete(trimTables).where(inArray(trimTables.hash, exclusiveHashes));
}

/** Null if the row is absent or damaged. */
export function decodeTrimTable(row: typeof trimTables.$inferSelect | null | undefined) {
  return row && hashSerializedTable(row.json) === row.hash ? deserializeTrimTable(row.json) : null;
}

export function createTrimTableRepository({ read, write }: QueryRunner) {
  return {
    /** Null if the table is absent or damaged. */
    find: async (hash: string) =>
      decodeTrimTable(
        await read((orm) => orm.select().from(trimTables).where(eq(trimTables.hash, hash)).get()),
      ),

    /** Returns the hash of `table`. */
    save: (table: TrimTable) => write('trimTables', (orm) => storeTrimTable(orm, table)),
  };
}
