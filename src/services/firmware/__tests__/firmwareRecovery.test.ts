import { startFirmwareApp } from '../../../../test/support/firmwareApp';

const getJob = (app) => app.services.firmwareUpdater.store.getState().job;

async function killInState(state: string, options = {}) {
  const app = await startFirmwareApp(options);
  void app.updater.startUpdate(app.confirmWarning);
  await app.time.advanceUntil(() => getJob(app)?.state === state);
  await app.restart();
  return app;
}

test('after a kill mid-transfer, every launch reports it until it is dismissed', async () => {
  const app = await killInState('transferring');
  await app.waitUntilLive();
  await app.restart();
  expect(getJob(app)).toMatchObject({ toVersion: '0.43.0', error: { kind: 'interrupted' } });

  app.services.firmwareUpdater.clearSelection();
  await app.restart();

  expect(getJob(app)).toBeNull();
});

test.each([
  [false, { state: 'done', error: null }],
  [true, { state: 'failed', error: { title: 'The controller reports 0.42.0, not 0.43.0' } }],
])(
  'after a kill during the reboot, the next connection decides (old version kept: %s)',
  async (shouldCorruptWrites, expectedJob) => {
    const app = await killInState('rebooting', { shouldCorruptWrites });
    expect(getJob(app).error.kind).toBe('unconfirmed');

    await app.waitUntilLive();

    expect(getJob(app)).toMatchObject(expectedJob);
  },
);

test('a finished update is not reported at the next launch', async () => {
  const app = await startFirmwareApp();
  await app.runUpdate();

  await app.restart();

  expect(getJob(app)).toBeNull();
});

test.each([1, 5])(
  'Cancel at chunk %i of 5 sends no more, and a retry succeeds',
  async (chunkCount) => {
    const app = await startFirmwareApp();
    const update = app.updater.startUpdate(app.confirmWarning);
    await app.time.advanceUntil(() => app.getFrames('fwChunk').length === chunkCount);

    app.updater.cancelUpdate();

    expect((await app.time.waitFor(update))?.error?.kind).toBe('cancelled');
    expect(app.getCommandNames().at(-1)).toBe('fwChunk');
    expect(app.getFrames('fwChunk')).toHaveLength(chunkCount);
    expect(app.storage.query('select * from firmware_jobs')).toEqual([]);
    expect((await app.runRetry())?.state).toBe('done');
  },
);
