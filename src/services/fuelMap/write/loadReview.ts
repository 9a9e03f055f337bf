import {
  getVersionLabel,
  type FuelMap,
  type MapWriteSource,
} from '../../../domain/fuelMap/fuelMap';
import { diffTables } from '../../../domain/fuelMap/tableDiff';
import { formatGridSize, haveSameGridSize, pickTrimTable } from '../../../domain/fuelMap/trimTable';
import { hasValidGridSize } from '../../../domain/fuelMap/trimTableRules';
import type { ConnectedController } from '../../ecu/connectionStore';
import type { WriteReview } from './mapWriteStore';
import { AppError } from '../../../utils/appError';
import type { WriteServices } from './writeServices';

/** The map cannot be written to this controller, and a retry would not change that. */
export class UnwritableMapError extends AppError {}

async function findSourceMap(services: WriteServices, request: MapWriteSource, serial: string) {
  const { mapEditor, mapLibrary, repositories, writeLog } = services;
  const convertMap = (fuelMap: FuelMap | null) =>
    fuelMap && { table: pickTrimTable(fuelMap), label: getVersionLabel(fuelMap) };

  async function findByHash(tableHash: string | null) {
    if (tableHash === null) return null;
    const table = await repositories.trimTables.find(tableHash);
    return table && { table, label: await mapLibrary.findLabel(serial, tableHash) };
  }

  switch (request.source) {
    case 'editor':
      return convertMap(mapEditor.getEditedMap());
    case 'library':
      return convertMap(await mapLibrary.find(request.mapId));
    case 'table':
      return findByHash(request.tableHash);
    case 'previous':
      return findByHash((await writeLog.getStatus({ serial, subject: 'map' })).previousValue);
  }
}

/** Reads the map on `controller` and compares the requested map with it. */
export async function loadReview(
  services: WriteServices,
  request: MapWriteSource,
  controller: ConnectedController,
): Promise<WriteReview> {
  const [sourceMap, { table: controllerTable, hash, violation }] = await Promise.all([
    findSourceMap(services, request, controller.serial),
    services.controllerMap.read(),
  ]);
  if (!sourceMap) {
    throw new UnwritableMapError(`no map exists for ${JSON.stringify(request)}`, {
      title: 'This map is not available',
      detail: 'Go back and choose a saved map.',
    });
  }

  const { table, label } = sourceMap;
  // If even the controller's grid size is invalid, the controller decides whether the map fits.
  if (hasValidGridSize(controllerTable) && !haveSameGridSize(table, controllerTable)) {
    const mapSize = formatGridSize(table);
    const controllerSize = formatGridSize(controllerTable);
    throw new UnwritableMapError(`grid size is ${mapSize}, expected ${controllerSize}`, {
      title: 'The grid size does not match',
      detail: `This map is ${mapSize} and the controller’s is ${controllerSize}. Start from a map that was read from this controller.`,
    });
  }

  return {
    controller,
    label,
    mapName: label?.mapName ?? 'Earlier map',
    table,
    replaced: violation
      ? { isValid: false, violation }
      : { isValid: true, table: controllerTable, hash, diff: diffTables(controllerTable, table) },
  };
}
