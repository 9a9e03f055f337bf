import { startApp, startConnectedApp } from '../../../../test/support/testApp';

const OPERATIONS = ['mapWrite', 'calibration', 'spoofWrite', 'firmwareUpdate', 'recording', 'read'];

const getOperationsBlockedBy = (app, reason) =>
  OPERATIONS.filter((operation) => app.services.guards.getBlockReason(operation) === reason);

test('every operation needs a connection', async () => {
  expect(getOperationsBlockedBy(await startApp(), 'notConnected')).toEqual(OPERATIONS);
});

test.each([0.4, 1, 3000])(
  '%d rpm blocks map writes, calibration and firmware updates',
  async (rpm) => {
    const app = await startConnectedApp({ sensorOverrides: { rpm } });
    expect(getOperationsBlockedBy(app, 'engineRunning')).toEqual([
      'mapWrite',
      'calibration',
      'firmwareUpdate',
    ]);
  },
);

test('unsupported firmware allows only an update and a recording', async () => {
  const app = await startConnectedApp({ firmwareVersion: '0.4', engineMode: 'off' });
  expect(getOperationsBlockedBy(app, null)).toEqual(['firmwareUpdate', 'recording']);
});

test('a recording allows only reads', async () => {
  const app = await startConnectedApp({ engineMode: 'off' });
  app.services.operationLock.acquire('recording');
  expect(getOperationsBlockedBy(app, null)).toEqual(['read']);
});

test('an exclusive operation blocks all others, and releases the lock when it fails', async () => {
  const app = await startConnectedApp({ engineMode: 'off' });

  const operation = app.services.guards.runExclusive('mapWrite', async () => {
    throw new Error('task failed');
  });
  expect(getOperationsBlockedBy(app, 'operationActive')).toEqual(OPERATIONS);

  await expect(operation).rejects.toThrow('task failed');
  expect(getOperationsBlockedBy(app, null)).toEqual(OPERATIONS);
});

test('an operation cannot continue on a later connection', async () => {
  const app = await startConnectedApp({ engineMode: 'off' });

  const operation = app.services.guards.runExclusive('mapWrite', async ({ assertStillAllowed }) => {
    assertStillAllowed();
    app.simulator.dropLink();
    await app.waitUntilLive();
    assertStillAllowed();
  });

  await expect(operation).rejects.toMatchObject({ code: 'disconnected' });
});
