import noop from 'lodash/noop';
import { startFirmwareApp } from '../../../../test/support/firmwareApp';

type FirmwareApp = Awaited<ReturnType<typeof startFirmwareApp>>;

/** Starts an update and advances until its job is in `state`. Returns a function that finishes it. */
async function advanceToState(app: FirmwareApp, state: string) {
  const update = app.updater.startUpdate(app.confirmWarning);
  await app.time.advanceUntil(() => app.updater.store.getState().job?.state === state);
  return () => app.time.waitFor(update);
}

test('succeeds when the reply to fwEnd is lost, and refreshes the GATT cache', async () => {
  const app = await startFirmwareApp();
  const connect = jest.spyOn(app.simulator.transport, 'connect');
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'fwEnd' ? Infinity : 0) });

  expect((await app.runUpdate())?.state).toBe('done');
  expect(connect.mock.calls.map(([, options]) => options.shouldRefreshGatt)).toEqual([true]);
});

test('succeeds when the phone reports no disconnect for the reboot', async () => {
  const app = await startFirmwareApp();
  const { connect } = app.simulator.transport;
  jest
    .spyOn(app.simulator.transport, 'connect')
    .mockImplementationOnce((deviceId, options, listener) =>
      connect(deviceId, options, { ...listener, onDisconnect: noop }),
    );
  app.simulator.dropLink();
  await app.waitUntilLive();

  expect((await app.runUpdate())?.state).toBe('done');
});

test('fails when the controller restarts with the old version', async () => {
  const app = await startFirmwareApp({ shouldCorruptWrites: true });

  expect((await app.runUpdate())?.error?.title).toBe('The controller reports 0.42.0, not 0.43.0');
});

test.each([
  [58_000, 'done'],
  [61_000, 'failed'],
])('a reboot of %i ms ends the job as %s', async (rebootDurationMs, expectedState) => {
  const app = await startFirmwareApp();
  const finishUpdate = await advanceToState(app, 'rebooting');

  app.simulator.setOptions({ isReachable: false });
  await app.time.advance(rebootDurationMs);
  app.simulator.setOptions({ isReachable: true });

  expect((await finishUpdate())?.state).toBe(expectedState);
  expect(app.phone.state.keepAwakeCount).toBe(0);
  expect(app.services.operationLock.store.getState()).toBeNull();
});

test.each([
  ['an automatic reconnection', 150_000, (app) => app.waitUntilLive()],
  ['a retry', 400_000, (app) => app.time.advance(340_000).then(app.runRetry)],
])(
  'after a late reboot, %s completes the job and sends nothing',
  async (_name, bootDurationMs, reconnect) => {
    const app = await startFirmwareApp({ bootDurationMs });
    expect((await app.runUpdate())?.error?.kind).toBe('unconfirmed');

    await reconnect(app);

    expect(app.updater.store.getState().job).toMatchObject({ state: 'done', error: null });
    expect(app.getFrames('fwBegin')).toHaveLength(1);
  },
);

test('fails at once when the controller rejects fwEnd', async () => {
  const app = await startFirmwareApp();
  app.simulator.setFaults({
    onCommand({ cmd, id }) {
      if (cmd === 'fwEnd')
        app.simulator.sendLine(JSON.stringify({ type: 'reply', id, err: 'hashMismatch' }));
    },
  });

  expect((await app.runUpdate())?.error).toMatchObject({
    title: 'The data arrived damaged',
    failedState: 'verifying',
  });
});

test('does not repeat a lost fwEnd once the engine runs', async () => {
  const app = await startFirmwareApp();
  const finishUpdate = await advanceToState(app, 'verifying');
  app.simulator.setFaults({ shouldLoseFragment: (direction) => direction === 'toController' });
  await app.time.advance(100);
  app.simulator.setFaults({});

  app.simulator.setOptions({ sensorOverrides: { rpm: 1200 } });

  expect((await finishUpdate())?.error?.title).toBe('The engine started');
  expect(app.getFrames('fwEnd')).toEqual([]);
});

test('succeeds when fwEnd ran but its reply was lost and its retry was blocked', async () => {
  const app = await startFirmwareApp();
  const finishUpdate = await advanceToState(app, 'verifying');
  app.simulator.setFaults({ shouldLoseFragment: () => true });
  await app.time.advance(4000);

  app.simulator.setFaults({});
  app.simulator.setOptions({ firmwareVersion: '0.43' });
  app.simulator.reboot();

  expect((await finishUpdate())?.state).toBe('done');
});

test('disposing of the services ends the job and leaves no timer', async () => {
  const app = await startFirmwareApp();
  const finishUpdate = await advanceToState(app, 'rebooting');

  await app.services.dispose();

  expect((await finishUpdate())?.state).toBe('failed');
  expect(app.phone.state.keepAwakeCount).toBe(0);
  expect(app.time.getAppTimerCount()).toBe(0);
});
