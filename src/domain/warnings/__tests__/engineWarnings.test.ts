import fc from 'fast-check';
import range from 'lodash/range';
import { checkProperty } from '../../../../test/support/checkProperty';
import { advanceDetector, getActiveWarnings, INITIAL_DETECTOR_STATE } from '../engineWarnings';

const NORMAL = { rpm: 6000, tpsPct: 80, afr: 13, coolantC: 90 };
const LEAN = { afr: 16 };

function createReading(timeMs, values = {}) {
  const receivedAt = { monotonicMs: timeMs, wallMs: timeMs };
  return { ...NORMAL, uptimeMs: timeMs, receivedAt, ...values };
}

/** Readings at 20 Hz from `startMs` to `endMs`, both included. */
const createReadings = (startMs, endMs, values) =>
  range(startMs, endMs + 1, 50).map((timeMs) => createReading(timeMs, values));

const detectWarnings = (readings) =>
  getActiveWarnings(readings.reduce(advanceDetector, INITIAL_DETECTOR_STATE));

test.each([
  [{ afr: 15.01, tpsPct: 60 }, ['leanUnderLoad']],
  [{ afr: 15, tpsPct: 100 }, []],
  [{ afr: 18, tpsPct: 59.9 }, []],
  [{ afr: 22, tpsPct: 0 }, []],
  [{ afr: 20, tpsPct: 100, rpm: 0 }, []],
  [{ afr: 18, tpsPct: null }, []],
  [{ afr: null, coolantC: null }, []],
  [{ coolantC: 109.9 }, []],
  [{ coolantC: 110 }, ['coolantHot']],
  [{ afr: 16, coolantC: 120 }, ['leanUnderLoad', 'coolantHot']],
])('a second of %j raises %j', (values, expectedWarnings) => {
  expect(detectWarnings(createReadings(0, 1000, values))).toEqual(expectedWarnings);
});

test.each([
  ['with uptime', LEAN],
  ['without uptime', { ...LEAN, uptimeMs: null }],
  ['in a burst', { ...LEAN, receivedAt: { monotonicMs: 0, wallMs: 0 } }],
])('lean readings %s need 500 ms', (_description, values) => {
  expect(detectWarnings(createReadings(0, 450, values))).toEqual([]);
  expect(detectWarnings(createReadings(0, 500, values))).toEqual(['leanUnderLoad']);
});

test.each([
  ['two frames around a gap', [0, 800], []],
  ['two transients around a stale period', [0, 200, 400, 1300, 1500, 1700], []],
  ['two transients around a reboot', [5000, 5200, 5400, 0, 200, 400], []],
  ['a second at 2 Hz', [0, 500, 1000], ['leanUnderLoad']],
])('%s, at %j ms, raise %j', (_description, timesMs, expectedWarnings) => {
  const readings = timesMs.map((timeMs) => createReading(timeMs, LEAN));
  expect(detectWarnings(readings)).toEqual(expectedWarnings);
});

test('a warning ends 2 s after its cause', () => {
  const cause = createReadings(0, 1000, { ...LEAN, coolantC: 110 });
  expect(detectWarnings([...cause, ...createReadings(1050, 2950)])).toHaveLength(2);
  expect(detectWarnings([...cause, ...createReadings(1050, 3000)])).toEqual([]);
  expect(detectWarnings([...cause, createReading(3000)])).toEqual([]);
});

test('no sequence of lean transients and overrun raises a warning', () => {
  const cycleArbitrary = fc.record({
    openFrameCount: fc.integer({ min: 1, max: 10 }),
    closedFrameCount: fc.integer({ min: 1, max: 60 }),
  });
  checkProperty(
    fc.property(fc.array(cycleArbitrary, { minLength: 1 }), (cycles) => {
      const throttlePositions = cycles.flatMap(({ openFrameCount, closedFrameCount }) => [
        ...Array(openFrameCount).fill(100),
        ...Array(closedFrameCount).fill(0),
      ]);
      let state = INITIAL_DETECTOR_STATE;
      const warnings = throttlePositions.flatMap((tpsPct, index) => {
        state = advanceDetector(state, createReading(index * 50, { tpsPct, afr: 20 }));
        return getActiveWarnings(state);
      });
      expect(warnings).toEqual([]);
    }),
  );
});
