import { CONTROLLER_DEVICE_ID } from '../../../dev/simulator/options';
import {
  EDITED_TABLE,
  getControllerRecord,
  openReview,
  replaceFirstTrim,
  reviewEditedMap,
} from '../../../test/support/mapWrites';
import { SECOND_DEVICE_ID, startTwoControllerApp } from '../../../test/support/twoControllerApp';

const isInsert = (sql: string) => sql.startsWith('insert');

test.each([
  ['no controller', null],
  ['another controller', CONTROLLER_DEVICE_ID],
])(
  'a controller is linked in place of %s even if that is not saved',
  async (_name, oldDeviceId) => {
    const app = await startTwoControllerApp();
    const { connection, controllerMap, settings } = app.services;
    if (oldDeviceId) await app.connectDevice(oldDeviceId);
    app.storage.failStatements(isInsert);
    await app.connectDevice(SECOND_DEVICE_ID);

    connection.disconnect();
    connection.reconnect();
    await app.time.advance(2000);
    expect(connection.store.getState().controller?.deviceId).toBe(SECOND_DEVICE_ID);

    app.storage.failStatements(null);
    await settings.forgetDevice();
    expect(controllerMap.store.getState().lastRead).toBeNull();
  },
);

test('Forget device directly after a connection leaves no link or error', async () => {
  const app = await startTwoControllerApp();
  const { connection, preferences, settings, backgroundErrors } = app.services;
  const onError = jest.fn();
  backgroundErrors.subscribe(onError);
  app.setStatementLatency(10);
  void connection.connect(CONTROLLER_DEVICE_ID);
  await app.time.advanceUntil(() => connection.store.getState().status === 'connected');

  await app.time.waitFor(settings.forgetDevice());

  await app.time.advance(2000);
  expect(preferences.store.getState().linkedDeviceId).toBeNull();
  expect(onError).not.toHaveBeenCalled();
});

test('a verified map becomes the previous map even if its verification was not saved', async () => {
  const { app, workflow } = await reviewEditedMap();
  app.simulator.setFaults({ onCommand: () => app.storage.failStatements(isInsert) });
  await workflow.confirmReview();
  app.simulator.setFaults({});
  app.services.mapEditor.applyCells(replaceFirstTrim(EDITED_TABLE, 20).cells);
  const nextWorkflow = await openReview(app, { source: 'editor' });
  app.storage.failStatements(null);

  await nextWorkflow.confirmReview();

  expect((await getControllerRecord(app)).previousTable).toEqual(EDITED_TABLE);
});

test('Reconnect has no effect while Forget device waits for the database', async () => {
  const app = await startTwoControllerApp();
  await app.connectDevice(CONTROLLER_DEVICE_ID);
  app.setStatementLatency(10);
  const forgetting = app.services.settings.forgetDevice();
  await app.time.advance(5);

  app.services.connection.reconnect();

  await Promise.all([forgetting, app.time.advance(2000)]);
  expect(app.simulator.isConnected()).toBe(false);
});

test('a failed Forget device keeps the link, as the next launch would', async () => {
  const app = await startTwoControllerApp();
  await app.connectDevice(CONTROLLER_DEVICE_ID);
  app.storage.failStatements(isInsert);

  await expect(app.services.settings.forgetDevice()).rejects.toThrow('SQLite query failed');

  expect(app.services.preferences.store.getState().linkedDeviceId).toBe(CONTROLLER_DEVICE_ID);
});
