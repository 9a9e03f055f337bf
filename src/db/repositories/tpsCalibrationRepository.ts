import { eq, ne, or } from 'drizzle-orm';
import type { TpsCalibration, TpsRange } from '../../domain/tps/tpsCalibration';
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

    /** Keeps `capturedAt` if the stored range equals `range`. Null deletes the calibration. */
    saveReportedRange: (deviceId: string, range: TpsRange | null) =>
      write('tpsCalibrations', (orm) => {
        if (!range) return orm.delete(tpsCalibrations).where(matchDevice(deviceId));
        const { closedRaw, openRaw } = tpsCalibrations;
        return orm
          .insert(tpsCalibrations)
          .values({ deviceId, ...range })
          .onConflictDoUpdate({
            target: tpsCalibrations.deviceId,
            set: { ...range, capturedAt: null },
            setWhere: or(ne(closedRaw, range.closedRaw), ne(openRaw, range.openRaw)),
          });
      }),
  };
}
