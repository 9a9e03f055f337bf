import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash/mapValues';
import devConfig from '../../dev/app.config';
import { version } from '../../package.json';
import { getLibraryManifestPaths, mergePermissions, readXml } from './androidManifests';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const PREBUILD_TIMEOUT_MS = 300_000;
const APPLICATION_ID = 'app.mainjet.tuner';

// Prebuild runs in a copy, so that a developer's android/ and ios/ stay as they are.
const copyDirectory = createTemporaryDirectory();
const getPath = (relativePath) => path.join(copyDirectory, relativePath);
const readText = (relativePath) => readFileSync(getPath(relativePath), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), getPath(name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), getPath('node_modules'), 'junction');
  return runExpo(copyDirectory, ['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

describe('Android', () => {
  const getManifestPath = (sourceSet) =>
    getPath(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  const getResourcePath = (name) => getPath(`android/app/src/main/res/${name}`);
  const getPermissions = (buildType) =>
    mergePermissions([...[buildType, 'main'].map(getManifestPath), ...getLibraryManifestPaths()]);
  const readApplication = async () =>
    (await readXml(getManifestPath('main'))).manifest.application[0];

  test('has the application id, version, icons and splash screen', () => {
    expect(readText('android/app/build.gradle')).toContain(`applicationId '${APPLICATION_ID}'`);
    expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
    const missingResources = [
      'mipmap-anydpi-v26/ic_launcher.xml',
      // The recording notification uses this one, and the service does not start without it.
      'mipmap-xxhdpi/ic_launcher_foreground.webp',
      'drawable-xxhdpi/splashscreen_logo.png',
    ].filter((name) => !existsSync(getResourcePath(name)));
    expect(missingResources).toEqual([]);
  });

  test('a release has exactly these permissions, with no network, storage or microphone', async () => {
    const permissions = await getPermissions('release');

    const maxApiLevels = mapValues(permissions, (attributes) =>
      Number(attributes['android:maxSdkVersion'] ?? Infinity),
    );
    expect(maxApiLevels).toEqual({
      ACCESS_COARSE_LOCATION: 30,
      ACCESS_FINE_LOCATION: 30,
      BLUETOOTH: 30,
      BLUETOOTH_ADMIN: 30,
      BLUETOOTH_CONNECT: Infinity,
      BLUETOOTH_SCAN: Infinity,
      FOREGROUND_SERVICE: Infinity,
      FOREGROUND_SERVICE_CONNECTED_DEVICE: Infinity,
      MODIFY_AUDIO_SETTINGS: Infinity,
      POST_NOTIFICATIONS: Infinity,
      VIBRATE: Infinity,
      WAKE_LOCK: Infinity,
    });
    expect(permissions.BLUETOOTH_SCAN['android:usesPermissionFlags']).toBe('neverForLocation');
  });

  test('the merge covers libraries that ask for network and storage access', async () => {
    expect(Object.keys(await mergePermissions(getLibraryManifestPaths()))).toEqual(
      expect.arrayContaining(['INTERNET', 'WRITE_EXTERNAL_STORAGE']),
    );
  });

  test('a development build can reach Metro, and opens the link of the dev entry', async () => {
    expect(await getPermissions('debug')).toHaveProperty('INTERNET');
    expect(readFileSync(getManifestPath('main'), 'utf8')).toContain(`"exp+${devConfig.slug}"`);
  });

  test('the service that react-native-background-actions declares is connectedDevice', async () => {
    const libraryPath = getLibraryManifestPaths().find((name) =>
      name.includes('background-actions'),
    );
    const { manifest: library } = await readXml(libraryPath);
    const serviceName = library.$.package + library.application[0].service[0].$['android:name'];

    expect((await readApplication()).service.map((service) => service.$)).toEqual([
      {
        'android:name': serviceName,
        'android:exported': 'false',
        'android:foregroundServiceType': 'connectedDevice',
      },
    ]);
  });

  test('the activity survives a remote, a rotation and changes of display settings', async () => {
    const [{ $: attributes }] = (await readApplication()).activity;

    expect(attributes['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining([
        ...['keyboard', 'keyboardHidden', 'navigation', 'orientation', 'screenSize', 'uiMode'],
        ...['fontScale', 'fontWeightAdjustment', 'density', 'locale', 'layoutDirection'],
      ]),
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the database', async (section) => {
    const { $: attributes } = await readApplication();
    const rulesPath = getResourcePath(`${attributes['android:dataExtractionRules'].slice(1)}.xml`);
    const [rules] = (await readXml(rulesPath))['data-extraction-rules'][section];

    expect(attributes['android:allowBackup']).toBe('false');
    expect(rules.exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
    expect(
      readText(
        'node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt',
      ),
    ).toMatch(/"defaultDatabaseDirectory"\) {\s*context\.filesDir/);
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readText('ios/Mainjet/Info.plist').replace(/>\s+</g, '><');

  test('has the bundle identifier, version, icon and splash screen', () => {
    expect(readText('ios/Mainjet.xcodeproj/project.pbxproj')).toMatch(
      new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APPLICATION_ID}"?;`),
    );
    expect(readInfoPlist()).toContain(`CFBundleShortVersionString</key><string>${version}<`);
    for (const imageSet of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
      expect(readText(`ios/Mainjet/Images.xcassets/${imageSet}/Contents.json`)).toContain('.png');
    }
  });

  test('the background modes are audio, for alerts, and bluetooth-central', () => {
    expect(readInfoPlist()).toContain(
      '<key>UIBackgroundModes</key><array><string>audio</string><string>bluetooth-central</string></array>',
    );
  });

  test('asks for Bluetooth, for the local network only in development, and for no microphone', () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
    expect(readInfoPlist()).toContain('AlwaysUsageDescription</key><string>Mainjet uses Bluetooth');
    expect(readText('ios/Mainjet.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('uses the scene life cycle, which iOS 27 requires', () => {
    expect(readInfoPlist()).toMatch(/UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</);
    expect(readText('ios/Mainjet/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(readText('ios/Mainjet/AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('a development build opens the link of the dev entry', () => {
    expect(readInfoPlist()).toContain(`<string>exp+${devConfig.slug}</string>`);
  });

  test('the database directory is excluded from backup before a scene connects', () => {
    expect(readText('ios/Mainjet/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*documentsDirectory\.appendingPathComponent\("SQLite".*isExcludedFromBackup = true.*setResourceValues.*return super\.application\(application, didFinishLaunching/s,
    );
    expect(readText('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });
});
