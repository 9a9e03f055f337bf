const withAndroidXmlFile = require('./withAndroidXmlFile');

/** A development build needs these to reach Metro and to show its overlays. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Removes the development permissions from a release, also where a library declares them. */
module.exports = function withReleaseManifest(config) {
  return withAndroidXmlFile(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': DEVELOPMENT_PERMISSIONS.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      })),
    },
  });
};
