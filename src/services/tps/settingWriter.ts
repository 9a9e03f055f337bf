import type { SettingSubject, SettingValues } from '../../domain/tps/settingValues';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { EcuServices } from '../ecu/createEcuServices';
import {
  sendSetting,
  SETTING_COMMANDS,
  type SentSetting,
  type SettingWriteOptions,
} from './sendSetting';
import {
  createSettingWriteStore,
  deriveWriteState,
  type SettingWriteState,
} from './settingWriteStore';

export interface SettingWriter<Value> {
  /** Follows the write's log entry, which a later connection can settle. */
  store: ReadonlyStore<SettingWriteState>;
  /** Rejects only if nothing was sent. Every later outcome is set in `store`. */
  write: (value: Value, options?: SettingWriteOptions) => Promise<void>;
  /** Stops showing the outcome of a finished write. */
  reset: () => void;
}

export function createSettingWriter<Subject extends SettingSubject>(
  services: EcuServices,
  subject: Subject,
): SettingWriter<SettingValues[Subject]> {
  const { guards, phone, database, repositories, onDispose } = services;
  const store = createSettingWriteStore();
  let unsettledWrite: SentSetting | null = null;

  function setStatus(status: 'idle' | 'writing') {
    unsettledWrite = null;
    store.setState({ status }, true);
  }

  async function loadOutcome(write: SentSetting) {
    const storedEntry =
      write.entry.outcome === 'pending'
        ? await repositories.writeLog.find(write.entry).catch(() => null)
        : null;
    const entry = storedEntry ?? write.entry;
    if (unsettledWrite !== write) return;
    if (entry.outcome !== 'pending') unsettledWrite = null;
    if (store.getState().status === 'writing') {
      phone.playHaptic(entry.outcome === 'verified' ? 'success' : 'rejection');
    }
    store.setState(deriveWriteState(entry, write.sendError), true);
  }

  onDispose(
    database.onChange((entityName) => {
      if (entityName === 'writeLog' && unsettledWrite) void loadOutcome(unsettledWrite);
    }),
  );

  return {
    store,
    write: (value, options) =>
      guards.runExclusive(SETTING_COMMANDS[subject].operation, async (scope) => {
        setStatus('writing');
        try {
          unsettledWrite = await sendSetting(services, { subject, value, ...options }, scope);
        } catch (error) {
          setStatus('idle');
          throw error;
        }
        await loadOutcome(unsettledWrite);
      }),
    reset() {
      if (store.getState().status !== 'writing') setStatus('idle');
    },
  };
}
