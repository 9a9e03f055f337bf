import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/checkProperty';
import { createFrameClock } from '../frameClock';

const FRAME_COUNT = 1200;
const PERIOD_MS = 50;

const createFrame = (arrivalMs, uptimeMs, connectionNumber = 1) => ({
  uptimeMs,
  connectionNumber,
  receivedAt: { monotonicMs: arrivalMs, wallMs: arrivalMs },
});

function computeTimesMs(frames) {
  const timesMs = [];
  const clock = createFrameClock(createFrame(0, null), (_frame, { durationMs }) =>
    timesMs.push((timesMs.at(-1) ?? 0) + durationMs),
  );
  frames.forEach(clock.add);
  clock.flush();
  return timesMs;
}

/** The largest error over a 20 Hz stream whose frames have the repeating `delaysMs`. */
function measureErrorMs(delaysMs, getUptimeMs) {
  let arrivalMs = 0;
  const frames = Array.from({ length: FRAME_COUNT }, (_element, index) => {
    arrivalMs = Math.max(arrivalMs, index * PERIOD_MS + delaysMs[index % delaysMs.length]);
    return createFrame(arrivalMs, getUptimeMs(index * PERIOD_MS, index));
  });
  const timesMs = computeTimesMs(frames);
  expect(timesMs).toHaveLength(FRAME_COUNT);
  expect(timesMs.filter((timeMs, index) => timeMs < timesMs[index - 1])).toEqual([]);
  return Math.max(...timesMs.map((timeMs, index) => Math.abs(timeMs - index * PERIOD_MS)));
}

const createDelaysArbitrary = (maxMs) => fc.array(fc.nat(maxMs), { minLength: 1, maxLength: 30 });
const bootArbitrary = fc.nat(10_000_000);

test('a coarse uptime does not change the duration of a ride', () => {
  const resolutionArbitrary = fc.constantFrom(1, 10, 100, 250, 1000);
  checkProperty(
    fc.property(
      resolutionArbitrary,
      bootArbitrary,
      createDelaysArbitrary(120),
      (resolutionMs, bootMs, delaysMs) => {
        const getUptimeMs = (timeMs) => Math.floor((bootMs + timeMs) / resolutionMs) * resolutionMs;
        expect(measureErrorMs(delaysMs, getUptimeMs)).toBeLessThanOrEqual(resolutionMs + 240);
      },
    ),
    100,
  );
});

test('spliced uptimes do not add up', () => {
  const spliceArbitrary = fc.oneof(
    fc.integer({ min: -40_000, max: 40_000 }).map((errorMs) => (uptimeMs) => uptimeMs + errorMs),
    fc.integer({ min: -400, max: 400 }).map((errorMs) => (uptimeMs) => uptimeMs + errorMs),
    fc.constantFrom(0.01, 0.1, 10).map((factor) => (uptimeMs) => Math.floor(uptimeMs * factor)),
    fc.constant(() => null),
  );
  checkProperty(
    fc.property(
      fc.array(spliceArbitrary, { minLength: 1 }),
      fc.integer({ min: 3, max: 40 }),
      bootArbitrary,
      createDelaysArbitrary(30),
      (splices, spacing, bootMs, delaysMs) => {
        const getUptimeMs = (timeMs, index) =>
          index % spacing === 0
            ? splices[(index / spacing) % splices.length](bootMs + timeMs)
            : bootMs + timeMs;
        expect(measureErrorMs(delaysMs, getUptimeMs)).toBeLessThanOrEqual(600);
      },
    ),
  );
});

test.each([
  ['stays constant', () => 65535],
  [
    'is spliced in the last frame',
    (timeMs, index) => timeMs + (index === FRAME_COUNT - 1 ? 20_000 : 0),
  ],
  ['wraps around', (timeMs) => (50_000 + timeMs) % 65536],
])('an uptime that %s does not distort time', (_description, getUptimeMs) => {
  expect(measureErrorMs([0, 20, 10], getUptimeMs)).toBeLessThanOrEqual(40);
});

test('frames that arrive at once keep their exact spacing, gaps included', () => {
  checkProperty(
    fc.property(bootArbitrary, fc.array(fc.integer({ min: 1, max: 29_999 })), (bootMs, stepsMs) => {
      let timeMs = 0;
      const expectedTimesMs = [0, ...stepsMs.map((stepMs) => (timeMs += stepMs))];
      const frames = expectedTimesMs.map((expectedMs) => createFrame(0, bootMs + expectedMs));
      expect(computeTimesMs(frames)).toEqual(expectedTimesMs);
    }),
  );
});

test('the uptime of an earlier connection does not apply after a reboot', () => {
  const frames = [
    createFrame(0, 500),
    createFrame(50, 550),
    createFrame(5000, 900, 2),
    createFrame(5040, 950, 2),
  ];
  expect(computeTimesMs(frames)).toEqual([0, 50, 5000, 5050]);
});
