import { CONTROLLER_IDENTITY, type SimulatorOptions } from '../../../../dev/simulator/options';
import { CAPTURED_RANGE, startWizard } from '../../../../test/support/calibrationWizard';

const OLD_RANGE = { closedRaw: 200, openRaw: 900 };
const VERIFIED_CALIBRATION = { ...CAPTURED_RANGE, capturedAt: expect.stringMatching(/^2027-/) };

async function startReview(options: Partial<SimulatorOptions> = {}) {
  const app = await startWizard(options);
  const { connection, repositories } = app.services;
  await app.advanceToStep('review');
  return {
    ...app,
    findStoredCalibration: () => repositories.tpsCalibrations.find(CONTROLLER_IDENTITY.serial),
    getController: () => connection.store.getState().controller,
  };
}

test('stores the calibration and reports success only after the read-back', async () => {
  const app = await startReview({ tpsCalibration: null });
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'getInfo' ? 1000 : 0) });

  const write = app.wizard.write();
  await app.time.advance(800);
  expect(app.simulator.getState().tpsCalibration).toEqual(CAPTURED_RANGE);
  expect(app.getWriteState()).toEqual({ status: 'writing' });
  expect(await app.findStoredCalibration()).toBeNull();

  await app.time.waitFor(write);
  expect(app.getStep().name).toBe('sweep');
  expect(await app.findStoredCalibration()).toMatchObject(VERIFIED_CALIBRATION);
  expect(app.storage.query('select tps_calibrated from devices')).toEqual([[1]]);
});

test('neither pauses nor changes step during its own write', async () => {
  const app = await startReview();

  const write = app.wizard.write();
  app.wizard.goBack();
  app.wizard.restart();

  expect(app.wizard.getPauseReason()).toBeNull();
  await expect(app.wizard.write()).rejects.toThrow('operationActive');
  await app.time.waitFor(write);
  expect(app.getStep()).toEqual({ name: 'sweep', range: CAPTURED_RANGE });
});

test('reports what a wrongly storing controller holds, and succeeds on retry', async () => {
  const app = await startReview({ shouldCorruptWrites: true });
  const heldRange = { closedRaw: 209, openRaw: 880 };

  await app.writeCalibration();
  expect(app.getStep().name).toBe('review');
  expect(app.getWriteState().failure?.title).toBe('Write not verified');
  expect(app.getController()?.tpsCalibration).toEqual(heldRange);
  expect(await app.findStoredCalibration()).toMatchObject({ ...heldRange, capturedAt: null });

  app.simulator.setOptions({ shouldCorruptWrites: false });
  await app.writeCalibration();
  expect(await app.findStoredCalibration()).toMatchObject(VERIFIED_CALIBRATION);
});

test('is verified by the read-back if only the replies to calTps are lost', async () => {
  const app = await startReview();
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'calTps' ? Infinity : 0) });

  await app.writeCalibration();

  expect(app.getStep().name).toBe('sweep');
  expect(await app.findStoredCalibration()).toMatchObject(VERIFIED_CALIBRATION);
});

test('sends no further attempt once the engine has started', async () => {
  const app = await startReview();
  app.simulator.setFaults({
    shouldLoseFragment: (_direction, fragment) => Buffer.from(fragment).includes('calTps'),
  });

  const write = app.wizard.write();
  await app.time.advance(1000);
  app.simulator.setFaults({});
  app.setThrottle(200, 1300);
  await app.time.waitFor(write);

  expect(app.getCommandNames()).not.toContain('calTps');
  expect(app.getWriteState().failure?.detail).toMatch(/^The engine started.*kept its old values/);
  expect(await app.findStoredCalibration()).toMatchObject({ ...OLD_RANGE, capturedAt: null });
});

test('fails on storageFailure even if the read-back matches', async () => {
  const app = await startReview();
  app.simulator.setFaults({
    onCommand({ cmd, id }) {
      if (cmd !== 'calTps') return;
      app.simulator.sendLine(JSON.stringify({ type: 'reply', id, err: 'storageFailure' }));
    },
  });

  await app.writeCalibration();

  expect(app.getWriteState().failure?.detail).toContain('may not have saved');
  expect(await app.findStoredCalibration()).toMatchObject({ ...CAPTURED_RANGE, capturedAt: null });
});

test.each([
  ['calTps', 'review', { ...OLD_RANGE, capturedAt: null }],
  ['getInfo', 'sweep', VERIFIED_CALIBRATION],
])(
  'after a drop at %s, the next connection leads to step %s',
  async (commandName, stepName, expectedCalibration) => {
    const app = await startReview();
    app.simulator.setFaults({
      onCommand: ({ cmd }) => app.simulator.setOptions({ isReachable: cmd !== commandName }),
    });

    await app.writeCalibration();
    expect(app.getWriteState().failure?.title).toBe('Write not verified');
    expect(await app.findStoredCalibration()).toMatchObject(OLD_RANGE);

    app.simulator.setFaults({});
    app.simulator.setOptions({ isReachable: true });
    await app.waitUntilLive();
    expect(app.getStep()).toEqual({ name: stepName, range: CAPTURED_RANGE });
    expect(await app.findStoredCalibration()).toMatchObject(expectedCalibration);
    expect(app.getCommandNames().filter((name) => name === 'calTps')).toHaveLength(1);
  },
);

test('does not keep reporting the old calibration if the read-back times out', async () => {
  const app = await startReview();
  app.simulator.setOptions({ isResponding: false });

  await app.writeCalibration();
  expect(app.getWriteState().status).toBe('failed');
  expect(app.getController()).toBeNull();

  app.simulator.setOptions({ isResponding: true });
  await app.waitUntilLive();
  expect(app.getController()?.tpsCalibration).toEqual(CAPTURED_RANGE);
  expect(app.getStep().name).toBe('sweep');
});

test('sends nothing that it cannot log, and verifies only what the log has verified', async () => {
  const app = await startReview();
  app.storage.failStatements((sql) => sql.startsWith('insert into "write_log"'));
  await expect(app.writeCalibration()).rejects.toThrow('SQLite query failed');
  expect(app.getCommandNames()).not.toContain('calTps');

  app.storage.failStatements((sql) => sql.startsWith('update "write_log"'));
  await app.writeCalibration();
  expect(app.getWriteState().failure?.title).toBe('Write not verified');

  app.storage.failStatements(null);
  await app.writeCalibration();
  expect(app.getStep().name).toBe('sweep');
});

test('keeps capturedAt across connections until another phone calibrates', async () => {
  const app = await startReview();
  await app.writeCalibration();

  app.simulator.dropLink();
  await app.waitUntilLive();
  expect(await app.findStoredCalibration()).toMatchObject(VERIFIED_CALIBRATION);

  app.simulator.setOptions({ tpsCalibration: OLD_RANGE });
  app.simulator.dropLink();
  await app.waitUntilLive();
  expect(await app.findStoredCalibration()).toMatchObject({ ...OLD_RANGE, capturedAt: null });
});
