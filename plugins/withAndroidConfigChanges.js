const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Absent from the template. `navigation` changes when a Bluetooth remote connects. */
const ADDITIONAL_CHANGES = [
  'navigation',
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'locale',
  'layoutDirection',
  'touchscreen',
  'colorMode',
  'mcc',
  'mnc',
];

/** Android recreates the activity, which unmounts React, for any change that it does not declare. */
module.exports = function withAndroidConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const declaredChanges = attributes['android:configChanges'].split('|');
    const changes = new Set([...declaredChanges, ...ADDITIONAL_CHANGES]);
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
};
