import { diffTables } from '../../../domain/fuelMap/tableDiff';
import { formatGridSize, haveSameGridSize } from '../../../domain/fuelMap/trimTable';
import { hasValidGridSize } from '../../../domain/fuelMap/trimTableRules';
import type { ConnectedController } from '../../ecu/connectionStore';
import type { SourceTable, WriteReview } from './mapWriteStore';
import { AppError } from '../../../utils/appError';
import type { WriteServices } from './writeServices';

/** The map cannot be written to this controller, and a retry would not change that. */
export class UnwritableMapError extends AppError {}

export class GridSizeError extends UnwritableMapError {
  readonly source: SourceTable;

  constructor(source: SourceTable, controllerSize: string) {
    const mapSize = formatGridSize(source.table);
    super(`grid size is ${mapSize}, expected ${controllerSize}`, {
      title: 'The grid size does not match',
      detail: `This map is ${mapSize}, the controller’s ${controllerSize}.`,
    });
    this.source = source;
  }
}

/** Reads the map on `controller` and compares the requested map with it. */
export async function loadReview(
  services: WriteServices,
  pendingSource: Promise<SourceTable | null>,
  controller: ConnectedController,
): Promise<WriteReview> {
  const [source, { table: controllerTable, hash, violation }] = await Promise.all([
    pendingSource,
    services.controllerMap.read(),
  ]);
  if (!source) {
    throw new UnwritableMapError('the requested table is absent or unreadable', {
      title: 'This map is not available',
      detail: 'Go back and choose a saved map.',
    });
  }

  const { table } = source;
  // If even the controller's grid size is invalid, the controller decides whether the map fits.
  if (hasValidGridSize(controllerTable) && !haveSameGridSize(table, controllerTable)) {
    throw new GridSizeError(source, formatGridSize(controllerTable));
  }

  return {
    ...source,
    controller,
    isCorrupted: await services.mapHistory.isCorruptedTable(source.tableHash),
    replaced: violation
      ? { isValid: false, violation }
      : { isValid: true, table: controllerTable, hash, diff: diffTables(controllerTable, table) },
  };
}
