import fc from 'fast-check';
import range from 'lodash/range';
import { checkProperty } from '../../../../test/support/checkProperty';
import { computeMaxShiftPct, computeTpsPct } from '../tpsCalibration';

const RANGE = { closedRaw: 200, openRaw: 900 };

describe('computeTpsPct', () => {
  test.each([
    [550, 50],
    [200, 0],
    [150, 0],
    [900, 100],
    [950, 100],
  ])('converts %i counts to %i percent', (tpsRaw, expectedPct) => {
    expect(computeTpsPct(tpsRaw, RANGE)).toBe(expectedPct);
  });

  test.each([null, { closedRaw: 200, openRaw: 299 }, { closedRaw: 900, openRaw: 200 }])(
    'returns null for range %j',
    (tpsRange) => {
      expect(computeTpsPct(250, tpsRange)).toBeNull();
      expect(computeMaxShiftPct(tpsRange, RANGE)).toBeNull();
    },
  );
});

test('computeMaxShiftPct equals the maximum over every raw value', () => {
  const rangeArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 400 }), fc.integer({ min: 100, max: 600 }))
    .map(([closedRaw, travelCounts]) => ({ closedRaw, openRaw: closedRaw + travelCounts }));

  checkProperty(
    fc.property(rangeArbitrary, rangeArbitrary, (oldRange, newRange) => {
      const shiftsPct = range(1024).map((tpsRaw) =>
        Math.abs(computeTpsPct(tpsRaw, newRange)! - computeTpsPct(tpsRaw, oldRange)!),
      );
      expect(computeMaxShiftPct(oldRange, newRange)).toBeCloseTo(Math.max(...shiftsPct));
    }),
  );
});
