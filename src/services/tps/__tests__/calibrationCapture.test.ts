import { CAPTURED_RANGE, startWizard } from '../../../../test/support/calibrationWizard';

const STEP_NAMES = ['closed', 'open', 'review', 'sweep'];
const WINDOW_READING_COUNT = 9;

describe('capture', () => {
  test.each([23, 247])('calibrates at MTU %i, polling at most every 100 ms', async (mtu) => {
    const app = await startWizard({ mtu, tpsCalibration: null });

    await app.advanceToStep('review');
    const pollCount = app.getCommandNames().filter((name) => name === 'getDiag').length;
    await app.advanceToStep('sweep');

    // Each of the two captures takes 2 s, then confirms with a reading of its own.
    expect(pollCount).toBeLessThanOrEqual(44);
    expect(app.getStep()).toEqual({ name: 'sweep', range: CAPTURED_RANGE });
    expect(app.simulator.getState().tpsCalibration).toEqual(CAPTURED_RANGE);
  });

  test('rejects 99 counts of travel, then accepts 100', async () => {
    const app = await startWizard();
    await app.captureThrottle(200);

    await app.captureThrottle(299);
    expect(app.wizard.store.getState()).toEqual({
      step: { name: 'open', closedRaw: 200 },
      rejection: { reason: 'travelTooSmall', range: { closedRaw: 200, openRaw: 299 } },
    });

    await app.captureThrottle(300);
    expect(app.wizard.store.getState()).toEqual({
      step: { name: 'review', range: { closedRaw: 200, openRaw: 300 } },
      rejection: null,
    });
  });

  test('rejects a reversed sensor and sends nothing', async () => {
    const app = await startWizard();

    await app.captureThrottle(900);
    await app.captureThrottle(200);
    await app.writeCalibration();

    expect(app.getRejection()?.reason).toBe('travelTooSmall');
    expect(app.getCommandNames()).not.toContain('calTps');
  });

  test.each([0, 60, 150, 400])('rejects a capture %i ms after a jump', async (delayMs) => {
    const app = await startWizard();
    await app.captureThrottle(200);
    await app.holdThrottle(600);
    app.setThrottle(900);
    await app.time.advance(delayMs);

    await app.captureReading();
    expect(app.getRejection()).toEqual({ reason: 'moving' });

    await app.captureThrottle(900);
    expect(app.getStep()).toMatchObject({ range: { openRaw: 900 } });
  });

  test.each([23, 247])('rejects a creep of 15 counts a second at MTU %i', async (mtu) => {
    const app = await startWizard({ mtu });
    const statuses = new Set();
    for (let tpsRaw = 200; tpsRaw < 260; tpsRaw++) {
      app.setThrottle(tpsRaw);
      await app.time.advance(1000 / 15);
      statuses.add(app.getSteadiness().status);
    }

    await app.captureReading();

    expect(statuses).not.toContain('steady');
    expect(app.getRejection()).toEqual({ reason: 'moving' });
    expect(app.phone.state.playedHaptics).toEqual(['rejection']);
  });

  test.each([false, true])('rejects stale data (timers frozen: %s)', async (areTimersFrozen) => {
    const app = await startWizard();
    await app.holdThrottle(200);
    app.simulator.setOptions({ isResponding: false });
    app.time.setAppTimersFrozen(areTimersFrozen);
    await app.time.advance(1000);

    await app.captureReading();

    expect(app.getRejection()).toEqual({ reason: 'stale' });
  });
});

describe('readings that do not count', () => {
  test('those of the previous step', async () => {
    const app = await startWizard();
    await app.captureThrottle(200);

    await app.captureReading();

    expect(app.getRejection()).toEqual({ reason: 'measuring' });
  });

  test('one that was in flight when the step began', async () => {
    const app = await startWizard();
    await app.holdThrottle(200);
    const commandCount = app.getCommandNames().length;
    await app.time.advanceUntil(() => app.getCommandNames().length === commandCount + 1);

    app.wizard.restart();
    await app.time.advanceUntil(() => app.getSteadiness().status === 'steady');

    expect(app.getCommandNames().slice(commandCount + 1)).toHaveLength(WINDOW_READING_COUNT);
  });

  test('those from before a pause that is shorter than one poll', async () => {
    const app = await startWizard({ telemetryRateHz: 50, mtu: 247 });
    await app.holdThrottle(200);

    app.setThrottle(200, 300);
    await app.time.advanceUntil(() => app.wizard.getPauseReason() === 'engineRunning');
    app.setThrottle(200);
    await app.time.advanceUntil(() => app.wizard.getPauseReason() === null);

    expect(app.getSteadiness()).toEqual({ status: 'measuring' });
  });

  test('those from before a gap, including the cached reply that ends it', async () => {
    const app = await startWizard();
    await app.holdThrottle(200);
    app.simulator.setOptions({ isResponding: false });
    await app.time.advance(1000);
    app.simulator.setOptions({ isResponding: true });
    await app.time.advanceUntil(() => app.getSteadiness().status !== 'stale');
    const commandCount = app.getCommandNames().length;

    await app.time.advanceUntil(() => app.getSteadiness().status === 'steady');

    expect(app.getCommandNames().slice(commandCount)).toHaveLength(WINDOW_READING_COUNT);
  });

  test('those from before a gap in the replies while the phone slept', async () => {
    const app = await startWizard();
    await app.holdThrottle(200);

    app.simulator.setFaults({ getReplyDelayMs: () => 5000 });
    await app.time.advanceAsleep(5000);
    app.simulator.setFaults({});
    await app.time.advanceAsleep(300);

    expect(app.getSteadiness()).toEqual({ status: 'measuring' });
  });

  test('those from before the phone slept', async () => {
    const app = await startWizard();
    await app.holdThrottle(200);

    app.simulator.setOptions({ isStreaming: false });
    await app.time.advanceAsleep(5000);
    app.simulator.setOptions({ isStreaming: true });
    await app.time.advance(300);

    expect(app.getSteadiness()).toEqual({ status: 'measuring' });
  });
});

describe.each(STEP_NAMES)('on step %s', (stepName) => {
  test.each([
    ['engineRunning', { sensorOverrides: { rpm: 1300 } }],
    ['engineStateUnknown', { isStreaming: false }],
    ['notConnected', { isReachable: false }],
  ])('pauses with reason %s and resumes with its captures', async (reason, options) => {
    const app = await startWizard();
    await app.advanceToStep(stepName);
    const step = app.getStep();
    expect(step.name).toBe(stepName);

    app.simulator.setOptions(options);
    await app.time.advance(2000);
    expect(app.wizard.getPauseReason()).toBe(reason);
    await expect(app.wizard.capture()).rejects.toThrow(reason);
    await expect(app.wizard.write()).rejects.toThrow(reason);

    app.simulator.setOptions({ sensorOverrides: {}, isStreaming: true, isReachable: true });
    await app.time.advanceUntil(() => app.wizard.getPauseReason() === null);
    expect(app.getStep()).toEqual(step);
    expect(app.getSteadiness().status).not.toBe('steady');

    await app.advanceToStep('sweep');
    expect(app.simulator.getState().tpsCalibration).toEqual(CAPTURED_RANGE);
  });

  test('restart discards the captures', async () => {
    const app = await startWizard();
    await app.advanceToStep(stepName);

    app.wizard.restart();

    expect(app.getStep()).toEqual({ name: 'closed' });
  });
});

test('goBack discards one capture at a time', async () => {
  const app = await startWizard();
  await app.advanceToStep('review');

  app.wizard.goBack();
  expect(app.getStep()).toEqual({ name: 'open', closedRaw: CAPTURED_RANGE.closedRaw });

  app.wizard.goBack();
  expect(app.getStep()).toEqual({ name: 'closed' });
});

test('discards the captures when the controller is no longer the linked one', async () => {
  const app = await startWizard();
  await app.advanceToStep('review');

  await app.services.settings.forgetDevice();

  expect(app.getStep()).toEqual({ name: 'closed' });
});
