import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import {
  getControllerRecord,
  openReview,
  replaceFirstTrim,
  reviewEditedMap,
} from '../../../../test/support/mapWrites';
import { startApp, startConnectedApp } from '../../../../test/support/testApp';

const FACTORY_TABLE = DEFAULT_OPTIONS.trimTable;

test('the review compares the edits with the controller’s map, and saves nothing', async () => {
  const { app, workflow } = await reviewEditedMap();

  expect(workflow.getReview().replaced).toMatchObject({
    diff: { cellChanges: [{ rpm: 1000, tpsPct: 0, oldValue: -1, newValue: 7 }] },
  });
  expect(await app.services.repositories.fuelMaps.listNames()).toEqual(['Original']);
});

test.each([
  ['Stop the engine', (app) => app.simulator.setOptions({ sensorOverrides: { rpm: 3000 } })],
  ['No live engine data', (app) => app.simulator.setOptions({ isStreaming: false })],
  ['Stop recording first', (app) => app.services.operationLock.acquire('recording')],
  [
    'Could not save',
    (app) => app.storage.failStatements((sql) => sql.startsWith('insert into "fuel_maps"')),
  ],
  [
    'Could not save',
    (app) => app.storage.failStatements((sql) => sql.startsWith('insert into "controller_maps"')),
  ],
  [
    'changed after you reviewed',
    (app) => app.services.mapEditor.applyCells(replaceFirstTrim(FACTORY_TABLE, -40).cells),
  ],
  [
    'changed after you reviewed',
    (app) => {
      app.simulator.setOptions({ trimTable: replaceFirstTrim(FACTORY_TABLE, 30) });
      void app.services.controllerMap.read();
    },
  ],
])('a confirmation sends nothing and reports "%s"', async (expectedText, applyChange) => {
  const { app, workflow } = await reviewEditedMap();
  applyChange(app);
  await app.time.advance(1100);

  await expect(workflow.confirmReview()).rejects.toMatchObject({
    userMessage: { title: 'Nothing was written', detail: expect.stringContaining(expectedText) },
  });

  expect(app.getCommandNames()).not.toContain('writeMap');
  expect(await getControllerRecord(app)).toMatchObject({
    lastReadTable: app.simulator.getState().trimTable,
    hasUnverifiedWrite: false,
  });
  expect(app.phone.state.keepAwakeCount).toBe(0);
});

test('a reconnection refreshes the review, and the earlier one cannot be confirmed', async () => {
  const { app, workflow } = await reviewEditedMap();
  const staleReview = workflow.getReview();

  app.simulator.dropLink();
  app.simulator.setOptions({ trimTable: replaceFirstTrim(FACTORY_TABLE, 30) });
  expect(workflow.getState().status).toBe('reading');
  await workflow.waitForReview();
  await app.time.waitFor(workflow.confirm(staleReview));

  expect(workflow.getReview().replaced).toMatchObject({ diff: { largestRemoval: 23 } });
  expect(app.getCommandNames()).not.toContain('writeMap');
});

test('a read that makes the telemetry stale does not restart the review', async () => {
  const { app, workflow } = await reviewEditedMap({ mtu: 23 });
  const engineStates = new Set();
  app.services.guards.onInputChange(() => engineStates.add(app.services.liveData.getEngineState()));
  app.simulator.setOptions({ connectionIntervalMs: 130, telemetryRateHz: 3 });

  workflow.retry();
  await workflow.waitForReview();
  const review = workflow.getReview();
  await app.time.advance(5000);

  expect(engineStates).toContain('unknown');
  expect(workflow.getReview()).toBe(review);
  expect((await workflow.confirmReview()).isVerified).toBe(true);
});

test('a failed read is repeated only on request', async () => {
  const { app, workflow } = await reviewEditedMap();
  app.simulator.setOptions({ isResponding: false });
  workflow.retry();
  await workflow.waitForReview();
  app.simulator.setOptions({ isResponding: true });
  await app.time.advance(10_000);
  expect(workflow.getState()).toMatchObject({
    error: { userMessage: { title: 'The controller did not respond' } },
  });

  workflow.retry();
  await workflow.waitForReview();

  expect(workflow.getState().status).toBe('reviewing');
});

test('a map of another grid size is refused with both sizes', async () => {
  const app = await startConnectedApp();
  const table = { rpmBreakpoints: [1000, 2000], tpsBreakpoints: [0], cells: [[1, 2]] };
  const { id } = await app.services.mapLibrary.addMap(table, 'Small');

  const workflow = await openReview(app, { source: 'library', mapId: id });

  expect(workflow.getState()).toMatchObject({
    error: { userMessage: { detail: expect.stringMatching(/2 × 1.*16 × 10/) } },
  });
});

test.each([{ source: 'previous' }, { source: 'library', mapId: 'deleted' }] as const)(
  'the missing map of %j is reported',
  async (request) => {
    const workflow = await openReview(await startConnectedApp(), request);
    expect(workflow.getState()).toMatchObject({
      error: { userMessage: { title: 'This map is not available' } },
    });
  },
);

test.each([
  ['without a controller', () => startApp()],
  ['on unsupported firmware', () => startConnectedApp({ firmwareVersion: '0.4' })],
])('no map is read %s', async (_, createApp) => {
  const app = await createApp();
  app.services.createWriteWorkflow({ source: 'previous' }).start();
  await app.time.advance(1000);
  expect(app.getCommandNames()).not.toContain('readMap');
});
