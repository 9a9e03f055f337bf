import { createStore } from 'zustand/vanilla';
import type { EditHistory } from '../domain/editHistory';
import type { FuelMap } from '../domain/fuelMap';

export interface MapDraft {
  /** The map as last saved. The first save of an `ecu` map replaces it with the edited copy. */
  savedMap: FuelMap;
  history: EditHistory<number[][]>;
}

export const createMapDraftStore = () =>
  createStore<{ draft: MapDraft | null }>(() => ({ draft: null }));
