import {
  readStoredSession,
  recordSession,
  startAppBetweenFrames,
  startRecording,
} from '../../../../test/support/recording';

const HOUR_MS = 3_600_000;

describe.each([
  { hasOptionalFields: true, areTimersFrozen: false },
  { hasOptionalFields: true, areTimersFrozen: true },
  { hasOptionalFields: false, areTimersFrozen: false },
  { hasOptionalFields: false, areTimersFrozen: true },
])('with %j', ({ hasOptionalFields, areTimersFrozen }) => {
  async function startSession(telemetryRateHz = 10, sampleRateHz: 5 | 10 | 20 = 10) {
    const app = await startAppBetweenFrames(
      { hasOptionalFields, telemetryRateHz },
      { canRunBackgroundTimers: !areTimersFrozen },
    );
    await app.services.preferences.update({ sampleRateHz });
    const sessionId = await startRecording(app);
    app.phone.setForeground(false);
    app.time.setAppTimersFrozen(areTimersFrozen);
    const readSession = () => readStoredSession(app, sessionId);
    return {
      ...app,
      readSession,
      stopSession: () => app.services.recorder.stop().then(readSession),
    };
  }

  test.each([
    { telemetryRateHz: 20, sampleRateHz: 5 },
    { telemetryRateHz: 20, sampleRateHz: 10 },
    { telemetryRateHz: 15, sampleRateHz: 10 },
    { telemetryRateHz: 50, sampleRateHz: 20 },
  ] as const)('decimates %j', async ({ telemetryRateHz, sampleRateHz }) => {
    const { time, stopSession } = await startSession(telemetryRateHz, sampleRateHz);
    await time.advance(12_000);

    const steadySamples = (await stopSession()).samples.filter(({ t }) => t >= 2000);
    expect(Math.abs(steadySamples.length - 10 * sampleRateHz)).toBeLessThanOrEqual(1);
  });

  test.each([20, 4])(
    'keeps exactly the frames of a jittery %i Hz stream at 20 Hz',
    async (rateHz) => {
      const { time, simulator, services, stopSession } = await startSession(rateHz, 20);
      const receivedRpms: number[] = [];
      services.liveData.onTelemetry(({ rpm }) => receivedRpms.push(rpm));
      simulator.setOptions({ connectionIntervalMs: 115 });
      await time.advance(20_000);

      expect((await stopSession()).samples.map(({ rpm }) => rpm)).toEqual(receivedRpms);
    },
  );

  test('never holds more than one second of samples outside the database', async () => {
    const { time, readSession } = await startSession();
    for (let frameCount = 1; frameCount <= 35; frameCount++) {
      await time.advance(100);
      const { session, samples } = await readSession();
      expect(samples.length).toBeGreaterThanOrEqual(frameCount - 10);
      expect(session.sampleCount).toBe(samples.length);
    }
  });

  test('keeps every frame of a burst', async () => {
    const { time, simulator, stopSession } = await startSession();
    await time.advance(1000);
    simulator.setOptions({ isStreaming: false });
    await time.advance(5000);
    simulator.sendBurst(50);

    const { samples, stepsMs } = await stopSession();
    expect(samples).toHaveLength(60);
    expect(Math.min(...stepsMs)).toBe(hasOptionalFields ? 100 : 1);
  });

  test('leaves a gap for a silence of less than 30 s', async () => {
    const { time, simulator, stopSession } = await startSession(20);
    await time.advance(1000);
    simulator.setOptions({ isStreaming: false });
    await time.advanceAsleep(25_000);
    simulator.setOptions({ isStreaming: true });
    await time.advance(5000);

    const { session, stepsMs } = await stopSession();
    expect(session.state).toBe('complete');
    expect(session.sampleCount).toBeLessThan(70);
    expect(Math.max(...stepsMs)).toBeCloseTo(25_000, -3);
  });

  test('continues after a controller reboot', async () => {
    const { time, simulator, stopSession } = await startSession();
    await time.advance(2000);
    simulator.reboot();
    await time.advance(8000);

    const { samples, stepsMs } = await stopSession();
    expect(Math.min(...stepsMs)).toBeGreaterThan(0);
    expect(Math.max(...stepsMs)).toBeGreaterThan(1500);
    expect(samples.at(-1)?.t).toBeCloseTo(10_000, -3);
  });

  test.each([5 * HOUR_MS, -HOUR_MS])('ignores a clock change of %i ms', async (offsetMs) => {
    const { time, stopSession } = await startSession();
    await time.advance(1999);
    time.shiftWallClock(offsetMs);
    await time.advance(2001);

    const { session, stepsMs } = await stopSession();
    expect(session).toMatchObject({ state: 'complete', sampleCount: 40 });
    expect(stepsMs.filter((stepMs) => stepMs < 80 || stepMs > 120)).toEqual([]);
    expect(Date.parse(session.endedAt!) - Date.parse(session.startedAt)).toBeCloseTo(4000, -3);
  });

  test.each([
    ['isReachable', 'advance'],
    ['isReachable', 'advanceAsleep'],
    ['isStreaming', 'advance'],
  ] as const)('is interrupted after 35 s with %s false (%s)', async (optionName, advanceName) => {
    const { time, simulator, phone, services, readSession } = await startSession();
    await time.advance(2500);
    simulator.setOptions({ [optionName]: false });
    await time[advanceName](35_000);
    simulator.setOptions({ [optionName]: true });
    await time.advance(5000);

    expect((await readSession()).session).toMatchObject({ state: 'interrupted', sampleCount: 25 });
    expect(simulator.getAlertLog().at(-1)?.alert).toBe('recordingStopped');
    expect(phone.state.isBackgroundTaskRunning).toBe(false);
    expect(await services.repositories.sessions.findUnseenStopReason()).toBe('linkLost');
    expect(services.operationLock.store.getState()).toBeNull();
  });
});

test('a timer ends the ride 30 s after the last frame', async () => {
  const app = await startAppBetweenFrames();
  await startRecording(app);
  app.simulator.setOptions({ isStreaming: false });

  await app.time.advance(29_500);
  expect(app.services.recorder.store.getState().status).toBe('recording');
  await app.time.advance(1600);
  expect(app.services.recorder.store.getState().status).toBe('idle');
});

test('a return to the foreground ends a ride that timed out during sleep', async () => {
  const app = await startAppBetweenFrames();
  const { session } = await recordSession(app, async () => {
    await app.time.advance(1000);
    app.phone.setForeground(false);
    app.simulator.setOptions({ isStreaming: false });
    await app.time.advanceAsleep(35_000);
    app.phone.setForeground(true);
  });
  expect(session.state).toBe('interrupted');
});

test('ignores a jump in uptime that the phone’s clocks do not confirm', async () => {
  const app = await startAppBetweenFrames();
  const { session, samples } = await recordSession(app, async () => {
    await app.time.advance(1000);
    app.simulator.sendLine('{"type":"tele","rpm":1,"tps":0,"uptimeMs":4000000000}');
    await app.time.advance(1000);
  });
  expect(session.state).toBe('complete');
  expect(samples.at(-1)?.t).toBeCloseTo(2000, -3);
});

test('stops at 4 hours with timers frozen', async () => {
  const app = await startAppBetweenFrames();
  app.simulator.setOptions({ telemetryRateHz: 0.1, engineMode: 'off' });
  const sessionId = await startRecording(app);
  app.time.setAppTimersFrozen(true);
  app.simulator.sendBurst(1500);
  await app.time.advance(0);

  const { session } = await readStoredSession(app, sessionId);
  expect(session).toMatchObject({ state: 'complete', sampleCount: 1440 });
  expect(await app.services.repositories.sessions.findUnseenStopReason()).toBe('timeLimit');
  expect(app.getAlertNames()).toEqual(['recordingStopped']);
});

test('stores a null tpsPct while the throttle is uncalibrated', async () => {
  const sensorOverrides = { rpm: 4200, afr: 13.41, coolantC: -2.5, intakeC: null, batteryV: 13.8 };
  const app = await startAppBetweenFrames({ tpsCalibration: null, sensorOverrides });
  const { samples } = await recordSession(app, () => app.simulator.sendBurst(1));
  expect(samples).toEqual([{ t: 0, tpsPct: null, overRangeAfr: null, ...sensorOverrides }]);
});
