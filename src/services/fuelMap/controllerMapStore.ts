import { createStore } from 'zustand/vanilla';
import type { TrimTable } from '../../domain/fuelMap/trimTable';

interface LastReadMap {
  table: TrimTable;
  /** A saved map "matches ECU" if its hash equals this one. */
  hash: string;
  /** The connection that it was read on; null if it was read before the app started. */
  connectionNumber: number | null;
}

export interface ControllerMapState {
  /** The map last read from the linked controller; null from the start of a write until a read. */
  lastRead: LastReadMap | null;
}

export const createControllerMapStore = () =>
  createStore<ControllerMapState>(() => ({ lastRead: null }));
