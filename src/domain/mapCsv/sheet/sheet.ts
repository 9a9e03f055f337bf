import maxBy from 'lodash/maxBy';
import truncate from 'lodash/truncate';
import Papa from 'papaparse';
import { groupDigits } from '../../../utils/format';
import type { CellPosition } from '../../fuelMap/trimTable';
import { acceptInput, rejectInput, type InputResult } from '../../input/inputResult';
import { isNumber } from './cellNumbers';

/** The comma is last, because it is also a decimal separator and the first of equal scores wins. */
const DELIMITERS = [';', '\t', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 16_384;
const MAX_ROW_COUNT = 2000;

/** A row that is not empty. `rowIndex` counts empty rows too. */
export interface SheetRow {
  rowIndex: number;
  fields: string[];
}

export interface SheetCell extends CellPosition {
  text: string;
  /** True if the row ends before this column, so that its other fields may have shifted. */
  isMissing: boolean;
}

export function getSheetCell({ rowIndex, fields }: SheetRow, columnIndex: number): SheetCell {
  const text = fields[columnIndex];
  return { rowIndex, columnIndex, text: text ?? '', isMissing: text === undefined };
}

const splitText = (text: string, delimiter = ',') =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n' });

const countNumbers = (text: string, delimiter?: string) =>
  splitText(text, delimiter)
    .data.flat()
    .filter((field) => isNumber(field.trim())).length;

/** Replaces the spaces around each number with a tab, so that a title stays one field. */
function convertSpacesToTabs(text: string): string {
  return text.replaceAll('"', '').replace(/.+/g, (line) =>
    line
      .trim()
      .split(/\s+/)
      .map((word) => (isNumber(word) ? `\t${word}\t` : word))
      .join(' ')
      .replace(/\s{2,}/g, '\t')
      .trim(),
  );
}

/** By the delimiter that yields the most numbers. Titles and decimal commas mislead Papa's detection. */
function splitFields(text: string) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const delimiter = maxBy(
    DELIMITERS.filter((candidate) => sample.includes(candidate)),
    (candidate) => countNumbers(sample, candidate),
  );
  // Spaces cannot mark an empty cell, so they apply only if they yield far more numbers.
  const isDelimited =
    countNumbers(convertSpacesToTabs(sample), '\t') <= 2 * countNumbers(sample, delimiter) ||
    splitText(sample, delimiter).errors.length > 0;
  return isDelimited ? splitText(text, delimiter) : splitText(convertSpacesToTabs(text), '\t');
}

export function parseSheet(csvText: string): InputResult<SheetRow[]> {
  const text = csvText.replace(/\r\n?/g, '\n');
  const { data, errors } = splitFields(text);
  // An unmatched quote joins the rows after it into one field, which would truncate the table.
  if (errors[0]) {
    return rejectInput(`Row ${(errors[0].row ?? 0) + 1} has a stray quotation mark. Remove it.`);
  }

  const rows: SheetRow[] = [];
  for (const [rowIndex, rawFields] of data.entries()) {
    const fields = rawFields.map((field) => field.trim());
    if (fields.some(Boolean)) rows.push({ rowIndex, fields });
    if (rows.length > MAX_ROW_COUNT) {
      return rejectInput(
        `It has more than ${groupDigits(MAX_ROW_COUNT)} rows, like a ride log. Keep only the trim table.`,
      );
    }
  }
  return acceptInput(rows);
}

function formatColumnLetters(columnIndex: number): string {
  if (columnIndex < 0) return '';
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return formatColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

/** The address that a spreadsheet shows, such as "C4". */
export const formatAddress = ({ rowIndex, columnIndex }: CellPosition) =>
  `${formatColumnLetters(columnIndex)}${rowIndex + 1}`;

/** "Cell C4 is “60”." */
export function describeCell(cell: SheetCell): string {
  const content = cell.text === '' ? 'empty' : `“${truncate(cell.text)}”`;
  return `Cell ${formatAddress(cell)} is ${content}.`;
}
