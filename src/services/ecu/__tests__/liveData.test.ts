import { startConnectedApp } from '../../../../test/support/testApp';

const getTelemetry = (app) => app.services.liveData.store.getState().telemetry;

test('a reading becomes stale 900 ms after its frame', async () => {
  const app = await startConnectedApp();
  const { store } = app.services.liveData;

  app.simulator.setOptions({ isStreaming: false });
  await app.time.advanceUntil(() => store.getState().isStale);

  expect(app.time.appClock.getMonotonicMs() - getTelemetry(app).receivedAt.monotonicMs).toBe(900);
});

test.each([
  ['frozen timers', (time) => time.advance(1000)],
  ['a sleeping phone', (time) => time.advanceAsleep(1000)],
  ['a clock set back', (time) => (time.shiftWallClock(-3_600_000), time.advance(1000))],
])(
  'an old frame with RPM 0 does not count as stopped with %s',
  async (_description, advanceTime) => {
    const app = await startConnectedApp({ engineMode: 'off' });
    app.simulator.setOptions({ isStreaming: false });
    await app.time.advance(50);
    expect(app.services.guards.getBlockReason('mapWrite')).toBeNull();

    app.time.setAppTimersFrozen(true);
    await advanceTime(app.time);

    expect(app.services.guards.getBlockReason('mapWrite')).toBe('engineStateUnknown');
  },
);

test('a burst reaches every listener and updates the store at most twice', async () => {
  const app = await startConnectedApp();
  app.simulator.setOptions({ isStreaming: false });
  await app.time.advance(100);
  const readings = [];
  const handleStoreChange = jest.fn();
  app.services.liveData.onTelemetry((telemetry) => readings.push(telemetry));
  app.services.liveData.store.subscribe(handleStoreChange);

  app.simulator.sendBurst(1000);
  await app.time.advance(16);

  expect(readings).toHaveLength(1000);
  expect(handleStoreChange).toHaveBeenCalledTimes(2);
  expect(getTelemetry(app)).toBe(readings.at(-1));
});

test.each([null, { closedRaw: 900, openRaw: 200 }])(
  'calibration %j gives no TPS percentage',
  async (tpsCalibration) => {
    expect(getTelemetry(await startConnectedApp({ tpsCalibration })).tpsPct).toBeNull();
  },
);

describe.each([
  ['0.9', 5],
  ['0.41.0', 5],
  ['0.42', 0],
  ['0.100.0', 0],
])('firmware %s', (firmwareVersion, expectedPollCount) => {
  test(`sends wbStatus ${expectedPollCount} times in 9 s`, async () => {
    const app = await startConnectedApp({ firmwareVersion });
    await app.time.advance(8000);

    expect(app.getCommandNames().filter((name) => name === 'wbStatus')).toHaveLength(
      expectedPollCount,
    );
    expect(app.services.wideband.store.getState()).toBe('polling');
  });

  test('an idle wideband gives no AFR', async () => {
    const app = await startConnectedApp({ firmwareVersion, isWidebandPolling: false });

    expect(app.services.wideband.store.getState()).toBe('idle');
    expect(getTelemetry(app).afr).toBeNull();
  });

  test('the wideband state expires once it is no longer reported', async () => {
    const app = await startConnectedApp({ firmwareVersion });
    app.simulator.setFaults({
      shouldLoseFragment: (_direction, fragment) => Buffer.from(fragment).includes('"wb"'),
    });

    await app.time.advance(5100);
    expect(app.services.wideband.store.getState()).toBe('unknown');

    app.simulator.setFaults({});
    await app.time.advance(2100);
    expect(app.services.wideband.store.getState()).toBe('polling');
  });

  test('a wideband that starts polling while timers are suspended gives an AFR', async () => {
    const app = await startConnectedApp({ firmwareVersion, isWidebandPolling: false });
    app.time.setAppTimersFrozen(true);

    app.simulator.setOptions({ isWidebandPolling: true, sensorOverrides: { afr: 13.2 } });
    await app.time.advance(3000);

    expect(getTelemetry(app).afr).toBe(13.2);
  });
});

test('unsupported firmware receives only getInfo', async () => {
  const app = await startConnectedApp({ firmwareVersion: '0.4.9' });
  await app.time.advance(20_000);

  expect(app.getCommandNames()).toEqual(['getInfo']);
  expect(app.services.guards.getBlockReason('read')).toBe('firmwareUnsupported');
});

test('a status frame from an attempt that fails leaves the wideband state unknown', async () => {
  const app = await startConnectedApp();

  app.simulator.setOptions({ pairingFailure: 'staleBond' });
  app.simulator.dropLink();
  await app.time.advance(5000);

  expect(app.services.wideband.store.getState()).toBe('unknown');
});
