import { startConnectedApp } from '../../../../test/support/testApp';

const LEAN_AND_HOT = { rpm: 7000, tpsRaw: 900, afr: 16, coolantC: 112 };
const NORMAL = { rpm: 7000, tpsRaw: 900, afr: 13, coolantC: 90 };

const getWarnings = (app) => app.services.warningMonitor.store.getState().warnings;

test.each([
  ['stale data', { isStreaming: false }],
  ['a drop', { isReachable: false }],
])('%s clears the warnings', async (_description, options) => {
  const app = await startConnectedApp({ sensorOverrides: LEAN_AND_HOT });
  expect(getWarnings(app)).toEqual(['leanUnderLoad', 'coolantHot']);

  app.simulator.setOptions(options);
  await app.time.advance(1000);

  expect(getWarnings(app)).toEqual([]);
});

test('a burst reports only the warnings that are active at its end', async () => {
  const app = await startConnectedApp({ sensorOverrides: NORMAL });
  const storedWarnings = [];
  app.services.warningMonitor.store.subscribe(({ warnings }) => storedWarnings.push(warnings));

  for (const sensorOverrides of [NORMAL, LEAN_AND_HOT, { ...NORMAL, afr: 16 }]) {
    app.simulator.setOptions({ sensorOverrides, isStreaming: false });
    app.simulator.sendBurst(100);
  }
  await app.time.advance(16);

  expect(storedWarnings).toEqual([['leanUnderLoad']]);
});

test.each([
  ['an idle wideband', { isWidebandPolling: false }],
  ['an uncalibrated throttle', { tpsCalibration: null }],
])('%s raises no lean warning', async (_description, options) => {
  const app = await startConnectedApp({ sensorOverrides: LEAN_AND_HOT, ...options });
  expect(getWarnings(app)).toEqual(['coolantHot']);
});
