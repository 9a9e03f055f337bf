import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  BluetoothAccess,
  BluetoothAvailability,
  SettingsPage,
} from '../../../src/platform/bluetoothAccess';
import type { OptionsStore, SimulatorOptions } from '../options';

/** What a phone would show over the app now. The dev entry draws a stand-in for it. */
type SystemOverlay = 'permissionPrompt' | SettingsPage | null;

export interface SimulatedBluetoothAccess extends BluetoothAccess {
  overlayStore: StoreApi<SystemOverlay>;
}

export function getAvailability(options: SimulatorOptions): BluetoothAvailability | null {
  if (options.permissionState === 'undetermined') return null;
  if (options.permissionState === 'denied') return 'permissionDenied';
  if (options.bluetoothState === 'unsupported') return 'bluetoothUnsupported';
  return options.bluetoothState === 'on' ? 'ready' : 'bluetoothOff';
}

export function createSimulatedBluetoothAccess(options: OptionsStore): SimulatedBluetoothAccess {
  const overlayStore = createStore<SystemOverlay>(() => null);

  const onAvailabilityChange: BluetoothAccess['onAvailabilityChange'] = (listener) =>
    options.subscribe((state, previousState) => {
      const availability = getAvailability(state);
      if (availability && availability !== getAvailability(previousState)) listener(availability);
    });

  function showPermissionPrompt() {
    return new Promise<BluetoothAvailability>((resolve) => {
      const unsubscribe = onAvailabilityChange((availability) => {
        unsubscribe();
        overlayStore.setState(null);
        resolve(availability);
      });
      overlayStore.setState('permissionPrompt');
    });
  }

  return {
    overlayStore,
    onAvailabilityChange,
    getAvailability: () => Promise.resolve(getAvailability(options.getState())),
    requestAccess: async () => getAvailability(options.getState()) ?? showPermissionPrompt(),
    openSettings(page) {
      overlayStore.setState(page);
      return Promise.resolve();
    },
  };
}
