import { BottomSheet } from './BottomSheet';
import { Button } from '../../../components/controls/Button';
import { findOutlierCells } from '../../../domain/fuelMap/outlierCells';
import {
  getCell,
  isSameCell,
  setCell,
  TRIM_RULE,
  type CellPosition,
  type TableAxes,
  type TrimTable,
} from '../../../domain/fuelMap/trimTable';
import { formatSigned } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';
import { AmountField } from './AmountField';
import { useAmountInput } from './useAmountInput';

interface CellSheetProps {
  table: TrimTable;
  position: CellPosition;
  savedTrim: number;
  onApply: (cells: number[][]) => void;
  onClose: () => void;
}

export function formatCellTitle(axes: TableAxes, { rowIndex, columnIndex }: CellPosition): string {
  const rpm = getElement(axes.rpmBreakpoints, columnIndex);
  return `${rpm} rpm · ${getElement(axes.tpsBreakpoints, rowIndex)} % TPS`;
}

export function CellSheet({ table, position, savedTrim, onApply, onClose }: CellSheetProps) {
  const input = useAmountInput(String(getCell(table.cells, position)), TRIM_RULE);
  const newCells = input.value === undefined ? null : setCell(table.cells, position, input.value);
  const isOutlier =
    newCells && findOutlierCells({ cells: newCells }).some((cell) => isSameCell(cell, position));

  function submitTrim() {
    if (newCells) onApply(newCells);
    else input.rejectText();
  }

  return (
    <BottomSheet
      title={formatCellTitle(table, position)}
      subtitle={`Saved value: ${formatSigned(savedTrim)} %`}
      warning={isOutlier ? 'Far from its neighbours. Check the sign.' : undefined}
      action={<Button label="Apply" variant="primary" onPress={submitTrim} />}
      hasPendingInput={input.isChanged}
      onClose={onClose}
    >
      <AmountField label="Fuel trim" input={input} onSubmit={submitTrim} />
    </BottomSheet>
  );
}
