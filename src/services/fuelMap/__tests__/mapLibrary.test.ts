import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { EDITED_TABLE, replaceFirstTrim } from '../../../../test/support/mapWrites';
import { startApp, startConnectedApp } from '../../../../test/support/testApp';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';

const FACTORY_TABLE = DEFAULT_OPTIONS.trimTable;

const readMap = (app) => app.time.waitFor(app.services.mapLibrary.readFromController());
const listMaps = (app) => app.services.repositories.fuelMaps.list();

function saveCells({ services: { mapEditor } }, fuelMap, cells) {
  mapEditor.open(fuelMap, 'draft');
  mapEditor.applyCells(cells);
  return mapEditor.save();
}

test('each read adds a map, with the engine running too', async () => {
  const app = await startConnectedApp();
  await readMap(app);
  await readMap(app);

  const expectedFields = { ...FACTORY_TABLE, source: 'ecu', ecuHash: hashTrimTable(FACTORY_TABLE) };
  expect(await listMaps(app)).toMatchObject([
    { ...expectedFields, name: 'ECU map (2)' },
    { ...expectedFields, name: 'ECU map' },
    { ...expectedFields, name: 'Original' },
  ]);
});

test.each([
  ['No controller connected', () => startApp()],
  ['Firmware too old; update', () => startConnectedApp({ firmwareVersion: '0.4' })],
  [
    'The controller’s map is invalid',
    () => startConnectedApp({ trimTable: replaceFirstTrim(FACTORY_TABLE, 51) }),
  ],
])('a read reports "%s" and adds nothing', async (title, createApp) => {
  const app = await createApp();
  await expect(readMap(app)).rejects.toMatchObject({ userMessage: { title } });
  expect(await listMaps(app)).toEqual([]);
});

test('the first save of the Original creates a map, to which later saves add versions', async () => {
  const app = await startConnectedApp();
  const [original] = await listMaps(app);
  const firstTable = replaceFirstTrim(FACTORY_TABLE, 3);

  const copy = await saveCells(app, original, firstTable.cells);
  await saveCells(app, copy, EDITED_TABLE.cells);

  expect(await listMaps(app)).toMatchObject([
    { ...EDITED_TABLE, id: copy.id, name: 'My map', source: 'edited', ecuHash: null },
    original,
  ]);
  expect(await app.services.repositories.mapVersions.list(copy.id, 0, 10)).toMatchObject([
    { versionNumber: 2, tableHash: hashTrimTable(EDITED_TABLE), note: '1 cell' },
    { versionNumber: 1, tableHash: hashTrimTable(firstTable), note: '1 cell' },
  ]);
});

test('a save keeps a later name, and re-creates a deleted map', async () => {
  const app = await startApp();
  const { mapLibrary, repositories } = app.services;
  const fuelMap = await mapLibrary.addMap(FACTORY_TABLE, 'Track');

  await mapLibrary.rename(fuelMap.id, 'Road');
  await saveCells(app, fuelMap, EDITED_TABLE.cells);
  expect(await listMaps(app)).toMatchObject([{ ...EDITED_TABLE, name: 'Road' }]);

  await repositories.fuelMaps.delete(fuelMap.id);
  await saveCells(app, fuelMap, EDITED_TABLE.cells);
  expect(await listMaps(app)).toMatchObject([EDITED_TABLE]);
});

test('a name in use is refused whatever its case, and a migrated duplicate keeps its own', async () => {
  const app = await startApp();
  const { mapLibrary } = app.services;
  await mapLibrary.addMap(FACTORY_TABLE, 'Straße Č');
  const { id, name } = await mapLibrary.addMap(FACTORY_TABLE, 'straße č');
  expect(name).toBe('straße č (2)');

  await expect(mapLibrary.rename(id, 'straße č')).rejects.toThrow('equals that of another map');
  await mapLibrary.rename(id, 'Straße Č (2)');
  expect((await mapLibrary.find(id)).name).toBe('Straße Č (2)');

  app.storage.query(`update fuel_maps set name = 'Street'`);
  await expect(mapLibrary.rename(id, 'Street')).resolves.toBeUndefined();
});

test.each([51, 0.5, NaN])('a trim of %d is never saved', async (trim) => {
  const app = await startApp();
  const pendingSave = app.services.mapLibrary.addMap(
    replaceFirstTrim(FACTORY_TABLE, trim),
    'Track',
  );

  await expect(pendingSave).rejects.toThrow('invalid at cells.0.0');
  expect(await listMaps(app)).toEqual([]);
});

test('a duplicate is editable and has no history', async () => {
  const app = await startConnectedApp();
  const duplicate = await app.services.mapLibrary.duplicateMap(await readMap(app));
  expect(duplicate).toMatchObject({
    ...FACTORY_TABLE,
    name: 'ECU map copy',
    source: 'edited',
    ecuHash: null,
  });
  expect(await listMaps(app)).toHaveLength(3);
});
