import { Linking } from 'react-native';
import type { BluetoothAccess } from '../../bluetoothAccess';
import { hasBluetoothPermissions, requestBluetoothPermissions } from './androidPermissions';
import type { BleClient } from './bleClient';

const SETTINGS_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Android's adapter state is never `Unauthorized`, so the permissions are checked separately. */
export function createAndroidBluetoothAccess(client: BleClient, apiLevel: number): BluetoothAccess {
  let pendingRequest: Promise<boolean> | null = null;
  let hasRequested = false;

  return {
    onAvailabilityChange: client.onAvailabilityChange,

    async getAvailability() {
      if (await hasBluetoothPermissions(apiLevel)) return client.waitForAvailability();
      // Every request ends with a return to the foreground, where null would cause the next one.
      return hasRequested ? 'permissionDenied' : null;
    },

    async requestAccess() {
      // Android denies a request that overlaps another, so concurrent callers share one.
      pendingRequest ??= requestBluetoothPermissions(apiLevel).finally(() => {
        pendingRequest = null;
        hasRequested = true;
      });
      return (await pendingRequest) ? client.waitForAvailability() : 'permissionDenied';
    },

    openSettings: (page) =>
      page === 'app' ? Linking.openSettings() : Linking.sendIntent(SETTINGS_INTENTS[page]),
  };
}
