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

test('a link with no frames and no replies counts as dropped', async () => {
  const app = await startConnectedApp();

  app.simulator.setOptions({ isStreaming: false });
  await app.time.advance(60_000);
  expect(getState(app).controller.connectionNumber).toBe(1);

  app.simulator.setOptions({ isResponding: false });
  await waitForStatus(app, 'reconnecting', 17_000);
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
