import { MAX_MAP_NAME_LENGTH } from '../../domain/fuelMap/fuelMap';
import { convertToGrid, type GridConversion } from '../../domain/fuelMap/gridConversion';
import { formatGridSize, serializeTrimTable, type TrimTable } from '../../domain/fuelMap/trimTable';
import {
  findTrimTableViolation,
  type TrimTableViolation,
} from '../../domain/fuelMap/trimTableRules';
import { acceptInput } from '../../domain/input/inputResult';
import { createUniqueName, normalizeName } from '../../domain/input/nameInput';
import { parseTables, type ParsedTable } from '../../domain/mapCsv/parseTables';
import type { TableReading } from '../../domain/mapCsv/table/readTable';
import { AppError } from '../../utils/appError';
import { getElement } from '../../utils/getElement';
import type { EcuServices } from '../ecu/createEcuServices';
import type { ControllerMap } from './controllerMap';

const MAX_TITLE_SUFFIX_LENGTH = 20;

export interface ImportSource {
  /** A `conversion` copies a saved map onto the controller's grid. */
  kind: 'file' | 'paste' | 'conversion';
  /** That of the file or the saved map. */
  name: string;
  tables: ParsedTable[];
}

export interface ImportPreview {
  reading: TableReading;
  /** What is saved, unless it has a `violation`. */
  table: TrimTable;
  /** Null if `table` is that of `reading`. */
  conversion: GridConversion | null;
  /** Null if no map was ever read from the linked controller. */
  controllerTable: TrimTable | null;
  /** Only without `controllerTable`, because a conversion satisfies every map rule. */
  violation: TrimTableViolation | null;
  defaultName: string;
  existingNames: string[];
  /** The note of version 1. */
  note: string;
}

export function createPastedSource(text: string): ImportSource {
  const tables = parseTables(text);
  if (tables.isValid) return { kind: 'paste', name: 'Pasted table', tables: tables.value };
  throw new AppError('text has no valid trim table', {
    title: 'Could not import this',
    detail: tables.message,
  });
}

export function createConversionSource(name: string, table: TrimTable): ImportSource {
  const reading = acceptInput({ table, interpretations: [] });
  const tables = [{ title: name, mapName: name, isExport: false, reading }];
  return { kind: 'conversion', name, tables };
}

function getNameSuffix({ kind, tables }: ImportSource, title: string, table: TrimTable): string {
  if (kind === 'conversion') return ` ${formatGridSize(table)}`;
  if (tables.length === 1) return '';
  return ` ${Array.from(title).slice(0, MAX_TITLE_SUFFIX_LENGTH).join('')}`.trimEnd();
}

export function createMapImporter(services: EcuServices, controllerMap: ControllerMap) {
  const { fuelMaps, trimTables, writeLog } = services.repositories;

  async function findControllerTable() {
    const serial = services.preferences.store.getState().linkedSerial;
    if (serial === null) return null;
    const { lastRead } = controllerMap.store.getState();
    if (lastRead) return lastRead.table;
    // A connection or a write clears the last read, and the link can drop before the next one.
    const tableHash = await writeLog.findVerifiedValue({ serial, subject: 'map' }, null);
    return tableHash === null ? null : trimTables.find(tableHash);
  }

  /** What importing one table of `source` would save. It changes nothing. */
  async function loadPreview(source: ImportSource, tableIndex: number): Promise<ImportPreview> {
    const { title, mapName, isExport, reading } = getElement(source.tables, tableIndex);
    if (!reading.isValid) throw new Error(`the table at tableIndex ${tableIndex} is invalid`);
    const sourceTable = reading.value.table;
    const controllerTable = await findControllerTable();
    const conversion =
      controllerTable && !isExport ? convertToGrid(sourceTable, controllerTable) : null;
    const table = conversion?.table ?? sourceTable;
    const isConverted = conversion && serializeTrimTable(table) !== serializeTrimTable(sourceTable);

    const existingNames = await fuelMaps.listNames();
    const baseName = mapName ?? normalizeName(source.name.replace(/\.[a-z]{2,5}$/i, ''));
    const suffix = getNameSuffix(source, title, table);
    return {
      reading: reading.value,
      table,
      conversion: isConverted ? conversion : null,
      controllerTable,
      violation: findTrimTableViolation(table),
      defaultName: createUniqueName(
        baseName || 'Imported map',
        suffix,
        existingNames,
        MAX_MAP_NAME_LENGTH,
      ),
      existingNames,
      note: isConverted
        ? `Converted from ${source.name}, ${formatGridSize(sourceTable)}`
        : `Imported from ${source.name}`,
    };
  }

  return { loadPreview };
}
