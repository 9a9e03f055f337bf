import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CONTROLLER_DEVICE_ID } from '../../dev/simulator/options';
import {
  advanceTime,
  enterText,
  getSharedFile,
  launchConnectedApp,
  launchProductionApp,
  pressButton,
  pressTestId,
  waitForResult,
  waitForTestId,
  waitForText,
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

test('the screen stays on through a drop, until the last reconnection attempt', async () => {
  const app = await launchConnectedApp();

  app.simulator.setOptions({ isReachable: false });
  await waitForText('Disconnected — reconnecting');
  await advanceTime(5000);
  expect(app.activityWindow.isKeptOn).toBe(true);

  await waitForResult(() => expect(app.activityWindow.isKeptOn).toBe(false));
});

test('a field selects its text once, on focus, without the native prop', async () => {
  await launchConnectedApp();
  async function expectSelectionOnFocus(testId) {
    const input = await waitForTestId(testId);
    const setSelection = jest.fn();
    fireEvent(input, 'focus', { currentTarget: { setSelection } });
    const initialText = input.props.value;
    fireEvent.changeText(input, '8');
    fireEvent.changeText(input, '85');

    expect(initialText).not.toBe('');
    expect(setSelection.mock.calls).toEqual([[0, initialText.length]]);
    expect(input.props).toMatchObject({ value: '85', selectTextOnFocus: false });
  }

  await pressButton('Record');
  await advanceTime(500);
  await pressButton('Stop');
  await expectSelectionOnFocus('dialog-input');
  await pressTestId('confirm-button');
  await pressTestId('nav-tps');
  await expectSelectionOnFocus('throttle-cap-input');
});

test('the log keeps a shown error and its cause across a launch, until all data is deleted', async () => {
  const app = await launchConnectedApp();
  async function exportLog() {
    await pressTestId('nav-settings');
    await pressButton('Export log');
    return getSharedFile().text();
  }
  app.storage.failStatements((sql) => sql.startsWith('insert into "sessions"'));
  await pressButton('Record');
  await waitForText('Could not save');
  await app.relaunch();

  expect(await exportLog()).toMatch(
    /ERROR action: .*query failed\n.*\n {2}caused by .*SQLITE_FULL/,
  );

  await pressButton('Delete all data');
  await enterText('dialog-input', 'DELETE');
  await pressTestId('confirm-button');
  expect(await exportLog()).toMatch(/^Mainjet .*\n.* app started.*\n$/);
});
