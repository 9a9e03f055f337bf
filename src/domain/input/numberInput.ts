import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { acceptInput, rejectInput, type InputResult } from './inputResult';

export interface NumberRule {
  min: number;
  max: number;
  decimalPlaces: number;
}

const MINUS_SIGN_PATTERN = /[−–—]/g;
/** Sign, integer digits (optionally grouped by spaces), fraction digits, optional percent sign. */
const NUMBER_PATTERN = /^([+-]?)\s*(\d{1,3}(?:\s\d{3})+|\d+)?(?:[.,](\d*))?\s?%?$/;
/** "4,000" and "4.000" are 4 in one locale and 4000 in another. */
const AMBIGUOUS_PATTERN = /^[+-]?\s*[1-9]\d{0,2}[.,]\d{3}(?!\d)/;

function describeRule({ min, max, decimalPlaces }: NumberRule): string {
  return `Enter a ${decimalPlaces === 0 ? 'whole number' : 'number'} from ${min} to ${max}`;
}

/**
 * Parses a typed number: any minus sign, a plus, spaces, a decimal comma and "%" are accepted.
 * "2.500" is refused as ambiguous if `canHaveThousands`, and is a decimal otherwise.
 */
export function parseNumberInput(
  text: string,
  rule: NumberRule,
  { canHaveThousands = rule.max >= 1000 } = {},
): InputResult<number> {
  const normalizedText = text.trim().replace(/\s+/g, ' ').replace(MINUS_SIGN_PATTERN, '-');
  const [, sign = '', integerDigits = '', fractionDigits = ''] =
    NUMBER_PATTERN.exec(normalizedText) ?? [];
  if (integerDigits === '' && fractionDigits === '') return rejectInput(`${describeRule(rule)}.`);
  if (canHaveThousands && AMBIGUOUS_PATTERN.test(normalizedText)) {
    return rejectInput(
      `“${normalizedText}” could be thousands or a decimal. ${describeRule(rule)} with no thousands separator.`,
    );
  }

  const value = Number(`${sign}0${integerDigits.replace(/\s/g, '')}.${fractionDigits}`);
  if (value < rule.min || value > rule.max) return rejectInput(`${describeRule(rule)}.`);
  if (/[1-9]/.test(fractionDigits.slice(rule.decimalPlaces))) {
    const step = (10 ** -rule.decimalPlaces).toFixed(rule.decimalPlaces);
    const stepHint = rule.decimalPlaces === 0 ? '' : `, in steps of ${step}`;
    return rejectInput(`${describeRule(rule)}${stepHint}.`);
  }
  // Adding 0 turns -0 into 0.
  return acceptInput(value + 0);
}

/** True for text that is empty or only a sign, as it is before the first digit is typed. */
export function isBlankNumberInput(text: string): boolean {
  return /^[+-]?$/.test(text.trim().replace(MINUS_SIGN_PATTERN, '-'));
}

/** Adds `step` to a typed number, up to the limits of `rule`. Blank text counts as 0. */
export function stepNumberInput(text: string, step: number, rule: NumberRule): InputResult<number> {
  const input = isBlankNumberInput(text) ? acceptInput(0) : parseNumberInput(text, rule);
  if (!input.isValid) return input;
  return acceptInput(clamp(round(input.value + step, rule.decimalPlaces), rule.min, rule.max));
}

/** Restores the minus of `oldText` if `newText` is one key press that has replaced all of it. */
export function preserveInputSign(oldText: string, newText: string): string {
  return oldText.startsWith('-') && /^[\d.,]$/.test(newText) ? `-${newText}` : newText;
}

/** Toggles the sign of typed text, for keypads without a minus key. */
export function toggleInputSign(text: string): string {
  const normalizedText = text.trim().replace(MINUS_SIGN_PATTERN, '-');
  const unsignedText = normalizedText.replace(/^[+-]/, '');
  return normalizedText.startsWith('-') ? unsignedText : `-${unsignedText}`;
}
