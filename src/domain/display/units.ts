import { formatNumber } from '../../utils/format';
import type { UnitPreferences } from '../preferences/preferences';
import { STOICHIOMETRIC_AFR } from '../engine/engineConstants';

/** How a stored value (rpm, %, AFR, °C) is displayed. */
export interface DisplayUnit {
  symbol: string;
  decimalPlaces: number;
  convert: (storedValue: number) => number;
}

const keepValue = (storedValue: number) => storedValue;

export const RPM_UNIT: DisplayUnit = { symbol: 'rpm', decimalPlaces: 0, convert: keepValue };
export const PERCENT_UNIT: DisplayUnit = { symbol: '%', decimalPlaces: 0, convert: keepValue };

export const TEMPERATURE_UNITS: Record<UnitPreferences['tempUnit'], DisplayUnit> = {
  celsius: { symbol: '°C', decimalPlaces: 0, convert: keepValue },
  fahrenheit: { symbol: '°F', decimalPlaces: 0, convert: (celsius) => celsius * 1.8 + 32 },
};

export const MIXTURE_UNITS: Record<UnitPreferences['afrMode'], DisplayUnit> = {
  afr: { symbol: 'AFR', decimalPlaces: 1, convert: keepValue },
  lambda: { symbol: 'λ', decimalPlaces: 2, convert: (afr) => afr / STOICHIOMETRIC_AFR },
};

/** Formats `storedValue` in `unit`, without the symbol. A missing value is a dash. */
export function formatInUnit(storedValue: number | null | undefined, unit: DisplayUnit): string {
  const value = typeof storedValue === 'number' ? unit.convert(storedValue) : null;
  return formatNumber(value, unit.decimalPlaces);
}
