import { UNREADABLE_TABLE_MESSAGE } from '../../constants/mapMessages';
import {
  ECU_MAP_NAME,
  hasTrimTable,
  type FuelMap,
  type FuelMapHeader,
  type VersionLabel,
} from '../../domain/fuelMap/fuelMap';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import { AppError } from '../../utils/appError';
import type { EcuServices } from '../ecu/createEcuServices';
import type { ControllerMap } from './controllerMap';
import type { MapVersioning, NewMap } from './mapVersioning';

/** The saved maps. */
export interface MapLibrary {
  /** Most recently saved first. A map whose stored table is damaged has only its header. */
  list: () => Promise<(FuelMap | FuelMapHeader)[]>;
  /** Rejects if the stored table is damaged. */
  find: (mapId: string) => Promise<FuelMap | null>;
  /** The version that a table of the controller `serial` is known as. */
  findLabel: (serial: string, tableHash: string) => Promise<VersionLabel | null>;
  /** Rejects if another map has `name`. */
  rename: (mapId: string, name: string) => Promise<unknown>;
  delete: (mapId: string) => Promise<unknown>;
  /** Adds the controller's map to the library. */
  readFromController: () => Promise<FuelMap>;
  /** `name` is truncated, and numbered if it is in use. `serial` defaults to the linked one. */
  addMap: (
    table: TrimTable,
    name: string,
    note?: string,
    serial?: string | null,
  ) => Promise<FuelMap>;
  duplicateMap: (fuelMap: FuelMap) => Promise<FuelMap>;
}

export function createMapLibrary(
  services: EcuServices,
  controllerMap: ControllerMap,
  versioning: MapVersioning,
): MapLibrary {
  const { guards, preferences, runTransaction } = services;
  const { fuelMaps, mapVersions } = services.repositories;

  const insertMap = (newMap: NewMap) =>
    runTransaction((transaction) => versioning.insertMap(transaction, newMap));

  return {
    list: fuelMaps.list,
    findLabel: mapVersions.findLabel,
    delete: fuelMaps.delete,

    rename: (mapId, name) =>
      runTransaction(async (transaction) => {
        // Maps from format version 2 can share a name, and may keep it.
        if ((await transaction.fuelMaps.find(mapId))?.name === name) return;
        await versioning.assertNameUnused(transaction, name, mapId);
        await transaction.fuelMaps.rename(mapId, name);
      }),

    async find(mapId) {
      const fuelMap = await fuelMaps.find(mapId);
      if (fuelMap === null || hasTrimTable(fuelMap)) return fuelMap;
      throw new AppError(
        `table ${fuelMap.tableHash} of map ${mapId} is damaged`,
        UNREADABLE_TABLE_MESSAGE,
      );
    },

    async readFromController() {
      const { serial, name } = guards.assertAllowed('read');
      const { table, hash, violation } = await controllerMap.read();
      if (violation) {
        throw new AppError(`readMap returned an invalid table at ${violation.path.join('.')}`, {
          title: 'The controller’s map is invalid',
          detail: `${violation.message} Write a saved map to replace it.`,
        });
      }
      return runTransaction(async (transaction) => {
        const isCorrupted = (await transaction.writeHistory.listCorruptedHashes(hash)).length > 0;
        return versioning.insertMap(transaction, {
          table,
          serial,
          source: 'ecu',
          // The name carries the mark into edited versions and exported files.
          baseName: isCorrupted ? 'Damaged ECU map' : ECU_MAP_NAME,
          note: `Read from ${name}`,
        });
      });
    },

    addMap: (table, baseName, note = '', serial = preferences.store.getState().linkedSerial) =>
      insertMap({ table, serial, source: 'edited', baseName, note }),

    duplicateMap: (fuelMap) =>
      insertMap({
        table: fuelMap,
        serial: fuelMap.serial,
        source: 'edited',
        baseName: fuelMap.name,
        nameSuffix: ' copy',
        note: `Copy of ${fuelMap.name}`,
      }),
  };
}
