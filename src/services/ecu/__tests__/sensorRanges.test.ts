import {
  readStoredSession,
  recordSession,
  startAppBetweenFrames,
} from '../../../../test/support/recording';

const FRAME = { type: 'tele', rpm: 4200, tps: 37.5, afr: 13.4, clt: 88, iat: 31, batteryV: 14 };
const READINGS = {
  rpm: 4200,
  tpsPct: 37.5,
  afr: 13.4,
  overRangeAfr: null,
  coolantC: 88,
  intakeC: 31,
  batteryV: 14,
};

test.each([
  [{ rpm: -1 }, { rpm: null }],
  [{ rpm: -0.4 }, { rpm: null }],
  [{ rpm: 65535 }, { rpm: null }],
  [{ rpm: null }, { rpm: null }],
  [{ tps: -1.5 }, { tpsPct: 0 }],
  [{ tps: 103 }, { tpsPct: 100 }],
  [{ tps: 65535 }, { tpsPct: null }],
  [{ afr: 0 }, { afr: null }],
  [{ afr: 7 }, { afr: 7 }],
  [{ afr: 25 }, { afr: 25 }],
  [{ afr: 25.1 }, { afr: null, overRangeAfr: 25.1 }],
  [{ afr: 65535 }, { afr: null }],
  [
    { clt: -40, iat: 255 },
    { coolantC: null, intakeC: null },
  ],
  [
    { clt: 180, iat: -20 },
    { coolantC: 180, intakeC: -20 },
  ],
  [{ batteryV: 65.535 }, { batteryV: null }],
])('a frame with %j is shown and stored with %j', async (fields, expectedChanges) => {
  const app = await startAppBetweenFrames();
  app.simulator.setOptions({ isStreaming: false });

  const { samples } = await recordSession(app, () => {
    app.simulator.sendLine(JSON.stringify({ ...FRAME, ...fields }));
    return app.time.advance(100);
  });

  const expectedReadings = { ...READINGS, ...expectedChanges };
  expect(app.services.liveData.store.getState().telemetry).toMatchObject(expectedReadings);
  expect(samples).toMatchObject([expectedReadings]);
});

test('a missing RPM neither ends a ride nor counts as stopped', async () => {
  const app = await startAppBetweenFrames({ telemetryRateHz: 5 });
  app.simulator.setOptions({ sensorOverrides: { rpm: -1 } });

  const { session } = await recordSession(app, () => app.time.advance(40_000));

  expect(session).toMatchObject({ state: 'complete', sampleCount: 200 });
  expect(app.services.guards.getBlockReason('mapWrite')).toBe('engineStateUnknown');
});

test('impossible values that an earlier release stored are read as missing', async () => {
  const app = await startAppBetweenFrames({ sensorOverrides: { afr: 13.4 } });
  const { session } = await recordSession(app, () => app.simulator.sendBurst(1));

  app.storage.query('update samples set rpm = 65535, coolant_c = -40');

  const { samples } = await readStoredSession(app, session.id);
  expect(samples).toMatchObject([{ rpm: null, coolantC: null, afr: 13.4 }]);
});

test('impossible diagnostics rows have no value', async () => {
  const sensorOverrides = { rpm: -5, tpsRaw: 65535, batteryV: 65.535, coolantC: -40, intakeC: 20 };
  const app = await startAppBetweenFrames();
  app.simulator.setOptions({ sensorOverrides });

  const { rows } = await app.time.waitFor(app.services.link.send('getDiag', {}));

  const keysWithValue = rows.filter(({ value }) => value !== null).map(({ key }) => key);
  expect(keysWithValue).toEqual(['widebandVoltage', 'intake']);
});
