import { eq } from 'drizzle-orm';
import type { TpsCalibration } from '../../domain/tpsCalibration';
import type { Database } from '../database';
import { tpsCalibrations } from '../schema';

const matchDevice = (deviceId: string) => eq(tpsCalibrations.deviceId, deviceId);

export function createTpsCalibrationRepository({ read, write }: Database) {
  return {
    find: async (deviceId: string): Promise<TpsCalibration | null> =>
      (await read((orm) =>
        orm.select().from(tpsCalibrations).where(matchDevice(deviceId)).get(),
      )) ?? null,

    save: (calibration: TpsCalibration) =>
      write('tpsCalibrations', (orm) =>
        orm
          .insert(tpsCalibrations)
          .values(calibration)
          .onConflictDoUpdate({ target: tpsCalibrations.deviceId, set: calibration }),
      ),

    delete: (deviceId: string) =>
      write('tpsCalibrations', (orm) => orm.delete(tpsCalibrations).where(matchDevice(deviceId))),
  };
}
