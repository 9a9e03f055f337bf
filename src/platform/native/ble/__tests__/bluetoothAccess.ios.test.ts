import { Linking } from 'react-native';
import {
  createBleFixture,
  requestAccess,
  startScan,
  startServices,
} from '../../../../../test/support/native/transportFixture';

test('nothing but requestAccess creates the manager, which would show the prompt', async () => {
  const fixture = createBleFixture(null, { permissionState: 'undetermined' });

  await startServices(fixture);

  expect(await fixture.bluetooth.getAvailability()).toBeNull();
  expect(fixture.ble.getCallNames()).toEqual([]);
});

test.each([
  ['granted', 'ready'],
  ['denied', 'permissionDenied'],
])('waits in state Unknown until the permission is %s', async (permissionState, expected) => {
  const { time, simulator, bluetooth, permissions } = createBleFixture(null, {
    permissionState: 'undetermined',
  });
  const onResult = jest.fn();

  void bluetooth.requestAccess().then(onResult);
  await time.advance(60_000);
  expect(onResult).not.toHaveBeenCalled();

  simulator.setOptions({ permissionState });
  await time.advance(10);
  expect(onResult).toHaveBeenCalledWith(expected);
  expect(permissions.prompts).toEqual([]);
});

test('a scan waits for PoweredOn', async () => {
  const fixture = createBleFixture(null);
  void fixture.bluetooth.requestAccess();

  const scan = startScan(fixture);
  await fixture.time.advance(500);

  expect(scan.onError).not.toHaveBeenCalled();
  expect(scan.onAdvertisement).toHaveBeenCalled();
  expect(fixture.ble.getCalls('createClient')).toHaveLength(1);
});

test('a failed state query rejects its caller only', async () => {
  const fixture = createBleFixture(null);
  fixture.ble.failNextCall('state', { errorCode: 0 });

  await expect(requestAccess(fixture)).rejects.toMatchObject({ errorCode: 0 });

  expect(await requestAccess(fixture)).toBe('ready');
});

test('opens the settings page of the app for every page', async () => {
  const { bluetooth } = createBleFixture(null);

  for (const page of ['app', 'bluetooth', 'location']) await bluetooth.openSettings(page);

  expect(Linking.openSettings).toHaveBeenCalledTimes(3);
  expect(Linking.sendIntent).not.toHaveBeenCalled();
});
