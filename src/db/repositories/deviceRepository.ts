import { eq } from 'drizzle-orm';
import type { Device } from '../../domain/ecu/device';
import type { Database } from '../database';
import { devices } from '../schema';

export function createDeviceRepository({ read, write }: Database) {
  return {
    find: async (id: string): Promise<Device | null> =>
      (await read((orm) => orm.select().from(devices).where(eq(devices.id, id)).get())) ?? null,

    save: (device: Device) =>
      write('devices', (orm) =>
        orm.insert(devices).values(device).onConflictDoUpdate({ target: devices.id, set: device }),
      ),

    /** Also deletes the device's calibration and spoof settings. */
    delete: (id: string) =>
      write('devices', (orm) => orm.delete(devices).where(eq(devices.id, id))),
  };
}
