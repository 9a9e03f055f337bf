import pickBy from 'lodash/pickBy';
import { simulateRide } from '../../../../dev/simulator/engine/simulateRide';
import { createSampleFilter } from '../filter/sampleFilter';
import { buildSamples, createTable } from './sessionBuilder';

function runFilter(samples) {
  const readings = [];
  const filter = createSampleFilter(
    (reading) => reading.kind === 'usable' && readings.push(reading),
  );
  samples.forEach(filter.add);
  const summary = filter.finish();
  const getTimesBetween = (startMs, endMs) =>
    readings.map(({ t }) => t).filter((t) => t >= startMs && t <= endMs);
  return {
    ...summary,
    readings,
    rejectionCounts: pickBy(summary.rejectionCounts),
    getTimesBetween,
  };
}

const filterSegments = (...segments) => runFilter(buildSamples(segments));

test.each([
  ['engineStopped', { rpm: 0 }],
  ['engineCold', { coolantC: 59 }],
  ['throttleUncalibrated', { tpsPct: null }],
  ['afrMissing', { afr: null }],
  ['afrMissing', { afr: 65_535 }],
  ['gap', { rpm: -1 }],
  ['afrSaturated', { afr: 9.5 }],
  ['afrSaturated', { afr: 19 }],
  ['afrSaturated', { afr: 40 }],
  ['overrun', { tpsPct: 0 }],
  ['overrun', { tpsPct: 4, afr: 19, isAfrConstant: true }],
])('rejects as %s: %j', (reason, values) => {
  const { readings, rejectionCounts } = filterSegments([10, values]);
  expect(readings).toEqual([]);
  expect(rejectionCounts[reason]).toBeGreaterThanOrEqual(98);
});

test('accepts idle with the throttle closed', () => {
  expect(filterSegments([10, { rpm: 1250, tpsPct: 0 }]).readings).toHaveLength(94);
});

test.each([
  ['while the sensor may be heating', 5, 4000],
  ['while the RPM changes', 100, [4000, 5000]],
])('rejects a constant AFR from its first sample %s', (_name, startSeconds, rpm) => {
  const result = filterSegments([startSeconds], [15, { rpm, afr: 14.5, isAfrConstant: true }], [5]);
  expect(result.rejectionCounts.afrConstant).toBe(150);
});

test('accepts a constant AFR from a warm sensor on a constant engine', () => {
  const { rejectionCounts } = filterSegments([100], [15, { afr: 14.5, isAfrConstant: true }]);
  expect(rejectionCounts).toEqual({ gap: 2 });
});

test('waits 20 s after a start', () => {
  expect(filterSegments([1, { rpm: 0 }], [30]).readings[0].t).toBe(20_900);
});

test.each([null, -40, 65_535])('waits 5 minutes if the coolant reading becomes %s', (coolantC) => {
  const { readings, hasCoolantSensor } = filterSegments([5, { coolantC: 20 }], [305, { coolantC }]);
  expect([readings[0].t, hasCoolantSensor]).toEqual([300_000, false]);
});

test('rejects the onset of a fuel cut, and the recovery until the AFR stops falling', () => {
  const { getTimesBetween } = filterSegments(
    [5, { tpsPct: 4 }],
    [1, { tpsPct: 4, afr: 19 }],
    [1, { tpsPct: 4, afr: [19, 13.7] }],
    [5, { tpsPct: 4 }],
  );
  expect(getTimesBetween(4400, 7400)).toEqual([4400, 7400]);
});

test('keeps a moving throttle at a lower weight', () => {
  const { readings } = filterSegments([5], [4, { tpsPct: [20, 80] }], [5]);
  const getRelativeWeight = (t) => readings.find((reading) => reading.t === t).weight / 0.1;
  expect(getRelativeWeight(4000)).toBe(1);
  expect(getRelativeWeight(8500)).toBeCloseTo(0.45, 1);
  expect(getRelativeWeight(9500)).toBeLessThan(0.01);
});

test.each([
  [1000, 600],
  [3000, 250],
  [12_000, 80],
])('at %i rpm pairs the AFR with the point %i ms earlier', (rpm, delayMs) => {
  const { readings } = filterSegments([2.1, { rpm, tpsPct: [20, 22.1] }]);
  expect(readings.at(-1).tpsPct).toBeCloseTo(22 - delayMs / 1000, 6);
});

test.each([
  [0, 20],
  [500, 10],
  [1000, 2],
])('measures an extra sensor delay of %i ms at %i Hz', (sensorDelayMs, sampleRateHz) => {
  const rideConfig = {
    seed: 1,
    trimTable: createTable(),
    minuteCount: 4,
    sensorDelayMs,
    sampleRateHz,
  };
  const { extraDelayMs } = runFilter(simulateRide(rideConfig));
  expect(Math.abs((extraDelayMs ?? Infinity) - sensorDelayMs)).toBeLessThanOrEqual(200);
});

test('never pairs across a gap', () => {
  const samples = buildSamples([[10]]).filter(({ t }) => t <= 4000 || t >= 6000);
  expect(runFilter(samples).getTimesBetween(4000, 6200)).toEqual([4000, 6200]);
});

test('passes a reading on within 2 s, or 10 s at a constant AFR', () => {
  let latestMs = 0;
  const filter = createSampleFilter(({ t }) => (latestMs = t));
  for (const sample of buildSamples([[100], [100, { isAfrConstant: true }]])) {
    filter.add(sample);
    expect(sample.t - latestMs).toBeLessThanOrEqual(sample.t < 100_000 ? 2100 : 10_000);
  }
});
