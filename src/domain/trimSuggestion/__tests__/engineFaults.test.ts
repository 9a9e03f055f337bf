import { createSession, SAMPLE_RATES_HZ, computeSuggestion } from './sessionBuilder';

const SENSORS = SAMPLE_RATES_HZ.flatMap((sampleRateHz) =>
  [0, 1000].map((sensorDelayMs) => ({ sampleRateHz, sensorDelayMs })),
);

const repeatSegments = (count, ...segments) => Array(count).fill(segments).flat();

describe.each(SENSORS)('at $sampleRateHz Hz with a sensor delay of $sensorDelayMs ms', (sensor) => {
  const suggestFromSegments = (...segments) => computeSuggestion([createSession(segments, sensor)]);

  test('a slope between lean readings is not extrapolated into removing fuel', async () => {
    const { changes } = await suggestFromSegments(
      [15, { rpm: 7600, tpsPct: 100, afr: 13.4 }],
      [15, { rpm: 7850, tpsPct: 100, afr: 14.2 }],
    );
    expect(Math.min(...changes)).toBeGreaterThan(0);
    expect(Math.max(...changes)).toBeGreaterThanOrEqual(6);
  });

  test('lean roll-ons gain fuel', async () => {
    const rollOn = [4, { rpm: [6600, 7400], tpsPct: [40, 100], afr: 16.8 }];
    const cruise = [6, { rpm: 6000, tpsPct: 40, afr: 13.4 }];
    const { getCell, findings } = await suggestFromSegments(...repeatSegments(3, rollOn, cruise));
    expect(getCell(7000, 60).change).toBeGreaterThanOrEqual(8);
    expect(getCell(7000, 80).change).toBeGreaterThanOrEqual(8);
    expect(getCell(6000, 40).change).toBeLessThanOrEqual(2);
    expect(findings[0]).toBe('leanUnderLoad');
  });

  test('repeated rich pulls lose fuel, and the cruise between them does not', async () => {
    const pull = [6, { rpm: [4000, 10_000], tpsPct: 100, afr: 11.4 }];
    const braking = [3, { rpm: [10_000, 4000], tpsPct: 0, afr: 20 }];
    const { getCell, findings } = await suggestFromSegments(
      ...repeatSegments(3, [8], pull, braking),
    );
    for (const rpm of [6000, 7000, 8000, 9000]) expect(getCell(rpm, 100).change).toBe(-8);
    expect(getCell(4000, 20).reason).toBe('onTarget');
    expect(findings).toEqual(['changesSuggested']);
  });

  test.each([18.3, 60])('AFR %d under load is lean past measuring', async (afr) => {
    const { getCell, findings, changes } = await suggestFromSegments(
      [60],
      [8, { rpm: 7000, tpsPct: 40, afr }],
    );
    expect(getCell(7000, 40).reason).toBe('leanPastMeasuring');
    expect(findings).toEqual(['leanUnderLoad', 'leanPastMeasuring']);
    expect(changes).toEqual([]);
  });

  test.each([
    ['on a cold engine', { coolantC: 30 }],
    ['in one of many passes', {}],
  ])('lean under load is reported %s', async (_name, values) => {
    const load = { rpm: 7000, tpsPct: 80, afr: 13 };
    const { findings } = await suggestFromSegments(
      [4, { ...load, afr: 16.5, ...values }],
      [60, load],
    );
    expect(findings[0]).toBe('leanUnderLoad');
    expect(findings).not.toContain('onTarget');
  });

  test.each([2, 5])(
    'engine braking at a resting throttle of %d %% changes nothing',
    async (tpsPct) => {
      const { changes, findings } = await suggestFromSegments([
        12,
        { rpm: [7000, 3000], tpsPct, afr: 16.2 },
      ]);
      expect(changes).toEqual([]);
      expect(findings).toContain('throttleRestsOpen');
    },
  );

  test.each([6000, 11_500])('a rev limiter at %d rpm is not lean', async (limitRpm) => {
    const { changes, findings } = await suggestFromSegments(
      [5, { rpm: [limitRpm - 3000, limitRpm], tpsPct: 100, afr: 13 }],
      [4, { rpm: (index) => limitRpm + (index % 2 ? 80 : -80), tpsPct: 100, afr: 17 }],
    );
    expect(changes).toEqual([]);
    expect(findings).not.toContain('leanUnderLoad');
  });

  test('a pull that ends lean at a constant RPM is not taken for a limiter', async () => {
    const { findings } = await suggestFromSegments(
      [5, { rpm: [6000, 9000], tpsPct: 100, afr: 13 }],
      [6, { rpm: 9000, tpsPct: 100, afr: 17 }],
    );
    expect(findings[0]).toBe('leanUnderLoad');
  });

  test('pulls that are lean for their last second are not taken for a limiter', async () => {
    const { findings } = await suggestFromSegments(
      ...repeatSegments(
        3,
        [8],
        [4, { rpm: [4000, 8000], tpsPct: 100, afr: 13 }],
        [1, { rpm: [8000, 9000], tpsPct: 100, afr: 16.5 }],
        [3, { rpm: [9000, 4000], tpsPct: 0, afr: 20 }],
      ),
    );
    expect(findings[0]).toBe('leanUnderLoad');
  });

  test('a lean surge where the engine ran well before is not taken for a limiter', async () => {
    const { findings } = await suggestFromSegments(
      [5, { rpm: [5000, 7000], tpsPct: 80, afr: 13 }],
      [4, { rpm: 7000, tpsPct: 80, afr: 13 }],
      [4, { rpm: (index) => 7000 - (index % 2) * 160, tpsPct: 80, afr: 17 }],
    );
    expect(findings[0]).toBe('leanUnderLoad');
  });

  test.each([
    [16.5, 6000],
    [16.5, 6300],
    [15, 6000],
    [15, 6300],
  ])('AFR %d at %d rpm is not averaged out by rich riding in its cell', async (afr, rpm) => {
    const { getCell, findings } = await suggestFromSegments(
      [24, { rpm: 6000, tpsPct: 80, afr: 11 }],
      [8, { rpm, tpsPct: 80, afr }],
    );
    expect(findings[0]).toBe('leanUnderLoad');
    expect(getCell(6000, 80).change).toBeGreaterThanOrEqual(0);
  });

  test.each([11.5, 13])('one lean pull is not averaged out by nine at AFR %d', async (afr) => {
    const createPull = (pullAfr) => [
      [8],
      [6, { rpm: [4000, 10_000], tpsPct: 100, afr: pullAfr }],
      [3, { rpm: [10_000, 4000], tpsPct: 0, afr: 20 }],
    ];
    const { getCell, findings } = await suggestFromSegments(
      ...repeatSegments(9, ...createPull(afr)),
      ...createPull(15),
    );
    expect(findings[0]).toBe('leanUnderLoad');
    for (const rpm of [6000, 7000, 8000, 9000])
      expect(getCell(rpm, 100).change).toBeGreaterThanOrEqual(0);
  });

  test.each([
    [6600, 0],
    [7000, -8],
  ])('with lean readings at %d rpm, a rich cell at 6000 rpm changes by %d', async (rpm, change) => {
    const { getCell } = await suggestFromSegments(
      [30, { rpm: 6000, tpsPct: 80, afr: 11.5 }],
      [5, { rpm: 9000, tpsPct: 80, afr: 13 }],
      [10, { rpm, tpsPct: 80, afr: 19 }],
    );
    expect(getCell(6000, 80).change).toBe(change);
  });

  test('a cell that is crossed after a rich one loses no fuel', async () => {
    const { getCell } = await suggestFromSegments(
      [5, { afr: 10.5 }],
      [1, { tpsPct: 10 }],
      [1, { tpsPct: 5 }],
    );
    expect(getCell(4000, 10).change).toBe(0);
  });

  test.each([5, 30])('%d s at the rich limit under load is not on target', async (seconds) => {
    const load = { rpm: [6800, 7200], tpsPct: 80, afr: 13 };
    const { getCell, findings } = await suggestFromSegments(
      [60],
      [5, load],
      [seconds, { ...load, afr: 10, isAfrConstant: true }],
    );
    expect(getCell(7000, 80)).toMatchObject({
      trim: 0,
      reason: 'richPastMeasuring',
      mixture: 'rich',
    });
    expect(findings).toEqual(['richPastMeasuring']);
  });

  test('steep lean readings between breakpoints gain fuel', async () => {
    const { getCell } = await suggestFromSegments(
      [15, { rpm: 7200, tpsPct: 88, afr: 13.5 }],
      [15, { rpm: 7400, tpsPct: 88, afr: 14.1 }],
    );
    expect(getCell(7000, 80).change).toBeGreaterThanOrEqual(4);
  });

  test('a sensor with 0.1 steps is not stuck', async () => {
    const { getCell } = await suggestFromSegments(
      ...[14.2, 14.3, 14.4].map((afr) => [5, { tpsPct: 80, afr, isAfrConstant: true }]),
    );
    expect(getCell(4000, 80).change).toBe(10);
  });

  test('the end of a fuel cut is not lean under load', async () => {
    const { changes, findings } = await suggestFromSegments(
      ...repeatSegments(5, [3, { tpsPct: 0, afr: 20 }], [4, { tpsPct: 100, afr: 13 }]),
    );
    expect(changes).toEqual([]);
    expect(findings).not.toContain('leanUnderLoad');
  });
});

test('a band at 14.7 above leaner light load is not a closed loop', async () => {
  const segments = [5, 10, 15, 20, 35, 40].map((tpsPct) => [
    40,
    { rpm: [3000, 6000], tpsPct, afr: tpsPct > 30 ? 14.7 : 15.3 },
  ]);
  const { findings, getCell } = await computeSuggestion([createSession(segments)]);
  expect(findings).not.toContain('closedLoop');
  expect(getCell(4000, 40).change).toBeGreaterThanOrEqual(8);
});
