import { useLayoutEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ModalProps } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import RBSheet from 'react-native-raw-bottom-sheet';
import Animated, { css, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SCREEN_PADDING } from '../../../theme/metrics';
import { applyOpacity } from '../../../theme/palette';
import { createThemedStyles } from '../../../theme/paletteContext';
import { AppText } from '../../../components/text/AppText';
import { TapOverlay, useIsDoubleTapPossible } from '../../../components/controls/DoubleTapGuard';
import { IconButton } from '../../../components/controls/IconButton';

/** From this window width the content sits beside the action, to fit above a landscape keyboard. */
const MIN_TWO_COLUMN_WIDTH = 640;

const MODAL_PROPS: ModalProps = {
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  // By default, iOS rotates a modal to portrait.
  supportedOrientations: ['portrait', 'landscape'],
};

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Shown in the header, where it moves no control when it appears. */
  warning?: string;
  /** The main button. It stays in view while `children` scroll. */
  action?: ReactNode;
  /** While true, a tap outside the sheet is ignored, so that it cannot discard input. */
  hasPendingInput?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. It is as high as its content, and shrinks to the space above the keyboard. */
export function BottomSheet({
  title,
  subtitle,
  warning,
  action,
  hasPendingInput,
  onClose,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const hasTwoColumns = windowSize.width >= MIN_TWO_COLUMN_WIDTH;
  const isMotionReduced = useReducedMotion();
  const isDoubleTapPossible = useIsDoubleTapPossible();
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  // Negative while the keyboard is open.
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  const spacerStyle = useAnimatedStyle(() => ({ height: Math.max(bottom, -keyboardOffset.get()) }));

  useLayoutEffect(() => sheetRef.current?.open(), []);

  const header = (
    <View style={styles.header}>
      <View style={styles.fill}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        )}
        {warning !== undefined && (
          <AppText role="alert" variant="caption" tone="warning" maxFontSizeMultiplier={1.3}>
            {warning}
          </AppText>
        )}
      </View>
      <IconButton icon="times" label="Cancel" onPress={onClose} />
    </View>
  );

  return (
    <RBSheet
      ref={sheetRef}
      // The library animates only to a fixed height, which `styles.container` overrides.
      openDuration={0}
      closeDuration={0}
      closeOnPressBack
      closeOnPressMask={!hasPendingInput && !isDoubleTapPossible}
      onClose={onClose}
      customModalProps={{ ...MODAL_PROPS, 'aria-label': title }}
      // On Android, keyboard-controller takes over a modal's keyboard insets, so the spacer uses its height.
      customAvoidingViewProps={{ enabled: false }}
      customStyles={{ wrapper: [styles.scrim, { paddingTop: top }], container: styles.container }}
    >
      <Animated.View
        style={[
          styles.sheet,
          { marginLeft: left, marginRight: right },
          !isMotionReduced && animations.slideIn,
        ]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.body, hasTwoColumns && styles.twoColumns]}
        >
          {!hasTwoColumns && header}
          <ScrollView
            tabIndex={action ? undefined : 0}
            keyboardShouldPersistTaps="handled"
            style={hasTwoColumns && styles.fill}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={hasTwoColumns && styles.sideColumn}>
            {hasTwoColumns && header}
            {action}
          </View>
        </View>
        <Animated.View style={spacerStyle} />
      </Animated.View>
      {/* The app's own overlay is below the modal. */}
      <View style={[styles.windowFrame, { height: windowSize.height }]}>
        <TapOverlay />
      </View>
    </RBSheet>
  );
}

const animations = css.create({
  slideIn: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 80 }] } }),
    animationDuration: 160,
    animationTimingFunction: 'ease-out',
  },
});

const useStyles = createThemedStyles((palette) => ({
  // Lighter than a dialog's scrim, since the screen behind is the context for the input.
  scrim: { backgroundColor: applyOpacity('#03060D', 0.3) },
  container: { height: 'auto', flexShrink: 1, backgroundColor: 'transparent' },
  windowFrame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  body: { flexShrink: 1, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12, gap: CARD_GAP },
  twoColumns: { flexDirection: 'row', gap: SCREEN_PADDING },
  sideColumn: { width: 260, justifyContent: 'space-between', gap: CARD_GAP },
  header: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  content: { gap: CARD_GAP },
  fill: { flex: 1 },
}));
