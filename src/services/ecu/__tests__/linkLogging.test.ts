import { startConnectedApp } from '../../../../test/support/testApp';

async function exportLog(app) {
  await app.services.settings.exportLog();
  return app.phone.state.sharedFiles.at(-1).text;
}

test('logs a connection, its drop and each failed attempt', async () => {
  const app = await startConnectedApp();
  app.simulator.sendLine('not JSON');
  await app.time.advance(100);

  app.simulator.setOptions({ isReachable: false });
  await app.time.advance(35_000);
  app.simulator.setOptions({ bluetoothState: 'off' });

  const expectedLines = [
    'link connecting, attempt 1',
    'link connected to MJ1 0.42.0, telemetry received',
    'frames since launch: \\d+ accepted, 1 dropped',
    'link reconnecting, attempt 1',
    'ERROR connection attempt: .* code=connectionFailed',
    'link reconnecting, attempt 10',
    'link disconnected with code connectionFailed',
    'Bluetooth availability is bluetoothOff',
  ];
  expect(await exportLog(app)).toMatch(new RegExp(expectedLines.join('\n[^]*?')));
});

test('logs a refused and an unanswered command, without their parameters', async () => {
  const app = await startConnectedApp({ engineMode: 'idle' });
  const sendCalibration = () =>
    app.time.waitFor(app.services.link.send('calTps', { closedRaw: 210, openRaw: 880 }));

  await expect(sendCalibration()).rejects.toThrow();
  app.simulator.setOptions({ isResponding: false });
  await expect(sendCalibration()).rejects.toThrow();

  const text = await exportLog(app);
  expect(text).toMatch(/command calTps: err engineRunning \(\d+ ms\)/);
  expect(text).toMatch(/command calTps: timeout \(6\d{3} ms\)/);
  expect(text).not.toContain('closedRaw');
});
