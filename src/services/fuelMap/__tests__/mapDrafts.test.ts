import { replaceFirstTrim } from '../../../../test/support/mapWrites';
import { startConnectedApp } from '../../../../test/support/testApp';

async function openStreetMap() {
  const app = await startConnectedApp();
  const [originalMap] = await app.services.repositories.fuelMaps.list();
  app.services.mapEditor.open(await app.services.mapLibrary.find(originalMap.id), 'draft');
  const streetMap = await app.services.mapEditor.saveAs('Street');
  return {
    app,
    streetMap,
    setTrim: (trim, sourceName?) =>
      app.services.mapEditor.applyCells(replaceFirstTrim(streetMap, trim).cells, sourceName),
    listDraftTrims: async () =>
      (await app.services.mapEditor.listStoredDrafts()).map(({ savedMap, cells }) => [
        savedMap.name,
        cells[0][0],
      ]),
    async saveAndGetNote() {
      const { versionId } = await app.services.mapEditor.save();
      return app.storage.query('select note from map_versions where id = ?', [versionId])[0][0];
    },
  };
}

test('edits and their source survive a restart, as one undo step', async () => {
  const { app, streetMap, setTrim, listDraftTrims, saveAndGetNote } = await openStreetMap();
  setTrim(20, 'Hill road');
  setTrim(21);

  await app.restart();
  const { mapEditor } = app.services;
  expect(await listDraftTrims()).toEqual([['Street', 21]]);
  mapEditor.open(streetMap, 'draft', await mapEditor.findStoredDraft(streetMap));
  mapEditor.undo();
  expect(mapEditor.getEditedMap()).toEqual(streetMap);
  mapEditor.redo();

  expect(await saveAndGetNote()).toBe('1 cell, from Hill road');
});

test.each(['save', 'undo', 'discardStoredDraft'])(
  '%s leaves no stored draft',
  async (methodName) => {
    const { app, setTrim } = await openStreetMap();
    setTrim(20);

    await app.services.mapEditor[methodName]();

    expect(await app.services.repositories.mapDrafts.list()).toEqual([]);
  },
);

test('edits to an older version survive a restart', async () => {
  const { app, streetMap, setTrim, listDraftTrims } = await openStreetMap();
  setTrim(20);
  await app.services.mapEditor.save();
  app.services.mapEditor.open(streetMap, 'draft');
  setTrim(21);

  await app.restart();

  expect(await listDraftTrims()).toEqual([['Street', 21]]);
});

test('closing keeps the stored draft, and deleting the map removes it', async () => {
  const { app, streetMap, setTrim, listDraftTrims } = await openStreetMap();
  setTrim(20);

  app.services.mapEditor.close('draft');
  expect(await listDraftTrims()).toEqual([['Street', 20]]);
  await app.services.mapLibrary.delete(streetMap.id);
  expect(await listDraftTrims()).toEqual([]);
});

test.each([
  "cells = '[[1,'",
  "cells = 'null'",
  "cells = '[[1]]'",
  "cells = json_set(cells, '$[0][0]', 99)",
  "base_table_hash = 'outdated'",
])('ignores a draft with %s, and the next edit replaces it', async (assignment) => {
  const { app, streetMap, setTrim, listDraftTrims } = await openStreetMap();
  setTrim(20);
  await listDraftTrims();

  app.storage.query(`update map_drafts set ${assignment}`);

  expect(await listDraftTrims()).toEqual([]);
  expect(await app.services.mapEditor.findStoredDraft(streetMap)).toBeNull();
  setTrim(21);
  expect(await listDraftTrims()).toEqual([['Street', 21]]);
});

test('full storage is reported once, and editing continues', async () => {
  const { app, setTrim, listDraftTrims } = await openStreetMap();
  const handleError = jest.fn();
  app.services.backgroundErrors.subscribe(handleError);
  app.storage.failStatements((sql) => sql.startsWith('insert into "map_drafts"'));

  setTrim(20);
  setTrim(21);
  await listDraftTrims();

  expect(handleError).toHaveBeenCalledTimes(1);
  expect((await app.services.mapEditor.save()).cells[0][0]).toBe(21);
});

test('a note names no source that was undone or is in an earlier version', async () => {
  const { app, setTrim, saveAndGetNote } = await openStreetMap();
  setTrim(20, 'Commute');
  app.services.mapEditor.undo();
  setTrim(21, 'Hill road');
  expect(await saveAndGetNote()).toBe('1 cell, from Hill road');

  setTrim(22);
  expect(await saveAndGetNote()).toBe('1 cell');
});

test('saveAs refuses a name in use, and otherwise moves the edits to a new map', async () => {
  const { app, streetMap, setTrim, listDraftTrims } = await openStreetMap();
  const { mapEditor, mapLibrary } = app.services;
  setTrim(20);
  await expect(mapEditor.saveAs('street')).rejects.toThrow();
  expect(await listDraftTrims()).toEqual([['Street', 20]]);

  const pendingSave = mapEditor.saveAs('Track');
  setTrim(21);

  expect((await pendingSave).cells[0][0]).toBe(20);
  expect(await mapLibrary.find(streetMap.id)).toEqual(streetMap);
  expect(await listDraftTrims()).toEqual([['Track', 21]]);
});
