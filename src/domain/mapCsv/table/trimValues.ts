import max from 'lodash/max';
import min from 'lodash/min';
import { formatCount } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';
import { mapCells, TRIM_RULE } from '../../fuelMap/trimTable';
import { acceptInput, rejectInput, type InputResult } from '../../input/inputResult';
import { parseQuantity } from '../sheet/cellNumbers';
import { describeCell, formatAddress, type SheetCell } from '../sheet/sheet';
import type { TableLabels } from '../sheet/tableLabels';
import { identifyOtherQuantity } from './otherQuantities';

const TRIM_MESSAGE = `A trim is the percent of fuel to add or remove, from ${TRIM_RULE.min} to ${TRIM_RULE.max}.`;

/** Null for an empty field, and NaN for anything else that is not a percentage. */
function parseTrim({ text, isMissing }: SheetCell): number | null {
  if (text === '' && !isMissing) return null;
  const { value, unit } = parseQuantity(text);
  return unit === 'none' || unit === 'percent' ? value : NaN;
}

const hasDetachedColumn = ([row = []]: SheetCell[][]) =>
  row.some(({ columnIndex }, index) => columnIndex !== getElement(row, 0).columnIndex + index);

export function readTrims(
  cellRows: SheetCell[][],
  { title, corner, captions, mapName }: TableLabels,
): InputResult<{ trims: number[][]; interpretation: string | null }> {
  const rows = mapCells(cellRows, parseTrim);
  const [cells, values] = [cellRows.flat(), rows.flat()];
  const unreadableCell = cells[values.findIndex(Number.isNaN)];
  if (unreadableCell) {
    const cause = unreadableCell.isMissing ? 'Its row is shorter than the top row.' : TRIM_MESSAGE;
    return rejectInput(`${describeCell(unreadableCell)} ${cause}`);
  }

  const otherQuantity = identifyOtherQuantity({
    rows,
    labels: mapName === null ? [`${title}\n${corner}`, ...captions] : ['trim'],
    hasPlusSign: cells.some(({ text }) => text.startsWith('+')),
    hasPercentSign: cells.some(({ text }) => text.endsWith('%')),
  });
  if (otherQuantity) {
    return rejectInput(
      `The values (${String(min(values))} to ${String(max(values))}) look like ${otherQuantity}, not trims. Use a table of the fuel to add or remove in percent, written like +5% and -3%.`,
    );
  }

  const excessiveCell = cells[values.findIndex((value) => Math.abs(value ?? 0) > TRIM_RULE.max)];
  if (excessiveCell) return rejectInput(`${describeCell(excessiveCell)} ${TRIM_MESSAGE}`);

  const emptyCells = cells.filter(({ text }) => text === '');
  const [emptyCell] = emptyCells;
  // Where zeros are written, empty means something else. A detached column may be a note.
  if (emptyCell && (values.includes(0) || hasDetachedColumn(cellRows))) {
    return rejectInput(`${describeCell(emptyCell)} Enter its trim, or 0 for no change.`);
  }
  return acceptInput({
    trims: mapCells(rows, (value) => value ?? 0),
    interpretation: emptyCell
      ? `Empty is read as 0, no change: ${formatCount(emptyCells.length, 'cell')}, from ${formatAddress(emptyCell)}.`
      : null,
  });
}
