import type { FuelMap } from '../../domain/fuelMap/fuelMap';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import { formatMapCsv, parseMapCsv } from '../../domain/mapCsv/mapCsv';
import { normalizeName } from '../../domain/input/nameInput';
import type { FileAccess } from '../../platform/fileAccess';
import { AppError } from '../../utils/appError';
import { createSafeFileName } from '../../utils/fileName';
import type { MapLibrary } from './mapLibrary';

const MAX_FILE_KIB = 256;

/** Moves maps between phones and spreadsheets as CSV grids. */
export interface MapFiles {
  exportMap: (fuelMap: TrimTable & { name: string }) => Promise<void>;
  /** Adds the map in the file that the rider picks. Resolves to null if the rider cancels. */
  importMap: () => Promise<FuelMap | null>;
}

const createImportError = (message: string, detail: string) =>
  new AppError(message, { title: 'Could not import this file', detail });

export function createMapFiles(files: FileAccess, mapLibrary: MapLibrary): MapFiles {
  return {
    exportMap: (fuelMap) =>
      files.shareTextFile(createSafeFileName(fuelMap.name, 'csv'), 'text/csv', (appendText) =>
        appendText(formatMapCsv(fuelMap.name, fuelMap)),
      ),

    async importMap() {
      const file = await files.pickFile();
      if (!file) return null;
      if (file.byteCount > MAX_FILE_KIB * 1024) {
        throw createImportError(
          `byteCount ${file.byteCount} exceeds ${MAX_FILE_KIB} KiB`,
          `It is over ${MAX_FILE_KIB} KiB, which is too large for a map. Choose a map’s CSV file.`,
        );
      }

      const result = parseMapCsv(new TextDecoder().decode(await file.readBytes(0, file.byteCount)));
      if (!result.isValid)
        throw createImportError(`${file.name} is not a valid map CSV`, result.message);
      const name = result.value.name || normalizeName(file.name.replace(/\.(csv|tsv|txt)$/i, ''));
      return mapLibrary.addMap(result.value.table, name || 'Imported map');
    },
  };
}
