import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildFirmwareImage } from '../../dev/simulator/firmwareImage';
import {
  advanceTime,
  editMapCell,
  enterText,
  getSharedFile,
  launchConnectedApp,
  preparePickedFile,
  pressButton,
  pressTestId,
  waitForTestId,
  waitForText,
} from '../../test/support/native/productionApp';

test('reads, edits and writes a map', async () => {
  const app = await launchConnectedApp();
  await editMapCell('cell-1-2', '-12');
  await pressButton('Save');
  await pressButton('Write');
  await pressTestId('confirm-button');

  await waitForText('Write verified');
  expect(app.simulator.getState().trimTable.cells[1][2]).toBe(-12);
});

test('records in the background, then shows and exports the ride', async () => {
  const app = await launchConnectedApp({ engineMode: 'ride' });
  await pressButton('Record');
  await advanceTime(500);
  app.setAppState('background');
  await advanceTime(3000);
  expect(app.foregroundService.status).toBe(Platform.OS === 'android' ? 'running' : 'stopped');

  app.setAppState('active');
  await pressButton('Stop');
  await enterText('dialog-input', 'Test ride');
  await pressTestId('confirm-button');
  await pressTestId('nav-sessions');
  await pressTestId('session-row');
  await pressButton('Export');

  const exportedText = await getSharedFile().text();
  const [[sampleCount]] = app.storage.query('select count(*) from samples');
  expect(sampleCount).toBeGreaterThanOrEqual(35);
  expect(exportedText.trimEnd().split('\n')).toHaveLength(1 + sampleCount);
  expect(app.foregroundService.status).toBe('stopped');
});

test('leads from the card through the report and its charts to a write', async () => {
  const app = await launchConnectedApp({ engineMode: 'ride' });
  await pressButton('Record');
  act(() => app.simulator.sendBurst(6000));
  await pressButton('Mark');
  app.simulator.setOptions({ engineMode: 'off' });
  await pressButton('Stop');
  await pressTestId('confirm-button');
  await pressTestId('next-step');
  await waitForTestId('verdict');

  await pressTestId('session-event');
  expect((await waitForTestId('line-afr')).props.d).toMatch(/^M[^N]+$/);
  await pressButton('Previous sample');
  expect(await waitForTestId('sample-rpm')).toHaveTextContent(/\d/);
  await pressButton('Zoom out');
  fireEvent.press(screen.getByRole('radio', { name: 'Report' }));

  await pressTestId('review-changes');
  await pressButton('Apply and write');
  await waitForText(/^My map →/);
  await pressTestId('confirm-button');
  await waitForText('Write verified');
  await pressButton('Done');
  await waitForText('Ride to check the new map');
});

test('tunes a map from a ride', async () => {
  const app = await launchConnectedApp({ engineMode: 'ride' });
  await pressButton('Record');
  act(() => app.simulator.sendBurst(2400));
  await advanceTime(100);
  await pressButton('Stop');
  await pressTestId('confirm-button');
  await pressTestId('nav-maps');
  await pressButton('Read from ECU');
  await pressTestId('map-row');

  await pressButton('More actions');
  await pressButton('Tune from rides');
  await pressTestId('session-row');
  await pressButton('Analyse 1 ride');
  await pressTestId('tuning-summary');
  await waitForText('Engine braking or fuel cut');
  await pressButton('Cancel');
  await pressTestId('cell-4-4');
  await waitForText('3000 rpm · 15 % TPS');
  await pressButton('Cancel');
  await pressButton('More actions');
  await pressButton('Targets');
  fireEvent.changeText(screen.getByLabelText('Target at 20 % throttle'), '13.1');
  await pressButton('Save');
  for (const layerName of ['Measured AFR', 'Trim']) {
    fireEvent.press(await waitForText(layerName));
    await advanceTime(100);
  }
  await pressButton('Apply');

  await waitForText(/All changes applied/);
  await waitForText(/\d+ unsaved changes/);
  expect(app.storage.query('select afr from row_targets where tps_pct = 20')).toEqual([[13.1]]);
});

test('calibrates the throttle and shows it in the diagnostics', async () => {
  const app = await launchConnectedApp({ tpsCalibration: null });
  await pressTestId('nav-tps');
  await pressButton('Calibrate');

  for (const tpsRaw of [200, 900]) {
    app.simulator.setOptions({ sensorOverrides: { tpsRaw } });
    await advanceTime(2500);
    await pressButton('Capture');
  }
  await pressTestId('confirm-button');
  await pressButton('Done');
  await pressButton('Back');
  await pressTestId('nav-diagnostics');

  expect(await waitForTestId('diagnostic-tps')).toHaveTextContent(/100/);
  expect(app.simulator.getState().tpsCalibration).toEqual({ closedRaw: 200, openRaw: 900 });
});

test('installs a picked firmware file', async () => {
  const app = await launchConnectedApp();
  preparePickedFile('firmware.bin', buildFirmwareImage({ version: '0.43.0', bodyByteCount: 6000 }));

  await pressTestId('nav-firmware');
  await pressButton('Choose file');
  await pressButton('Update');

  await waitForText('Firmware updated');
  expect(app.simulator.getState().firmwareVersion).toBe('0.43.0');
});

test('forgets the controller in Settings', async () => {
  const app = await launchConnectedApp();
  await pressTestId('nav-settings');

  await pressButton('Forget device');
  await pressTestId('confirm-button');

  expect(app.simulator.isConnected()).toBe(false);
  expect(app.ble.getListenerCount()).toBe(0);
});
