import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import { MAX_MAP_NAME_LENGTH, ORIGINAL_MAP_NAME } from '../../domain/fuelMap/fuelMap';
import { createUniqueName } from '../../domain/input/nameInput';
import { planLogRows } from './planLogRows';
import {
  isUnverifiedBackup,
  type OwnedMap,
  type Row,
  type Version2Data,
  type Version2Map,
} from './version2Data';

/** The name of an automatic copy that the rider has not renamed. */
const BACKUP_NAME_PATTERN = /^(Backup|Unverified backup|Restored) \d+ \w+, \d\d:\d\d( \(\d+\))?$/;

const isBackup = ({ source, name, serial }: OwnedMap) =>
  source === 'ecu' && serial !== null && BACKUP_NAME_PATTERN.test(name);

/** A map belongs to the only controller, or to the only one that is known to have held its table. */
function assignSerial({ controllers, sessions }: Version2Data, map: Version2Map): OwnedMap {
  const isMapHash = (hash: string | null) =>
    hash !== null && (hash === map.tableHash || hash === map.ecuHash);
  const holders = [
    ...controllers.filter((row) => isMapHash(row.lastReadHash) || isMapHash(row.previousHash)),
    ...sessions.filter(({ tableHash }) => isMapHash(tableHash)),
  ];
  const serials = uniq((holders.length > 0 ? holders : controllers).map(({ serial }) => serial));
  return { ...map, serial: serials.length === 1 ? (serials[0] ?? null) : null };
}

/** True if no map that may be from the same controller was read or written before `map`. */
function isFirstRead(map: OwnedMap, maps: OwnedMap[]) {
  const candidates = maps.filter(({ serial }) => (serial ?? map.serial) === map.serial);
  return (
    map.serial !== null &&
    !isUnverifiedBackup(map) &&
    candidates.find(({ source }) => source === 'ecu') === map &&
    candidates.every(
      ({ lastWrittenAt }) => lastWrittenAt === null || lastWrittenAt >= map.createdAt,
    )
  );
}

/** If the map was edited after its last write and that table survives, it becomes version 1. */
function planVersions(map: OwnedMap, storedHashes: Set<string | null>): Row[] {
  const { id: mapId, ecuHash, tableHash, lastWrittenAt, updatedAt } = map;
  const versions = [{ tableHash, createdAt: updatedAt }];
  if (ecuHash !== null && ecuHash !== tableHash && storedHashes.has(ecuHash)) {
    versions.unshift({ tableHash: ecuHash, createdAt: lastWrittenAt ?? map.createdAt });
  }
  return versions.map((version, index) => ({
    ...version,
    id: `${mapId}:${version.tableHash}`,
    mapId,
    versionNumber: index + 1,
    note: '',
  }));
}

/** The rows that replace the maps of format version 2, by table name. */
export function planMapRows(data: Version2Data): Record<string, Row[]> {
  const { controllers, sessions } = data;
  const maps = data.maps.map((map) => assignSerial(data, map));
  const originals = maps.filter((map) => isFirstRead(map, maps));
  const libraryMaps = maps.filter((map) => !isBackup(map) || originals.includes(map));
  const storedHashes = new Set([
    ...[...maps, ...sessions].map(({ tableHash }) => tableHash),
    ...controllers.flatMap(({ lastReadHash, previousHash }) => [lastReadHash, previousHash]),
  ]);
  const usedNames = maps.map(({ name }) => name);

  function allocateOriginalName() {
    const name = createUniqueName(ORIGINAL_MAP_NAME, '', usedNames, MAX_MAP_NAME_LENGTH);
    usedNames.push(name);
    return name;
  }

  return {
    fuel_maps: libraryMaps.map((map) => ({
      ...omit(map, 'tableHash'),
      name: isBackup(map) ? allocateOriginalName() : map.name,
      isOriginal: Number(originals.includes(map)),
      versionNumber: planVersions(map, storedHashes).length,
    })),
    map_versions: libraryMaps.flatMap((map) => planVersions(map, storedHashes)),
    controller_maps: controllers.map(({ serial, lastReadHash }) => ({ serial, lastReadHash })),
    write_log: planLogRows({ maps, originals, controllers, storedHashes }),
  };
}
