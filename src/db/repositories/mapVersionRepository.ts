import { and, desc, eq, getTableColumns, max, not, sql } from 'drizzle-orm';
import type { VersionLabel } from '../../domain/fuelMap/fuelMap';
import type { QueryRunner } from '../database';
import { fuelMaps, mapVersions, sessions, writeLog } from '../schema';

const IS_OWN_MAP = eq(fuelMaps.id, mapVersions.mapId);
const COLUMNS = {
  ...getTableColumns(mapVersions),
  mapName: fuelMaps.name,
  serial: fuelMaps.serial,
};
const IS_OWN_SESSION = and(
  eq(sessions.tableHash, mapVersions.tableHash),
  eq(sessions.serial, fuelMaps.serial),
  not(sessions.isDeleted),
);

export function createMapVersionRepository({ read, write }: QueryRunner) {
  return {
    /** Newest first. */
    list: (mapId: string, offset: number, limit: number) =>
      read((orm) =>
        orm
          .select({ ...COLUMNS, sessionCount: orm.$count(sessions, IS_OWN_SESSION) })
          .from(mapVersions)
          .innerJoin(fuelMaps, IS_OWN_MAP)
          .where(eq(mapVersions.mapId, mapId))
          .orderBy(desc(mapVersions.versionNumber))
          .limit(limit)
          .offset(offset),
      ),

    find: async (id: string) =>
      (await read((orm) =>
        orm
          .select(COLUMNS)
          .from(mapVersions)
          .innerJoin(fuelMaps, IS_OWN_MAP)
          .where(eq(mapVersions.id, id))
          .get(),
      )) ?? null,

    saveNote: (id: string, note: string) =>
      write('fuelMaps', (orm) =>
        orm.update(mapVersions).set({ note }).where(eq(mapVersions.id, id)),
      ),

    /** Of the versions with this table: the last written to `serial`, else its own, else the oldest. */
    findLabel: async (serial: string, tableHash: string): Promise<VersionLabel | null> =>
      (await read((orm) => {
        const lastWriteSequence = orm
          .select({ sequence: max(writeLog.sequence) })
          .from(writeLog)
          // The unary plus makes SQLite use the index on `versionId`.
          .where(and(eq(writeLog.versionId, mapVersions.id), sql`+${writeLog.serial} = ${serial}`));
        return orm
          .select({
            mapId: fuelMaps.id,
            mapName: fuelMaps.name,
            versionId: mapVersions.id,
            versionNumber: mapVersions.versionNumber,
          })
          .from(mapVersions)
          .innerJoin(fuelMaps, IS_OWN_MAP)
          .where(eq(mapVersions.tableHash, tableHash))
          .orderBy(
            desc(lastWriteSequence),
            desc(eq(fuelMaps.serial, serial)),
            sql`${mapVersions}.rowid`,
          )
          .limit(1)
          .get();
      })) ?? null,
  };
}
