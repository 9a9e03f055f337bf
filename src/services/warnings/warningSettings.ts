import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import type { WarningSettings } from '../../domain/warnings/warningDetector';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { EcuServices } from '../ecu/createEcuServices';

interface WarningSettingsService {
  /** Those of the latest controller to connect; the defaults until they have loaded. */
  store: ReadonlyStore<WarningSettings>;
  saveHotLimit: (serial: string, hotLimitC: number) => Promise<unknown>;
}

export function createWarningSettings(services: EcuServices): WarningSettingsService {
  const { connection, database, logger, preferences, repositories, onDispose } = services;
  const { tempUnit } = preferences.store.getState();
  const store = createStore<WarningSettings>(() => ({
    storedTargets: [],
    hotLimitC: null,
    tempUnit,
  }));

  /** A new state restarts the detector, so an equal one is not set. */
  function applyChanges(changes: Partial<WarningSettings>) {
    const settings = { ...store.getState(), ...changes };
    if (!isEqual(settings, store.getState())) store.setState(settings);
  }

  function loadSettings() {
    const serial = connection.store.getState().controller?.serial;
    if (serial === undefined) return;
    Promise.all([repositories.rowTargets.list(serial), repositories.devices.find(serial)]).then(
      ([storedTargets, device]) =>
        applyChanges({ storedTargets, hotLimitC: device?.hotLimitC ?? null }),
      (error: unknown) => logger.logError('loading the warning settings', error),
    );
  }

  onDispose(preferences.store.subscribe((state) => applyChanges({ tempUnit: state.tempUnit })));
  onDispose(
    connection.store.subscribe(({ controller }, previousState) => {
      if (controller?.serial !== previousState.controller?.serial) loadSettings();
    }),
  );
  onDispose(
    database.onChange((entityName) => {
      if (entityName === 'rowTargets' || entityName === 'devices') loadSettings();
    }),
  );

  return { store, saveHotLimit: repositories.devices.saveHotLimit };
}
