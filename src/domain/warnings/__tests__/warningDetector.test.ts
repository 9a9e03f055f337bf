import { buildSession, listEpisodes } from './sessionBuilder';

const FULL_THROTTLE = { tpsPct: 100, afr: 13 };
const FUEL_CUT = { tpsPct: 0, afr: 20 };
const LEAN_PULL = { tpsPct: 100, afr: 15.5 };
const getPullValues = (seconds) => ({ ...FULL_THROTTLE, rpm: 6000 + 1000 * seconds });
const getOscillatingValues = (seconds) => ({
  tpsPct: 100,
  afr: 16.5,
  rpm: 9000 + 120 * Math.sin(41 * seconds),
});

describe.each([2, 5, 15, 50])('at %i Hz', (sampleRateHz) => {
  const detectEpisodes = (segments, settings) =>
    listEpisodes(buildSession([[2, {}], ...segments, [3, {}]], sampleRateHz), settings);

  test.each([
    ['caution', { tpsPct: 60, afr: 14.8 }],
    ['caution', { tpsPct: 40, afr: 16 }],
    ['danger', { rpm: 9500, tpsPct: 100, afr: 14.9 }],
    ['danger', { tpsPct: 33, afr: 17 }],
    ['danger', { tpsPct: 40, afr: null, overRangeAfr: 99 }],
  ])('reports one episode of %s for %j', (severity, values) => {
    const episodes = detectEpisodes([[4, values]]);

    const { tpsPct, afr } = values;
    expect(episodes).toMatchObject([{ kind: 'lean', severity, startMs: 2000, tpsPct, afr }]);
    expect(episodes[0].endMs).toBeCloseTo(6000 - 1000 / sampleRateHz);
  });

  test.each([
    ['a lean cruise', [[9, { tpsPct: 25, afr: 17 }]]],
    ['a stopped engine', [[9, { rpm: 0, tpsPct: 100, afr: 20 }]]],
    ['an uncalibrated throttle', [[9, { tpsPct: null, afr: 17 }]]],
    ['no AFR', [[9, { tpsPct: 100, afr: null }]]],
    [
      'the spike of an opening',
      [
        [0.6, { tpsPct: 100, afr: 17 }],
        [3, FULL_THROTTLE],
      ],
    ],
    [
      'a fuel cut that the sensor shows for another second',
      [
        [3, FUEL_CUT],
        [1, { ...FUEL_CUT, tpsPct: 100 }],
        [3, FULL_THROTTLE],
      ],
    ],
    [
      'one bad frame',
      [
        [3, FULL_THROTTLE],
        [1 / sampleRateHz, { tpsPct: 100, afr: 24, coolantC: 150 }],
        [3, FULL_THROTTLE],
      ],
    ],
    [
      'a rev limiter',
      [
        [3, getPullValues],
        [5, getOscillatingValues],
      ],
    ],
    [
      'a rev limiter in a low gear',
      [
        [2, (seconds) => ({ ...FULL_THROTTLE, rpm: 4600 + 2200 * seconds })],
        [5, getOscillatingValues],
      ],
    ],
    [
      'a rev limiter while the throttle closes',
      [
        [3, getPullValues],
        [1, getOscillatingValues],
        [0.5, (seconds) => ({ ...getOscillatingValues(1 + seconds), tpsPct: 32, afr: 18 })],
      ],
    ],
    [
      'a reading between two cuts of a rev limiter',
      [
        [3, getPullValues],
        [1, getOscillatingValues],
        [0.5, (seconds) => ({ ...getOscillatingValues(1 + seconds), afr: 14.1 })],
      ],
    ],
    ['under 2 s of heat', [[1.9, { coolantC: 125 }]]],
  ])('ignores %s', (_description, segments) => {
    expect(detectEpisodes(segments)).toEqual([]);
  });

  test('fuel starvation at the top of a pull is not taken for a rev limiter', () => {
    const getStarvationValues = (seconds) => ({ ...getPullValues(3 + seconds), afr: 16.5 });
    expect(
      detectEpisodes([
        [3, getPullValues],
        [1.5, getStarvationValues],
      ]),
    ).toMatchObject([{ severity: 'danger' }]);
  });

  test.each([
    [
      'after the engine ran well at that RPM',
      [
        [4, { ...FULL_THROTTLE, rpm: 9100 }],
        [3, getOscillatingValues],
      ],
    ],
    ['that lasts longer than anyone stays on a limiter', [[9, getOscillatingValues]]],
  ])('reports a lean surge at the highest RPM %s', (_description, segments) => {
    expect(detectEpisodes([[3, getPullValues], ...segments])).toMatchObject([
      { severity: 'danger' },
    ]);
  });

  test('each lean roll-on is one episode, with its leanest sample', () => {
    const getRollOnValues = (seconds) => ({
      tpsPct: 40 + 15 * seconds,
      afr: seconds === 3 ? 17.2 : 16.5,
    });
    expect(
      detectEpisodes([
        [4, getRollOnValues],
        [6, {}],
        [4, getRollOnValues],
      ]),
    ).toMatchObject([{ focusMs: 5000, tpsPct: 85, afr: 17.2, targetAfr: 13 }, { focusMs: 15_000 }]);
  });

  test('a throttle that never rests does not hide a very lean engine', () => {
    const moveThrottle = (seconds) => ({ tpsPct: 65 + 25 * Math.sin(9 * seconds), afr: 17 });
    expect(detectEpisodes([[1.5, moveThrottle]])).toHaveLength(1);
  });

  test.each([
    [12.2, true, 13.8, 1],
    [12.2, false, 13.8, 1],
    [14, true, 14.9, 0],
  ])(
    'with a target of %d (enabled: %s), AFR %d has %i episodes',
    (targetAfr, isEnabled, afr, count) => {
      const storedTargets = [{ tpsPct: 100, afr: targetAfr, isEnabled }];
      expect(detectEpisodes([[4, { tpsPct: 100, afr }]], { storedTargets })).toHaveLength(count);
    },
  );

  test.each([
    [109.4, {}, []],
    [109.6, {}, ['caution']],
    [109.6, { tempUnit: 'fahrenheit' }, []],
    [109.8, { tempUnit: 'fahrenheit' }, ['caution']],
    [140, {}, ['danger']],
    [140, { hotLimitC: 160 }, []],
  ])('%d °C with %j has the severities %j', (coolantC, settings, severities) => {
    const episodes = detectEpisodes([[2.5, { coolantC }]], settings);
    expect(episodes).toMatchObject(
      severities.map((severity) => ({ kind: 'hot', severity, coolantC })),
    );
  });
});

test('two short faults around a gap in the data do not add up', () => {
  const samples = buildSession([[10, { ...LEAN_PULL, coolantC: 120 }]]);
  expect(listEpisodes(samples.filter(({ t }) => t < 900 || t > 9000))).toEqual([]);
});

test('missing readings within a fault do not hide it', () => {
  const samples = buildSession([[3, { ...LEAN_PULL, coolantC: 120 }]]).map((sample, index) =>
    index % 4 === 3 ? { ...sample, rpm: null, afr: null, coolantC: null } : sample,
  );
  expect(listEpisodes(samples)).toMatchObject([{ kind: 'lean' }, { kind: 'hot' }]);
});
