import type { Preferences } from '../../domain/preferences';
import { createPreferencesStore } from '../../store/preferencesStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { ServiceContext } from '../serviceContext';

export interface PreferencesService {
  store: ReadonlyStore<Preferences>;
  /** The store changes only after the database has. */
  update: (changes: Partial<Preferences>) => Promise<void>;
}

export async function loadPreferencesService({
  repositories,
}: ServiceContext): Promise<PreferencesService> {
  const store = createPreferencesStore(await repositories.preferences.get());
  return {
    store,
    async update(changes) {
      await repositories.preferences.update(changes);
      store.setState(changes);
    },
  };
}
