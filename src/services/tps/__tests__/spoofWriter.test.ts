import times from 'lodash/times';
import {
  CONTROLLER_IDENTITY,
  DEFAULT_OPTIONS,
  type SimulatorOptions,
} from '../../../../dev/simulator/options';
import { startConnectedApp } from '../../../../test/support/testApp';

const SETTINGS = {
  enabled: true,
  throttleCap: 99,
  rpmCorrection: times(16, (index) => ({ rpm: index * 1000, offsetPct: index * 2.5 - 20 })),
};

async function startSpoofApp(options: Partial<SimulatorOptions> = {}) {
  const app = await startConnectedApp({ engineMode: 'off', ...options });
  const { spoofWriter, repositories } = app.services;
  const confirmWrite = jest.fn(async () => true);
  return {
    ...app,
    confirmWrite,
    startWrite: () => spoofWriter.write(SETTINGS, confirmWrite),
    getWriteState: spoofWriter.store.getState,
    findStoredSettings: () => repositories.spoofSettings.find(CONTROLLER_IDENTITY.serial),
  };
}

test.each([23, 247])('writes, verifies and stores 16 rows at MTU %i', async (mtu) => {
  const app = await startSpoofApp({ mtu });

  await app.time.waitFor(app.startWrite());

  expect(app.confirmWrite).not.toHaveBeenCalled();
  expect(app.getCommandNames().slice(-2)).toEqual(['setSpoof', 'getInfo']);
  expect(app.getWriteState()).toEqual({ status: 'verified' });
  expect(await app.findStoredSettings()).toEqual(SETTINGS);
  expect(app.phone.state.playedHaptics).toEqual(['success']);
});

test('stores what the controller holds if it stored a wrong value', async () => {
  const app = await startSpoofApp({ shouldCorruptWrites: true });

  await app.time.waitFor(app.startWrite());

  expect(app.getWriteState().failure?.title).toBe('Write not verified');
  expect(await app.findStoredSettings()).toEqual({ ...SETTINGS, throttleCap: 98 });
});

test.each([
  ['running', { sensorOverrides: { rpm: 1300 } }],
  ['unknown', { isStreaming: false }],
])('writes only after confirmation while the engine state is %s', async (engineState, options) => {
  const app = await startSpoofApp();
  app.simulator.setOptions(options);
  await app.time.advance(1000);

  app.confirmWrite.mockResolvedValueOnce(false);
  await app.time.waitFor(app.startWrite());
  expect(app.confirmWrite).toHaveBeenCalledWith(engineState);
  expect(app.getCommandNames()).not.toContain('setSpoof');

  await app.time.waitFor(app.startWrite());
  expect(app.simulator.getState().spoofSettings).toEqual(SETTINGS);
});

test('aborts an unconfirmed write when the engine starts', async () => {
  const app = await startSpoofApp({ mtu: 23 });

  const write = app.startWrite();
  await app.time.advance(200);
  app.simulator.setOptions({ sensorOverrides: { rpm: 1300 } });
  await app.time.waitFor(write);

  expect(app.getWriteState().failure?.title).toBe('Nothing was changed');
  expect(app.simulator.getState().spoofSettings).toEqual(DEFAULT_OPTIONS.spoofSettings);
});

test('reports a guard before it asks for confirmation', async () => {
  const app = await startSpoofApp({ engineMode: 'idle' });
  app.services.operationLock.acquire('recording');

  await expect(app.startWrite()).rejects.toThrow('recordingActive');

  expect(app.confirmWrite).not.toHaveBeenCalled();
});
