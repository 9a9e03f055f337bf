import { startRecording } from '../../../../test/support/recording';
import { startConnectedApp } from '../../../../test/support/testApp';

test('a link that keeps dropping sounds at once, at most each minute, and only while recording', async () => {
  const app = await startConnectedApp({ engineMode: 'idle' });
  const alertCounts = [];

  for (let dropIndex = 0; dropIndex < 6; dropIndex++) {
    if (dropIndex === 1) await startRecording(app);
    app.simulator.dropLink();
    alertCounts.push(app.getAlertNames().length);
    await app.time.advance(20_000);
  }
  await app.services.recorder.stop();

  expect(alertCounts).toEqual([0, 1, 1, 1, 2, 2]);
  expect(app.getAlertNames()).toEqual(['dataLost', 'dataLost']);
});

test('a stream that stops sounds after a few seconds, and again when the recording ends', async () => {
  const app = await startConnectedApp({ engineMode: 'idle' });
  await startRecording(app);
  app.simulator.setOptions({ isStreaming: false });

  await app.time.advance(2000);
  expect(app.getAlertNames()).toEqual([]);
  await app.time.advance(2000);
  expect(app.getAlertNames()).toEqual(['dataLost']);
  await app.time.advance(30_000);
  expect(app.getAlertNames()).toEqual(['dataLost', 'recordingStopped']);
});

test('samples that cannot be stored sound once', async () => {
  const app = await startConnectedApp({ engineMode: 'idle' });
  await startRecording(app);

  app.storage.failStatements((sql) => sql.includes('insert'));
  await app.time.advance(5000);

  expect(app.getAlertNames()).toEqual(['dataLost']);
});
