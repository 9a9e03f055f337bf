import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { CARD_GAP } from '../../theme/metrics';

interface StepLayoutProps {
  title: string;
  instruction?: string;
  notice?: ReactNode;
  children: ReactNode;
}

/** The words of a step, with its cards below them or, in landscape, beside them. */
export function StepLayout({ title, instruction, notice, children }: StepLayoutProps) {
  const isLandscape = useIsLandscape();
  const sectionStyle = [styles.stack, isLandscape && styles.column];
  return (
    <View style={[styles.stack, isLandscape && styles.row]}>
      <View style={sectionStyle}>
        <View aria-live="polite" style={styles.heading}>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {instruction !== undefined && <AppText tone="secondary">{instruction}</AppText>}
        </View>
        {notice}
      </View>
      <View style={sectionStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  heading: { gap: 4 },
});
