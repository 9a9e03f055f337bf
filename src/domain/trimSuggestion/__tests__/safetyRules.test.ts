import fc from 'fast-check';
import sum from 'lodash/sum';
import { trimTableArbitrary } from '../../../../test/support/arbitraries';
import { checkProperty } from '../../../../test/support/checkProperty';
import { findNearestIndex, resampleTrimTable } from '../../fuelMap/interpolation';
import { getCell, isSameCell, listCellPositions, listTrimChanges } from '../../fuelMap/trimTable';
import { findTrimTableViolation } from '../../fuelMap/trimTableRules';
import { getDefaultTargetAfr } from '../targetAfr';
import { buildSamples, SAMPLE_RATES_HZ, computeSuggestion } from './sessionBuilder';

const RUN_COUNT = 40;

const createAfrArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

const createSegmentArbitrary = (overrides = {}, minSeconds = 1) =>
  fc.tuple(
    fc.integer({ min: minSeconds, max: 15 }),
    fc.record({
      rpm: fc.integer({ min: 1000, max: 14_000 }),
      tpsPct: fc.integer({ min: 0, max: 100 }),
      afr: createAfrArbitrary(10.5, 19),
      ...overrides,
    }),
  );

const sessionArbitrary = fc.record({
  trimTable: trimTableArbitrary,
  segments: fc.array(createSegmentArbitrary(), { minLength: 1, maxLength: 12, size: 'max' }),
  sampleRateHz: fc.constantFrom(...SAMPLE_RATES_HZ),
  sensorDelayMs: fc.constantFrom(0, 500, 1000),
});

const createSession = (config) => ({
  trimTable: config.trimTable,
  samples: buildSamples(config.segments, config),
});

/** The last argument is the predicate. It receives a ride, then a value of each other argument. */
const checkSessions = (...inputs) =>
  checkProperty(fc.asyncProperty(sessionArbitrary, ...inputs), RUN_COUNT);

const findCell = ({ rpmBreakpoints, tpsBreakpoints }, { rpm, tpsPct }) => ({
  rowIndex: findNearestIndex(tpsBreakpoints, tpsPct),
  columnIndex: findNearestIndex(rpmBreakpoints, rpm),
});

const listOwnAfrs = ({ trimTable, segments }, position) =>
  segments.flatMap(([, values]) =>
    isSameCell(findCell(trimTable, values), position) ? values.afr : [],
  );

/** Gaps separate the segments, so that every reading belongs to exactly one of them. */
const createSessionWithGaps = (config) => ({
  trimTable: config.trimTable,
  samples: config.segments.flatMap((segment, index) =>
    buildSamples([segment], config).map((sample) => ({
      ...sample,
      t: sample.t + index * 20_000,
    })),
  ),
});

test('a cell loses fuel, or gains more than 7, only on its own readings', () =>
  checkSessions(async (config) => {
    const { cells } = await computeSuggestion([createSessionWithGaps(config)]);
    for (const { position, oldTrim, newTrim } of listTrimChanges(config.trimTable.cells, cells)) {
      const targetAfr = getDefaultTargetAfr(config.trimTable.tpsBreakpoints[position.rowIndex]);
      const afrs = listOwnAfrs(config, position);
      if (newTrim < oldTrim) expect(Math.min(...afrs)).toBeLessThan(targetAfr);
      if (newTrim > oldTrim + 7) expect(Math.max(...afrs)).toBeGreaterThan(targetAfr);
    }
  }));

test('every change agrees with the measured AFR that is shown beside it', () =>
  checkSessions(async (config) => {
    const { cellAnalyses } = await computeSuggestion([createSession(config)]);
    const contradictions = cellAnalyses
      .flat()
      .filter(
        ({ change, measuredAfr, targetAfr }) =>
          measuredAfr && change * (measuredAfr - targetAfr) < 0,
      );
    expect(contradictions).toEqual([]);
  }));

test('adjacent changes differ by more than 8 only if both cells have readings', () =>
  checkSessions(async (config) => {
    const { cellAnalyses } = await computeSuggestion([createSessionWithGaps(config)]);
    for (const position of listCellPositions(config.trimTable.cells, () => true)) {
      const { rowIndex, columnIndex } = position;
      const { change } = getCell(cellAnalyses, position);
      const isAtStep = [-1, 1]
        .flatMap((offset) => [
          cellAnalyses[rowIndex + offset]?.[columnIndex],
          cellAnalyses[rowIndex][columnIndex + offset],
        ])
        .some((neighbor) => Math.abs(neighbor?.change - change) > 8);
      if (isAtStep) expect(listOwnAfrs(config, position)).not.toEqual([]);
    }
  }));

test('lean under load is never hidden, and its cell keeps its fuel', () => {
  const leanSegmentArbitrary = createSegmentArbitrary(
    {
      tpsPct: fc.integer({ min: 35, max: 100 }),
      afr: createAfrArbitrary(16.1, 30),
      coolantC: fc.constantFrom(20, 85),
    },
    5,
  );
  return checkSessions(leanSegmentArbitrary, fc.nat(), async (config, leanSegment, index) => {
    const segments = config.segments.toSpliced(index % config.segments.length, 0, leanSegment);
    const { findings, cellAnalyses } = await computeSuggestion([
      createSession({ ...config, segments }),
    ]);
    expect(findings[0]).toBe('leanUnderLoad');
    expect(findings).not.toContain('onTarget');
    const { change } = getCell(cellAnalyses, findCell(config.trimTable, leanSegment[1]));
    expect(change).toBeGreaterThanOrEqual(0);
  });
});

test('a ride that is on target changes nothing', () =>
  checkSessions(async (config) => {
    const segments = config.segments.map(([seconds, values]) => [
      seconds,
      { ...values, afr: (index) => 13.2 + 0.15 * Math.sin(index * 2) },
    ]);
    const targetAfrByRow = config.trimTable.tpsBreakpoints.map(() => 13.2);
    const { cells } = await computeSuggestion([createSession({ ...config, segments })], {
      targetAfrByRow,
    });
    expect(cells).toEqual(config.trimTable.cells);
  }));

test('a light-load area at 14.7 gains nothing', () =>
  checkSessions(async (config) => {
    const segments = config.segments.map(([seconds, { rpm, tpsPct }]) => [
      seconds + 5,
      { rpm, tpsPct: 10 + tpsPct / 3, afr: (index) => 14.7 + 0.25 * Math.sin(index * 2) },
    ]);
    const { changes, findings } = await computeSuggestion([createSession({ ...config, segments })]);
    expect(changes).toEqual([]);
    expect(findings).toContain('closedLoop');
  }));

test('an impossible value is a missing reading', () => {
  const faultArbitrary = fc.tuple(
    fc.nat(),
    fc.constantFrom('rpm', 'tpsPct', 'afr', 'coolantC'),
    fc.constantFrom(65_535, -40, NaN, Infinity),
  );
  return checkSessions(fc.array(faultArbitrary, { minLength: 5 }), async (config, faults) => {
    async function suggestWithValue(getValue) {
      const { trimTable, samples } = createSession(config);
      for (const [index, key, value] of faults)
        samples[index % samples.length][key] = getValue(value);
      return (await computeSuggestion([{ trimTable, samples: samples.map(Object.freeze) }]))
        .cellAnalyses;
    }
    expect(await suggestWithValue((value) => value)).toEqual(await suggestWithValue(() => null));
  });
});

test('on any two grids the result is valid, within the limits, idempotent and counts every sample', () =>
  checkSessions(trimTableArbitrary, async (config, trimTable) => {
    const session = createSession(config);
    const { cells, usedSampleCount, rejectionCounts } = await computeSuggestion([session], {
      trimTable,
    });

    const suggestedTable = { ...trimTable, cells };
    expect(findTrimTableViolation(suggestedTable)).toBeNull();
    expect(usedSampleCount + sum(Object.values(rejectionCounts))).toBe(session.samples.length);
    expect((await computeSuggestion([session], { trimTable: suggestedTable })).cells).toEqual(
      cells,
    );
    const appliedCells = resampleTrimTable(config.trimTable, trimTable).cells;
    for (const { position, newTrim } of listTrimChanges(trimTable.cells, cells)) {
      expect(newTrim - getCell(appliedCells, position)).toBeGreaterThanOrEqual(-8);
      expect(newTrim - getCell(appliedCells, position)).toBeLessThanOrEqual(15);
    }
  }));
