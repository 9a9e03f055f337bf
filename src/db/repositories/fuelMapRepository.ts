import { desc, eq, sql } from 'drizzle-orm';
import type { FuelMap } from '../../domain/fuelMap';
import type { Database } from '../database';
import { fuelMaps } from '../schema';

const matchId = (id: string) => eq(fuelMaps.id, id);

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

    find: async (id: string): Promise<FuelMap | null> =>
      (await read((orm) => orm.select().from(fuelMaps).where(matchId(id)).get())) ?? null,

    insert: (fuelMap: FuelMap) => write('fuelMaps', (orm) => orm.insert(fuelMaps).values(fuelMap)),

    update: (id: string, changes: Partial<Omit<FuelMap, 'id'>>) =>
      write('fuelMaps', (orm) => orm.update(fuelMaps).set(changes).where(matchId(id))),

    delete: (id: string) => write('fuelMaps', (orm) => orm.delete(fuelMaps).where(matchId(id))),
  };
}
