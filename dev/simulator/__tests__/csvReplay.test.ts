import { parseReplayCsv } from '../engine/csvReplay';

test('ignores spaces and the case of the header', () => {
  expect(parseReplayCsv('T_MS, RPM, tps_pct, afr, clt_c, iat_c\n50, 3000, 50, , 88, 31')).toEqual([
    { offsetMs: 50, readings: { rpm: 3000, tpsRaw: 550, afr: null, coolantC: 88, intakeC: 31 } },
  ]);
});
