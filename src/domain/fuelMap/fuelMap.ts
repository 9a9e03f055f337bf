import { acceptInput, rejectInput, type InputResult } from '../input/inputResult';
import { normalizeName } from '../input/nameInput';
import type { TrimTable } from './trimTable';

export const MAX_MAP_NAME_LENGTH = 40;
export const ORIGINAL_MAP_NAME = 'Original';
export const ECU_MAP_NAME = 'ECU map';
/** The base name of the map that receives the edits to an Original. */
export const ORIGINAL_COPY_NAME = 'My map';
const MAX_NOTE_LENGTH = 120;

/** A map at its latest version, without the table. */
export interface FuelMapHeader {
  id: string;
  name: string;
  /** The controller that the map belongs to. Null until its first write, if none was linked. */
  serial: string | null;
  /** `ecu` until the first save that changes cells. */
  source: 'ecu' | 'edited';
  /** The first valid map that was read from the controller. Edits to it go into a new map. */
  isOriginal: boolean;
  versionId: string;
  versionNumber: number;
  tableHash: string;
  createdAt: string;
  updatedAt: string;
  lastWrittenAt: string | null;
  /** The table's hash at the map's last read or verified write. */
  ecuHash: string | null;
}

export interface FuelMap extends FuelMapHeader, TrimTable {}

/** False if the stored table is damaged. */
export function hasTrimTable(fuelMap: FuelMapHeader): fuelMap is FuelMap {
  return 'cells' in fuelMap;
}

/** One immutable saved state of a map. */
export interface MapVersion {
  id: string;
  mapId: string;
  /** From 1. */
  versionNumber: number;
  tableHash: string;
  note: string;
  createdAt: string;
}

/** A note may be empty. */
export function parseNoteInput(text: string): InputResult<string> {
  const note = normalizeName(text);
  return Array.from(note).length > MAX_NOTE_LENGTH
    ? rejectInput(`Use ${MAX_NOTE_LENGTH} characters or fewer.`)
    : acceptInput(note);
}

/** Names a table for the rider. */
export interface VersionLabel {
  mapId: string;
  mapName: string;
  versionId: string;
  versionNumber: number;
}

export function getVersionLabel({
  id,
  name,
  versionId,
  versionNumber,
}: FuelMapHeader): VersionLabel {
  return { mapId: id, mapName: name, versionId, versionNumber };
}

/** A stored table, under the name by which the rider reached it. */
export interface TableReference {
  tableHash: string;
  name: string;
  /** Null if it was never a version of a map. */
  versionId: string | null;
}

/** "Street, version 2". A backup from format version 2 has no `versionNumber`. */
export function formatVersionName(mapName: string, versionNumber: number | null): string {
  return versionNumber === null ? mapName : `${mapName}, version ${versionNumber}`;
}

export function getTableReference(fuelMap: FuelMapHeader): TableReference {
  const { tableHash, name, versionId, versionNumber } = fuelMap;
  return { tableHash, name: formatVersionName(name, versionNumber), versionId };
}

/** The map to write: the editor's draft, a saved map, any stored table, or the previous map. */
export type MapWriteSource =
  | { source: 'editor' }
  | { source: 'library'; mapId: string }
  | { source: 'table'; tableHash: string; versionId?: string | null }
  | { source: 'previous' };
