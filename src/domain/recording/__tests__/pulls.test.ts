import { buildSamples, condenseSamples } from '../../../../test/support/samples';
import { getSensorDelayMs } from '../../engine/sensorDelay';
import { PULL_CONDENSER } from '../pulls';

const detectPulls = (durationMs, getChanges) =>
  condenseSamples(PULL_CONDENSER, buildSamples(durationMs, getChanges)).result;

test('pairs each AFR with the RPM that produced it, and omits the opening', () => {
  const getRpm = (t) => 3000 + Math.max(t - 1000, 0) * 1.5;
  const getTrueAfr = (rpm) => 11 + rpm / 2000;
  const pulls = detectPulls(6000, (t) => ({
    rpm: getRpm(t),
    tpsPct: t >= 1000 && t < 5000 ? 100 : 20,
    afr: t >= 1000 && t < 1500 ? 17 : getTrueAfr(getRpm(t - getSensorDelayMs(getRpm(t)))),
  }));

  expect(pulls).toHaveLength(1);
  expect(pulls[0].startRpm).toBeLessThan(3100);
  expect(pulls[0].endRpm).toBeGreaterThan(8700);
  expect(pulls[0].curve.length).toBeGreaterThanOrEqual(20);
  for (const { rpm, afr } of pulls[0].curve) expect(afr).toBeCloseTo(getTrueAfr(rpm), 1);
});

test('a gear change at full throttle starts another pull', () => {
  const pulls = detectPulls(6000, (t) => ({ rpm: 6000 + (t % 3000), tpsPct: 100 }));
  expect(pulls.map(({ startMs }) => Math.round(startMs / 1000))).toEqual([0, 3]);
});

test('the lean readings of a rev limiter are not part of the curve', () => {
  const [pull] = detectPulls(6000, (t) =>
    t < 3000
      ? { rpm: 6500 + t, tpsPct: 100 }
      : { rpm: 9500 - (t % 200) + t / 500, tpsPct: 100, afr: t > 3100 ? 18 : 13.5 },
  );
  expect(new Set(pull.curve.map(({ afr }) => afr))).toEqual(new Set([13.5]));
});

test('a reading beyond the range of the sensor is the focus of its pull', () => {
  const [pull] = detectPulls(3000, (t) => ({
    rpm: 5000 + t,
    tpsPct: 100,
    ...(t === 2000 && { afr: null, overRangeAfr: 30 }),
  }));
  expect(pull.focusMs).toBe(2000);
});

test.each([
  ['part throttle', (t) => ({ rpm: 3000 + t, tpsPct: 70 })],
  ['a constant RPM', () => ({ tpsPct: 100 })],
  ['a short opening', (t) => t < 800 && { rpm: 3000 + 5 * t, tpsPct: 100 }],
  ['an uncalibrated throttle', (t) => ({ rpm: 3000 + t, tpsPct: null })],
])('%s is no pull', (_name, getChanges) => {
  expect(detectPulls(5000, getChanges)).toEqual([]);
});

test('keeps the 20 pulls with the largest RPM gain, in time order', () => {
  const pulls = detectPulls(150_000, (t) => {
    const rpmPerMs = 1 + Math.floor(t / 5000) / 30;
    return t % 5000 < 2000 && { rpm: 4000 + (t % 5000) * rpmPerMs, tpsPct: 100 };
  });
  expect(pulls.map(({ startMs }) => Math.round(startMs / 5000))).toEqual(
    Array.from({ length: 20 }, (_, index) => 10 + index),
  );
});
