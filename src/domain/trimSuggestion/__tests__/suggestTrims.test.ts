import { createSession, createTable, computeSuggestion } from './sessionBuilder';
import { getDefaultTargetAfr } from '../targetAfr';

const TARGET_AFR = 13.7;

const disableRow = (disabledTpsPct) => ({
  targetAfrByRow: createTable().tpsBreakpoints.map((tpsPct) =>
    tpsPct === disabledTpsPct ? null : getDefaultTargetAfr(tpsPct),
  ),
});

test('default targets follow the throttle', () => {
  expect([0, 20, 40, 60, 80, 100].map(getDefaultTargetAfr)).toEqual([
    13.7, 13.7, 13.4, 13.2, 13, 13,
  ]);
});

test('scales the fuel that the ride’s own table delivered, and tapers out around it', async () => {
  const { getCell } = await computeSuggestion([
    createSession([[60, { afr: TARGET_AFR * 1.1 }]], { trim: 20 }),
  ]);
  expect(getCell(4000, 20)).toMatchObject({
    trim: 32,
    change: 12,
    reason: 'changed',
    mixture: 'lean',
  });
  expect(getCell(5000, 20)).toMatchObject({ change: 7, reason: 'tapered', measuredAfr: null });
  expect(getCell(7000, 20)).toMatchObject({ trim: 20, reason: 'notMeasured' });
});

test('pools rides on different maps, and reports the AFR that the latest map gives', async () => {
  const { getCell } = await computeSuggestion([
    createSession([[60, { afr: TARGET_AFR * 1.1 }]]),
    createSession([[60, { rpm: 8000 }]], { trim: 5 }),
  ]);
  expect(getCell(4000, 20).trim).toBe(10);
  expect(getCell(4000, 20).measuredAfr).toBeCloseTo((TARGET_AFR * 1.1) / 1.05);
  expect(getCell(8000, 20)).toMatchObject({ trim: 5, reason: 'onTarget' });
});

test('long rich rides do not outvote a later lean one', async () => {
  const { getCell } = await computeSuggestion([
    createSession([[300, { afr: 12.5 }]]),
    createSession([[10, { afr: 15.2 }]]),
  ]);
  expect(getCell(4000, 20).change).toBeGreaterThanOrEqual(8);
});

test.each([
  [17.5, 25],
  [10.5, 2],
])('AFR %d moves a trim of 10 no further than %d', async (afr, expectedTrim) => {
  const { getCell } = await computeSuggestion([createSession([[60, { afr }]], { trim: 10 })]);
  expect(getCell(4000, 20).trim).toBe(expectedTrim);
});

test.each([
  [20, 1.05, 0, 5, 'changed'],
  [20, 1.05, 12, 12, 'changed'],
  [5, 0.9, 0, 0, 'removalWithheld'],
  [20, 0.95, 0, -5, 'changed'],
])(
  'under load, %d s at %d × target turns %d into %d',
  async (seconds, afrRatio, editedTrim, trim, reason) => {
    const session = createSession([[seconds, { tpsPct: 80, afr: 13 * afrRatio }]]);
    const { getCell } = await computeSuggestion([session], { trimTable: createTable(editedTrim) });
    expect(getCell(4000, 80)).toMatchObject({ trim, reason });
  },
);

test('a few seconds in one cell give a smaller change than a minute', async () => {
  const getChange = async (seconds) =>
    (await computeSuggestion([createSession([[seconds, { afr: 16 }]])])).getCell(4000, 20).change;
  expect(await getChange(1)).toBeLessThan(8);
  expect([await getChange(4), await getChange(60)]).toEqual([10, 15]);
});

test('a misfire in a tenth of the samples does not move the cell', async () => {
  const { changes } = await computeSuggestion([createSession([[45], [10, { afr: 17 }], [45]])]);
  expect(changes).toEqual([]);
});

test.each([
  [60, 'onTarget'],
  [5, 'tooLittleData'],
])('%d s within 1 %% of the target is %s', async (seconds, finding) => {
  expect(await computeSuggestion([createSession([[seconds, { afr: 13.8 }]])])).toMatchObject({
    findings: [finding],
    changes: [],
  });
});

test.each([
  [1.02, [0, 0]],
  [0.98, [2, -2]],
])('one cell at 1.02 and one at %d × target change by %j', async (afrRatio, expectedChanges) => {
  const { getCell } = await computeSuggestion([
    createSession([
      [60, { afr: TARGET_AFR * 1.02 }],
      [60, { rpm: 8000, afr: TARGET_AFR * afrRatio }],
    ]),
  ]);
  expect([4000, 8000].map((rpm) => getCell(rpm, 20).change)).toEqual(expectedChanges);
});

test.each([
  [20, 1.04, 0],
  [20, 1.1, 10],
  [80, 1.04, 4],
])(
  'on a tuned map, a cell at %d %% throttle that is briefly at %d × target changes by %d',
  async (tpsPct, afrRatio, change) => {
    const afr = getDefaultTargetAfr(tpsPct);
    const session = createSession([
      [120, { tpsPct, afr }],
      [5, { rpm: 8000, tpsPct, afr: afr * afrRatio }],
    ]);
    const { getCell } = await computeSuggestion(Array(4).fill(session));
    expect(getCell(8000, tpsPct).change).toBe(change);
  },
);

test('a lean cell at the largest trim is not on target', async () => {
  const session = createSession([[60, { tpsPct: 80, afr: 13.6 }]], { trim: 50 });
  const { getCell, findings } = await computeSuggestion([session]);
  expect(getCell(4000, 80)).toMatchObject({ trim: 50, reason: 'atTrimLimit' });
  expect(findings).not.toContain('onTarget');
});

test('a row that is switched off stays as it is, and its samples are counted', async () => {
  expect(
    await computeSuggestion([createSession([[60, { afr: 15.5 }]])], disableRow(20)),
  ).toMatchObject({
    changes: [],
    usedSampleCount: 0,
    rejectionCounts: { rowDisabled: 598 },
  });
});

test('a row that is switched off neither follows nor limits its neighbour', async () => {
  const { getCell } = await computeSuggestion(
    [createSession([[60, { tpsPct: 40, afr: 16 }]])],
    disableRow(20),
  );
  expect(getCell(4000, 20)).toMatchObject({ trim: 0, reason: 'rowOff' });
  expect(getCell(4000, 40).trim).toBe(15);
});

test.each([[[]], [[createSession([])]]])(
  'no samples suggest nothing (case %#)',
  async (sessions) => {
    const trimTable = createTable(3);
    expect(await computeSuggestion(sessions, { trimTable })).toMatchObject({
      cells: trimTable.cells,
      findings: ['tooLittleData'],
    });
  },
);

test('refuses a target list of the wrong length', async () => {
  await expect(computeSuggestion([], { targetAfrByRow: [13.7] })).rejects.toThrow('must have 9');
});

test('stops after the batch in which it is aborted', async () => {
  const controller = new AbortController();
  const suggestion = computeSuggestion([createSession([[600]])], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(suggestion).rejects.toThrow('aborted after 400 samples');
});

test('pages give the same result as one array', async () => {
  const session = createSession([
    [30, { afr: 14.4 }],
    [30, { tpsPct: 45, afr: 13 }],
  ]);
  async function readPages(onPage) {
    await onPage(session.samples.slice(0, 301));
    await onPage(session.samples.slice(301));
  }
  const { cellAnalyses } = await computeSuggestion([session]);
  expect(await computeSuggestion([{ ...session, samples: readPages }])).toMatchObject({
    cellAnalyses,
  });
});
