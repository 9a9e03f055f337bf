import { parseNumberInput, type NumberRule } from '../../input/numberInput';

interface Quantity {
  /** NaN unless the text is a number. */
  value: number;
  unit: keyof typeof UNIT_PATTERNS | null;
}

/** Ranges are checked afterwards. */
const ANY_NUMBER_RULE: NumberRule = { min: -Infinity, max: Infinity, decimalPlaces: 40 };
const MAX_QUANTITY_LENGTH = 40;

const UNIT_PATTERNS = {
  none: /^$/,
  percent: /^(%|pct|percent|tps?|throttle)+$/i,
  rpm: /^(rpm|(r|u|tr)?\/min|min-1)$/i,
  kiloRpm: /^k(rpm)?$/i,
  other: /^(kpa|psi|m?bar|m?v|°|deg|ms)$/i,
};
const UNITS = Object.keys(UNIT_PATTERNS) as (keyof typeof UNIT_PATTERNS)[];

const PLAIN_NUMBER_PATTERN = /^-?\d+([.,]\d+)?$/;
/** An axis name, the number and a unit. Spreadsheets sign an exponent, so "1e1" is a typing error. */
const QUANTITY_PATTERN =
  /^(?:(rpm|tps?|throttle)[\s_=:]*)?([-+−–—]?\s?[.,]?\d[\d\s.,'’]*)(?:e([-+]\d+))?(.*)$/i;
/** A formula error such as "#REF!", numbers joined by another delimiter, or grouped millions. */
const DAMAGED_VALUE_PATTERN =
  /^#[A-Z/0]+[!?]$|^#N\/A$|^[-+\d.]+([,;|\t][-+\d.]+)+$|^\d+(\.\d{3})+$/;
const GROUPED_THOUSANDS_PATTERN = /^([a-z\s]*[1-9]\d?)([.,'’])(\d{3})(?![\de]|\2|\s*k)/i;

/** `value` × 10 ^ `exponent`, without the binary error of 0.07 × 100. */
export const shiftDecimalPoint = (value: number, exponent: number) =>
  Number((value * 10 ** exponent).toPrecision(15));

/** A point or comma is a decimal separator: no trim or throttle reaches 1000. */
export function parseQuantity(text: string): Quantity {
  if (PLAIN_NUMBER_PATTERN.test(text)) {
    // Adding 0 turns -0 into 0.
    return { value: Number(text.replace(',', '.')) + 0, unit: 'none' };
  }
  const match = text.length <= MAX_QUANTITY_LENGTH && QUANTITY_PATTERN.exec(text);
  if (!match) return { value: NaN, unit: null };

  const [, prefix = '', digits = '', exponent = '0', suffix = ''] = match;
  const unitText = (prefix + suffix).replace(/[\s()[\]]/g, '');
  const unit = UNITS.find((name) => UNIT_PATTERNS[name].test(unitText)) ?? null;
  // The "1" of "1/min" was matched as a digit.
  const numberText = suffix.startsWith('/') ? digits.replace(/\s1$/, '') : digits;
  const { value } = parseNumberInput(numberText, ANY_NUMBER_RULE, { canHaveThousands: false });
  return {
    value: unit && value !== undefined ? shiftDecimalPoint(value, Number(exponent)) : NaN,
    unit,
  };
}

/** No engine runs at 4.5 rpm, so in an RPM breakpoint "4,500" and "4.500" become "4500". */
export const removeThousandsSeparator = (text: string) =>
  text.replace(GROUPED_THOUSANDS_PATTERN, '$1$3');

export const isNumber = (text: string) =>
  PLAIN_NUMBER_PATTERN.test(text) ||
  !Number.isNaN(parseQuantity(removeThousandsSeparator(text)).value);

/** Distinguishes a table's cells, valid or not, from the text around it. */
export const isValue = (text = '') =>
  text !== '' && (isNumber(text) || DAMAGED_VALUE_PATTERN.test(text));
