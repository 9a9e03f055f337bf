import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CARD_GAP, SCREEN_PADDING } from '../../theme/metrics';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Keeps a focused field's error message above the keyboard too. */
const KEYBOARD_CLEARANCE = 72;

interface ScreenProps extends ScreenHeaderProps {
  /** False for content that scrolls itself, such as a list or the map grid. */
  isScrollable?: boolean;
  /** The main actions, pinned to the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ isScrollable = true, footer, children, ...headerProps }: ScreenProps) {
  return (
    <View style={styles.fill}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.content, styles.scrollContent]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, styles.content]}>{children}</View>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SCREEN_PADDING, gap: CARD_GAP },
  scrollContent: { flexGrow: 1, paddingBottom: CARD_GAP },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: CARD_GAP, gap: CARD_GAP },
});
