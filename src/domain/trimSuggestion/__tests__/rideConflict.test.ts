import { findRideConflict } from '../rideConflict';

const SPOOF_OFF = { enabled: false, throttleCap: 99, rpmCorrection: [] };
const RIDE = {
  state: 'complete',
  hasTrimTable: true,
  deviceId: 'first',
  tpsCalibration: { closedRaw: 200, openRaw: 900 },
  spoofSettings: SPOOF_OFF,
};

test.each([
  [{}, null],
  [{ state: 'interrupted' }, null],
  [{ spoofSettings: { ...SPOOF_OFF, throttleCap: 40 } }, null],
  [{ state: 'recording' }, 'recording'],
  [{ hasTrimTable: false }, 'noTrimTable'],
])('a ride with %j has conflict %s', (changes, expectedConflict) => {
  expect(findRideConflict({ ...RIDE, ...changes }, RIDE, RIDE)).toBe(expectedConflict);
});

test.each([
  [{ deviceId: 'second' }, 'Controller'],
  [{ tpsCalibration: { closedRaw: 215, openRaw: 900 } }, 'Calibration'],
  [{ tpsCalibration: null }, 'Calibration'],
  [{ spoofSettings: { ...SPOOF_OFF, enabled: true } }, 'Spoof'],
])('a ride with %j is usable only alone and unlinked', (changes, difference) => {
  const ride = { ...RIDE, ...changes };
  expect(findRideConflict(ride, null)).toBeNull();
  expect(findRideConflict(ride, RIDE)).toBe(`linked${difference}Differs`);
  expect(findRideConflict(ride, null, RIDE)).toBe(`selected${difference}Differs`);
  expect(findRideConflict(RIDE, null, ride)).toBe(`selected${difference}Differs`);
});

test('a recalibration by a few counts keeps a ride usable, but not combinable', () => {
  const laterRide = { ...RIDE, tpsCalibration: { closedRaw: 202, openRaw: 897 } };
  expect(findRideConflict(RIDE, laterRide)).toBeNull();
  expect(findRideConflict(RIDE, laterRide, laterRide)).toBe('selectedCalibrationDiffers');
});
