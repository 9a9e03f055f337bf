import { findSessionConflict } from '../sessionConflict';

const SPOOF_OFF = { enabled: false, throttleCap: 99, rpmCorrection: [] };
const SESSION = {
  state: 'complete',
  trimTable: {},
  serial: 'first',
  tpsCalibration: { closedRaw: 200, openRaw: 900 },
  spoofSettings: SPOOF_OFF,
};

test.each([
  [{}, null],
  [{ state: 'interrupted' }, null],
  [{ spoofSettings: { ...SPOOF_OFF, throttleCap: 40 } }, null],
  [{ state: 'recording' }, 'recording'],
  [{ trimTable: null }, 'noTrimTable'],
  [{ isDamaged: true, trimTable: null }, 'damaged'],
  [{ sampleCount: 0 }, 'noSamples'],
])('a ride with %j has conflict %s', (changes, expectedConflict) => {
  expect(findSessionConflict({ ...SESSION, ...changes }, SESSION, SESSION)).toBe(expectedConflict);
});

test.each([
  [{ serial: 'second' }, 'Controller'],
  [{ tpsCalibration: { closedRaw: 215, openRaw: 900 } }, 'Calibration'],
  [{ tpsCalibration: null }, 'Calibration'],
  [{ spoofSettings: { ...SPOOF_OFF, enabled: true } }, 'Spoof'],
])('a ride with %j is usable only alone and unlinked', (changes, difference) => {
  const session = { ...SESSION, ...changes };
  expect(findSessionConflict(session, null)).toBeNull();
  expect(findSessionConflict(session, SESSION)).toBe(`linked${difference}Differs`);
  expect(findSessionConflict(session, null, SESSION)).toBe(`selected${difference}Differs`);
  expect(findSessionConflict(SESSION, null, session)).toBe(`selected${difference}Differs`);
});

test('a recalibration by a few counts keeps a ride usable, but not combinable', () => {
  const laterSession = { ...SESSION, tpsCalibration: { closedRaw: 202, openRaw: 897 } };
  expect(findSessionConflict(SESSION, laterSession)).toBeNull();
  expect(findSessionConflict(SESSION, laterSession, laterSession)).toBe(
    'selectedCalibrationDiffers',
  );
});
