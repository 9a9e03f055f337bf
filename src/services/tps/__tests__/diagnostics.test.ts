import { startConnectedApp, type TestApp } from '../../../../test/support/testApp';
import { findTpsRaw } from '../../../domain/tps/diagnostics';

async function countPolls(app: TestApp, durationMs: number) {
  // Lets a poll that is in flight arrive first.
  await app.time.advance(100);
  const commandCount = app.getCommandNames().length;
  await app.time.advance(durationMs);
  return app.getCommandNames().length - commandCount;
}

test('polls only in the foreground and until it is stopped', async () => {
  const app = await startConnectedApp();

  const stopAutoRefresh = app.services.diagnostics.startAutoRefresh(500);
  expect(await countPolls(app, 2000)).toBe(4);

  app.phone.setForeground(false);
  expect(await countPolls(app, 2000)).toBe(0);

  app.phone.setForeground(true);
  expect(await countPolls(app, 2000)).toBe(4);

  stopAutoRefresh();
  app.phone.setForeground(true);
  expect(await countPolls(app, 2000)).toBe(0);
});

test('keeps the readings as stale after a drop, and resumes on the next connection', async () => {
  const app = await startConnectedApp({ sensorOverrides: { tpsRaw: 550 } });
  const { store, startAutoRefresh } = app.services.diagnostics;
  startAutoRefresh(500);
  await app.time.advance(100);

  app.simulator.setOptions({ isReachable: false });
  expect(store.getState().isStale).toBe(true);
  expect(findTpsRaw(store.getState().readings)).toBe(550);

  app.simulator.setOptions({ isReachable: true, sensorOverrides: { tpsRaw: 600 } });
  await app.time.advanceUntil(() => !store.getState().isStale);
  expect(findTpsRaw(store.getState().readings)).toBe(600);
});

test('refresh rejects on a timeout and on unsupported firmware', async () => {
  const app = await startConnectedApp();
  app.simulator.setOptions({ isResponding: false });
  await expect(app.time.waitFor(app.services.diagnostics.refresh())).rejects.toThrow('3 attempts');

  const oldApp = await startConnectedApp({ firmwareVersion: '0.4.0' });
  await expect(oldApp.services.diagnostics.refresh()).rejects.toThrow('firmwareUnsupported');
});

test('leaves no timer or listener when the services are disposed', async () => {
  const app = await startConnectedApp();
  app.services.throttleSampler.startSampling();
  await app.time.advance(250);

  await app.services.dispose();
  await app.time.advance(0);

  expect(app.time.getAppTimerCount()).toBe(0);
  expect(app.phone.getLifecycleListenerCount()).toBe(0);
});
