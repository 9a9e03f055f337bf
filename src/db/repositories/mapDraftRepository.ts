import { desc, eq } from 'drizzle-orm';
import type { QueryRunner } from '../database';
import { fuelMaps, mapDrafts } from '../schema';

export type MapDraftRow = typeof mapDrafts.$inferSelect;

const matchMapId = (mapId: string) => eq(mapDrafts.mapId, mapId);

export function createMapDraftRepository({ read, write }: QueryRunner) {
  return {
    /** Most recently edited first. */
    list: () => read((orm) => orm.select().from(mapDrafts).orderBy(desc(mapDrafts.updatedAt))),

    find: (mapId: string) =>
      read((orm) => orm.select().from(mapDrafts).where(matchMapId(mapId)).get()),

    /** Replaces the map's draft. Stores nothing for a deleted map. */
    save: (row: MapDraftRow) =>
      write('mapDrafts', async (orm) => {
        if ((await orm.$count(fuelMaps, eq(fuelMaps.id, row.mapId))) === 0) return;
        await orm
          .insert(mapDrafts)
          .values(row)
          .onConflictDoUpdate({ target: mapDrafts.mapId, set: row });
      }),

    delete: (mapId: string) =>
      write('mapDrafts', (orm) => orm.delete(mapDrafts).where(matchMapId(mapId))),
  };
}
