import uniq from 'lodash/uniq';
import { buildFirmwareImage } from '../../../../dev/simulator/firmwareImage';
import { NEW_IMAGE, startFirmwareApp } from '../../../../test/support/firmwareApp';
import { estimateRemainingMs, getSentPct } from '../../../domain/firmware/firmwareJob';

test.each([247, 23])('installs an image at MTU %i, with the screen awake', async (mtu) => {
  const app = await startFirmwareApp({ mtu });
  const awakeStates = new Set();
  app.updater.store.subscribe(({ job }) => {
    if (app.phone.state.keepAwakeCount === 1) awakeStates.add(job?.state);
  });

  const job = await app.runUpdate();

  expect([...awakeStates]).toEqual(['idle', 'transferring', 'verifying', 'rebooting', 'done']);
  expect(job).toMatchObject({ fromVersion: '0.42.0', bytesSent: NEW_IMAGE.length, error: null });
  expect(job?.areSettingsUnchanged).toBe(true);
  expect(app.storage.query('SELECT firmware_version FROM devices')).toEqual([['0.43.0']]);
  expect(app.phone.state).toMatchObject({ keepAwakeCount: 0, playedHaptics: ['success'] });
});

test('an update from 0.41 to 0.43 pauses wbStatus polling, then ends it', async () => {
  const app = await startFirmwareApp({ firmwareVersion: '0.41.0' });
  await app.time.advance(4000);
  expect(app.getFrames('wbStatus')).toHaveLength(3);

  await app.runUpdate();
  app.simulator.setOptions({ isWidebandPolling: false });
  await app.time.advance(10_000);

  const names = app.getCommandNames();
  expect(uniq(names.slice(names.indexOf('fwBegin')))).toEqual([
    'fwBegin',
    'fwChunk',
    'fwEnd',
    'getInfo',
    'readMap',
  ]);
  expect(app.services.wideband.store.getState()).toBe('idle');
});

test('estimates the remaining time to within 5 %', async () => {
  const app = await startFirmwareApp();
  await app.chooseFile(buildFirmwareImage({ version: '0.43.0' }));
  const update = app.updater.startUpdate(app.confirmWarning);
  await app.time.advanceUntil(() => app.getFrames('fwChunk').length === 11);
  const partialJob = app.updater.store.getState().job!;

  const job = await app.time.waitFor(update);

  const actualRemainingMs = job!.transferDurationMs - partialJob.transferDurationMs;
  expect(getSentPct(partialJob)).toBe(43);
  expect(estimateRemainingMs(partialJob)! / actualRemainingMs).toBeCloseTo(1, 1);
});

test('needs 16 writes for a full chunk at MTU 247', async () => {
  const app = await startFirmwareApp();
  const fragmentCounts: number[] = [];
  let fragmentCount = 0;
  app.simulator.setFaults({
    shouldLoseFragment(direction) {
      if (direction === 'toController') fragmentCount++;
      return false;
    },
    onCommand({ cmd }) {
      if (cmd === 'fwChunk') fragmentCounts.push(fragmentCount);
      fragmentCount = 0;
    },
  });

  await app.runUpdate();

  expect(fragmentCounts).toEqual([16, 16, 16, 16, 7]);
});

describe('the map backup', () => {
  test('is stored before fwBegin', async () => {
    const app = await startFirmwareApp();
    let rowsAtBegin;
    app.simulator.setFaults({
      onCommand({ cmd }) {
        if (cmd === 'fwBegin')
          rowsAtBegin = app.storage.query(
            'SELECT json -> 2 FROM write_log JOIN trim_tables ON hash = value_read_back',
          );
      },
    });

    const job = await app.runUpdate();

    expect(job?.isMapBackedUp).toBe(true);
    expect(rowsAtBegin).toEqual([[JSON.stringify(app.simulator.getState().trimTable.cells)]]);
  });

  test('fails the job before fwBegin when storage is full', async () => {
    const app = await startFirmwareApp();
    app.storage.failStatements((sql) => sql.startsWith('insert'));

    expect((await app.runUpdate())?.error).toMatchObject({
      title: 'Could not save',
      failedState: 'idle',
    });
    expect(app.getFrames('fwBegin')).toEqual([]);
  });

  test.each([
    ['unsupported firmware', { firmwareVersion: '0.4.0' }],
    [
      'an invalid map',
      { trimTable: { rpmBreakpoints: [2, 1], tpsBreakpoints: [0], cells: [[0, 99]] } },
    ],
  ])('is skipped on %s', async (_description, options) => {
    const app = await startFirmwareApp(options);

    expect(await app.runUpdate()).toMatchObject({ state: 'done', isMapBackedUp: false });
  });
});

test.each([
  ['readMap', 'idle'],
  ['fwBegin', 'transferring'],
  ['fwChunk', 'transferring'],
  ['fwEnd', 'verifying'],
])(
  'a drop at %s fails the job, and an immediate retry succeeds',
  async (commandName, failedState) => {
    const app = await startFirmwareApp();
    app.simulator.setFaults({
      onCommand: ({ cmd }) => cmd === commandName && app.simulator.dropLink(),
    });

    expect((await app.runUpdate())?.error).toMatchObject({ title: 'Connection lost', failedState });
    expect(app.phone.state.keepAwakeCount).toBe(0);

    app.simulator.setFaults({});
    expect((await app.runRetry())?.state).toBe('done');
  },
);

test('a retry reconnects after the automatic attempts have ended, and starts at byte 0', async () => {
  const app = await startFirmwareApp();
  void app.updater.startUpdate(app.confirmWarning);
  await app.time.advanceUntil(() => app.getFrames('fwChunk').length === 2);
  app.simulator.setOptions({ isReachable: false });
  await app.time.advance(35_000);
  await expect(app.runRetry()).rejects.toMatchObject({ reason: 'notConnected' });
  app.simulator.setOptions({ isReachable: true });

  expect((await app.runRetry())?.state).toBe('done');

  expect(app.getFrames('fwBegin')).toHaveLength(2);
  expect(app.getFrames('fwChunk')[2]?.byteOffset).toBe(0);
});

test('a retry does not start after the screen has closed', async () => {
  const app = await startFirmwareApp();
  app.simulator.dropLink();
  const retry = app.updater.retryUpdate(app.confirmWarning);

  app.updater.clearSelection();

  expect(await app.time.waitFor(retry)).toBeNull();
  expect(app.getFrames('fwBegin')).toEqual([]);
});

test('repeats a chunk whose reply was lost', async () => {
  const app = await startFirmwareApp();
  app.simulator.setFaults({
    getReplyDelayMs: () => (app.getFrames('fwChunk').length === 2 ? Infinity : 0),
  });

  expect((await app.runUpdate())?.state).toBe('done');
  expect(app.getFrames('fwChunk')[2]).toEqual(app.getFrames('fwChunk')[1]);
});

test.each([
  [247, 11],
  [23, 70],
])(
  'at MTU %i, restarts only after the first chunk if one fragment in %i is lost',
  async (mtu, lossPeriod) => {
    const app = await startFirmwareApp({ mtu });
    let fragmentCount = 0;
    app.simulator.setFaults({
      shouldLoseFragment: (direction) =>
        direction === 'toController' && ++fragmentCount % lossPeriod === 0,
    });

    expect((await app.runUpdate())?.state).toBe('done');
    const offsets = app.getFrames('fwChunk').flatMap(({ byteOffset }) => byteOffset ?? []);
    expect(offsets.filter((offset, index) => offset < offsets[index - 1])).toEqual([]);
  },
);

test('fails after three transfers with a short chunk', async () => {
  const app = await startFirmwareApp({ mtu: 23 });
  let fragmentIndex = 0;
  app.simulator.setFaults({
    onCommand: () => (fragmentIndex = 0),
    // The loss of four fragments of any length leaves valid base64.
    shouldLoseFragment: (direction) =>
      direction === 'toController' && [15, 16, 17, 18].includes(++fragmentIndex),
  });

  expect((await app.runUpdate())?.error?.title).toBe('Part of the file was lost on the way');
  expect(app.getFrames('fwBegin')).toHaveLength(3);
  expect(app.getFrames('fwEnd')).toEqual([]);
});

test.each(['readMap', 'fwChunk'])(
  'sends nothing after an engine start at %s',
  async (commandName) => {
    const app = await startFirmwareApp();
    let commandCount;
    app.simulator.setFaults({
      onCommand({ cmd }) {
        if (cmd !== commandName) return;
        commandCount ??= app.getCommandNames().length;
        app.simulator.setOptions({ sensorOverrides: { rpm: 1200 } });
      },
      getReplyDelayMs: () => 500,
    });

    expect((await app.runUpdate())?.error?.title).toBe('The engine started');
    expect(app.getCommandNames()).toHaveLength(commandCount);
  },
);

test('pauses for a gap in the telemetry, and continues after it', async () => {
  const app = await startFirmwareApp();
  await app.chooseFile(buildFirmwareImage({ version: '0.43.0' }));
  const update = app.updater.startUpdate(app.confirmWarning);
  await app.time.advanceUntil(() => app.getFrames('fwChunk').length === 1);

  app.simulator.setOptions({ isStreaming: false });
  await app.time.advance(1500);
  const chunkCount = app.getFrames('fwChunk').length;
  await app.time.advance(1200);
  expect(app.getFrames('fwChunk')).toHaveLength(chunkCount);

  app.simulator.setOptions({ isStreaming: true });
  expect((await app.time.waitFor(update))?.state).toBe('done');
});
