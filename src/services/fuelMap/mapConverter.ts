import { resampleTrimTable } from '../../domain/fuelMap/interpolation';
import {
  formatGridSize,
  hashTrimTable,
  mapCells,
  roundTrim,
  type TrimTable,
} from '../../domain/fuelMap/trimTable';
import { AppError } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { createMapVersioning } from './mapVersioning';

export function createMapConverter(services: CoreServices) {
  const { guards, controllerMap, runTransaction } = services;
  const { insertMap } = createMapVersioning(services);

  /**
   * Saves `source`, resampled at the connected controller's breakpoints, as a new map, unless a
   * saved version has that table already. Resolves to the hash of the table.
   */
  async function convertCopy(source: TrimTable, sourceName: string): Promise<string> {
    const { serial } = guards.assertAllowed('read');
    const { table: axes, violation } = await controllerMap.read();
    if (violation) {
      throw new AppError(`readMap returned an invalid table at ${violation.path.join('.')}`, {
        title: 'The map cannot be converted',
        detail: `The controller’s own map is invalid, so its grid is unknown. ${violation.message}`,
      });
    }
    // Unlike an import, this extends every edge: the controller did so while it held `source`.
    const { cells } = resampleTrimTable(source, axes);
    const table = { ...axes, cells: mapCells(cells, roundTrim) };
    const tableHash = hashTrimTable(table);
    await runTransaction(async (transaction) => {
      if (await transaction.mapVersions.findLabel(serial, tableHash)) return;
      await insertMap(transaction, {
        table,
        serial,
        source: 'edited',
        baseName: sourceName,
        nameSuffix: ` ${formatGridSize(table)}`,
        note: `Converted from ${sourceName}, ${formatGridSize(source)}`,
      });
    });
    return tableHash;
  }

  return { convertCopy };
}
