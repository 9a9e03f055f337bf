import { acceptInput, rejectInput, type InputResult } from '../input/inputResult';
import { normalizeName } from '../input/nameInput';
import { parseMapCsv } from './mapCsv';
import { findTableRegions } from './sheet/findTableRegions';
import { parseSheet } from './sheet/sheet';
import { findTableLabels } from './sheet/tableLabels';
import { isPlausibleRpm } from './table/axisValues';
import { LAYOUT_MESSAGE, readTable, type TableReading } from './table/readTable';

export const MAX_TEXT_LENGTH = 1024 * 1024;
export const OVERSIZE_MESSAGE =
  'It is over 1 MiB, which is too large for a map. Keep only the trim table.';

export interface ParsedTable {
  title: string;
  /** The name that the map had when it was exported. */
  mapName: string | null;
  /** True for an unedited export, which was a valid map and is neither doubted nor resampled. */
  isExport: boolean;
  reading: InputResult<TableReading>;
}

/**
 * Reads every table in delimited text. Among several, the invalid ones are listed too, so that a
 * typing error in the intended table does not select its neighbour.
 */
export function parseTables(text: string): InputResult<ParsedTable[]> {
  if (text.length > MAX_TEXT_LENGTH) return rejectInput(OVERSIZE_MESSAGE);
  const exportedMap = parseMapCsv(text);
  // An export with an impossible RPM can only be a map that was misread on an earlier import.
  if (exportedMap?.table.rpmBreakpoints.every(isPlausibleRpm)) {
    const mapName = normalizeName(exportedMap.name);
    const reading = acceptInput({ table: exportedMap.table, interpretations: [] });
    return acceptInput([{ title: mapName, mapName, isExport: true, reading }]);
  }

  const sheet = parseSheet(text);
  if (!sheet.isValid) return sheet;
  const regions = findTableRegions(sheet.value);
  if (!regions.isValid) return regions;
  const tables = regions.value.map((region, index) => {
    const labels = findTableLabels(sheet.value, region, regions.value);
    const { mapName } = labels;
    const title = mapName ?? (labels.title || `Table ${index + 1}`);
    return { title, mapName, isExport: false, reading: readTable(region, labels) };
  });

  const [firstTable] = tables;
  if (!firstTable) {
    return rejectInput(
      `No table was found. ${LAYOUT_MESSAGE} Commas, semicolons, tabs or spaces separate its cells.`,
    );
  }
  return tables.length === 1 && !firstTable.reading.isValid
    ? firstTable.reading
    : acceptInput(tables);
}
