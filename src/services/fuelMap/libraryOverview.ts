import type { FuelMapHeader, TableReference } from '../../domain/fuelMap/fuelMap';
import { hashTrimTable } from '../../domain/fuelMap/trimTable';
import type { ControllerMapRecord } from '../ecu/controllerRegistry';
import type { EcuServices } from '../ecu/createEcuServices';
import type { MapHistory, VersionRecord } from './mapHistory';

/** The map on the linked controller. */
export interface InstalledMap extends ControllerMapRecord {
  serial: string;
  /** Null while `lastReadTable` is. */
  reference: TableReference | null;
  /** The saved map that has the table as one of its versions. */
  fuelMap: FuelMapHeader | null;
  /** Its latest version, then the installed one or else the one before. */
  versions: VersionRecord[];
}

export interface LibraryOverview {
  /** Null if no map was ever read from or written to the linked controller. */
  installedMap: InstalledMap | null;
  /** Most recently saved first. */
  otherMaps: FuelMapHeader[];
  deviceNames: Map<string, string>;
}

/** All that the library shows. It reads two versions, however many there are. */
export async function loadLibraryOverview(
  { repositories, controllerRegistry }: EcuServices,
  mapHistory: MapHistory,
  serial: string | null,
  signal?: AbortSignal,
): Promise<LibraryOverview> {
  const fuelMaps = await repositories.fuelMaps.list();
  // The remaining queries would alternate with those of the load that replaces this one.
  if (signal?.aborted) throw new Error('loadLibraryOverview was aborted');

  async function loadInstalledVersions(reference: TableReference | null) {
    const version =
      reference?.versionId && (await repositories.mapVersions.find(reference.versionId));
    const fuelMap = version && fuelMaps.find(({ id }) => id === version.mapId);
    if (!fuelMap) return { fuelMap: null, versions: [] };
    const secondOffset = Math.max(1, fuelMap.versionNumber - version.versionNumber);
    const pages = [0, secondOffset]
      .filter((offset) => offset < fuelMap.versionNumber)
      .map((offset) => mapHistory.listVersions(fuelMap.id, offset, 1));
    return { fuelMap, versions: (await Promise.all(pages)).flat() };
  }

  async function loadInstalledMap(): Promise<InstalledMap | null> {
    if (serial === null) return null;
    const record = await controllerRegistry.getMapRecord(serial);
    const { lastReadTable: table, latestOutcome } = record;
    if (!table && latestOutcome === null) return null;
    const reference = table && (await mapHistory.identifyTable(serial, hashTrimTable(table)));
    return { ...record, serial, reference, ...(await loadInstalledVersions(reference)) };
  }

  const installedMap = await loadInstalledMap();
  return {
    installedMap,
    otherMaps: fuelMaps.filter((fuelMap) => fuelMap !== installedMap?.fuelMap),
    deviceNames: await controllerRegistry.getDeviceNames(),
  };
}
