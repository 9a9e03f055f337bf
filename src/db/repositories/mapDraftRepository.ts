import { desc, eq } from 'drizzle-orm';
import type { QueryRunner } from '../database';
import { mapDrafts, mapVersions } from '../schema';

export type MapDraftRow = typeof mapDrafts.$inferSelect;

const matchMapId = (mapId: string) => eq(mapDrafts.mapId, mapId);

export function createMapDraftRepository({ read, write }: QueryRunner) {
  return {
    /** Most recently edited first. */
    list: () => read((orm) => orm.select().from(mapDrafts).orderBy(desc(mapDrafts.updatedAt))),

    find: (mapId: string) =>
      read((orm) => orm.select().from(mapDrafts).where(matchMapId(mapId)).get()),

    /**
     * Replaces the map's draft. Its base is the latest version, also if an older one is being
     * edited, since a save would follow the latest. Stores nothing for a deleted map.
     */
    save: (draft: Omit<MapDraftRow, 'baseTableHash'>) =>
      write('mapDrafts', async (orm) => {
        const base = await orm
          .select({ baseTableHash: mapVersions.tableHash })
          .from(mapVersions)
          .where(eq(mapVersions.mapId, draft.mapId))
          .orderBy(desc(mapVersions.versionNumber))
          .limit(1)
          .get();
        if (!base) return;
        const row = { ...draft, ...base };
        await orm
          .insert(mapDrafts)
          .values(row)
          .onConflictDoUpdate({ target: mapDrafts.mapId, set: row });
      }),

    delete: (mapId: string) =>
      write('mapDrafts', (orm) => orm.delete(mapDrafts).where(matchMapId(mapId))),
  };
}
