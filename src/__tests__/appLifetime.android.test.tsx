import { screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { buildFirmwareImage } from '../../dev/simulator/firmwareImage';
import {
  advanceTime,
  editMapCell,
  launchConnectedApp,
  mountApp,
  preparePickedFile,
  pressButton,
  pressTestId,
  unmountApp,
  waitForResult,
  waitForTestId,
  waitForText,
} from '../../test/support/native/productionApp';

const getOperation = (app) => app.getServices().operationLock.store.getState();

async function recreateActivity(app, absenceMs) {
  app.setAppState('background');
  await unmountApp(absenceMs);
  app.activityWindow.isKeptOn = false;
  app.setAppState('active');
  await mountApp();
}

/** On a link so slow that the write takes seconds. */
async function startMapWrite() {
  const app = await launchConnectedApp({ mtu: 23, connectionIntervalMs: 30, telemetryRateHz: 5 });
  await editMapCell('cell-1-2', '-12');
  await pressButton('Write');
  await pressTestId('confirm-button');
  await waitForResult(() => expect(getOperation(app)).toBe('mapWrite'));
  return app;
}

async function startUpdate() {
  const app = await launchConnectedApp();
  const image = buildFirmwareImage({ version: '0.43.0', bodyByteCount: 30_000 });
  preparePickedFile('firmware.bin', image);
  await pressTestId('nav-firmware');
  await pressButton('Choose file');
  await pressButton('Update');
  await waitForResult(() => expect(app.foregroundService.status).toBe('running'));
  expect(getOperation(app)).toBe('firmwareUpdate');
  return app;
}

describe('across an unmount', () => {
  test('a recording loses no sample, and opens no second connection', async () => {
    const app = await launchConnectedApp({ engineMode: 'ride' });
    await pressButton('Record');
    jest.mocked(openDatabaseAsync).mockClear();

    await recreateActivity(app, 5000);

    expect(app.foregroundService.status).toBe('running');
    await pressButton('Stop');
    await pressTestId('confirm-button');
    const [[state, sampleCount, lastTimeMs]] = app.storage.query(
      'select state, count(*), max(t) from sessions, samples',
    );
    expect(state).toBe('complete');
    expect(lastTimeMs).toBeGreaterThan(5000);
    expect(sampleCount).toBeGreaterThanOrEqual(Math.floor(lastTimeMs / 100));
    expect(app.ble.getCalls('connectToDevice')).toHaveLength(1);
    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });

  test('an error is shown by the next mount', async () => {
    const app = await launchConnectedApp();
    await pressButton('Record');
    await unmountApp();
    app.storage.failStatements((sql) => sql.includes('into "samples"'));

    await recreateActivity(app, 2000);

    await waitForText('Could not save the ride');
  });

  describe.each([
    ['is still running', 0],
    ['has ended', 20_000],
  ])('the outcome is shown if, at the remount,', (description, absenceMs) => {
    test(`a map write ${description}`, async () => {
      const app = await startMapWrite();

      await recreateActivity(app, absenceMs);

      expect(getOperation(app)).toBe(absenceMs === 0 ? 'mapWrite' : null);
      await waitForText('Write verified');
      expect(app.simulator.getState().trimTable.cells[1][2]).toBe(-12);
    });

    test(`an update ${description}`, async () => {
      const app = await startUpdate();

      await recreateActivity(app, absenceMs);

      expect(app.activityWindow.isKeptOn).toBe(absenceMs === 0);
      await waitForText('Firmware updated');
      await advanceTime(100);
      expect(app.simulator.getState().firmwareVersion).toBe('0.43.0');
      expect(app.foregroundService.status).toBe('stopped');
    });
  });
});

describe('nothing renders in the background', () => {
  async function countBackgroundCommits(app, task) {
    await advanceTime(1000);
    const initialCount = app.getCommitCount();
    app.setAppState('background');
    await task();
    const commitCount = app.getCommitCount() - initialCount;
    app.setAppState('active');
    await advanceTime(100);
    expect(app.getCommitCount()).toBeGreaterThan(initialCount + commitCount);
    return commitCount;
  }

  test('during a ride with a short drop', async () => {
    const app = await launchConnectedApp({ engineMode: 'ride' });
    await pressButton('Record');

    const commitCount = await countBackgroundCommits(app, async () => {
      await advanceTime(4000);
      app.simulator.dropLink();
      await advanceTime(6000);
    });

    expect(commitCount).toBe(0);
    expect(screen.getByTestId('recording-elapsed')).toHaveTextContent(/0:1\d/);
  });

  test('when a ride ends by itself', async () => {
    const app = await launchConnectedApp();
    await pressButton('Record');

    const commitCount = await countBackgroundCommits(app, () => {
      app.simulator.setOptions({ isReachable: false });
      return advanceTime(32_000);
    });

    expect(commitCount).toBe(0);
    await waitForTestId('automatic-stop-notice');
  });

  test('during an update', async () => {
    const app = await startUpdate();

    expect(await countBackgroundCommits(app, () => advanceTime(20_000))).toBe(0);
    expect(screen.getByText('Firmware updated')).toBeOnTheScreen();
  });
});
