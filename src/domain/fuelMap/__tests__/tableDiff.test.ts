import fc from 'fast-check';
import { trimTableArbitrary } from '../../../../test/support/arbitraries';
import { checkProperty } from '../../../../test/support/checkProperty';
import { diffTables } from '../tableDiff';

const createColumnTable = (tpsBreakpoints, trims) => ({
  rpmBreakpoints: [6000],
  tpsBreakpoints,
  cells: trims.map((trim) => [trim]),
});

test('with equal breakpoints, the figures are those of the changed cells', () => {
  checkProperty(
    fc.property(trimTableArbitrary, (oldTable) => {
      const cells = oldTable.cells.map((row) => [...row].reverse());
      const oldTrims = oldTable.cells.flat();
      const deltas = cells.flat().map((trim, index) => trim - oldTrims[index]);

      const diff = diffTables(oldTable, { ...oldTable, cells });

      expect(diff.deltas.cells.flat()).toEqual(deltas);
      expect(diff.cellChanges).toHaveLength(deltas.filter(Boolean).length);
      expect(diff.largestAddition).toBe(Math.max(0, ...deltas));
      expect(diff.largestRemoval).toBe(Math.abs(Math.min(0, ...deltas)));
    }),
    50,
  );
});

test.each([
  [[0, 50, 100], [0, -10, 0], { tpsPct: 50, removedPoints: 10 }],
  [[0, 50, 100], [0, -10, -12], { tpsPct: 100, removedPoints: 12 }],
  [[0, 50, 100], [-50, -9, 50], null],
  [[0, 40, 60], [0, -12, 0], null],
  // The controller interpolates, and holds the last row above its breakpoint.
  [[0, 40, 60], [0, -30, 0], { tpsPct: 50, removedPoints: 15 }],
  [[0, 10, 20], [0, 0, -10], { tpsPct: 50, removedPoints: 10 }],
])('at TPS %j, the deltas %j have the lean risk %j', (tpsBreakpoints, deltas, expectedRisk) => {
  const diff = diffTables(
    createColumnTable(tpsBreakpoints, [0, 0, 0]),
    createColumnTable(tpsBreakpoints, deltas),
  );
  expect(diff.leanRisk).toEqual(expectedRisk && { rpm: 6000, ...expectedRisk });
});

test('a moved breakpoint removes fuel although no cell changes', () => {
  const oldTable = { rpmBreakpoints: [2000, 4000], tpsBreakpoints: [100], cells: [[0, 30]] };

  expect(diffTables(oldTable, { ...oldTable, rpmBreakpoints: [2000, 8000] })).toMatchObject({
    hasSameAxes: false,
    cellChanges: [{ rpm: 4000, tpsPct: 100, oldValue: 30, newValue: 10 }],
    largestRemoval: 20,
    leanRisk: { rpm: 4000, tpsPct: 100, removedPoints: 20 },
  });
});

test('on any two grids, the figures are those of the list, and swapping the tables swaps them', () => {
  checkProperty(
    fc.property(trimTableArbitrary, trimTableArbitrary, (oldTable, newTable) => {
      const { cellChanges, largestAddition, largestRemoval } = diffTables(oldTable, newTable);

      const deltas = cellChanges.map(({ oldValue, newValue }) => newValue - oldValue);
      expect(largestAddition).toBe(Math.max(0, ...deltas));
      expect(diffTables(newTable, oldTable)).toMatchObject({
        largestAddition: largestRemoval,
        largestRemoval: largestAddition,
      });
    }),
    50,
  );
});

test('the same slope on a finer grid is no change', () => {
  const diff = diffTables(
    createColumnTable([0, 100], [0, 20]),
    createColumnTable([0, 25, 100], [0, 5, 20]),
  );
  expect(diff).toMatchObject({ hasSameAxes: false, cellChanges: [] });
});
