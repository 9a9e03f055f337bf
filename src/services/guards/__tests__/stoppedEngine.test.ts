import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/checkProperty';
import { reviewEditedMap } from '../../../../test/support/mapWrites';
import { startConnectedApp } from '../../../../test/support/testApp';

const SPOOF_SETTINGS = { enabled: true, throttleCap: 70, rpmCorrection: [] };

const getBlockReason = (app) => app.services.guards.getBlockReason('mapWrite');

function holdRpm(app, rpm, durationMs) {
  app.simulator.setOptions({ sensorOverrides: { rpm } });
  return app.time.advance(durationMs);
}

test('no write reaches an engine whose RPM alternates with 0, and the reason stays the same', async () => {
  const app = await startConnectedApp({ sensorOverrides: { rpm: 300 } });
  const { guards, spoofWriter } = app.services;
  const reasons = new Set();
  guards.onInputChange(() => reasons.add(getBlockReason(app)));
  const writeMap = jest.fn();

  await checkProperty(
    fc.asyncProperty(fc.nat(450), fc.nat(450), async (beforeTapMs, afterTapMs) => {
      await holdRpm(app, 0, beforeTapMs);
      const writes = Promise.allSettled([
        guards.runExclusive('mapWrite', writeMap),
        spoofWriter.write(SPOOF_SETTINGS, async () => false),
      ]);
      await app.time.advance(afterTapMs);
      await holdRpm(app, 300, 70);
      await writes;
    }),
    50,
  );

  expect(writeMap).not.toHaveBeenCalled();
  expect(app.getCommandNames()).not.toContain('setSpoof');
  expect([...reasons]).toEqual(['engineRunning']);
});

test.each([
  ['a reconnection', ({ simulator }) => simulator.dropLink()],
  ['a missing RPM', (app) => holdRpm(app, 65535, 100)],
  [
    'a gap',
    ({ simulator, time }) => (simulator.setOptions({ isStreaming: false }), time.advance(2000)),
  ],
])(
  'after %s, the engine is stopped only once a second has passed',
  async (_cause, interruptData) => {
    const app = await startConnectedApp({ engineMode: 'off' });
    await interruptData(app);
    app.simulator.setOptions({ isStreaming: true, sensorOverrides: {} });
    await app.time.advanceUntil(() => getBlockReason(app) === 'engineChecking');

    await app.time.advance(999);
    expect(getBlockReason(app)).toBe('engineChecking');
    await app.time.advance(70);
    expect(getBlockReason(app)).toBeNull();
  },
);

test('a map write that is confirmed within the second starts when it has passed', async () => {
  const { app, workflow } = await reviewEditedMap();
  await holdRpm(app, 300, 100);
  await holdRpm(app, 0, 100);
  const confirmedMs = app.time.appClock.getWallMs();

  expect((await workflow.confirmReview()).isVerified).toBe(true);

  const write = app.simulator.getCommandLog().find(({ frame }) => frame.cmd === 'writeMap');
  expect(write.timestampMs - confirmedMs).toBeGreaterThan(900);
});

test('a spoof write within the second needs no confirmation', async () => {
  const app = await startConnectedApp();
  await holdRpm(app, 0, 100);
  const confirmWrite = jest.fn();

  await app.time.waitFor(app.services.spoofWriter.write(SPOOF_SETTINGS, confirmWrite));

  expect(confirmWrite).not.toHaveBeenCalled();
  expect(app.simulator.getState().spoofSettings).toEqual(SPOOF_SETTINGS);
});
