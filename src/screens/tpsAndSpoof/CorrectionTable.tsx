import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import type { InputResult } from '../../domain/input/inputResult';
import { isBlankNumberInput } from '../../domain/input/numberInput';
import {
  appendEmptyRow,
  MAX_CORRECTION_ROW_COUNT,
  sortRows,
  type CorrectionDraft,
  type ParsedSpoofDraft,
} from '../../domain/tps/spoofDraft';
import type { SpoofForm } from './useSpoofForm';
import { createThemedStyles } from '../../theme/paletteContext';
import { getElement } from '../../utils/getElement';
import { CorrectionHeadings, CorrectionRow } from './CorrectionRow';

interface CorrectionTableProps {
  rows: CorrectionDraft[];
  parsedDraft: ParsedSpoofDraft;
  shouldFlagEmptyFields: boolean;
  editDraft: SpoofForm['editDraft'];
}

export function CorrectionTable(props: CorrectionTableProps) {
  const { rows, parsedDraft, shouldFlagEmptyFields, editDraft } = props;
  const styles = useStyles();

  const getErrorMessage = (text: string, { message }: InputResult<number>) =>
    shouldFlagEmptyFields || !isBlankNumberInput(text) ? message : undefined;

  function renderRow(row: CorrectionDraft, rowIndex: number) {
    const parsedRow = getElement(parsedDraft.rows, rowIndex);
    return (
      <CorrectionRow
        key={row.id}
        {...row}
        rowNumber={rowIndex + 1}
        rpmError={getErrorMessage(row.rpmText, parsedRow.rpm)}
        offsetError={getErrorMessage(row.offsetText, parsedRow.offsetPct)}
        hasFirstError={parsedRow === parsedDraft.firstErrorRow}
        editDraft={editDraft}
      />
    );
  }

  return (
    <View style={styles.table}>
      <View style={styles.header}>
        <AppText variant="strong">RPM correction</AppText>
        <AppText variant="caption" tone="secondary">
          {rows.length} of {MAX_CORRECTION_ROW_COUNT} rows
        </AppText>
      </View>
      {rows.length === 0 ? (
        <AppText variant="caption" tone="secondary">
          Add a row to offset the spoofed signal at an engine speed.
        </AppText>
      ) : (
        <CorrectionHeadings />
      )}
      {rows.map(renderRow)}
      <Button
        isCompact
        label="Add row"
        icon="plus"
        isDisabled={rows.length >= MAX_CORRECTION_ROW_COUNT}
        onPress={() => editDraft((draft) => ({ rows: appendEmptyRow(sortRows(draft.rows)) }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  table: { gap: 8, borderTopWidth: 1, borderTopColor: palette.border, paddingTop: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
}));
