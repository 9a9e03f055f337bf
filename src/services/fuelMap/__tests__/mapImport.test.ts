import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { pickImportSource, previewFile } from '../../../../test/support/mapImport';
import { startApp, startConnectedApp } from '../../../../test/support/testApp';
import { mapCells } from '../../../domain/fuelMap/trimTable';
import { createConversionSource } from '../mapImporter';

const FACTORY_TABLE = DEFAULT_OPTIONS.trimTable;
const CONVERTED_TABLE = { ...FACTORY_TABLE, cells: mapCells(FACTORY_TABLE.cells, () => 5) };
const SMALL_TABLE = { rpmBreakpoints: [1000], tpsBreakpoints: [0], cells: [[5]] };
const SMALL_CSV = ',1000\n0,5';

test('a table is converted to the linked controller’s grid, also without a current read', async () => {
  const app = await startConnectedApp();
  const expectedPreview = { table: CONVERTED_TABLE, note: 'Converted from Dyno.csv, 1 × 1' };
  expect(await previewFile(app, 'Dyno.csv', SMALL_CSV)).toMatchObject(expectedPreview);

  app.storage.query('update controller_maps set last_read_hash = null');
  await app.restart();

  expect(app.services.controllerMap.store.getState().lastRead).toBeNull();
  expect(await previewFile(app, 'Dyno.csv', SMALL_CSV)).toMatchObject(expectedPreview);
  expect(await app.services.mapLibrary.list()).toHaveLength(1);
});

test('without a controller, only a table that fits the map rules can be saved', async () => {
  const app = await startApp();
  expect(await previewFile(app, 'Dyno.csv', SMALL_CSV)).toMatchObject({
    table: SMALL_TABLE,
    conversion: null,
    violation: null,
  });
  const { violation } = await previewFile(app, 'Dyno.csv', ',1000\n0,5.5');
  expect(violation.message).toContain('whole number');
});

test('an export keeps its name and grid on another phone, until a copy is converted', async () => {
  const [firstApp, secondApp] = [await startApp(), await startConnectedApp()];
  const name = 'Akrapovič 2" / “race”; v2';
  await firstApp.services.mapFiles.exportMap({ ...SMALL_TABLE, name });
  const [{ fileName, text }] = firstApp.phone.state.sharedFiles;

  expect(fileName).toBe('Akrapovič-2-race-v2.csv');
  expect(await previewFile(secondApp, fileName, text)).toMatchObject({
    table: SMALL_TABLE,
    defaultName: name,
  });
  expect(
    await secondApp.services.mapImporter.loadPreview(createConversionSource(name, SMALL_TABLE), 0),
  ).toMatchObject({ table: CONVERTED_TABLE, defaultName: `${name} 16 × 10` });
});

test.each([
  ['Dyno run.CSV', SMALL_CSV, 'Dyno run'],
  ['Stage 1.5', SMALL_CSV, 'Stage 1.5'],
  ['.csv', SMALL_CSV, 'Imported map'],
  ['street.tsv', SMALL_CSV, 'street (2)'],
  [`${'x'.repeat(80)}.csv`, `Wet${SMALL_CSV}\nDry${SMALL_CSV}`, `${'x'.repeat(36)} Wet`],
])('a table from %s is named after the file', async (fileName, text, expectedName) => {
  const app = await startApp();
  await app.services.mapLibrary.addMap(SMALL_TABLE, 'Street');
  expect((await previewFile(app, fileName, text)).defaultName).toBe(expectedName);
});

test('a file over 1 MiB is refused after its first bytes', async () => {
  const app = await startApp();
  const readBytes = jest.fn().mockResolvedValue(Buffer.from(SMALL_CSV));
  app.phone.state.fileToPick = { name: 'large.csv', byteCount: 1024 * 1024 + 1, readBytes };

  await expect(app.services.mapFiles.pickImportSource()).rejects.toThrow('exceeds');
  expect(readBytes.mock.calls).toEqual([[0, 512]]);
});

test('a cancelled pick has no source, and a refused one names the cause', async () => {
  const app = await startApp();
  expect(await app.services.mapFiles.pickImportSource()).toBeNull();
  await expect(pickImportSource(app, 'map.csv', '<?xml version="1.0"?>')).rejects.toMatchObject({
    userMessage: { detail: expect.stringContaining('XML') },
  });
});
