import { Linking, NativeModules } from 'react-native';
import { CONTROLLER_DEVICE_ID } from '../../../../../dev/simulator/options';
import {
  createBleFixture,
  openConnection,
  requestAccess,
  startScan,
  startServices,
} from '../../../../../test/support/native/transportFixture';

const NEARBY_DEVICES = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

describe.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, NEARBY_DEVICES],
  [36, NEARBY_DEVICES],
])('API %i', (apiLevel, expectedPermissions) => {
  let fixture, time, bluetooth, permissions;

  beforeEach(() => {
    fixture = createBleFixture(apiLevel, { permissionState: 'undetermined' });
    ({ time, bluetooth, permissions } = fixture);
  });

  test('only requestAccess prompts, once for concurrent callers', async () => {
    bluetooth.onAvailabilityChange(jest.fn());
    expect(await bluetooth.getAvailability()).toBeNull();
    expect(permissions.prompts).toEqual([]);
    expect(fixture.ble.getCallNames()).toEqual([]);

    const results = Promise.all([bluetooth.requestAccess(), bluetooth.requestAccess()]);

    expect(await time.waitFor(results)).toEqual(['ready', 'ready']);
    expect(permissions.prompts).toEqual([expectedPermissions]);
  });

  test('a denial is reported with the adapter on, and requestAccess asks again', async () => {
    permissions.response = 'denied';
    expect(await requestAccess(fixture)).toBe('permissionDenied');
    expect(await bluetooth.getAvailability()).toBe('permissionDenied');

    permissions.response = 'granted';

    expect(await requestAccess(fixture)).toBe('ready');
  });

  test.each(['denied', 'never_ask_again'])(
    'after response %s, the foreground prompts no more and picks up a grant from settings',
    async (response) => {
      permissions.response = response;
      const { connection, preferences } = await startServices(fixture);
      await preferences.update({ linkedDeviceId: CONTROLLER_DEVICE_ID });

      connection.reconnect();
      await time.advance(10_000);
      fixture.setAppState('background');
      fixture.setAppState('active');
      await time.advance(10_000);
      expect(connection.store.getState().failureCode).toBe('permissionDenied');

      fixture.simulator.setOptions({ permissionState: 'granted' });
      fixture.setAppState('background');
      fixture.setAppState('active');
      await time.advance(1000);
      expect(connection.store.getState().status).toBe('connected');
      expect(permissions.prompts).toHaveLength(1);
    },
  );

  test('a sixth scan within 30 s fails, while connecting by id still works', async () => {
    await requestAccess(fixture);
    const errorCodes = [];

    for (let scanCount = 0; scanCount < 6; scanCount++) {
      const scan = startScan(fixture);
      await time.advance(200);
      errorCodes.push(scan.onError.mock.calls[0]?.[0].code ?? null);
    }
    await openConnection(fixture);

    expect(errorCodes).toEqual([null, null, null, null, null, 'scanFailed']);
    expect(fixture.simulator.isConnected()).toBe(true);
  });

  test('connecting by id works with Location off', async () => {
    fixture.simulator.setOptions({ isLocationOn: false });
    expect(await requestAccess(fixture)).toBe('ready');

    await openConnection(fixture);

    expect(fixture.simulator.isConnected()).toBe(true);
  });

  test('replaces a native connection that the transport did not open', async () => {
    await requestAccess(fixture);
    await time.waitFor(NativeModules.BlePlx.connectToDevice(CONTROLLER_DEVICE_ID, {}));

    const connection = await openConnection(fixture);
    await time.advance(1000);

    expect(fixture.ble.getCalls('cancelDeviceConnection')).toHaveLength(1);
    expect(connection.onFragment).toHaveBeenCalled();
    expect(connection.onDisconnect).not.toHaveBeenCalled();
  });
});

test('opens each settings page', async () => {
  const { bluetooth } = createBleFixture(31);

  for (const page of ['app', 'bluetooth', 'location']) await bluetooth.openSettings(page);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual([
    ['android.settings.BLUETOOTH_SETTINGS'],
    ['android.settings.LOCATION_SOURCE_SETTINGS'],
  ]);
});
