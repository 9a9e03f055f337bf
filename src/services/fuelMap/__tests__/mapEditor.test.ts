import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import { applyTableOperation } from '../../../domain/fuelMap/editing/tableOperations';
import { setCell } from '../../../domain/fuelMap/trimTable';
import { checkProperty } from '../../../../test/support/checkProperty';
import {
  selectedTableArbitrary,
  tableOperationArbitrary,
} from '../../../../test/support/editArbitraries';
import { startConnectedApp } from '../../../../test/support/testApp';

async function openEcuMap() {
  const app = await startConnectedApp();
  const { mapEditor, mapLibrary, repositories } = app.services;
  const originalMap = (await mapLibrary.list())[0];
  mapEditor.open(originalMap, 'first');
  return {
    app,
    mapEditor,
    originalMap,
    listMaps: repositories.fuelMaps.list,
    getTrim: () => mapEditor.getEditedMap().cells[1][2],
    setTrim: (trim) =>
      mapEditor.applyCells(
        setCell(mapEditor.getEditedMap().cells, { rowIndex: 1, columnIndex: 2 }, trim),
      ),
  };
}

test('any sequence of operations, undos and redos matches a list of snapshots', async () => {
  const { mapEditor, originalMap } = await openEcuMap();
  const commandsArbitrary = fc.array(
    fc.oneof(tableOperationArbitrary, fc.constantFrom('undo', 'redo')),
    { maxLength: 30, size: 'max' },
  );
  checkProperty(
    fc.property(selectedTableArbitrary, commandsArbitrary, ({ table, selection }, commands) => {
      let snapshots = [table.cells];
      let snapshotIndex = 0;
      mapEditor.open({ ...originalMap, ...table }, 'first');

      for (const command of commands) {
        if (command === 'undo') {
          mapEditor.undo();
          snapshotIndex = Math.max(snapshotIndex - 1, 0);
        } else if (command === 'redo') {
          mapEditor.redo();
          snapshotIndex = Math.min(snapshotIndex + 1, snapshots.length - 1);
        } else {
          const cells = applyTableOperation(mapEditor.getEditedMap(), selection, command).value;
          if (cells) mapEditor.applyCells(cells);
          if (cells && !isEqual(cells, snapshots[snapshotIndex]))
            snapshots = [...snapshots.slice(0, ++snapshotIndex), cells];
        }
        expect(mapEditor.getEditedMap().cells).toEqual(snapshots[snapshotIndex]);
      }
    }),
    100,
  );
});

test('the first save of the Original creates a copy, and later saves update that copy', async () => {
  const { mapEditor, originalMap, listMaps, setTrim } = await openEcuMap();

  setTrim(20);
  const copy = await mapEditor.save();
  setTrim(21);
  await mapEditor.save();

  const { cells } = mapEditor.getEditedMap();
  expect(await listMaps()).toEqual([
    expect.objectContaining({ id: copy.id, source: 'edited', cells }),
    originalMap,
  ]);
});

test('a save with every edit undone creates no copy', async () => {
  const { mapEditor, originalMap, listMaps, setTrim } = await openEcuMap();
  setTrim(20);
  mapEditor.undo();

  expect(await mapEditor.save()).toEqual(originalMap);
  expect(await listMaps()).toEqual([originalMap]);
});

test('concurrent saves create one copy', async () => {
  const { mapEditor, listMaps, setTrim } = await openEcuMap();
  setTrim(20);

  await Promise.all([mapEditor.save(), mapEditor.save()]);

  expect(await listMaps()).toHaveLength(2);
});

test('undo reaches past a save', async () => {
  const { mapEditor, originalMap, setTrim } = await openEcuMap();
  setTrim(20);
  const copy = await mapEditor.save();

  mapEditor.undo();

  expect(await mapEditor.save()).toMatchObject({ id: copy.id, cells: originalMap.cells });
});

test('an edit during a save is kept for the next save', async () => {
  const { app, mapEditor, setTrim } = await openEcuMap();
  setTrim(20);
  app.services.database.onChange(() => setTrim(21));

  expect((await mapEditor.save()).cells[1][2]).toBe(20);
  expect((await mapEditor.save()).cells[1][2]).toBe(21);
});

test('a failed save keeps the edits', async () => {
  const { app, mapEditor, setTrim } = await openEcuMap();
  setTrim(20);

  app.storage.failStatements((sql) => sql.startsWith('insert'));
  await expect(mapEditor.save()).rejects.toThrow();
  app.storage.failStatements(null);

  expect((await mapEditor.save()).cells[1][2]).toBe(20);
});

test('a reconnection to a controller with another map leaves the draft untouched', async () => {
  const { app, mapEditor, setTrim } = await openEcuMap();
  const trimTable = { rpmBreakpoints: [1000], tpsBreakpoints: [0], cells: [[3]] };
  setTrim(20);
  const expectedState = mapEditor.store.getState();

  app.simulator.setOptions({ trimTable });
  app.simulator.dropLink();
  await app.time.advance(10_000);

  expect(app.services.controllerMap.store.getState().lastRead.table).toEqual(trimTable);
  expect(mapEditor.store.getState()).toBe(expectedState);
});

test.each([51, 0.5, NaN])('refuses the trim %d', async (trim) => {
  const { mapEditor, originalMap, setTrim } = await openEcuMap();

  expect(() => setTrim(trim)).toThrow('cells.1.2 violates the map rules');
  expect(mapEditor.getEditedMap()).toEqual(originalMap);
});

test('closing a second draft returns to the first with its edits', async () => {
  const { mapEditor, originalMap, getTrim, setTrim } = await openEcuMap();
  setTrim(20);
  mapEditor.open(originalMap, 'second');
  setTrim(30);

  mapEditor.close('second');

  expect(getTrim()).toBe(20);
});

test('closing an earlier draft keeps the active one', async () => {
  const { mapEditor, originalMap, getTrim, setTrim } = await openEcuMap();
  mapEditor.open(originalMap, 'second');
  setTrim(30);

  mapEditor.close('first');

  expect(getTrim()).toBe(30);
});
