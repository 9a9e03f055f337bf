import { eq, getTableColumns } from 'drizzle-orm';
import type { QueryRunner } from '../database';
import { controllerMaps, trimTables } from '../schema';
import { decodeTrimTable } from './trimTableRepository';

export function createControllerMapRepository({ read, write }: QueryRunner) {
  return {
    findLastReadTable: async (serial: string) =>
      decodeTrimTable(
        await read((orm) =>
          orm
            .select(getTableColumns(trimTables))
            .from(controllerMaps)
            .innerJoin(trimTables, eq(trimTables.hash, controllerMaps.lastReadHash))
            .where(eq(controllerMaps.serial, serial))
            .get(),
        ),
      ),

    setLastReadHash: (serial: string, lastReadHash: string | null) =>
      write('controllerMaps', (orm) =>
        orm
          .insert(controllerMaps)
          .values({ serial, lastReadHash })
          .onConflictDoUpdate({ target: controllerMaps.serial, set: { lastReadHash } }),
      ),
  };
}
