import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../components/layout/Card';
import { LabeledValue } from '../../components/readout/LabeledValue';
import type { Tone } from '../../theme/palette';

interface InstrumentCardProps {
  label: string;
  readout: ReactNode;
  unitText: string;
  unitTone?: Tone;
  style?: StyleProp<ViewStyle>;
  /** The scale or button beside the number. */
  children: ReactNode;
}

export function InstrumentCard(props: InstrumentCardProps) {
  const { label, readout, unitText, unitTone = 'secondary', style, children } = props;
  return (
    <Card style={[styles.card, style]}>
      <LabeledValue label={label} unitSymbol={unitText} unitTone={unitTone} style={styles.text}>
        {readout}
      </LabeledValue>
      <View style={styles.accessory}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  // Fits the widest number, so that the scale beside it never changes size.
  text: { minWidth: 128 },
  accessory: { flex: 1, gap: 8 },
});
