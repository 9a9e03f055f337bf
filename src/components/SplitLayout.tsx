import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { CARD_GAP } from '../theme/metrics';

/** Puts `leading` above `children` or, in landscape, beside them. Rotating remounts neither. */
export function SplitLayout({ leading, children }: { leading: ReactNode; children: ReactNode }) {
  const isLandscape = useIsLandscape();
  const sectionStyle = [styles.stack, isLandscape && styles.column];
  return (
    <View style={[styles.stack, isLandscape && styles.row]}>
      <View style={sectionStyle}>{leading}</View>
      <View style={sectionStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
