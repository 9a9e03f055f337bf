import fc from 'fast-check';
import range from 'lodash/range';
import unzip from 'lodash/unzip';
import { checkProperty } from '../../../../test/support/checkProperty';
import { formatMapCsv } from '../mapCsv';
import { parseTables } from '../parseTables';

const TABLE = {
  rpmBreakpoints: [1500, 12000],
  tpsBreakpoints: [0, 12.5, 100],
  cells: [
    [0, -3],
    [50, 5],
    [2.5, 7],
  ],
};
const BODY = '0,0,-3\n12.5,50,5\n100,2.5,7';
const CSV = `,1500,12000\n${BODY}`;
const GRID = CSV.split('\n').map((line) => line.split(','));

const applyDecimalCommas = (text) => text.replaceAll(',', ';').replaceAll('.', ',');
const joinGrid = (grid, delimiter = ',') => grid.map((row) => row.join(delimiter)).join('\n');
const getReading = (text) => parseTables(text).value[0].reading.value;

function listTables(text) {
  const { value, message } = parseTables(text);
  return value?.map(({ reading }) => reading.value?.table ?? reading.message) ?? message;
}

test.each([
  ['semicolons and decimal commas', `\uFEFFsep=;\r\n${applyDecimalCommas(CSV)}`],
  ['mixed line ends', ',1500,12000\r0,0,-3\r\n12.5,50,5\n100,2.5,7\n'],
  [
    'spaces, as in a forum post',
    'My 2008 R6, 2" baffle\nTPS / RPM  1500 12000\n   0  0 -3\n12,5 50  5 <- flat spot\n100% 2.5 +7',
  ],
  ['spaces and decimal commas', '1500 12000\n0 0,0 -3,0\n12,5 50,0 5,0\n100 2,5 7,0'],
  ['no corner cell', `[Table]\n1500,12000\n${BODY}`],
  ['no corner cell, padded', `1500,12000,\n${BODY}`],
  ['titles with numbers', `Dyno; run 2\n2027\nYear,2027\n,RPM\nTPS${CSV}`],
  ['captions and units in rows of their own', `,RPM\n,1500,12000\nTPS,%,%\n${BODY}`],
  [
    'empty rows and columns',
    '\n,,,\n,TPS,,1500,,12000,\n\n,0,,0,,-3,\n , \n,12.5,,50,,5\n\n,100,,2.5,,7',
  ],
  ['notes below', `${CSV}\nTuned by,Ana,today\nFuel,98\n\n2027\n# checked`],
  ['numbered notes', `${CSV}\n\n1,Baffle out\n2,New plugs`],
  ['numbers on the right', ',1500,12000,,2027\n0,0,-3,,98\n12.5,50,5\n100,2.5,7'],
  ['measurements above and below', `Baro (kPa),101\n${CSV}\n\nIdle,1200\nMax power,48`],
  ['a summary column', 'Rows,1500,12000,Grand Total\n0,0,-3,-3\n12.5,50,5,55\n100,2.5,7,9.5'],
  ['a summary row', `${CSV}\nAverage,17.5,3`],
  [
    'notes on the right',
    ',1500,12000,Notes,,Air,21\n0,0,-3,idle,,Baro,101 kPa\n12.5,50,5\n100,2.5,7,2',
  ],
  ['notes on the left', 'Run,2,,,,1500,12000\nAir,21,,TPS,0,0,-3\n,,,,12.5,50,5\n,,,,100,2.5,7'],
  ['a note between rows', ',1500,12000\n0,0,-3\nUnder load\n12.5,50,5\n100,2.5,7'],
  ['quotes and spaces', '"TPS","1500","12000"\n 0 , 0 , -3 \n"12,5","50","5"\n100,"2,5",7'],
  ['signs and units', 'TPS,1500 rpm,12000RPM\n0%,-0,−3 %\n12.5%,+50%,+5\n100 % TPS,2.5,7'],
  ['named breakpoints', ',RPM 1500,12000 1/min\nTPS 0,0,-3\nTPS 12.5,50,5\nTPS 100%,2.5,7'],
  ['thousands commas', `,"1,500","12,000.00"\n${BODY}`],
  ['thousands points', `;1.500;12.000,00\n${applyDecimalCommas(BODY)}`],
  ['thousands spaces and apostrophes', `,1\u00A0500,12’000\n${BODY}`],
  ['three decimal places', CSV.replace(/[\d.]+/g, (text) => Number(text).toFixed(3))],
  ['exponents', CSV.replace(/[\d.]+/g, (text) => Number(text).toExponential(3))],
  ['a scale caption over full RPM', `RPM x1000${CSV}`],
])('reads a table with %s', (_, text) => {
  expect(listTables(text)).toEqual([TABLE]);
});

test.each([
  [`RPM ×1000,1.5,12\n${BODY}`, 'RPM “1.5” is read as 1500.'],
  [`,RPM (x100)\n,15,120\n0%,0,-3\n12.5%,50,5\n100%,2.5,7`, 'RPM “15” is read as 1500.'],
  [`,1.5k,12k\n${BODY}`, 'RPM “1.5k” is read as 1500.'],
  [`,1.500,12.000\n${BODY}`, 'RPM “1.500” is read as 1500.'],
  [',1500,12000\n0,0,-3\n0.125,50,5\n1,2.5,7', 'Throttle is read as a fraction: 1 is 100 %.'],
  [CSV.replace('0,0,', '0,,'), 'Empty is read as 0, no change: 1 cell, from B2.'],
])('states how it has interpreted %j', (text, interpretation) => {
  expect(getReading(text)).toEqual({
    table: TABLE,
    interpretations: [
      expect.stringMatching(/^Cells A\d:C\d, with RPM in the top row/),
      interpretation,
    ],
  });
});

const layoutArbitrary = fc
  .tuple(fc.boolean(), fc.boolean(), fc.boolean())
  .map(([isTransposed, areRowsReversed, areColumnsReversed]) => {
    const reverseBody = ([head, ...body]) => [head, ...body.reverse()];
    const grid = areRowsReversed ? reverseBody(GRID) : GRID;
    const rows = areColumnsReversed ? grid.map(reverseBody) : grid;
    return isTransposed ? unzip(rows) : rows;
  });

test('reads either orientation and axis order, anywhere in a sheet', () => {
  const delimiterArbitrary = fc.constantFrom(',', ';', '\t', '|', ' ');
  checkProperty(
    fc.property(layoutArbitrary, delimiterArbitrary, fc.nat(3), (grid, delimiter, offset) => {
      const rows = grid.map((row) => [...Array(offset).fill(''), ...row]);
      expect(listTables('\n'.repeat(offset) + joinGrid(rows, delimiter))).toEqual([TABLE]);
    }),
    100,
  );
});

test('one damaged cell never yields another table', () => {
  const damageArbitrary = fc.constantFrom(
    '1O',
    'x',
    '#REF!',
    '?',
    '1e1',
    '1200000',
    '-70',
    '1.2.3',
  );
  checkProperty(
    fc.property(
      layoutArbitrary,
      fc.integer({ min: 1, max: 11 }),
      damageArbitrary,
      (grid, index, text) => {
        const rows = structuredClone(grid);
        rows[Math.floor(index / rows[0].length)][index % rows[0].length] = text;
        expect(listTables(joinGrid(rows))).toEqual(expect.any(String));
        expect(listTables(joinGrid(rows, ' '))).toEqual(expect.any(String));
      },
    ),
    1000,
  );
});

test.each([
  ['stacked', `Road\n${CSV}\n\nTrack\n,RPM\n${CSV}`],
  ['stacked without a gap', `Road${CSV}\nTrack${CSV}`],
  ['side by side', `Road,,,,Track\n${joinGrid(GRID.map((row) => [...row, '', ...row]))}`],
])('lists tables that are %s, by title', (_, text) => {
  expect(parseTables(text).value).toMatchObject(
    ['Road', 'Track'].map((title) => ({ title, reading: { value: { table: TABLE } } })),
  );
});

test('lists an invalid table beside a valid one, with its cause', () => {
  expect(listTables(`Trims\n${CSV}\n\nTarget\n,1500,12000\n0,14,14\n100,13,12`)).toEqual([
    TABLE,
    expect.stringContaining('air-fuel ratios'),
  ]);
});

test('reads 128 × 128 cells, and no more', () => {
  const createText = (columnCount, rowCount) =>
    joinGrid([
      ['', ...range(columnCount).map((index) => 1000 + 100 * index)],
      ...range(rowCount).map((index) => [index * 0.75, ...Array(columnCount).fill(-1.5)]),
    ]);
  expect(getReading(createText(128, 128)).table.cells.flat()).toHaveLength(128 * 128);
  expect(listTables(createText(129, 2))).toContain('more than 128 columns');
  expect(listTables(createText(2, 129))).toContain('more than 128 rows');
});

test.each([
  { rpmBreakpoints: [0], tpsBreakpoints: [0], cells: [[14]] },
  { rpmBreakpoints: [0, 200, 25000], tpsBreakpoints: [1e-7], cells: [[1, 1, 1]] },
])('an export of %j is not doubted', (table) => {
  expect(parseTables(formatMapCsv('VE in kPa', table)).value).toMatchObject([
    { mapName: 'VE in kPa', isExport: true, reading: { value: { table } } },
  ]);
});

test('an export that a spreadsheet has saved keeps its name, and its values count as trims', () => {
  const table = { rpmBreakpoints: [1500, 3000], tpsBreakpoints: [12.5], cells: [[13, 14]] };
  expect(parseTables(applyDecimalCommas(formatMapCsv('AFR in kPa', table))).value).toMatchObject([
    { mapName: 'AFR in kPa', isExport: false, reading: { value: { table } } },
  ]);
});
