import { replaceFirstTrim, writeMap } from '../../../../test/support/mapWrites';
import { recordSession } from '../../../../test/support/recording';
import { startConnectedApp } from '../../../../test/support/testApp';
import { listChangedCells, mapCells, setCell } from '../../../domain/fuelMap/trimTable';

/** No ride reaches the highest RPM at a closed throttle. */
const editUnmeasuredCell = ({ cells }) => setCell(cells, { rowIndex: 0, columnIndex: 15 }, 33);

/** Writes the map "Street" and records "Hill road" on it. */
async function startWithSession() {
  const app = await startConnectedApp({ engineMode: 'off' });
  const { mapEditor, mapHistory, mapLibrary, sessionTuner, suggestionReview } = app.services;
  const [original] = await mapLibrary.list();
  const street = await mapLibrary.addMap(replaceFirstTrim(original, 7), 'Street');
  await writeMap(app, { source: 'library', mapId: street.id });
  const { session } = await recordSession(app, () => app.time.waitFor(app.simulator.skipAhead(3)));
  await app.services.repositories.sessions.update(session.id, { name: 'Hill road' });
  await app.time.advance(2000);

  /** Returns the map that the write saved, and checks that only suggested cells reached the bike. */
  async function applyAndWrite() {
    expect(await suggestionReview.prepareMap(session.id, async () => true)).toBe(true);
    const { fuelMap, suggestion } = await suggestionReview.load(session.id);
    mapEditor.open(fuelMap, 'review');
    sessionTuner.openSuggestion(suggestion);
    sessionTuner.applySuggestion(mapCells(fuelMap.cells, () => false));
    await writeMap(app, { source: 'editor' });

    const savedMap = mapEditor.getEditedMap();
    const { cells } = app.simulator.getState().trimTable;
    expect(listChangedCells(street.cells, cells)).toHaveLength(suggestion.changeCount);
    expect(await mapHistory.listVersions(savedMap.id, 0, 1)).toMatchObject([
      { note: `${suggestion.changeCount} cells, from Hill road` },
    ]);
    return savedMap;
  }

  async function loadPrecedingCells() {
    const [{ reference }] = await mapHistory.listVersions(street.id, 1, 1);
    return (await mapHistory.loadTable(reference)).table.cells;
  }
  return { ...app.services, app, street, session, applyAndWrite, loadPrecedingCells };
}

test('starts from the version on the bike, and keeps a later one in the history', async () => {
  const { mapEditor, street, applyAndWrite, loadPrecedingCells } = await startWithSession();
  mapEditor.open(street, 'draft');
  mapEditor.applyCells(editUnmeasuredCell(street));
  await mapEditor.save();
  mapEditor.close('draft');

  expect(await applyAndWrite()).toMatchObject({ id: street.id, versionNumber: 3 });
  expect(await loadPrecedingCells()).toEqual(editUnmeasuredCell(street));
});

test('saves a stored draft as a version once confirmed, and does not write it', async () => {
  const { mapEditor, suggestionReview, street, session, applyAndWrite, loadPrecedingCells } =
    await startWithSession();
  mapEditor.open(street, 'draft');
  mapEditor.applyCells(editUnmeasuredCell(street));
  mapEditor.close('draft');

  expect(await suggestionReview.prepareMap(session.id, async () => false)).toBe(false);
  expect(await mapEditor.listStoredDrafts()).toHaveLength(1);
  expect(await applyAndWrite()).toMatchObject({ id: street.id, versionNumber: 3 });
  expect(await loadPrecedingCells()).toEqual(editUnmeasuredCell(street));
});

test('adds a deleted map again, once', async () => {
  const { mapLibrary, suggestionReview, street, session, applyAndWrite } = await startWithSession();
  await mapLibrary.delete(street.id);
  await suggestionReview.prepareMap(session.id);

  expect(await applyAndWrite()).toMatchObject({ name: 'Street', versionNumber: 2 });
  expect(await mapLibrary.list()).toHaveLength(2);
});

test('opens the map that was written since the ride, also after Forget device', async () => {
  const { app, settings, suggestionReview, street, session } = await startWithSession();
  await writeMap(app, { source: 'previous' });
  await app.time.waitFor(settings.forgetDevice());

  expect(await suggestionReview.load(session.id)).toMatchObject({
    fuelMap: { name: 'Original' },
    suggestion: { conflict: null, analysis: { appliedTable: { cells: street.cells } } },
  });
});
