import { Linking } from 'react-native';
import type { BluetoothAccess } from '../../bluetoothAccess';
import type { BleClient } from './bleClient';

/** iOS prompts once, when the manager is first created, and reports a denial as an adapter state. */
export function createIosBluetoothAccess(client: BleClient): BluetoothAccess {
  return {
    onAvailabilityChange: client.onAvailabilityChange,
    getAvailability: async () => (client.hasManager() ? client.waitForAvailability() : null),
    requestAccess: client.waitForAvailability,
    // The app's own page is the only one that has a public URL.
    openSettings: () => Linking.openSettings(),
  };
}
