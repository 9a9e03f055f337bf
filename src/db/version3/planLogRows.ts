import sortBy from 'lodash/sortBy';
import {
  isUnverifiedBackup,
  type OwnedMap,
  type Row,
  type Version2Controller,
} from './version2Data';

interface LogInputs {
  maps: OwnedMap[];
  originals: OwnedMap[];
  /** Most recently connected first. */
  controllers: Version2Controller[];
  storedHashes: Set<string | null>;
}

function createEntry(serial: string, createdAt: string, hash: string | null, fields: Row): Row {
  const values = { valueAfter: hash, valueReadBack: hash };
  return { serial, createdAt, subject: 'map', outcome: 'verified', ...values, ...fields };
}

/** The write log that the maps and controllers of format version 2 imply, oldest first. */
export function planLogRows({ maps, originals, controllers, storedHashes }: LogInputs): Row[] {
  const intendedHashes = new Set([
    ...maps.filter((map) => !isUnverifiedBackup(map)).map(({ tableHash }) => tableHash),
    ...controllers.map(({ previousHash }) => previousHash),
  ]);

  /** Version 2 did not store the table that was sent. A table that no map equals is corrupted. */
  function getUnverifiedFields(hashReadBack: string | null): Row {
    if (hashReadBack === null) return { outcome: 'pending' };
    const outcome = intendedHashes.has(hashReadBack) ? 'unconfirmed' : 'corrupted';
    return { valueAfter: null, outcome };
  }

  /** Logs the table that was read or last written, so that it outlives `map`. */
  function planMapEntries(map: OwnedMap): Row[] {
    const { id, name, serial, source, createdAt, lastWrittenAt, tableHash, ecuHash } = map;
    if (serial === null) return [];
    // A first `read` entry prevents a second Original at the next connection.
    const fields = { id, mapName: name, origin: originals.includes(map) ? 'read' : 'backup' };
    if (source === 'ecu') {
      const unverifiedFields = isUnverifiedBackup(map) && getUnverifiedFields(tableHash);
      return [createEntry(serial, createdAt, tableHash, { ...fields, ...unverifiedFields })];
    }
    if (lastWrittenAt === null || !storedHashes.has(ecuHash)) return [];
    return [createEntry(serial, lastWrittenAt, ecuHash, fields)];
  }

  /** The entries from which the previous map and the unverified mark derive. */
  function planStatusEntries(controller: Version2Controller): Row[] {
    const { serial, lastConnectedAt, hasUnverifiedWrite, lastReadHash, previousHash } = controller;
    const createStatusEntry = (origin: string, hash: string | null, fields?: Row) => {
      const id = [serial, lastConnectedAt, origin, hash].join(':');
      return createEntry(serial, lastConnectedAt, hash, { id, origin, ...fields });
    };

    if (previousHash === null && !hasUnverifiedWrite) {
      const original = originals.find((map) => map.serial === serial);
      if (lastReadHash === null || lastReadHash === original?.tableHash) return [];
      // A `read` entry prevents a later Original, and supersedes a write under another BLE id.
      const isUnverified = controllers.some(
        (row) => row.serial === serial && row.hasUnverifiedWrite,
      );
      return [createStatusEntry(original && !isUnverified ? 'read' : 'backup', lastReadHash)];
    }

    const writeEntry = createStatusEntry('write', lastReadHash, {
      valueBefore: previousHash,
      ...(hasUnverifiedWrite ? getUnverifiedFields(lastReadHash) : {}),
    });
    if (previousHash === null) return [writeEntry];
    // A first entry without a name is shown as the Original.
    const hasName = maps.some((map) => [map.tableHash, map.ecuHash].includes(previousHash));
    const mapName = hasName ? null : 'Earlier map';
    return [createStatusEntry('read', previousHash, { mapName }), writeEntry];
  }

  return [
    ...sortBy(maps.flatMap(planMapEntries), 'createdAt'),
    ...[...controllers].reverse().flatMap(planStatusEntries),
  ];
}
