import type { TrimTable } from '../../domain/fuelMap/trimTable';
import { findFormatProblem, FORMAT_PROBE_BYTE_COUNT } from '../../domain/mapCsv/fileFormat';
import { formatMapCsv } from '../../domain/mapCsv/mapCsv';
import { MAX_TEXT_LENGTH, OVERSIZE_MESSAGE, parseTables } from '../../domain/mapCsv/parseTables';
import type { FileAccess } from '../../platform/fileAccess';
import { AppError } from '../../utils/appError';
import { createSafeFileName } from '../../utils/fileName';
import type { ImportSource } from './mapImporter';

/** Moves maps between phones and spreadsheets as CSV grids. */
export interface MapFiles {
  exportMap: (fuelMap: TrimTable & { name: string }) => Promise<void>;
  /** Reads the tables in the file that the rider picks. Resolves to null if the rider cancels. */
  pickImportSource: () => Promise<ImportSource | null>;
}

const createImportError = (message: string, detail: string) =>
  new AppError(message, { title: 'Could not import this file', detail });

export function createMapFiles(files: FileAccess): MapFiles {
  return {
    exportMap: (fuelMap) =>
      files.shareTextFile(createSafeFileName(fuelMap.name, 'csv'), 'text/csv', (appendText) =>
        appendText(formatMapCsv(fuelMap.name, fuelMap)),
      ),

    async pickImportSource() {
      const file = await files.pickFile();
      if (!file) return null;
      const { name, byteCount } = file;
      const formatProblem = findFormatProblem(await file.readBytes(0, FORMAT_PROBE_BYTE_COUNT));
      if (formatProblem) throw createImportError('file is not delimited UTF-8 text', formatProblem);
      if (byteCount > MAX_TEXT_LENGTH) {
        const message = `byteCount ${byteCount} exceeds ${MAX_TEXT_LENGTH}`;
        throw createImportError(message, OVERSIZE_MESSAGE);
      }

      const tables = parseTables(new TextDecoder().decode(await file.readBytes(0, byteCount)));
      if (!tables.isValid) throw createImportError('file has no valid trim table', tables.message);
      return { kind: 'file', name, tables: tables.value };
    },
  };
}
