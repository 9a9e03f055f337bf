import type { ControllerMapRecord } from '../../db/repositories/controllerMapRepository';
import { MAX_MAP_NAME_LENGTH, type FuelMap } from '../../domain/fuelMap/fuelMap';
import { createUniqueName } from '../../domain/input/nameInput';
import { hashTrimTable, pickTrimTable, type TrimTable } from '../../domain/fuelMap/trimTable';
import { findTrimTableViolation } from '../../domain/fuelMap/trimTableRules';
import { getIsoDateTime } from '../../platform/clock';
import { AppError } from '../../utils/appError';
import { formatShortDateTime } from '../../utils/format';
import type { EcuServices } from '../ecu/createEcuServices';
import type { ControllerMap } from './controllerMap';

/** Creates and changes saved maps. It stores no table that violates the map rules. */
export interface MapLibrary {
  /** Most recently saved first. */
  list: () => Promise<FuelMap[]>;
  find: (mapId: string) => Promise<FuelMap | null>;
  rename: (mapId: string, name: string) => Promise<void>;
  delete: (mapId: string) => Promise<void>;
  /** Adds the controller's map to the library. */
  readFromController: () => Promise<FuelMap>;
  /** Adds an `edited` map. `name` is truncated to the limit, and numbered if it is in use. */
  addMap: (table: TrimTable, name: string) => Promise<FuelMap>;
  duplicateMap: (fuelMap: FuelMap) => Promise<FuelMap>;
  /** Updates an `edited` map, or creates an `edited` copy of an `ecu` map. Returns the saved map. */
  saveCells: (fuelMap: FuelMap, cells: number[][]) => Promise<FuelMap>;
  /** Returns a saved map equal to `controllerTable`, which is first saved if there is none. */
  ensureBackup: (controllerTable: TrimTable, baseName: string) => Promise<FuelMap>;
}

/** What an unverified write left may be damaged, so it must not pass for a known good map. */
export const getBackupBaseName = ({ hasUnverifiedWrite }: ControllerMapRecord) =>
  hasUnverifiedWrite ? 'Unverified backup' : 'Backup';

function assertValidTable(table: TrimTable) {
  const violation = findTrimTableViolation(table);
  if (!violation) return;
  throw new AppError(`table is invalid at ${violation.path.join('.')}`, {
    title: 'This map cannot be saved',
    detail: violation.message,
  });
}

export function createMapLibrary(services: EcuServices, controllerMap: ControllerMap): MapLibrary {
  const { guards, clock, createUuid } = services;
  const { fuelMaps } = services.repositories;

  async function insertMap(
    table: TrimTable,
    source: FuelMap['source'],
    baseName: string,
    nameSuffix: string,
  ) {
    assertValidTable(table);
    const createdAt = getIsoDateTime(clock);
    const fuelMap: FuelMap = {
      ...pickTrimTable(table),
      id: createUuid(),
      name: createUniqueName(baseName, nameSuffix, await fuelMaps.listNames(), MAX_MAP_NAME_LENGTH),
      source,
      createdAt,
      updatedAt: createdAt,
      lastWrittenAt: null,
      ecuHash: source === 'ecu' ? hashTrimTable(table) : null,
    };
    await fuelMaps.insert(fuelMap);
    return fuelMap;
  }

  const insertControllerTable = (table: TrimTable, baseName: string) =>
    insertMap(table, 'ecu', baseName, ` ${formatShortDateTime(clock.getWallMs())}`);

  return {
    list: fuelMaps.list,
    find: fuelMaps.find,
    rename: (mapId, name) => fuelMaps.update(mapId, { name }),
    delete: fuelMaps.delete,

    async readFromController() {
      guards.assertAllowed('read');
      const { table, violation } = await controllerMap.read();
      if (violation) {
        throw new AppError(`readMap returned an invalid table at ${violation.path.join('.')}`, {
          title: 'The controller’s map is invalid',
          detail: `${violation.message} Write a saved map to replace it.`,
        });
      }
      return insertControllerTable(table, 'ECU map');
    },

    addMap: (table, name) => insertMap(table, 'edited', name, ''),

    duplicateMap: (fuelMap) => insertMap(fuelMap, 'edited', fuelMap.name, ' copy'),

    async saveCells(fuelMap, cells) {
      const editedMap = { ...fuelMap, cells, updatedAt: getIsoDateTime(clock) };
      if (fuelMap.source === 'ecu') return insertMap(editedMap, 'edited', fuelMap.name, ' edited');
      assertValidTable(editedMap);
      await fuelMaps.upsertCells(editedMap);
      return editedMap;
    },

    ensureBackup: async (controllerTable, baseName) =>
      (await fuelMaps.findByTable(controllerTable)) ??
      insertControllerTable(controllerTable, baseName),
  };
}
