import { formatRange, groupDigits } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';
import type { TableAxes } from '../../fuelMap/trimTable';
import { acceptInput, rejectInput, type InputResult } from '../../input/inputResult';
import { parseQuantity, removeThousandsSeparator, shiftDecimalPoint } from '../sheet/cellNumbers';
import { describeCell, type SheetCell } from '../sheet/sheet';
import { MIN_RUNNING_RPM } from '../../engine/engineConstants';

const MIN_RPM = 100;
const MAX_RPM = 25_000;
/** A throttle axis that ends at or below this value may be in volts or fractions. */
const MAX_SENSOR_VOLTS = 5;
/** Consecutive integers up to this value number the rows or columns. */
const MAX_LINE_NUMBER = 32;

export interface SheetAxis {
  name: 'top row' | 'left column';
  cells: SheetCell[];
}

interface AxisReading {
  /** In the order of the cells. */
  breakpoints: number[];
  /** Text for the rider, if the breakpoints are not the numbers as written. */
  interpretation: string | null;
}

export const isPlausibleRpm = (rpm: number) => rpm === 0 || (rpm >= MIN_RPM && rpm <= MAX_RPM);
export const isPlausibleTps = (tpsPct: number) => tpsPct >= 0 && tpsPct <= 100;

export function arePlausibleAxes({ rpmBreakpoints, tpsBreakpoints }: TableAxes): boolean {
  return (
    rpmBreakpoints.every(isPlausibleRpm) &&
    Math.max(...rpmBreakpoints) >= MIN_RUNNING_RPM &&
    (tpsBreakpoints.length === 1 || Math.max(...tpsBreakpoints) > MAX_SENSOR_VOLTS)
  );
}

export const listNumbers = ({ cells }: SheetAxis) =>
  cells.map(({ text }) => parseQuantity(text).value);

export const hasPercentUnit = ({ cells }: SheetAxis) =>
  cells.some(({ text }) => parseQuantity(text).unit === 'percent');

/** `scaleExponent` is 3 for an axis in thousands. */
export function listRpmValues({ cells }: SheetAxis, scaleExponent: number): number[] {
  // Beside "0.000" or "0.500", "5.000" has three decimal places.
  const hasDecimals = cells.some(({ text }) => /^0[.,]\d{3}/.test(text));
  return cells.map(({ text }) => {
    const { value, unit } = parseQuantity(
      hasDecimals || scaleExponent > 0 ? text : removeThousandsSeparator(text),
    );
    return shiftDecimalPoint(value, unit === 'kiloRpm' ? 3 : scaleExponent);
  });
}

function acceptIfMonotonic(axis: SheetAxis, axisName: string, reading: AxisReading) {
  const { breakpoints } = reading;
  const stepSigns = breakpoints
    .slice(1)
    .map((breakpoint, index) => Math.sign(breakpoint - getElement(breakpoints, index)));
  const stepIndex = stepSigns.findIndex((sign) => sign === 0 || sign !== stepSigns[0]);
  if (stepIndex === -1) return acceptInput(reading);
  return rejectInput(
    `${describeCell(getElement(axis.cells, stepIndex + 1))} It follows ${getElement(breakpoints, stepIndex)}, but the ${axisName} axis must keep rising or keep falling.`,
  );
}

const hasUnitIn = ({ text }: SheetCell, units: (string | null)[]) =>
  units.includes(parseQuantity(text).unit);

export function readRpmAxis(axis: SheetAxis, scaleExponent: number): InputResult<AxisReading> {
  const breakpoints = listRpmValues(axis, scaleExponent);
  const invalidCell = axis.cells.find(
    (cell, index) =>
      !isPlausibleRpm(getElement(breakpoints, index)) ||
      !hasUnitIn(cell, ['none', 'rpm', 'kiloRpm']),
  );
  if (invalidCell) {
    return rejectInput(
      `${describeCell(invalidCell)} The ${axis.name} is the RPM axis, where a value is 0, or from ${MIN_RPM} to ${groupDigits(MAX_RPM)}.`,
    );
  }
  const scaledIndex = listNumbers(axis).findIndex(
    (value, index) => Math.abs(value - getElement(breakpoints, index)) >= 1,
  );
  const scaledCell = axis.cells[scaledIndex];
  const interpretation = scaledCell
    ? `RPM “${scaledCell.text}” is read as ${getElement(breakpoints, scaledIndex)}.`
    : null;
  return acceptIfMonotonic(axis, 'RPM', { breakpoints, interpretation });
}

export function readTpsAxis(axis: SheetAxis): InputResult<AxisReading> {
  const values = listNumbers(axis);
  const invalidCell = axis.cells.find(
    (cell, index) =>
      !isPlausibleTps(getElement(values, index)) || !hasUnitIn(cell, ['none', 'percent']),
  );
  if (invalidCell) {
    return rejectInput(
      `${describeCell(invalidCell)} The ${axis.name} is the throttle axis, where a value is from 0 to 100 %.`,
    );
  }

  const [min, max] = [Math.min(...values), Math.max(...values)];
  const areIntegers = values.every(Number.isInteger);
  if (!hasPercentUnit(axis)) {
    if (max === 1 && !areIntegers) {
      return acceptIfMonotonic(axis, 'throttle', {
        breakpoints: values.map((value) => shiftDecimalPoint(value, 2)),
        interpretation: 'Throttle is read as a fraction: 1 is 100 %.',
      });
    }
    const isNumbering =
      areIntegers && min <= 1 && max - min === values.length - 1 && max <= MAX_LINE_NUMBER;
    if (max > 0 && (max <= MAX_SENSOR_VOLTS || isNumbering)) {
      return rejectInput(
        `The throttle axis, in the ${axis.name}, covers only ${formatRange(values)}, which could be volts, fractions or line numbers. Write it in percent, from 0 to 100.`,
      );
    }
  }
  return acceptIfMonotonic(axis, 'throttle', { breakpoints: values, interpretation: null });
}
