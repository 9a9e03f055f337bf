import cloneDeep from 'lodash/cloneDeep';
import { MAX_MAP_NAME_LENGTH, type MapVersion } from '../fuelMap/fuelMap';
import { createUniqueName, isNameInUse } from '../input/nameInput';
import {
  getLatestVersion,
  listMapNames,
  listReservedNames,
  type MapRecord,
  type MapRow,
} from './mapRecord';
import { reconcileOriginals } from './reconcileOriginals';

/** A version in the merged library. */
interface VersionLocation {
  record: MapRecord;
  version: MapVersion;
}

const isLatest = ({ record, version }: VersionLocation) => getLatestVersion(record) === version;

/** A further version would make unsaved edits outdated, and an Original never changes. */
function canAppendAfter(location: VersionLocation) {
  const { map, draft } = location.record;
  const hasUnsavedEdits = draft?.baseTableHash === location.version.tableHash;
  return isLatest(location) && !map.isOriginal && !hasUnsavedEdits;
}

function appendVersion(record: MapRecord, restoredVersion: MapVersion): VersionLocation {
  const { map, versions } = record;
  if (versions.length > 0) map.source = 'edited';
  // A fork keeps the numbers by which the write log names its versions.
  map.versionNumber = versions.length > 0 ? map.versionNumber + 1 : restoredVersion.versionNumber;
  map.updatedAt = restoredVersion.createdAt;
  const version = { ...restoredVersion, mapId: map.id, versionNumber: map.versionNumber };
  versions.push(version);
  return { record, version };
}

/**
 * Returns the stored maps plus each version that only the backup has. Such a version follows its
 * predecessor if that map has not changed since, and otherwise starts a new map. It keeps its id
 * either way, so that no later restore, in either direction, adds it again.
 */
export function mergeMaps(
  storedRecords: MapRecord[],
  backupRecords: MapRecord[],
  createUuid: () => string,
): MapRecord[] {
  const library = cloneDeep(storedRecords);
  const backup = cloneDeep(backupRecords);
  reconcileOriginals(library, backup);
  const locationsByVersionId = new Map(
    library.flatMap((record) =>
      record.versions.map((version) => [version.id, { record, version }] as const),
    ),
  );

  function chooseName(name: string) {
    if (!isNameInUse(name, listMapNames(library))) return name;
    const reservedNames = listReservedNames(library, backup);
    return createUniqueName(name, ' (restored)', reservedNames, MAX_MAP_NAME_LENGTH);
  }

  function addEmptyMap(map: MapRow) {
    const id = library.some((record) => record.map.id === map.id) ? createUuid() : map.id;
    const record = { map: { ...map, id, name: chooseName(map.name) }, versions: [], draft: null };
    library.push(record);
    return record;
  }

  function mergeVersion(map: MapRow, version: MapVersion, previous?: VersionLocation) {
    const stored = locationsByVersionId.get(version.id);
    if (stored) {
      stored.version.note ||= version.note;
      return stored;
    }
    const record = previous && canAppendAfter(previous) ? previous.record : addEmptyMap(map);
    return appendVersion(record, version);
  }

  for (const { map, versions, draft } of backup) {
    let location: VersionLocation | undefined;
    for (const version of versions) location = mergeVersion(map, version, location);
    if (draft && location && isLatest(location)) {
      location.record.draft ??= { ...draft, mapId: location.record.map.id };
    }
  }
  return library;
}
