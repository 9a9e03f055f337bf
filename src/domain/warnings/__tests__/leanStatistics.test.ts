import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import { simulateRide } from '../../../../dev/simulator/engine/simulateRide';
import { createRandom } from '../../../../dev/simulator/random';
import { getDefaultTargetAfr } from '../../trimSuggestion/targetAfr';
import { buildSession, listEpisodes, NEUTRAL_TABLE, simulateOpening } from './sessionBuilder';

const SEEDS = range(1, 201);

/** The fraction of openings that warn within `durationMs`, over throttles from `minTpsPct` up. */
function measureWarningRate({ minTpsPct, getAfr, ...config }) {
  return meanBy(SEEDS, (seed) => {
    const tpsPct = minTpsPct + ((100 - minTpsPct) * (seed % 5)) / 4;
    const samples = simulateOpening({ seed, tpsPct, afr: getAfr(tpsPct), ...config });
    return listEpisodes(samples).length;
  });
}

describe.each([2, 10, 50])('at %i Hz', (sampleRateHz) => {
  test.each([
    ['1.8 over target', 60, (tpsPct) => getDefaultTargetAfr(tpsPct) + 1.8],
    ['at AFR 17', 100 / 3, () => 17],
    ['that reads air', 100 / 3, () => 20],
  ])(
    'a pull %s warns within 1.5 s at least 95 %% of the time',
    (_description, minTpsPct, getAfr) => {
      const rate = measureWarningRate({ sampleRateHz, minTpsPct, getAfr, durationMs: 1500 });
      expect(rate).toBeGreaterThanOrEqual(0.95);
    },
  );

  test('at most 2 % of normal hard openings warn', () => {
    const config = { sampleRateHz, minTpsPct: 60, getAfr: getDefaultTargetAfr, durationMs: 3000 };
    expect(measureWarningRate(config)).toBeLessThanOrEqual(0.02);
  });

  test('a slow sensor is mostly recognised within its first opening', () => {
    const config = { sampleRateHz, minTpsPct: 60, durationMs: 3000, sensorDelayMs: 850 };
    const getLeanAfr = (tpsPct) => getDefaultTargetAfr(tpsPct) + 1.8;
    expect(measureWarningRate({ ...config, getAfr: getDefaultTargetAfr })).toBeLessThan(
      sampleRateHz === 2 ? 0.3 : 0.12,
    );
    expect(measureWarningRate({ ...config, getAfr: getLeanAfr })).toBeGreaterThanOrEqual(0.95);
  });

  test('closed-loop cruising up to half throttle never warns', () => {
    const random = createRandom(1);
    const segments = [35, 45, 50].map((tpsPct) => [
      200,
      () => ({ tpsPct: tpsPct + random.getNormal(0.3), afr: 14.7 + random.getNormal(0.35) }),
    ]);
    expect(listEpisodes(buildSession(segments, sampleRateHz))).toEqual([]);
  });
});

test.each([
  [{ hasRevLimiter: true, hasClosedLoop: true, hasExhaustLeak: true }, 0, 0.02],
  [{ sensorDelayMs: 850, afrStep: 0.1, restingThrottlePct: 2 }, 0, 0.02],
  [{ sensorDelayMs: 850, sampleRateHz: 2 }, 0, 0.02],
  [{ sensorDelayMs: 1000, sampleRateHz: 5 }, 0, 0.02],
  [{ hasFuelStarvation: true, hasRevLimiter: true }, 0.1, 0.5],
])(
  'on a tuned engine with %j, from %d to %d of hard openings warn',
  (behaviors, minRate, maxRate) => {
    const samples = simulateRide({
      seed: 1,
      minuteCount: 90,
      sampleRateHz: 10,
      trimTable: NEUTRAL_TABLE,
      getIdealAfr: (tpsPct) => 13.7 - 0.007 * tpsPct,
      getRequiredTrim: () => 0,
      ...behaviors,
    });
    const openings = samples.filter(
      ({ tpsPct }, index) => tpsPct > 50 && samples[index - 1].tpsPct <= 50,
    );

    const rate = listEpisodes(samples).length / openings.length;
    expect(rate).toBeGreaterThanOrEqual(minRate);
    expect(rate).toBeLessThanOrEqual(maxRate);
  },
);
