import type { MapWriteSource } from '../../../domain/fuelMap/fuelMap';
import { diffTables } from '../../../domain/fuelMap/tableDiff';
import { formatGridSize, haveSameGridSize, pickTrimTable } from '../../../domain/fuelMap/trimTable';
import { hasValidGridSize } from '../../../domain/fuelMap/trimTableRules';
import type { ConnectedController } from '../../ecu/connectionStore';
import type { WriteReview } from './mapWriteStore';
import { AppError } from '../../../utils/appError';
import type { WriteServices } from './writeServices';

/** The map cannot be written to this controller, and a retry would not change that. */
export class UnwritableMapError extends AppError {}

async function findSourceMap(services: WriteServices, request: MapWriteSource, deviceId: string) {
  const { fuelMaps, controllerMaps } = services.repositories;
  switch (request.source) {
    case 'editor':
      return services.mapEditor.getEditedMap();
    case 'library':
      return fuelMaps.find(request.mapId);
    case 'previous': {
      const { previousTable } = await controllerMaps.get(deviceId);
      if (!previousTable) return null;
      return (
        (await fuelMaps.findByTable(previousTable)) ?? { ...previousTable, name: 'Previous map' }
      );
    }
  }
}

/** Reads the map on `controller` and compares the requested map with it. */
export async function loadReview(
  services: WriteServices,
  request: MapWriteSource,
  controller: ConnectedController,
): Promise<WriteReview> {
  const [sourceMap, { table: controllerTable, hash, violation }] = await Promise.all([
    findSourceMap(services, request, controller.deviceId),
    services.controllerMap.read(),
  ]);
  if (!sourceMap) {
    throw new UnwritableMapError(`no map exists for ${JSON.stringify(request)}`, {
      title: 'This map is not available',
      detail: 'Go back and choose a saved map.',
    });
  }

  const table = pickTrimTable(sourceMap);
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
    mapName: sourceMap.name,
    table,
    replaced: violation
      ? { isValid: false, violation }
      : { isValid: true, table: controllerTable, hash, diff: diffTables(controllerTable, table) },
  };
}
