import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { NumberField } from '../../components/controls/NumberField';
import { SPOOF_RULES, type CorrectionDraft } from '../../domain/tps/spoofDraft';
import type { SpoofForm } from './useSpoofForm';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

interface CorrectionRowProps extends CorrectionDraft {
  rowNumber: number;
  rpmError?: string;
  offsetError?: string;
  hasFirstError: boolean;
  editDraft: SpoofForm['editDraft'];
}

export function CorrectionHeadings() {
  return (
    <View aria-hidden style={styles.row}>
      <AppText variant="label" tone="secondary" style={styles.rpmColumn}>
        RPM
      </AppText>
      <AppText variant="label" tone="secondary" style={styles.offsetColumn}>
        Offset %
      </AppText>
      <View style={styles.removeColumn} />
    </View>
  );
}

/** Memoized, so that a keystroke renders one row and not all 32 fields. */
export const CorrectionRow = memo(function CorrectionRow(props: CorrectionRowProps) {
  const { id, rpmText, offsetText, rowNumber, rpmError, offsetError, hasFirstError, editDraft } =
    props;
  const editRow = (changes: Partial<CorrectionDraft>) =>
    editDraft(({ rows }) => ({
      rows: rows.map((row) => (row.id === id ? { ...row, ...changes } : row)),
    }));
  const removeRow = () => editDraft(({ rows }) => ({ rows: rows.filter((row) => row.id !== id) }));
  return (
    <View testID="correction-row" style={styles.row}>
      <View style={styles.rpmColumn}>
        <NumberField
          isLabelHidden
          label={`RPM of row ${rowNumber}`}
          rule={SPOOF_RULES.rpm}
          value={rpmText}
          errorMessage={rpmError}
          isFirstError={hasFirstError && rpmError !== undefined}
          onChangeText={(text) => editRow({ rpmText: text })}
        />
      </View>
      <View style={styles.offsetColumn}>
        <NumberField
          isLabelHidden
          label={`Offset of row ${rowNumber}`}
          rule={SPOOF_RULES.offsetPct}
          value={offsetText}
          errorMessage={offsetError}
          isFirstError={hasFirstError && rpmError === undefined}
          onChangeText={(text) => editRow({ offsetText: text })}
        />
      </View>
      <View style={styles.removeColumn}>
        <IconButton icon="times" label={`Remove row ${rowNumber}`} onPress={removeRow} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  rpmColumn: { flex: 5 },
  offsetColumn: { flex: 9 },
  removeColumn: { width: MIN_TOUCH_SIZE, paddingTop: 2 },
});
