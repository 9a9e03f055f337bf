import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/palette';
import { Card } from '../../components/layout/Card';
import { IconChip } from '../../components/text/IconChip';
import { LabeledValue } from '../../components/readout/LabeledValue';

interface StatTileProps {
  icon: string;
  tone: Tone;
  label: string;
  unitSymbol: string;
  /** The number, as an `AppText` or a `LiveValue`. */
  children: ReactNode;
}

export function StatTile({ icon, tone, label, unitSymbol, children }: StatTileProps) {
  return (
    <Card style={styles.tile}>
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
