import { eq } from 'drizzle-orm';
import type { SpoofSettings } from '../../domain/tps/spoofSettings';
import type { QueryRunner } from '../database';
import { spoofSettings } from '../schema';

const { enabled, throttleCap, rpmCorrection } = spoofSettings;

export function createSpoofSettingsRepository({ read, write }: QueryRunner) {
  return {
    find: async (serial: string): Promise<SpoofSettings | null> =>
      (await read((orm) =>
        orm
          .select({ enabled, throttleCap, rpmCorrection })
          .from(spoofSettings)
          .where(eq(spoofSettings.serial, serial))
          .get(),
      )) ?? null,

    save: (serial: string, settings: SpoofSettings) =>
      write('spoofSettings', (orm) =>
        orm
          .insert(spoofSettings)
          .values({ serial, ...settings })
          .onConflictDoUpdate({ target: spoofSettings.serial, set: settings }),
      ),
  };
}
