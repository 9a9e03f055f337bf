import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { AppText, type AppTextProps } from '../../../components/text/AppText';

/** One line that shrinks to fit, because an instrument's height does not follow its text. */
export function InstrumentLabel(textProps: AppTextProps) {
  return (
    <AppText
      variant="label"
      tone="secondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      {...textProps}
    />
  );
}

interface InstrumentTileProps {
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Takes an equal share of a row whose height is given. */
export function InstrumentTile({ label, style, children }: InstrumentTileProps) {
  return (
    <Card style={[styles.tile, style]}>
      {label !== undefined && <InstrumentLabel style={styles.label}>{label}</InstrumentLabel>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, paddingHorizontal: 11, paddingVertical: 7 },
  // Numbers beside labels of different lengths get the same size.
  label: { minWidth: 62 },
});
