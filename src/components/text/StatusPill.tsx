import { StyleSheet, View } from 'react-native';
import { getTintStyle, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { AppText } from './AppText';

export interface StatusPillProps {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: StatusPillProps) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.pill, getTintStyle(palette, tone)]}>
        <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
        <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content width inside a column.
  container: { flexDirection: 'row' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 26,
    paddingHorizontal: 10,
    borderRadius: 13,
  },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
