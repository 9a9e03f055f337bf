import { CONTROLLER_IDENTITY } from '../../../../dev/simulator/options';
import { recordSession } from '../../../../test/support/recording';
import { startConnectedApp } from '../../../../test/support/testApp';

const { serial } = CONTROLLER_IDENTITY;
const NORMAL = { rpm: 7000, tpsRaw: 900, afr: 13, coolantC: 90 };
const LEAN = { ...NORMAL, afr: 16 };
const LEAN_AND_HOT = { ...LEAN, coolantC: 112 };

const getState = (app) => app.services.warningMonitor.store.getState();

async function holdReadings(app, sensorOverrides, durationMs = 3000) {
  app.simulator.setOptions({ sensorOverrides });
  await app.time.advance(durationMs);
}

test.each([
  ['stale data', { isStreaming: false }],
  ['a drop', { isReachable: false }],
])('each warning sounds once, and %s clears it', async (_description, options) => {
  const app = await startConnectedApp();
  await holdReadings(app, LEAN_AND_HOT, 10_000);
  expect(getState(app).warnings).toEqual(['lean', 'hot']);

  app.simulator.setOptions(options);
  await app.time.advance(1000);

  expect(getState(app).warnings).toEqual([]);
  expect(app.getAlertNames()).toEqual(['leanUnderLoad', 'coolantHot']);
});

test('with alerts switched off, a warning only shows, and a preview still plays', async () => {
  const app = await startConnectedApp();
  await app.services.preferences.update({ isAlertSoundEnabled: false });

  await holdReadings(app, LEAN);
  await app.services.alerts.preview('coolantHot');

  expect(getState(app).warnings).toEqual(['lean']);
  expect(app.getAlertNames()).toEqual(['coolantHot']);
});

test('a burst sounds every warning, but shows only those that are active at its end', async () => {
  const app = await startConnectedApp({ sensorOverrides: NORMAL });
  const storedWarnings = [];
  app.services.warningMonitor.store.subscribe(({ warnings }) => storedWarnings.push(warnings));

  for (const sensorOverrides of [NORMAL, LEAN_AND_HOT, LEAN]) {
    app.simulator.setOptions({ sensorOverrides, isStreaming: false });
    app.simulator.sendBurst(100);
  }
  await app.time.advance(16);

  expect(storedWarnings).toEqual([['lean']]);
  expect(app.getAlertNames()).toEqual(['leanUnderLoad', 'coolantHot']);
});

test('frames without an uptime that arrive in bursts keep their duration', async () => {
  const app = await startConnectedApp({ hasOptionalFields: false });
  await holdReadings(app, NORMAL, 6000);
  app.simulator.setOptions({ isStreaming: false });

  async function deliverBurst(leanFrameCount) {
    await app.time.advance(1500);
    app.simulator.setOptions({ sensorOverrides: LEAN });
    app.simulator.sendBurst(leanFrameCount);
    app.simulator.setOptions({ sensorOverrides: NORMAL });
    app.simulator.sendBurst(30 - leanFrameCount);
  }

  for (const leanFrameCount of [0, 12, 0]) await deliverBurst(leanFrameCount);
  expect(app.getAlertNames()).toEqual([]);
  await deliverBurst(30);
  expect(app.getAlertNames()).toEqual(['leanUnderLoad']);
});

test.each([
  ['afr', { isWidebandPolling: false }, {}],
  ['tpsPct', { tpsCalibration: null }, {}],
  ['rpm', {}, { rpm: 65_535 }],
])('without %s, lean protection is reported as off', async (missingInput, options, readings) => {
  const app = await startConnectedApp(options);
  await holdReadings(app, { ...LEAN_AND_HOT, ...readings });
  expect(getState(app)).toEqual({ warnings: ['hot'], missingInput });
});

test('neither a short dropout nor a reading above the range switches protection off', async () => {
  const app = await startConnectedApp();
  await holdReadings(app, { ...NORMAL, afr: null }, 1000);
  expect(getState(app).missingInput).toBeNull();

  await holdReadings(app, { ...NORMAL, afr: 30 });
  expect(getState(app)).toEqual({ warnings: ['lean'], missingInput: null });
});

test('this controller’s targets and hot limit apply at once, after a restart and to stored rides', async () => {
  const app = await startConnectedApp();
  const readings = { ...NORMAL, afr: 13.8, coolantC: 140 };
  const { session } = await recordSession(app, () => holdReadings(app, readings));
  const listEvents = () => app.time.waitFor(app.services.sessionLibrary.listEvents(session.id));
  const targets = [{ tpsPct: 100, afr: 12.2, isEnabled: false }];

  await app.services.repositories.rowTargets.save('another serial', targets);
  await app.time.advance(3000);
  expect(getState(app).warnings).toEqual(['hot']);
  expect(await listEvents()).toMatchObject([{ kind: 'hot', coolantC: 140 }]);

  await app.services.repositories.rowTargets.save(serial, targets);
  await app.services.warningSettings.saveHotLimit(serial, 160);
  await app.time.advance(3000);
  expect(getState(app).warnings).toEqual(['lean']);
  expect(await listEvents()).toMatchObject([{ kind: 'lean', targetAfr: 12.2 }]);

  await app.restart();
  await app.time.advance(6000);
  expect(getState(app).warnings).toEqual(['lean']);
});
