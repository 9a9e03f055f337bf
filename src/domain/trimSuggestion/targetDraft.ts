import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import round from 'lodash/round';
import { acceptInput, type InputResult } from '../input/inputResult';
import { parseNumberInput, type NumberRule } from '../input/numberInput';
import { formatInUnit, type DisplayUnit } from '../display/units';
import type { RowTarget } from './rowTargets';
import { TARGET_AFR_LIMITS } from './thresholds';

/** A row of the target form. `text` is in the rider's unit, and `afr` is its value before any edit. */
export interface TargetDraft extends RowTarget {
  text: string;
}

export function createTargetDraft(target: RowTarget, unit: DisplayUnit): TargetDraft {
  return { ...target, text: formatInUnit(target.afr, unit) };
}

export function getTargetRule(
  { maxAfr }: RowTarget,
  { convert, decimalPlaces }: DisplayUnit,
): NumberRule {
  return {
    min: ceil(convert(TARGET_AFR_LIMITS.min), decimalPlaces),
    max: floor(convert(maxAfr), decimalPlaces),
    decimalPlaces,
  };
}

export function parseTargetDraft(
  { text, ...target }: TargetDraft,
  unit: DisplayUnit,
): InputResult<RowTarget> {
  // The text is rounded, so parsing an unedited lambda would move its target.
  if (text === formatInUnit(target.afr, unit)) return acceptInput(target);
  const input = parseNumberInput(text, getTargetRule(target, unit));
  if (!input.isValid) return target.isEnabled ? input : acceptInput(target);
  return acceptInput({ ...target, afr: round(input.value / unit.convert(1), 2) });
}
