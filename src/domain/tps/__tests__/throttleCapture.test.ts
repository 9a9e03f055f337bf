import { evaluateSteadiness, inferFullScaleCounts } from '../throttleCapture';

describe('evaluateSteadiness', () => {
  test.each([
    ['noise', [201, 199, 200, 202, 200], 200],
    ['a high spike', [200, 200, 1023, 201, 200], 200],
    ['a dropout', [900, 901, 900, 899, 0], 900],
    ['readings exactly 5 counts from the median', [195, 195, 200, 205, 205], 200],
    ['readings of different digit counts', [998, 1001, 999, 1002, 1000], 1000],
    ['movement before the last five readings', [500, 400, 300, 200, 200, 200, 200, 200], 200],
    ['fractional counts', [200.4, 200.6, 200.6, 200.7, 200.9], 201],
  ])('is steady with %s', (_name, rawReadings, medianRaw) => {
    expect(evaluateSteadiness(rawReadings)).toEqual({ status: 'steady', medianRaw });
  });

  test.each([
    ['two spikes', [200, 1023, 200, 0, 200]],
    ['two readings 6 counts from the median', [194, 200, 200, 200, 206]],
    ['a slow ramp', [200, 203, 206, 209, 212]],
  ])('is moving with %s', (_name, rawReadings) => {
    expect(evaluateSteadiness(rawReadings)).toEqual({ status: 'moving' });
  });

  test('needs five readings', () => {
    expect(evaluateSteadiness([200, 200, 200, 200])).toEqual({ status: 'measuring' });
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
