import isEqual from 'lodash/isEqual';
import type { Transaction } from '../../db/createRepositories';
import {
  createHistory,
  transformHistoryStates,
  pushEdit,
  redoEdit,
  undoEdit,
} from '../../domain/fuelMap/editing/editHistory';
import type { FuelMap } from '../../domain/fuelMap/fuelMap';
import { findTrimTableViolation } from '../../domain/fuelMap/trimTableRules';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { ServiceContext } from '../serviceContext';
import { createDraftStorage, type StoredDraft } from './draftStorage';
import {
  createMapDraftStore,
  findActiveDraft,
  getSourceName,
  hasUnsavedEdits,
  type DraftStep,
  type MapDraft,
  type MapDraftState,
} from './mapDraftStore';
import type { MapVersioning } from './mapVersioning';

/** The map that is open in the editor. It depends on no link state, so no link event can change it. */
export interface MapEditor {
  store: ReadonlyStore<MapDraftState>;
  /** Most recently edited first. A damaged or outdated draft counts as absent. */
  listStoredDrafts: () => Promise<StoredDraft[]>;
  findStoredDraft: (fuelMap: FuelMap) => Promise<StoredDraft | null>;
  /** Starts the draft that the functions below act on. `storedDraft` becomes its first undo step. */
  open: (fuelMap: FuelMap, draftId: string, storedDraft?: DraftStep | null) => void;
  /** Unsaved edits stay stored, since a screen also unmounts without the rider's consent. */
  close: (draftId: string) => void;
  /**
   * Records one undo step, unless `cells` equals the current cells. Throws if they are invalid.
   * `sourceName` goes into the next version's note, unless the step is undone.
   */
  applyCells: (cells: number[][], sourceName?: string | null) => void;
  undo: () => void;
  redo: () => void;
  /** Deletes the stored copy of the unsaved edits, before the draft is closed. */
  discardStoredDraft: () => Promise<unknown>;
  /** The open map with its unsaved edits applied. */
  getEditedMap: () => FuelMap;
  /** Saves any unsaved edits. Returns the saved map that holds them. */
  save: () => Promise<FuelMap>;
  /** As `save`, but commits with `transaction`. */
  saveWithin: (transaction: Transaction) => Promise<FuelMap>;
  /** Saves the cells as a new map, which the draft then edits. Rejects if `name` is in use. */
  saveAs: (name: string) => Promise<FuelMap>;
}

export function createMapEditor(context: ServiceContext, versioning: MapVersioning): MapEditor {
  const { runTransaction, repositories } = context;
  const store = createMapDraftStore();
  const storage = createDraftStorage(context);

  const findDraft = (draftId: string) => store.getState().drafts.find(({ id }) => id === draftId);
  const getOtherDrafts = (draftId: string) =>
    store.getState().drafts.filter(({ id }) => id !== draftId);

  function getActiveDraft() {
    const draft = findActiveDraft(store.getState());
    if (!draft) throw new Error('drafts is empty: no map is open in the editor');
    return draft;
  }

  function replaceDraft(newDraft: MapDraft) {
    store.setState(({ drafts }) => ({
      drafts: drafts.map((draft) => (draft.id === newDraft.id ? newDraft : draft)),
    }));
  }

  function updateHistory(transformHistory: (history: MapDraft['history']) => MapDraft['history']) {
    const draft = getActiveDraft();
    const newDraft = { ...draft, history: transformHistory(draft.history) };
    replaceDraft(newDraft);
    void storage.storeDraft(newDraft);
  }

  function getEditedMap() {
    const { savedMap, history } = getActiveDraft();
    return { ...savedMap, cells: history.present.cells };
  }

  /** Continues a draft on `newMap`, which holds the cells of `savedDraft`. */
  function rebaseDraft(savedDraft: MapDraft, newMap: FuelMap) {
    const draft = findDraft(savedDraft.id);
    if (!draft) return;
    const savedSteps = new Set([...savedDraft.history.past, savedDraft.history.present]);
    const history = transformHistoryStates(draft.history, (step) =>
      savedSteps.has(step) ? { ...step, sourceName: null } : step,
    );
    const newDraft = { ...draft, savedMap: newMap, history };
    replaceDraft(newDraft);
    if (draft.history === savedDraft.history) return;
    // An edit during the save queued a draft of the old map.
    repositories.mapDrafts.delete(draft.savedMap.id).catch(context.backgroundErrors.emit);
    void storage.storeDraft(newDraft);
  }

  async function saveDraft(transaction: Transaction, requestedDraft: MapDraft, newName?: string) {
    // A save that was queued earlier may have replaced `savedMap`.
    const draft = {
      ...requestedDraft,
      savedMap: (findDraft(requestedDraft.id) ?? requestedDraft).savedMap,
    };
    const { savedMap } = draft;
    if (newName === undefined && !hasUnsavedEdits(draft)) return savedMap;
    const { cells } = draft.history.present;
    const newMap = await (newName === undefined
      ? versioning.saveEdits(transaction, { savedMap, cells, sourceName: getSourceName(draft) })
      : insertCopy(transaction, draft, newName));
    await transaction.mapDrafts.delete(savedMap.id);
    transaction.onCommit(() => rebaseDraft(draft, newMap));
    return newMap;
  }

  async function insertCopy(transaction: Transaction, draft: MapDraft, name: string) {
    const { savedMap, history } = draft;
    const sourceName = getSourceName(draft);
    await versioning.assertNameUnused(transaction, name);
    return versioning.insertMap(transaction, {
      table: { ...savedMap, cells: history.present.cells },
      serial: savedMap.serial,
      source: 'edited',
      baseName: name,
      note: `Based on ${savedMap.name}${sourceName === null ? '' : `, tuned from ${sourceName}`}`,
    });
  }

  async function saveActiveDraft(newName?: string) {
    const draft = getActiveDraft();
    return runTransaction((transaction) => saveDraft(transaction, draft, newName));
  }

  return {
    store,
    listStoredDrafts: storage.listStoredDrafts,
    findStoredDraft: storage.findStoredDraft,
    open(fuelMap, draftId, storedDraft) {
      const savedHistory = createHistory<DraftStep>({ cells: fuelMap.cells, sourceName: null });
      const history = storedDraft ? pushEdit(savedHistory, storedDraft) : savedHistory;
      store.setState({
        drafts: [...getOtherDrafts(draftId), { id: draftId, savedMap: fuelMap, history }],
      });
    },
    close: (draftId) => store.setState({ drafts: getOtherDrafts(draftId) }),
    applyCells(cells, sourceName = null) {
      const editedMap = getEditedMap();
      const violation = findTrimTableViolation({ ...editedMap, cells });
      if (violation) throw new RangeError(`${violation.path.join('.')} violates the map rules`);
      if (isEqual(cells, editedMap.cells)) return;
      updateHistory((history) => pushEdit(history, { cells, sourceName }));
    },
    undo: () => updateHistory(undoEdit),
    redo: () => updateHistory(redoEdit),
    discardStoredDraft: () => repositories.mapDrafts.delete(getActiveDraft().savedMap.id),
    getEditedMap,
    save: () => saveActiveDraft(),
    saveWithin: (transaction) => saveDraft(transaction, getActiveDraft()),
    saveAs: saveActiveDraft,
  };
}
