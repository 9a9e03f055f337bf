import type { DisplayUnit } from '../display/units';
import type { NumberRule } from '../input/numberInput';

export const DEFAULT_HOT_LIMIT_C = 110;
/** The upper end is for the cylinder head of an air-cooled engine. */
export const HOT_LIMIT_RANGE_C = { min: 80, max: 230 };

export function convertToCelsius(value: number, { convert }: DisplayUnit): number {
  return (100 * (value - convert(0))) / (convert(100) - convert(0));
}

export function getHotLimitRule({ convert }: DisplayUnit): NumberRule {
  const { min, max } = HOT_LIMIT_RANGE_C;
  return { min: Math.round(convert(min)), max: Math.round(convert(max)), decimalPlaces: 0 };
}
