import { findNearestIndex, interpolateTrim } from '../interpolation';
import { hashTrimTable } from '../trimTable';
import { findTrimTableViolation } from '../trimTableRules';

const TABLE = {
  rpmBreakpoints: [2000, 4000, 6000],
  tpsBreakpoints: [0, 2.5],
  cells: [
    [0, -3, 12],
    [50, -50, 1],
  ],
};

test('hashes the protocol’s test vector', () => {
  expect(hashTrimTable(TABLE)).toBe(
    '8f0b18e71eaea59b80b7941c6228b051a0765475f1216d3af8110f16c2e2c026',
  );
});

test('accepts trims at both limits', () => {
  expect(findTrimTableViolation(TABLE)).toBeNull();
});

test.each([
  [
    {
      cells: [
        [0, 0, 0],
        [0, 51, 0],
      ],
    },
    ['cells', 1, 1],
    'whole number from -50 to 50',
  ],
  [
    {
      cells: [
        [0.5, 0, 0],
        [0, 0, 0],
      ],
    },
    ['cells', 0, 0],
    'whole number from -50 to 50',
  ],
  [
    {
      cells: [
        [0, 0, 0],
        [0, 0],
      ],
    },
    ['cells'],
    'one trim for each',
  ],
  [{ rpmBreakpoints: [2000, 2000, 6000] }, ['rpmBreakpoints', 1], 'must increase'],
  [{ tpsBreakpoints: [0, 101] }, ['tpsBreakpoints', 1], 'from 0 to 100'],
  [{ rpmBreakpoints: [] }, ['rpmBreakpoints'], '1 to 16'],
  [{ rpmBreakpoints: [...Array(17).keys()] }, ['rpmBreakpoints'], '1 to 16'],
])('locates the violation in %j', (changes, expectedPath, expectedText) => {
  expect(findTrimTableViolation({ ...TABLE, ...changes })).toMatchObject({
    path: expectedPath,
    message: expect.stringContaining(expectedText),
  });
});

test.each([
  [4000, 0, -3],
  [5000, 0, 4.5],
  [3000, 1.25, -0.75],
  [0, 100, 50],
  [9000, 0, 12],
])('interpolates %d rpm at %d percent throttle to %d', (rpm, tpsPct, expectedTrim) => {
  expect(interpolateTrim(TABLE, rpm, tpsPct)).toBeCloseTo(expectedTrim);
});

test.each([
  [0, 0],
  [2999, 0],
  [3000, 1],
  [4000, 1],
  [9000, 2],
])('the breakpoint nearest to %d rpm has index %d', (rpm, expectedIndex) => {
  expect(findNearestIndex(TABLE.rpmBreakpoints, rpm)).toBe(expectedIndex);
});
