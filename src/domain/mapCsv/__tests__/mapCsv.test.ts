import fc from 'fast-check';
import Papa from 'papaparse';
import { trimTableArbitrary } from '../../../../test/support/arbitraries';
import { checkProperty } from '../../../../test/support/checkProperty';
import { formatMapCsv, parseMapCsv } from '../mapCsv';
import { parseTables } from '../parseTables';

const TABLE = {
  rpmBreakpoints: [1500, 12000],
  tpsBreakpoints: [0, 3.125],
  cells: [
    [0, -3],
    [50, 5],
  ],
};
const EXPORTED_TEXT =
  '\uFEFF"Mainjet map: Track"\r\n"TPS % / RPM",1500,12000\r\n0,0,-3\r\n3.125,50,5\r\n';

test('formats a title, an RPM row and one row per TPS breakpoint, as release 1.0 did', () => {
  expect(formatMapCsv('Track', TABLE)).toBe(EXPORTED_TEXT);
});

test('any valid table survives an export', () => {
  checkProperty(
    fc.property(trimTableArbitrary, (table) => {
      expect(parseMapCsv(formatMapCsv('Track', table))).toEqual({ name: 'Track', table });
    }),
    100,
  );
});

test.each(['=1+1', '@SUM(A1)', '-2', 'a,=1+1', 'a;=1+1', '",=1+1', '";+1'])(
  'the name %s starts no spreadsheet cell, and is imported unchanged',
  (name) => {
    const text = new TextDecoder().decode(Buffer.from(formatMapCsv(name, TABLE)));
    for (const delimiter of [',', ';']) {
      expect(Papa.parse(text, { delimiter }).data[0]).toEqual([`Mainjet map: ${name}`]);
    }
    expect(parseMapCsv(text)).toEqual({ name, table: TABLE });
  },
);

test.each([
  ['Mainjet map', 'Another map'],
  [',50,', ',51,'],
  [',50,', ',,'],
  [',-3', ''],
])('an export with %j replaced by %j is no longer one', (oldText, newText) => {
  expect(parseMapCsv(EXPORTED_TEXT.replace(oldText, newText))).toBeNull();
});

test('an export with an impossible RPM breakpoint is refused', () => {
  expect(parseTables(EXPORTED_TEXT.replace('12000', '1200000')).message).toContain('1200000');
});
