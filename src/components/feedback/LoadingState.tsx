import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/paletteContext';
import { AppText } from '../text/AppText';

export function LoadingState({ label }: { label?: string }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label ?? 'Loading'} size="large" color={usePalette().accent} />
      {label !== undefined && <AppText tone="secondary">{label}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 16 },
});
