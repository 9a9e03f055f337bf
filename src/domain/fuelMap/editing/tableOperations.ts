import { formatCount } from '../../../utils/format';
import type { CellSelection } from './cellSelection';
import { acceptInput, rejectInput, type InputResult } from '../../input/inputResult';
import type { NumberRule } from '../../input/numberInput';
import {
  interpolateSelection,
  smoothSelection,
  type InterpolationDirection,
} from './selectionBlending';
import { getCell, mapCells, TRIM_RULE, type TrimTable } from '../trimTable';

export type AmountOperationKind = 'add' | 'percent' | 'set';

export type TableOperation =
  | { kind: AmountOperationKind; amount: number }
  | { kind: 'interpolate'; direction: InterpolationDirection }
  | { kind: 'smooth' };

export const AMOUNT_RULES: Record<AmountOperationKind, NumberRule> = {
  add: { min: -100, max: 100, decimalPlaces: 0 },
  percent: { min: -100, max: 100, decimalPlaces: 1 },
  set: TRIM_RULE,
};

/**
 * Makes an exact half round as one. It is far above the floating-point error of any operation
 * (about 1e-13), and far below the step between two percent results (1e-3).
 */
const HALF_TOLERANCE = 1e-10;

function roundHalfAwayFromZero(trim: number): number {
  // Adding 0 turns -0 into 0.
  return Math.sign(trim) * Math.round(Math.abs(trim) + HALF_TOLERANCE) + 0;
}

function computeUnroundedCells(
  table: TrimTable,
  selection: CellSelection,
  operation: TableOperation,
) {
  const mapSelectedCells = (transformTrim: (trim: number) => number) =>
    mapCells(table.cells, (trim, position) =>
      getCell(selection, position) ? transformTrim(trim) : trim,
    );
  switch (operation.kind) {
    case 'add':
      return mapSelectedCells((trim) => trim + operation.amount);
    case 'percent':
      // Scales the fuel delivered, not the trim, so a positive amount never removes fuel.
      return mapSelectedCells((trim) => ((100 + trim) * (100 + operation.amount)) / 100 - 100);
    case 'set':
      return mapSelectedCells(() => operation.amount);
    case 'interpolate':
      return interpolateSelection(table, selection, operation.direction);
    case 'smooth':
      return smoothSelection(table, selection);
  }
}

/** Returns all cells after `operation`. It is rejected as a whole if any trim would be out of range. */
export function applyTableOperation(
  table: TrimTable,
  selection: CellSelection,
  operation: TableOperation,
): InputResult<number[][]> {
  const { min, max } = TRIM_RULE;
  const cells = mapCells(computeUnroundedCells(table, selection, operation), roundHalfAwayFromZero);
  const outOfRangeCount = cells.flat().filter((trim) => trim < min || trim > max).length;
  if (outOfRangeCount === 0) return acceptInput(cells);
  return rejectInput(
    `${formatCount(outOfRangeCount, 'cell')} would leave the range ${min} to ${max}.`,
  );
}
