import { eq } from 'drizzle-orm';
import type { SpoofSettings } from '../../domain/tps/spoofSettings';
import type { QueryRunner } from '../database';
import { DAMAGED } from '../jsonColumn';
import { spoofSettings } from '../schema';

const { enabled, throttleCap, rpmCorrection } = spoofSettings;

export function createSpoofSettingsRepository({ read, write }: QueryRunner) {
  return {
    /** Null also for a damaged row, which the next connection replaces. */
    find: async (serial: string): Promise<SpoofSettings | null> => {
      const row = await read((orm) =>
        orm
          .select({ enabled, throttleCap, rpmCorrection })
          .from(spoofSettings)
          .where(eq(spoofSettings.serial, serial))
          .get(),
      );
      if (!row || row.rpmCorrection === DAMAGED) return null;
      return { ...row, rpmCorrection: row.rpmCorrection };
    },

    save: (serial: string, settings: SpoofSettings) =>
      write('spoofSettings', (orm) =>
        orm
          .insert(spoofSettings)
          .values({ serial, ...settings })
          .onConflictDoUpdate({ target: spoofSettings.serial, set: settings }),
      ),
  };
}
