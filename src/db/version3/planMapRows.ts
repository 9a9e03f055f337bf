import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import type { SqlValue } from '../../platform/sqlConnection';
import type { Version2Controller, Version2Data, Version2Map } from './version2Data';

/** Keys are column names in camel case. */
type Row = Record<string, SqlValue>;

interface OwnedMap extends Version2Map {
  serial: string | null;
}

/** The name of an automatic copy that the rider has not renamed. */
const BACKUP_NAME_PATTERN = /^(Backup|Unverified backup|Restored) \d+ \w+, \d\d:\d\d( \(\d+\))?$/;

const isUnverifiedBackup = ({ name }: Version2Map) => name.startsWith('Unverified backup');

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

/** True if no map that may be from the same controller was read before `map`. */
function isFirstRead(map: OwnedMap, maps: OwnedMap[]) {
  const firstRead = maps.find(
    ({ source, serial }) => source === 'ecu' && (serial ?? map.serial) === map.serial,
  );
  return firstRead === map && map.serial !== null && !isUnverifiedBackup(map);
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

function createEntry(serial: string | null, createdAt: string, hash: string | null, fields: Row) {
  const values = { valueAfter: hash, valueReadBack: hash };
  return { serial, createdAt, subject: 'map', outcome: 'verified', ...values, ...fields };
}

/** The entries from which the previous map and the unverified mark derive. */
function planStatusEntries(
  { serial, lastConnectedAt, hasUnverifiedWrite, lastReadHash, previousHash }: Version2Controller,
  originals: OwnedMap[],
  getUnverifiedFields: (hash: string | null) => Row,
): Row[] {
  const createStatusEntry = (origin: string, hash: string | null, fields?: Row) => {
    const id = [serial, lastConnectedAt, origin, hash].join(':');
    return createEntry(serial, lastConnectedAt, hash, { id, origin, ...fields });
  };
  const readEntries = previousHash === null ? [] : [createStatusEntry('read', previousHash)];
  if (previousHash === null && !hasUnverifiedWrite) {
    const original = originals.find((map) => map.serial === serial);
    if (lastReadHash === null || lastReadHash === original?.tableHash) return [];
    // Only a controller with no `read` entry gets an Original at its next connection.
    return [createStatusEntry(original ? 'read' : 'backup', lastReadHash)];
  }
  const unverifiedFields = hasUnverifiedWrite ? getUnverifiedFields(lastReadHash) : {};
  return [
    ...readEntries,
    createStatusEntry('write', lastReadHash, { valueBefore: previousHash, ...unverifiedFields }),
  ];
}

/** The rows that replace the maps of format version 2, by table name. */
export function planMapRows(data: Version2Data): Record<string, Row[]> {
  const { controllers, sessions } = data;
  const maps = data.maps.map((map) => assignSerial(data, map));
  const originals = maps.filter((map) => isFirstRead(map, maps));
  const libraryMaps = maps.filter((map) => !isBackup(map) || originals.includes(map));
  const previousHashes = controllers.map(({ previousHash }) => previousHash);
  const storedHashes = new Set([
    ...[...maps, ...sessions].map(({ tableHash }) => tableHash),
    ...controllers.map(({ lastReadHash }) => lastReadHash),
    ...previousHashes,
  ]);
  const intendedHashes = new Set([
    ...maps.filter((map) => !isUnverifiedBackup(map)).map(({ tableHash }) => tableHash),
    ...previousHashes,
  ]);

  /** Version 2 did not store the table that was sent. A table that no map equals is corrupted. */
  function getUnverifiedFields(hashReadBack: string | null): Row {
    if (hashReadBack === null) return { outcome: 'pending' };
    const outcome = intendedHashes.has(hashReadBack) ? 'unconfirmed' : 'corrupted';
    return { valueAfter: null, outcome };
  }

  return {
    fuel_maps: libraryMaps.map((map) => ({
      ...omit(map, 'tableHash'),
      isOriginal: Number(originals.includes(map)),
      versionNumber: planVersions(map, storedHashes).length,
    })),
    map_versions: libraryMaps.flatMap((map) => planVersions(map, storedHashes)),
    controller_maps: controllers.map(({ serial, lastReadHash }) => ({ serial, lastReadHash })),
    write_log: [
      ...maps
        .filter(({ source, serial }) => source === 'ecu' && serial !== null)
        .map((map) =>
          createEntry(map.serial, map.createdAt, map.tableHash, {
            id: map.id,
            // A first `read` entry prevents a second Original at the next connection.
            origin: originals.includes(map) ? 'read' : 'backup',
            mapName: map.name,
            ...(isUnverifiedBackup(map) && getUnverifiedFields(map.tableHash)),
          }),
        ),
      ...[...controllers]
        .reverse()
        .flatMap((row) => planStatusEntries(row, originals, getUnverifiedFields)),
    ],
  };
}
