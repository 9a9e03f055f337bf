import fc from 'fast-check';
import Papa from 'papaparse';
import { trimTableArbitrary } from '../../../../test/support/arbitraries';
import { checkProperty } from '../../../../test/support/checkProperty';
import { findTrimTableViolation } from '../../fuelMap/trimTableRules';
import { formatMapCsv, parseMapCsv } from '../mapCsv';

const TABLE = {
  rpmBreakpoints: [1500, 12000],
  tpsBreakpoints: [0, 3.125],
  cells: [
    [0, -3],
    [50, 5],
  ],
};

const decodeAsFile = (text) => new TextDecoder().decode(Buffer.from(text));
const parseFile = (text) => parseMapCsv(decodeAsFile(text));

test('formats a title, an RPM row and one row per TPS breakpoint', () => {
  expect(formatMapCsv('Track', TABLE)).toBe(
    '\uFEFF"Mainjet map: Track"\r\n"TPS % / RPM",1500,12000\r\n0,0,-3\r\n3.125,50,5\r\n',
  );
});

test('any table survives an export, also with semicolons and decimal commas', () => {
  checkProperty(
    fc.property(trimTableArbitrary, (table) => {
      const text = formatMapCsv('Track', table);
      expect(parseFile(text).value).toEqual({ name: 'Track', table });
      expect(parseFile(text.replaceAll(',', ';').replaceAll('.', ',')).value?.table).toEqual(table);
    }),
    100,
  );
});

test.each(['=1+1', '@SUM(A1)', '-2', 'a,=1+1', 'a;=1+1', '",=1+1', '";+1'])(
  'the name %s starts no spreadsheet cell, and is imported unchanged',
  (name) => {
    const text = decodeAsFile(formatMapCsv(name, TABLE));
    for (const delimiter of [',', ';']) {
      expect(Papa.parse(text, { delimiter }).data[0]).toEqual([`Mainjet map: ${name}`]);
    }
    expect(parseMapCsv(text).value).toEqual({ name, table: TABLE });
  },
);

test.each([
  ['an empty corner', ',1500,12000\n0,0,-3\n3.125,50,5'],
  ['a byte-order mark and semicolons', '\uFEFF;1500;12000\r\n0;0;-3\r\n3,125;50;5\r\n'],
  ['a sep= line', 'sep=;\nTPS;1500;12000\n0;0;-3\n3,125;50;5'],
  ['tabs', '\t1500\t12000\n0\t0\t-3\n3.125\t50\t5'],
  ['mixed line ends', ',1500,12000\r0,0,-3\r\n3.125,50,5\n'],
  ['titles with a number', 'Dyno; run 2\nYear,2027\n,RPM\nTPS,1500,12000\n0,0,-3\n3.125,50,5'],
  ['empty rows and columns', '\n,,,\n,TPS,1500,,12000,\n\n,0,0,,-3,\n , \n,3.125,50,,5,\n,,,'],
  ['notes below', ',1500,12000\n0,0,-3\n3.125,50,5\n\nBaffle out,,\n# checked'],
  ['quotes and spaces', '"TPS","1500","12000"\n 0 , 0 , -3 \n"3,125","50","5"'],
  ['signs and units', 'TPS,1500 rpm,12000RPM\n0%,-0,−3 %\n3.125%,+50%,+5'],
  ['thousands commas', ',"1,500","12,000.00"\n0,0,-3\n3.125,50,5'],
  ['thousands points', ';1.500;12.000,00\n0;0;-3\n3,125;50;5'],
  ['thousands spaces and apostrophes', ';1\u00A0500;12’000\n0;0;-3\n3.125;50;5'],
  ['three decimal places', ';1500,000;12000,000\n0,000;0,000;-3,000\n3,125;50,000;5,000'],
  ['exponents', ',1.500E+03,1.200E+04\n0.000E+00,0.000E+00,-3.000E+00\n3.125E+00,5.0E+01,5E+00'],
])('imports a file with %s', (_, text) => {
  expect(parseFile(text)).toEqual({ isValid: true, value: { name: '', table: TABLE } });
});

const createSequence = (length) => [...Array(length).keys()];

test.each([
  ['Title\n\n,1000,2000\n0,1,60', 'Cell C4 is “60”. A trim is a whole number from -50 to 50.'],
  [',1000,2000\n0,5.5,1', 'Cell B2 is “5.5”. A trim'],
  [',1000,2000\n0,1e1,1', 'Cell B2 is “1e1”. A trim'],
  [',1000,2000\n0,(3),1', 'Cell B2 is “(3)”. A trim'],
  [',1000,2000\n0,#DIV/0!,1', 'Cell B2 is “#DIV/0!”. A trim'],
  [',1000,2000\n0,,1', 'Cell B2 is empty. A trim'],
  [',1000,2000\n0,1,1\n5', 'Cell B3 is empty. A trim'],
  [',1000,2000\n0,1,1,1', 'Cell D1 is empty. An RPM breakpoint'],
  [',1000,1000\n0,1,1', 'Cell C1 is “1000”. RPM breakpoints must increase'],
  [',1000,2000\n5,1,1\n2,1,1', 'Cell A3 is “2”. TPS breakpoints must increase'],
  [',1000,2000\nO,1,2\n5,1,1', 'Cell A2 is “O”. A TPS breakpoint'],
  [',1000,2000\n0,1,1\nTotal,1,1', 'Cell A3 is “Total”. A TPS breakpoint'],
  [',1000,2000\n0,1,1\n#REF!,#REF!,#REF!', 'Cell A3 is “#REF!”. A TPS breakpoint'],
  [',1000,2000\n0,1,1\n5;1;1', 'Cell A3 is “5;1;1”. A TPS breakpoint'],
  [',0,50\n1000,1,1', 'Cell A2 is “1000”. A TPS breakpoint is from 0 to 100.'],
  ['0,1,2\n5,1,1', 'Cell A1 is “0”. A map has its RPM breakpoints in the top row'],
  [`${','.repeat(27)}1000\n${','.repeat(26)}0,99`, 'Cell AB2 is “99”.'],
  [`,${createSequence(30)}\n0,${createSequence(30)}`, 'Cell R1 is “16”. A map has 1 to 16 RPM'],
  [`,1000\n${createSequence(30).join(',0\n')},0`, 'Cell A18 is “16”. A map has 1 to 16 TPS'],
  [',1000,2000', 'It has no map grid.'],
  ['', 'It has no map grid.'],
])('refuses %j with the cell and the cause', (text, expectedText) => {
  expect(parseFile(text).message).toContain(expectedText);
});

test('any text gives a valid table or a message', () => {
  const tokenArbitrary = fc.constantFrom(',', ',', ';', '\n', '\n', '"', '-', '.', 'x', '1', '60');
  checkProperty(
    fc.property(fc.string({ unit: tokenArbitrary, size: 'medium' }), (text) => {
      const { value, message } = parseMapCsv(text);
      if (value) expect(findTrimTableViolation(value.table)).toBeNull();
      else expect(message).toMatch(/^(Cell [A-Z]+\d+ is|It has no map grid)/);
    }),
    1000,
  );
});
