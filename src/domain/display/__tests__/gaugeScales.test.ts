import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/checkProperty';
import { AFR_RANGE, getGaugePositionPct, getRpmScale } from '../gaugeScales';

test.each([
  [0, 4000, 1000],
  [5500, 6000, 1000],
  [8000, 8000, 1000],
  [12_000, 12_000, 2000],
  [12_500, 14_000, 2000],
  [17_500, 18_000, 3000],
])('a map to %i rpm gets a dial to %i in steps of %i', (topRpm, max, labelStepRpm) => {
  expect(getRpmScale(topRpm)).toEqual({ min: 0, max, labelStepRpm });
});

test('every dial covers its map in 4 to 8 whole steps', () => {
  checkProperty(
    fc.property(fc.oneof(fc.nat(30_000), fc.nat()), (topRpm) => {
      const { max, labelStepRpm } = getRpmScale(topRpm);
      expect(max).toBeGreaterThanOrEqual(topRpm);
      expect([4, 5, 6, 7, 8]).toContain(max / labelStepRpm);
    }),
  );
});

test.each([
  [7, 0],
  [14, 50],
  [15, 62.5],
  [25, 100],
])('AFR %d is at %d % of the scale', (afr, expectedPositionPct) => {
  expect(getGaugePositionPct(afr, AFR_RANGE)).toBe(expectedPositionPct);
});
