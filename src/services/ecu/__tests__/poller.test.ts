import { startConnectedApp } from '../../../../test/support/testApp';

const countPolls = (app) => app.getCommandNames().filter((name) => name === 'getDiag').length;

async function startAppWithSlowRead() {
  const app = await startConnectedApp();
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'readMap' ? 1500 : 0) });
  void app.services.link.send('readMap', {});
  return app;
}

test('polls that outlast their interval do not accumulate', async () => {
  const app = await startConnectedApp();
  app.simulator.setFaults({ getReplyDelayMs: () => 1000 });

  const stopPolling = app.services.startPolling('getDiag', 100, jest.fn());
  await app.time.advance(5000);
  stopPolling();
  await app.time.advance(60_000);

  expect(countPolls(app)).toBe(5);
});

test('a queued poll is discarded when its polling stops', async () => {
  const app = await startAppWithSlowRead();

  for (let startCount = 0; startCount < 5; startCount++) {
    app.services.startPolling('getDiag', 100, jest.fn())();
  }
  await app.time.advance(5000);

  expect(countPolls(app)).toBe(0);
});

test('a queued poll is discarded when a firmware update starts', async () => {
  const app = await startAppWithSlowRead();

  app.services.startPolling('getDiag', 100, jest.fn());
  app.services.operationLock.acquire('firmwareUpdate');
  await app.time.advance(5000);

  expect(countPolls(app)).toBe(0);
});
