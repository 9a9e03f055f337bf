import { CONTROLLER_DEVICE_ID, DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { EDITED_TABLE } from '../../../../test/support/mapWrites';
import { recordSession } from '../../../../test/support/recording';
import { startApp, startConnectedApp, type TestApp } from '../../../../test/support/testApp';

const { trimTable, tpsCalibration, spoofSettings } = DEFAULT_OPTIONS;
const FACTORY_SNAPSHOT = { trimTable, tpsCalibration, spoofSettings };
const UNKNOWN_SNAPSHOT = { trimTable: null, tpsCalibration: null, spoofSettings: null };

const delayMapReads = (app: TestApp, delayMs: number) =>
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'readMap' ? delayMs : 0) });

test.each([
  [1500, trimTable],
  [Infinity, null],
])('a ride that starts %d ms before the map read ends', async (delayMs, expectedTable) => {
  const app = await startApp();
  delayMapReads(app, delayMs);
  await app.time.waitFor(app.services.connection.connect(CONTROLLER_DEVICE_ID));

  const { session } = await recordSession(app, () => app.time.advance(1900));

  expect(session).toMatchObject({ ...FACTORY_SNAPSHOT, trimTable: expectedTable });
});

test.each([
  [{}, FACTORY_SNAPSHOT],
  [{ trimTable: { rpmBreakpoints: [1000], tpsBreakpoints: [0], cells: [[5]] } }, UNKNOWN_SNAPSHOT],
  [{ tpsCalibration: { closedRaw: 100, openRaw: 800 } }, UNKNOWN_SNAPSHOT],
  [{ spoofSettings: { ...spoofSettings, enabled: true } }, UNKNOWN_SNAPSHOT],
])('a reconnection that reveals the changes %j', async (changes, expectedSnapshot) => {
  const app = await startConnectedApp();

  const { session, samples } = await recordSession(app, async () => {
    await app.time.advance(2000);
    app.simulator.dropLink();
    app.simulator.setOptions(changes);
    await app.time.advance(5000);
  });

  expect(session).toMatchObject({ state: 'complete', ...expectedSnapshot });
  expect(samples.at(-1)?.t).toBeCloseTo(7000, -3);
});

test('the snapshot is unknown if the table cannot be read after a reconnection', async () => {
  const app = await startConnectedApp({ telemetryRateHz: 2 });
  delayMapReads(app, Infinity);

  const { session } = await recordSession(app, async () => {
    app.simulator.dropLink();
    await app.time.advance(65_000);
  });

  expect(session).toMatchObject({ state: 'complete', ...UNKNOWN_SNAPSHOT });
});

test.each([
  ['was never read', startApp, trimTable, trimTable],
  ['is the one that was read last', startConnectedApp, trimTable, trimTable],
  ['has changed at an unknown time', startConnectedApp, EDITED_TABLE, null],
])(
  'a ride whose link drops before its first read, of a map that %s',
  async (_description, launchApp, laterTable, expectedTable) => {
    const app = await launchApp();
    delayMapReads(app, Infinity);
    app.services.connection.disconnect();
    await app.time.waitFor(app.services.connection.connect(CONTROLLER_DEVICE_ID));

    const { session } = await recordSession(app, async () => {
      await app.time.advance(2000);
      app.simulator.dropLink();
      app.simulator.setOptions({ trimTable: laterTable });
      delayMapReads(app, 0);
      await app.time.advance(5000);
    });

    expect(session.trimTable).toEqual(expectedTable);
  },
);

test('a ride keeps its snapshot if another controller connects under its BLE id', async () => {
  const app = await startConnectedApp();

  const { session } = await recordSession(app, async () => {
    await app.time.advance(2000);
    app.simulator.dropLink();
    app.simulator.setOptions({ serial: 'MJ1-009999', tpsCalibration: null });
    await app.time.advance(5000);
  });

  expect(session).toMatchObject({ state: 'interrupted', ...FACTORY_SNAPSHOT });
});
