import fc from 'fast-check';
import { trimTableArbitrary } from '../../../../test/support/arbitraries';
import { checkProperty } from '../../../../test/support/checkProperty';
import { convertToGrid } from '../gridConversion';
import { findTrimTableViolation } from '../trimTableRules';

const createRow = (rpmBreakpoints, trims = []) => ({
  rpmBreakpoints,
  tpsBreakpoints: [100],
  cells: [trims],
});

test('rounds after resampling', () => {
  // Rounding first would give (1 + 2) / 2, and so 2.
  const { table } = convertToGrid(createRow([2000, 4000], [0.6, 1.6]), createRow([3000]));
  expect(table).toEqual(createRow([3000], [1]));
});

test('reports a peak that falls between the new breakpoints', () => {
  const source = createRow([2000, 2500, 3000], [0, 7.5, 2]);
  expect(convertToGrid(source, createRow([2000, 3000]))).toMatchObject({
    largestDifference: { points: 6.5, rpm: 2500, tpsPct: 100 },
    uncoveredCellCount: 0,
  });
});

test('outside the source, added fuel continues and removed fuel does not', () => {
  const axes = { rpmBreakpoints: [1000, 2000, 4000, 9000], tpsBreakpoints: [50, 100] };
  const { table, uncoveredCellCount } = convertToGrid(createRow([2000, 4000], [-8, 6]), axes);
  expect(table.cells).toEqual([
    [0, 0, 6, 6],
    [0, -8, 6, 6],
  ]);
  expect(uncoveredCellCount).toBe(6);
});

test('any conversion is a valid map, and one onto the same grid changes nothing', () => {
  checkProperty(
    fc.property(trimTableArbitrary, trimTableArbitrary, (source, other) => {
      expect(findTrimTableViolation(convertToGrid(source, other).table)).toBeNull();
      expect(convertToGrid(source, source)).toMatchObject({
        table: source,
        largestDifference: { points: 0 },
      });
    }),
    50,
  );
});
