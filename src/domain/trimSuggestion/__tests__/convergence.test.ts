import meanBy from 'lodash/meanBy';
import { computeTrimForTarget } from '../../../../dev/simulator/engine/fuelDemand';
import { simulateRide } from '../../../../dev/simulator/engine/simulateRide';
import { DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { interpolateTrim } from '../../fuelMap/interpolation';
import { analyzeSessions } from '../analyzeSessions';
import { applyProposals } from '../cellAnalysis';
import { createSessionCondenser } from '../condense/tuningCondenser';
import { getDefaultTargetAfr } from '../targetAfr';

const ALL_HABITS = {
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

const OPEN_LOOP_POINTS = [
  [4500, 40],
  [5000, 40],
  [6000, 40],
  [5000, 60],
  [6000, 60],
];

test('ten rounds on an engine with every habit converge and stop', async () => {
  const sessions = [];
  const analyses = [];
  let trimTable = FACTORY_TABLE;
  for (let seed = 1; seed <= 10; seed++) {
    const condenser = createSessionCondenser();
    const ride = { ...ALL_HABITS, seed, trimTable, minuteCount: 15, sampleRateHz: 5 };
    simulateRide(ride).forEach(condenser.add);
    sessions.push({ trimTable, condensed: condenser.finish() });
    const analysis = await analyzeSessions({ trimTable, sessions, targetAfrByRow }, async () => {});
    analyses.push(analysis);
    trimTable = { ...trimTable, cells: applyProposals(trimTable.cells, analysis.cellAnalyses) };
  }

  const getAddedTrim = (rpm, tpsPct) =>
    interpolateTrim(trimTable, rpm, tpsPct) - interpolateTrim(FACTORY_TABLE, rpm, tpsPct);
  const getError = ([rpm, tpsPct]) =>
    Math.abs(
      interpolateTrim(trimTable, rpm, tpsPct) -
        computeTrimForTarget({}, rpm, tpsPct, getDefaultTargetAfr(tpsPct)),
    );
  const { findings } = analyses.at(-1);
  expect(findings).not.toContain('changesSuggested');
  expect(findings).toEqual(
    expect.arrayContaining(['leanUnderLoad', 'unresponsive', 'closedLoop', 'throttleRestsOpen']),
  );
  expect(meanBy(OPEN_LOOP_POINTS, getError)).toBeLessThan(1.5);
  // Closed loop, outside the leak.
  expect(getAddedTrim(4000, 15)).toBeLessThanOrEqual(8);
  // The exhaust leak and fuel starvation get less than two full rounds of fuel.
  expect(getAddedTrim(1250, 2)).toBeLessThan(30);
  expect(getAddedTrim(8000, 100)).toBeLessThan(30);
}, 120_000);
