import fc from 'fast-check';
import { mapCells } from '../../src/domain/fuelMap/trimTable';
import { trimTableArbitrary } from './arbitraries';

/** Any valid table with a selection of any shape, from scattered cells to the whole grid. */
export const selectedTableArbitrary = fc
  .tuple(
    trimTableArbitrary,
    fc.uint8Array({ minLength: 256, maxLength: 256 }),
    fc.constantFrom(64, 160, 230, 256),
  )
  .map(([table, bytes, threshold]) => ({
    table,
    selection: mapCells(
      table.cells,
      (_trim, { rowIndex, columnIndex }) => bytes[rowIndex * 16 + columnIndex] < threshold,
    ),
  }));

export const directionArbitrary = fc.constantFrom('rpm', 'tps', 'both');

export const tableOperationArbitrary = fc.oneof(
  fc.record({ kind: fc.constantFrom('add', 'percent'), amount: fc.integer({ min: -5, max: 5 }) }),
  fc.record({ kind: fc.constant('set'), amount: fc.integer({ min: -50, max: 50 }) }),
  fc.record({ kind: fc.constant('interpolate'), direction: directionArbitrary }),
  fc.constant({ kind: 'smooth' }),
);
