import memoize from 'lodash/memoize';
import type { CondenserInputs } from '../../domain/recording/condenser';
import type { CoreServices } from '../createCoreServices';

/** Every read of a cache checks its inputs, so each controller's are kept until they change. */
export function createInputLoader({
  database,
  preferences,
  repositories,
  onDispose,
}: CoreServices) {
  const loadSettings = memoize(async (serial: string) => ({
    storedTargets: await repositories.rowTargets.list(serial),
    hotLimitC: (await repositories.devices.find(serial))?.hotLimitC ?? null,
  }));
  onDispose(
    database.onChange((entityName) => {
      if (entityName === 'rowTargets' || entityName === 'devices') loadSettings.cache.clear?.();
    }),
  );

  return async function loadInputs(serial: string): Promise<CondenserInputs> {
    try {
      return { ...(await loadSettings(serial)), tempUnit: preferences.store.getState().tempUnit };
    } catch (error) {
      loadSettings.cache.delete(serial);
      throw error;
    }
  };
}
