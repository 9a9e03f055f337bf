import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { CARD_GAP } from '../../../theme/metrics';

interface GrowingProps {
  /** The share of the spare height. */
  flexGrow: number;
  children: ReactNode;
}

/** Stacks its sections or, in landscape, puts them side by side. */
export function InstrumentLayout({ children }: { children: ReactNode }) {
  return <View style={[styles.layout, useIsLandscape() && styles.row]}>{children}</View>;
}

export function InstrumentSection({ flexGrow, children }: GrowingProps) {
  return (
    <View style={[styles.section, useIsLandscape() ? { flex: 1 } : { flexGrow }]}>{children}</View>
  );
}

/** Its height never depends on its tiles, whose numbers are fitted to it. */
export function InstrumentRow({
  minHeight,
  flexGrow,
  children,
}: GrowingProps & { minHeight: number }) {
  return <View style={[styles.row, { height: minHeight, flexGrow }]}>{children}</View>;
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, gap: CARD_GAP },
  section: { gap: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
});
