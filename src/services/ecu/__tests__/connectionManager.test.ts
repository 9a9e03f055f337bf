import { CONTROLLER_DEVICE_ID } from '../../../../dev/simulator/options';
import { startApp, startConnectedApp } from '../../../../test/support/testApp';

const getState = (app) => app.services.connection.store.getState();
const waitForStatus = (app, status, timeoutMs) =>
  app.time.advanceUntil(() => getState(app).status === status, timeoutMs);

function recordAttempts({ simulator: { transport }, time }) {
  const attempts = [];
  const { connect } = transport;
  const originMs = time.appClock.getMonotonicMs();
  transport.connect = (deviceId, options, listener) => {
    attempts.push({ startMs: time.appClock.getMonotonicMs() - originMs, ...options });
    return connect(deviceId, options, listener);
  };
  return attempts;
}

test('links the controller, and connects to it by id after a restart', async () => {
  const app = await startConnectedApp();

  await app.restart();
  await waitForStatus(app, 'connected');

  expect(await app.services.repositories.devices.find('MJ1-002041')).toMatchObject({
    id: CONTROLLER_DEVICE_ID,
    name: 'MJ-2041',
    firmwareVersion: '0.42.0',
    tpsCalibrated: true,
  });
});

test('no command id repeats after a restart, so no cached reply can answer a new command', async () => {
  const app = await startConnectedApp();

  await app.restart();
  await app.waitUntilLive();

  const ids = app.simulator.getCommandLog().map(({ frame }) => frame.id);
  expect(ids).toHaveLength(4);
  expect(new Set(ids).size).toBe(4);
});

test('a failed first connection makes one attempt and links nothing', async () => {
  const app = await startApp({ isReachable: false });

  expect(await app.time.waitFor(app.services.connection.connect(CONTROLLER_DEVICE_ID))).toBe(false);

  expect(getState(app)).toMatchObject({ status: 'disconnected', failureCode: 'connectionFailed' });
  expect(app.services.preferences.store.getState().linkedDeviceId).toBeNull();
  expect(app.time.getAppTimerCount()).toBe(0);
});

test('a drop starts 10 attempts 3 s apart, and a return to the foreground starts more', async () => {
  const app = await startConnectedApp();
  const attempts = recordAttempts(app);

  app.simulator.setOptions({ isReachable: false });
  expect(getState(app).status).toBe('reconnecting');
  await app.time.advance(60_000);

  expect(attempts.map(({ startMs }) => startMs / 1000)).toEqual([
    0, 3, 6, 9, 12, 15, 18, 21, 24, 27,
  ]);
  expect(getState(app)).toMatchObject({ status: 'disconnected', failureCode: 'connectionFailed' });

  app.simulator.setOptions({ isReachable: true });
  app.phone.setForeground(true);
  await waitForStatus(app, 'connected', 1000);
});

test('a double tap makes one connection', async () => {
  const app = await startApp();
  const attempts = recordAttempts(app);
  const { connect } = app.services.connection;

  const results = Promise.all([connect(CONTROLLER_DEVICE_ID), connect(CONTROLLER_DEVICE_ID)]);

  expect(await app.time.waitFor(results)).toEqual([true, false]);
  expect(attempts).toHaveLength(1);
});

test.each([0, 50, 100, 110, 135, 145])(
  'a disconnect %i ms into an attempt leaves nothing running',
  async (delayMs) => {
    const app = await startConnectedApp();
    app.simulator.dropLink();
    await app.time.advance(delayMs);

    app.services.connection.disconnect();
    app.phone.setForeground(true);
    await app.time.advance(40_000);

    expect(getState(app)).toMatchObject({ status: 'disconnected', failureCode: null });
    expect(app.simulator.isConnected()).toBe(false);
    expect(app.time.getAppTimerCount()).toBe(0);
  },
);

test('toggling Bluetooth names the cause, then makes one connection', async () => {
  const app = await startConnectedApp();
  const attempts = recordAttempts(app);

  app.simulator.setOptions({ bluetoothState: 'off' });
  await app.time.advance(100);
  expect(getState(app)).toMatchObject({ status: 'disconnected', failureCode: 'bluetoothOff' });

  app.simulator.setOptions({ bluetoothState: 'on' });
  app.phone.setForeground(true);
  app.services.connection.reconnect();
  await app.time.advance(40_000);
  expect(getState(app).status).toBe('connected');
  expect(attempts).toHaveLength(1);
});

test.each(['pairingRefused', 'staleBond'])(
  '%s clears in the foreground with no further attempt',
  async (pairingFailure) => {
    const app = await startConnectedApp();
    const attempts = recordAttempts(app);
    app.simulator.setOptions({ pairingFailure });
    app.simulator.dropLink();
    await app.time.advance(10_000);
    expect(getState(app).failureCode).toBe(pairingFailure);

    app.phone.setForeground(true);
    await app.time.advance(10_000);

    expect(getState(app)).toMatchObject({ status: 'disconnected', failureCode: null });
    expect(attempts).toHaveLength(1);
  },
);

describe('when telemetry stops', () => {
  const waitUntilMissing = (app, timeoutMs) =>
    app.time.advanceUntil(() => getState(app).telemetryStatus === 'missing', timeoutMs);

  test('it is missing within 3 s, and received again with the next frame', async () => {
    const app = await startConnectedApp();
    app.simulator.setOptions({ isStreaming: false });
    await waitUntilMissing(app, 3100);
    await expect(app.services.recorder.start()).rejects.toMatchObject({ reason: 'noData' });

    app.simulator.setOptions({ isStreaming: true });
    await app.time.advance(100);

    expect(getState(app)).toMatchObject({
      telemetryStatus: 'received',
      controller: { connectionNumber: 1 },
    });
  });

  test.each([
    [{ firmwareVersion: '0.42.0' }, true, 'noData'],
    [{ firmwareVersion: '0.41.0' }, true, 'noData'],
    [{}, false, 'connectionFailed'],
  ])(
    'with %j and isResponding %p, 10 attempts end in %s and none counts as connected',
    async (options, isResponding, failureCode) => {
      const app = await startConnectedApp(options);
      const attempts = recordAttempts(app);
      app.simulator.setOptions({ isStreaming: false, isResponding });
      await waitForStatus(app, 'reconnecting', 10_100);
      const statuses = new Set();
      app.services.connection.store.subscribe(({ status }) => statuses.add(status));

      await app.time.advance(300_000);

      expect(attempts).toHaveLength(10);
      expect([...statuses]).toEqual(['reconnecting', 'disconnected']);
      expect(getState(app).failureCode).toBe(failureCode);
      expect(app.simulator.isConnected()).toBe(false);
    },
  );

  test('the attempts are 3 s apart, until one receives telemetry', async () => {
    const app = await startConnectedApp();
    app.simulator.setOptions({ isStreaming: false });
    await waitForStatus(app, 'reconnecting');
    const attempts = recordAttempts(app);

    await app.time.advance(10_000);
    app.simulator.setOptions({ isStreaming: true });
    await app.time.advance(30_000);

    expect(attempts.map(({ startMs }) => startMs / 1000)).toEqual([3, 6, 9]);
    expect(getState(app)).toMatchObject({ status: 'connected', telemetryStatus: 'received' });
  });

  test('a command that is retried without a reply does not hide it', async () => {
    const app = await startConnectedApp();
    app.simulator.setOptions({ isStreaming: false, isResponding: false });
    const command = app.services.link.send('readMap', {});

    await waitUntilMissing(app, 5000);

    await expect(app.time.waitFor(command)).rejects.toThrow('no valid reply');
  });
});

test('a transfer that fills a slow link does not count as missing telemetry', async () => {
  const app = await startConnectedApp({ mtu: 23, telemetryRateHz: 1, hasOptionalFields: false });
  const handleChange = jest.fn();
  const arrivalTimesMs = [];
  app.services.connection.store.subscribe(handleChange);
  app.services.liveData.onTelemetry(({ receivedAt }) => arrivalTimesMs.push(receivedAt.wallMs));
  app.simulator.setOptions({ connectionIntervalMs: 450 });

  await app.time.waitFor(app.services.link.send('readMap', {}).catch(() => null));
  await app.time.advance(2000);

  const gapsMs = arrivalTimesMs.slice(1).map((timeMs, index) => timeMs - arrivalTimesMs[index]);
  expect(Math.max(...gapsMs)).toBeGreaterThan(3500);
  expect(handleChange).not.toHaveBeenCalled();
});

test('a recording that is started before the first frame waits for it', async () => {
  const app = await startApp({ isStreaming: false });
  await app.time.waitFor(app.services.connection.connect(CONTROLLER_DEVICE_ID));
  const start = app.services.recorder.start();
  await app.time.advance(1000);
  expect(app.services.recorder.store.getState().status).toBe('idle');

  app.simulator.setOptions({ isStreaming: true });
  await app.time.waitFor(start, 100);

  expect(app.services.recorder.store.getState().status).toBe('recording');
});

test('on iOS, a recording in the background reconnects with no timeout and no timers', async () => {
  const app = await startConnectedApp({}, { canRunBackgroundTimers: false });
  app.services.operationLock.acquire('recording');
  const attempts = recordAttempts(app);
  app.simulator.setOptions({ isReachable: false });
  await app.time.advance(1000);

  app.phone.setForeground(false);
  app.time.setAppTimersFrozen(true);
  await app.time.advance(20_000);
  app.simulator.setOptions({ isReachable: true });
  await waitForStatus(app, 'connected', 1000);

  expect(attempts.map(({ timeoutMs }) => timeoutMs)).toEqual([3000, null]);
});

test('a GATT refresh applies until one connection succeeds', async () => {
  const app = await startConnectedApp();
  const attempts = recordAttempts(app);

  app.services.connection.requestGattRefresh();
  for (let dropCount = 0; dropCount < 2; dropCount++) {
    app.simulator.dropLink();
    await waitForStatus(app, 'connected');
  }

  expect(attempts.map(({ shouldRefreshGatt }) => shouldRefreshGatt)).toEqual([true, false]);
});

test('disposal leaves no timer, listener or connection', async () => {
  const app = await startConnectedApp({ firmwareVersion: '0.41' });

  await app.services.dispose();
  await app.time.advance(0);

  expect(app.time.getAppTimerCount()).toBe(0);
  expect(app.phone.getLifecycleListenerCount()).toBe(0);
  expect(app.simulator.isConnected()).toBe(false);
});

test('a return to the foreground during the last attempt makes it the first of 10', async () => {
  const app = await startConnectedApp();
  app.simulator.setOptions({ isReachable: false });
  await app.time.advanceUntil(() => getState(app).attemptNumber === 10);
  const attempts = recordAttempts(app);

  app.phone.setForeground(true);
  await app.time.advance(60_000);

  expect(attempts.map(({ startMs }) => startMs / 1000)).toEqual([3, 6, 9, 12, 15, 18, 21, 24, 27]);
});
