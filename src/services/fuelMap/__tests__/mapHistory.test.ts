import {
  CONTROLLER_DEVICE_ID,
  CONTROLLER_IDENTITY,
  DEFAULT_OPTIONS,
} from '../../../../dev/simulator/options';
import {
  EDITED_TABLE,
  openReview,
  replaceFirstTrim,
  reviewEditedMap,
  writeMap,
} from '../../../../test/support/mapWrites';
import {
  SECOND_DEVICE_ID,
  SECOND_SERIAL,
  startTwoControllerApp,
} from '../../../../test/support/twoControllerApp';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';

const { serial: SERIAL } = CONTROLLER_IDENTITY;

const createTable = (firstTrim) => replaceFirstTrim(DEFAULT_OPTIONS.trimTable, firstTrim);
const getHash = (firstTrim) => hashTrimTable(createTable(firstTrim));
const getTableName = async (app, firstTrim) =>
  (await app.services.mapHistory.identifyTable(SERIAL, getHash(firstTrim))).name;
const listMapLog = async (app) =>
  (await app.services.mapHistory.listLog(SERIAL, 0, 30)).filter(({ subject }) => subject === 'map');

function saveVersion({ services: { mapEditor } }, firstTrim) {
  mapEditor.applyCells(createTable(firstTrim).cells);
  return mapEditor.save();
}

test('a history has each version with its note, writes and sessions', async () => {
  const { app, workflow } = await reviewEditedMap();
  const { mapHistory, recorder } = app.services;
  await workflow.confirmReview();
  await app.time.waitFor(recorder.start());
  await app.time.advance(1000);
  await app.time.waitFor(recorder.stop());
  const { id, versionId } = await saveVersion(app, 9);

  await mapHistory.saveNote(versionId, 'Richer idle');

  expect(await mapHistory.listVersions(id, 0, 30)).toMatchObject([
    { versionNumber: 2, note: 'Richer idle', sessionCount: 0, writes: [] },
    { versionNumber: 1, note: '1 cell', sessionCount: 1, writes: [{ outcome: 'verified' }] },
  ]);
});

test('the overview puts the installed map first, with its latest and its installed version', async () => {
  const { app, workflow } = await reviewEditedMap();
  await workflow.confirmReview();
  for (const firstTrim of [8, 9, 10]) await saveVersion(app, firstTrim);
  await app.services.mapLibrary.addMap(EDITED_TABLE, 'Equal copy');

  expect(await app.services.loadLibraryOverview(SERIAL)).toMatchObject({
    installedMap: {
      reference: { name: 'My map, version 1' },
      fuelMap: { name: 'My map' },
      versions: [{ versionNumber: 4 }, { versionNumber: 1 }],
    },
    otherMaps: [{ name: 'Equal copy' }, { name: 'Original' }],
  });
});

test('deleting a map deletes only the tables that no log entry, session or other map has', async () => {
  const { app, workflow } = await reviewEditedMap();
  const { mapLibrary, recorder } = app.services;
  await workflow.confirmReview();
  await app.time.waitFor(recorder.start());
  app.storage.query('update sessions set table_hash = ?', [getHash(8)]);
  await mapLibrary.addMap(createTable(9), 'Other');
  for (const firstTrim of [8, 9]) await saveVersion(app, firstTrim);

  await mapLibrary.delete((await saveVersion(app, 10)).id);

  const firstTrims = app.storage.query(`select json ->> '$[2][0][0]' from trim_tables order by 1`);
  expect(firstTrims.flat()).toEqual([-1, 7, 8, 9]);
  expect(await getTableName(app, 7)).toBe('My map, version 1');
});

test('the log names a map as it is called now', async () => {
  const { app, workflow } = await reviewEditedMap();
  await workflow.confirmReview();

  await app.services.mapLibrary.rename(app.services.mapEditor.getEditedMap().id, 'Street');

  expect(await listMapLog(app)).toMatchObject([
    { origin: 'write', reference: { name: 'Street, version 1' } },
    { origin: 'read', reference: { name: 'Original, version 1' } },
  ]);
});

test('the read-back of a corrupted write is marked in the log, a read and a review', async () => {
  const { app, workflow } = await reviewEditedMap({ shouldCorruptWrites: true });
  await workflow.confirmReview();

  const readMap = await app.time.waitFor(app.services.mapLibrary.readFromController());

  expect(readMap.name).toBe('Damaged ECU map');
  expect(await getTableName(app, 6)).toBe('Damaged map');
  expect((await listMapLog(app))[0]).toMatchObject({
    reference: { tableHash: getHash(7) },
    corruptedReference: { tableHash: getHash(6) },
  });
  const review = (await openReview(app, { source: 'library', mapId: readMap.id })).getReview();
  expect(review.isCorrupted).toBe(true);
});

test('a damaged map stays marked after it is written, until an edit produces its table', async () => {
  const { app, workflow } = await reviewEditedMap({ shouldCorruptWrites: true });
  await workflow.confirmReview();
  app.simulator.setOptions({ shouldCorruptWrites: false });
  const readMap = await app.time.waitFor(app.services.mapLibrary.readFromController());

  await writeMap(app, { source: 'library', mapId: readMap.id });
  expect(await getTableName(app, 6)).toBe('Damaged map');

  await saveVersion(app, 6);
  await writeMap(app, { source: 'editor' });
  expect(await getTableName(app, 6)).toBe('My map, version 2');
});

test('a verified table is not marked because a corrupted write has produced it again', async () => {
  const { app, workflow } = await reviewEditedMap();
  await workflow.confirmReview();
  await writeMap(app, { source: 'previous' });
  app.simulator.setOptions({ shouldCorruptWrites: true });
  await saveVersion(app, 8);

  expect((await writeMap(app, { source: 'editor' })).entry.valueReadBack).toBe(getHash(7));

  expect(await app.services.mapHistory.listCorruptedHashes()).toEqual([]);
});

test('the first write keeps an Original that could not be stored when it was read', async () => {
  const app = await startTwoControllerApp();
  const { id: mapId } = await app.services.mapLibrary.addMap(EDITED_TABLE, 'Street');
  app.storage.failStatements((sql) => sql.startsWith('insert'));
  await app.connectDevice(CONTROLLER_DEVICE_ID);
  const workflow = await openReview(app, { source: 'library', mapId });
  app.storage.failStatements(null);

  await workflow.confirmReview();

  const [original] = await app.services.mapLibrary.list();
  expect(original).toMatchObject({ ...DEFAULT_OPTIONS.trimTable, isOriginal: true });
});

test('a review names the other controller that a map belongs to', async () => {
  const app = await startTwoControllerApp();
  await app.connectDevice(CONTROLLER_DEVICE_ID);
  const { id: mapId, tableHash } = await app.services.mapLibrary.addMap(EDITED_TABLE, 'Street');
  await writeMap(app, { source: 'library', mapId });
  await app.connectDevice(SECOND_DEVICE_ID);
  const getOwnerName = async (request) =>
    (await openReview(app, request)).getReview().otherControllerName;

  expect(await getOwnerName({ source: 'library', mapId })).toBe(`MJ-2041 (${SERIAL})`);
  await app.services.mapLibrary.delete(mapId);
  expect(await getOwnerName({ source: 'table', tableHash })).toBe(`MJ-2041 (${SERIAL})`);
  // Both controllers have held the factory table.
  expect(await getOwnerName({ source: 'table', tableHash: getHash(-1) })).toBeNull();
  expect(await app.services.loadLibraryOverview(SECOND_SERIAL)).toMatchObject({
    installedMap: { fuelMap: { serial: SECOND_SERIAL, isOriginal: true }, previousTable: null },
  });
});
