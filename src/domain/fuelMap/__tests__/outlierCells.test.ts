import range from 'lodash/range';
import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { findOutlierCells } from '../outlierCells';
import { getCell, listCellPositions, setCell } from '../trimTable';

const createCells = (getTrim) =>
  range(6).map((rowIndex) => range(8).map((columnIndex) => getTrim(rowIndex, columnIndex)));
const negateCells = (cells, positions) =>
  positions.reduce(
    (result, position) => setCell(result, position, -getCell(cells, position)),
    cells,
  );

const SLOPE_CELLS = createCells((rowIndex, columnIndex) => 8 + 2 * rowIndex + 3 * columnIndex);

test('flags a wrong sign in any one cell, and no other cell', () => {
  for (const position of listCellPositions(SLOPE_CELLS, () => true)) {
    expect(findOutlierCells({ cells: negateCells(SLOPE_CELLS, [position]) })).toEqual([position]);
  }
});

test.each([
  ['row', 0, 1],
  ['column', 1, 0],
])('flags any two adjacent wrong signs in a %s', (_name, rowStep, columnStep) => {
  for (const first of listCellPositions(SLOPE_CELLS, () => true)) {
    const second = {
      rowIndex: first.rowIndex + rowStep,
      columnIndex: first.columnIndex + columnStep,
    };
    if (SLOPE_CELLS[second.rowIndex]?.[second.columnIndex] === undefined) continue;
    const cells = negateCells(SLOPE_CELLS, [first, second]);
    expect(findOutlierCells({ cells })).toEqual([first, second]);
  }
});

test('flags a difference from 10 points, also in a table of one row', () => {
  expect(findOutlierCells({ cells: [[3, 3, 12, 3]] })).toEqual([]);
  expect(findOutlierCells({ cells: [[3, 3, 3, 13]] })).toEqual([{ rowIndex: 0, columnIndex: 3 }]);
});

test.each(
  Object.entries({
    'a tuned map': DEFAULT_OPTIONS.trimTable.cells,
    'a steep gradient': createCells((_row, column) => 14 * column - 49),
    'a steep corner': createCells((row, column) => Math.max(0, 45 - 15 * (row + column))),
    'a smooth peak': createCells((row, column) =>
      Math.round(40 * Math.exp(-((row - 2) ** 2 + (column - 4) ** 2) / 2)),
    ),
    'a 2 × 2 block': createCells((row, column) => (row >> 1 === 1 && column >> 1 === 1 ? 25 : 0)),
    'a whole row': createCells((row) => (row === 5 ? 25 : 0)),
    'a whole column': createCells((_row, column) => (column === 3 ? -25 : 0)),
    'one cell': [[40]],
    'two cells': [[40, 0]],
  }),
)('flags nothing in %s', (_name, cells) => {
  expect(findOutlierCells({ cells })).toEqual([]);
});
