import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import {
  EDITED_TABLE,
  getControllerRecord,
  replaceFirstTrim,
} from '../../../../test/support/mapWrites';
import { recordSession } from '../../../../test/support/recording';
import { startConnectedApp } from '../../../../test/support/testApp';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';

const FACTORY_TABLE = DEFAULT_OPTIONS.trimTable;

const getLastRead = (app) => app.services.controllerMap.store.getState().lastRead;

test('reads the map on every connection, and keeps only the first in the library', async () => {
  const app = await startConnectedApp();
  expect(getLastRead(app)).toMatchObject({
    hash: hashTrimTable(FACTORY_TABLE),
    connectionNumber: 1,
  });

  app.simulator.dropLink();
  app.simulator.setOptions({ trimTable: EDITED_TABLE });
  await app.waitUntilLive();

  expect(getLastRead(app)).toMatchObject({
    hash: hashTrimTable(EDITED_TABLE),
    connectionNumber: 2,
  });
  expect(await app.services.repositories.fuelMaps.list()).toMatchObject([
    { ...FACTORY_TABLE, name: 'Original', isOriginal: true },
  ]);
  expect((await getControllerRecord(app)).previousTable).toEqual(FACTORY_TABLE);
});

test('the last read map survives a restart without the controller', async () => {
  const app = await startConnectedApp();
  app.simulator.setOptions({ isReachable: false });
  await app.restart();
  expect(getLastRead(app)).toMatchObject({ table: FACTORY_TABLE, connectionNumber: null });
});

test('no map matches after a connection whose read fails', async () => {
  const app = await startConnectedApp();
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'readMap' ? Infinity : 0) });

  app.simulator.dropLink();
  await app.time.advance(10_000);

  expect(getLastRead(app)).toBeNull();
  expect((await getControllerRecord(app)).lastReadTable).toBeNull();
});

test('a failed read is repeated until it succeeds, also during a ride', async () => {
  const app = await startConnectedApp();
  const countReads = () => app.getCommandNames().filter((name) => name === 'readMap').length;
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'readMap' ? Infinity : 0) });
  app.simulator.dropLink();
  await app.time.advance(60_000);

  const { session } = await recordSession(app, async () => {
    await app.time.advance(70_000);
    app.simulator.setFaults({});
    await app.time.advance(20_000);
  });

  expect(session.trimTable).toEqual(FACTORY_TABLE);
  const readCount = countReads();
  await app.time.advance(40_000);
  expect(countReads()).toBe(readCount);
});

test('no map matches an invalid controller map', async () => {
  const app = await startConnectedApp({ trimTable: replaceFirstTrim(FACTORY_TABLE, 51) });
  expect(getLastRead(app)).toBeNull();
});

test('no map matches after the controller is unlinked', async () => {
  const app = await startConnectedApp();
  app.services.connection.disconnect();
  await app.services.preferences.update({ linkedDeviceId: null });
  expect(getLastRead(app)).toBeNull();
});
