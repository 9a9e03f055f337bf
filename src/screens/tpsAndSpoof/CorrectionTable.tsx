import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/NumberField';
import type { InputResult } from '../../domain/inputResult';
import {
  appendEmptyRow,
  MAX_CORRECTION_ROW_COUNT,
  SPOOF_RULES,
  type CorrectionDraft,
  type ParsedCorrection,
} from '../../domain/spoofDraft';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import { getElement } from '../../utils/getElement';

/** A field that is empty, or holds only a sign, is still being typed. */
const UNFINISHED_TEXT_PATTERN = /^[+-]?$/;

interface CorrectionTableProps {
  rows: CorrectionDraft[];
  parsedRows: ParsedCorrection[];
  shouldFlagEmptyFields: boolean;
  onChange: (rows: CorrectionDraft[]) => void;
}

export function CorrectionTable(props: CorrectionTableProps) {
  const { rows, parsedRows, shouldFlagEmptyFields, onChange } = props;
  const styles = useStyles();

  const getErrorMessage = (text: string, { message }: InputResult<number>) =>
    shouldFlagEmptyFields || !UNFINISHED_TEXT_PATTERN.test(text) ? message : undefined;

  function renderRow({ id, rpmText, offsetText }: CorrectionDraft, rowIndex: number) {
    const { rpm, offsetPct } = getElement(parsedRows, rowIndex);
    const rowName = `row ${rowIndex + 1}`;
    const editRow = (changes: Partial<CorrectionDraft>) =>
      onChange(rows.map((row) => (row.id === id ? { ...row, ...changes } : row)));
    return (
      <View key={id} testID="correction-row" style={styles.row}>
        <View style={styles.rpmColumn}>
          <NumberField
            isLabelHidden
            label={`RPM of ${rowName}`}
            rule={SPOOF_RULES.rpm}
            value={rpmText}
            errorMessage={getErrorMessage(rpmText, rpm)}
            onChangeText={(text) => editRow({ rpmText: text })}
          />
        </View>
        <View style={styles.offsetColumn}>
          <NumberField
            isLabelHidden
            label={`Offset of ${rowName}`}
            rule={SPOOF_RULES.offsetPct}
            value={offsetText}
            errorMessage={getErrorMessage(offsetText, offsetPct)}
            onChangeText={(text) => editRow({ offsetText: text })}
          />
        </View>
        <View style={styles.removeColumn}>
          <IconButton
            icon="times"
            label={`Remove ${rowName}`}
            onPress={() => onChange(rows.filter((row) => row.id !== id))}
          />
        </View>
      </View>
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
        <View aria-hidden style={styles.row}>
          <AppText variant="label" tone="secondary" style={styles.rpmColumn}>
            RPM
          </AppText>
          <AppText variant="label" tone="secondary" style={styles.offsetColumn}>
            Offset %
          </AppText>
          <View style={styles.removeColumn} />
        </View>
      )}
      {rows.map(renderRow)}
      <Button
        isCompact
        label="Add row"
        icon="plus"
        isDisabled={rows.length >= MAX_CORRECTION_ROW_COUNT}
        onPress={() => onChange(appendEmptyRow(rows))}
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
  row: { flexDirection: 'row', gap: 8 },
  rpmColumn: { flex: 2 },
  offsetColumn: { flex: 3 },
  removeColumn: { width: MIN_TOUCH_SIZE, paddingTop: 2 },
}));
