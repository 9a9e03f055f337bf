import { and, desc, eq, max, sql } from 'drizzle-orm';
import type { MapVersion, VersionLabel } from '../../domain/fuelMap/fuelMap';
import type { QueryRunner } from '../database';
import { fuelMaps, mapVersions, writeLog } from '../schema';

export function createMapVersionRepository({ read }: QueryRunner) {
  return {
    /** Newest first. */
    list: (mapId: string, offset: number, limit: number): Promise<MapVersion[]> =>
      read((orm) =>
        orm
          .select()
          .from(mapVersions)
          .where(eq(mapVersions.mapId, mapId))
          .orderBy(desc(mapVersions.versionNumber))
          .limit(limit)
          .offset(offset),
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
          .innerJoin(fuelMaps, eq(fuelMaps.id, mapVersions.mapId))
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
