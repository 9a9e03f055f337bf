import times from 'lodash/times';
import { createAlertPolicy } from '../alertPolicy';
import { createWarningDetector } from '../warningDetector';
import { buildSession, DEFAULT_SETTINGS } from './sessionBuilder';

/** A 4 s pull in every 20 s. */
const repeatPull = (count, values) =>
  times(count, () => [
    [4, values],
    [16, {}],
  ]).flat();
const MILD = { tpsPct: 60, afr: 14.8 };

function listAlertSeconds(segments) {
  const detectWarnings = createWarningDetector(DEFAULT_SETTINGS);
  const shouldSound = createAlertPolicy();
  return buildSession(segments)
    .flatMap((sample) => detectWarnings(sample).filter(shouldSound))
    .map(({ endMs }) => Math.floor(endMs / 1000));
}

test.each([60, 100])('sixty episodes of AFR 14.8 at %i %% throttle sound five times', (tpsPct) => {
  expect(listAlertSeconds(repeatPull(60, { ...MILD, tpsPct }))).toEqual([1, 61, 181, 421, 901]);
});

test.each([
  ['slightly leaner', { ...MILD, afr: 15.1 }, [1]],
  ['much leaner', { ...MILD, afr: 15.7 }, [1, 21]],
  ['dangerous', { ...MILD, tpsPct: 100 }, [1, 21]],
  ['hot', { coolantC: 111 }, [1, 22]],
])('after a mild episode, one that is %s', (_description, values, expectedSeconds) => {
  expect(listAlertSeconds([...repeatPull(1, MILD), ...repeatPull(1, values)])).toEqual(
    expectedSeconds,
  );
});

test('a far too lean episode always sounds, and repeats while it lasts', () => {
  const dangerous = { tpsPct: 100, afr: 16.5 };
  expect(listAlertSeconds([...repeatPull(2, dangerous), [70, dangerous]])).toEqual([
    1, 21, 41, 71, 101,
  ]);
});

test('five minutes without an episode end the backoff', () => {
  const segments = [...repeatPull(22, MILD), [300, {}], ...repeatPull(1, MILD)];
  expect(listAlertSeconds(segments)).toEqual([1, 61, 181, 421, 741]);
});

test('an engine that keeps heating sounds at every 5 °C', () => {
  expect(listAlertSeconds([[28, (seconds) => ({ coolantC: 110 + seconds / 2 })]])).toEqual([
    2, 12, 19,
  ]);
});
