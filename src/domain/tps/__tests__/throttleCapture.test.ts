import times from 'lodash/times';
import { createRandom } from '../../../../dev/simulator/random';
import { evaluateSteadiness, inferFullScaleCounts, trimToWindow } from '../throttleCapture';

const evaluateCounts = (counts: number[], intervalMs = 200) =>
  evaluateSteadiness(
    trimToWindow(counts.map((tpsRaw, index) => ({ tpsRaw, timeMs: index * intervalMs }))),
  );

describe('evaluateSteadiness', () => {
  test.each([
    ['noise', [201, 199, 200, 202, 200], 200],
    ['a high spike', [200, 200, 1023, 201, 200], 200],
    ['a dropout', [900, 901, 900, 0, 899], 900],
    ['readings exactly 5 counts from the median', [195, 205, 200, 205, 195], 200],
    ['readings of different digit counts', [998, 1001, 999, 1002, 1000], 1000],
    ['movement before the window', [500, 400, 300, 200, 200, 200, 200, 200], 200],
    ['fractional counts', [200.4, 200.6, 200.6, 200.7, 200.9], 201],
  ])('is steady with %s', (_name, counts, medianRaw) => {
    expect(evaluateCounts(counts)).toEqual({ status: 'steady', medianRaw });
  });

  test.each([
    ['two spikes', [200, 1023, 200, 0, 200]],
    ['two readings 6 counts from the median', [200, 194, 200, 206, 200]],
    ['a jump in the latest reading', [600, 600, 600, 600, 900]],
    ['a creep of 10 counts a second', [208, 206, 204, 202, 200]],
  ])('is moving with %s', (_name, counts) => {
    expect(evaluateCounts(counts)).toEqual({ status: 'moving' });
  });

  test.each([
    [4, 300],
    [8, 100],
  ])('needs more than %i readings %i ms apart', (readingCount, intervalMs) => {
    expect(evaluateCounts(Array(readingCount).fill(200), intervalMs).status).toBe('measuring');
    expect(evaluateCounts(Array(readingCount + 1).fill(200), intervalMs).status).toBe('steady');
  });

  test('is steady in over 90 % of windows with noise of 1.5 counts', () => {
    const random = createRandom(1);
    const results = times(1000, () =>
      evaluateCounts(
        times(9, () => Math.round(200 + random.getNormal(1.5))),
        100,
      ),
    );

    expect(results.filter(({ status }) => status === 'steady').length).toBeGreaterThan(900);
  });
});

test.each([
  [0, 1024],
  [1023, 1024],
  [1100, 4096],
  [4095, 4096],
  [50_000, 65_536],
])('inferFullScaleCounts(%i) is %i', (maxRaw, expectedCounts) => {
  expect(inferFullScaleCounts(maxRaw)).toBe(expectedCounts);
});
