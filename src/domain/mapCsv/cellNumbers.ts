import { parseNumberInput, type NumberRule } from '../input/numberInput';

/** The map rules check range and precision afterwards. */
const ANY_NUMBER_RULE: NumberRule = { min: -Infinity, max: Infinity, decimalPlaces: 20 };

const NUMERIC_PATTERN = /^[-+−–—]?\s?\d[\d\s.,'’]*(%|rpm|e[-+]\d+)?$/i;
/** A spreadsheet always signs the exponent, so a typing error such as "1e1" does not match. */
const SCIENTIFIC_PATTERN = /^-?\d([.,]\d+)?e[-+]\d+$/i;

/** A quick test that tells the grid from the text around it. The cell may still be invalid. */
export const isNumericCell = (text: string) => NUMERIC_PATTERN.test(text);

/** Parses a trim or TPS breakpoint. Returns NaN unless `text` is a number. */
export function parsePercentCell(text: string): number {
  if (SCIENTIFIC_PATTERN.test(text)) return Number(text.replace(',', '.'));
  // No percentage reaches 1000, so "2.500" is a decimal.
  return parseNumberInput(text, ANY_NUMBER_RULE, { canHaveThousands: false }).value ?? NaN;
}

/** Parses an RPM breakpoint. No engine runs at 4.5 rpm, so "4,500" and "4.500" are thousands. */
export function parseRpmCell(text: string): number {
  return parsePercentCell(
    text.replace(/rpm$/i, '').replace(/^([1-9]\d?)[.,'’](\d{3})(?![\de])/i, '$1$2'),
  );
}
