import { eq } from 'drizzle-orm';
import type { SpoofSettings } from '../../domain/tps/spoofSettings';
import type { Database } from '../database';
import { spoofSettings } from '../schema';

const { enabled, throttleCap, rpmCorrection } = spoofSettings;

export function createSpoofSettingsRepository({ read, write }: Database) {
  return {
    find: async (deviceId: string): Promise<SpoofSettings | null> =>
      (await read((orm) =>
        orm
          .select({ enabled, throttleCap, rpmCorrection })
          .from(spoofSettings)
          .where(eq(spoofSettings.deviceId, deviceId))
          .get(),
      )) ?? null,

    save: (deviceId: string, settings: SpoofSettings) =>
      write('spoofSettings', (orm) =>
        orm
          .insert(spoofSettings)
          .values({ deviceId, ...settings })
          .onConflictDoUpdate({ target: spoofSettings.deviceId, set: settings }),
      ),
  };
}
