import { readFileSync } from 'node:fs';
import { CONTROLLER_IDENTITY, DEFAULT_OPTIONS } from '../../../dev/simulator/options';
import { replaceFirstTrim } from '../../../test/support/mapWrites';
import { createTestStorage } from '../../../test/support/testStorage';
import {
  SECOND_DEVICE_ID,
  SECOND_SERIAL,
  startTwoControllerApp,
} from '../../../test/support/twoControllerApp';
import { hashTrimTable } from '../../domain/fuelMap/trimTable';

// The fixture was written by release 1.0. It never changes, and every later release has to pass
// these tests. Its 16 × 10 tables differ only in their first trim.
const FIXTURE = readFileSync(`${__dirname}/../../../test/fixtures/version2.db`);
const FORGOTTEN_SESSION_ID = '89562e63-d510-4581-be5b-3261e1ead923';
const { serial: SERIAL } = CONTROLLER_IDENTITY;

const createTable = (firstTrim) => replaceFirstTrim(DEFAULT_OPTIONS.trimTable, firstTrim);

async function openFixture(databaseFile: Uint8Array = Uint8Array.from(FIXTURE)) {
  const app = await startTwoControllerApp({ isReachable: false }, { databaseFile });
  return { ...app, ...app.services };
}

test('keeps each saved map, and recovers a table that an edit had overwritten', async () => {
  const { mapLibrary, sessionLibrary } = await openFixture();

  const maps = await mapLibrary.list();
  expect(maps.map(({ name, cells, versionNumber }) => [name, cells[0][0], versionNumber])).toEqual([
    ['Track', 15, 1],
    ['Street', 2, 1],
    ['Akrapovič 🏍', 0, 1],
    ['Street', 8, 2],
    ['ECU map 7 Jan, 14:35', -1, 1],
    ['Original', -9, 1],
    ['Enduro', -4, 1],
  ]);
  expect(maps.filter(({ isOriginal }) => isOriginal)).toMatchObject([createTable(-9)]);
  const [, { tableHash }] = await sessionLibrary.list(0, 10);
  expect(await mapLibrary.findLabel(SERIAL, tableHash)).toMatchObject({
    mapName: 'Street',
    versionNumber: 1,
  });
});

test('keeps each backup in the write log, under its name', async () => {
  const { mapHistory, controllerRegistry } = await openFixture();
  const serials = [...(await controllerRegistry.getDeviceNames()).keys()];
  const logs = await Promise.all(serials.map((serial) => mapHistory.listLog(serial, 0, 30)));
  const expectTable = (firstTrim) => ({ tableHash: hashTrimTable(createTable(firstTrim)) });

  expect(logs.flat().filter(({ mapName }) => /backup/i.test(mapName))).toMatchObject([
    { mapName: 'Unverified backup 7 Jan, 14:40', corruptedReference: expectTable(14) },
    { mapName: 'Backup 7 Jan, 14:39', reference: expectTable(11) },
    { mapName: 'Backup 7 Jan, 14:32', reference: expectTable(-9) },
  ]);
  expect(await mapHistory.isCorruptedTable(expectTable(14).tableHash)).toBe(true);
});

test('keeps the previous map, the unverified write, the targets and the settings', async () => {
  const { controllerRegistry, repositories, preferences } = await openFixture();

  expect(await controllerRegistry.getMapRecord(SERIAL)).toMatchObject({
    lastReadTable: createTable(14),
    previousTable: createTable(11),
    hasUnverifiedWrite: true,
  });
  expect(await repositories.rowTargets.list(SERIAL)).toEqual([
    { tpsPct: 0, afr: 13.7, isEnabled: false },
    { tpsPct: 100, afr: 12.8, isEnabled: true },
  ]);
  expect(await controllerRegistry.findCalibration(SERIAL)).toMatchObject({ closedRaw: 202 });
  expect(await controllerRegistry.findSpoofSettings(SERIAL)).toMatchObject({ throttleCap: 99 });
  expect(preferences.store.getState()).toMatchObject({ afrMode: 'lambda', linkedSerial: SERIAL });
});

test('keeps every session with its samples', async () => {
  const { sessionLibrary, storage } = await openFixture();

  expect(await sessionLibrary.list(0, 10)).toMatchObject([
    { state: 'interrupted', sampleCount: 10, serial: SERIAL },
    { name: 'Hill road', sampleCount: 600, serial: SERIAL },
    { name: 'Second bike', sampleCount: 900 },
  ]);
  expect(storage.query('SELECT count(*) FROM samples')).toEqual([[1510]]);
});

test('a forgotten controller regains its sessions, maps and previous map when it connects', async () => {
  const app = await openFixture();
  app.simulators[SECOND_DEVICE_ID].setOptions({ isReachable: true, trimTable: createTable(-4) });

  await app.connectDevice(SECOND_DEVICE_ID);

  expect(await app.sessionLibrary.find(FORGOTTEN_SESSION_ID)).toMatchObject({
    serial: SECOND_SERIAL,
    trimTable: createTable(-4),
  });
  expect(await app.controllerRegistry.getMapRecord(SECOND_SERIAL)).toMatchObject({
    previousTable: createTable(-9),
    hasUnverifiedWrite: false,
  });
  const maps = await app.mapLibrary.list();
  expect(maps.filter(({ serial }) => serial === SECOND_SERIAL)).toHaveLength(2);
  expect(app.storage.query('SELECT count(*) FROM devices')).toEqual([[2]]);
});

test('a controller that was never written to keeps its last read map in the log', async () => {
  const storage = await createTestStorage(Uint8Array.from(FIXTURE));
  storage.query('UPDATE controller_maps SET previous_table = NULL, has_unverified_write = 0');
  storage.query('DELETE FROM fuel_maps');

  const { mapHistory } = await openFixture(storage.exportFile());

  expect(await mapHistory.listLog(SERIAL, 0, 30)).toMatchObject([
    { reference: { tableHash: hashTrimTable(createTable(14)) } },
  ]);
});

test.each([
  'UPDATE fuel_maps SET cells = ?',
  'UPDATE sessions SET trim_table = ?',
  'UPDATE controller_maps SET previous_table = ?1, last_read_table = ?1',
])('migrates after %s with invalid JSON', async (sql) => {
  const storage = await createTestStorage(Uint8Array.from(FIXTURE));
  storage.query(sql, ['[[1,']);

  const { sessionLibrary, controllerRegistry } = await openFixture(storage.exportFile());

  expect(await sessionLibrary.list(0, 10)).toHaveLength(3);
  expect((await controllerRegistry.getMapRecord(SERIAL)).hasUnverifiedWrite).toBe(true);
});
