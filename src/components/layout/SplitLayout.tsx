import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { CARD_GAP } from '../../theme/metrics';

type SectionName = 'leading' | 'trailing';

interface SplitLayoutProps {
  leading: ReactNode;
  /** Makes the layout fill its parent's height. In portrait, this section takes the spare height. */
  growingSection?: SectionName;
  minHeight?: number;
  /** In landscape, the width of the trailing section relative to the leading one. */
  trailingFlex?: number;
  /** The trailing section. */
  children: ReactNode;
}

/** Puts `leading` above `children` or, in landscape, beside them. Rotating remounts neither. */
export function SplitLayout(props: SplitLayoutProps) {
  const { leading, growingSection, minHeight, trailingFlex = 1, children } = props;
  const isLandscape = useIsLandscape();
  const getSectionStyle = (name: SectionName) => [
    styles.stack,
    isLandscape
      ? { flex: name === 'trailing' ? trailingFlex : 1 }
      : name === growingSection && styles.growing,
  ];
  return (
    <View
      style={[
        styles.stack,
        isLandscape && styles.row,
        growingSection && styles.growing,
        { minHeight },
      ]}
    >
      {(isLandscape || leading !== null) && (
        <View style={getSectionStyle('leading')}>{leading}</View>
      )}
      <View style={getSectionStyle('trailing')}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  growing: { flexGrow: 1 },
});
