import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CONTROLLER_DEVICE_ID } from '../../dev/simulator/options';
import {
  launchProductionApp,
  unmountApp,
  waitForResult,
} from '../../test/support/native/productionApp';

const waitForRpm = (rpm) =>
  waitForResult(() => expect(screen.getByTestId('value-rpm')).toHaveTextContent(rpm));

test('a first launch makes no Bluetooth call and shows no prompt', async () => {
  const app = await launchProductionApp({ permissionState: 'undetermined' });

  await waitForResult(() => screen.getByRole('button', { name: 'Scan' }));

  expect(app.ble.getCallNames()).toEqual([]);
  expect(app.permissions.prompts).toEqual([]);
});

test('connects over Bluetooth, shows live data and stores the controller', async () => {
  const app = await launchProductionApp({ mtu: 23, sensorOverrides: { rpm: 4200 } });

  await app.connectController();

  await waitForRpm('4200');
  expect(app.storage.query('select id, name from devices')).toEqual([
    [CONTROLLER_DEVICE_ID, 'MJ-2041'],
  ]);
  // Only Android's monitor takes a subscription type, so this shows which platform's code ran.
  const [monitorParameters] = app.ble.getCalls('monitorCharacteristicForDevice');
  expect(monitorParameters).toHaveLength({ android: 5, ios: 4 }[Platform.OS]);
});

test('a later launch connects to the linked controller without a scan', async () => {
  const app = await launchProductionApp();
  await app.connectController();
  app.simulator.setOptions({ sensorOverrides: { rpm: 1300 } });

  await app.relaunch();

  await waitForRpm('1300');
  expect(app.ble.getCalls('startDeviceScan')).toHaveLength(1);
});

test('unmounting releases the controller and every listener', async () => {
  const app = await launchProductionApp();
  await app.connectController();

  await unmountApp();

  expect(app.simulator.isConnected()).toBe(false);
  expect(app.ble.getListenerCount()).toBe(0);
});
