import { createStore } from 'zustand/vanilla';
import type { EditHistory } from '../../domain/fuelMap/editing/editHistory';
import type { FuelMap } from '../../domain/fuelMap/fuelMap';

export interface MapDraft {
  id: string;
  /** The map as last saved. The first save of an Original replaces it with the edited copy. */
  savedMap: FuelMap;
  history: EditHistory<number[][]>;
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
