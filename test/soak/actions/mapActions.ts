import mapValues from 'lodash/mapValues';
import { isChangingController } from '../../../src/domain/guards/guards';
import { hashTrimTable } from '../../../src/domain/fuelMap/trimTable';
import { previewFile } from '../../support/mapImport';
import type { Oracles } from '../oracles/createOracles';
import type { SoakContext } from '../soakContext';
import { deleteRandomEntry, type WeightedActions } from './actionRunner';

/** Confirms the current review of `workflow`, and reports it and its outcome to the oracles. */
export async function confirmReview({ app }: SoakContext, oracles: Oracles, workflow, isRestore) {
  const { review } = workflow.store.getState();
  const { operationLock, liveData } = app.services;
  // A held lock must refuse the confirmation, unless it is released during the engine check.
  if (operationLock.store.getState() && !liveData.isStopPending()) return workflow.confirm(review);

  oracles.writeOracle.expectWrite('trimTable', review.controller.deviceId, review.table);
  const reportOutcome = oracles.historyOracle.reportConfirmation(review, isRestore);
  await workflow.confirm(review);
  const { outcome } = workflow.store.getState();
  oracles.writeOracle.checkMapOutcome(review, outcome);
  reportOutcome(outcome);
  return outcome;
}

export function createMapActions(context: SoakContext, oracles: Oracles): WeightedActions {
  const { app, pickElement, getBoolean, createTable, sleepBetween, checkInvariant } = context;
  const { listRestorableHashes } = oracles.historyOracle;
  const { expectedHashes, expectMap } = oracles.mapOracle;

  const pickMapId = () => pickElement([...expectedHashes.keys()]) ?? 'absent';
  const loadRandomMap = () => app.services.repositories.fuelMaps.find(pickMapId());
  /** The oracles assume that the rider neither edits nor deletes a map while a write is pending. */
  const isWritePending = () => isChangingController(app.services.operationLock.store.getState());

  /** Checks the first review for each controller. A write may end while it loads. */
  function observeRestore({ store }) {
    const initialHashes = mapValues(app.simulators, (_, id) => listRestorableHashes(id));
    const checkedDeviceIds = new Set();
    store.subscribe(({ status, review }) => {
      const deviceId = review?.controller.deviceId;
      if (status !== 'reviewing' || checkedDeviceIds.has(deviceId)) return;
      checkedDeviceIds.add(deviceId);
      const hashes = [...initialHashes[deviceId], ...listRestorableHashes(deviceId)];
      checkInvariant(
        hashes.includes(review.tableHash),
        'Restore offers another table than the previous',
      );
      context.logEvent('restoreChecked');
    });
  }

  async function writeMap(request, signal: AbortSignal) {
    const workflow = app.services.createWriteWorkflow(request);
    const isRestore = request.source === 'previous';
    if (isRestore) observeRestore(workflow);
    const stopWorkflow = workflow.start();
    try {
      await sleepBetween(500, 2000, signal);
      if (workflow.store.getState().status !== 'reviewing' || signal.aborted) return;
      await confirmReview(context, oracles, workflow, isRestore);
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
    const { mapFiles, mapLibrary } = app.services;
    const table = createTable();
    await mapFiles.exportMap({ ...(await loadRandomMap()), ...table, name: 'Exported' });
    const { text } = app.phone.state.sharedFiles.findLast(
      ({ fileName }) => fileName === 'Exported.csv',
    );
    const preview = await previewFile(app, 'map.csv', text);
    expectMap({ ...(await mapLibrary.addMap(preview.table, preview.defaultName)), ...table });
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
