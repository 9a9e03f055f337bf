import { desc, eq, sql } from 'drizzle-orm';
import { getPlaceholderSerial, type Device } from '../../domain/ecu/device';
import type { EntityName, QueryRunner } from '../database';
import { controllerMaps, devices, fuelMaps, rowTargets, sessions, writeLog } from '../schema';

/** The tables whose rows with a placeholder serial no connection would recreate. */
const PLACEHOLDER_TABLES = { devices, controllerMaps, fuelMaps, rowTargets, sessions, writeLog };

export function createDeviceRepository({ read, write }: QueryRunner) {
  const find = async (serial: string) =>
    (await read((orm) => orm.select().from(devices).where(eq(devices.serial, serial)).get())) ??
    null;

  return {
    find,

    /** Most recently connected first. */
    list: () => read((orm) => orm.select().from(devices).orderBy(desc(devices.lastConnectedAt))),

    save: (device: Device) =>
      write('devices', (orm) =>
        orm
          .insert(devices)
          .values(device)
          .onConflictDoUpdate({ target: devices.serial, set: device }),
      ),

    saveHotLimit: (serial: string, hotLimitC: number) =>
      write('devices', (orm) =>
        orm.update(devices).set({ hotLimitC }).where(eq(devices.serial, serial)),
      ),

    saveDismissedNextStep: (serial: string, dismissedNextStep: string) =>
      write('devices', (orm) =>
        orm.update(devices).set({ dismissedNextStep }).where(eq(devices.serial, serial)),
      ),

    /** Gives `serial` to the rows that were stored under the BLE id `deviceId` alone. */
    async replacePlaceholderSerial(deviceId: string, serial: string) {
      const placeholder = getPlaceholderSerial(deviceId);
      if (serial === placeholder || !(await find(placeholder))) return;
      for (const [entityName, table] of Object.entries(PLACEHOLDER_TABLES)) {
        await write(entityName as EntityName, async (orm) => {
          await orm.run(
            sql`update or ignore ${table} set serial = ${serial} where serial = ${placeholder}`,
          );
          await orm.delete(table).where(eq(table.serial, placeholder));
        });
      }
    },
  };
}
