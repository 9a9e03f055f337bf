import { createChannelSummarizer } from '../channelSummary';

function summarizeValues(values: [number, number | null][], bucketDurationMs = 60_000) {
  const summarizer = createChannelSummarizer(bucketDurationMs);
  values.forEach(([t, value]) => summarizer.addValue(t, value));
  return summarizer.getSummary();
}

/** The first and last `t` of each unbroken line. */
function getLineSpans(values: [number, number | null][], bucketDurationMs: number) {
  const lines: number[][] = [[]];
  for (const [t, value] of summarizeValues(values, bucketDurationMs)!.points) {
    if (value === null) lines.push([]);
    else lines.at(-1)!.push(t);
  }
  return lines.map((timesMs) => [timesMs[0], timesMs.at(-1)]);
}

const createConstantValues = (count: number) =>
  Array.from({ length: count }, (_, index): [number, number | null] => [index * 50, 3000]);

test('keeps single-sample peaks at their own time', () => {
  const values = createConstantValues(12_000);
  values[777][1] = 11_000;
  values[778][1] = 900;

  const { points, min, max } = summarizeValues(values)!;

  expect([min, max]).toEqual([900, 11_000]);
  expect(points.filter(([, value]) => value !== 3000)).toEqual([values[777], values[778]]);
  expect(points).toHaveLength(22);
});

describe.each([500, 60_000])('with buckets of %i ms', (bucketDurationMs) => {
  test('breaks the line where samples are missing', () => {
    const values = createConstantValues(201).filter(([t]) => t <= 3000 || t >= 6000);
    expect(getLineSpans(values, bucketDurationMs)).toEqual([
      [0, 3000],
      [6000, 10_000],
    ]);
  });

  test('breaks the line at a null value', () => {
    const values = createConstantValues(201);
    values[100][1] = null;
    expect(getLineSpans(values, bucketDurationMs)).toEqual([
      [0, 4950],
      [5050, 10_000],
    ]);
  });
});

test('skips nulls but not zeros in the statistics', () => {
  const values = [null, 0, -4, null, 10].map((value, t): [number, number | null] => [t, value]);
  expect(summarizeValues(values)).toMatchObject({ min: -4, max: 10, mean: 2 });
  expect(summarizeValues([[0, null]])).toBeNull();
});
