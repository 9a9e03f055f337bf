import { readFileSync } from 'node:fs';
import range from 'lodash/range';
import {
  CONTROLLER_DEVICE_ID,
  CONTROLLER_IDENTITY,
  DEFAULT_OPTIONS,
} from '../../../dev/simulator/options';
import { getControllerRecord, replaceFirstTrim, writeMap } from '../../../test/support/mapWrites';
import { startApp } from '../../../test/support/testApp';
import { createTestStorage } from '../../../test/support/testStorage';
import { hashTrimTable } from '../../domain/fuelMap/trimTable';

const FIXTURE = readFileSync(`${__dirname}/../../../test/fixtures/version2.db`);
const { serial: SERIAL } = CONTROLLER_IDENTITY;

// A table is identified by its first trim.
const createTable = (firstTrim) => replaceFirstTrim(DEFAULT_OPTIONS.trimTable, firstTrim);
const getHash = (firstTrim) => hashTrimTable(createTable(firstTrim));
const encodeTable = (firstTrim) => (firstTrim ? JSON.stringify(createTable(firstTrim)) : null);
const formatDay = (day) => new Date(Date.UTC(2026, 11, day)).toISOString();

function insertMap({ query }, { name, trim, day, isWritten = false }) {
  const { rpmBreakpoints, tpsBreakpoints, cells } = createTable(trim);
  const dateTime = formatDay(day);
  query('INSERT INTO fuel_maps VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', [
    `map${trim}`,
    name,
    ...[rpmBreakpoints, tpsBreakpoints, cells].map((value) => JSON.stringify(value)),
    isWritten ? 'edited' : 'ecu',
    dateTime,
    dateTime,
    isWritten ? dateTime : null,
    getHash(trim),
  ]);
}

function insertController({ query }, controller, index) {
  const { id = CONTROLLER_DEVICE_ID, serial = SERIAL, isUnverified = false } = controller;
  query(`INSERT INTO devices VALUES (?, 'MJ-2041', '0.42.0', ?, ?, 1)`, [
    id,
    serial,
    formatDay(32 + index),
  ]);
  query('INSERT INTO controller_maps VALUES (?, ?, ?, ?)', [
    id,
    encodeTable(controller.lastReadTrim),
    encodeTable(controller.previousTrim),
    Number(isUnverified),
  ]);
}

/** Upgrades a version 2 database with these rows, then connects to the last of `controllers`. */
async function upgradeDatabase({ maps, controllers, extraSql = 'SELECT 1' }) {
  const storage = await createTestStorage(Uint8Array.from(FIXTURE));
  const tableNames = storage.query(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'preferences'`,
  );
  for (const [tableName] of tableNames) storage.query(`DELETE FROM ${tableName}`);
  for (const map of maps) insertMap(storage, map);
  controllers.forEach((controller, index) => insertController(storage, controller, index));
  storage.query(extraSql);

  const { lastReadTrim, serial = SERIAL } = controllers.at(-1);
  const app = await startApp(
    { engineMode: 'off', serial, trimTable: createTable(lastReadTrim) },
    { databaseFile: storage.exportFile() },
  );
  await app.waitUntilLive();
  return app;
}

const createBackup = (day) => ({ name: `Backup ${day} Dec, 09:30`, trim: day, day });
const listChecks = (app) => app.services.controllerChecks.list(SERIAL);
const listLoggedTables = async (app) =>
  (await app.services.mapHistory.listLog(SERIAL, 0, 100)).flatMap((entry) => entry.reference ?? []);

test('of a month of backups, only the first, as Original, and a renamed one stay in the library', async () => {
  const maps = range(1, 31).map(createBackup);
  maps[9].name = 'Before the exhaust';

  const app = await upgradeDatabase({
    maps,
    controllers: [{ lastReadTrim: 40, previousTrim: 30 }],
  });

  expect(await app.services.mapLibrary.list()).toMatchObject([
    { name: 'Before the exhaust', isOriginal: false },
    { name: 'Original', isOriginal: true, tableHash: getHash(1) },
  ]);
  expect(await listLoggedTables(app)).toEqual(
    expect.arrayContaining(
      maps.map(({ name, trim }) => expect.objectContaining({ name, tableHash: getHash(trim) })),
    ),
  );
  expect((await getControllerRecord(app)).previousTable).toEqual(createTable(30));
  expect(await listChecks(app)).toEqual([]);
});

test.each([
  ['a backup', [{ name: 'Street', trim: 20, day: 1, isWritten: true }, createBackup(5)]],
  ['a previous map', []],
])('%s that may be a tuned map is not called Original', async (_description, maps) => {
  const app = await upgradeDatabase({ maps, controllers: [{ lastReadTrim: 6, previousTrim: 5 }] });

  const { name } = await app.services.mapHistory.identifyTable(SERIAL, getHash(5));

  expect(name).not.toContain('Original');
  expect(app.storage.query('SELECT name FROM fuel_maps WHERE is_original')).toEqual([]);
});

test('deleting a map that release 1.0 wrote leaves its table in the write log', async () => {
  const app = await upgradeDatabase({
    maps: [createBackup(1), { name: 'Street', trim: 20, day: 2, isWritten: true }],
    controllers: [{ lastReadTrim: 22, previousTrim: 21 }],
  });

  await app.services.mapLibrary.delete('map20');

  const reference = (await listLoggedTables(app)).find(({ name }) => name === 'Street');
  await writeMap(app, { source: 'table', tableHash: reference?.tableHash });
  expect(app.simulator.getState().trimTable).toEqual(createTable(20));
});

test('an unverified write that left the previous map stays marked until a restore', async () => {
  const app = await upgradeDatabase({
    maps: [createBackup(1)],
    controllers: [{ lastReadTrim: 1, previousTrim: 1, isUnverified: true }],
  });
  expect(await listChecks(app)).toMatchObject([{ kind: 'unverified', restoreValue: getHash(1) }]);
  expect(await app.services.mapHistory.listCorruptedHashes()).toEqual([]);

  await writeMap(app, { source: 'previous' });

  expect(await listChecks(app)).toEqual([]);
});

test('a read under a second BLE id does not verify a write under the first', async () => {
  const app = await upgradeDatabase({
    maps: [createBackup(1)],
    controllers: [
      { id: 'earlier id', lastReadTrim: 9, previousTrim: 1, isUnverified: true },
      { lastReadTrim: 9 },
    ],
  });

  expect(await listChecks(app)).toMatchObject([{ kind: 'unverified', restoreValue: getHash(1) }]);
  expect(app.storage.query('SELECT id FROM devices')).toEqual([[CONTROLLER_DEVICE_ID]]);
});

test('two controllers with an empty serial stay distinct', async () => {
  const app = await upgradeDatabase({
    maps: [],
    controllers: [
      { id: 'other bike', serial: '', lastReadTrim: 2, previousTrim: 1 },
      { serial: '', lastReadTrim: 4, previousTrim: 3 },
    ],
  });
  const { getDeviceNames, getMapRecord } = app.services.controllerRegistry;

  const serials = [...(await getDeviceNames()).keys()];

  expect(await Promise.all(serials.map(getMapRecord))).toMatchObject([
    { lastReadTable: createTable(4), previousTable: createTable(3) },
    { lastReadTable: createTable(2), previousTable: createTable(1) },
  ]);
});

test('a damaged last read reports no change, and keeps the previous map', async () => {
  const app = await upgradeDatabase({
    maps: [createBackup(1)],
    controllers: [{ lastReadTrim: 3, previousTrim: 2 }],
    extraSql: `UPDATE controller_maps SET last_read_table = '{"cells":[[1,'`,
  });

  expect(await listChecks(app)).toEqual([]);
  expect((await getControllerRecord(app)).previousTable).toEqual(createTable(2));
});

test('a damaged Original is repaired from the controller that still holds it', async () => {
  const app = await upgradeDatabase({
    maps: [createBackup(1)],
    controllers: [{ lastReadTrim: 1 }],
    extraSql: `UPDATE fuel_maps SET cells = '[[1,'; UPDATE controller_maps SET last_read_table = NULL`,
  });

  expect(await listChecks(app)).toEqual([]);
  expect(await app.services.mapLibrary.list()).toMatchObject([createTable(1)]);
});

test.each(['null', '{}', '7', '', '{"rpmBreakpoints":[1],"tpsBreakpoints":[0],"cells":[null]}'])(
  'migrates a previous map whose text is "%s"',
  async (text) => {
    const app = await upgradeDatabase({
      maps: [createBackup(1)],
      controllers: [{ lastReadTrim: 3, previousTrim: 2 }],
      extraSql: `UPDATE controller_maps SET previous_table = '${text}'`,
    });

    expect(await getControllerRecord(app)).toMatchObject({
      lastReadTable: createTable(3),
      previousTable: null,
    });
  },
);
