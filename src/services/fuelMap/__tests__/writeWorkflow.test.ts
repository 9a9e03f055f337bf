import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import {
  EDITED_TABLE,
  getControllerRecord,
  openReview,
  replaceFirstTrim,
  reviewEditedMap,
  writeMap,
} from '../../../../test/support/mapWrites';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';

const FACTORY_TABLE = DEFAULT_OPTIONS.trimTable;

const getLastReadTable = (app) => app.services.controllerMap.store.getState().lastRead?.table;
const countWriteCommands = (app) =>
  app.getCommandNames().filter((name) => name === 'writeMap').length;

test.each([23, 247])('saves, writes and verifies the edits at MTU %d', async (mtu) => {
  const { app, workflow } = await reviewEditedMap({ mtu });

  expect(await workflow.confirmReview()).toMatchObject({ isVerified: true, readBack: 'written' });

  expect(app.simulator.getState().trimTable).toEqual(EDITED_TABLE);
  expect(getLastReadTable(app)).toEqual(EDITED_TABLE);
  expect(await app.services.repositories.fuelMaps.list()).toMatchObject([
    {
      ...EDITED_TABLE,
      source: 'edited',
      lastWrittenAt: expect.any(String),
      ecuHash: hashTrimTable(EDITED_TABLE),
    },
    { ...FACTORY_TABLE, source: 'ecu', lastWrittenAt: null },
  ]);
  expect(app.phone.state).toMatchObject({ playedHaptics: ['success'], keepAwakeCount: 0 });
});

test('a second confirmation or a retry does not disturb a running write', async () => {
  const { app, workflow } = await reviewEditedMap();
  const review = workflow.getReview();

  const pendingOutcome = workflow.confirmReview();
  workflow.retry();
  await workflow.confirm(review);

  expect((await pendingOutcome).isVerified).toBe(true);
  expect(countWriteCommands(app)).toBe(1);
});

test('a table that was on the controller can be written after its map is edited and deleted', async () => {
  const { app, workflow } = await reviewEditedMap();
  const { mapEditor, mapLibrary } = app.services;
  await workflow.confirmReview();
  mapEditor.applyCells(replaceFirstTrim(FACTORY_TABLE, 9).cells);
  await writeMap(app, { source: 'editor' });
  await mapLibrary.delete(mapEditor.getEditedMap().id);

  await writeMap(app, { source: 'table', tableHash: hashTrimTable(EDITED_TABLE) });

  expect(app.simulator.getState().trimTable).toEqual(EDITED_TABLE);
});

test('sends nothing if the write cannot be logged', async () => {
  const { app, workflow } = await reviewEditedMap();
  app.storage.failStatements((sql) => sql.startsWith('insert into "write_log"'));

  await expect(workflow.confirmReview()).rejects.toThrow('before writeMap was sent');

  expect(countWriteCommands(app)).toBe(0);
});

test('the read-back decides when every reply to writeMap is lost', async () => {
  const { app, workflow } = await reviewEditedMap();
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'writeMap' ? Infinity : 0) });

  expect((await workflow.confirmReview()).isVerified).toBe(true);
  expect(countWriteCommands(app)).toBe(3);
});

test('an engine start aborts the frame that is being sent', async () => {
  const { app, workflow } = await reviewEditedMap({ mtu: 23 });
  app.time.controllerClock.startTimer(300, () =>
    app.simulator.setOptions({ sensorOverrides: { rpm: 900 } }),
  );

  expect(await workflow.confirmReview()).toMatchObject({ isVerified: false, readBack: 'previous' });

  expect(workflow.getState()).toMatchObject({
    progress: { sendFailure: { title: 'Stop the engine' } },
  });
  expect(countWriteCommands(app)).toBe(0);
});

test('an engine start prevents the retry of an unanswered writeMap', async () => {
  const { app, workflow } = await reviewEditedMap();
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'writeMap' ? Infinity : 0) });
  app.time.controllerClock.startTimer(1000, () =>
    app.simulator.setOptions({ sensorOverrides: { rpm: 900 } }),
  );

  expect((await workflow.confirmReview()).isVerified).toBe(true);
  expect(countWriteCommands(app)).toBe(1);
});

test('a read that was queued ahead of the write does not tag the replaced map', async () => {
  const { app, workflow } = await reviewEditedMap();
  app.simulator.setFaults({
    getReplyDelayMs({ cmd }) {
      if (cmd === 'writeMap') app.simulator.setOptions({ isReachable: false });
      return 0;
    },
  });

  void app.services.controllerMap.read();
  expect(await workflow.confirmReview()).toMatchObject({
    isVerified: false,
    readBack: 'unavailable',
  });

  expect(app.simulator.getState().trimTable).toEqual(EDITED_TABLE);
  expect(getLastReadTable(app)).toBeUndefined();
  await app.restart();
  expect(getLastReadTable(app)).toBeUndefined();
});

test('the previous map is constant across unverified retries and a restart', async () => {
  const { app, workflow } = await reviewEditedMap({ shouldCorruptWrites: true });
  expect(await workflow.confirmReview()).toMatchObject({ isVerified: false, readBack: 'other' });
  workflow.retry();
  await workflow.waitForReview();
  expect(await workflow.confirmReview()).toMatchObject({ isVerified: false, readBack: 'other' });

  await app.restart();
  await app.waitUntilLive();
  expect((await getControllerRecord(app)).hasUnverifiedWrite).toBe(true);
  app.simulator.setOptions({ shouldCorruptWrites: false });
  await writeMap(app, { source: 'previous' });

  expect(app.simulator.getState().trimTable).toEqual(FACTORY_TABLE);
  expect(await getControllerRecord(app)).toMatchObject({
    previousTable: null,
    hasUnverifiedWrite: false,
  });
});

test('Retry after a failed restore writes the map that was being restored', async () => {
  const { app, workflow } = await reviewEditedMap();
  await workflow.confirmReview();
  const restore = await openReview(app, { source: 'previous' });
  app.simulator.setOptions({ shouldCorruptWrites: true });
  expect((await restore.confirmReview()).isVerified).toBe(false);
  app.simulator.setOptions({ shouldCorruptWrites: false });

  restore.retry();
  await restore.waitForReview();
  await restore.confirmReview();

  expect(app.simulator.getState().trimTable).toEqual(FACTORY_TABLE);
});

test('writing the same map again keeps the previous map', async () => {
  const { app, workflow } = await reviewEditedMap();
  await workflow.confirmReview();

  await writeMap(app, { source: 'editor' });

  expect((await getControllerRecord(app)).previousTable).toEqual(FACTORY_TABLE);
});

test('restores the previous map after every saved map was deleted', async () => {
  const { app, workflow } = await reviewEditedMap();
  await workflow.confirmReview();
  app.storage.query('delete from fuel_maps');

  await writeMap(app, { source: 'previous' });

  expect(app.simulator.getState().trimTable).toEqual(FACTORY_TABLE);
  expect((await getControllerRecord(app)).previousTable).toEqual(EDITED_TABLE);
});

test('overwrites an invalid controller map, and does not keep it as the previous map', async () => {
  const { app } = await reviewEditedMap();
  app.simulator.setOptions({ trimTable: replaceFirstTrim(FACTORY_TABLE, 127) });
  const workflow = await openReview(app, { source: 'editor' });
  expect(workflow.getReview().replaced).toMatchObject({ violation: { path: ['cells', 0, 0] } });

  expect((await workflow.confirmReview()).isVerified).toBe(true);

  expect((await getControllerRecord(app)).previousTable).toEqual(FACTORY_TABLE);
  expect(await app.services.repositories.fuelMaps.list()).toHaveLength(2);
});
