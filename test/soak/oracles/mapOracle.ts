import { hashTrimTable } from '../../../src/domain/fuelMap/trimTable';
import type { SoakContext } from '../soakContext';

/** Checks that no saved map is lost or changed, and that "matches ECU" is true. */
export function createMapOracle({ app, checkInvariant }: SoakContext) {
  /** The hashes that each saved map may have: two while a save is pending, otherwise one. */
  const expectedHashes = new Map<string, string[]>();
  /** Tables that another phone has replaced, which the app cannot detect while disconnected. */
  const externallyReplacedHashes = new Set<string>();

  const readStoredHashes = () =>
    new Map(
      app.storage.query(`SELECT map_id, table_hash FROM map_versions
        WHERE (map_id, version_number) IN (SELECT id, version_number FROM fuel_maps)`),
    );

  function checkMatchTag() {
    const { controllerMap, connection, preferences } = app.services;
    const { lastRead } = controllerMap.store.getState();
    const { controller } = connection.store.getState();
    const { linkedDeviceId } = preferences.store.getState();
    checkInvariant(
      !controller || controller.deviceId === linkedDeviceId,
      `connected to ${controller?.deviceId}, but linkedDeviceId is ${linkedDeviceId}`,
    );
    if (!lastRead || (!controller && externallyReplacedHashes.has(lastRead.hash))) return;
    const table = app.simulators[linkedDeviceId]?.getState().trimTable;
    checkInvariant(table && hashTrimTable(table) === lastRead.hash, '"matches ECU" is false');
  }

  return {
    expectedHashes,
    expectMap: (fuelMap) => void expectedHashes.set(fuelMap.id, [hashTrimTable(fuelMap)]),
    reportExternalWrite: (oldTable) => void externallyReplacedHashes.add(hashTrimTable(oldTable)),
    isTableSaved: (table) =>
      app.storage.query(
        'SELECT 1 FROM write_log JOIN trim_tables ON hash = value_read_back WHERE hash = ?',
        [hashTrimTable(table)],
      ).length > 0,
    checkMatchTag,
    checkSavedMaps() {
      const storedHashes = readStoredHashes();
      for (const [mapId, hashes] of expectedHashes) {
        checkInvariant(hashes.includes(storedHashes.get(mapId)), `map ${mapId} is lost or changed`);
      }
    },
  };
}
