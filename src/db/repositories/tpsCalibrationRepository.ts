import { eq, ne, or } from 'drizzle-orm';
import type { TpsCalibration, TpsRange } from '../../domain/tps/tpsCalibration';
import type { QueryRunner } from '../database';
import { tpsCalibrations } from '../schema';

const matchSerial = (serial: string) => eq(tpsCalibrations.serial, serial);

export function createTpsCalibrationRepository({ read, write }: QueryRunner) {
  return {
    find: async (serial: string): Promise<TpsCalibration | null> =>
      (await read((orm) => orm.select().from(tpsCalibrations).where(matchSerial(serial)).get())) ??
      null,

    save: (calibration: TpsCalibration) =>
      write('tpsCalibrations', (orm) =>
        orm
          .insert(tpsCalibrations)
          .values(calibration)
          .onConflictDoUpdate({ target: tpsCalibrations.serial, set: calibration }),
      ),

    /** Keeps `capturedAt` if the stored range equals `range`. Null deletes the calibration. */
    saveReportedRange: (serial: string, range: TpsRange | null) =>
      write('tpsCalibrations', (orm) => {
        if (!range) return orm.delete(tpsCalibrations).where(matchSerial(serial));
        const { closedRaw, openRaw } = tpsCalibrations;
        return orm
          .insert(tpsCalibrations)
          .values({ serial, ...range })
          .onConflictDoUpdate({
            target: tpsCalibrations.serial,
            set: { ...range, capturedAt: null },
            setWhere: or(ne(closedRaw, range.closedRaw), ne(openRaw, range.openRaw)),
          });
      }),
  };
}
