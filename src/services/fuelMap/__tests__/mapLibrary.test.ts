import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { createPickedFile } from '../../../../test/support/fakePhone';
import { EDITED_TABLE, replaceFirstTrim } from '../../../../test/support/mapWrites';
import { startApp, startConnectedApp } from '../../../../test/support/testApp';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';

const FACTORY_TABLE = DEFAULT_OPTIONS.trimTable;

const readMap = (app) => app.time.waitFor(app.services.mapLibrary.readFromController());
const listMaps = (app) => app.services.repositories.fuelMaps.list();

function importFile(app, fileName, text) {
  app.phone.state.fileToPick = createPickedFile(fileName, Buffer.from(text));
  return app.services.mapFiles.importMap();
}

test('each read adds a map, with the engine running too', async () => {
  const app = await startConnectedApp();
  await readMap(app);
  await readMap(app);

  const expectedFields = { ...FACTORY_TABLE, source: 'ecu', ecuHash: hashTrimTable(FACTORY_TABLE) };
  expect(await listMaps(app)).toMatchObject([
    { ...expectedFields, name: 'ECU map 7 Jan, 14:32 (2)' },
    { ...expectedFields, name: 'ECU map 7 Jan, 14:32' },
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

test('the first save of an ecu map creates a copy, which later saves update', async () => {
  const app = await startConnectedApp();
  const { saveCells } = app.services.mapLibrary;
  const ecuMap = await readMap(app);

  const copy = await saveCells(ecuMap, replaceFirstTrim(FACTORY_TABLE, 3).cells);
  await saveCells(copy, EDITED_TABLE.cells);

  expect(await listMaps(app)).toMatchObject([
    {
      ...EDITED_TABLE,
      id: copy.id,
      name: 'ECU map 7 Jan, 14:32 edited',
      source: 'edited',
      ecuHash: null,
    },
    ecuMap,
  ]);
});

test('a save keeps a later name, and re-creates a deleted map', async () => {
  const app = await startApp();
  const { mapLibrary, repositories } = app.services;
  const fuelMap = await mapLibrary.addMap(FACTORY_TABLE, 'Track');

  await repositories.fuelMaps.update(fuelMap.id, { name: 'Road' });
  await mapLibrary.saveCells(fuelMap, EDITED_TABLE.cells);
  expect(await listMaps(app)).toMatchObject([{ ...EDITED_TABLE, name: 'Road' }]);

  await repositories.fuelMaps.delete(fuelMap.id);
  await mapLibrary.saveCells(fuelMap, EDITED_TABLE.cells);
  expect(await listMaps(app)).toMatchObject([EDITED_TABLE]);
});

test.each([51, 0.5, NaN])('a trim of %d is never saved', async (trim) => {
  const app = await startApp();
  const fuelMap = await app.services.mapLibrary.addMap(FACTORY_TABLE, 'Track');

  const pendingSave = app.services.mapLibrary.saveCells(
    fuelMap,
    replaceFirstTrim(fuelMap, trim).cells,
  );

  await expect(pendingSave).rejects.toThrow('invalid at cells.0.0');
  expect(await listMaps(app)).toEqual([fuelMap]);
});

test('a duplicate is editable and has no history', async () => {
  const app = await startConnectedApp();
  const duplicate = await app.services.mapLibrary.duplicateMap(await readMap(app));
  expect(duplicate).toMatchObject({
    ...FACTORY_TABLE,
    name: 'ECU map 7 Jan, 14:32 copy',
    source: 'edited',
    ecuHash: null,
  });
  expect(await listMaps(app)).toHaveLength(2);
});

test('only a map with equal cells and breakpoints serves as a backup', async () => {
  const { addMap, ensureBackup } = (await startApp()).services.mapLibrary;
  const table = { rpmBreakpoints: [1000], tpsBreakpoints: [2.5], cells: [[4]] };
  const fuelMap = await addMap(table, 'Track');

  expect(await ensureBackup(table, 'Backup')).toEqual(fuelMap);
  for (const changes of [{ rpmBreakpoints: [1001] }, { tpsBreakpoints: [2] }, { cells: [[5]] }]) {
    expect(await ensureBackup({ ...table, ...changes }, 'Backup')).toMatchObject({
      ...changes,
      source: 'ecu',
    });
  }
});

test('an exported map imports on another phone with its name', async () => {
  const [firstApp, secondApp] = [await startApp(), await startApp()];
  const name = 'Akrapovič 2" / “race”; v2';
  await firstApp.services.mapFiles.exportMap(
    await firstApp.services.mapLibrary.addMap(EDITED_TABLE, name),
  );
  const [{ fileName, text }] = firstApp.phone.state.sharedFiles;

  await importFile(secondApp, fileName, text);

  expect(fileName).toBe('Akrapovič-2-race-v2.csv');
  expect(await listMaps(secondApp)).toMatchObject([{ ...EDITED_TABLE, name, source: 'edited' }]);
});

test.each([
  ['Dyno run.CSV', 'Dyno run'],
  ['.csv', 'Imported map'],
  [`${'x'.repeat(80)}.csv`, 'x'.repeat(40)],
])('an import of %s without a title is named %s', async (fileName, expectedName) => {
  expect((await importFile(await startApp(), fileName, ',1000\n0,5')).name).toBe(expectedName);
});

test('a file over 256 KiB is refused unread, and one of 256 KiB is accepted', async () => {
  const app = await startApp();
  const readBytes = jest.fn();
  app.phone.state.fileToPick = { name: 'large.csv', byteCount: 256 * 1024 + 1, readBytes };

  await expect(app.services.mapFiles.importMap()).rejects.toThrow('exceeds 256 KiB');
  await importFile(app, 'padded.csv', ',1000\n0,5'.padEnd(256 * 1024, '\n,'));

  expect(readBytes).not.toHaveBeenCalled();
  expect(await listMaps(app)).toMatchObject([{ cells: [[5]] }]);
});

test('a cancelled or refused import adds nothing', async () => {
  const app = await startApp();
  expect(await app.services.mapFiles.importMap()).toBeNull();
  await expect(importFile(app, 'map.csv', ',1000\n0,60')).rejects.toMatchObject({
    userMessage: { detail: 'Cell B2 is “60”. A trim is a whole number from -50 to 50.' },
  });
  expect(await listMaps(app)).toEqual([]);
});
