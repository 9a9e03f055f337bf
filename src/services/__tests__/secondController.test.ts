import { CONTROLLER_DEVICE_ID } from '../../../dev/simulator/options';
import { startWizard } from '../../../test/support/calibrationWizard';
import { createPickedFile } from '../../../test/support/fakePhone';
import { NEW_IMAGE } from '../../../test/support/firmwareApp';
import { EDITED_TABLE } from '../../../test/support/mapWrites';
import {
  SECOND_DEVICE_ID,
  SECOND_SERIAL,
  startTwoControllerApp,
} from '../../../test/support/twoControllerApp';

/** Connected to the first controller, until `commandName` arrives there. */
async function startSwitchingApp(commandName?: string) {
  const app = await startTwoControllerApp();
  await app.connectDevice(CONTROLLER_DEVICE_ID);
  app.simulator.setFaults({
    onCommand({ cmd }) {
      if (cmd === commandName) void app.services.connection.connect(SECOND_DEVICE_ID);
    },
  });
  return app;
}

function expectOnlyReads({ simulators }) {
  const commandNames = simulators[SECOND_DEVICE_ID].getCommandLog().map(({ frame }) => frame.cmd);
  expect(commandNames).toEqual(['getInfo', 'readMap']);
}

test('a spoof write that was confirmed for one controller is not sent to another', async () => {
  const app = await startSwitchingApp();
  app.simulator.setOptions({ engineMode: 'idle' });
  await app.time.advance(1000);
  const settings = { enabled: true, throttleCap: 40, rpmCorrection: [] };

  const write = app.services.spoofWriter.write(settings, () =>
    app.services.connection.connect(SECOND_DEVICE_ID),
  );

  await expect(app.time.waitFor(write)).rejects.toMatchObject({ code: 'disconnected' });
  await app.waitUntilLive();
  expectOnlyReads(app);
});

test('Retry does not write the throttle range of one controller to another', async () => {
  const app = await startSwitchingApp('calTps');
  const { calibrationWizard, throttleSampler } = app.services;
  const stopSampling = throttleSampler.startSampling();
  for (const tpsRaw of [210, 880]) {
    app.simulator.setOptions({ sensorOverrides: { tpsRaw } });
    await app.time.advance(2000);
    await app.time.waitFor(calibrationWizard.capture());
  }
  stopSampling();
  await app.time.waitFor(calibrationWizard.write());
  await app.waitUntilLive();

  await app.time.waitFor(calibrationWizard.write());

  expectOnlyReads(app);
  expect(calibrationWizard.store.getState().step).toEqual({ name: 'closed' });
});

test('Retry does not continue the firmware job of one controller on another', async () => {
  const app = await startSwitchingApp('fwChunk');
  const { firmwareUpdater } = app.services;
  app.phone.state.fileToPick = createPickedFile('firmware.bin', NEW_IMAGE);
  await app.time.waitFor(firmwareUpdater.chooseFile());
  await app.time.waitFor(firmwareUpdater.startUpdate(async () => true));
  await app.waitUntilLive();

  await app.time.waitFor(firmwareUpdater.retryUpdate(async () => true));

  expectOnlyReads(app);
  expect(firmwareUpdater.store.getState().job).toBeNull();
});

test('the captures of one controller are discarded when its BLE id reports another serial', async () => {
  const app = await startWizard();
  await app.advanceToStep('review');

  app.simulator.dropLink();
  app.simulator.setOptions({ serial: SECOND_SERIAL });
  await app.waitUntilLive();

  expect(app.getStep()).toEqual({ name: 'closed' });
});

test('a controller without a serial is not offered the map of another', async () => {
  const app = await startTwoControllerApp({ serial: '' });
  app.simulators[SECOND_DEVICE_ID].setOptions({ serial: '', trimTable: EDITED_TABLE });
  const { controllerChecks, preferences, mapLibrary } = app.services;

  for (const deviceId of [CONTROLLER_DEVICE_ID, SECOND_DEVICE_ID, CONTROLLER_DEVICE_ID]) {
    await app.connectDevice(deviceId);
    expect(await controllerChecks.list(preferences.store.getState().linkedSerial)).toEqual([]);
  }

  expect(await mapLibrary.list()).toMatchObject([{ isOriginal: true }, { isOriginal: true }]);
});

test('a ride does not start on a controller that connects while its session is inserted', async () => {
  const app = await startSwitchingApp();
  app.setStatementLatency(200);
  const start = app.services.recorder.start();
  await app.time.advance(10);

  void app.services.connection.connect(SECOND_DEVICE_ID);

  await expect(app.time.waitFor(start)).rejects.toMatchObject({ code: 'disconnected' });
  expect(app.storage.query('select id from sessions')).toEqual([]);
});
