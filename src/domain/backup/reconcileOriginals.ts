import sortBy from 'lodash/sortBy';
import { ECU_MAP_NAME, MAX_MAP_NAME_LENGTH } from '../fuelMap/fuelMap';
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

const findBySerial = (records: MapRecord[], { map: { serial } }: MapRecord) =>
  records.find(({ map }) => map.serial === serial);

function demoteOriginal(map: MapRow, existingNames: string[]) {
  map.isOriginal = false;
  if (AUTOMATIC_NAME_PATTERN.test(map.name)) {
    map.name = createUniqueName(ECU_MAP_NAME, '', existingNames, MAX_MAP_NAME_LENGTH);
  }
}

/**
 * Changes both arguments in place, so that merging them leaves one Original per controller: the one
 * that was read first. A new phone's first read is usually a tuned map.
 */
export function reconcileOriginals(library: MapRecord[], backup: MapRecord[]): void {
  const storedVersionIds = collectVersionIds(library);
  const originals = library.filter(({ map }) => map.isOriginal);

  for (const restored of backup.filter(({ map }) => map.isOriginal)) {
    const { id, tableHash } = getLatestVersion(restored);
    if (storedVersionIds.has(id)) continue;
    const stored = findBySerial(originals, restored);
    if (stored && tableHash === getLatestVersion(stored).tableHash) {
      restored.versions = stored.versions;
    } else originals.unshift(restored);
  }

  const sortedOriginals = sortBy(originals, ({ map }) => map.createdAt);
  for (const record of sortedOriginals) {
    if (findBySerial(sortedOriginals, record) === record) continue;
    demoteOriginal(record.map, listReservedNames(library, backup));
  }
}
