import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { CARD_GAP } from '../../theme/metrics';

interface SplitLayoutProps {
  leading: ReactNode;
  /** Makes the layout fill its parent's height. In portrait, `children` take the spare height. */
  isGrowing?: boolean;
  /** In landscape, the width of the trailing section relative to the leading one. */
  trailingFlex?: number;
  /** The trailing section. */
  children: ReactNode;
}

/** Puts `leading` above `children` or, in landscape, beside them. Rotating remounts neither. */
export function SplitLayout(props: SplitLayoutProps) {
  const { leading, isGrowing, trailingFlex = 1, children } = props;
  const isLandscape = useIsLandscape();
  const growthStyle = isGrowing && styles.growing;
  return (
    <View style={[styles.stack, isLandscape && styles.row, growthStyle]}>
      {(isLandscape || leading !== null) && (
        <View style={[styles.stack, isLandscape && { flex: 1 }]}>{leading}</View>
      )}
      <View style={[styles.stack, isLandscape ? { flex: trailingFlex } : growthStyle]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  growing: { flexGrow: 1 },
});
