import { createUniformTable, startReportApp } from '../../../../test/support/reportApp';
import { computeSharePct } from '../../../domain/report/mixtureScore';

const ON_TARGET = [90, {}];
const LEAN_CRUISE = [90, { afr: 15.6 }];
const CLOSED_LOOP = [120, { rpm: 3000, tpsPct: 10, afr: (index) => 14.7 + 0.1 * Math.sin(index) }];
const createLoadSegment = (afr, seconds = 6) => [seconds, { rpm: 7000, tpsPct: 80, afr }];
const createCoolantSegment = (coolantC) => [10, { coolantC }];

test.each([
  ['a ride on target', [ON_TARGET], 'onTarget', 'keepMap'],
  ['a lean cruise', [LEAN_CRUISE], 'needsTuning', 'applyChanges'],
  ['a brief rich area', [[600, {}], createLoadSegment(11.5, 15)], 'needsTuning', 'applyChanges'],
  ['a short ride', [[15, {}]], 'notEnoughData', 'tooShort'],
  ['idling on target', [[300, { rpm: 1500, tpsPct: 0 }]], 'notEnoughData', 'tooShort'],
  ['a cold engine', [[90, { coolantC: 30 }]], 'notEnoughData', 'samplesRejected'],
  ['closed loop alone', [CLOSED_LOOP], 'notEnoughData', 'closedLoop'],
  ['no samples', [], 'notEnoughData', 'noSamples'],
  ['a lean load that never warned', [ON_TARGET, createLoadSegment(14)], 'leanUnderLoad', 'addFuel'],
  ['a very lean load', [ON_TARGET, createLoadSegment(16.5)], 'dangerouslyLean', 'addFuel'],
  [
    'a load past measuring',
    [ON_TARGET, createLoadSegment(19)],
    'dangerouslyLean',
    'leanPastMeasuring',
  ],
  [
    'a cruise past measuring',
    [ON_TARGET, [30, { rpm: 6000, afr: 19 }]],
    'needsInspection',
    'leanPastMeasuring',
  ],
  [
    'a cruise at the rich limit',
    [ON_TARGET, [30, { rpm: 6000, afr: 9.5 }]],
    'needsInspection',
    'richPastMeasuring',
  ],
  ['a hot engine on target', [ON_TARGET, createCoolantSegment(113)], 'hot', 'keepMap'],
  ['an overheated engine', [LEAN_CRUISE, createCoolantSegment(125)], 'overheated', 'applyChanges'],
  [
    'lean and overheated',
    [ON_TARGET, createLoadSegment(14), createCoolantSegment(125)],
    'leanAndOverheated',
    'addFuel',
  ],
])('judges %s, in agreement with its suggestion', async (_name, segments, verdict, advice) => {
  const { loadReport } = await startReportApp();

  const report = await loadReport(segments);

  expect([report.verdict, report.advice]).toEqual([verdict, advice]);
  expect(report.tune?.changeCount > 0).toBe(['applyChanges', 'addFuel'].includes(advice));
});

test('names what was not tested, and does not count closed loop against the map', async () => {
  const { loadReport } = await startReportApp();

  const report = await loadReport([CLOSED_LOOP, [60, { rpm: 6000, tpsPct: 60, afr: 13.2 }]]);

  const cells = report.tune.cells.flat();
  expect([report.verdict, computeSharePct(cells)]).toEqual(['onTarget', 100]);
  expect(report.untestedRange).toEqual({ aboveRpm: 6000, aboveTpsPct: 60 });
  expect(cells.filter(({ state }) => state === 'closedLoop')).toMatchObject([
    { rpm: 3000, tpsPct: 10 },
  ]);
});

test.each([
  ['closer', 16.5, 15.3, 8, [0, 0]],
  ['worse', 13.7, 12.7, 8, [100, 0]],
  ['needsTuning', 15.6, 15.55, 1, [0, 0]],
])(
  'says %s from the cells that both maps were ridden in',
  async (verdict, previousAfr, afr, trim, [previousSharePct, sharePct]) => {
    const { addSession, loadReport } = await startReportApp();
    await addSession([[90, { afr: previousAfr }]]);

    const report = await loadReport([[90, { afr }], createLoadSegment(13, 200)], {
      trimTable: createUniformTable(trim),
    });

    expect(report.verdict).toBe(verdict);
    expect(report.tune.previousMap).toMatchObject({
      name: 'Original, version 1',
      comparison: { previousSharePct, sharePct },
    });
  },
);

test.each([
  ['changes wait', createLoadSegment(11.5, 20), 'needsTuning', 'applyEarlierChanges'],
  ['a lean area remains', createLoadSegment(19), 'notEnoughData', 'retestEarlierProblem'],
])('gives no all-clear while %s from an earlier ride', async (_name, segment, verdict, advice) => {
  const { addSession, loadReport } = await startReportApp();
  await addSession([ON_TARGET, segment]);

  expect(await loadReport([ON_TARGET])).toMatchObject({ verdict, advice });
});

test('an area that ignored its trim comes before changes elsewhere', async () => {
  const { addSession, loadReport } = await startReportApp();
  await addSession([LEAN_CRUISE]);

  const report = await loadReport([LEAN_CRUISE, createLoadSegment(11.5, 20)], {
    trimTable: createUniformTable(14),
  });

  expect(report).toMatchObject({ verdict: 'needsInspection', advice: 'unresponsive' });
  expect(report.tune.findings).toContain('changesSuggested');
});

test('a ride without a usable map is never on target, and still reports lean running', async () => {
  const { app, addSession, loadReport } = await startReportApp();
  const damagedId = await addSession([ON_TARGET]);
  app.storage.query("update sessions set spoof_settings = '{'");

  expect([
    await app.services.sessionReports.load(damagedId),
    await loadReport([ON_TARGET], { trimTable: null }),
    await loadReport([ON_TARGET, createLoadSegment(16.5)], { trimTable: null }),
  ]).toMatchObject([
    { verdict: 'notEnoughData', advice: 'damaged' },
    { verdict: 'notEnoughData', advice: 'noTrimTable' },
    { verdict: 'dangerouslyLean', advice: 'noTrimTable' },
  ]);
});

test('groups episodes by area of the map, worst first', async () => {
  const { loadReport } = await startReportApp();
  const cruise = [30, {}];
  const episodes = [
    createCoolantSegment(113),
    [6, { rpm: 3000, tpsPct: 80, afr: 14.5 }],
    createLoadSegment(15.5),
    createLoadSegment(16.5),
    createCoolantSegment(114),
  ];

  const report = await loadReport([...episodes.flatMap((segment) => [cruise, segment]), cruise]);

  expect(report.episodeGroups).toMatchObject([
    { episodeCount: 2, worst: { rpm: 7000, afr: expect.closeTo(16.5, 1) } },
    { episodeCount: 1, worst: { rpm: 3000 } },
    { episodeCount: 2, worst: { coolantC: 114 } },
  ]);
});
