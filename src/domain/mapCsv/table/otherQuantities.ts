import mean from 'lodash/mean';
import unzip from 'lodash/unzip';
import { getElement } from '../../../utils/getElement';
import { TRIM_RULE } from '../../fuelMap/trimTable';

const LABEL_PATTERNS = {
  trim: /trim|correction|change|adjust|offset/i,
  fuel: /fuel/i,
  mixture: /afr|a\/f|air.fuel|lambda|λ|target/i,
  ve: /\bVE\b|\bveTable|[Vv]olumetric/,
  pulseWidth: /pulse|\b(pw|ms|msec)\b|inj\w* (time|duration)/i,
  // A title, unlike the notes "Ignition timing: stock" and "Slip-on, stock ignition".
  ignition:
    /^[^,\n]*\b(ign(ition)?|spark|timing|advance)\W*((map|table|adv|trim|corr|offset|cyl|gear)[^:,]*)?[\W\d]*$|btdc/im,
};

type Range = [min: number, max: number];

const RANGES = {
  afr: [9, 23],
  loggedAfr: [7, 30],
  meanAfr: [11, 16.5],
  lambda: [0.6, 1.45],
  multiplier: [0.5, 2],
  percentMultiplier: [70, 150],
  fraction: [-0.5, 0.5],
  nonNegative: [0, Infinity],
} satisfies Record<string, Range>;

/** Fewer values than this form a pattern by chance. */
const MIN_PATTERN_LENGTH = 3;
/** Up to this share of values above the trim range are typing errors, and are named by address. */
const MAX_ERROR_FRACTION = 0.2;
/** Trims with a higher mean suit another fuel, and then are nearly uniform. */
const MIN_BASE_TABLE_MEAN = 18;

interface TableValues {
  /** Null for an empty cell. */
  rows: (number | null)[][];
  /** The nearest first. The first that names a quantity describes the table. */
  labels: string[];
  hasPlusSign: boolean;
  hasPercentSign: boolean;
}

const areWithin = (values: number[], [min, max]: Range) =>
  values.every((value) => value >= min && value <= max);

const resemblesAfr = (values: number[]) =>
  areWithin(values, RANGES.afr) && areWithin([mean(values)], RANGES.meanAfr);

const hasWideRange = (values: number[]) =>
  values.length >= MIN_PATTERN_LENGTH && Math.max(...values) >= 2 * Math.min(...values);

/** A table of targets or of logged readings has 0 where there is none. */
const omitZeros = (values: number[]) => values.filter((value) => value !== 0);

/** Injection time at least doubles from closed to open throttle, and never falls on the way. */
function resemblesPulseCurve(line: (number | null)[]): boolean {
  const values = line.filter((value) => value !== null);
  if (values.includes(0)) return false;
  const steps = values.slice(1).map((value, index) => value - getElement(values, index));
  const isMonotonic = steps.every((step) => step >= 0) || steps.every((step) => step <= 0);
  return isMonotonic && hasWideRange(values);
}

/** Decimals in these ranges are not trims, whatever the table's title. */
function identifyDecimals(values: number[]): string | null {
  const readings = omitZeros(values);
  if (resemblesAfr(readings)) return 'air-fuel ratios';
  const hasPattern = !values.includes(0) || new Set(readings).size >= MIN_PATTERN_LENGTH;
  if (hasPattern && areWithin(readings, RANGES.lambda)) return 'lambda values or multipliers';
  if (areWithin(values, RANGES.multiplier)) return 'multipliers';
  return areWithin(values, RANGES.fraction) ? 'fractions' : null;
}

/** Patterns that trims can have too, and so a title that says "trim" overrules. */
function identifyAmbiguousValues(values: number[], table: TableValues, label: string) {
  const { rows, hasPercentSign } = table;
  const readings = omitZeros(values);
  const isLabelledAsTrim = LABEL_PATTERNS.trim.test(label) && !LABEL_PATTERNS.mixture.test(label);
  if (isLabelledAsTrim || !areWithin(values, RANGES.nonNegative)) return null;
  if (LABEL_PATTERNS.ve.test(label)) return 'a VE table';
  if (hasPercentSign || readings.length === 0) return null;
  if (LABEL_PATTERNS.pulseWidth.test(label)) return 'injector pulse widths';
  if (resemblesAfr(values)) return 'air-fuel ratios';
  if (LABEL_PATTERNS.mixture.test(label)) {
    if (areWithin(readings, RANGES.loggedAfr)) return 'air-fuel ratios';
    if (areWithin(readings, RANGES.multiplier)) return 'lambda values or multipliers';
  }
  if (mean(values) >= MIN_BASE_TABLE_MEAN && hasWideRange(readings)) {
    return 'ignition timing or a VE table';
  }
  if (values.every(Number.isInteger)) {
    const isUnity = values.length >= MIN_PATTERN_LENGTH && values.every((value) => value === 1);
    return isUnity ? 'lambda values or multipliers' : null;
  }
  const hasPulseCurves = [rows, unzip(rows)].some((lines) => lines.every(resemblesPulseCurve));
  return hasPulseCurves ? 'injector pulse widths' : null;
}

/** Names, for the rider, what a table holds if that is evidently or probably not trims. */
export function identifyOtherQuantity(table: TableValues): string | null {
  const { rows, labels, hasPlusSign, hasPercentSign } = table;
  const patterns = Object.values(LABEL_PATTERNS);
  const label = labels.find((text) => patterns.some((pattern) => pattern.test(text))) ?? '';
  if (!hasPercentSign && LABEL_PATTERNS.ignition.test(label) && !LABEL_PATTERNS.fuel.test(label)) {
    return 'ignition timing';
  }
  const values = rows.flat().filter((value) => value !== null);
  const largeCount = values.filter((value) => value > TRIM_RULE.max).length;
  const maxErrorCount = Math.max(1, values.length * MAX_ERROR_FRACTION);
  if (largeCount > maxErrorCount && areWithin(values, RANGES.nonNegative)) {
    return areWithin(values, RANGES.percentMultiplier)
      ? 'multipliers around 100, or a VE table'
      : 'a VE or base fuel table';
  }
  if (hasPlusSign) return null;
  const hasPlainDecimals = !hasPercentSign && !values.every(Number.isInteger);
  return (
    (hasPlainDecimals ? identifyDecimals(values) : null) ??
    identifyAmbiguousValues(values, table, label)
  );
}
