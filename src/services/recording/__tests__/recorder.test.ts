import {
  readStoredSession,
  recordSession,
  startAppBetweenFrames,
  startRecording,
} from '../../../../test/support/recording';
import { startApp } from '../../../../test/support/testApp';
import { getUserMessage } from '../../../utils/appError';

const isWrite = (sql: string) => /^\s*(insert|update)/.test(sql);

async function startObservedApp() {
  const app = await startAppBetweenFrames({ telemetryRateHz: 10, engineMode: 'off' });
  const errorTitles: string[] = [];
  app.services.backgroundErrors.subscribe((error) => errorTitles.push(getUserMessage(error).title));
  return { app, errorTitles, recorder: app.services.recorder };
}

test('holds the operation lock and the background task while recording', async () => {
  const { app } = await startObservedApp();
  const getEffects = () => [
    app.services.guards.getBlockReason('mapWrite'),
    app.phone.state.isBackgroundTaskRunning,
  ];

  const { session } = await recordSession(app, async () => {
    await app.time.advance(10_000);
    expect(getEffects()).toEqual(['recordingActive', true]);
  });

  expect(getEffects()).toEqual([null, false]);
  expect(session).toMatchObject({ name: '7 Jan 2027, 14:32', state: 'complete', sampleCount: 100 });
  expect(await app.services.repositories.sessions.findUnseenStopReason()).toBeNull();
});

test('overlapping calls record one session', async () => {
  const { app, recorder } = await startObservedApp();
  await Promise.all([recorder.stop(), recorder.start(), recorder.start()]);
  await app.time.advance(100);
  await Promise.all([recorder.start(), recorder.stop(), recorder.stop()]);
  expect(app.storage.query('select state, sample_count from sessions')).toEqual([['complete', 1]]);
});

test.each([
  ['Stop', (app) => app.services.recorder.stop(), ['Nothing was recorded']],
  ['the link timeout', (app) => app.time.advance(31_000), ['Nothing was recorded']],
  ['a kill', (app) => app.restart(), []],
])('a ride without samples is not kept after %s', async (_name, endSession, expectedTitles) => {
  const { app, errorTitles, recorder } = await startObservedApp();
  app.simulator.setOptions({ isStreaming: false });
  await startRecording(app);
  await recorder.addMarker();

  await endSession(app);

  expect(app.storage.query('select id from sessions')).toEqual([]);
  expect(errorTitles).toEqual(expectedTitles);
  expect(app.services.recorder.store.getState().status).toBe('idle');
});

test('coverage grows while timers are suspended, and restarts with the next ride', async () => {
  const app = await startAppBetweenFrames({
    telemetryRateHz: 10,
    sensorOverrides: { coolantC: 90 },
  });
  const getCoverage = () => app.services.recorder.store.getState().coverage!;
  const getMaxLevel = () => Math.max(...getCoverage().grid!.levels.flat());
  app.time.setAppTimersFrozen(true);

  await recordSession(app, async () => {
    await app.time.advance(90_000);
    expect(getCoverage().usableSeconds).toBeGreaterThan(10);
    expect(getMaxLevel()).toBeGreaterThan(0);
  });
  await startRecording(app);

  expect([getCoverage().usableSeconds, getMaxLevel()]).toEqual([0, 0]);
});

test('refuses to start without a controller', async () => {
  const { services } = await startApp();
  await expect(services.recorder.start()).rejects.toMatchObject({ reason: 'notConnected' });
});

test('releases the lock if the session cannot be inserted', async () => {
  const { app, recorder } = await startObservedApp();
  app.storage.failStatements(isWrite);

  await expect(recorder.start()).rejects.toThrow('SQLite query failed');

  expect(recorder.store.getState().status).toBe('idle');
  expect(app.services.operationLock.store.getState()).toBeNull();
});

test('records, with a warning, if the background task is refused', async () => {
  const { app, errorTitles } = await startObservedApp();
  jest.spyOn(app.services.backgroundTask, 'start').mockRejectedValue(new Error('refused'));

  const { session } = await recordSession(app, () => app.time.advance(1000));

  expect(session.sampleCount).toBe(10);
  expect(errorTitles).toEqual(['Keep the screen on']);
});

describe.each([false, true])('with areTimersFrozen %s', (areTimersFrozen) => {
  test('failed flushes report one error and lose no sample', async () => {
    const { app, errorTitles, recorder } = await startObservedApp();
    app.time.setAppTimersFrozen(areTimersFrozen);

    const { session, samples } = await recordSession(app, async () => {
      app.storage.failStatements((sql) => sql.startsWith('update'));
      await app.time.advance(4000);
      expect(recorder.store.getState().hasSaveFailed).toBe(true);
      app.storage.failStatements(null);
      await app.time.advance(2000);
      expect(recorder.store.getState().hasSaveFailed).toBe(false);
    });

    expect([session.sampleCount, samples.length]).toEqual([60, 60]);
    expect(errorTitles).toEqual(['Could not save the ride']);
  });

  test('a failed flush at Stop is retried until it succeeds', async () => {
    const { app, errorTitles, recorder } = await startObservedApp();
    app.time.setAppTimersFrozen(areTimersFrozen);
    const sessionId = await startRecording(app);
    await app.time.advance(1500);
    app.storage.failStatements(isWrite);

    await recorder.stop();
    await app.time.advance(3000);
    await expect(recorder.start()).rejects.toThrow('the active session is not stored');
    expect(errorTitles).toEqual(['Could not save the ride']);

    app.storage.failStatements(null);
    await app.time.advance(1200);
    const { session } = await readStoredSession(app, sessionId);
    expect(session).toMatchObject({ state: 'complete', sampleCount: 15 });
    expect(recorder.store.getState().status).toBe('idle');
  });
});

test('after a kill, the ride is interrupted and its notice lasts until it is seen', async () => {
  const { app } = await startObservedApp();
  const sessionId = await startRecording(app);
  await app.time.advance(5500);

  await app.restart();
  await app.restart();

  const { sessions } = app.services.repositories;
  expect(await sessions.find(sessionId)).toMatchObject({ state: 'interrupted', sampleCount: 50 });
  expect(await sessions.findUnseenStopReason()).toBe('appClosed');
  await sessions.markStopsSeen();
  expect(await sessions.findUnseenStopReason()).toBeNull();
});

test('after a kill with full storage, the ride opens and exports', async () => {
  const { app } = await startObservedApp();
  const sessionId = await startRecording(app);
  await app.time.advance(1500);
  app.storage.failStatements(isWrite);

  await app.restart();
  await app.services.sessionLibrary.exportCsv(sessionId, jest.fn());

  expect(app.phone.state.sharedFiles[0].text.trimEnd().split('\n')).toHaveLength(11);
  expect((await app.services.sessionLibrary.getSummary(sessionId)).channels.rpm?.max).toBe(0);
});

test('disposal releases every timer, listener and the background task', async () => {
  const { app } = await startObservedApp();
  await startRecording(app);
  await app.time.advance(1500);

  await app.services.dispose();
  await app.time.advance(0);

  expect(app.time.getAppTimerCount()).toBe(0);
  expect(app.phone.getLifecycleListenerCount()).toBe(0);
  expect(app.phone.state.isBackgroundTaskRunning).toBe(false);
});
