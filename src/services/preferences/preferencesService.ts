import { createStore } from 'zustand/vanilla';
import type { Preferences } from '../../domain/preferences/preferences';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { ServiceContext } from '../serviceContext';

export interface PreferencesService {
  store: ReadonlyStore<Preferences>;
  /** The store changes only after the database has. */
  update: (changes: Partial<Preferences>) => Promise<void>;
  /** Brings the store up to date with `changes` that a transaction has committed. */
  applyStoredChanges: (changes: Partial<Preferences>) => void;
  /** The store changes at once: reconnection and Forget device must work while storage is full. */
  linkDevice: (linkedDeviceId: string, linkedSerial: string) => Promise<void>;
  /** The store changes at once, so that nothing reconnects meanwhile. A failure restores it. */
  unlinkDevice: () => Promise<void>;
}

export async function loadPreferencesService({
  repositories,
}: ServiceContext): Promise<PreferencesService> {
  const storedPreferences = await repositories.preferences.get();
  const store = createStore<Preferences>(() => storedPreferences);
  return {
    store,
    async update(changes) {
      await repositories.preferences.update(changes);
      store.setState(changes);
    },
    applyStoredChanges: store.setState,
    async linkDevice(linkedDeviceId, linkedSerial) {
      store.setState({ linkedDeviceId, linkedSerial });
      await repositories.preferences.update({ linkedDeviceId, linkedSerial });
    },
    async unlinkDevice() {
      const { linkedDeviceId, linkedSerial } = store.getState();
      const changes = { linkedDeviceId: null, linkedSerial: null };
      store.setState(changes);
      try {
        await repositories.preferences.update(changes);
      } catch (error) {
        const isStillUnlinked = store.getState().linkedDeviceId === null;
        if (isStillUnlinked) store.setState({ linkedDeviceId, linkedSerial });
        throw error;
      }
    },
  };
}
