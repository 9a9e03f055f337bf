import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import {
  countSelectedCells,
  type CellSelection,
} from '../../../domain/fuelMap/editing/cellSelection';
import type { InterpolationDirection } from '../../../domain/fuelMap/editing/selectionBlending';
import {
  AMOUNT_RULES,
  applyTableOperation,
  type TableOperation,
} from '../../../domain/fuelMap/editing/tableOperations';
import { listTrimChanges, type TrimTable } from '../../../domain/fuelMap/trimTable';
import { CARD_GAP } from '../../../theme/metrics';
import { formatCount } from '../../../utils/format';
import {
  AMOUNT_LABELS,
  BLEND_DESCRIPTIONS,
  describeExtent,
  DIRECTION_OPTIONS,
  KIND_OPTIONS,
  NO_CHANGE_TEXTS,
} from './adjustTexts';
import { AmountField } from './AmountField';
import { OperationPreview } from './OperationPreview';
import { useAmountInput } from './useAmountInput';

interface AdjustSheetProps {
  table: TrimTable;
  selection: CellSelection;
  onApply: (cells: number[][]) => void;
  onClose: () => void;
}

export function AdjustSheet({ table, selection, onApply, onClose }: AdjustSheetProps) {
  const [kind, setKind] = useState<TableOperation['kind']>('add');
  const [direction, setDirection] = useState<InterpolationDirection>('both');
  const hasAmount = kind !== 'interpolate' && kind !== 'smooth';
  const input = useAmountInput('', AMOUNT_RULES[hasAmount ? kind : 'add']);

  function getOperation(): TableOperation | null {
    if (kind === 'interpolate') return { kind, direction };
    if (kind === 'smooth') return { kind };
    return input.value === undefined ? null : { kind, amount: input.value };
  }

  const operation = getOperation();
  const result = operation && applyTableOperation(table, selection, operation);

  function getEmptyPreviewText() {
    if (!result) return 'Enter an amount to preview the result.';
    return result.isValid ? NO_CHANGE_TEXTS[kind] : 'Nothing will change. Try a smaller amount.';
  }

  function submitOperation() {
    if (result?.isValid) onApply(result.value);
    else input.rejectText();
  }

  const preview = (
    <OperationPreview
      changes={result?.isValid ? listTrimChanges(table.cells, result.value) : []}
      emptyText={getEmptyPreviewText()}
    />
  );
  return (
    <BottomSheet
      title={`Adjust ${formatCount(countSelectedCells(selection), 'cell')}`}
      subtitle={describeExtent(table, selection)}
      action={<Button label="Apply" variant="primary" onPress={submitOperation} />}
      hasPendingInput={hasAmount && input.isChanged}
      onClose={onClose}
    >
      <SegmentedControl label="Operation" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <View style={styles.parameters}>
        {hasAmount ? (
          <AmountField
            label={AMOUNT_LABELS[kind]}
            input={input}
            operationError={result?.message}
            onSubmit={submitOperation}
            preview={preview}
          />
        ) : (
          <>
            <AppText tone="secondary">{BLEND_DESCRIPTIONS[kind]}</AppText>
            {preview}
          </>
        )}
        {kind === 'interpolate' && (
          <SegmentedControl
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={direction}
            onChange={setDirection}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The height of an `AmountField`, so that switching operations does not move their buttons.
  parameters: { minHeight: 193, justifyContent: 'space-evenly', gap: CARD_GAP },
});
