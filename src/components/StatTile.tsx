import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/palette';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconChip } from './IconChip';

interface StatTileProps {
  icon: string;
  tone: Tone;
  label: string;
  unitSymbol: string;
  /** The number, as an `AppText` or a `LiveValue`. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function StatTile({ icon, tone, label, unitSymbol, children, style }: StatTileProps) {
  return (
    <Card style={[styles.tile, style]}>
      <IconChip icon={icon} tone={tone} size={32} />
      <View style={styles.text}>
        <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
        <View style={styles.valueRow}>
          {children}
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
            {unitSymbol}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingHorizontal: 12,
  },
  text: { flex: 1 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
