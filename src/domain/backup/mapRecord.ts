import type { FuelMapHeader, MapVersion } from '../fuelMap/fuelMap';

export type MapRow = Omit<FuelMapHeader, 'versionId' | 'tableHash'>;

interface DraftRow {
  mapId: string;
  baseTableHash: string;
  cells: string;
  sourceName: string | null;
  updatedAt: string;
}

/** One map with the rows that belong to it. */
export interface MapRecord {
  map: MapRow;
  /** In ascending order of `versionNumber`, and not empty. */
  versions: MapVersion[];
  draft: DraftRow | null;
}

export function getLatestVersion({ map, versions }: MapRecord): MapVersion {
  const version = versions.at(-1);
  if (!version) throw new Error(`map ${map.id} has no version`);
  return version;
}

export const listMapNames = (records: MapRecord[]) => records.map(({ map }) => map.name);

export const listVersions = (records: MapRecord[]) => records.flatMap(({ versions }) => versions);

export const collectVersionIds = (records: MapRecord[]) =>
  new Set(listVersions(records).map(({ id }) => id));

/** The names that a generated one must avoid: those in use, and those of maps yet to be added. */
export function listReservedNames(library: MapRecord[], backup: MapRecord[]): string[] {
  const versionIds = collectVersionIds(library);
  const missingRecords = backup.filter((record) => !versionIds.has(getLatestVersion(record).id));
  return listMapNames([...library, ...missingRecords]);
}
