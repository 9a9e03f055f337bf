import { isChangingController } from '../../../src/domain/guards/guards';
import { hashTrimTable } from '../../../src/domain/fuelMap/trimTable';
import { createPickedFile } from '../../support/fakePhone';
import type { Oracles } from '../oracles/createOracles';
import type { SoakContext } from '../soakContext';
import { deleteRandomEntry, type WeightedActions } from './actionRunner';

export function createMapActions(context: SoakContext, oracles: Oracles): WeightedActions {
  const { app, pickElement, getBoolean, createTable, sleepBetween, checkInvariant } = context;
  const { writeOracle } = oracles;
  const { expectedHashes, expectMap } = oracles.mapOracle;

  const pickMapId = () => pickElement([...expectedHashes.keys()]) ?? 'absent';
  const loadRandomMap = () => app.services.repositories.fuelMaps.find(pickMapId());
  /** The oracles assume that the rider neither edits nor deletes the backup of a pending write. */
  const isWritePending = () => isChangingController(app.services.operationLock.store.getState());

  async function writeMap(request, signal: AbortSignal) {
    const workflow = app.services.createWriteWorkflow(request);
    const stopWorkflow = workflow.start();
    try {
      await sleepBetween(500, 2000, signal);
      const state = workflow.store.getState();
      if (state.status !== 'reviewing' || signal.aborted) return;
      const { review } = state;
      if (!app.services.operationLock.store.getState()) {
        const isRestore = request.source === 'previous';
        writeOracle.expectWrite('trimTable', review.controller.deviceId, review.table, isRestore);
      }
      await workflow.confirm(review);
      writeOracle.checkMapOutcome(workflow.store.getState()['outcome']);
    } finally {
      stopWorkflow();
    }
  }

  async function analyzeRandomSession() {
    const sessionId = pickElement([...oracles.sessionOracle.expectedSamples.keys()]);
    if (sessionId) await app.services.sessionTuner.analyzeSessions([sessionId]);
  }

  async function editMap(signal: AbortSignal) {
    const { mapEditor } = app.services;
    const fuelMap = await loadRandomMap();
    if (!expectedHashes.has(fuelMap?.id)) return;
    const table = createTable();
    mapEditor.open(fuelMap, fuelMap.id);
    mapEditor.applyCells(table.cells);
    mapEditor.applyCells(createTable().cells);
    mapEditor.undo();
    if (!fuelMap.isOriginal) expectedHashes.get(fuelMap.id).push(hashTrimTable(table));
    try {
      if (getBoolean(0.2)) await analyzeRandomSession();
      if (isWritePending()) return;
      await (getBoolean() ? mapEditor.save() : writeMap({ source: 'editor' }, signal));
    } finally {
      checkInvariant(mapEditor.getEditedMap().cells === table.cells, 'the draft lost its edits');
      expectMap(mapEditor.store.getState().drafts[0].savedMap);
      mapEditor.close(fuelMap.id);
    }
  }

  async function exportAndImportMap() {
    const { mapFiles } = app.services;
    const table = createTable();
    await mapFiles.exportMap({ ...(await loadRandomMap()), ...table, name: 'Exported' });
    const { text } = app.phone.state.sharedFiles.findLast(
      ({ fileName }) => fileName === 'Exported.csv',
    );
    app.phone.state.fileToPick = createPickedFile('map.csv', new TextEncoder().encode(text));
    expectMap({ ...(await mapFiles.importMap()), ...table });
  }

  async function duplicateMap() {
    const fuelMap = await loadRandomMap();
    if (!fuelMap) return;
    const { id } = await app.services.mapLibrary.duplicateMap(fuelMap);
    expectMap({ ...fuelMap, id });
  }

  async function deleteMap() {
    const { mapEditor, repositories } = app.services;
    if (mapEditor.store.getState().drafts.length > 0 || isWritePending()) return;
    await deleteRandomEntry(context, expectedHashes, repositories.fuelMaps.delete);
  }

  return {
    readMap: [2, () => app.services.mapLibrary.readFromController().then(expectMap)],
    editMap: [6, editMap],
    writeSavedMap: [6, (signal) => writeMap({ source: 'library', mapId: pickMapId() }, signal)],
    restoreMap: [3, (signal) => writeMap({ source: 'previous' }, signal)],
    exportAndImportMap: [1, exportAndImportMap],
    duplicateMap: [1, duplicateMap],
    deleteMap: [6, deleteMap],
  };
}
