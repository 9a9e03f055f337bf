import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../text/AppText';

interface LabeledValueProps {
  label: string;
  unitSymbol: string;
  style?: StyleProp<ViewStyle>;
  /** The number, as an `AppText` or a `LiveValue`. */
  children: ReactNode;
}

/** A number under its label, followed by its unit. */
export function LabeledValue(props: LabeledValueProps) {
  const { label, unitSymbol, style, children } = props;
  return (
    <View style={style}>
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
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
