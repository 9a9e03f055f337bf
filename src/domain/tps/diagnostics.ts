import round from 'lodash/round';
import { MISSING_VALUE } from '../../utils/format';
import type { DiagnosticReading } from '../protocol/commands';
import { computeTpsPct, isCalibrated, type TpsRange } from './tpsCalibration';
import { formatInUnit, PERCENT_UNIT, type DisplayUnit } from '../display/units';

export interface DiagnosticRow {
  key: string;
  label: string;
  valueText: string;
  unitSymbol: string;
  /** True for the throttle row while it shows raw counts. */
  isUncalibrated: boolean;
}

interface RowContext {
  tpsRange: TpsRange | null;
  temperatureUnit: DisplayUnit;
}

export const COUNTS_SYMBOL = 'counts';

const VOLT_UNIT: DisplayUnit = {
  symbol: 'V',
  decimalPlaces: 2,
  convert: (millivolts) => millivolts / 1000,
};

const UNIT_SYMBOLS = new Map([
  ['count', COUNTS_SYMBOL],
  ['pct', PERCENT_UNIT.symbol],
]);

const isRawThrottle = ({ key, unit }: DiagnosticReading) => key === 'tps' && unit === 'count';

/** Returns the throttle sensor's counts, or null if `readings` has none. */
export function findTpsRaw(readings: DiagnosticReading[] | null): number | null {
  return readings?.find(isRawThrottle)?.value ?? null;
}

function formatConverted(value: number | null, unit: DisplayUnit) {
  return { valueText: formatInUnit(value, unit), unitSymbol: unit.symbol };
}

function formatReading(reading: DiagnosticReading, { tpsRange, temperatureUnit }: RowContext) {
  const { value, unit } = reading;
  if (isRawThrottle(reading) && isCalibrated(tpsRange)) {
    return formatConverted(value === null ? null : computeTpsPct(value, tpsRange), PERCENT_UNIT);
  }
  if (unit === 'mV') return formatConverted(value, VOLT_UNIT);
  if (unit === 'C') return formatConverted(value, temperatureUnit);
  return {
    valueText: value === null ? MISSING_VALUE : String(round(value, 3)),
    unitSymbol: UNIT_SYMBOLS.get(unit) ?? unit,
  };
}

/** Converts `reading` for display. An unknown key or unit is shown as the controller sent it. */
export function buildDiagnosticRow(reading: DiagnosticReading, context: RowContext): DiagnosticRow {
  return {
    key: reading.key,
    label: reading.label.trim() || reading.key,
    ...formatReading(reading, context),
    isUncalibrated: isRawThrottle(reading) && !isCalibrated(context.tpsRange),
  };
}
