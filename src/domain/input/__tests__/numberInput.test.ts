import { parseNumberInput, stepNumberInput, toggleInputSign } from '../numberInput';
import { TRIM_RULE } from '../../fuelMap/trimTable';

const OFFSET_RULE = { min: -20, max: 20, decimalPlaces: 1 };
const RPM_RULE = { min: 0, max: 20_000, decimalPlaces: 0 };

test.each([
  ['+5', 5],
  [' 5 ', 5],
  ['\u00a05\t', 5],
  ['−5', -5],
  ['–5', -5],
  ['- 5', -5],
  ['5%', 5],
  ['5 %', 5],
  ['05', 5],
  ['5.0', 5],
  ['5,', 5],
  ['-0', 0],
  ['50', 50],
  ['-50', -50],
])('parses the trim %j as %d', (text, expectedValue) => {
  expect(parseNumberInput(text, TRIM_RULE)).toEqual({ isValid: true, value: expectedValue });
});

test.each(['60', '-51', '5.5', '1e1', '', ' ', '-', '.', '%', '0x10', '1 2', '--5', 'Infinity'])(
  'refuses the trim %j with the range',
  (text) => {
    expect(parseNumberInput(text, TRIM_RULE).message).toBe('Enter a whole number from -50 to 50.');
  },
);

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['-,5', -0.5],
  ['1.50', 1.5],
  ['1,500', 1.5],
])('parses the decimal %j as %d', (text, expectedValue) => {
  expect(parseNumberInput(text, OFFSET_RULE).value).toBe(expectedValue);
});

test('refuses excess decimal places instead of rounding', () => {
  expect(parseNumberInput('1.55', OFFSET_RULE).message).toContain('in steps of 0.1');
});

test('accepts a space as the thousands separator', () => {
  expect(parseNumberInput('12\u202f000', RPM_RULE).value).toBe(12_000);
});

test.each(['4,000', '4.000'])('names the ambiguity of %j', (text) => {
  expect(parseNumberInput(text, RPM_RULE).message).toContain('could be thousands or a decimal');
});

test.each([
  ['5', '-5'],
  ['+5', '-5'],
  ['−5', '5'],
  ['', '-'],
])('toggles the sign of %j to %j', (text, expectedText) => {
  expect(toggleInputSign(text)).toBe(expectedText);
});

test.each([
  ['−3', 5, 2],
  ['', -1, -1],
  ['-', 1, 1],
  ['1,1', -1, 0.1],
  ['18', 5, 20],
  ['60', -5, undefined],
])('steps %j by %d to %s', (text, step, expectedValue) => {
  expect(stepNumberInput(text, step, OFFSET_RULE).value).toBe(expectedValue);
});
