import { MAX_MAP_NAME_LENGTH } from '../fuelMap/fuelMap';
import { createUniqueName } from '../input/nameInput';
import {
  collectVersionIds,
  getLatestVersion,
  listReservedNames,
  type MapRecord,
  type MapRow,
} from './mapRecord';

/** The names that the app gives to an Original. */
const AUTOMATIC_NAME_PATTERN = /^Original( \((\d+|restored)\))*$/;

function demoteOriginal(map: MapRow, existingNames: string[]) {
  map.isOriginal = false;
  if (AUTOMATIC_NAME_PATTERN.test(map.name)) {
    map.name = createUniqueName('ECU map', '', existingNames, MAX_MAP_NAME_LENGTH);
  }
}

/**
 * Changes both arguments in place, so that merging them leaves one Original per controller: the one
 * that was read first. A new phone's first read is usually a tuned map.
 */
export function reconcileOriginals(library: MapRecord[], backup: MapRecord[]): void {
  const storedVersionIds = collectVersionIds(library);

  for (const restored of backup.filter(({ map }) => map.isOriginal)) {
    const stored = library.find(({ map }) => map.isOriginal && map.serial === restored.map.serial);
    const { id, tableHash } = getLatestVersion(restored);
    if (!stored || storedVersionIds.has(id)) continue;

    if (tableHash === getLatestVersion(stored).tableHash) {
      restored.versions = stored.versions;
    } else {
      const { map } = restored.map.createdAt <= stored.map.createdAt ? stored : restored;
      demoteOriginal(map, listReservedNames(library, backup));
    }
  }
}
