import isEqual from 'lodash/isEqual';
import { TRIM_RULE } from '../../fuelMap/trimTable';
import { isValue, parseQuantity, removeThousandsSeparator } from './cellNumbers';
import type { SheetRow } from './sheet';
import { MAX_SOURCE_BREAKPOINT_COUNT } from './tableRegion';

// A doubtful row or column is included. It is then refused by its address, not silently dropped.

const CORNER_LABEL_PATTERN = /^\D*(rpm|tps|throttle)/i;
/** Without "min" and "max", which can also name the ends of the throttle axis. */
const SUMMARY_LABEL_PATTERN = /^((grand )?total|sum|average|avg|mean)\b/i;
const INVALID_BREAKPOINT_PATTERN = /^([<>≤≥]?\s?\d|(wot|idle|closed|full|min|max)\b)/i;

const exceedsTrimRange = (text: string) =>
  parseQuantity(removeThousandsSeparator(text)).value > TRIM_RULE.max;

/** The rows of the table under `headerRow`, judged by the columns up to `endColumnIndex`. */
export function listBodyRows(
  headerRow: SheetRow,
  followingRows: SheetRow[],
  axisColumnIndex: number,
  endColumnIndex: number,
): SheetRow[] {
  const sliceFields = ({ fields }: SheetRow) => fields.slice(axisColumnIndex, endColumnIndex);
  const headerFields = sliceFields(headerRow);
  const columnCount = headerFields.slice(1).filter(Boolean).length;

  function classifyRow(row: SheetRow, isAfterGap: boolean, isAfterNote: boolean) {
    const [axisText = '', ...texts] = sliceFields(row);
    const values = texts.filter(isValue);
    const isDense = values.length > columnCount / 2;
    if (isEqual([axisText, ...texts], headerFields)) return 'header';
    if (isValue(axisText)) {
      // An empty row ends a table before numbered notes, and with a title, before a narrower list.
      const isFilled = values.length > 0 || texts.filter(Boolean).length > columnCount / 2;
      return !isAfterGap || (isAfterNote ? isDense : isFilled) ? 'body' : 'note';
    }
    const hasBreakpoints = CORNER_LABEL_PATTERN.test(axisText) || values.some(exceedsTrimRange);
    if (hasBreakpoints && values.length >= Math.min(2, columnCount)) return 'header';
    if (SUMMARY_LABEL_PATTERN.test(axisText)) return 'note';
    const isSparse = !isAfterGap && values.length > 0 && INVALID_BREAKPOINT_PATTERN.test(axisText);
    return isDense || isSparse ? 'body' : 'note';
  }

  const bodyRows: SheetRow[] = [];
  let noteCount = 0;
  for (const row of followingRows) {
    const isAfterGap = row.rowIndex > (bodyRows.at(-1) ?? headerRow).rowIndex + noteCount + 1;
    const kind = classifyRow(row, isAfterGap, noteCount > 0 && bodyRows.length > 0);
    if (kind === 'header') break;
    if (kind === 'body') bodyRows.push(row);
    noteCount = kind === 'note' ? noteCount + 1 : 0;
  }
  return bodyRows;
}

/** The columns right of the axis, up to one more than a table may have. Empty ones are skipped. */
export function listValueColumns(
  headerRow: SheetRow,
  bodyRows: SheetRow[],
  axisColumnIndex: number,
): number[] {
  const fieldCount = Math.max(...[headerRow, ...bodyRows].map(({ fields }) => fields.length));
  const endIndex = Math.min(fieldCount, axisColumnIndex + 3 * MAX_SOURCE_BREAKPOINT_COUNT);
  const columnIndices: number[] = [];

  function continuesTable(heading: string, valueCount: number, isAdjacent: boolean) {
    if (isValue(heading)) return isAdjacent || valueCount >= bodyRows.length / 2;
    const startsNextTable = columnIndices.length > 0 && CORNER_LABEL_PATTERN.test(heading);
    if (!isAdjacent || startsNextTable || SUMMARY_LABEL_PATTERN.test(heading)) return false;
    // A column of notes can hold a number.
    const isNoteHeading = /^\p{L}/u.test(heading) && !INVALID_BREAKPOINT_PATTERN.test(heading);
    return valueCount > (isNoteHeading ? bodyRows.length / 2 : 0);
  }

  for (let index = axisColumnIndex + 1; index < endIndex; index++) {
    const heading = headerRow.fields[index] ?? '';
    const texts = bodyRows.map(({ fields }) => fields[index]);
    if (heading === '' && !texts.some(Boolean)) continue;
    const isAdjacent = index === (columnIndices.at(-1) ?? axisColumnIndex) + 1;
    if (!continuesTable(heading, texts.filter(isValue).length, isAdjacent)) break;
    columnIndices.push(index);
    if (columnIndices.length > MAX_SOURCE_BREAKPOINT_COUNT) break;
  }
  return columnIndices;
}
