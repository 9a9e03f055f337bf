import type { TrimTable } from './trimTable';

export const MAX_MAP_NAME_LENGTH = 40;

export interface FuelMap extends TrimTable {
  id: string;
  name: string;
  /** The table of an `ecu` map never changes. */
  source: 'ecu' | 'edited';
  createdAt: string;
  updatedAt: string;
  lastWrittenAt: string | null;
  /** The table's hash at the map's last read or verified write. */
  ecuHash: string | null;
}

/** The map to write: the editor's draft, a saved map, or the controller's map before the last write. */
export type MapWriteSource =
  { source: 'editor' } | { source: 'library'; mapId: string } | { source: 'previous' };
