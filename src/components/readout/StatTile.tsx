import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../theme/palette';
import { Card } from '../layout/Card';
import { IconChip } from '../text/IconChip';
import { LabeledValue } from './LabeledValue';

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
      <LabeledValue label={label} unitSymbol={unitSymbol} style={styles.text}>
        {children}
      </LabeledValue>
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
});
