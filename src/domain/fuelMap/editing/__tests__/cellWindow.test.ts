import fc from 'fast-check';
import range from 'lodash/range';
import { checkProperty } from '../../../../../test/support/checkProperty';
import { clampWindow, containsCell, moveWindowToCells } from '../cellWindow';

const AXES = { rpmBreakpoints: range(16), tpsBreakpoints: range(10) };
const WINDOW = { rowIndex: 0, columnIndex: 0, rowCount: 4, columnCount: 7 };

const positionFields = { rowIndex: fc.nat(9), columnIndex: fc.nat(15) };
const windowArbitrary = fc
  .record({
    ...positionFields,
    rowCount: fc.integer({ min: 1, max: 10 }),
    columnCount: fc.integer({ min: 1, max: 16 }),
  })
  .map((window) => clampWindow(window, AXES));

test('stays inside the table, holds as many cells as any window can, and then rests', () => {
  checkProperty(
    fc.property(windowArbitrary, fc.array(fc.record(positionFields)), (window, positions) => {
      const countCells = (candidate) =>
        positions.filter((position) => containsCell(candidate, position)).length;
      const allCounts = range(10).flatMap((rowIndex) =>
        range(16).map((columnIndex) => countCells({ ...window, rowIndex, columnIndex })),
      );

      const movedWindow = moveWindowToCells(window, AXES, positions);

      expect(movedWindow).toEqual(clampWindow(movedWindow, AXES));
      expect(countCells(movedWindow)).toBe(Math.max(...allCounts));
      expect(moveWindowToCells(movedWindow, AXES, positions)).toEqual(movedWindow);
    }),
    200,
  );
});

test('centres a cell only on the axis on which it left the window', () => {
  expect(moveWindowToCells(WINDOW, AXES, [{ rowIndex: 3, columnIndex: 7 }])).toEqual({
    ...WINDOW,
    columnIndex: 4,
  });
});
