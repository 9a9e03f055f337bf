import isEqual from 'lodash/isEqual';
import { TRIM_RULE } from '../../fuelMap/trimTable';
import { isValue, parseQuantity, removeThousandsSeparator } from './cellNumbers';
import type { SheetRow } from './sheet';
import { MAX_SOURCE_BREAKPOINT_COUNT } from './tableRegion';

// A doubtful row or column is included. It is then refused by its address, not silently dropped.

const CORNER_LABEL_PATTERN = /^\D*(rpm|tps|throttle)/i;
/** Without "min" and "max", which can also name the ends of the throttle axis. */
const SUMMARY_LABEL_PATTERN = /^(total|sum|average|avg|mean)\b/i;

/** What lies directly above a row. */
type PrecedingKind = 'body' | 'empty' | 'note';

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

  function classifyRow(row: SheetRow, precedingKind: PrecedingKind) {
    const [axisText = '', ...texts] = sliceFields(row);
    const values = texts.filter(isValue);
    const isDense = values.length > columnCount / 2;
    if (isEqual([axisText, ...texts], headerFields)) return 'header';
    if (isValue(axisText)) {
      const isBody = { body: true, empty: texts.some(Boolean), note: isDense }[precedingKind];
      return isBody ? 'body' : 'note';
    }
    const hasBreakpoints = CORNER_LABEL_PATTERN.test(axisText) || values.some(exceedsTrimRange);
    if (hasBreakpoints && values.length >= Math.min(2, columnCount)) return 'header';
    if (SUMMARY_LABEL_PATTERN.test(axisText)) return 'note';
    return isDense || (values.length > 0 && /^\d/.test(axisText)) ? 'body' : 'note';
  }

  const bodyRows: SheetRow[] = [];
  let isAfterNote = false;
  for (const row of followingRows) {
    const isAdjacent = row.rowIndex === (bodyRows.at(-1) ?? headerRow).rowIndex + 1;
    const separatorKind: PrecedingKind = isAfterNote ? 'note' : 'empty';
    const kind = classifyRow(row, isAdjacent ? 'body' : separatorKind);
    if (kind === 'header') break;
    if (kind === 'body') bodyRows.push(row);
    isAfterNote = kind === 'note' && bodyRows.length > 0;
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
    if (isValue(heading)) return isAdjacent || valueCount > 0;
    const startsNextTable = columnIndices.length > 0 && CORNER_LABEL_PATTERN.test(heading);
    if (!isAdjacent || startsNextTable || SUMMARY_LABEL_PATTERN.test(heading)) return false;
    // A column of notes can hold a number.
    return valueCount > (/^\p{L}/u.test(heading) ? bodyRows.length / 2 : 0);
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
