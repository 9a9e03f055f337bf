import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Tone } from '../../theme/palette';

interface ChannelCardProps {
  label: string;
  readout: ReactNode;
  unitText: string;
  unitTone?: Tone;
  style?: StyleProp<ViewStyle>;
  /** The scale or button beside the number. */
  children: ReactNode;
}

export function ChannelCard(props: ChannelCardProps) {
  const { label, readout, unitText, unitTone = 'secondary', style, children } = props;
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.text}>
        <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
        <View style={styles.valueRow}>
          {readout}
          <AppText variant="caption" tone={unitTone} maxFontSizeMultiplier={1.2}>
            {unitText}
          </AppText>
        </View>
      </View>
      <View style={styles.accessory}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  // Fits the widest number, so that the scale beside it never changes size.
  text: { minWidth: 128 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  accessory: { flex: 1, gap: 8 },
});
