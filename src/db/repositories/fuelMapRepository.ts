import { and, desc, eq, sql } from 'drizzle-orm';
import type { FuelMap } from '../../domain/fuelMap/fuelMap';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import type { Database } from '../database';
import { fuelMaps } from '../schema';

const matchId = (id: string) => eq(fuelMaps.id, id);

/** Compares the JSON texts that `hashTrimTable` hashes, so a match implies equal hashes. */
const matchTable = ({ rpmBreakpoints, tpsBreakpoints, cells }: TrimTable) =>
  and(
    eq(fuelMaps.cells, cells),
    eq(fuelMaps.rpmBreakpoints, rpmBreakpoints),
    eq(fuelMaps.tpsBreakpoints, tpsBreakpoints),
  );

export function createFuelMapRepository({ read, write }: Database) {
  return {
    /** Most recently saved first. */
    list: (): Promise<FuelMap[]> =>
      read((orm) =>
        orm
          .select()
          .from(fuelMaps)
          .orderBy(desc(fuelMaps.updatedAt), desc(sql`rowid`)),
      ),

    listNames: async (): Promise<string[]> =>
      (await read((orm) => orm.select({ name: fuelMaps.name }).from(fuelMaps))).map(
        ({ name }) => name,
      ),

    /** The oldest map whose table equals `table`. */
    findByTable: async (table: TrimTable): Promise<FuelMap | null> =>
      (await read((orm) =>
        orm
          .select()
          .from(fuelMaps)
          .where(matchTable(table))
          .orderBy(sql`rowid`)
          .limit(1)
          .get(),
      )) ?? null,

    find: async (id: string): Promise<FuelMap | null> =>
      (await read((orm) => orm.select().from(fuelMaps).where(matchId(id)).get())) ?? null,

    insert: (fuelMap: FuelMap) => write('fuelMaps', (orm) => orm.insert(fuelMaps).values(fuelMap)),

    /** Stores `cells` and `updatedAt`. Inserts `fuelMap` if it was deleted, so that no edit is lost. */
    upsertCells: (fuelMap: FuelMap) =>
      write('fuelMaps', (orm) =>
        orm
          .insert(fuelMaps)
          .values(fuelMap)
          .onConflictDoUpdate({
            target: fuelMaps.id,
            set: { cells: fuelMap.cells, updatedAt: fuelMap.updatedAt },
          }),
      ),

    update: (id: string, changes: Partial<Omit<FuelMap, 'id'>>) =>
      write('fuelMaps', (orm) => orm.update(fuelMaps).set(changes).where(matchId(id))),

    delete: (id: string) => write('fuelMaps', (orm) => orm.delete(fuelMaps).where(matchId(id))),
  };
}
