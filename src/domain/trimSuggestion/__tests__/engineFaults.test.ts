import { interpolateTrim } from '../../fuelMap/interpolation';
import {
  buildSamples,
  createSession,
  createTable,
  SAMPLE_RATES_HZ,
  suggest,
} from './sessionBuilder';

const SENSORS = SAMPLE_RATES_HZ.flatMap((sampleRateHz) =>
  [0, 1000].map((sensorDelayMs) => ({ sampleRateHz, sensorDelayMs })),
);

const repeatSegments = (count, ...segments) => Array(count).fill(segments).flat();

describe.each(SENSORS)('at $sampleRateHz Hz with a sensor delay of $sensorDelayMs ms', (sensor) => {
  const suggestFrom = (...segments) => suggest([createSession(segments, sensor)]);

  test('a slope between lean readings is not extrapolated into removing fuel', async () => {
    const { changes } = await suggestFrom(
      [15, { rpm: 7600, tpsPct: 100, afr: 13.4 }],
      [15, { rpm: 7850, tpsPct: 100, afr: 14.2 }],
    );
    expect(Math.min(...changes)).toBeGreaterThan(0);
    expect(Math.max(...changes)).toBeGreaterThanOrEqual(6);
  });

  test('lean roll-ons gain fuel', async () => {
    const rollOn = [4, { rpm: [6600, 7400], tpsPct: [40, 100], afr: 16.8 }];
    const cruise = [6, { rpm: 6000, tpsPct: 40, afr: 13.4 }];
    const { getCell, findings } = await suggestFrom(...repeatSegments(3, rollOn, cruise));
    expect(getCell(7000, 60).change).toBeGreaterThanOrEqual(8);
    expect(getCell(7000, 80).change).toBeGreaterThanOrEqual(8);
    expect(getCell(6000, 40).change).toBeLessThanOrEqual(2);
    expect(findings[0]).toBe('leanUnderLoad');
  });

  test('repeated rich pulls lose fuel, and the cruise between them does not', async () => {
    const pull = [6, { rpm: [4000, 10_000], tpsPct: 100, afr: 11.4 }];
    const braking = [3, { rpm: [10_000, 4000], tpsPct: 0, afr: 20 }];
    const { getCell, findings } = await suggestFrom(...repeatSegments(3, [8], pull, braking));
    for (const rpm of [6000, 7000, 8000, 9000]) expect(getCell(rpm, 100).change).toBe(-8);
    expect(getCell(4000, 20).reason).toBe('onTarget');
    expect(findings).toEqual(['changesSuggested']);
  });

  test.each([18.3, 60])('AFR %d under load is lean past measuring', async (afr) => {
    const { getCell, findings, changes } = await suggestFrom(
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
    const { findings } = await suggestFrom([4, { ...load, afr: 16.5, ...values }], [60, load]);
    expect(findings[0]).toBe('leanUnderLoad');
    expect(findings).not.toContain('onTarget');
  });

  test.each([2, 5])(
    'engine braking at a resting throttle of %d %% changes nothing',
    async (tpsPct) => {
      const { changes, findings } = await suggestFrom([
        12,
        { rpm: [7000, 3000], tpsPct, afr: 16.2 },
      ]);
      expect(changes).toEqual([]);
      expect(findings).toContain('throttleRestsOpen');
    },
  );

  test.each([6000, 11_500])('a rev limiter at %d rpm is not lean', async (limitRpm) => {
    const { changes, findings } = await suggestFrom(
      [5, { rpm: [limitRpm - 3000, limitRpm], tpsPct: 100, afr: 13 }],
      [4, { rpm: (index) => limitRpm + (index % 2 ? 80 : -80), tpsPct: 100, afr: 17 }],
    );
    expect(changes).toEqual([]);
    expect(findings).not.toContain('leanUnderLoad');
  });

  test('a pull that ends lean at a constant RPM is not taken for a limiter', async () => {
    const { findings } = await suggestFrom(
      [5, { rpm: [6000, 9000], tpsPct: 100, afr: 13 }],
      [6, { rpm: 9000, tpsPct: 100, afr: 17 }],
    );
    expect(findings[0]).toBe('leanUnderLoad');
  });

  test('pulls that are lean for their last second are not taken for a limiter', async () => {
    const { findings } = await suggestFrom(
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
    const { findings } = await suggestFrom(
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
    const { getCell, findings } = await suggestFrom(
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
    const { getCell, findings } = await suggestFrom(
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
    const { getCell } = await suggestFrom(
      [30, { rpm: 6000, tpsPct: 80, afr: 11.5 }],
      [5, { rpm: 9000, tpsPct: 80, afr: 13 }],
      [10, { rpm, tpsPct: 80, afr: 19 }],
    );
    expect(getCell(6000, 80).change).toBe(change);
  });

  test('a cell that is crossed after a rich one loses no fuel', async () => {
    const { getCell } = await suggestFrom(
      [5, { afr: 10.5 }],
      [1, { tpsPct: 10 }],
      [1, { tpsPct: 5 }],
    );
    expect(getCell(4000, 10).change).toBe(0);
  });

  test.each([5, 30])('%d s at the rich limit under load is not on target', async (seconds) => {
    const load = { rpm: [6800, 7200], tpsPct: 80, afr: 13 };
    const { getCell, findings } = await suggestFrom(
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
    const { getCell } = await suggestFrom(
      [15, { rpm: 7200, tpsPct: 88, afr: 13.5 }],
      [15, { rpm: 7400, tpsPct: 88, afr: 14.1 }],
    );
    expect(getCell(7000, 80).change).toBeGreaterThanOrEqual(4);
  });

  test('a sensor with 0.1 steps is not stuck', async () => {
    const { getCell } = await suggestFrom(
      ...[14.2, 14.3, 14.4].map((afr) => [5, { tpsPct: 80, afr, isAfrConstant: true }]),
    );
    expect(getCell(4000, 80).change).toBe(10);
  });

  test('the end of a fuel cut is not lean under load', async () => {
    const { changes, findings } = await suggestFrom(
      ...repeatSegments(5, [3, { tpsPct: 0, afr: 20 }], [4, { tpsPct: 100, afr: 13 }]),
    );
    expect(changes).toEqual([]);
    expect(findings).not.toContain('leanUnderLoad');
  });
});

const SELECTIONS = {
  'all rides': (sessions) => suggest(sessions),
  'the latest ride and its history': (sessions) =>
    suggest(sessions.slice(-1), { earlierSessions: sessions.slice(0, -1) }),
  'the latest ride alone': (sessions) => suggest(sessions.slice(-1)),
};

/** Tunes for six rounds. `getSegments` receives the table of each ride. */
async function tuneRepeatedly(selectionName, getSegments) {
  const sessions = [];
  let result = { cells: createTable().cells };
  while (sessions.length < 6) {
    const trimTable = { ...createTable(), cells: result.cells };
    sessions.push({ trimTable, samples: buildSamples(getSegments(trimTable)) });
    result = await SELECTIONS[selectionName](sessions);
  }
  return result;
}

/** `getAfr` receives the trim of the cell. */
async function tuneCell(selectionName, { rpm, tpsPct }, getAfr) {
  const { getCell } = await tuneRepeatedly(selectionName, (trimTable) => {
    const afr = getAfr(interpolateTrim(trimTable, rpm, tpsPct));
    return [[20, { rpm, tpsPct, afr: (index) => afr + 0.3 * Math.sin(index) }]];
  });
  return getCell(rpm, tpsPct);
}

describe.each(Object.keys(SELECTIONS))('six rounds from %s', (selectionName) => {
  test('leave a closed-loop cell alone', async () => {
    const cell = await tuneCell(selectionName, { rpm: 3000, tpsPct: 20 }, () => 14.7);
    expect(cell).toMatchObject({ trim: 0, reason: 'closedLoop' });
  });

  test('do not make a cell lean to correct rich riding beside its breakpoint', async () => {
    const { getCell } = await tuneRepeatedly(selectionName, (trimTable) => {
      const afr = (13 * 90) / (100 + interpolateTrim(trimTable, 6400, 88));
      return [[30, { rpm: 6400, tpsPct: 88, afr }]];
    });
    expect(getCell(6000, 80).trim).toBeLessThanOrEqual(-8);
    expect(getCell(6000, 80).trim).toBeGreaterThanOrEqual(-13);
  });

  test('bring a very rich cell to its target', async () => {
    const getAfr = (trim) => (13 * 80) / (100 + trim);
    const cell = await tuneCell(selectionName, { rpm: 6000, tpsPct: 80 }, getAfr);
    expect(cell).toMatchObject({ trim: -20, reason: 'onTarget' });
  });

  test('bring a very lean cell to its target', async () => {
    const getAfr = (trim) => (13.7 * 126) / (100 + trim);
    const cell = await tuneCell(selectionName, { rpm: 3000, tpsPct: 20 }, getAfr);
    expect(cell).toMatchObject({ trim: 26, reason: 'onTarget' });
  });
});

describe.each(Object.keys(SELECTIONS).slice(0, 2))('with %s, fuel is added only once', (name) => {
  test.each([
    ['an exhaust leak', { rpm: 2000, tpsPct: 5 }, 16, 15, 'unresponsive'],
    ['fuel starvation', { rpm: 9000, tpsPct: 100 }, 14.3, 10, 'unresponsive'],
    ['a closed loop that reads 14.4', { rpm: 4000, tpsPct: 10 }, 14.4, 5, 'closedLoop'],
  ])('to %s', async (_fault, point, afr, trim, reason) => {
    const cell = await tuneCell(name, point, () => afr);
    expect(cell).toMatchObject({ trim, reason });
    expect(cell.measuredAfr).toBeCloseTo(afr, 1);
  });
});

test('fuel starvation that short pulls cross gets one round of fuel in total', async () => {
  const pull = [3, { rpm: [6500, 10_500], tpsPct: 100, afr: 15.3 }];
  const { cells, findings } = await tuneRepeatedly('all rides', () => [pull]);
  expect(Math.max(...cells.flat())).toBeLessThanOrEqual(15);
  expect(findings).toEqual(['leanUnderLoad', 'unresponsive', 'tooLittleData']);
});

test('a sensor that reads rich whatever the trim removes one round of fuel in total', async () => {
  const pull = [3, { rpm: [6500, 10_500], tpsPct: 100, afr: 11.6 }];
  const { cells } = await tuneRepeatedly('all rides', () => repeatSegments(2, [5], pull));
  expect(Math.min(...cells.flat())).toBe(-8);
});

test.each(Object.keys(SELECTIONS))(
  'the edge of a closed loop gains at most 8 from %s',
  async (name) => {
    const { getCell } = await tuneRepeatedly(name, (trimTable) => [
      [30, { tpsPct: 18, afr: (index) => 14.7 + 0.3 * Math.sin(index) }],
      [120, { tpsPct: 27, afr: (13.6 * 116) / (100 + interpolateTrim(trimTable, 4000, 27)) }],
    ]);
    expect(getCell(4000, 20)).toMatchObject({ trim: 8, reason: 'closedLoop' });
  },
);

const createLoadSession = (seconds, trim, afr) =>
  createSession([[seconds, { tpsPct: 80, afr }]], { trim });

test('an engine that turns lean after it was tuned gains fuel again', async () => {
  const { getCell } = await suggest([
    createLoadSession(60, 0, 13.8),
    createLoadSession(60, 6, 13),
    createLoadSession(60, 6, 14.2),
  ]);
  expect(getCell(4000, 80)).toMatchObject({ change: 10, reason: 'changed' });
});

test('a cell that was not ridden again gains no second round from the same readings', async () => {
  const { getCell } = await suggest([
    createSession([[30, { rpm: 4000, afr: 17.3 }]]),
    createSession([[30, { rpm: 6000, afr: 14.2 }]], { trim: 15 }),
    createSession([[30, { rpm: 6000, afr: 16 }]], { trim: 15 }),
  ]);
  expect(getCell(4000, 20).change).toBe(0);
  expect(getCell(6000, 20).change).toBeGreaterThanOrEqual(8);
});

test('without a history, an exhaust leak stops once no trim could reach the target', async () => {
  const cell = await tuneCell('the latest ride alone', { rpm: 2000, tpsPct: 5 }, () => 16);
  expect(cell).toMatchObject({ trim: 30, reason: 'unresponsive' });
});

test('a repaired fault is no longer reported, and its fuel is removed again', async () => {
  const sessions = [
    createLoadSession(30, 0, 19),
    createLoadSession(30, 0, 15),
    createLoadSession(30, 15, 15),
    createLoadSession(30, 15, 11.3),
  ];
  const { getCell, findings } = await suggest(sessions);
  expect(getCell(4000, 80).change).toBe(-8);
  expect(findings).toEqual(['changesSuggested']);
});

test('a band at 14.7 above leaner light load is not a closed loop', async () => {
  const segments = [5, 10, 15, 20, 35, 40].map((tpsPct) => [
    40,
    { rpm: [3000, 6000], tpsPct, afr: tpsPct > 30 ? 14.7 : 15.3 },
  ]);
  const { findings, getCell } = await suggest([createSession(segments)]);
  expect(findings).not.toContain('closedLoop');
  expect(getCell(4000, 40).change).toBeGreaterThanOrEqual(8);
});
