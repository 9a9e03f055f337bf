import { eq } from 'drizzle-orm';
import type { StoredFirmwareJob } from '../../domain/firmware/firmwareJob';
import type { QueryRunner } from '../database';
import { firmwareJobs } from '../schema';

const matchSerial = (serial: string) => eq(firmwareJobs.serial, serial);

export function createFirmwareJobRepository({ read, write }: QueryRunner) {
  return {
    find: async (serial: string): Promise<StoredFirmwareJob | null> =>
      (await read((orm) => orm.select().from(firmwareJobs).where(matchSerial(serial)).get())) ??
      null,

    save: (job: StoredFirmwareJob) =>
      write('firmwareJobs', (orm) =>
        orm
          .insert(firmwareJobs)
          .values(job)
          .onConflictDoUpdate({ target: firmwareJobs.serial, set: job }),
      ),

    delete: (serial: string) =>
      write('firmwareJobs', (orm) => orm.delete(firmwareJobs).where(matchSerial(serial))),
  };
}
