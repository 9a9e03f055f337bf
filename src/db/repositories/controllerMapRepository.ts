import { eq } from 'drizzle-orm';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import type { Database } from '../database';
import { controllerMaps } from '../schema';

/** What the app knows about the map on one controller. */
export interface ControllerMapRecord {
  /** Null from the start of a write until the next read, and if the table read was invalid. */
  lastReadTable: TrimTable | null;
  /** What the controller held before the last write. An invalid table does not replace it. */
  previousTable: TrimTable | null;
  /** True from the start of a write until one verifies. `previousTable` is constant meanwhile. */
  hasUnverifiedWrite: boolean;
}

const EMPTY_RECORD: ControllerMapRecord = {
  lastReadTable: null,
  previousTable: null,
  hasUnverifiedWrite: false,
};

export function createControllerMapRepository({ read, write }: Database) {
  return {
    get: async (deviceId: string): Promise<ControllerMapRecord> =>
      (await read((orm) =>
        orm.select().from(controllerMaps).where(eq(controllerMaps.deviceId, deviceId)).get(),
      )) ?? EMPTY_RECORD,

    update: (deviceId: string, changes: Partial<ControllerMapRecord>) =>
      write('controllerMaps', (orm) =>
        orm
          .insert(controllerMaps)
          .values({ deviceId, ...changes })
          .onConflictDoUpdate({ target: controllerMaps.deviceId, set: changes }),
      ),
  };
}
