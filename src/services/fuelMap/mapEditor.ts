import isEqual from 'lodash/isEqual';
import type { Transaction } from '../../db/createRepositories';
import {
  createHistory,
  pushEdit,
  redoEdit,
  undoEdit,
} from '../../domain/fuelMap/editing/editHistory';
import type { FuelMap } from '../../domain/fuelMap/fuelMap';
import { findTrimTableViolation } from '../../domain/fuelMap/trimTableRules';
import {
  createMapDraftStore,
  findActiveDraft,
  type MapDraft,
  type MapDraftState,
} from './mapDraftStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { ServiceContext } from '../serviceContext';
import type { MapVersioning } from './mapVersioning';

/** The map that is open in the editor. It depends on no link state, so no link event can change it. */
export interface MapEditor {
  store: ReadonlyStore<MapDraftState>;
  /** Starts the draft that the functions below act on. */
  open: (fuelMap: FuelMap, draftId: string) => void;
  /** Discards a draft with its unsaved edits. */
  close: (draftId: string) => void;
  /** Records one undo step, unless `cells` equals the current cells. Throws if they are invalid. */
  applyCells: (cells: number[][]) => void;
  undo: () => void;
  redo: () => void;
  /** The open map with its unsaved edits applied. */
  getEditedMap: () => FuelMap;
  /** Saves any unsaved edits. Returns the saved map that holds them. */
  save: () => Promise<FuelMap>;
  /** As `save`, but commits with `transaction`. */
  saveWithin: (transaction: Transaction) => Promise<FuelMap>;
}

export function createMapEditor(
  { runTransaction }: ServiceContext,
  versioning: MapVersioning,
): MapEditor {
  const store = createMapDraftStore();

  const getOtherDrafts = (draftId: string) =>
    store.getState().drafts.filter(({ id }) => id !== draftId);

  function getActiveDraft() {
    const draft = findActiveDraft(store.getState());
    if (!draft) throw new Error('drafts is empty: no map is open in the editor');
    return draft;
  }

  function updateDraft(draftId: string, changes: Partial<MapDraft>) {
    store.setState(({ drafts }) => ({
      drafts: drafts.map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft)),
    }));
  }

  function updateHistory(transformHistory: (history: MapDraft['history']) => MapDraft['history']) {
    const { id, history } = getActiveDraft();
    updateDraft(id, { history: transformHistory(history) });
  }

  function getEditedMap() {
    const { savedMap, history } = getActiveDraft();
    return { ...savedMap, cells: history.present };
  }

  async function saveDraft(transaction: Transaction, draft: MapDraft) {
    const cells = draft.history.present;
    // A save that was queued earlier may have replaced `draft.savedMap`.
    const { savedMap } = store.getState().drafts.find(({ id }) => id === draft.id) ?? draft;
    if (isEqual(cells, savedMap.cells)) return savedMap;
    const newMap = await versioning.saveEdits(transaction, { savedMap, cells });
    transaction.onCommit(() => updateDraft(draft.id, { savedMap: newMap }));
    return newMap;
  }

  return {
    store,
    open(fuelMap, draftId) {
      const draft = { id: draftId, savedMap: fuelMap, history: createHistory(fuelMap.cells) };
      store.setState({ drafts: [...getOtherDrafts(draftId), draft] });
    },
    close: (draftId) => store.setState({ drafts: getOtherDrafts(draftId) }),
    applyCells(cells) {
      const editedMap = getEditedMap();
      const violation = findTrimTableViolation({ ...editedMap, cells });
      if (violation) throw new RangeError(`${violation.path.join('.')} violates the map rules`);
      if (!isEqual(cells, editedMap.cells)) updateHistory((history) => pushEdit(history, cells));
    },
    undo: () => updateHistory(undoEdit),
    redo: () => updateHistory(redoEdit),
    getEditedMap,
    async save() {
      const draft = getActiveDraft();
      return runTransaction((transaction) => saveDraft(transaction, draft));
    },
    saveWithin: (transaction) => saveDraft(transaction, getActiveDraft()),
  };
}
