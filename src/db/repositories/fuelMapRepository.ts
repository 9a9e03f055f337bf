import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { FuelMap, FuelMapHeader } from '../../domain/fuelMap/fuelMap';
import type { QueryRunner } from '../database';
import { fuelMaps, mapVersions, trimTables } from '../schema';
import { decodeTrimTable, deleteExclusiveTables, storeTrimTable } from './trimTableRepository';

const matchId = (id: string) => eq(fuelMaps.id, id);

const IS_LATEST_VERSION = and(
  eq(mapVersions.mapId, fuelMaps.id),
  eq(mapVersions.versionNumber, fuelMaps.versionNumber),
);

/** A map whose stored table is damaged is returned as its header alone. */
export function createFuelMapRepository({ read, write }: QueryRunner) {
  async function selectMaps(condition?: SQL): Promise<(FuelMap | FuelMapHeader)[]> {
    const rows = await read((orm) =>
      orm
        .select({
          header: fuelMaps,
          version: { versionId: mapVersions.id, tableHash: mapVersions.tableHash },
          table: trimTables,
        })
        .from(fuelMaps)
        .innerJoin(mapVersions, IS_LATEST_VERSION)
        .leftJoin(trimTables, eq(trimTables.hash, mapVersions.tableHash))
        .where(condition)
        .orderBy(desc(fuelMaps.updatedAt), desc(sql`${fuelMaps}.rowid`)),
    );
    return rows.map(({ header, version, table }) => ({
      ...header,
      ...version,
      ...decodeTrimTable(table),
    }));
  }

  return {
    /** Most recently saved first. */
    list: () => selectMaps(),

    async listNames(excludedId = ''): Promise<string[]> {
      const rows = await read((orm) =>
        orm.select({ name: fuelMaps.name }).from(fuelMaps).where(ne(fuelMaps.id, excludedId)),
      );
      return rows.map(({ name }) => name);
    },

    find: async (id: string) => (await selectMaps(matchId(id)))[0] ?? null,

    /** Adds the latest version of `fuelMap`, and the map itself if it is not stored. */
    saveVersion: (fuelMap: FuelMap, note: string) =>
      write('fuelMaps', async (orm) => {
        const { id: mapId, versionId, versionNumber, source, updatedAt } = fuelMap;
        const tableHash = await storeTrimTable(orm, fuelMap);
        await orm
          .insert(fuelMaps)
          .values(fuelMap)
          .onConflictDoUpdate({ target: fuelMaps.id, set: { versionNumber, source, updatedAt } });
        await orm
          .insert(mapVersions)
          .values({ id: versionId, mapId, versionNumber, tableHash, note, createdAt: updatedAt });
      }),

    rename: (id: string, name: string) =>
      write('fuelMaps', (orm) => orm.update(fuelMaps).set({ name }).where(matchId(id))),

    /** Records a verified write of a version. A map with no controller now belongs to `serial`. */
    markWritten: (versionId: string, serial: string, lastWrittenAt: string) =>
      write('fuelMaps', (orm) =>
        orm
          .update(fuelMaps)
          .set({
            lastWrittenAt,
            ecuHash: mapVersions.tableHash,
            serial: sql`coalesce(${fuelMaps.serial}, ${serial})`,
          })
          .from(mapVersions)
          .where(and(eq(mapVersions.id, versionId), eq(mapVersions.mapId, fuelMaps.id))),
      ),

    /** Also deletes the map's versions, and the tables that nothing else refers to. */
    delete: (id: string) =>
      write('fuelMaps', async (orm) => {
        await deleteExclusiveTables(orm, id);
        await orm.delete(fuelMaps).where(matchId(id));
      }),
  };
}
