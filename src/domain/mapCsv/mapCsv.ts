import Papa from 'papaparse';
import { getElement } from '../../utils/getElement';
import { acceptInput, rejectInput, type InputResult } from '../input/inputResult';
import { normalizeName } from '../input/nameInput';
import {
  getCell,
  MAX_BREAKPOINT_COUNT,
  type CellPosition,
  type TrimTable,
} from '../fuelMap/trimTable';
import { findTrimTableViolation, type TrimTableViolation } from '../fuelMap/trimTableRules';
import { isNumericCell, parsePercentCell, parseRpmCell } from './cellNumbers';
import { describeCell, extractGrid, parseCsvRows } from './csvGrid';

/** Without it, Excel reads a name's UTF-8 bytes in the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The name follows this prefix in one quoted cell, so no spreadsheet takes it for a formula. */
const TITLE_PREFIX = 'Mainjet map: ';
const CORNER_LABEL = 'TPS % / RPM';

const LAYOUT_MESSAGE =
  'A map has its RPM breakpoints in the top row, its TPS breakpoints in the left column, and a label or nothing in the corner.';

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

/** The position of `violation` in a grid that includes both axes. */
function locateViolation({ path }: TrimTableViolation): CellPosition {
  // The violation of an axis with too many breakpoints has no index.
  const [fieldName, index = MAX_BREAKPOINT_COUNT, columnIndex] = path;
  if (fieldName === 'rpmBreakpoints') return { rowIndex: 0, columnIndex: Number(index) + 1 };
  return {
    rowIndex: Number(index) + 1,
    columnIndex: fieldName === 'cells' ? Number(columnIndex) + 1 : 0,
  };
}

/** Parses an exported map, also after a spreadsheet has saved it. `name` is empty if it has no title. */
export function parseMapCsv(csvText: string): InputResult<{ name: string; table: TrimTable }> {
  const rows = parseCsvRows(csvText);
  const grid = extractGrid(rows);
  const [[cornerCell, ...rpmCells] = [], ...trimRows] = grid;
  if (!cornerCell || rpmCells.length === 0 || trimRows.length === 0) {
    return rejectInput(`It has no map grid. ${LAYOUT_MESSAGE} Save it as “CSV UTF-8”.`);
  }
  if (isNumericCell(cornerCell.text)) {
    return rejectInput(`${describeCell(cornerCell)} ${LAYOUT_MESSAGE}`);
  }

  const table = {
    rpmBreakpoints: rpmCells.map(({ text }) => parseRpmCell(text)),
    tpsBreakpoints: trimRows.map((row) => parsePercentCell(getElement(row, 0).text)),
    cells: trimRows.map((row) => row.slice(1).map(({ text }) => parsePercentCell(text))),
  };
  const violation = findTrimTableViolation(table);
  if (violation) {
    return rejectInput(
      `${describeCell(getCell(grid, locateViolation(violation)))} ${violation.message}`,
    );
  }

  const titleCell = rows.flat().find(({ text }) => text.startsWith(TITLE_PREFIX));
  return acceptInput({
    name: normalizeName(titleCell?.text.slice(TITLE_PREFIX.length) ?? ''),
    table,
  });
}
