import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { simulateRide } from '../../../../dev/simulator/engine/simulateRide';
import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { listCellPositions } from '../../fuelMap/trimTable';
import { createSessionCondenser } from '../../trimSuggestion/condense/tuningCondenser';
import { createCoverageCounter } from '../coverage';

const { trimTable } = DEFAULT_OPTIONS;
const CELL = { rowIndex: 5, columnIndex: 7 };

/** At 10 Hz in `CELL`. The AFR varies, because a constant one is a stuck sensor. */
const buildSteadySamples = (durationSeconds, changes = {}) =>
  Array.from({ length: durationSeconds * 10 }, (_, index) => ({
    t: index * 100,
    rpm: trimTable.rpmBreakpoints[CELL.columnIndex],
    tpsPct: trimTable.tpsBreakpoints[CELL.rowIndex],
    afr: 13.4 + (index % 3) * 0.2,
    coolantC: 90,
    intakeC: 30,
    batteryV: 14,
    ...changes,
  }));

test('counts the time that the suggestion uses', () => {
  const samples = simulateRide({ seed: 1, trimTable, minuteCount: 10, sampleRateHz: 10 });
  const condenser = createSessionCondenser();
  samples.forEach(condenser.add);
  const usableBins = condenser.finish().bins.filter(({ kind }) => kind === 'usable');
  const countCoverage = createCoverageCounter();

  const coverage = chunk(samples, 10)
    .map((page) => countCoverage(page, trimTable))
    .at(-1);

  expect(coverage.usableSeconds / sumBy(usableBins, 'seconds')).toBeCloseTo(1, 1);
});

test('a held cell rises through the levels, and the grid changes only with a level', () => {
  const countCoverage = createCoverageCounter();
  const grids = [
    ...new Set(buildSteadySamples(30).map((sample) => countCoverage([sample], trimTable).grid)),
  ];

  expect(grids.map(({ levels }) => levels[CELL.rowIndex][CELL.columnIndex])).toEqual([0, 1, 2, 3]);
  expect(listCellPositions(grids.at(-1).levels, (level) => level > 0)).toEqual([CELL]);
});

test.each([
  ['a cold engine', { coolantC: 30 }],
  ['a fuel cut', { tpsPct: 0, afr: 21 }],
  ['a stuck sensor', { afr: 14.5 }],
  ['an uncalibrated throttle', { tpsPct: null }],
])('%s covers nothing', (_description, changes) => {
  const { grid, usableSeconds } = createCoverageCounter()(
    buildSteadySamples(30, changes),
    trimTable,
  );
  expect([usableSeconds, Math.max(...grid.levels.flat())]).toEqual([0, 0]);
});
