import { eq, ne } from 'drizzle-orm';
import {
  deserializeTrimTable,
  hashSerializedTable,
  serializeTrimTable,
  type TrimTable,
} from '../../domain/fuelMap/trimTable';
import type { Orm, QueryRunner } from '../database';
import { trimTables } from '../schema';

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
