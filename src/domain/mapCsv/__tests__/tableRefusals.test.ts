import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/checkProperty';
import { findFormatProblem } from '../fileFormat';
import { parseTables } from '../parseTables';

/** A 3 × 3 table. `valuesText` has its rows separated by spaces. */
function createText(valuesText, title = '') {
  const rows = valuesText.split(' ').map((row, index) => `${index * 50},${row}`);
  return [title, ',2000,5000,9000', ...rows].join('\n');
}

test.each([
  ['Title\n\n,1000,2000\n0,1,60', 'Cell C4 is “60”. A trim is the percent of fuel'],
  [',1000,2000\n0,(3),1', 'Cell B2 is “(3)”. A trim'],
  [',1000,2000\n0,#DIV/0!,1', 'Cell B2 is “#DIV/0!”. A trim'],
  [',1000,2000\n0,2 ms,1', 'Cell B2 is “2 ms”. A trim'],
  [',1000,2000\n0,,0', 'Cell B2 is empty. Enter its trim'],
  [',1000,2000\n0,1,2\n50,3', 'Cell C3 is empty. Its row is shorter'],
  [',1000,2000\n0,1,5,2,5', 'If the trims have decimal commas'],
  [',0,40,,98\n1000,1,2,,21\n2000,1,2,,', 'Cell E3 is empty. Enter its trim'],
  [',1000,2000,3000\n0,,6,\nWOT,,8,', 'Cell A3 is “WOT”'],
  [',0,50,WOT\n1000,1,2,\n2000,1,2,8', 'Cell D1 is “WOT”'],
  [',0,50,100\n1000,1,2,3\n>2000,,,8', 'Cell A3 is “>2000”'],
  [',1000,2000\n0,1,5,2', 'Cell D1 is empty. A row is longer than the top row'],
  [',1000,1000\n0,1,2', 'Cell C1 is “1000”. It follows 1000, but the RPM axis'],
  [',1000\n0,1\n50,2\n20,3', 'Cell A4 is “20”. It follows 50, but the throttle axis'],
  [',1OOO,2000,3000\n0,1,2,3\n50,20,2,3', 'Cell B1 is “1OOO”. Each row and column'],
  [',0,50\nidle,1,20\n5000,1,2', 'Cell A2 is “idle”. Each row and column'],
  [',1000,2000\n0,1,1\n#REF!,#REF!,#REF!', 'Cell A3 is “#REF!”'],
  [',1000,2000\n0,1,1\n5;1;1', 'Cell A3 is “5;1;1”'],
  [',1000,1200000\n0,1,2', 'Cell C1 is “1200000”. The top row is the RPM axis'],
  [';1.000;1.200.000\n0;1;2', 'Cell C1 is “1.200.000”'],
  [',0,50,110\n1000,1,2,3', 'Cell D1 is “110”. The top row is the throttle axis'],
  [',1000\n30 kPa,1\n90 kPa,2', 'Cell A2 is “30 kPa”. The left column is the throttle axis'],
  ['kPa/RPM,1000\n30,1\n90,2', 'An axis is labelled “kPa/RPM”'],
  ['TPS (\uFFFD),1000\n30,1\n90,2', 'An axis is labelled “TPS (\uFFFD)”'],
  [',,1000\nLoad %,30,1\n,90,2', 'An axis is labelled “Load %”'],
  [',Engine load (%)\nRPM,30,90\n1000,1,2', 'An axis is labelled “Engine load (%)”'],
  ['RPM/IAP,10,60\n1000,1,2', 'An axis is labelled “RPM/IAP”'],
  [',1000\n0.5,1\n4.5,2', 'The throttle axis, in the left column, covers only 0.5–4.5'],
  [',1,2,3,4,5,6\n1000,0,0,0,0,0,0', 'The throttle axis, in the top row, covers only 1–6'],
  [
    ',0,20,100\n2,1,2,3\n9,1,2,3',
    'which axis is RPM: the top row has 0–100 and the left column 2–9',
  ],
  ['RPM x100,0,20,100\n20,1,2,3\n90,1,2,3', 'which axis is RPM'],
  [',2.000,9.000\n6.250,1,2\n12.500,1,2', 'which axis is RPM'],
  ['0,1,2\n5,1,1', 'Cell A1 is “0”. A trim table has RPM and throttle'],
  [`${','.repeat(27)}1000\n${','.repeat(26)}0,99`, 'Cell AB2 is “99”.'],
  [',1000\n0,1,"idle\n50,2', 'Row 2 has a stray quotation mark'],
  [',1000,2000', 'No table was found.'],
  ['', 'No table was found.'],
])('refuses %j with the cause', (text, expectedText) => {
  expect(parseTables(text).message).toContain(expectedText);
});

test.each([
  ['more than 2,000 rows', '1250,4200,37.5\n'.repeat(2001)],
  ['more than 24 tables', 'TPS,1000,2000\n0,1,2\n'.repeat(25)],
  ['numbers outside a table', '1,a,'.repeat(501)],
  ['over 1 MiB', ' '.repeat(1024 * 1024 + 1)],
])('states the limit "%s"', (expectedText, text) => {
  expect(parseTables(text).message).toContain(expectedText);
});

test.each([
  ['air-fuel ratios', '14.7,14.2,14 13.8,13.5,13.2 13,12.8,12.6', 'Fuel trim'],
  ['air-fuel ratios', '14.7,0,0 13.8,13.5,0 0,12.8,12.6', ''],
  ['air-fuel ratios', '15,14,14 14,13,13 13,13,12', ''],
  ['lambda values or multipliers', '1,1,0.98 0.95,0.9,0.9 0.88,0.86,0.85', ''],
  ['lambda values or multipliers', '1,1,1 1,1,1 1,1,1', ''],
  ['multipliers around 100', '97,99,100 102,106,103 104,108,105', ''],
  ['fractions', '-0.03,0,0 0.02,0.06,0.03 0.04,0.08,0.05', ''],
  ['a VE or base fuel table', '32,38,35 48,66,70 62,88,95', ''],
  ['a VE table', '5,8,9 15,22,25 30,38,40', 'VE'],
  ['injector pulse widths', '1.8,1.7,1.6 3.9,4.4,4.1 6.2,7.9,7.4', ''],
  ['injector pulse widths', '2,2,2 4,4,4 6,8,7', 'Injection (ms)'],
  ['air-fuel ratios', '0,0,0 0,13.2,13.2 13.2,13.2,13.2', ''],
  ['air-fuel ratios', '0,0,0 0,14,14 13,13,13', 'Target AFR'],
  ['air-fuel ratios', '19.5,25.4,22.4 17.2,17.2,15.2 16.2,13.2,8.9', 'AFR'],
  ['lambda values', '0,0,0 0,1,1 0.88,0.88,0.88', 'Lambda'],
  ['a VE table', '5,8,9 10,12,15 10,18,20', 'VE table\nStock'],
  ['ignition timing or a VE table', '10,25,32 12,28,34 8,24,30', ''],
  ...['Ignition', 'R6 ignition map', 'Cylinder 1 IGN', 'Spark - gear 2', 'Timing:\nCylinder 1'].map(
    (title) => ['ignition timing', '0,1,0 +2,+3,+2 3,4,-1', title],
  ),
])('names %s as the content of %s', (quantityName, valuesText, title) => {
  expect(parseTables(createText(valuesText, title)).message).toContain(`look like ${quantityName}`);
});

test.each([
  ['15,14,14 14,13,13 13,13,12', 'Fuel trim'],
  ['+14.5,+14,+14 +14,+13,+13 +13,+13,+12', ''],
  ['1.2%,1%,1% 1%,1%,1% 1%,0.9%,1%', ''],
  ['0,0,0 0,0,0 0,0,0', ''],
  ['10,10,10 10,10,10 10,10,10', ''],
  ['30,30,30 30,32,32 33,35,35', 'E85'],
  ['0,0.5,1 0,1,1.5 0,1,0.5', ''],
  ['-3,-1,0 2,6,3 4,8,5', 'Ignition timing: stock'],
  ['-3,-1,0 2,6,3 4,8,5', '"Slip-on, stock ignition"'],
  ['-3,-1,0 2,6,3 4,8,5', 'Stock ignition\nFuel'],
  ['-3%,-1%,0% 2%,6%,3% 4%,8%,5%', 'With stock ignition'],
  ['0,0,0 2,6,3 4,12,9', 'Target AFR 13.2'],
  ['0,0,0 30,32,32 33,35,35', 'E85'],
  ['-3,-1,0 2,6,3 4,8,5', 'Tuned to AFR 13.2 with new spark plugs'],
])('accepts %s as trims', (valuesText, title) => {
  expect(parseTables(createText(valuesText, title)).message).toBeUndefined();
});

test.each([
  ['workbook', Buffer.from('PK\x03\x04\x14\x00', 'latin1')],
  ['workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['UTF-16', Buffer.from('\uFEFFTPS\t1000', 'utf16le')],
  ['UTF-16', Buffer.from('TPS\t1000', 'utf16le').swap16()],
  ['XML', Buffer.from('\uFEFF<?xml version="1.0"?>')],
  ['XML', Buffer.from('<table>\n<tr>')],
  ['JSON', Buffer.from('{\n  "cells": []')],
  ['binary', Buffer.from('%PDF-1.7')],
  ['binary', Buffer.from([0x3d, 0xb8, 0, 0, 1])],
])('names a %s file', (formatName, bytes) => {
  expect(findFormatProblem(bytes)).toContain(formatName);
});

test('any text gives tables or a message', () => {
  const tokenArbitrary = fc.constantFrom(
    ',',
    ',',
    ';',
    '\n',
    '\n',
    '-',
    '.',
    'x',
    '1',
    '20',
    '900',
  );
  checkProperty(
    fc.property(fc.string({ unit: tokenArbitrary, size: 'medium' }), (text) => {
      expect(JSON.stringify(parseTables(text))).not.toMatch(/NaN|undefined|Infinity|[[,]null/);
    }),
    1000,
  );
});
