import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import type { Preferences } from '../../domain/preferences/preferences';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';

interface PreferenceControlProps<Name extends keyof Preferences> {
  name: Name;
  label: string;
  options: { value: Preferences[Name]; label: string }[];
}

export function PreferenceControl<Name extends keyof Preferences>({
  name,
  label,
  options,
}: PreferenceControlProps<Name>) {
  const { preferences } = useServices();
  const { showError } = useServices().dialogs;
  const value = usePreferences((state) => state[name]);
  // Not `useAction`, which would ignore a second choice while the first is being saved.
  const saveValue = (newValue: Preferences[Name]) =>
    void preferences.update({ [name]: newValue }).catch(showError);

  return (
    <View style={styles.row}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.control}>
        <SegmentedControl label={label} options={options} value={value} onChange={saveValue} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the control wraps under its label.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  label: { minWidth: 106 },
  control: { flexGrow: 1, flexBasis: 180, maxWidth: 360 },
});
