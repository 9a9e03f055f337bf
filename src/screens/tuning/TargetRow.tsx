import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { NumberField } from '../../components/controls/NumberField';
import { SwitchRow } from '../../components/controls/SwitchRow';
import {
  getTargetRule,
  parseTargetDraft,
  type TargetDraft,
} from '../../domain/trimSuggestion/targetDraft';
import type { DisplayUnit } from '../../domain/display/units';

interface TargetRowProps {
  draft: TargetDraft;
  unit: DisplayUnit;
  onChange: (changes: Partial<TargetDraft>) => void;
}

export function TargetRow({ draft, unit, onChange }: TargetRowProps) {
  // Every valid target starts with an invalid prefix, such as the "1" of "13.2".
  const [isFocused, setIsFocused] = useState(false);
  const isIncomplete = isFocused && draft.text.trim().length <= unit.decimalPlaces;
  const rowName = `${draft.tpsPct} % throttle`;
  return (
    <View style={styles.row}>
      <View style={styles.switchColumn}>
        <SwitchRow
          label={rowName}
          isOn={draft.isEnabled}
          onChange={(isEnabled) => onChange({ isEnabled })}
        />
      </View>
      <View style={styles.fieldColumn}>
        {draft.isEnabled ? (
          <NumberField
            isLabelHidden
            label={`Target at ${rowName}`}
            rule={getTargetRule(draft, unit)}
            unitSymbol={unit.symbol}
            value={draft.text}
            errorMessage={isIncomplete ? undefined : parseTargetDraft(draft, unit).message}
            onChangeText={(text) => onChange({ text })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        ) : (
          <AppText tone="secondary">Not tuned</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  switchColumn: { flex: 3, paddingTop: 2 },
  fieldColumn: { flex: 2, minHeight: 48, justifyContent: 'center' },
});
