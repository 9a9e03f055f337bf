const { withAndroidManifest } = require('expo/config-plugins');

const LAST_LEGACY_API_LEVEL = '30';
const LEGACY_PERMISSIONS = [
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/**
 * Limits the permissions that BLUETOOTH_SCAN and BLUETOOTH_CONNECT replace, whatever a library
 * declares. Mods run in reverse order, so app.json lists this before react-native-ble-plx.
 */
module.exports = function withLegacyPermissionLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const elements = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']];
    for (const { $: attributes } of elements) {
      if (!LEGACY_PERMISSIONS.includes(attributes['android:name'])) continue;
      attributes['android:maxSdkVersion'] = LAST_LEGACY_API_LEVEL;
      attributes['tools:replace'] = 'android:maxSdkVersion';
    }
    return modConfig;
  });
};
