import { MAX_MAP_NAME_LENGTH, type FuelMap } from '../../domain/fuelMap';
import { createUniqueName } from '../../domain/nameInput';
import { hashTrimTable, pickTrimTable, type TrimTable } from '../../domain/trimTable';
import { getIsoDateTime } from '../../platform/clock';
import { AppError } from '../../utils/appError';
import { formatShortDateTime } from '../../utils/format';
import type { EcuServices } from '../ecu/createEcuServices';
import type { ControllerMap } from './controllerMap';

export interface MapLibrary {
  /** Adds the controller's map to the library. */
  readFromController: () => Promise<FuelMap>;
  /** Updates an `edited` map, or creates an `edited` copy of an `ecu` map. Returns the saved map. */
  saveCells: (fuelMap: FuelMap, cells: number[][]) => Promise<FuelMap>;
  /** Returns a saved map equal to `controllerTable`, which is first saved if there is none. */
  ensureBackup: (controllerTable: TrimTable) => Promise<FuelMap>;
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
    const existingNames = (await fuelMaps.list()).map(({ name }) => name);
    const createdAt = getIsoDateTime(clock);
    const fuelMap: FuelMap = {
      ...pickTrimTable(table),
      id: createUuid(),
      name: createUniqueName(baseName, nameSuffix, existingNames, MAX_MAP_NAME_LENGTH),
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

    async saveCells(fuelMap, cells) {
      if (fuelMap.source === 'ecu') {
        return insertMap({ ...fuelMap, cells }, 'edited', fuelMap.name, ' edited');
      }
      const changes = { cells, updatedAt: getIsoDateTime(clock) };
      await fuelMaps.update(fuelMap.id, changes);
      return { ...fuelMap, ...changes };
    },

    async ensureBackup(controllerTable) {
      const hash = hashTrimTable(controllerTable);
      const equalMap = (await fuelMaps.list()).find((fuelMap) => hashTrimTable(fuelMap) === hash);
      return equalMap ?? insertControllerTable(controllerTable, 'Backup');
    },
  };
}
