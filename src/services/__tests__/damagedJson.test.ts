import { readFileSync } from 'node:fs';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import { CONTROLLER_DEVICE_ID, CONTROLLER_IDENTITY } from '../../../dev/simulator/options';
import { createRandom } from '../../../dev/simulator/random';
import {
  EDITED_TABLE,
  replaceFirstTrim,
  reviewEditedMap,
  writeMap,
} from '../../../test/support/mapWrites';
import { recordSession } from '../../../test/support/recording';
import { startApp } from '../../../test/support/testApp';
import { createTestStorage } from '../../../test/support/testStorage';
import { hasTrimTable } from '../../domain/fuelMap/fuelMap';
import { UNKNOWN_SNAPSHOT } from '../../domain/recording/session';

const { serial: SERIAL } = CONTROLLER_IDENTITY;
const WRONG_SHAPES = ['null', '42', '{}', '[[null]]', '{"cells":"x","closedRaw":"x"}'];

async function createCurrentDatabase() {
  const { app, workflow } = await reviewEditedMap();
  const { mapEditor, mapLibrary, spoofWriter, sessionLibrary } = app.services;
  async function recordShortSession() {
    const { session } = await recordSession(app, () => app.time.advance(2000));
    await app.time.waitFor(sessionLibrary.listEvents(session.id));
  }
  await recordShortSession();
  await workflow.confirmReview();
  const rpmCorrection = [{ rpm: 3000, offsetPct: 2 }];
  await app.time.waitFor(spoofWriter.write({ enabled: true, throttleCap: 80, rpmCorrection }));
  await recordShortSession();
  await mapLibrary.addMap(replaceFirstTrim(EDITED_TABLE, 9), 'Track');
  mapEditor.applyCells(replaceFirstTrim(EDITED_TABLE, 11).cells);
  await app.time.advance(2000);
  const controllerState = pick(app.simulator.getState(), 'trimTable', 'spoofSettings');
  return { databaseFile: app.storage.exportFile(), controllerState };
}

const readVersion2Database = () => ({
  databaseFile: Uint8Array.from(readFileSync('test/fixtures/version2.db')),
  controllerState: {},
});

/** Every JSON array or object in any column. `ownerKey` is the `id` or `hash` of its row. */
async function listJsonValues(databaseFile) {
  const { query } = await createTestStorage(databaseFile.slice());
  const columns = query(`
    SELECT tables.name, columns.name,
      (SELECT name FROM pragma_table_info(tables.name) WHERE name IN ('id', 'hash'))
    FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns WHERE NOT wr`);
  return columns.flatMap(([table, column, keyColumn]) =>
    query(
      `SELECT rowid, "${column}", ${keyColumn} FROM ${table} WHERE "${column}" GLOB '[[{]*'`,
    ).map(([rowId, json, ownerKey]) => ({ table, column, rowId, json, ownerKey })),
  );
}

async function replaceValue(databaseFile, { table, column, rowId }, text) {
  const storage = await createTestStorage(databaseFile.slice());
  storage.query(`UPDATE ${table} SET "${column}" = ? WHERE rowid = ?`, [text, rowId]);
  return storage.exportFile();
}

async function readMaps({ mapLibrary, mapHistory, mapEditor, loadLibraryOverview }) {
  await loadLibraryOverview(SERIAL);
  await mapEditor.listStoredDrafts();
  const records = await mapHistory.listLog(SERIAL, 0, 100);
  const maps = await mapLibrary.list();
  mapEditor.open(maps.find(hasTrimTable), 'draft');
  for (const { id } of maps) records.push(...(await mapHistory.listVersions(id, 0, 100)));
  for (const { reference } of records) if (reference) await mapHistory.loadTable(reference);
  return maps.map((map) => pick(map, 'id', 'tableHash', 'cells'));
}

async function readSessions({ services: { sessionLibrary, sessionTuner }, phone }) {
  const headers = await sessionLibrary.list(0, 100);
  expect(await sessionTuner.listCandidates()).toHaveLength(headers.length);
  const sessions = [];
  for (const { id, isDamaged } of headers) {
    if (isDamaged) await expect(sessionTuner.analyzeSessions([id])).rejects.toThrow('damaged');
    await sessionLibrary.listEvents(id);
    await sessionLibrary.exportCsv(id, jest.fn());
    const { durationMs, channels } = await sessionLibrary.getSummary(id);
    const csv = phone.state.sharedFiles.at(-1).text;
    sessions.push({ ...(await sessionLibrary.find(id)), csv, durationMs, rpm: channels.rpm });
  }
  return sessions;
}

/** Reads everything offline, then connects and writes a map. */
async function exerciseApp(databaseFile, controllerState) {
  const options = { ...controllerState, engineMode: 'off', isReachable: false };
  const app = await startApp(options, { databaseFile: databaseFile.slice() });
  const { connection, controllerChecks, controllerRegistry, dialogs, mapLibrary } = app.services;
  connection.disconnect();
  const maps = await readMaps(app.services);
  const sessions = await app.time.waitFor(readSessions(app));
  await controllerRegistry.findSpoofSettings(SERIAL);
  await controllerChecks.list(SERIAL);

  app.simulator.setOptions({ isReachable: true });
  await app.time.waitFor(connection.connect(CONTROLLER_DEVICE_ID));
  await app.waitUntilLive();
  const checks = await controllerChecks.list(SERIAL);
  const { id: mapId } = await mapLibrary.addMap(replaceFirstTrim(EDITED_TABLE, 33), 'New');
  expect((await writeMap(app, { source: 'library', mapId })).isVerified).toBe(true);
  expect(await controllerRegistry.findSpoofSettings(SERIAL)).not.toBeNull();
  expect(dialogs.store.getState().queue).toEqual([]);
  return { maps, sessions, settingChecks: checks.filter(({ subject }) => subject !== 'map') };
}

/** `baseline`, except that the maps and sessions that own the damaged value show as damaged. */
function deriveExpectation(baseline, { ownerKey }, actualMaps) {
  const isOwner = ({ id, tableHash }) => ownerKey !== null && [id, tableHash].includes(ownerKey);
  // An intact copy of its table repairs a map.
  const isDamaged = (map) => isOwner(map) && !actualMaps.some((actual) => isEqual(actual, map));
  const tableHash = expect.any(String);
  return {
    ...baseline,
    // The migration keeps an automatic backup as a map if it cannot tell whose it is.
    maps: expect.arrayContaining(
      baseline.maps.map((map) => (isDamaged(map) ? { id: map.id, tableHash } : map)),
    ),
    sessions: baseline.sessions.map((session) =>
      isOwner(session) ? { ...session, ...UNKNOWN_SNAPSHOT, tableHash, isDamaged: true } : session,
    ),
  };
}

test.each([
  [
    'the current format',
    createCurrentDatabase,
    ['map_drafts', 'session_caches', 'sessions', 'spoof_settings', 'trim_tables', 'write_log'],
  ],
  [
    'format version 2',
    readVersion2Database,
    ['controller_maps', 'fuel_maps', 'session_summaries', 'sessions', 'spoof_settings'],
  ],
])(
  'in %s, a damaged JSON value affects only its owner',
  async (_name, createDatabase, tables) => {
    const { databaseFile, controllerState } = await createDatabase();
    const { getUniform } = createRandom(1);
    const values = await listJsonValues(databaseFile);
    const baseline = await exerciseApp(databaseFile, controllerState);
    expect(uniq(values.map(({ table }) => table))).toEqual(expect.arrayContaining(tables));

    for (const value of values) {
      const truncatedJson = value.json.slice(0, getUniform(0, value.json.length));
      const wrongShape = WRONG_SHAPES.at(getUniform(0, WRONG_SHAPES.length));
      for (const text of [truncatedJson, wrongShape]) {
        try {
          const damagedFile = await replaceValue(databaseFile, value, text);
          const result = await exerciseApp(damagedFile, controllerState);
          expect(result).toEqual(deriveExpectation(baseline, value, result.maps));
        } catch (cause) {
          const { table, column, rowId } = value;
          throw new Error(`${table}.${column} of row ${rowId} is ${text.slice(0, 60)}`, { cause });
        }
      }
    }
  },
  240_000,
);
