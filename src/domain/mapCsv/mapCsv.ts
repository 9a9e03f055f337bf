import Papa from 'papaparse';
import { getElement } from '../../utils/getElement';
import type { TrimTable } from '../fuelMap/trimTable';
import { findTrimTableViolation } from '../fuelMap/trimTableRules';

/** Without it, Excel reads a name's UTF-8 bytes in the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The name follows this prefix in one quoted cell, so no spreadsheet takes it for a formula. */
export const TITLE_PREFIX = 'Mainjet map: ';
const CORNER_LABEL = 'TPS % / RPM';
/** About twice the length of the largest export. */
const MAX_EXPORT_LENGTH = 4096;

/** A title row, a row of RPM breakpoints, then one row per TPS breakpoint. */
export function formatMapCsv(name: string, table: TrimTable): string {
  const rows = [
    [TITLE_PREFIX + name],
    [CORNER_LABEL, ...table.rpmBreakpoints],
    ...table.cells.map((trims, rowIndex) => [getElement(table.tpsBreakpoints, rowIndex), ...trims]),
  ];
  const csvText = Papa.unparse(rows, { quotes: (value) => typeof value === 'string' });
  return `${BYTE_ORDER_MARK}${csvText}\r\n`;
}

/** `trim` also removes a byte-order mark. */
const normalizeText = (text: string) => text.trim().replaceAll('\r\n', '\n');

/** The inverse of `formatMapCsv`. Null for any text that it cannot have produced. */
export function parseMapCsv(csvText: string): { name: string; table: TrimTable } | null {
  if (csvText.length > MAX_EXPORT_LENGTH) return null;
  const text = normalizeText(csvText);
  const { data } = Papa.parse<string[]>(text, { delimiter: ',' });
  const [[title = ''] = [], header = [], ...rows] = data;
  const name = title.slice(TITLE_PREFIX.length);
  const table = {
    rpmBreakpoints: header.slice(1).map(Number),
    tpsBreakpoints: rows.map((row) => Number(row[0])),
    cells: rows.map((row) => row.slice(1).map(Number)),
  };
  const isExport = normalizeText(formatMapCsv(name, table)) === text;
  return isExport && !findTrimTableViolation(table) ? { name, table } : null;
}
