import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { createHistory, pushEdit, redoEdit, undoEdit } from '../../domain/editHistory';
import type { FuelMap } from '../../domain/fuelMap';
import { createMapDraftStore, type MapDraft } from '../../store/mapDraftStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { MapLibrary } from './mapLibrary';

/** The map that is open in the editor. It depends on no link state, so no link event can change it. */
export interface MapEditor {
  store: ReadonlyStore<{ draft: MapDraft | null }>;
  open: (fuelMap: FuelMap) => void;
  close: () => void;
  /** Records one undo step, unless `cells` equals the current cells. */
  applyCells: (cells: number[][]) => void;
  undo: () => void;
  redo: () => void;
  /** The open map with its unsaved edits applied. */
  getEditedMap: () => FuelMap;
  /** Saves any unsaved edits. Returns the saved map that holds them. */
  save: () => Promise<FuelMap>;
}

export function createMapEditor(mapLibrary: MapLibrary): MapEditor {
  const store = createMapDraftStore();
  /** Without it, a double tap on Save would create two copies of an `ecu` map. */
  const saveMutex = new Mutex();

  function getDraft() {
    const { draft } = store.getState();
    if (!draft) throw new Error('draft is null: no map is open in the editor');
    return draft;
  }

  function updateDraft(changes: Partial<MapDraft>) {
    store.setState({ draft: { ...getDraft(), ...changes } });
  }

  return {
    store,
    open: (fuelMap) =>
      store.setState({ draft: { savedMap: fuelMap, history: createHistory(fuelMap.cells) } }),
    close: () => store.setState({ draft: null }),
    applyCells(cells) {
      const { history } = getDraft();
      if (!isEqual(cells, history.present)) updateDraft({ history: pushEdit(history, cells) });
    },
    undo: () => updateDraft({ history: undoEdit(getDraft().history) }),
    redo: () => updateDraft({ history: redoEdit(getDraft().history) }),
    getEditedMap: () => ({ ...getDraft().savedMap, cells: getDraft().history.present }),
    save: () =>
      saveMutex.runExclusive(async () => {
        const { savedMap: previousMap, history } = getDraft();
        if (isEqual(history.present, previousMap.cells)) return previousMap;
        const savedMap = await mapLibrary.saveCells(previousMap, history.present);
        if (store.getState().draft?.savedMap === previousMap) updateDraft({ savedMap });
        return savedMap;
      }),
  };
}
