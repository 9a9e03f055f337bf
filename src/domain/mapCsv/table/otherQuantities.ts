import mean from 'lodash/mean';
import unzip from 'lodash/unzip';
import { getElement } from '../../../utils/getElement';
import { TRIM_RULE } from '../../fuelMap/trimTable';

const TRIM_LABEL_PATTERN = /trim|correction|change|adjust|offset/i;
const MIXTURE_LABEL_PATTERN = /afr|a\/f|air.fuel|lambda|λ|target/i;
const VE_LABEL_PATTERN = /\bVE\b|\bveTable|[Vv]olumetric/;
const PULSE_LABEL_PATTERN = /pulse|\bpw\b|\b(ms|msec)\b|inj\w* (time|duration)/i;
const IGNITION_LABEL_PATTERN = /^(ignition|timing)\b|(ignition|spark) (map|table|timing|adv)|btdc/i;

/** Fewer values than this form a pattern by chance. */
const MIN_PATTERN_LENGTH = 3;

interface TableValues {
  /** Null for an empty cell. */
  rows: (number | null)[][];
  /** The title and the corner. */
  label: string;
  hasPlusSign: boolean;
  hasPercentSign: boolean;
}

const areWithin = (values: number[], min: number, max: number) =>
  values.every((value) => value >= min && value <= max);

const resemblesAfr = (values: number[]) =>
  areWithin(values, 9, 23) && areWithin([mean(values)], 11, 16.5);

/** Injection time at least doubles from closed to open throttle, and never falls on the way. */
function resemblesPulseCurve(line: (number | null)[]): boolean {
  const values = line.filter((value) => value !== null);
  if (values.length < MIN_PATTERN_LENGTH) return false;
  const steps = values.slice(1).map((value, index) => value - getElement(values, index));
  const isMonotonic = areWithin(steps, 0, Infinity) || areWithin(steps, -Infinity, 0);
  return isMonotonic && Math.max(...values) >= 2 * Math.min(...values);
}

/** Names, for the rider, what a table holds if that is evidently or probably not trims. */
export function identifyOtherQuantity(table: TableValues): string | null {
  const { rows, label, hasPlusSign, hasPercentSign } = table;
  const values = rows.flat().filter((value) => value !== null);
  const arePositive = values.every((value) => value > 0);
  const hasDecimals = !values.every(Number.isInteger);
  const largeCount = values.filter((value) => value > TRIM_RULE.max).length;

  if (IGNITION_LABEL_PATTERN.test(label)) return 'ignition timing';
  if (largeCount > Math.max(1, values.length / 5) && areWithin(values, 0, Infinity)) {
    return areWithin(values, 70, 150) && !VE_LABEL_PATTERN.test(label)
      ? 'multipliers around 100, or a VE table'
      : 'a VE or base fuel table';
  }
  if (hasPlusSign) return null;

  if (hasDecimals && !hasPercentSign) {
    // A table of logged readings has 0 where there was none.
    const readings = values.filter((value) => value !== 0);
    const isConclusive = arePositive || new Set(readings).size >= MIN_PATTERN_LENGTH;
    if (isConclusive && resemblesAfr(readings)) return 'air-fuel ratios';
    if (isConclusive && areWithin(readings, 0.6, 1.45)) return 'lambda values or multipliers';
    if (arePositive && areWithin(values, 0.5, 2)) return 'multipliers';
    if (areWithin(values, -0.5, 0.5)) return 'fractions';
  }

  // The remaining patterns are possible as trims, so a label decides.
  if (TRIM_LABEL_PATTERN.test(label) && !MIXTURE_LABEL_PATTERN.test(label)) return null;
  if (!areWithin(values, 0, Infinity)) return null;
  if (VE_LABEL_PATTERN.test(label)) return 'a VE table';
  if (hasPercentSign) return null;
  if (PULSE_LABEL_PATTERN.test(label)) return 'injector pulse widths';
  if (resemblesAfr(values)) return 'air-fuel ratios';
  if (values.length >= MIN_PATTERN_LENGTH && areWithin(values, 1, 1)) {
    return 'lambda values or multipliers';
  }
  if (
    areWithin(values, 15, Infinity) &&
    !areWithin(values, 0, 40) &&
    new Set(values).size >= MIN_PATTERN_LENGTH
  ) {
    return 'a VE or base fuel table';
  }
  const hasPulseCurves = () =>
    [rows, unzip(rows)].some((lines) => lines.every(resemblesPulseCurve));
  return arePositive && hasDecimals && hasPulseCurves() ? 'injector pulse widths' : null;
}
