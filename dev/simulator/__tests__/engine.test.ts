import meanBy from 'lodash/meanBy';
import { computeTrimForTarget } from '../engine/fuelDemand';
import { simulateRide } from '../engine/simulateRide';

const simulateSamples = (trim, config) =>
  simulateRide({
    seed: 1,
    trimTable: { rpmBreakpoints: [0], tpsBreakpoints: [0], cells: [[trim]] },
    minuteCount: 20,
    sampleRateHz: 10,
    ...config,
  });
const getMeanAfr = (samples, predicate) => meanBy(samples.filter(predicate), 'afr');

test.each([12.5, 14.2])('the trim computed for a target of %d gives that AFR', (targetAfr) => {
  const trim = computeTrimForTarget({}, 1250, 0, targetAfr);
  expect(meanBy(simulateSamples(trim, { engineMode: 'idle' }), 'afr')).toBeCloseTo(targetAfr, 1);
});

test.each(['rollOn', 'steady'])(
  'the %s rider often coasts, and rarely passes half throttle',
  (riderStyle) => {
    const samples = simulateSamples(0, { riderStyle, minuteCount: 60 });
    const closedFraction = meanBy(samples, ({ tpsPct }) => tpsPct < 1);
    expect(Math.abs(closedFraction - 0.38)).toBeLessThan(0.12);
    expect(meanBy(samples, ({ tpsPct }) => tpsPct > 50)).toBeLessThan(0.09);
  },
);

test.each([
  ['hasClosedLoop', ({ rpm, tpsPct }) => rpm < 1500 && tpsPct < 1, 14.7],
  ['hasExhaustLeak', ({ rpm, tpsPct }) => rpm < 1500 && tpsPct < 1, 16.5],
  ['hasFuelStarvation', ({ rpm, tpsPct }) => Math.abs(rpm - 8300) < 200 && tpsPct > 99, 16.2],
])('with %s the AFR does not follow the trim', (behaviorName, isAffected, expectedAfr) => {
  for (const trim of [0, 15]) {
    const meanAfr = getMeanAfr(simulateSamples(trim, { [behaviorName]: true }), isAffected);
    expect(meanAfr).toBeCloseTo(expectedAfr, 0);
  }
});

test('the rev limiter caps the RPM and reads lean', () => {
  const samples = simulateSamples(10, { hasRevLimiter: true, minuteCount: 40 });
  expect(samples.filter(({ rpm }) => rpm > 9560)).toEqual([]);
  expect(getMeanAfr(samples, ({ rpm, tpsPct }) => rpm > 9300 && tpsPct > 99)).toBeGreaterThan(14.5);
});

test('the sensors can rest above 0, read in steps and lag', () => {
  const config = { minuteCount: 2, restingThrottlePct: 2, afrStep: 0.5 };
  const samples = simulateSamples(0, config);
  const delayedSamples = simulateSamples(0, { ...config, sensorDelayMs: 600 }).slice(6);

  expect(Math.min(...samples.map(({ tpsPct }) => tpsPct))).toBeCloseTo(2, 0);
  expect(samples.filter(({ afr }) => afr % 0.5 !== 0)).toEqual([]);
  const errors = delayedSamples.map(({ afr }, index) => afr - samples[index].afr);
  expect(meanBy(errors, Math.abs)).toBeLessThan(0.1);
});
