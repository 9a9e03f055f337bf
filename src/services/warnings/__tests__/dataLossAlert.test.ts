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
