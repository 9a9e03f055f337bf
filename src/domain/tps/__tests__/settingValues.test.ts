import { describeSettingChange, parseSetting, serializeSetting } from '../settingValues';

const RANGE_JSON = '{"closedRaw":200,"openRaw":900}';
const createSpoofJson = (throttleCap, ...offsets) =>
  serializeSetting('spoof', {
    enabled: throttleCap < 80,
    throttleCap,
    rpmCorrection: offsets.map((offsetPct, index) => ({ rpm: 3000 + index, offsetPct })),
  });

test('equal values serialize equally, whatever their key order and extra fields', () => {
  const calibration = { openRaw: 900, serial: 'MJ1', closedRaw: 200 };

  expect(serializeSetting('calibration', calibration)).toBe(RANGE_JSON);
});

test.each([null, '', '{"closedRaw":2', '{"closedRaw":"200"}', 'null'])(
  '%j parses as null',
  (json) => {
    expect(parseSetting('calibration', json)).toBeNull();
  },
);

test.each([
  ['calibration', RANGE_JSON, '{"closedRaw":199,"openRaw":900}', 'closed 200 → 199'],
  ['calibration', RANGE_JSON, null, 'closed 200, open 900 → none'],
  ['calibration', '{', RANGE_JSON, 'unknown → closed 200, open 900'],
  ['calibration', RANGE_JSON, RANGE_JSON, 'no change'],
  [
    'spoof',
    createSpoofJson(60, 1),
    createSpoofJson(80),
    'spoofing on → off, cap 60 % → 80 %, correction rows 1 → 0',
  ],
  [
    'spoof',
    createSpoofJson(60, 1, 2, 3),
    createSpoofJson(60, 1, -2, 0),
    '+2 % at 3001 rpm → -2 % at 3001 rpm, and 1 more',
  ],
] as const)('describes %s %s to %s', (subject, oldJson, newJson, expectedText) => {
  expect(describeSettingChange(subject, oldJson, newJson).replace(/\s/g, ' ')).toBe(expectedText);
});
