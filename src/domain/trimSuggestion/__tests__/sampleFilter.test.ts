import pickBy from 'lodash/pickBy';
import { createRejectionCounts } from '../rejectionReasons';
import { createSampleFilter } from '../sampleFilter';
import { buildSamples } from './sessionBuilder';

function runFilter(samples) {
  const usableSamples = [];
  const rejectionCounts = createRejectionCounts();
  const filter = createSampleFilter((sample) => usableSamples.push(sample), rejectionCounts);
  samples.forEach(filter.add);
  filter.flush();
  const getTimesBetween = (startMs, endMs) =>
    usableSamples.map(({ t }) => t).filter((t) => t >= startMs && t <= endMs);
  return { usableSamples, rejectionCounts: pickBy(rejectionCounts), getTimesBetween };
}

test.each([
  ['engineStopped', { rpm: 0 }],
  ['engineCold', { coolantC: 59 }],
  ['throttleUncalibrated', { tpsPct: null }],
  ['afrMissing', { afr: null }],
  ['afrSaturated', { afr: 9.5 }],
  ['afrSaturated', { afr: 19 }],
  ['overrun', { tpsPct: 0 }],
  ['overrun', { tpsPct: 4, afr: 19, isAfrConstant: true }],
])('rejects as %s: %j', (reason, values) => {
  expect(runFilter(buildSamples([10, values])).rejectionCounts).toEqual({ [reason]: 100 });
});

test('accepts idle with the throttle closed', () => {
  expect(runFilter(buildSamples([10, { rpm: 1250, tpsPct: 0 }])).usableSamples).toHaveLength(94);
});

test('rejects a constant AFR from its first sample', () => {
  const samples = buildSamples([5], [10, { afr: 14.5, isAfrConstant: true }], [5]);
  expect(runFilter(samples).getTimesBetween(4900, 15_000)).toEqual([4900, 15_000]);
});

test('waits 20 s after a start', () => {
  expect(runFilter(buildSamples([1, { rpm: 0 }], [30])).usableSamples[0].t).toBe(20_900);
});

test('waits 5 minutes without a coolant sensor', () => {
  expect(runFilter(buildSamples([310, { coolantC: null }])).usableSamples[0].t).toBe(300_000);
});

test('rejects the onset of a fuel cut and the second after it', () => {
  const samples = buildSamples([5, { tpsPct: 4 }], [1, { tpsPct: 4, afr: 19 }], [5, { tpsPct: 4 }]);
  expect(runFilter(samples).getTimesBetween(4400, 7100)).toEqual([4400, 7100]);
});

test('rejects a throttle step and its settling time', () => {
  const samples = buildSamples([5], [5, { tpsPct: 40 }]);
  expect(runFilter(samples).getTimesBetween(4900, 5700)).toEqual([4900, 5700]);
});

test.each([
  [1000, 600],
  [3000, 250],
  [12_000, 80],
])('at %i rpm pairs the AFR with the point %i ms earlier', (rpm, delayMs) => {
  const samples = buildSamples([2.1]).map((sample) => ({
    ...sample,
    rpm,
    tpsPct: 20 + sample.t / 1000,
  }));
  expect(runFilter(samples).usableSamples.at(-1).tpsPct).toBeCloseTo(22 - delayMs / 1000, 6);
});

test('never pairs across a gap', () => {
  const samples = buildSamples([10]).filter(({ t }) => t <= 4000 || t >= 5000);
  expect(runFilter(samples).getTimesBetween(4000, 5200)).toEqual([4000, 5200]);
});
