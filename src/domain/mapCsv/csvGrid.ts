import maxBy from 'lodash/maxBy';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';
import Papa from 'papaparse';
import { getElement } from '../../utils/getElement';
import { MAX_BREAKPOINT_COUNT } from '../fuelMap/trimTable';
import { isNumericCell } from './cellNumbers';

/** The comma is last, because it is also a decimal separator and the first of equal scores wins. */
const DELIMITERS = [';', '\t', '|', ','];

/** An axis, the largest map, and one more row or column to reveal a grid that is too large. */
const MAX_GRID_LENGTH = MAX_BREAKPOINT_COUNT + 2;

export interface CsvCell {
  text: string;
  /** The position in the file, counting empty rows and columns. */
  rowIndex: number;
  columnIndex: number;
}

const countNumericCells = (row: CsvCell[]) => sumBy(row, ({ text }) => Number(isNumericCell(text)));

function splitRows(text: string, delimiter: string): CsvCell[][] {
  const rows: CsvCell[][] = [];
  Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data.forEach((fields, rowIndex) => {
    const row: CsvCell[] = [];
    fields.forEach((field, columnIndex) => {
      if (field.trim() !== '') row.push({ text: field.trim(), rowIndex, columnIndex });
    });
    if (row.length > 0) rows.push(row);
  });
  return rows;
}

/**
 * Returns the non-empty cells of each non-empty row. Title rows and decimal commas mislead Papa's
 * delimiter detection, so the delimiter is the one that yields the most numbers.
 */
export function parseCsvRows(csvText: string): CsvCell[][] {
  const text = csvText.replace(/\r\n?/g, '\n');
  const candidates = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) =>
    splitRows(text, delimiter),
  );
  return maxBy(candidates, (rows) => sumBy(rows, countNumericCells)) ?? [];
}

const isTextRow = (row: CsvCell[]) =>
  countNumericCells(row) === 0 && /^[\p{L}#*(]/u.test(row[0]?.text ?? '');

/** Returns the rectangle of cells that holds the axes and trims, without titles and notes. */
export function extractGrid(rows: CsvCell[][]): CsvCell[][] {
  const numericCounts = rows.map(countNumericCells);
  // A title can hold a number such as a year, and a row of the grid can hold a typing error.
  const minNumericCount = Math.max(1, (max(numericCounts) ?? 0) / 2);
  const headerIndex = numericCounts.findIndex((count) => count >= minNumericCount);
  if (headerIndex === -1) return [];

  const gridRows = rows
    .slice(headerIndex)
    // Text that fills a row is a damaged row of the grid, not a note.
    .filter((row) => row.length > minNumericCount || !isTextRow(row))
    .slice(0, MAX_GRID_LENGTH)
    .map((row) => row.slice(0, MAX_GRID_LENGTH));
  const columnIndices = [...new Set(gridRows.flat().map(({ columnIndex }) => columnIndex))]
    .sort((first, second) => first - second)
    .slice(0, MAX_GRID_LENGTH);
  return gridRows.map((row) =>
    columnIndices.map(
      (columnIndex) =>
        row.find((cell) => cell.columnIndex === columnIndex) ?? {
          ...getElement(row, 0),
          columnIndex,
          text: '',
        },
    ),
  );
}

function formatColumnLetters(columnIndex: number): string {
  if (columnIndex < 0) return '';
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return formatColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

/** "Cell C4 is “60”.", with the address that a spreadsheet shows. */
export function describeCell({ text, rowIndex, columnIndex }: CsvCell): string {
  const content = text === '' ? 'empty' : `“${truncate(text)}”`;
  return `Cell ${formatColumnLetters(columnIndex)}${rowIndex + 1} is ${content}.`;
}
