import type { Subscribe } from '../utils/emitter';

/** Each value but `ready` is also the `TransportErrorCode` that it causes. */
export type BluetoothAvailability =
  'ready' | 'bluetoothOff' | 'permissionDenied' | 'bluetoothUnsupported';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

/** The permission and adapter state that scanning and connecting depend on. */
export interface BluetoothAccess {
  /** Never shows a prompt. Resolves to null if the answer requires one. */
  getAvailability: () => Promise<BluetoothAvailability | null>;
  /** Shows the permission prompt if it is needed, then waits for a definite adapter state. */
  requestAccess: () => Promise<BluetoothAvailability>;
  /** Subscribing never shows a prompt. */
  onAvailabilityChange: Subscribe<BluetoothAvailability>;
  openSettings: (page: SettingsPage) => Promise<void>;
}
