import { PermissionsAndroid, type Permission } from 'react-native';

const NEARBY_DEVICES_API_LEVEL = 31;

function getBluetoothPermissions(apiLevel: number): Permission[] {
  return apiLevel >= NEARBY_DEVICES_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasBluetoothPermissions(apiLevel: number): Promise<boolean> {
  const checks = getBluetoothPermissions(apiLevel).map((name) => PermissionsAndroid.check(name));
  return (await Promise.all(checks)).every(Boolean);
}

/** Prompts for those that are missing. Resolves to whether all are granted. */
export async function requestBluetoothPermissions(apiLevel: number): Promise<boolean> {
  const results = await PermissionsAndroid.requestMultiple(getBluetoothPermissions(apiLevel));
  return Object.values(results).every((result) => result === 'granted');
}
