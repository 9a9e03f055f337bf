import meanBy from 'lodash/meanBy';
import { computeTrimForTarget } from '../../../../dev/simulator/engine/fuelDemand';
import { simulateRide } from '../../../../dev/simulator/engine/simulateRide';
import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { interpolateTrim } from '../../fuelMap/interpolation';
import { listTrimChanges } from '../../fuelMap/trimTable';
import { analyzeSessions } from '../analyzeSessions';
import { applyProposals } from '../cellAnalysis';
import { createSessionCondenser } from '../condense/tuningCondenser';
import { getDefaultTargetAfr } from '../targetAfr';

const ALL_BEHAVIORS = {
  hasClosedLoop: true,
  hasRevLimiter: true,
  hasFuelStarvation: true,
  hasExhaustLeak: true,
  restingThrottlePct: 2,
  sensorDelayMs: 600,
  afrStep: 0.1,
};

const FACTORY_TABLE = DEFAULT_OPTIONS.trimTable;
const targetAfrByRow = FACTORY_TABLE.tpsBreakpoints.map(getDefaultTargetAfr);

const AREAS = {
  /** With its edges, and without the part that the leak covers. */
  closedLoop: (rpm, tpsPct) => rpm >= 4000 && rpm <= 6000 && tpsPct >= 10 && tpsPct <= 20,
  exhaustLeak: (rpm, tpsPct) => rpm * Math.sqrt(tpsPct) <= 10_000,
  fuelStarvation: (rpm, tpsPct) => rpm >= 8000 && tpsPct >= 80,
};

const OPEN_LOOP_POINTS = [
  [4500, 40],
  [5000, 40],
  [6000, 40],
  [5000, 60],
  [6000, 60],
];

test('ten rounds on an engine with every optional behaviour converge and stop', async () => {
  const sessions = [];
  const analyses = [];
  let trimTable = FACTORY_TABLE;
  for (let seed = 1; seed <= 10; seed++) {
    const condenser = createSessionCondenser();
    const rideConfig = { ...ALL_BEHAVIORS, seed, trimTable, minuteCount: 15, sampleRateHz: 5 };
    simulateRide(rideConfig).forEach(condenser.add);
    sessions.push({ trimTable, condensed: condenser.finish() });
    const analysis = await analyzeSessions({ trimTable, sessions, targetAfrByRow }, async () => {});
    analyses.push(analysis);
    trimTable = { ...trimTable, cells: applyProposals(trimTable.cells, analysis.cellAnalyses) };
  }

  const getMaxIncrease = (isInArea) =>
    Math.max(
      ...listTrimChanges(FACTORY_TABLE.cells, trimTable.cells)
        .filter(({ position }) =>
          isInArea(
            trimTable.rpmBreakpoints[position.columnIndex],
            trimTable.tpsBreakpoints[position.rowIndex],
          ),
        )
        .map(({ oldTrim, newTrim }) => newTrim - oldTrim),
    );
  const getError = ([rpm, tpsPct]) =>
    Math.abs(
      interpolateTrim(trimTable, rpm, tpsPct) -
        computeTrimForTarget({}, rpm, tpsPct, getDefaultTargetAfr(tpsPct)),
    );
  // A cell that is seldom ridden can gain enough readings in any round.
  const lateRounds = analyses
    .slice(5)
    .filter(({ findings }) => findings.includes('changesSuggested'));
  expect(lateRounds.length).toBeLessThanOrEqual(2);
  expect(analyses.at(-1).findings).toEqual(
    expect.arrayContaining(['leanUnderLoad', 'unresponsive', 'closedLoop', 'throttleRestsOpen']),
  );
  expect(meanBy(OPEN_LOOP_POINTS, getError)).toBeLessThan(1.5);
  // Beside the leak it reads over 14.7, so the first round can add one point more than 8.
  expect(getMaxIncrease(AREAS.closedLoop)).toBeLessThanOrEqual(9);
  expect(getMaxIncrease(AREAS.exhaustLeak)).toBeLessThanOrEqual(15);
  expect(getMaxIncrease(AREAS.fuelStarvation)).toBeLessThanOrEqual(15);
}, 120_000);
