import fc from 'fast-check';
import unzip from 'lodash/unzip';
import { interpolateTrim } from '../../interpolation';
import { interpolateSelection, smoothSelection } from '../selectionBlending';
import { applyTableOperation } from '../tableOperations';
import { getCell, listTrimChanges, mapCells } from '../../trimTable';
import { trimTableArbitrary } from '../../../../../test/support/arbitraries';
import { checkProperty } from '../../../../../test/support/checkProperty';
import {
  directionArbitrary,
  selectedTableArbitrary,
} from '../../../../../test/support/editArbitraries';

/** Rows are separated by "/", and an unselected cell is in parentheses. */
const splitGrid = (text) => text.split(' / ').map((row) => row.split(' '));
const parseCells = (text) =>
  mapCells(splitGrid(text), (token) => Number(token.replace(/[()]/g, '')));

function applyToGrid(text, operation) {
  const cells = parseCells(text);
  const rpmBreakpoints = [1000, 2000, 5000, 6000, 7000, 8000, 9000].slice(0, cells[0].length);
  const tpsBreakpoints = [0, 10, 100].slice(0, cells.length);
  const selection = mapCells(splitGrid(text), (token) => !token.startsWith('('));
  return applyTableOperation({ rpmBreakpoints, tpsBreakpoints, cells }, selection, operation).value;
}

const computeMaxDifference = (first, second) =>
  Math.max(
    ...mapCells(first, (trim, position) => Math.abs(trim - getCell(second, position))).flat(),
  );

/** The unrounded surface that the controller would apply if `table` had only its corners. */
function computeCornerSurface({ rpmBreakpoints, tpsBreakpoints, cells }) {
  const pickEnds = (values) => [values[0], values.at(-1)];
  const corners = {
    rpmBreakpoints: pickEnds(rpmBreakpoints),
    tpsBreakpoints: pickEnds(tpsBreakpoints),
    cells: pickEnds(cells).map(pickEnds),
  };
  return tpsBreakpoints.map((tpsPct) =>
    rpmBreakpoints.map((rpm) => interpolateTrim(corners, rpm, tpsPct)),
  );
}

describe('interpolate', () => {
  test.each([
    ['weights a row by RPM, not by index', 'rpm', '0 0 20', '0 5 20'],
    ['weights a column by TPS, not by index', 'tps', '0 / 0 / 20', '0 / 2 / 20'],
    ['rounds halves away from zero', 'rpm', '0 9 2 / 0 9 -2', '0 1 2 / 0 -1 -2'],
    ['treats each run of a row separately', 'rpm', '0 9 4 (50) 10 0 20', '0 1 4 50 10 15 20'],
    ['leaves cells that are not between two others', 'both', '3 9 (0) 7', '3 9 0 7'],
    ['leaves a row when the direction is TPS', 'tps', '0 9 0', '0 9 0'],
    [
      'follows an L around its corner',
      'both',
      '0 (9) (9) / 9 (9) (9) / 20 9 40',
      '0 9 9 / 2 9 9 / 20 25 40',
    ],
    [
      'joins the stem of a T to its interpolated bar',
      'both',
      '0 50 40 / (1) 30 (1) / (1) 0 (1)',
      '0 10 40 / 1 9 1 / 1 0 1',
    ],
    [
      'averages a crossing row and column',
      'both',
      '(9) 0 (9) / 20 50 20 / (9) 0 (9)',
      '9 0 9 / 20 10 20 / 9 0 9',
    ],
  ])('%s', (_title, direction, grid, expectedGrid) => {
    expect(applyToGrid(grid, { kind: 'interpolate', direction })).toEqual(parseCells(expectedGrid));
  });

  test('makes a rectangle bilinear between its corners', () => {
    checkProperty(
      fc.property(trimTableArbitrary, (table) => {
        const cells = interpolateSelection(
          table,
          mapCells(table.cells, () => true),
          'both',
        );
        expect(computeMaxDifference(cells, computeCornerSurface(table))).toBeLessThan(1e-11);
      }),
    );
  });

  test('stays within the selected trims and is idempotent, for any shape', () => {
    checkProperty(
      fc.property(selectedTableArbitrary, directionArbitrary, ({ table, selection }, direction) => {
        const operation = { kind: 'interpolate', direction };
        const cells = applyTableOperation(table, selection, operation).value;
        const flags = selection.flat();
        const [oldTrims, newTrims] = [table.cells, cells].map((grid) =>
          grid.flat().filter((_trim, index) => flags[index]),
        );

        expect(Math.min(...newTrims)).toBeGreaterThanOrEqual(Math.min(...oldTrims));
        expect(Math.max(...newTrims)).toBeLessThanOrEqual(Math.max(...oldTrims));
        const repeatedCells = applyTableOperation({ ...table, cells }, selection, operation).value;
        // Runs that end on each other in a cycle only approach their limit, which can round either way.
        const tolerance = direction === 'both' ? 1 : 0;
        for (const { oldTrim, newTrim } of listTrimChanges(cells, repeatedCells)) {
          expect(Math.abs(newTrim - oldTrim)).toBeLessThanOrEqual(tolerance);
        }
      }),
    );
  });
});

describe('smooth', () => {
  test.each([
    [
      'halves a peak among unselected neighbours',
      '(0) (0) (0) / (0) 20 (0) / (0) (0) (0)',
      '0 0 0 / 0 10 0 / 0 0 0',
    ],
    ['weights neighbours by breakpoint', '0 0 40', '0 5 40'],
    ['reads neighbours as they were before the operation', '0 0 0 0 20 0 0', '0 0 0 5 10 5 0'],
    [
      'does not pull the last row towards the one before it',
      '(0) (0) (0) / 20 20 20',
      '0 0 0 / 20 20 20',
    ],
    ['leaves a table of one cell', '7', '7'],
  ])('%s', (_title, grid, expectedGrid) => {
    expect(applyToGrid(grid, { kind: 'smooth' })).toEqual(parseCells(expectedGrid));
  });

  test('leaves a bilinear surface unchanged, for any axes and shape', () => {
    checkProperty(
      fc.property(selectedTableArbitrary, ({ table, selection }) => {
        const cells = computeCornerSurface(table);
        expect(
          computeMaxDifference(smoothSelection({ ...table, cells }, selection), cells),
        ).toBeLessThan(1e-11);
      }),
    );
  });

  test('treats both axes alike and creates no new extreme', () => {
    checkProperty(
      fc.property(selectedTableArbitrary, ({ table, selection }) => {
        const transposedTable = {
          rpmBreakpoints: table.tpsBreakpoints,
          tpsBreakpoints: table.rpmBreakpoints,
          cells: unzip(table.cells),
        };
        const cells = applyTableOperation(table, selection, { kind: 'smooth' }).value;

        expect(
          applyTableOperation(transposedTable, unzip(selection), { kind: 'smooth' }).value,
        ).toEqual(unzip(cells));
        expect(Math.min(...cells.flat())).toBeGreaterThanOrEqual(Math.min(...table.cells.flat()));
        expect(Math.max(...cells.flat())).toBeLessThanOrEqual(Math.max(...table.cells.flat()));
      }),
    );
  });
});
