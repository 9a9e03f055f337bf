import fc from 'fast-check';
import sum from 'lodash/sum';
import { simulateRide } from '../../../../dev/simulator/engine/simulateRide';
import { trimTableArbitrary } from '../../../../test/support/arbitraries';
import { checkProperty } from '../../../../test/support/checkProperty';
import { interpolateTrim } from '../../fuelMap/interpolation';
import { findTrimTableViolation } from '../../fuelMap/trimTableRules';
import { suggestTrims } from '../suggestTrims';
import { getDefaultTargetAfr } from '../targetAfr';
import { buildSamples, createTable } from './sessionBuilder';

const TARGET_AFR = 13.7;

const createSession = (trim, ...segments) => ({
  trimTable: createTable(trim),
  samples: buildSamples(...segments),
});

const suggest = (sessions, overrides) =>
  suggestTrims({
    trimTable: createTable(),
    sessions,
    targetAfrByRow: Array(3).fill(TARGET_AFR),
    ...overrides,
  });

test('default targets follow the throttle', () => {
  expect([0, 20, 40, 60, 80, 100].map(getDefaultTargetAfr)).toEqual([
    13.7, 13.7, 13.4, 13.2, 13, 13,
  ]);
});

test('scales the fuel that the ride’s own table delivered, and changes no other cell', async () => {
  const { cells } = await suggest([createSession(20, [60, { afr: TARGET_AFR * 1.1 }])]);
  expect(cells).toEqual([
    [0, 0, 0, 0],
    [0, 32, 0, 0],
    [0, 0, 0, 0],
  ]);
});

test('pools rides on different maps', async () => {
  const { cells } = await suggest([
    createSession(0, [60, { afr: TARGET_AFR * 1.1 }]),
    createSession(5, [60, { rpm: 6000 }]),
  ]);
  expect(cells[1]).toEqual([0, 10, 5, 0]);
});

test.each([
  [17.5, 25],
  [10.5, 2],
])('AFR %d moves a trim of 10 no further than %d', async (afr, expectedTrim) => {
  expect((await suggest([createSession(10, [60, { afr }])])).cells[1][1]).toBe(expectedTrim);
});

test.each([
  [5, 1.05, 0, 5],
  [5, 0.95, 0, 0],
  [5, 1.05, 12, 12],
  [20, 0.95, 0, -5],
])(
  'under load, %d s at %d × target turns %d into %d',
  async (seconds, afrRatio, editedTrim, expectedTrim) => {
    const ride = createSession(0, [seconds, { tpsPct: 60, afr: TARGET_AFR * afrRatio }]);
    expect((await suggest([ride], { trimTable: createTable(editedTrim) })).cells[2][1]).toBe(
      expectedTrim,
    );
  },
);

test('a short rich pull at half throttle removes no fuel through the row below it', async () => {
  const ride = createSession(0, [5, { tpsPct: 50, afr: TARGET_AFR * 0.9 }]);
  expect((await suggest([ride])).cells).toEqual(createTable().cells);
});

test.each(['rpm', 'tpsPct', 'afr'])('one NaN %s does not spread to the cells', async (key) => {
  const leanSegment = [30, { afr: TARGET_AFR * 1.1 }];
  const ride = createSession(0, leanSegment, [0.1, { [key]: NaN }], leanSegment);
  expect((await suggest([ride])).cells[1]).toEqual([0, 10, 0, 0]);
});

test('a slope in a lean area is not extrapolated into removing fuel', async () => {
  const ride = createSession(
    0,
    [60, { afr: TARGET_AFR * 1.12 }],
    [15, { rpm: 4600, afr: TARGET_AFR * 1.04 }],
  );
  expect(Math.min(...(await suggest([ride])).cells.flat())).toBe(0);
});

test('two isolated seconds change nothing', async () => {
  expect((await suggest([createSession(0, [2, { afr: 15 }])])).cells).toEqual(createTable().cells);
});

test('a misfire in a tenth of the samples does not move the cell', async () => {
  expect((await suggest([createSession(0, [45], [10, { afr: 17 }], [45])])).cells[1][1]).toBe(0);
});

test('a row that is switched off stays as it is, and its samples are counted', async () => {
  const result = await suggest([createSession(0, [60, { afr: 15 }])], {
    targetAfrByRow: [13.7, null, 13.2],
  });
  expect(result).toMatchObject({
    cells: createTable().cells,
    usedSampleCount: 0,
    rejectionCounts: { rowDisabled: 598 },
  });
});

test('a row that is switched off is not changed by samples beside it', async () => {
  const { cells } = await suggest([createSession(0, [60, { tpsPct: 45, afr: 15 }])], {
    targetAfrByRow: [13.7, null, 13.2],
  });
  expect(cells[1]).toEqual([0, 0, 0, 0]);
  expect(cells[2][1]).toBeGreaterThan(0);
});

test.each([[[]], [[createSession(0)]]])(
  'no samples suggest nothing (case %#)',
  async (sessions) => {
    const trimTable = createTable(3);
    expect(await suggest(sessions, { trimTable })).toMatchObject({
      cells: trimTable.cells,
      usedSampleCount: 0,
    });
  },
);

test('refuses a target list of the wrong length', async () => {
  await expect(suggest([], { targetAfrByRow: [13.7] })).rejects.toThrow('must have 3');
});

test('pages give the same result as one array', async () => {
  const ride = createSession(0, [30, { afr: 14.4 }], [30, { tpsPct: 45, afr: 13 }]);
  async function readPages(onPage) {
    await onPage(ride.samples.slice(0, 301));
    await onPage(ride.samples.slice(301));
  }
  expect(await suggest([{ ...ride, samples: readPages }])).toEqual(await suggest([ride]));
});

test('stops after the batch in which it is aborted', async () => {
  const controller = new AbortController();
  const suggestion = suggest([createSession(0, [600])], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(suggestion).rejects.toThrow('aborted after 1000 samples');
});

test('on any grids the result is valid, within the limits, idempotent and counts every sample', async () => {
  const samples = simulateRide({
    seed: 1,
    trimTable: createTable(),
    minuteCount: 3,
    sampleRateHz: 5,
  });
  await checkProperty(
    fc.asyncProperty(trimTableArbitrary, trimTableArbitrary, async (trimTable, appliedTable) => {
      const sessions = [{ trimTable: appliedTable, samples }];
      const targetAfrByRow = trimTable.tpsBreakpoints.map(getDefaultTargetAfr);

      const { cells, usedSampleCount, rejectionCounts } = await suggestTrims({
        trimTable,
        sessions,
        targetAfrByRow,
      });

      const suggestedTable = { ...trimTable, cells };
      expect(findTrimTableViolation(suggestedTable)).toBeNull();
      expect(usedSampleCount + sum(Object.values(rejectionCounts))).toBe(samples.length);
      expect(
        (await suggestTrims({ trimTable: suggestedTable, sessions, targetAfrByRow })).cells,
      ).toEqual(cells);
      trimTable.tpsBreakpoints.forEach((tpsPct, rowIndex) => {
        trimTable.rpmBreakpoints.forEach((rpm, columnIndex) => {
          const trim = cells[rowIndex][columnIndex];
          if (trim === trimTable.cells[rowIndex][columnIndex]) return;
          const change = trim - interpolateTrim(appliedTable, rpm, tpsPct);
          expect(change).toBeGreaterThanOrEqual(-8);
          expect(change).toBeLessThanOrEqual(15);
        });
      });
    }),
    15,
  );
});
