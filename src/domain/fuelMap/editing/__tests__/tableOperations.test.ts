import fc from 'fast-check';
import range from 'lodash/range';
import { applyTableOperation } from '../tableOperations';
import { getCell, mapCells } from '../../trimTable';
import { findTrimTableViolation } from '../../trimTableRules';
import { checkProperty } from '../../../../../test/support/checkProperty';
import {
  selectedTableArbitrary,
  tableOperationArbitrary,
} from '../../../../../test/support/editArbitraries';

function applyToRow(trims, operation) {
  const table = { rpmBreakpoints: range(trims.length), tpsBreakpoints: [0], cells: [trims] };
  return applyTableOperation(table, [trims.map(() => true)], operation);
}

test('percent scales the fuel delivered', () => {
  expect(applyToRow([20, 0, -20], { kind: 'percent', amount: 10 }).value).toEqual([[32, 10, -12]]);
});

test.each([
  [10, 5, 16],
  [-10, 5, -6],
  [0, 0.5, 1],
  [0, -0.5, -1],
  [0, -0.4, 0],
])(
  'percent turns %d with %d %% into %d: halves round away from zero',
  (trim, amount, expectedTrim) => {
    expect(applyToRow([trim], { kind: 'percent', amount }).value).toEqual([[expectedTrim]]);
  },
);

test('percent equals integer arithmetic for every trim and every amount', () => {
  const mismatches = [];
  for (const trim of range(-50, 51)) {
    for (const tenths of range(-1000, 1001)) {
      const thousandths = BigInt((100 + trim) * (1000 + tenths) - 100_000);
      const roundedTrim = Number((thousandths + (thousandths < 0 ? -500n : 500n)) / 1000n);
      const expectedTrim = Math.abs(roundedTrim) <= 50 ? roundedTrim : undefined;
      const actualTrim = applyToRow([trim], { kind: 'percent', amount: tenths / 10 }).value?.[0][0];
      if (!Object.is(actualTrim, expectedTrim)) mismatches.push({ trim, tenths, actualTrim });
    }
  }
  expect(mismatches).toEqual([]);
});

test.each([
  [{ kind: 'add', amount: 5 }, '1 cell would leave the range -50 to 50.'],
  [{ kind: 'add', amount: 6 }, '2 cells would leave the range -50 to 50.'],
  [{ kind: 'percent', amount: -1 }, '1 cell would leave the range -50 to 50.'],
])('refuses %j as a whole and counts the cells out of range', (operation, message) => {
  expect(applyToRow([46, 45, 0, -50], operation)).toEqual({ isValid: false, message });
});

test('an accepted operation gives a valid table, and changes neither its input nor an unselected cell', () => {
  checkProperty(
    fc.property(
      selectedTableArbitrary,
      tableOperationArbitrary,
      ({ table, selection }, operation) => {
        const inputJson = JSON.stringify([table, selection]);
        const { isValid, value: cells } = applyTableOperation(table, selection, operation);
        fc.pre(isValid);
        const maskSelection = (grid) =>
          mapCells(grid, (trim, position) => (getCell(selection, position) ? null : trim));

        expect(findTrimTableViolation({ ...table, cells })).toBeNull();
        expect(maskSelection(cells)).toEqual(maskSelection(table.cells));
        expect(JSON.stringify([table, selection])).toBe(inputJson);
      },
    ),
  );
});

test('set assigns every selected cell, and add offsets them', () => {
  const trimArbitrary = fc.integer({ min: -50, max: 50 });
  checkProperty(
    fc.property(
      selectedTableArbitrary,
      trimArbitrary,
      trimArbitrary,
      ({ table, selection }, firstTrim, secondTrim) => {
        const fillSelection = (newTrim) =>
          mapCells(table.cells, (trim, position) =>
            getCell(selection, position) ? newTrim : trim,
          );

        const cells = applyTableOperation(table, selection, {
          kind: 'set',
          amount: firstTrim,
        }).value;
        const addition = { kind: 'add', amount: secondTrim - firstTrim };

        expect(cells).toEqual(fillSelection(firstTrim));
        expect(applyTableOperation({ ...table, cells }, selection, addition).value).toEqual(
          fillSelection(secondTrim),
        );
      },
    ),
  );
});
