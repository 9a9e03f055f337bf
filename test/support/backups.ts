import { readFileSync } from 'node:fs';
import { CONTROLLER_DEVICE_ID, DEFAULT_OPTIONS } from '../../dev/simulator/options';
import { createPickedFile } from './fakePhone';
import { replaceFirstTrim, writeMap } from './mapWrites';
import { createScratchDatabase, getScratchDatabase } from './scratchDatabases';
import { startApp, type TestApp } from './testApp';

export const DAY_MS = 24 * 60 * 60 * 1000;

export const readFixture = (fileName: string) =>
  Uint8Array.from(readFileSync(`${__dirname}/../fixtures/${fileName}`));

export const createTable = (firstTrim: number) =>
  replaceFirstTrim(DEFAULT_OPTIONS.trimTable, firstTrim);

/** An unconnected app whose controller holds `createTable(firstTrim)`, `dayCount` days from now. */
export async function startPhone({ dayCount = 0, firstTrim = 0 } = {}) {
  const deviceId = `ble-id-${dayCount}`;
  const app = await startApp(
    { engineMode: 'off', telemetryRateHz: 5, trimTable: createTable(firstTrim) },
    {
      // As on iOS, each phone knows the controller by another id.
      createOverrides: ({ transport }) => ({
        transport: {
          ...transport,
          connect: (_deviceId, ...parameters) =>
            transport.connect(CONTROLLER_DEVICE_ID, ...parameters),
        },
      }),
    },
  );
  app.time.shiftWallClock(dayCount * DAY_MS);
  return Object.assign(app, {
    deviceId,
    async connect() {
      await app.time.waitFor(app.services.connection.connect(deviceId));
      await app.waitUntilLive();
    },
  });
}

export async function startConnectedPhone(...parameters: Parameters<typeof startPhone>) {
  const app = await startPhone(...parameters);
  await app.connect();
  return app;
}

export async function createBackup(app: TestApp) {
  await app.services.backup.shareBackup();
  return app.phone.state.sharedDatabases.at(-1)!.bytes;
}

export function restoreFile(app: TestApp, bytes: Uint8Array, confirmRestore = async () => true) {
  app.phone.state.fileToPick = createPickedFile('backup.db', bytes);
  return app.services.backup.restoreBackup(confirmRestore);
}

export const transferBackup = async (source: TestApp, target: TestApp) =>
  restoreFile(target, await createBackup(source));

/** Returns the database file `bytes`, or a new one, after `sql` has run on it. */
export async function editDatabaseFile(bytes: Uint8Array | undefined, sql: string) {
  const scratch = await createScratchDatabase(bytes);
  const editedBytes = getScratchDatabase(scratch.path).run(sql).export();
  await scratch.delete();
  return editedBytes;
}

/** The rows of every table but the diagnostic log, by table name. */
export function dumpTables({ storage }: TestApp) {
  const tableNames = storage
    .query("SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'log_entries'")
    .flat();
  return Object.fromEntries(
    tableNames.map((name) => [name, storage.query(`SELECT * FROM ${name} ORDER BY 1, 2`)]),
  );
}

export const findMap = async (app: TestApp, mapName: string) =>
  (await app.services.mapLibrary.list()).find(({ name }) => name === mapName);

/** Leaves the edit as the map's stored draft. */
export async function editMap(app: TestApp, mapName: string, firstTrim: number) {
  app.services.mapEditor.close('draft');
  app.services.mapEditor.open(await findMap(app, mapName), 'draft');
  app.services.mapEditor.applyCells(createTable(firstTrim).cells);
}

export async function saveVersion(app: TestApp, mapName: string, firstTrim: number) {
  await editMap(app, mapName, firstTrim);
  await app.services.mapEditor.save();
}

export async function writeNewMap(app: TestApp, mapName: string, firstTrim: number) {
  const { id } = await app.services.mapLibrary.addMap(createTable(firstTrim), mapName);
  await writeMap(app, { source: 'library', mapId: id });
}

/** The first trim of each version, oldest first, by map name. */
export async function listFirstTrims(app: TestApp) {
  const { mapLibrary, mapHistory } = app.services;
  const trimsByName: Record<string, number[]> = {};
  for (const { id, name } of await mapLibrary.list()) {
    expect(Object.keys(trimsByName)).not.toContain(name);
    trimsByName[name] = [];
    for (const { reference } of await mapHistory.listVersions(id, 0, 100)) {
      trimsByName[name].unshift((await mapHistory.loadTable(reference)).table.cells[0][0]);
    }
  }
  return trimsByName;
}
