import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { createStore } from 'zustand/vanilla';
import type { EditHistory } from '../../domain/fuelMap/editing/editHistory';
import type { FuelMap } from '../../domain/fuelMap/fuelMap';

/** One undo step. */
export interface DraftStep {
  cells: number[][];
  /** The sessions whose suggestion this step applied. Null once a save has credited them. */
  sourceName: string | null;
}

export interface MapDraft {
  id: string;
  /** The map as last saved. The first save of an Original replaces it with the edited copy. */
  savedMap: FuelMap;
  history: EditHistory<DraftStep>;
}

export interface MapDraftState {
  /**
   * One draft for each mounted editor screen; the last is the active one. A screen stays mounted
   * while it is covered or closing, so opening a map must not replace the draft of another.
   */
  drafts: MapDraft[];
}

export const createMapDraftStore = () => createStore<MapDraftState>(() => ({ drafts: [] }));

export const findActiveDraft = ({ drafts }: MapDraftState) => drafts.at(-1);

export const hasUnsavedEdits = ({ savedMap, history }: MapDraft) =>
  !isEqual(savedMap.cells, history.present.cells);

/** Names the sources of the steps that are neither saved nor undone. */
export function getSourceName({ history }: MapDraft): string | null {
  const names = [...history.past, history.present].flatMap(({ sourceName }) => sourceName ?? []);
  return names.length > 0 ? uniq(names).join(' and ') : null;
}
